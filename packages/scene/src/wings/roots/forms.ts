import {
  BRASS,
  LEDGE,
  material,
  type FormStyle,
  type Kit,
  type Material,
  type Opening,
  type Profile,
} from '../../kit';
import { pictureLight } from '../../parts/lamps';
import { moulding } from '../../parts/moulding';
import { WALNUT } from './materials';

const GILT = material(0xc9a56a, 'metal');
const BEADS = material(0xc2a06a, 'beaded');
const DARK_WALNUT = material(0x523a2a, 'wood');

function beadedFrame(kit: Kit, opening: Opening, body: Material, scale: number): void {
  const gilt = body === GILT;
  const band = (profile: Profile, finish: Material) =>
    moulding(
      kit,
      opening,
      profile.map(([out, z]) => [out * scale, z * Math.sqrt(scale)]),
      finish,
    );
  band(
    [
      [0, 0.02],
      [0.004, 0.05],
      [0.016, 0.052],
    ],
    gilt ? BEADS : BRASS,
  );
  band(
    [
      [0.016, 0.052],
      [0.022, 0.043],
      [0.042, 0.05],
      [0.056, 0.074],
    ],
    body,
  );
  band(
    [
      [0.056, 0.074],
      [0.072, 0.078],
    ],
    gilt ? BEADS : body,
  );
  band(
    [
      [0.072, 0.078],
      [0.08, 0.066],
      [0.08, 0],
    ],
    body,
  );
}

export const forms: FormStyle = {
  lampColour: [1, 0.78, 0.48],
  frame: (kit, opening, variant) =>
    beadedFrame(kit, opening, variant % 3 === 2 ? DARK_WALNUT : GILT, 1),
  mat: material(0xf3ead6, 'plaster'),
  grandFrame: (kit, opening) => beadedFrame(kit, opening, GILT, 1.8),
  pictureLight: (kit, height) => pictureLight(kit, 0, height, BRASS, 0.3),
  bezel(kit, opening) {
    moulding(
      kit,
      opening,
      [
        [0, 0.07],
        [0.024, 0.072],
      ],
      material(0x15130f, 'paint'),
    );
    moulding(
      kit,
      opening,
      [
        [0.024, 0.072],
        [0.028, 0.08],
        [0.034, 0.072],
        [0.034, 0],
      ],
      BRASS,
    );
  },
  album: {
    cover: material(0x6b2620, 'paint'),
    paper: material(0xf2e6cc, 'plaster'),
    ribbon: material(0x9c2b22, 'plaster'),
    rest: WALNUT,
  },
  lectern(kit) {
    // prettier-ignore
    kit.lathe(0, 0.22, [[0.16, LEDGE.height], [0.15, 0.945], [0.05, 0.97], [0.03, 1.02], [0.055, 1.07], [0.03, 1.12], [0.035, 1.27]], WALNUT, 12, true);
  },
  orbStand(kit) {
    kit.lathe(
      0,
      0.27,
      [
        [0.14, LEDGE.height],
        [0.14, 1.02],
        [0.12, 1.04],
        [0, 1.04],
      ],
      WALNUT,
      12,
    );
    // prettier-ignore
    kit.lathe(0, 0.27, [[0.1, 1.04], [0.05, 1.06], [0.024, 1.1], [0.026, 1.125], [0.043, 1.145], [0.043, 1.17], [0.024, 1.19], [0.022, 1.225], [0.05, 1.26], [0.12, 1.29], [0.165, 1.345]], BRASS, 10, true);
  },
  orbGlow: [1, 0.8, 0.48],
  plate: { face: material(0xf0e0b8, 'plaster'), rim: BRASS, ink: '#291a0d' },
  promptInk: '#ecd9a6',
};
