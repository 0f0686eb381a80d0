// The crown is laid out first, as clumps over a lumpy dome, and the branches are grown to reach them.
import {
  add,
  bezier,
  lerp,
  material,
  mix,
  scaled,
  TAU,
  times,
  UP,
  type Kit,
  type Material,
  type Random,
  type Vec3,
} from '../../kit';
import { foliage, ORANGE_PEEL, randomDirection } from '../../parts/plants';

const HEART: Vec3 = [0.08, 3.3, 0];
const REACH = { across: 2.05, up: 1.85 };
const CLUMPS = 54;
const LIMBS = 5;
/** Sun off the floor, which keeps the crown's underside from going black. */
const FLOOR_BOUNCE: Vec3 = [1.1, 0.95, 0.55];
const GOLDEN_ANGLE = 2.399963;

const leafy = (hexes: number[]): Material[] => hexes.map(hex => material(hex, 'leaf'));
const YOUNG = leafy([0x5f7842, 0x6c8446, 0x7c904c, 0x566f3e]);
const OLD = leafy([0x4c663c, 0x56703e, 0x465f38, 0x607a44]);
const SHADED = leafy([0x46603a, 0x4c6438]);

function clumpAt(i: number, random: Random): Vec3 {
  const [rise, angle] = [lerp(1, -0.33, (i + 0.5) / CLUMPS), i * GOLDEN_ANGLE];
  const ring = Math.sqrt(1 - rise * rise) * REACH.across;
  const lobes =
    0.93 +
    0.09 * Math.sin(angle * 3 + rise * 4) +
    lerp(0.1, 0.32, ring / REACH.across) * (random() - 0.5);
  return add(HEART, [Math.cos(angle) * ring, rise * REACH.up, Math.sin(angle) * ring], lobes);
}

const middleOf = (points: Vec3[]): Vec3 =>
  scaled(
    points.reduce((sum, point) => add(sum, point)),
    1 / points.length,
  );
const bearingOf = ([x, , z]: Vec3): number => Math.atan2(z, x) / TAU + 0.5;

export function crown(kit: Kit, fork: Vec3, bark: Material, random: Random): void {
  const branch = (
    from: Vec3,
    to: Vec3,
    thick: number,
    thin: number,
    around: number,
    steps: number,
  ) => {
    const elbow = add(add(mix(from, to, 0.5), randomDirection(random), 0.16), UP, 0.1);
    kit.tube(bezier(from, elbow, to), t => lerp(thick, thin, t), bark, around, steps);
  };
  const clumps = times(CLUMPS, i => clumpAt(i, random));

  for (let limb = 0; limb < LIMBS; limb++) {
    const own = clumps.filter(clump => Math.floor(bearingOf(clump) * LIMBS) === limb);
    const knee = mix(fork, middleOf(own), 0.52);
    branch(add(fork, UP, -0.25 - limb * 0.04), knee, 0.135, 0.075, 8, 5);
    const third = Math.ceil(own.length / 3);
    for (let bough = 0; bough < 3; bough++) {
      const tips = own.slice(bough * third, (bough + 1) * third);
      const wrist = mix(knee, middleOf(tips), 0.6);
      branch(mix(knee, fork, 0.04), wrist, 0.068, 0.035, 5, 3);
      for (const tip of tips) branch(wrist, tip, 0.03, 0.01, 4, 2);
      // A few large, dark leaves deep inside close the crown cheaply.
      foliage(
        kit,
        add(wrist, UP, 0.35),
        { radius: 0.55, leaves: 20, leafSize: 0.28, greens: SHADED },
        random,
      );
    }
  }
  for (const z of [-1.9, 1.9]) kit.lamp([0.5, 1.7, z], FLOOR_BOUNCE);
  clumps.forEach((clump, i) => {
    const high = i / CLUMPS < random() * 0.7;
    const fruit = { count: high ? i % 2 : 1 + (i % 2), radius: 0.052, skin: ORANGE_PEEL };
    foliage(
      kit,
      clump,
      {
        radius: lerp(0.42, 0.56, random()),
        leaves: 54,
        leafSize: 0.22,
        greens: high ? YOUNG : OLD,
        fruit,
      },
      random,
    );
  });
}
