import { lerp, type Vec2 } from '../kit/maths';
import { BODY_RADIUS, CELL, type FloorMap } from './floor-map';

export const apart = (a: Vec2, b: Vec2): number => Math.hypot(a[0] - b[0], a[1] - b[1]);
export const between = (a: Vec2, b: Vec2, t: number): Vec2 => [
  lerp(a[0], b[0], t),
  lerp(a[1], b[1], t),
];

const ELBOW_ROOM = 0.02;

/** Goes as far as it can, and slides along whatever is in the way. */
export function slide(floor: FloorMap, from: Vec2, [dx, dz]: Vec2): Vec2 {
  const steps = Math.ceil(Math.hypot(dx, dz) / (CELL / 2));
  let at = from;
  for (let step = 0; step < steps; step++) {
    let [x, z] = [at[0] + dx / steps, at[1] + dz / steps];
    const overlap = BODY_RADIUS - floor.clearance([x, z]);
    if (overlap > 0) {
      const awayX = floor.clearance([x + CELL, z]) - floor.clearance([x - CELL, z]);
      const awayZ = floor.clearance([x, z + CELL]) - floor.clearance([x, z - CELL]);
      const push = overlap / (Math.hypot(awayX, awayZ) || 1);
      [x, z] = [x + awayX * push, z + awayZ * push];
    }
    if (floor.clearance([x, z]) >= BODY_RADIUS - ELBOW_ROOM) at = [x, z];
  }
  return at;
}

function isClearBetween(floor: FloorMap, from: Vec2, to: Vec2): boolean {
  const steps = Math.ceil(apart(from, to) / CELL);
  for (let step = 1; step < steps; step++)
    if (floor.clearance(between(from, to, step / steps)) < BODY_RADIUS - ELBOW_ROOM) return false;
  return true;
}

/** Keeps only the corners that cannot be cut. */
function pulledTight(floor: FloorMap, points: Vec2[]): Vec2[] {
  const kept = [points[0]];
  for (let at = 0; at < points.length - 1; ) {
    let next = points.length - 1;
    while (next > at + 1 && !isClearBetween(floor, points[at], points[next])) next--;
    kept.push(points[(at = next)]);
  }
  return kept;
}

/** The corners of a walk round every obstacle, from `from` to the open point nearest `to`. */
export function route(floor: FloorMap, from: Vec2, wanted: Vec2): Vec2[] {
  const to = floor.nearestOpen(wanted);
  if (isClearBetween(floor, from, to)) return [from, to];
  const goal = floor.cellAt(to);
  const stepsLeft = new Int32Array(floor.open.length);
  stepsLeft[goal] = 1;
  floor.flood(
    goal,
    (cell, previous) =>
      !!floor.open[cell] && !stepsLeft[cell] && !!(stepsLeft[cell] = stepsLeft[previous] + 1),
  );

  // Of the steps that lead nearer, take the one that is most direct.
  const points = [from];
  for (let cell = floor.cellAt(floor.nearestOpen(from)); stepsLeft[cell] > 1; ) {
    points.push(floor.pointOf(cell));
    const [here, left] = [cell, stepsLeft[cell]];
    const nearer = [1, -1, floor.columns, -floor.columns]
      .map(step => here + step)
      .filter(next => stepsLeft[next] === left - 1);
    [cell] = nearer.sort((a, b) => apart(floor.pointOf(a), to) - apart(floor.pointOf(b), to));
  }
  return pulledTight(floor, [...points, to]);
}
