import {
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
import { EBONY, GILT, MIDNIGHT, SILVER } from './materials';

const SILVER_LEAF = material(0xa8a8a6, 'paint');

/** Three steps of silver leaf, with a black line between the outer two. */
// prettier-ignore
const STEPS: [Profile, Material][] = [
  [[[0, 0.02], [0.003, 0.04], [0.018, 0.04]], SILVER_LEAF],
  [[[0.018, 0.04], [0.025, 0.056]], SILVER],
  [[[0.025, 0.056], [0.044, 0.056]], material(0xe4e4dc, 'beaded')],
  [[[0.044, 0.056], [0.051, 0.057]], EBONY],
  [[[0.051, 0.057], [0.058, 0.074]], SILVER],
  [[[0.058, 0.074], [0.075, 0.074]], SILVER_LEAF],
  [[[0.075, 0.074], [0.08, 0.066], [0.08, 0]], SILVER],
];

function steppedFrame(kit: Kit, opening: Opening, scale: number): void {
  for (const [profile, finish] of STEPS)
    moulding(
      kit,
      opening,
      profile.map(([out, z]) => [out * scale, z * Math.sqrt(scale)]),
      finish,
    );
}

function steppedFoot(kit: Kit, z: number): void {
  const y = LEDGE.height;
  // prettier-ignore
  kit.lathe(0, z, [[0.14, y], [0.14, y + 0.05], [0.1, y + 0.05], [0.1, y + 0.11], [0, y + 0.11]], EBONY, 12);
}

export const forms: FormStyle = {
  lampColour: [1, 0.83, 0.62],
  frame: (kit, opening) => steppedFrame(kit, opening, 1),
  mat: material(0xf1ebdf, 'plaster'),
  grandFrame: (kit, opening) => steppedFrame(kit, opening, 1.8),
  pictureLight: (kit, height) => pictureLight(kit, 0, height, GILT, 0.3),
  bezel(kit, opening) {
    // prettier-ignore
    moulding(kit, opening, [[0, 0.07], [0.02, 0.072]], EBONY);
    // prettier-ignore
    moulding(kit, opening, [[0.02, 0.072], [0.024, 0.082], [0.036, 0.078], [0.036, 0]], SILVER_LEAF);
  },
  album: {
    cover: MIDNIGHT,
    paper: material(0xf2eada, 'plaster'),
    ribbon: material(0xb8903c, 'plaster'),
    rest: EBONY,
  },
  lectern(kit) {
    steppedFoot(kit, 0.22);
    // prettier-ignore
    kit.lathe(0, 0.22, [[0.06, 1.03], [0.022, 1.07], [0.022, 1.27]], SILVER, 8, true);
  },
  orbStand(kit) {
    steppedFoot(kit, 0.27);
    // prettier-ignore
    kit.lathe(0, 0.27, [[0.085, 1.03], [0.022, 1.07], [0.018, 1.2], [0.04, 1.26], [0.12, 1.295], [0.165, 1.345]], SILVER, 12, true);
  },
  orbGlow: [0.78, 0.84, 1],
  plate: { face: material(0xeee6d4, 'plaster'), rim: SILVER, ink: '#1a1830' },
  promptInk: '#f6e6c4',
};
