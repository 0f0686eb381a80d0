import { lerp, pick, seeded, VIEW_SIZE, type Daylight, type Random, type View } from '../../kit';
import { blob, HORIZON_Y, paintBand, paintClouds } from '../../parts/painting';

type Canvas = CanvasRenderingContext2D;

export const MORNING: Omit<Daylight, 'sun'> = {
  sky: { zenith: [3.3, 4.3, 5.8], horizon: [3.7, 4.4, 5.4], ground: [1.4, 1.45, 1.4] },
  exposure: 1.12,
  haze: [1, 0.86, 0.66],
};

const QUAY = HORIZON_Y + 52;
const HOUSES = 26;
const FRONTS = ['#c99a82', '#e6d8bc', '#b48672', '#d9b590', '#a9a9a2', '#cfa68e'];
const TILES = ['#c9805e', '#b9755c', '#d6946c', '#8e96a0'];

function polygon(canvas: Canvas, colour: string, points: number[][]): void {
  canvas.fillStyle = colour;
  canvas.beginPath();
  for (const [x, y] of points) canvas.lineTo(x, y);
  canvas.fill();
}

function paintSkyline(canvas: Canvas, random: Random): void {
  for (let x = 0; x < VIEW_SIZE.width; x += 32) {
    const eaves = HORIZON_Y - 42 - random() * 26;
    polygon(canvas, '#cdd2d8', [
      [x, QUAY],
      [x, eaves],
      [x + 16, eaves - 14],
      [x + 33, eaves],
      [x + 33, QUAY],
    ]);
    if (x % 416 === 96)
      polygon(canvas, '#bfc8d2', [
        [x, QUAY],
        [x + 2, eaves - 44],
        [x + 11, eaves - 104],
        [x + 20, eaves - 44],
        [x + 22, QUAY],
      ]);
    if (x % 416 === 320) canvas.fillRect(x, eaves - 70, 7, 80);
  }
}

function paintHouse(canvas: Canvas, x: number, wide: number, random: Random): void {
  const eaves = HORIZON_Y - lerp(2, 36, random());
  const [front, tiles] = [pick(FRONTS, random), pick(TILES, random)];
  canvas.fillStyle = '#a87c68';
  canvas.fillRect(x + wide * lerp(0.1, 0.75, random()), eaves - 43, 7, 30);
  polygon(canvas, tiles, [
    [x - 1, eaves],
    [x + 5, eaves - 30],
    [x + wide - 5, eaves - 30],
    [x + wide + 1, eaves],
  ]);
  canvas.fillStyle = '#5a3a2a1c';
  for (let y = eaves - 27; y < eaves; y += 4) canvas.fillRect(x + 3, y, wide - 6, 1);
  canvas.fillStyle = front;
  canvas.fillRect(x, eaves, wide, QUAY - eaves);
  const steps = random() < 0.55 ? 5 : 0;
  for (let step = 1; step <= steps; step++)
    canvas.fillRect(x + step * 5, eaves - step * 8, wide - step * 10, 9);
  canvas.fillStyle = '#4a3c3422';
  canvas.fillRect(x, eaves, 2, QUAY - eaves);
  for (let y = eaves + (steps ? -16 : 6); y < QUAY - 16; y += 21) {
    for (const share of y < eaves ? [0.5] : [0.22, 0.5, 0.78]) {
      canvas.fillStyle = '#f4efe4';
      canvas.fillRect(x + wide * share - 5, y, 10, 14);
      canvas.fillStyle = '#78868f';
      canvas.fillRect(x + wide * share - 3.5, y + 1.5, 7, 11);
    }
  }
}

function paintWater(canvas: Canvas, random: Random): void {
  paintBand(canvas, QUAY, VIEW_SIZE.height, ['#93aaa8', '#b4cdd2', '#a2c0ca']);
  canvas.globalAlpha = 0.4;
  for (let depth = 0; depth < 100; depth += 2)
    canvas.drawImage(
      canvas.canvas,
      0,
      QUAY - depth - 2,
      VIEW_SIZE.width,
      2,
      (random() - 0.5) * 5,
      QUAY + 8 + depth,
      VIEW_SIZE.width,
      2,
    );
  canvas.globalAlpha = 1;
  canvas.fillStyle = '#9d968a';
  canvas.fillRect(0, QUAY, VIEW_SIZE.width, 8);
  canvas.fillStyle = '#f4f8f655';
  for (let ripple = 0; ripple < 260; ripple++)
    blob(canvas, random() * VIEW_SIZE.width, QUAY + 12 + random() * 130, 5 + random() * 14, 0.7);
}

function paintElm(canvas: Canvas, x: number, random: Random): void {
  canvas.fillStyle = '#7d7466';
  canvas.fillRect(x - 1.5, QUAY - 26, 3, 27);
  for (let dab = 0; dab < 130; dab++) {
    const [angle, far] = [random() * 7, Math.sqrt(random()) * 21];
    canvas.fillStyle = pick(['#8fa878', '#a9bc88', '#7c9670'], random);
    blob(canvas, x + Math.cos(angle) * far, QUAY - 40 + Math.sin(angle) * far, 3.4, 2.6);
  }
}

export const CANAL: View = {
  repeats: 3,
  paint(canvas) {
    const random = seeded(9);
    paintBand(canvas, 0, HORIZON_Y - 30, ['#bcd6ee', '#dbe9f3', '#fbf3e2']);
    paintClouds(canvas, 14, '#ffffff16', random);
    paintSkyline(canvas, random);
    const wide = VIEW_SIZE.width / HOUSES;
    for (let house = 0; house < HOUSES; house++) paintHouse(canvas, house * wide, wide, random);
    for (let x = 70; x < VIEW_SIZE.width - 40; x += 130 + random() * 120)
      paintElm(canvas, x, random);
    paintWater(canvas, random);
    paintBand(canvas, HORIZON_Y - 160, QUAY, ['#f6f2e800', '#f6f2e830', '#f6f2e820']);
  },
};
