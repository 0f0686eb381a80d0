import {
  add,
  lerp,
  material,
  pick,
  seeded,
  TAU,
  unit,
  UP,
  type Kit,
  type Material,
  type Profile,
  type Random,
  type Vec3,
} from '../kit';

export interface Foliage {
  radius: number;
  leaves: number;
  leafSize: number;
  greens?: Material[];
  /** Fruit or flowers, hung round the underside. */
  fruit?: { count: number; radius: number; skin: Material };
}

const GREENS = [0x526c3c, 0x5f7842, 0x465f38, 0x728648].map(hex => material(hex, 'leaf'));
export const ORANGE_PEEL = material(0xf28a1a, 'paint', { single: true });

export function randomDirection(random: Random): Vec3 {
  const y = random() * 2 - 1;
  const angle = random() * TAU;
  const ring = Math.sqrt(1 - y * y);
  return [ring * Math.cos(angle), y, ring * Math.sin(angle)];
}

/** A slightly flattened ball of drooping leaves. */
export function foliage(
  kit: Kit,
  centre: Vec3,
  { radius, leaves, leafSize, greens = GREENS, fruit }: Foliage,
  random: Random,
): void {
  kit.within({ foliage: true }, () => {
    for (let i = 0; i < leaves; i++) {
      const out = randomDirection(random);
      const base = add(
        centre,
        [out[0], out[1] * 0.75, out[2]],
        radius * (0.35 + 0.65 * Math.sqrt(random())),
      );
      const direction = unit(add(add(out, randomDirection(random), 0.9), UP, -0.45));
      const up = unit(add(add([0, 0.8, 0], out, 0.8), randomDirection(random), 0.5));
      kit.leaf(base, direction, up, leafSize * lerp(0.75, 1.25, random()), pick(greens, random));
    }
    for (let i = 0; fruit && i < fruit.count; i++) {
      const out = randomDirection(random);
      kit.ball(
        add(centre, [out[0], -Math.abs(out[1]) * 0.7, out[2]], radius * 0.78),
        fruit.radius,
        fruit.skin,
        6,
        4,
      );
    }
  });
}

// prettier-ignore
const POT: Profile = [[0.2, 0], [0.22, 0.04], [0.28, 0.25], [0.31, 0.48], [0.34, 0.5], [0.34, 0.55], [0.29, 0.55], [0.28, 0.48], [0, 0.48]];

/** A standard orange tree in a clay pot, 1.9 high. */
export function pottedTree(kit: Kit, x: number, z: number, seed: number): void {
  kit.lathe(x, z, POT, material(0xa87254, 'plaster'), 14, true);
  kit.tube(
    t => [x + Math.sin(t * 5) * 0.02, 0.45 + t, z],
    () => 0.022,
    material(0x6d5842, 'bark'),
    5,
    4,
  );
  foliage(
    kit,
    [x, 1.5, z],
    {
      radius: 0.42,
      leaves: 130,
      leafSize: 0.16,
      fruit: { count: 6, radius: 0.035, skin: ORANGE_PEEL },
    },
    seeded(seed),
  );
}
