import {
  BRASS,
  LEDGE,
  material,
  TAU,
  type FormStyle,
  type Kit,
  type Material,
  type Opening,
  type Profile,
} from '../../kit';
import { pictureLight } from '../../parts/lamps';
import { moulding } from '../../parts/moulding';
import { TEAK } from './materials';

const EBONY = material(0x2e2622, 'paint');
const ROPE = material(0xc9a56a, 'beaded');
const HONEY_TEAK = material(0x7c5636, 'wood');

/** Brass over each corner, as on a campaign chest. */
function cornerPlates(
  kit: Kit,
  { halfWidth, halfHeight, centre }: Opening,
  from: number,
  to: number,
  z: number,
): void {
  const arm = (to - from) * 2.1;
  for (const across of [-1, 1]) {
    for (const up of [-1, 1]) {
      const [x, y, wide] = [halfWidth + to, halfHeight + to, to - from];
      // prettier-ignore
      const plate = [[0, 0], [arm, 0], [arm, wide * 0.5], [wide, wide], [wide * 0.5, arm], [0, arm]];
      kit.face(
        plate.map(([u, v]) => [across * (x - u), centre + up * (y - v)]),
        [],
        z,
        BRASS,
      );
    }
  }
}

function campaignFrame(kit: Kit, opening: Opening, body: Material, scale: number): void {
  const band = (profile: Profile, finish: Material) =>
    moulding(
      kit,
      opening,
      profile.map(([out, z]) => [out * scale, z]),
      finish,
    );
  // prettier-ignore
  band([[0, 0.02], [0.004, 0.05], [0.016, 0.054]], ROPE);
  // prettier-ignore
  band([[0.016, 0.054], [0.026, 0.064], [0.072, 0.064]], body);
  // prettier-ignore
  band([[0.072, 0.064], [0.08, 0.056]], BRASS);
  // prettier-ignore
  band([[0.08, 0.056], [0.08, 0]], body);
  cornerPlates(kit, opening, 0.028 * scale, 0.074 * scale, 0.068);
}

export const forms: FormStyle = {
  lampColour: [1, 0.8, 0.52],
  frame: (kit, opening, variant) =>
    campaignFrame(kit, opening, variant % 3 === 1 ? HONEY_TEAK : EBONY, 1),
  mat: material(0xf3ead6, 'plaster'),
  grandFrame: (kit, opening) => campaignFrame(kit, opening, HONEY_TEAK, 1.8),
  pictureLight: (kit, height) => pictureLight(kit, 0, height, BRASS, 0.3),
  // Riveted, like a porthole.
  bezel(kit, opening) {
    // prettier-ignore
    moulding(kit, opening, [[0, 0.07], [0.01, 0.072]], EBONY);
    // prettier-ignore
    moulding(kit, opening, [[0.01, 0.072], [0.014, 0.082], [0.034, 0.082], [0.04, 0.07], [0.04, 0]], BRASS);
    for (const x of [-1, 0, 1]) {
      for (const y of [-1, 1])
        kit.ball(
          [
            x * (opening.halfWidth + 0.024),
            opening.centre + y * (opening.halfHeight + 0.024),
            0.082,
          ],
          0.009,
          EBONY,
          5,
          2,
        );
    }
  },
  album: {
    cover: material(0x7e5030, 'leather'),
    paper: material(0xf2e6cc, 'plaster'),
    ribbon: material(0x2c5474, 'plaster'),
    rest: BRASS,
  },
  // A ship's binnacle.
  lectern(kit) {
    // prettier-ignore
    kit.lathe(0, 0.22, [[0.16, LEDGE.height], [0.16, 0.945], [0.13, 0.96], [0.06, 0.965]], TEAK, 12);
    // prettier-ignore
    kit.lathe(0, 0.22, [[0.08, 0.96], [0.035, 1], [0.028, 1.07], [0.048, 1.09], [0.028, 1.11], [0.028, 1.27]], BRASS, 10, true);
  },
  // A little globe's stand, on three scrolled legs.
  orbStand(kit) {
    for (let leg = 0; leg < 3; leg++) {
      kit.at([0, 0, 0.27], ((leg + 0.5) * TAU) / 3, () =>
        kit.tube(
          t => [
            0,
            LEDGE.height + t * 0.24,
            0.015 + 0.14 * Math.sqrt(Math.max(0, 1 - t * t)) * (1 - t * 0.35),
          ],
          () => 0.013,
          BRASS,
          4,
          5,
          [1, 0, 0],
        ),
      );
    }
    // prettier-ignore
    kit.lathe(0, 0.27, [[0, 1.08], [0.04, 1.13], [0.04, 1.17], [0.02, 1.2], [0.03, 1.25], [0.12, 1.29], [0.165, 1.345]], BRASS, 10, true);
  },
  orbGlow: [1, 0.78, 0.54],
  plate: { face: material(0xf0e4c6, 'plaster'), rim: BRASS, ink: '#16243a' },
  promptInk: '#f0e2bc',
};
