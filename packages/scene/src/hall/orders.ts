// Columns, and what they carry.
import { TAU, times, type Kit, type Material, type Profile, type Vec3 } from '../kit';
import { FINE_WHITE, FRIEZE, GILT, WHITE } from './materials';
import { COLUMN_HEIGHT } from './plan';

// Radii and heights in these are multiples of the shaft's radius.
// prettier-ignore
const BASE: Profile = [[1.36, 0], [1.34, 0.24], [1.12, 0.34], [1.18, 0.52], [1, 0.64]];
// prettier-ignore
const SMALL_BASE: Profile = [[1.36, 0], [1.3, 0.3], [1, 0.64]];
// prettier-ignore
const BELL: Profile = [[0.96, -2.2], [0.86, -0.9], [1.25, -0.25]];
// prettier-ignore
const LEAF_CURL: Profile = [[0.9, 0], [1, 0.7], [1.24, 1], [1.34, 0.82]];
const LEAF_WIDTHS = [0.34, 0.36, 0.24, 0.06];

function acanthus(
  kit: Kit,
  radius: number,
  foot: number,
  height: number,
  turn: number,
  reach: number,
): void {
  for (let leaf = 0; leaf < 8; leaf++) {
    kit.at([0, foot, 0], ((leaf + turn) / 8) * TAU, () =>
      kit.patch(
        (u, v): Vec3 => {
          const row = Math.round(v * 3);
          const [out, up] = LEAF_CURL[row];
          return [
            (u * 2 - 1) * LEAF_WIDTHS[row] * radius,
            up * height,
            (0.9 + (out - 0.9) * reach) * radius,
          ];
        },
        1,
        3,
        GILT,
      ),
    );
  }
}

/** With a gilt capital. A small one has fewer sides and leaves. */
export function column(
  kit: Kit,
  x: number,
  z: number,
  height: number,
  radius: number,
  shaft: Material,
): void {
  const large = radius > 0.2;
  const sides = large ? 16 : 8;
  const plinth = radius * 1.4;
  const placed = (profile: Profile, y: number): Profile =>
    profile.map(([r, up]) => [r * radius, y + up * radius]);
  const [foot, neck] = [plinth + radius * 0.6, height - radius * 2.15];
  kit.at([x, 0, z], 0, () => {
    kit.box(-plinth, plinth, 0, plinth, -plinth, plinth, WHITE, 'FLRTB');
    kit.lathe(0, 0, placed(large ? BASE : SMALL_BASE, plinth), WHITE, sides, true);
    const entasis = times(3, (i): [number, number] => [
      radius * (1 - 0.04 * i * i),
      foot + ((neck - foot) * i) / 2,
    ]);
    kit.lathe(0, 0, entasis, shaft, sides, true);
    kit.lathe(0, 0, placed(BELL, height), GILT, 8, true);
    if (large) acanthus(kit, radius, neck + radius * 0.15, radius * 0.85, 0.5, 0.8);
    acanthus(kit, radius, neck + radius * 0.6, radius * 1.25, 0, 1.25);
    kit.box(-plinth, plinth, height - radius * 0.27, height, -plinth, plinth, FINE_WHITE, 'FLRUB');
  });
}

// prettier-ignore
const ENTABLATURE: [Profile, Material][] = [
  [[[0, 0], [0, 0.9], [0.2, 0.9], [0.26, 0.96], [0.26, 0.88]], { ...WHITE, texel: 0.25 }],
  [[[0.26, 0.88], [0.58, 0.88]], FRIEZE],
  [[[0.58, 0.88], [0.7, 1], [0.7, 1.18], [0.8, 1.18], [0.93, 1.3], [0.93, 0]], { ...WHITE, texel: 0.25 }],
];

/** `along` gives the point at a height and a distance out from the wall, for t from 0 to 1. */
export function entablature(
  kit: Kit,
  along: (t: number, y: number, out: number) => Vec3,
  steps = 1,
): void {
  for (const [profile, finish] of ENTABLATURE)
    kit.sweep((t, up, out) => along(t, COLUMN_HEIGHT + up, out), steps, profile, finish);
}
