// What joins the piano on the stage: one for each dressing. Each faces +z.
import {
  add,
  bezier,
  cross,
  lerp,
  material,
  mix,
  shade,
  sub,
  TAU,
  times,
  unit,
  type Kit,
  type Profile,
  type Vec3,
} from '../../kit';
import { EBONY, GILT } from './materials';

const VARNISH = material(0x623a26, 'wood');
const GUT = material(0xd8cca8, 'plaster');
const BRONZE = material(0xb8985a, 'paint');

/** Half of the body's outline, as [x, y] from the bottom up. */
// prettier-ignore
const CELLO: Profile = [
  [0, 0], [0.12, 0.015], [0.195, 0.07], [0.228, 0.16], [0.215, 0.25], [0.18, 0.31], [0.185, 0.335], [0.135, 0.36],
  [0.12, 0.42], [0.13, 0.48], [0.168, 0.51], [0.16, 0.535], [0.178, 0.62], [0.16, 0.7], [0.1, 0.755], [0, 0.77],
];

function cello(kit: Kit): void {
  const leaning = (x: number, y: number, z: number): Vec3 => [x, y + 0.16, z - y * 0.2];
  const rows = CELLO.length - 1;
  for (const side of [-1, 1]) {
    const plate = (u: number, v: number): Vec3 => {
      const [half, y] = CELLO[Math.round(v * rows)];
      const across = side * (2 * u - 1);
      return leaning(across * (half + 0.002), y, side * (0.06 + 0.13 * half * (1 - across ** 2)));
    };
    const rib = (u: number, v: number): Vec3 => {
      const [half, y] = CELLO[Math.round(v * rows)];
      return leaning(side * half, y, side * (0.06 - 0.12 * u));
    };
    kit.patch(plate, 4, rows, VARNISH);
    kit.patch(rib, 1, rows, shade(VARNISH, 0.7));
    const soundHole = (t: number) =>
      leaning(side * (0.085 + 0.026 * Math.sin(t * 5 + 0.6)), lerp(0.29, 0.45, t), 0.08);
    kit.tube(soundHole, () => 0.007, EBONY, 4, 5, [0, 0, 1]);
    for (const y of [1.07, 1.11])
      kit.rod(leaning(0, y, 0.03), leaning(side * 0.065, y, 0.03), 0.009, EBONY, 4);
    kit.rod([side * 0.2, 0, -0.32], leaning(0, 0.5, -0.07), 0.009, EBONY, 4);
    kit.rod(leaning(side * 0.018, 0.22, 0.125), leaning(side * 0.008, 1.04, 0.085), 0.002, GUT, 3);
  }
  kit.rod([0, 0, 0.03], leaning(0, 0.02, 0), 0.007, GILT, 4);
  kit.rod(leaning(0, 0.74, 0.02), leaning(0, 1.16, 0.03), 0.024, VARNISH);
  kit.ball(leaning(0, 1.18, 0.04), 0.038, VARNISH);
  kit.bar(leaning(0, 0.48, 0.1), leaning(0, 1.04, 0.065), 0.052, 0.016, EBONY);
  kit.bar(leaning(0, 0.03, 0.075), leaning(0, 0.24, 0.11), 0.05, 0.014, EBONY);
  kit.bar(leaning(-0.045, 0.36, 0.1), leaning(0.045, 0.36, 0.1), 0.012, 0.05, GUT);
}

// prettier-ignore
const HARP_COLUMN: Profile = [[0.06, 0.1], [0.035, 0.22], [0.03, 1.36], [0.06, 1.44], [0.05, 1.5], [0.075, 1.62], [0, 1.66]];
// prettier-ignore
const HARP_FOOT: Profile = [[0.22, 0], [0.22, 0.06], [0.18, 0.11], [0, 0.11]];

function harp(kit: Kit): void {
  const foot: Vec3 = [0.16, 0.1, 0];
  const shoulder: Vec3 = [-0.5, 1.28, 0];
  const neck = (t: number): Vec3 => [
    lerp(0.3, shoulder[0], t),
    lerp(1.54, 1.3, t) + 0.075 * Math.sin(t * TAU),
    0,
  ];
  kit.lathe(0.2, 0, HARP_FOOT, GILT, 12);
  kit.lathe(0.3, 0, HARP_COLUMN, GILT, 8, true);
  kit.tube(
    t => mix(foot, shoulder, t),
    t => lerp(0.11, 0.04, t),
    VARNISH,
    8,
    1,
    [0, 0, 1],
  );
  kit.tube(neck, () => 0.04, GILT, 6, 10, [0, 0, 1]);
  kit.ball(neck(1), 0.055, GILT);
  for (const t of times(15, i => (i + 2) / 18))
    kit.rod(mix(foot, shoulder, t * 1.1 - 0.1), neck(t), 0.003, GUT, 3);
}

// prettier-ignore
const TABLE: Profile = [[0.2, 0], [0.19, 0.03], [0.04, 0.09], [0.03, 0.3], [0.055, 0.4], [0.03, 0.58], [0.29, 0.6], [0.29, 0.63], [0, 0.63]];

function gramophone(kit: Kit): void {
  kit.lathe(0, 0, TABLE, shade(VARNISH, 0.75), 14);
  kit.box(-0.17, 0.17, 0.63, 0.77, -0.17, 0.17, VARNISH, 'FLRTB');
  // prettier-ignore
  kit.lathe(0, 0, [[0.14, 0.77], [0.14, 0.785], [0, 0.785]], EBONY, 14);
  const axis = bezier([0.1, 0.77, -0.14], [0.2, 1.15, -0.2], [-0.14, 1.27, 0.2]);
  const horn = (u: number, v: number): Vec3 => {
    const t = Math.sqrt(v);
    const heading = unit(sub(axis(t + 0.01), axis(t)));
    const side = unit(cross([1, 0, 0.8], heading));
    const reach = 0.018 + 0.04 * t + 0.22 * t ** 7 * (1 + 0.05 * Math.cos(u * TAU * 8));
    return add(
      add(axis(t), side, Math.cos(u * TAU) * reach),
      cross(heading, side),
      Math.sin(u * TAU) * reach,
    );
  };
  kit.patch(horn, 16, 10, GILT);
  kit.patch((u, v) => horn(1 - u, v), 16, 10, BRONZE);
  kit.rod([0.1, 0.84, -0.14], [0.06, 0.8, 0.08], 0.009, GILT, 4);
}

export const INSTRUMENTS = [cello, harp, gramophone];
