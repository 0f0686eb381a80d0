import {
  QUARTER_TURN,
  TAU,
  vary,
  type Kit,
  type Material,
  type Profile,
  type Vec3,
} from '../../kit';
import { GILT } from './materials';

const SEAT = 0.44;
const FRAME = vary(GILT, { texel: 0.3 });
// prettier-ignore
const LEG: Profile = [[0.011, 0], [0.024, 0.3], [0.016, 0.33], [0.028, 0.38]];

/** A gilt chair with an oval back, facing +z. `half` is half its width: a wide one is a settee. */
export function chair(kit: Kit, plush: Material, half = 0.25): void {
  const rounded = (t: number) => (Math.abs(t) < 1e-9 ? 0 : Math.sign(t) * Math.abs(t) ** 0.55);
  const round = (u: number, spread: number, y: number): Vec3 => [
    half * rounded(Math.sin(u * TAU)) * spread,
    y,
    0.24 * rounded(Math.cos(u * TAU)) * spread,
  ];
  kit.patch((u, v) => round(u, 1, SEAT - 0.07 + v * 0.06), 12, 1, FRAME);
  kit.patch(
    (u, v) =>
      round(u, Math.cos(v * QUARTER_TURN) ** 0.4, SEAT - 0.01 + 0.07 * Math.sin(v * QUARTER_TURN)),
    12,
    3,
    plush,
  );
  const oval = (turn: number, spread: number, out: number): Vec3 => {
    const y = 0.76 + 0.22 * Math.cos(turn * TAU) * spread;
    return [(half - 0.05) * Math.sin(turn * TAU) * spread, y, -0.21 - (y - SEAT) * 0.16 + out];
  };
  for (const side of [-1, 1]) {
    kit.patch((u, v) => oval(u * side, v, side * 0.035 * (1 - v * v)), 18, 2, plush);
    kit.rod([side * half * 0.5, SEAT - 0.03, -0.2], oval(0.5 - side * 0.1, 1, 0), 0.015, FRAME, 4);
    for (const z of [-0.17, 0.17]) kit.lathe(side * half * 0.76, z, LEG, FRAME, 5, true);
  }
  kit.tube(
    t => oval(t, 1, 0),
    () => 0.019,
    FRAME,
    4,
    18,
    [0, 0.16, 1],
  );
}
