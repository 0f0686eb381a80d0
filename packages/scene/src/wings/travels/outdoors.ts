import { seeded, VIEW_SIZE, type Daylight, type Random, type View } from '../../kit';
import { acrossSeam, blob, HORIZON_Y, paintBand } from '../../parts/painting';

type Canvas = CanvasRenderingContext2D;
const { width, height } = VIEW_SIZE;
/** A little above the true horizon, so that the sea shows from the far end of the shed. */
const SEA_Y = Math.round(HORIZON_Y) - 26;
const SUN_Y = SEA_Y - 24;
const ZENITH = '#7088b2';
const DEEP_WATER = '#426482';

export const SUNSET: Omit<Daylight, 'sun'> = {
  sky: { zenith: [0.4, 0.56, 0.92], horizon: [1.4, 1.1, 0.92], ground: [0.5, 0.5, 0.62] },
  exposure: 0.95,
  haze: [1, 0.66, 0.44],
};

function glow(
  canvas: Canvas,
  x: number,
  y: number,
  radiusX: number,
  radiusY: number,
  colour: string,
): void {
  acrossSeam(x, radiusX, at => {
    const gradient = canvas.createRadialGradient(0, 0, 0, 0, 0, 1);
    gradient.addColorStop(0, colour);
    gradient.addColorStop(1, `${colour.slice(0, 7)}00`);
    canvas.setTransform(radiusX, 0, 0, radiusY, at, y);
    canvas.fillStyle = gradient;
    canvas.fillRect(-1, -1, 2, 2);
    canvas.resetTransform();
  });
}

/** Long banks, mauve above and lit from beneath. */
function paintCloudBanks(canvas: Canvas, random: Random): void {
  for (let bank = 0; bank < 30; bank++) {
    const [x, altitude] = [random() * width, random()];
    const y = SEA_Y - 45 - altitude * 185;
    for (let puff = 0; puff < 12; puff++) {
      const at = (x + random() * 190) % width;
      const [level, size] = [y + random() * (6 + altitude * 14), 25 + random() * 55];
      const thickness = size * (0.05 + altitude * 0.09);
      glow(canvas, at, level - thickness * 0.6, size, thickness * 1.3, '#a88ca848');
      glow(canvas, at, level, size, thickness * 0.7, altitude > 0.5 ? '#ffbfa070' : '#ffe2b088');
    }
  }
}

function paintSea(canvas: Canvas, sunX: number, random: Random): void {
  paintBand(canvas, SEA_Y, height, ['#a094a6', '#7488a4', '#62809c', '#4e708e', DEEP_WATER]);
  canvas.save();
  canvas.beginPath();
  canvas.rect(0, SEA_Y, width, height);
  canvas.clip();
  glow(canvas, sunX, SEA_Y, 230, 70, '#ffbe8880');
  glow(canvas, sunX, SEA_Y, 34, 170, '#ffe0a0d0');
  for (let ripple = 0; ripple < 3600; ripple++) {
    const near = random() ** 1.6 * 0.94;
    const glitter = ripple % 6 === 0;
    const x = glitter ? sunX + (random() - random()) * (30 + near * 90) : random() * width;
    canvas.fillStyle = glitter ? '#fff0c080' : ripple % 2 ? '#2c4c7020' : '#f8ccb024';
    blob(
      canvas,
      x,
      SEA_Y + near * (height - SEA_Y),
      3 + random() * (6 + near * 16),
      0.5 + near * 0.7,
    );
  }
  canvas.restore();
}

const SLOOP = 'M-7 0l-2-3h17l-2 3zM0-4v-21q7 10 8 21zM-1-4v-18l-8 18z';
/** Outlines as SVG paths about their waterline, placed by their distance from the sun. */
const SIGHTS = [
  {
    x: -330,
    y: 0,
    colour: '#c4a0a4',
    path: 'M-230 0l60-16 40-4 50-22 26 5 30-11 44 20 40 6 50 15 50 7z',
  },
  { x: 470, y: 0, colour: '#bb9ca6', path: 'M-190 0l50-12 46-20 30 4 34-14 50 22 60 8 60 12z' },
  {
    x: -330,
    y: 5,
    colour: '#94809a',
    path: 'M-170 0l30-14 50-13 40 7 50-4 40 11 46 1 22-3 26 2 14 13z',
  },
  {
    x: -182,
    y: -9,
    colour: '#7c6c88',
    path: 'M-5 0l2-26h-2v-2h2v-6l3-4 3 4v6h2v2h-2l2 26zM-20 0v-6l6-4 7 4v6z',
  },
  {
    x: 190,
    y: 9,
    colour: '#7c6c82',
    path: 'M-32 0l-4-8h14v-4h8l1-9h4v9h6l1-9h4v9h12v4h18l-3 8zM-27-8v-16h1v16zM22-8v-14h1v14z',
  },
  { x: -96, y: 14, colour: '#8c7486', path: SLOOP },
  { x: 330, y: 18, colour: '#f6dcc4', path: SLOOP },
];

/** `bearing` is the sun's, in degrees to the right of -z. Walls must hide its other repeats. */
export const seascape = (repeats: number, bearing: number): View => ({
  repeats,
  paint(canvas) {
    const random = seeded(11);
    const sunX = (0.5 + (bearing / 360) * repeats) * width;
    const squeeze = repeats / Math.PI;
    paintBand(canvas, 0, SEA_Y, [ZENITH, '#8696be', '#b0a6c2', '#e6b8b0', '#fbc8a0', '#fbc490']);
    glow(canvas, sunX, SUN_Y, 520 * squeeze, 190, '#ffcc8cc8');
    paintCloudBanks(canvas, random);
    glow(canvas, sunX, SUN_Y, 90 * squeeze, 64, '#ffe8b0e0');
    canvas.fillStyle = '#fffdf0';
    blob(canvas, sunX, SUN_Y, 16 * squeeze, 16);
    paintSea(canvas, sunX, random);
    // The first and last rows are drawn out to the zenith and the nadir, so they must be even.
    canvas.fillStyle = ZENITH;
    canvas.fillRect(0, 0, width, 2);
    canvas.fillStyle = DEEP_WATER;
    canvas.fillRect(0, height - 2, width, 2);
    for (let puff = 0; puff < 9; puff++)
      glow(
        canvas,
        sunX + (184 - puff * 8) * squeeze,
        SEA_Y - 15 - Math.sqrt(puff) * 4,
        7 + puff * 2,
        2 + puff * 0.4,
        '#8c788838',
      );
    for (const { x, y, colour, path } of SIGHTS) {
      canvas.fillStyle = colour;
      canvas.setTransform(squeeze, 0, 0, 1, sunX + x * squeeze, SEA_Y + y);
      canvas.fill(new Path2D(path));
    }
    canvas.resetTransform();
    glow(canvas, sunX - 182 * squeeze, SEA_Y - 40, 8 * squeeze, 6, '#fff6d0ff');
  },
});
