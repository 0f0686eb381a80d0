export type Vec2 = readonly [number, number];
export type Vec3 = readonly [number, number, number];

export const TAU = Math.PI * 2;
export const QUARTER_TURN = Math.PI / 2;
export const UP: Vec3 = [0, 1, 0];
export const ORIGIN: Vec3 = [0, 0, 0];

export const lerp = (a: number, b: number, t: number): number => a + (b - a) * t;
export const clamp = (x: number, low = 0, high = 1): number => Math.min(high, Math.max(low, x));
/** Goes smoothly from 0 at `from` to 1 at `to`. */
export function ease(from: number, to: number, x: number): number {
  const t = clamp((x - from) / (to - from));
  return t * t * (3 - 2 * t);
}
/** The same direction, between -π and π. */
export const shortestTurn = (angle: number): number => angle - TAU * Math.round(angle / TAU);
export const times = <T>(count: number, make: (i: number) => T): T[] =>
  Array.from({ length: count }, (_, i) => make(i));

/** a + b × scale */
export const add = (a: Vec3, b: Vec3, scale = 1): Vec3 => [
  a[0] + b[0] * scale,
  a[1] + b[1] * scale,
  a[2] + b[2] * scale,
];
export const sub = (a: Vec3, b: Vec3): Vec3 => [a[0] - b[0], a[1] - b[1], a[2] - b[2]];
export const scaled = (a: Vec3, scale: number): Vec3 => [a[0] * scale, a[1] * scale, a[2] * scale];
export const mix = (a: Vec3, b: Vec3, t: number): Vec3 => [
  lerp(a[0], b[0], t),
  lerp(a[1], b[1], t),
  lerp(a[2], b[2], t),
];
export const dot = (a: Vec3, b: Vec3): number => a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
export const cross = (a: Vec3, b: Vec3): Vec3 => [
  a[1] * b[2] - a[2] * b[1],
  a[2] * b[0] - a[0] * b[2],
  a[0] * b[1] - a[1] * b[0],
];
export const length = (a: Vec3): number => Math.sqrt(dot(a, a));
export const distance = (a: Vec3, b: Vec3): number => length(sub(a, b));
export const unit = (a: Vec3): Vec3 => scaled(a, 1 / (length(a) || 1));
export const bezier =
  (a: Vec3, b: Vec3, c: Vec3) =>
  (t: number): Vec3 =>
    mix(mix(a, b, t), mix(b, c, t), t);
export const vec3At = (data: ArrayLike<number>, at: number): Vec3 => [
  data[at],
  data[at + 1],
  data[at + 2],
];

export type Random = () => number;

/** Seeded, because the baker and the app must build the very same room. */
export function seeded(seed: number): Random {
  let state = seed;
  return () => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return (Math.imul(state ^ (state >>> 15), 2246822519) >>> 0) / 2 ** 32;
  };
}
export const pick = <T>(items: readonly T[], random: Random): T =>
  items[Math.floor(random() * items.length)];

/** A place on the plan and a turn about the upright. */
export interface Frame {
  origin: Vec3;
  cos: number;
  sin: number;
}
export const WORLD: Frame = { origin: ORIGIN, cos: 1, sin: 0 };

export const turned = ({ cos, sin }: Frame, v: Vec3): Vec3 => [
  v[0] * cos + v[2] * sin,
  v[1],
  v[2] * cos - v[0] * sin,
];
export const toWorld = (frame: Frame, point: Vec3): Vec3 => add(frame.origin, turned(frame, point));
export const toLocal = (frame: Frame, point: Vec3): Vec3 =>
  turned({ ...frame, sin: -frame.sin }, sub(point, frame.origin));

export function nested(frame: Frame, origin: Vec3, yaw = 0): Frame {
  const [cos, sin] = [Math.cos(yaw), Math.sin(yaw)];
  return {
    origin: toWorld(frame, origin),
    cos: frame.cos * cos - frame.sin * sin,
    sin: frame.sin * cos + frame.cos * sin,
  };
}
