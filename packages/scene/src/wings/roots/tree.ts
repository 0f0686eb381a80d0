import { bezier, BRASS, lerp, material, seeded, type Kit, type Vec3 } from '../../kit';
import { crown } from './crown';
import { TRIM, WALNUT } from './materials';
import { signboard } from './signboard';

const BARK = material(0x7b6d5c, 'bark');
const SOIL_HEIGHT = 0.42;
const LABEL = { centre: 0.8, width: 1.44, height: 0.33 };

/** An old orange tree in a round stone seat. */
export function orangeTree(kit: Kit): void {
  const random = seeded(11);
  // prettier-ignore
  kit.lathe(0, 0, [[1.42, 0], [1.42, 0.08], [1.34, 0.12], [1.34, 0.36], [1.45, 0.4], [1.47, 0.44], [1.45, 0.48], [1.08, 0.48], [1.08, 0.38]], TRIM, 32);
  kit.lathe(
    0,
    0,
    [
      [1.08, 0.4],
      [0, 0.46],
    ],
    material(0x3d3a22, 'bark'),
    20,
  );
  kit.tube(
    t => [
      Math.sin(t * 4) * 0.08 + t * 0.12,
      lerp(SOIL_HEIGHT - 0.05, 2.15, t),
      Math.sin(t * 5.6) * 0.05,
    ],
    (t, angle) =>
      (0.2 + 0.24 * Math.exp(-t * 6) - t * 0.03) * (1 + 0.11 * Math.sin(angle * 5 + t * 6)),
    BARK,
    15,
    8,
  );
  for (let root = 0; root < 7; root++) {
    const angle = root * 0.9 + random() * 0.3;
    const at = (reach: number, y: number, bend = 0): Vec3 => [
      Math.cos(angle + bend) * reach,
      SOIL_HEIGHT + y,
      Math.sin(angle + bend) * reach,
    ];
    kit.tube(
      bezier(at(0.12, 0.35), at(0.4, 0), at(1, -0.02, 0.35)),
      t => lerp(0.12, 0.025, t),
      BARK,
      5,
      4,
      [0.01, 1, 0],
    );
  }

  crown(kit, [0.07, 2.1, 0], BARK, random);
}

/** The room's name, on a gardener's label in the bed. */
export function treeLabel(kit: Kit): void {
  const { centre, width, height } = LABEL;
  for (const x of [-0.45, 0.45])
    kit.rod([x, SOIL_HEIGHT, 0], [x, centre - height / 2, 0], 0.014, BRASS);
  signboard(kit, 'title', centre, width, height, 0);
  kit.box(-width / 2, width / 2, centre - height / 2, centre + height / 2, 0, 0.01, WALNUT, 'B');
}
