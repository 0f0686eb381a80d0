import { add, lerp, material, patterned, TAU, type Kit, type Vec3 } from '../../kit';
import { PATTERN } from './patterns';
import { pad } from './seats';

const TABBY = patterned(0x9c7c58, PATTERN.tabby, 0.008, { texel: 0.06 });
const WHITE_FUR = material(0xe0d8c8, 'plaster', { texel: 0.04, shadow: 'none' });
const EAR = material(0xa88460, 'plaster', { shadow: 'none' });
const DARK = material(0x3a2820, 'plaster', { single: true, shadow: 'none' });

/** Curled up about the origin, with its face to +z. */
export function sleepingCat(kit: Kit): void {
  const head: Vec3 = [0.14, 0.1, 0.14];
  pad(kit, [0, 0.07, 0], [0.25, 0.09, 0.15], TABBY, { softness: 0.9 });
  pad(kit, [-0.1, 0.065, 0.07], [0.115, 0.085, 0.11], TABBY, { softness: 1 });
  pad(kit, head, [0.072, 0.06, 0.064], WHITE_FUR, { softness: 0.9 });
  pad(kit, add(head, [0, -0.022, 0.046]), [0.034, 0.024, 0.026], WHITE_FUR, { softness: 1 });
  pad(kit, [0.12, 0.024, 0.17], [0.075, 0.026, 0.045], WHITE_FUR, { softness: 0.9 });
  for (const side of [-1, 1]) {
    // prettier-ignore
    kit.lathe(head[0] + side * 0.042, head[2], [[0.03, 0.13], [0, 0.2]], EAR, 5);
    kit.rod(
      add(head, [side * 0.016, 0.006, 0.063]),
      add(head, [side * 0.042, 0.012, 0.054]),
      0.0025,
      DARK,
      3,
    );
  }
  const tail = (t: number): Vec3 => {
    const angle = lerp(-0.32, 0.01, t) * TAU;
    return [Math.sin(angle) * 0.235, 0.028, Math.cos(angle) * 0.215];
  };
  kit.tube(tail, t => 0.028 * Math.min(1, (1 - t) * 8) ** 0.5, TABBY, 6, 10, [0, 1, 0]);
}
