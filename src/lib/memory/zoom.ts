import type { Point } from '@/platform/zoom-types';

export interface Size {
  width: number;
  height: number;
}

/** `scale` is 1 when the picture just fits. `x` and `y` are its middle's distance from the frame's. */
export interface Zoom extends Point {
  scale: number;
}

export const WHOLE: Zoom = { scale: 1, x: 0, y: 0 };

const MOST_SCALE = 8;

const clamp = (value: number, least: number, most: number): number =>
  Math.min(most, Math.max(least, value));

/** The picture's size at this scale. */
export function sizeIn(frame: Size, picture: Size, scale: number): Size {
  const fit = scale * Math.min(frame.width / picture.width, frame.height / picture.height);
  return { width: picture.width * fit, height: picture.height * fit };
}

export interface Move {
  factor?: number;
  /** The point of the frame that stays put. By default its middle. */
  at?: Point;
  by?: Point;
}

/** Enlarges and shifts the picture, but never away from an edge that it could cover. */
export function moved(
  zoom: Zoom,
  { factor = 1, at, by }: Move,
  frame: Size,
  picture: Size,
  mostScale = MOST_SCALE,
): Zoom {
  const scale = clamp(zoom.scale * factor, 1, mostScale);
  const shown = sizeIn(frame, picture, scale);
  function along(axis: keyof Point, side: keyof Size): number {
    const pivot = at ? at[axis] - frame[side] / 2 : 0;
    const slack = Math.max(0, shown[side] - frame[side]) / 2;
    const wanted = pivot + ((zoom[axis] - pivot) * scale) / zoom.scale + (by?.[axis] ?? 0);
    return clamp(wanted, -slack, slack);
  }
  return { scale, x: along('x', 'width'), y: along('y', 'height') };
}

function grip([first, second = first]: Point[]): Point & { spread: number } {
  const spread = Math.hypot(first.x - second.x, first.y - second.y);
  return { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2, spread };
}

/** What one finger's drag, or two fingers' pinch, asks for. */
export function moveOfFingers(before: Point[], after: Point[]): Move {
  if (before.length !== after.length || after.length === 0) return {};
  const [from, to] = [grip(before), grip(after)];
  const factor = from.spread && to.spread ? to.spread / from.spread : 1;
  return { factor, at: from, by: { x: to.x - from.x, y: to.y - from.y } };
}
