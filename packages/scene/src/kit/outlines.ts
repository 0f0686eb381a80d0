import { TAU, times, type Vec2 } from './maths';
import type { Outline } from './surfaces';

export const rectangle = (x0: number, x1: number, y0: number, y1: number): Outline => [
  [x0, y0],
  [x1, y0],
  [x1, y1],
  [x0, y1],
];

/** Two jambs under a round head, or an elliptical one if `rise` is given. */
export function archOutline(
  x: number,
  foot: number,
  spring: number,
  radius: number,
  steps = 14,
  rise = radius,
): Outline {
  const head = times(steps + 1, (i): Vec2 => {
    const angle = (i / steps) * Math.PI;
    return [x - Math.cos(angle) * radius, spring + Math.sin(angle) * rise];
  });
  return [[x - radius, foot], ...head, [x + radius, foot]];
}

export const circle = (x: number, y: number, radius: number, steps = 32): Outline =>
  times(
    steps,
    (i): Vec2 => [
      x + Math.cos((i / steps) * TAU) * radius,
      y + Math.sin((i / steps) * TAU) * radius,
    ],
  );
