// The blue hour: an orchard under snow, and the neighbours' lamps.
import { lerp, seeded, VIEW_SIZE, type Daylight, type Random, type View } from '../../kit';
import {
  acrossSeam,
  blob,
  HORIZON_Y,
  paintBand,
  paintClouds,
  paintRidge,
  ridgeLine,
} from '../../parts/painting';

type Canvas = CanvasRenderingContext2D;

export const BLUE_HOUR: Omit<Daylight, 'sun'> = {
  sky: { zenith: [0.7, 1.5, 3.4], horizon: [1.2, 2.3, 4.4], ground: [1.3, 2.4, 4.4] },
  exposure: 1.4,
  haze: [0.62, 0.62, 0.74],
};

const SNOW = '#b4cdec';
const SNOW_SHADOW = '#7d98cc30';

function polygon(canvas: Canvas, colour: string, ...points: [number, number][]): void {
  canvas.fillStyle = colour;
  canvas.beginPath();
  for (const point of points) canvas.lineTo(...point);
  canvas.fill();
}

/** Draws with the origin at the thing's foot, y up, and its height as the unit. */
function standing(canvas: Canvas, x: number, y: number, size: number, draw: () => void): void {
  acrossSeam(x, size * 2, at => {
    canvas.setTransform(size, 0, 0, -size, at, y);
    draw();
    canvas.resetTransform();
  });
}

function paintFir(canvas: Canvas, needles: string): void {
  for (let tier = 0; tier < 4; tier++) {
    const [foot, reach] = [tier * 0.2, 0.27 - tier * 0.055];
    polygon(canvas, needles, [-reach, foot], [reach, foot], [0, foot + 0.4]);
    polygon(canvas, '#c4d4f0a0', [-reach * 0.7, foot + 0.1], [0.02, foot + 0.18], [0, foot + 0.4]);
  }
}

function paintCottage(canvas: Canvas): void {
  const glow = canvas.createRadialGradient(0, 0.1, 0, 0, 0.1, 1.3);
  glow.addColorStop(0, '#ffc878a0');
  glow.addColorStop(1, '#ffc87800');
  canvas.fillStyle = glow;
  canvas.fillRect(-1.3, -0.4, 2.6, 1.8);
  polygon(canvas, '#5c5068', [-0.8, 0], [0.8, 0], [0.8, 0.5], [0.48, 0.92], [-0.8, 0.5]);
  canvas.fillRect(-0.35, 0.8, 0.13, 0.36);
  polygon(
    canvas,
    '#eef3fd',
    [-0.92, 0.46],
    [0.14, 0.46],
    [0.48, 0.9],
    [0.88, 0.44],
    [0.93, 0.5],
    [0.5, 1],
    [-0.58, 1],
  );
  canvas.fillStyle = '#ffd684';
  for (const x of [-0.62, -0.26, 0.38]) canvas.fillRect(x, 0.15, 0.19, 0.22);
  canvas.fillStyle = '#dfe6f61c';
  for (let puff = 0; puff < 14; puff++) {
    canvas.beginPath();
    canvas.arc(-0.28 + puff * puff * 0.005, 1.2 + puff * 0.09, 0.06 + puff * 0.014, 0, 7);
    canvas.fill();
  }
}

/** A bare apple tree, with snow lying along its boughs. */
function paintBough(
  canvas: Canvas,
  [x, y]: [number, number],
  lean: number,
  reach: number,
  forks: number,
  random: Random,
): void {
  const tip: [number, number] = [x + Math.sin(lean) * reach, y + Math.cos(lean) * reach];
  canvas.lineWidth = 0.007 * 1.55 ** forks;
  for (const [colour, lift] of [
    ['#d8e4fa', 0.009],
    ['#363c58', 0],
  ] as const) {
    canvas.strokeStyle = colour;
    canvas.beginPath();
    canvas.moveTo(x, y + lift);
    canvas.lineTo(tip[0], tip[1] + lift);
    canvas.stroke();
  }
  for (const turn of forks ? (forks % 2 ? [-0.75, 0, 0.75] : [-0.45, 0.45]) : [])
    paintBough(
      canvas,
      tip,
      lean * 0.85 + turn + (random() - 0.5) * 0.5,
      reach * lerp(0.62, 0.85, random()),
      forks - 1,
      random,
    );
}

export const ORCHARD: View = {
  repeats: 4,
  paint(canvas) {
    const random = seeded(12);
    const { width, height } = VIEW_SIZE;
    canvas.lineCap = 'round';
    paintBand(canvas, 0, HORIZON_Y - 40, ['#34528e', '#4c70b0', '#7896cc', '#d4bcc4']);
    paintClouds(canvas, 12, '#e8d4e00c', random);
    paintRidge(canvas, ridgeLine(HORIZON_Y - 52, 13, 1), '#7088bf');
    const woods = ridgeLine(HORIZON_Y - 24, 8, 2);
    paintRidge(canvas, woods, '#8ea6d8');
    for (let fir = 0; fir < 260; fir++) {
      const x = random() * width;
      if (Math.sin((x / width) * Math.PI * 10) < random() - 0.7) continue;
      standing(canvas, x, woods(x) + 2 + fir * 0.05, 10 + random() * 10, () =>
        paintFir(canvas, '#40547f'),
      );
    }
    paintBand(canvas, HORIZON_Y + 2, height, ['#90b0da', SNOW, '#88acd8']);
    for (let drift = 0; drift < 110; drift++) {
      const below = 8 + random() ** 2 * 180;
      canvas.fillStyle = drift % 2 ? SNOW_SHADOW : '#f4f6ff30';
      blob(canvas, random() * width, HORIZON_Y + below, 30 + random() * 70, 1 + below * 0.04);
    }
    for (let house = 0; house < 8; house++)
      standing(
        canvas,
        ((house + 0.2 + random() * 0.5) * width) / 8,
        HORIZON_Y + 4 + random() * 8,
        22 + random() * 9,
        () => paintCottage(canvas),
      );
    [
      { trees: 15, below: 22, size: 46 },
      { trees: 7, below: 56, size: 125 },
    ].forEach(({ trees, below, size }, row) => {
      for (let tree = 0; tree < trees; tree++) {
        const [x, y] = [
          ((tree + random() * 0.5) * width) / trees,
          HORIZON_Y + below * lerp(0.85, 1.15, random()),
        ];
        canvas.fillStyle = SNOW_SHADOW;
        blob(canvas, x, y, size * 0.4, size * 0.035);
        standing(canvas, x, y, size, () =>
          paintBough(canvas, [0, 0], 0, 0.3, 5, seeded(tree + row * 20)),
        );
      }
    });
    canvas.fillStyle = '#ffffffa0';
    for (let flake = 0; flake < 1100; flake++) {
      const radius = 0.4 + random() * 0.7;
      blob(canvas, random() * width, 12 + random() * height, radius, radius);
    }
  },
};
