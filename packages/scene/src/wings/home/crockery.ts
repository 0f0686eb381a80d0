import {
  circle,
  material,
  patterned,
  pick,
  seeded,
  TAU,
  type Kit,
  type Material,
  type Profile,
  type Vec3,
} from '../../kit';
import { COPPER, CREAMWARE, IRON, OAK } from './materials';
import { PATTERN, PLATE_RADIUS } from './patterns';

const PLATES = [0x7c94bc, 0x7c94bc, 0xb88878].map(hex =>
  patterned(hex, PATTERN.plate, 0.008, { texel: 0.3 }),
);
const GLAZES = [
  CREAMWARE,
  COPPER,
  ...[0x566c94, 0x9a7448].map(hex => material(hex, 'paint', { texel: 0.3 })),
];
// prettier-ignore
const JUG: Profile = [[0.05, 0], [0.085, 0.07], [0.08, 0.14], [0.045, 0.2], [0.06, 0.26]];

export function jug(kit: Kit, foot: Vec3, glaze: Material = CREAMWARE): void {
  kit.at(foot, 0, () => {
    kit.lathe(0, 0, JUG, glaze, 9, true);
    kit.tube(
      t => [0.06 + Math.sin((t * TAU) / 2) * 0.075, 0.1 + t * 0.13, 0],
      () => 0.01,
      glaze,
      4,
      4,
      [0, 0, 1],
    );
  });
}

/** Plates on edge along a shelf at `y`, with now and then a jug. */
export function plateRack(kit: Kit, x0: number, x1: number, y: number): void {
  const random = seeded(Math.round(x0 * 10 + kit.frame.origin[0] * 7) + 300);
  const count = Math.floor((x1 - x0) / 0.38);
  for (let i = 0; i < count; i++) {
    const x = x0 + ((i + 0.5) * (x1 - x0)) / count;
    if (Math.min(i, count - 1 - i) % 3 === 1) jug(kit, [x, y, 0.15], pick(GLAZES, random));
    else
      kit.at([x, y + PLATE_RADIUS, 0], 0, () =>
        kit.face(circle(0, 0, PLATE_RADIUS, 18), [], 0.12, pick(PLATES, random)),
      );
  }
}

/** Copper pans hung by their handles from a rail, largest first. */
export function panRail(kit: Kit, x: number, y: number): void {
  kit.box(x - 0.46, x + 0.46, y - 0.04, y + 0.04, 0, 0.03, OAK);
  for (const [offset, radius] of [
    [-0.27, 0.15],
    [0.03, 0.12],
    [0.28, 0.095],
  ]) {
    const [middle, rim] = [x + offset, y - 0.24];
    // prettier-ignore
    kit.arc(middle, rim - radius, radius, radius, [[-radius, 0.085], [-0.025, 0.08], [-0.008, 0.065], [0, 0.01]], COPPER, 14, 0, 2);
    kit.box(middle - 0.013, middle + 0.013, rim - 0.01, y + 0.01, 0.03, 0.042, IRON, 'FLR');
  }
}
