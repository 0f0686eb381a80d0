import {
  LEDGE,
  material,
  shade,
  TAU,
  type FormStyle,
  type Kit,
  type Opening,
  type Profile,
  type Vec3,
} from '../../kit';
import { moulding } from '../../parts/moulding';
import { swanNeck } from './lamps';
import { COPPER, DARK_OAK, DRESSINGS, IRON, MAPLE, OAK } from './materials';

/** A deep maple box, `width` across its face, with a riveted copper strap on each corner. */
function boxFrame(kit: Kit, opening: Opening, width: number, depth: number, wood = MAPLE): void {
  const slip = width * 0.2;
  // prettier-ignore
  moulding(kit, opening, [[0, 0.02], [0, 0.036], [slip, 0.036]], shade(DARK_OAK, 0.8));
  // prettier-ignore
  moulding(kit, opening, [[slip, 0.036], [slip + 0.006, depth], [width - 0.005, depth], [width, depth - 0.006], [width, 0]], wood);
  const [arm, strap] = [width * 1.75, width * 0.56];
  // prettier-ignore
  const corner: Profile = [[0, 0], [arm, 0], [arm, strap * 0.6], [arm - strap * 0.4, strap], [strap, strap], [strap, arm - strap * 0.4], [strap * 0.6, arm], [0, arm]];
  for (const right of [-1, 1]) {
    for (const up of [-1, 1]) {
      const inset = (points: Profile): Profile =>
        points.map(([x, y]) => [
          right * (opening.halfWidth + width - x),
          opening.centre + up * (opening.halfHeight + width - y),
        ]);
      kit.face(inset(corner), [], depth + 0.003, COPPER);
      const [near, far, head] = [strap * 0.45, arm * 0.78, width * 0.075];
      for (const [x, y] of [
        [near, near],
        [far, near],
        [near, far],
      ])
        kit.face(
          inset([
            [x - head, y],
            [x, y - head],
            [x + head, y],
            [x, y + head],
          ]),
          [],
          depth + 0.006,
          DARK_OAK,
        );
    }
  }
}

export const forms: FormStyle = {
  lampColour: [1, 0.82, 0.58],
  frame: (kit, opening, variant) =>
    boxFrame(kit, opening, 0.075, 0.075, shade(MAPLE, 1 - 0.05 * (variant % 3))),
  mat: material(0xf2ede0, 'plaster'),
  grandFrame: (kit, opening) => boxFrame(kit, opening, 0.13, 0.1),
  pictureLight: (kit, height) => swanNeck(kit, 0, height, DRESSINGS[0].enamel, 0.16),
  bezel(kit, opening) {
    // prettier-ignore
    moulding(kit, opening, [[0, 0.07], [0.02, 0.073]], shade(IRON, 0.6));
    // prettier-ignore
    moulding(kit, opening, [[0.02, 0.073], [0.025, 0.084], [0.038, 0.078], [0.038, 0]], COPPER);
  },
  album: {
    cover: material(0x8a5430, 'leather'),
    paper: material(0xf0e8d4, 'plaster'),
    ribbon: material(0x3f6670, 'plaster'),
    rest: MAPLE,
  },
  // A table easel.
  lectern(kit) {
    for (const x of [-0.24, 0.24]) {
      kit.box(x - 0.025, x + 0.025, LEDGE.height, LEDGE.height + 0.035, 0.04, 0.39, MAPLE, 'FLRT');
      kit.bar([x, LEDGE.height + 0.03, 0.36], [x, 1.27, 0.235], 0.04, 0.03, MAPLE);
      kit.bar([x, LEDGE.height + 0.03, 0.07], [x, 1.27, 0.22], 0.03, 0.025, MAPLE);
    }
    kit.rod([-0.28, 1.05, 0.325], [0.28, 1.05, 0.325], 0.009, COPPER);
  },
  // An instrument's tripod.
  orbStand(kit) {
    const z = 0.27;
    for (let leg = 0; leg < 3; leg++) {
      const angle = ((leg + 0.5) * TAU) / 3;
      const at = (reach: number, y: number): Vec3 => [
        Math.sin(angle) * reach,
        y,
        z + Math.cos(angle) * reach,
      ];
      kit.bar(at(0.17, LEDGE.height), at(0.04, 1.25), 0.032, 0.032, MAPLE, [
        Math.sin(angle),
        0,
        Math.cos(angle),
      ]);
      kit.rod(at(0.12, 1.06), at(0, 1.08), 0.006, COPPER, 4);
    }
    // prettier-ignore
    kit.lathe(0, z, [[0, 1.21], [0.075, 1.21], [0.075, 1.26]], OAK, 12);
    // prettier-ignore
    kit.lathe(0, z, [[0.05, 1.26], [0.12, 1.29], [0.165, 1.345]], COPPER, 14, true);
  },
  orbGlow: [1, 0.76, 0.52],
  plate: { face: material(0xf2ecdc, 'plaster'), rim: COPPER, ink: '#1f2426' },
  promptInk: '#efe6d0',
};
