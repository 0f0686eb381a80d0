import { material, seeded, type Kit, type Material, type Profile, type Vec3 } from '../../kit';
import { cushion } from '../../parts/joinery';
import { foliage } from '../../parts/plants';
import { DARK_OAK, IRON, OAK } from './materials';

const CLAY = material(0x86604c, 'plaster', { texel: 0.2 });
const BLOOM = material(0xc23c2c, 'plaster', { single: true });
// prettier-ignore
const POT: Profile = [[0.07, 0], [0.1, 0.15], [0.112, 0.15], [0.112, 0.19], [0.09, 0.19], [0, 0.16]];

export function geranium(kit: Kit, foot: Vec3, seed: number): void {
  const random = seeded(seed);
  kit.at(foot, 0, () => {
    kit.lathe(0, 0, POT, CLAY, 10);
    foliage(kit, [0, 0.3, 0], { radius: 0.14, leaves: 44, leafSize: 0.1 }, random);
    for (let head = 0; head < 5; head++) {
      const [x, y, z] = [(random() - 0.5) * 0.26, 0.38 + random() * 0.08, (random() - 0.5) * 0.2];
      for (let petal = 0; petal < 7; petal++)
        kit.leaf(
          [x, y, z],
          [Math.cos(petal), 0.5 * random(), Math.sin(petal)],
          [0, 1, 0.6],
          0.05,
          BLOOM,
        );
    }
  });
}

/** An iron-bound sea chest against the current wall, with a cushion to sit on. */
export function seaChest(kit: Kit, paint: Material, cover: Material): void {
  kit.box(-0.7, 0.7, 0.06, 0.38, 0.1, 0.58, paint, 'FLR');
  kit.box(-0.72, 0.72, 0, 0.08, 0.1, 0.6, DARK_OAK, 'FLRT');
  kit.box(-0.73, 0.73, 0.38, 0.43, 0.09, 0.61, OAK);
  for (const x of [-0.5, 0.44]) kit.box(x, x + 0.06, 0.08, 0.38, 0.58, 0.588, IRON, 'F');
  kit.at([0, 0, 0.35], 0, () => cushion(kit, 0.68, 0.23, 0.43, 0.08, cover));
}
