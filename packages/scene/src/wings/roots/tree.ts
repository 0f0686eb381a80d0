import {
  add,
  bezier,
  cross,
  lerp,
  material,
  seeded,
  TAU,
  unit,
  UP,
  type Kit,
  type Vec3,
} from '../../kit';
import { foliage, ORANGE_PEEL, randomDirection } from '../../parts/plants';
import { TRIM } from './materials';

const BARK = material(0x7b6d5c, 'bark');
const SOIL_HEIGHT = 0.42;
const TWIG = {
  radius: 0.52,
  leaves: 62,
  leafSize: 0.2,
  fruit: { count: 2, radius: 0.044, skin: ORANGE_PEEL },
};

/** An old orange tree in a round stone seat. */
export function orangeTree(kit: Kit): void {
  const random = seeded(11);
  // prettier-ignore
  kit.lathe(0, 0, [[1.42, 0], [1.42, 0.08], [1.34, 0.12], [1.34, 0.36], [1.45, 0.4], [1.47, 0.44], [1.45, 0.48], [1.08, 0.48], [1.08, 0.38]], TRIM, 40);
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
  for (let angle = 0; angle < TAU; angle += TAU / 14) {
    foliage(
      kit,
      [Math.cos(angle) * 0.88, 0.53, Math.sin(angle) * 0.88],
      { radius: 0.19, leaves: 17, leafSize: 0.15 },
      random,
    );
  }
  kit.tube(
    t => [
      Math.sin(t * 4) * 0.08 + t * 0.12,
      lerp(SOIL_HEIGHT - 0.05, 2.15, t),
      Math.sin(t * 5.6) * 0.05,
    ],
    (t, angle) =>
      (0.2 + 0.24 * Math.exp(-t * 6) - t * 0.03) * (1 + 0.11 * Math.sin(angle * 5 + t * 6)),
    BARK,
    20,
    12,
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
      6,
      6,
      [0.01, 1, 0],
    );
  }

  function branch(from: Vec3, heading: Vec3, reach: number, radius: number, order: number): void {
    const bent = unit(add(heading, randomDirection(random), 0.35));
    const elbow = add(from, heading, reach * 0.55);
    const tip = add(elbow, bent, reach * 0.5);
    kit.tube(
      bezier(from, elbow, tip),
      t => radius * lerp(1, 0.6, t),
      BARK,
      order ? 5 : 8,
      order ? 3 : 6,
    );
    if (order === 2) return foliage(kit, tip, TWIG, random);
    // Children fan out evenly, or the crown is lopsided.
    const side = unit(cross(bent, randomDirection(random)));
    const top = cross(bent, side);
    for (const angle of [0, TAU / 3, -TAU / 3]) {
      const spread = add(
        add(add(bent, UP, 0.12), side, Math.cos(angle) * 0.85),
        top,
        Math.sin(angle) * 0.85,
      );
      branch(tip, unit(spread), reach * 0.62, radius * 0.58, order + 1);
    }
  }
  for (let limb = 0; limb < 5; limb++) {
    const angle = (limb * TAU) / 5;
    branch(
      [0.08, 2 - 0.05 * limb, 0],
      unit([Math.cos(angle), 0.95 + (limb % 2) * 0.35, Math.sin(angle)]),
      1.25,
      0.115,
      0,
    );
  }
  branch([0.08, 1.75, 0], unit([0, 1, 0.1]), 1.55, 0.115, 0);
}
