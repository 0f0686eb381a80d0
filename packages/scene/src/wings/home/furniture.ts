// What stands about a lived-in room. Each piece is built about the current origin.
import {
  add,
  BRASS,
  circle,
  material,
  patterned,
  seeded,
  shade,
  TAU,
  times,
  unit,
  pick,
  vary,
  type Kit,
  type Material,
  type Profile,
  type Vec3,
} from '../../kit';
import { foliage, randomDirection } from '../../parts/plants';
import { jug } from './crockery';
import { PALE_OAK, TURNED_OAK, type Dressing } from './materials';
import { PATTERN } from './patterns';

export const TABLE_HEIGHT = 0.74;
const EVERGREENS = [0x465c3c, 0x3a5038, 0x566a44].map(hex => material(hex, 'leaf'));

const DRIED = [0x606848, 0x505c40, 0x74704c].map(hex => material(hex, 'leaf'));

/** Round, on a turned pillar and three feet. */
export function tripodTable(kit: Kit, radius: number, height: number): void {
  // prettier-ignore
  const pillar: Profile = [[0.05, 0.16], [0.06, 0.28], [0.028, 0.36], [0.045, height - 0.16], [0.03, height - 0.03]];
  kit.lathe(0, 0, pillar, TURNED_OAK, 8, true);
  // prettier-ignore
  kit.lathe(0, 0, [[0, height - 0.03], [radius - 0.01, height - 0.03], [radius, height], [0, height]], PALE_OAK, 18);
  for (const yaw of times(3, i => (i * TAU) / 3))
    kit.at([0, 0, 0], yaw, () =>
      kit.tube(
        t => [t * radius * 0.8, 0.24 * (1 - t * t), 0],
        () => 0.022,
        TURNED_OAK,
        4,
        4,
        [0, 0, 1],
      ),
    );
}

export function tablecloth(kit: Kit, radius: number, cloth: Material): void {
  const top = TABLE_HEIGHT + 0.005;
  // prettier-ignore
  kit.lathe(0, 0, [[radius, top], [0, top]], material(0xd8d0bc, 'plaster'), 20);
  kit.patch(
    (u, v) => {
      const reach = radius + (1 - v) * (0.035 + 0.025 * Math.sin(u * TAU * 10));
      return [Math.sin(u * TAU) * reach, top - (1 - v) * 0.28, Math.cos(u * TAU) * reach];
    },
    40,
    1,
    cloth,
  );
}

/** Winter greenery in a jug. */
export function sprigs(kit: Kit, foot: Vec3, berries: Material, seed: number): void {
  jug(kit, foot);
  foliage(
    kit,
    add(foot, [0, 0.4, 0]),
    {
      radius: 0.2,
      leaves: 60,
      leafSize: 0.1,
      greens: EVERGREENS,
      fruit: { count: 9, radius: 0.018, skin: berries },
    },
    seeded(seed),
  );
}

/** Three bunches, hung head down from a beam. */
export function dryingHerbs(kit: Kit, hook: Vec3, flowers: Material, seed: number): void {
  const random = seeded(seed);
  const tips = [DRIED[0], { ...DRIED[0], colour: shade(flowers, 0.62).colour }];
  for (const offset of [-0.17, 0, 0.17]) {
    const knot = add(hook, [offset, -0.05 - random() * 0.1, 0]);

    kit.rod(add(hook, [offset, 0, 0]), knot, 0.005, PALE_OAK, 3);
    kit.within({ foliage: true }, () => {
      for (let i = 0; i < 70; i++) {
        const droop = unit(add([0, -1, 0], randomDirection(random), 0.36));
        const fallen = random();
        kit.leaf(
          add(knot, droop, fallen * 0.22),
          droop,
          randomDirection(random),
          0.07,
          pick(fallen > 0.7 ? tips : DRIED, random),
        );
      }
    });
  }
}

