// Brushes for painting a view.
import { TAU, VIEW_SIZE, type Random } from '../kit';

type Canvas = CanvasRenderingContext2D;
const { width, height } = VIEW_SIZE;
export const HORIZON_Y = height * VIEW_SIZE.horizon;

/** Fills from `top` to the bottom of the view, reaching the last colour at `bottom`. */
export function paintBand(canvas: Canvas, top: number, bottom: number, colours: string[]): void {
  const gradient = canvas.createLinearGradient(0, top, 0, bottom);
  colours.forEach((colour, i) => gradient.addColorStop(i / (colours.length - 1), colour));
  canvas.fillStyle = gradient;
  canvas.fillRect(0, top, width, height);
}

/** Draws again across the seam where the view meets itself. */
export function acrossSeam(x: number, reach: number, draw: (x: number) => void): void {
  draw(x);
  if (x < reach) draw(x + width);
  if (x > width - reach) draw(x - width);
}

export function blob(canvas: Canvas, x: number, y: number, radiusX: number, radiusY: number): void {
  acrossSeam(x, radiusX, at => {
    canvas.beginPath();
    canvas.ellipse(at, y, radiusX, radiusY, 0, 0, TAU);
    canvas.fill();
  });
}

/** `colour` should be nearly transparent: each cloud is many blobs. */
export function paintClouds(canvas: Canvas, count: number, colour: string, random: Random): void {
  canvas.fillStyle = colour;
  for (let cloud = 0; cloud < count; cloud++) {
    const [x, y] = [random() * width, 70 + random() * 180];
    for (let i = 0; i < 16; i++) {
      const size = 20 + random() * 40;
      blob(canvas, (x + random() * 110) % width, y + random() * 14, size, size / 6);
    }
  }
}

/** A skyline that joins up with itself, about `y`. */
export function ridgeLine(y: number, relief: number, phase: number): (x: number) => number {
  const wave = (x: number, count: number, shift: number) =>
    Math.sin((x / width) * TAU * count + shift);
  return x =>
    y +
    relief * (wave(x, 3, phase * 2.1) + wave(x, 7, phase * 4) * 0.45 + wave(x, 19, phase) * 0.15);
}

export function paintRidge(
  canvas: Canvas,
  ridge: (x: number) => number,
  colour: string,
  bottom: number = height,
): void {
  canvas.fillStyle = colour;
  canvas.beginPath();
  for (let x = 0; x <= width; x += 4) canvas.lineTo(x, Math.min(bottom, ridge(x)));
  canvas.lineTo(width, bottom);
  canvas.lineTo(0, bottom);
  canvas.fill();
}
