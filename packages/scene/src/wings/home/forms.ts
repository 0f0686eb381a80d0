import {
  LEDGE,
  material,
  type FormStyle,
  type Kit,
  type Material,
  type Opening,
  type Profile,
} from '../../kit';
import { moulding } from '../../parts/moulding';
import { hoodedLight } from './lamps';
import { COPPER, TURNED_OAK } from './materials';

const HONEY_OAK = material(0xa8845a, 'wood');
const CREAM = material(0xd2c6aa, 'paint');
const SLIP = material(0x4a382a, 'wood');
const BLUE_GLAZE = material(0x566c94, 'paint');

// prettier-ignore
const SIGHT_EDGE: Profile = [[0, 0.02], [0.003, 0.042], [0.012, 0.044]];
// prettier-ignore
const CUSHION: Profile = [[0.012, 0.044], [0.02, 0.056], [0.04, 0.064], [0.058, 0.056], [0.064, 0.066], [0.076, 0.066], [0.08, 0.056], [0.08, 0]];

function plainFrame(
  kit: Kit,
  opening: Opening,
  body: Material,
  slip: Material,
  scale: number,
): void {
  const sized = (profile: Profile): Profile =>
    profile.map(([out, z]) => [out * scale, z * Math.sqrt(scale)]);
  moulding(kit, opening, sized(SIGHT_EDGE), slip);
  moulding(kit, opening, sized(CUSHION), body);
}

export const forms: FormStyle = {
  lampColour: [1, 0.8, 0.54],
  frame: (kit, opening, variant) =>
    variant % 3 === 1
      ? plainFrame(kit, opening, CREAM, HONEY_OAK, 1)
      : plainFrame(kit, opening, HONEY_OAK, SLIP, 1),
  mat: material(0xf1e9d8, 'plaster'),
  grandFrame: (kit, opening) => plainFrame(kit, opening, HONEY_OAK, CREAM, 1.8),
  pictureLight: (kit, height) => hoodedLight(kit, 0, height, 0.12),
  bezel(kit, opening) {
    // prettier-ignore
    moulding(kit, opening, [[0, 0.07], [0.012, 0.072]], material(0x181410, 'paint'));
    // prettier-ignore
    moulding(kit, opening, [[0.012, 0.072], [0.018, 0.084], [0.032, 0.084], [0.04, 0.07], [0.04, 0]], TURNED_OAK);
  },
  album: {
    cover: material(0x44586c, 'leather'),
    paper: material(0xf2e8d2, 'plaster'),
    ribbon: material(0xa83a2c, 'plaster'),
    rest: HONEY_OAK,
  },
  // A kitchen book stand: two splayed legs on sledge feet.
  lectern(kit) {
    for (const x of [-0.2, 0.2]) {
      kit.box(
        x - 0.025,
        x + 0.025,
        LEDGE.height,
        LEDGE.height + 0.035,
        0.06,
        0.38,
        HONEY_OAK,
        'FLRT',
      );
      kit.bar([x, LEDGE.height + 0.03, 0.33], [x * 0.8, 1.27, 0.22], 0.04, 0.03, HONEY_OAK);
    }
    kit.box(-0.19, 0.19, 1.03, 1.07, 0.27, 0.295, HONEY_OAK, 'FT');
  },
  // An oil lamp's foot, with the orb for its globe.
  orbStand(kit) {
    // prettier-ignore
    kit.lathe(0, 0.27, [[0.11, LEDGE.height], [0.1, 0.95], [0.05, 0.99], [0.06, 1.04], [0.115, 1.11], [0.12, 1.16], [0.05, 1.23]], BLUE_GLAZE, 12, true);
    // prettier-ignore
    kit.lathe(0, 0.27, [[0.058, 1.22], [0.04, 1.255], [0.11, 1.29], [0.165, 1.345]], COPPER, 14, true);
  },
  orbGlow: [1, 0.76, 0.46],
  plate: { face: material(0xf2ead6, 'plaster'), rim: BLUE_GLAZE, ink: '#232c44' },
  promptInk: '#f4e2bc',
};
