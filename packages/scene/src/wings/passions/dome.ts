// The auditorium's night sky, on gilt ribs that rise from every pier to a sun above the stage.
import {
  add,
  cross,
  lerp,
  mix,
  QUARTER_TURN,
  sub,
  TAU,
  toLocal,
  unit,
  type Kit,
  type Vec3,
} from '../../kit';
import { FILLET, GILT, STARS, SUNBURST } from './materials';
import { layPattern } from './patterns';
import { LEVEL, STAGE, type Bay } from './plan';

const ROWS = 12;
const ROSE_RADIUS = 1.75;
/** Half its width. A wider one gets ribs between its edges. */
const WIDEST_GORE = 3;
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
  layPattern(kit, kit.patch(place, 1, ROWS, STARS), (u, v) => [
    place(u, v)[0] + origin[0] * 7 + 100,
    unrolled[Math.round(v * ROWS)],
  ]);
  for (const u of half > WIDEST_GORE ? [0, 1 / 3, 2 / 3] : [0]) {
    const [x, , z] = sub(crown, place(u, 0));
    rib(kit, t => place(u, t * (1 - 1 / ROWS)), unit([z, 0, -x]));
  }
}

/** An open ridge, since the walking frame would straighten a distant tube. */
function rib(kit: Kit, curve: (t: number) => Vec3, across: Vec3): void {
  const place = (u: number, v: number): Vec3 => {
    const half = lerp(0.08, 0.045, v);
    const inward = unit(cross(across, sub(curve(v + 0.01), curve(v - 0.01))));
    return add(
      add(curve(v), across, (2 * u - 1) * half),
      inward,
      half * (0.2 + Math.sin(u * Math.PI)),
    );
  };
  kit.patch(place, 2, ROWS - 1, FILLET);
}

/** The sun from which the great chandelier hangs. */
export function rose(kit: Kit): void {
  const y = LEVEL.crown - 0.2;
  const disc = (u: number, v: number): Vec3 => [
    v * ROSE_RADIUS * Math.sin(u * TAU),
    y,
    v * ROSE_RADIUS * Math.cos(u * TAU),
  ];
  kit.at([0, 0, STAGE.z], 0, () => {
    layPattern(kit, kit.patch(disc, 36, 2, SUNBURST, [0, -1, 0]), (u, v) => [
      v * 1.25 * Math.sin(u * TAU),
      v * 1.25 * Math.cos(u * TAU),
    ]);
    // prettier-ignore
    kit.lathe(0, 0, [[ROSE_RADIUS - 0.04, y], [ROSE_RADIUS + 0.04, y - 0.07], [ROSE_RADIUS + 0.14, y], [ROSE_RADIUS + 0.16, y + 0.2]], GILT, 36);
    // prettier-ignore
    kit.lathe(0, 0, [[0, y - 0.3], [0.2, y - 0.2], [0.3, y]], GILT, 12, true);
  });
}
