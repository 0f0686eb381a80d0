import { seeded, VIEW_SIZE, type Daylight, type Random, type View } from '../../kit';
import {
  blob,
  HORIZON_Y,
  paintBand,
  paintClouds,
  paintRidge,
  ridgeLine,
} from '../../parts/painting';

export const AFTERNOON: Omit<Daylight, 'sun'> = {
  sky: { zenith: [2.3, 2.55, 2.9], horizon: [4.1, 3.7, 3.0], ground: [1.3, 1.3, 0.95] },
  exposure: 1.27,
  haze: [1, 0.8, 0.52],
};

const CYPRESS = '#587450';
const HILLS = [
  { colour: '#cfd9de', trees: 0, dabs: 0 },
  { colour: '#bccbc4', trees: 160, dabs: 2 },
  { colour: '#c6cc9c', trees: 66, dabs: 22 },
  { colour: '#c0c482', trees: 16, dabs: 260 },
];

function paintTree(
  canvas: CanvasRenderingContext2D,
  x: number,
  y: number,
  nearness: number,
  random: Random,
): void {
  const size = nearness ** 2 * (1.8 + random() * 2.6) + 2;
  const slim = nearness > 1 && random() < 0.4;
  canvas.fillStyle = CYPRESS;
  blob(
    canvas,
    x,
    y - size * (slim ? 1 : 0.6),
    size * (slim ? 0.2 : 0.7),
    size * (slim ? 1.1 : 0.6),
  );
  blob(canvas, x + size * 0.6, y, size, size * 0.06);
  for (let dab = 0; dab < HILLS[nearness].dabs; dab++) {
    const [up, across] = [random(), random() - 0.5];
    const girth = slim ? 0.55 * Math.sin(0.9 + up * 2.2) : 1.7 * Math.sin(0.7 + up * 2.3);
    const radius = 1.5 + nearness * 0.4 * random();
    canvas.fillStyle = up * 0.5 - across + random() * 0.6 > 0.8 ? '#c9cd88' : CYPRESS;
    blob(
      canvas,
      x + across * size * girth,
      y - up * size * (slim ? 2.3 : 1.3),
      radius,
      radius * (slim ? 1.8 : 0.9),
    );
  }
}

export const MEADOWS: View = {
  repeats: 4,
  paint(canvas) {
    const random = seeded(4);
    paintBand(canvas, 0, HORIZON_Y - 20, ['#b4d0ea', '#dce9f0', '#fff6e0']);
    paintClouds(canvas, 18, '#fffaf014', random);
    HILLS.forEach(({ colour, trees }, nearness) => {
      const ridge = ridgeLine(HORIZON_Y - 34 + nearness * 17, 11 - nearness * 2.4, nearness);
      paintRidge(canvas, ridge, colour);
      for (let field = 0; nearness && field < 100; field++) {
        const x = random() * VIEW_SIZE.width;
        const below = 7 + random() ** 2 * (nearness < 3 ? 16 : 180);
        canvas.fillStyle = field % 2 ? '#f6e6a826' : `${CYPRESS}16`;
        blob(canvas, x, ridge(x) + below, 20 + random() * 30 * nearness, 1 + below * 0.05);
      }
      canvas.globalAlpha = 0.1 + nearness * 0.16;
      for (let tree = 0; tree < trees; tree++) {
        const x = random() * VIEW_SIZE.width;
        paintTree(canvas, x, ridge(x) + 3 + random() * nearness * 5, nearness, random);
      }
      canvas.globalAlpha = 1;
    });
  },
};
