// The auditorium's night sky, on gilt ribs that rise from every pier to a sun above the stage.
import { lerp, mix, QUARTER_TURN, toLocal, type Kit, type Vec3 } from '../../kit';
import { GILT, STARS } from './materials';
import { layPattern } from './patterns';
import { LEVEL, STAGE, type Bay } from './plan';

const ROWS = 9;
const RISE = LEVEL.crown - LEVEL.cornice;

/** The dome's height at a share of the way from its crown out to the wall. */
export const domeHeight = (share: number): number =>
  LEVEL.cornice + RISE * Math.sqrt(1 - share ** 2);

/** The slice of the dome over the current bay. */
export function gore(kit: Kit, { half, origin }: Bay): void {
  const crown = toLocal(kit.frame, [0, 0, STAGE.z]);
  const place = (u: number, v: number): Vec3 => {
    const [x, , z] = mix(crown, [lerp(-half, half, u), 0, 0], Math.cos(v * QUARTER_TURN));
    return [x, LEVEL.cornice + RISE * Math.sin(v * QUARTER_TURN), z];
  };
  // The stars keep their shape only if the slice is unrolled without stretching.
  const unrolled = [0];
  for (let row = 1; row <= ROWS; row++) {
    const [from, to] = [place(0, (row - 1) / ROWS), place(0, row / ROWS)];
    unrolled.push(unrolled[row - 1] + Math.hypot(to[1] - from[1], to[2] - from[2]));
  }
  layPattern(kit, kit.patch(place, 2, ROWS, STARS), (u, v) => [
    place(u, v)[0] + origin[0] * 7 + 100,
    unrolled[Math.round(v * ROWS)],
  ]);
  kit.tube(
    t => place(0, t * 0.95),
    t => lerp(0.1, 0.05, t),
    GILT,
    4,
    ROWS,
    crossing(crown, half),
  );
}

/** Level, and square to the rib from the bay's left end to the crown. */
const crossing = ([x, , z]: Vec3, half: number): Vec3 => [z, 0, -x - half];

export function rose(kit: Kit): void {
  const y = LEVEL.crown;
  // prettier-ignore
  kit.lathe(0, STAGE.z, [[0, y - 0.42], [0.22, y - 0.36], [0.3, y - 0.22], [0.9, y - 0.14], [1, y - 0.2], [1.15, y - 0.14], [1.2, y]], GILT, 20);
}
