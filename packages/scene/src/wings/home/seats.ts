import { add, lerp, TAU, type Kit, type Material, type Profile, type Vec3 } from '../../kit';
import { PALE_OAK, TURNED_OAK, type Dressing } from './materials';

interface Stuffing {
  /** Backwards, in metres a metre of height. */
  lean?: number;
  /** From 0 for a box to 1 for an egg. */
  softness?: number;
}

/** A stuffed, round-edged block. */
export function pad(
  kit: Kit,
  centre: Vec3,
  [wide, high, deep]: Vec3,
  cover: Material,
  { lean = 0, softness = 0.35 }: Stuffing = {},
): void {
  const squared = (t: number) => (Math.abs(t) < 1e-9 ? 0 : Math.sign(t) * Math.abs(t) ** softness);
  kit.patch(
    (u, v) => {
      const [ring, y] = [squared(Math.sin(v * Math.PI)), -high * squared(Math.cos(v * Math.PI))];
      // The seam goes at the back.
      return add(centre, [
        -wide * squared(Math.sin(u * TAU)) * ring,
        y,
        -deep * squared(Math.cos(u * TAU)) * ring - y * lean,
      ]);
    },
    14,
    7,
    cover,
  );
}

// prettier-ignore
const BUN_FOOT: Profile = [[0.018, 0], [0.03, 0.08], [0.022, 0.11], [0.04, 0.2]];

/** A wing chair about the origin, facing +z. */
export function armchair(kit: Kit, { upholstery, plaid }: Dressing): void {
  pad(kit, [0, 0.27, 0], [0.37, 0.1, 0.37], upholstery, { softness: 0.25 });
  pad(kit, [0, 0.43, 0.06], [0.28, 0.075, 0.33], upholstery);
  pad(kit, [0, 0.76, -0.35], [0.35, 0.44, 0.085], upholstery, { lean: 0.16, softness: 0.42 });
  pad(kit, [0, 0.66, -0.18], [0.2, 0.17, 0.065], plaid, { lean: 0.3, softness: 0.55 });
  for (const side of [-1, 1]) {
    pad(kit, [side * 0.34, 0.44, 0.01], [0.055, 0.18, 0.34], upholstery);
    pad(kit, [side * 0.355, 0.61, 0.03], [0.08, 0.065, 0.35], upholstery, { softness: 0.6 });
    pad(kit, [side * 0.335, 0.89, -0.23], [0.045, 0.27, 0.16], upholstery, {
      lean: 0.12,
      softness: 0.6,
    });
    for (const z of [-0.3, 0.3]) kit.lathe(side * 0.3, z, BUN_FOOT, TURNED_OAK, 6, true);
  }
}

/** A hoop-backed kitchen chair about the origin, facing +z. */
export function stickChair(kit: Kit): void {
  const seat = 0.45;
  const hoop = (t: number): Vec3 => {
    const rise = Math.abs(Math.sin(t * Math.PI)) ** 0.55;
    return [-Math.cos(t * Math.PI) * 0.2, seat + rise * 0.52, -0.16 - rise * 0.09];
  };
  // prettier-ignore
  kit.lathe(0, 0, [[0, seat - 0.04], [0.21, seat - 0.04], [0.23, seat], [0, seat]], PALE_OAK, 12);
  kit.tube(
    t => hoop(lerp(0.01, 0.99, t)),
    () => 0.015,
    TURNED_OAK,
    4,
    12,
    [0, 0.2, 1],
  );
  for (const t of [0.27, 0.39, 0.5, 0.61, 0.73])
    kit.rod([hoop(t)[0] * 0.7, seat, -0.17], hoop(t), 0.008, TURNED_OAK, 3);
  for (const x of [-1, 1])
    for (const z of [-1, 1])
      kit.rod([x * 0.21, 0, z * 0.21], [x * 0.13, seat - 0.03, z * 0.13], 0.018, TURNED_OAK, 5);
}
