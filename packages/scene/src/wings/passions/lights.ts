import {
  add,
  bezier,
  lerp,
  material,
  patterned,
  QUARTER_TURN,
  scaled,
  TAU,
  type Kit,
  type Vec3,
} from '../../kit';
import { FILLET, FINE_GILT, FLAME } from './materials';
import { layPattern, PATTERN } from './patterns';

const UNSHADED = { single: true, shadow: 'none' } as const;
const BEADS = patterned(0xfff0d8, PATTERN.crystal, 0.012, { shadow: 'none', texel: 0.5 });
const CRYSTALS = [0xc8b498, 0x9c94a0, 0xe8d8bc].map(hex => material(hex, 'glow', UNSHADED));
const WAX = material(0xb09c7c, 'glow', UNSHADED);

/** Of warm light, at one metre. */
export const candlelight = (strength: number): Vec3 => scaled([1, 0.8, 0.57], strength);

/** A flame or a crystal, from `y` up. */
function drop(kit: Kit, [x, y, z]: Vec3, size: number, glass = FLAME): void {
  // prettier-ignore
  kit.lathe(x, z, [[0, y], [size * 0.27, y + size * 0.35], [0, y + size]], glass, 4, true);
}

/** A scrolled arm along +z that carries a lit candle at `reach`. */
function candleArm(kit: Kit, from: Vec3, reach: number, size: number): void {
  const [x, y, z] = from;
  const cup: Vec3 = [x, y + size * 0.3, reach];
  const arm = bezier(from, [x, y - size * 1.3, lerp(z, reach, 0.95)], cup);
  kit.tube(arm, () => size * 0.075, FINE_GILT, 3, 4, [1, 0, 0]);
  kit.rod(cup, add(cup, [0, size, 0]), size * 0.1, WAX, 4);
  drop(kit, add(cup, [0, size * 0.95, 0]), size * 0.72);
}

function beadwork(
  kit: Kit,
  strands: number,
  beads: number,
  at: (v: number) => [number, number],
): void {
  const place = (u: number, v: number): Vec3 => {
    const [radius, y] = at(v);
    return [radius * Math.sin(u * TAU), y, radius * Math.cos(u * TAU)];
  };
  layPattern(kit, kit.patch(place, 12, 4, BEADS), (u, v) => [u * strands, v * beads]);
}

export interface Chandelier {
  radius: number;
  arms: number;
  ceiling: number;
  strength: number;
}

/** A basket of crystal under a ring of candles and a tent of beads, with the ring at `centre`. */
export function chandelier(
  kit: Kit,
  centre: Vec3,
  { radius, arms, ceiling, strength }: Chandelier,
): void {
  const [ring, tent, candle] = [radius * 0.62, radius * 1.3, 0.1 + radius * 0.07];
  const band = (reach: number, y: number, half: number) =>
    // prettier-ignore
    kit.lathe(0, 0, [[reach * 0.94, y - half], [reach * 1.04, y], [reach * 0.97, y + half]], FINE_GILT, 12, true);
  kit.at(centre, 0, () => {
    beadwork(kit, arms * 3, 9, v => [
      ring * Math.sin(v * QUARTER_TURN),
      -ring * 0.95 * Math.cos(v * QUARTER_TURN),
    ]);
    beadwork(kit, arms * 2, 14, v => [ring * (0.14 + 0.7 * (1 - v) ** 2.2), tent * v]);
    band(ring * 1.03, 0, radius * 0.06);
    band(ring * 0.24, tent, radius * 0.07);
    kit.rod([0, tent, 0], [0, ceiling - centre[1], 0], radius * 0.018, FILLET, 4);
    drop(kit, [0, -ring * 0.95 - candle, 0], candle, CRYSTALS[2]);
    for (let arm = 0; arm < arms; arm++) {
      kit.at([0, 0, 0], (arm * TAU) / arms, () => {
        candleArm(kit, [0, 0, ring], radius, candle);
        drop(kit, [0, -candle * 1.7, radius * 0.93], candle * 0.9, CRYSTALS[arm % 3]);
        if (radius > 1 && arm % 2)
          candleArm(kit, [0, tent * 0.42, ring * 0.34], radius * 0.6, candle);
      });
    }
    kit.lamp([0, 0, 0], candlelight(strength), radius * 1.45);
  });
}

/** Two candles on a wall bracket. */
export function sconce(kit: Kit, at: Vec3, strength: number): void {
  for (const yaw of [-0.75, 0.75]) kit.at(at, yaw, () => candleArm(kit, [0, 0, 0], 0.17, 0.12));
  kit.at(at, 0, () =>
    kit.arc(
      0,
      0,
      0.001,
      0.05,
      [
        [0, 0.04],
        [0.05, 0],
      ],
      FILLET,
      8,
      0,
      2,
    ),
  );
  kit.lamp(add(at, [0, 0.19, 0.2]), candlelight(strength), 0.3);
}