export function logBasket(kit: Kit): void {
  const wicker = patterned(0x9c8058, PATTERN.tweed, 0.012, { texel: 0.15 });
  const birch = material(0x9c8c74, 'bark', { texel: 0.3 });
  // prettier-ignore
  kit.lathe(0, 0, [[0.2, 0], [0.26, 0.34], [0.28, 0.36], [0.25, 0.38], [0, 0.3]], wicker, 12);
  for (const i of times(6, n => n)) {
    const [x, z] = [Math.sin(i * 1.05) * 0.13, Math.cos(i * 1.05) * 0.13];
    const top = 0.5 + 0.06 * Math.sin(i * 2.3);
    // prettier-ignore
    kit.lathe(x, z, [[0.06, 0.3], [0.06, top]], shade(birch, 0.75 + (i % 3) * 0.12), 7);
    // prettier-ignore
    kit.lathe(x, z, [[0.06, top], [0, top]], material(0xc0a47c, 'plaster', { single: true }), 7);
  }
}

/** Side on to +z. */
export function spinningWheel(kit: Kit): void {
  const [hub, radius]: [Vec3, number] = [[0.18, 0.84, 0], 0.32];
  const onRim = (t: number) => add(hub, [Math.cos(t * TAU), Math.sin(t * TAU), 0], radius);
  kit.tube(onRim, () => 0.024, TURNED_OAK, 4, 22, [0, 0, 1]);
  for (const t of times(10, i => i / 10)) kit.rod(hub, onRim(t), 0.009, TURNED_OAK, 3);
  kit.ball(hub, 0.045, TURNED_OAK, 6, 4);
  kit.rod([-0.42, 0.54, 0], [0.36, 0.4, 0], 0.05, TURNED_OAK);
  for (const z of [-1, 1]) {
    kit.rod([0.14, 0.43, z * 0.04], add(hub, [0, 0.05, z * 0.05]), 0.017, TURNED_OAK, 5);
    kit.rod([0.42, 0, z * 0.2], [0.28, 0.41, 0], 0.02, TURNED_OAK, 5);
  }
  kit.rod([-0.48, 0, 0], [-0.32, 0.52, 0], 0.02, TURNED_OAK, 5);
  kit.rod([-0.33, 0.52, 0], [-0.33, 1.3, 0], 0.014, TURNED_OAK, 5);
  // prettier-ignore
  kit.lathe(-0.33, 0, [[0.015, 1], [0.065, 1.08], [0.05, 1.22], [0, 1.34]], material(0xd4c8ac, 'plaster'), 7, true);
}

/** A round-bellied longcase clock, with its back to the wall. */
export function longcaseClock(kit: Kit, { paint, panel }: Dressing): void {
  const [dial, front] = [1.98, 0.24];
  const body = vary(shade(paint, 1.1), { texel: 0.15 });
  // prettier-ignore
  const waist: Profile = [[0.27, 0], [0.27, 0.14], [0.22, 0.2], [0.19, 0.42], [0.24, 0.62], [0.28, 0.85], [0.26, 1.08], [0.18, 1.35], [0.13, 1.6], [0.16, 1.72], [0.12, 1.8]];
  const last = waist.length - 1;
  kit.face([...waist, ...waist.map(([x, y]) => [-x, y] as const).reverse()], [], front, body);
  for (const side of [-1, 1])
    kit.patch(
      (u, v) => {
        const [x, y] = waist[Math.round(v * last)];
        return [side * x, y, front * (side > 0 ? 1 - u : u)];
      },
      1,
      last,
      body,
    );
  kit.at([0, 0.88, 0], 0, () => kit.face(circle(0, 0, 0.205, 20), [], front + 0.006, panel));
  kit.at([0, dial, 0], 0, () => {
    kit.face(circle(0, 0, 0.16, 20), [], front + 0.01, patterned(0xd8d0bc, PATTERN.dial, 0.004));
    // prettier-ignore
    kit.arc(0, 0, 0.155, 0.155, [[0, front + 0.01], [0.01, front + 0.04], [0.025, front + 0.03]], BRASS, 20, 0, 2);
    // prettier-ignore
    kit.arc(0, 0, 0.155, 0.155, [[0.025, front + 0.03], [0.085, front + 0.02], [0.09, 0]], body, 20, 0, 2);
  });
  for (const x of [-0.12, 0, 0.12])
    kit.ball([x, dial + 0.28 - Math.abs(x) * 0.3, 0.18], 0.035, BRASS, 6, 4);
}
