import { add, material, seeded, shade, type Kit, type Material, type Profile } from '../../kit';
import { foliage, randomDirection } from '../../parts/plants';
import { GILT, IVORY } from './materials';

const GREENS = [0x3e5a40, 0x4c6848].map(hex => material(hex, 'leaf'));
// prettier-ignore
const COLUMN: Profile = [[0.17, 0], [0.17, 0.08], [0.12, 0.13], [0.105, 0.92], [0.16, 0.97], [0.16, 1.02], [0, 1.02]];
// prettier-ignore
const URN: Profile = [[0.09, 1.02], [0.03, 1.08], [0.12, 1.17], [0.13, 1.26], [0.11, 1.33], [0.17, 1.42]];

/** Roses in a gilt urn on a column, 1.9 high. */
export function flowerStand(kit: Kit, petals: Material, seed: number): void {
  const random = seeded(seed + 1);
  kit.lathe(0, 0, COLUMN, IVORY, 12);
  kit.lathe(0, 0, URN, GILT, 12, true);
  foliage(
    kit,
    [0, 1.58, 0.04],
    { radius: 0.22, leaves: 70, leafSize: 0.13, greens: GREENS },
    random,
  );
  kit.within({ foliage: true }, () => {
    for (let rose = 0; rose < 30; rose++) {
      const [x, y, z] = randomDirection(random);
      const centre = add(
        [0, 1.52, 0.04],
        [x, Math.abs(y) * 1.15, z * 0.75],
        0.24 + random() * 0.07,
      );
      kit.ball(centre, 0.038 + random() * 0.014, shade(petals, 0.75 + random() * 0.2), 6, 4);
    }
  });
}
