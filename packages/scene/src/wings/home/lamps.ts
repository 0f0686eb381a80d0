import {
  BRASS,
  QUARTER_TURN,
  material,
  patterned,
  TAU,
  times,
  vary,
  type Kit,
  type Profile,
  type Vec3,
} from '../../kit';
import { amber, CREAMWARE, IRON, TURNED_OAK } from './materials';
import { PATTERN } from './patterns';

const PARCHMENT = patterned(0xffd090, PATTERN.shade, 0.012, {
  texel: 0.5,
  shadow: 'none',
  unitPattern: true,
});
const SMALL_SHADE = material(0xb8803c, 'glow', { single: true, shadow: 'none' });
const FLAME_GLASS = material(0xf0c080, 'glow', { single: true, shadow: 'none' });
const BRAID = material(0x8a5230, 'plaster', { single: true, shadow: 'none' });
const FINE_IRON = vary(IRON, { single: true, shadow: 'none' });

/** A lit shade whose rim is at `y`. */
function lampshade(
  kit: Kit,
  [x, y, z]: Vec3,
  radius: number,
  height: number,
  strength: number,
): void {
  const top = radius * 0.52;
  // prettier-ignore
  const bell: Profile = [[radius, y], [radius * 0.72, y + height * 0.5], [top, y + height]];
  kit.lathe(x, z, bell, PARCHMENT, 18, true);
  // prettier-ignore
  kit.lathe(x, z, [[0, y + 0.03], [radius, y]], FLAME_GLASS, 18);
  // prettier-ignore
  kit.lathe(x, z, [[radius + 0.004, y - 0.016], [radius + 0.002, y + 0.006]], BRAID, 18);
  // prettier-ignore
  kit.lathe(x, z, [[top + 0.008, y + height - 0.01], [top + 0.002, y + height + 0.006]], BRAID, 18);
  kit.lamp([x, y + height * 0.4, z], amber(strength), radius * 2.6);
}

// prettier-ignore
const JAR: Profile = [[0.06, 0], [0.055, 0.02], [0.1, 0.12], [0.105, 0.19], [0.06, 0.27], [0.02, 0.3], [0.015, 0.42]];

export function tableLamp(kit: Kit, foot: Vec3, strength = 0.8): void {
  kit.at(foot, 0, () => {
    kit.lathe(0, 0, JAR, vary(CREAMWARE, { shadow: 'none' }), 10, true);
    lampshade(kit, [0, 0.37, 0], 0.2, 0.25, strength);
  });
}

// prettier-ignore
const STANDARD: Profile = [[0.17, 0], [0.16, 0.035], [0.04, 0.07], [0.02, 0.2], [0.035, 0.6], [0.018, 0.7], [0.03, 0.78], [0.014, 1.5]];

export function standardLamp(kit: Kit, x: number, z: number): void {
  kit.lathe(x, z, STANDARD, vary(TURNED_OAK, { shadow: 'none' }), 8, true);
  lampshade(kit, [x, 1.45, z], 0.27, 0.32, 1.5);
}

export function pendant(kit: Kit, [x, y, z]: Vec3, ceiling: number, strength: number): void {
  lampshade(kit, [x, y, z], 0.27, 0.22, strength);
  // prettier-ignore
  kit.lathe(x, z, [[0.14, y + 0.22], [0.03, y + 0.27], [0.01, y + 0.36]], vary(BRASS, { shadow: 'none', texel: 0.5 }), 8, true);
  kit.rod([x, y + 0.3, z], [x, ceiling, z], 0.008, FINE_IRON, 4);
}

/** A shaded candle lamp on an iron arm, on the current wall. */
export function sconce(kit: Kit, x: number, y: number, strength: number): void {
  const out = 0.22;
  kit.box(x - 0.025, x + 0.025, y - 0.3, y - 0.08, 0, 0.012, FINE_IRON, 'F');
  kit.tube(
    t => [x, y - 0.15 - Math.sin(t * Math.PI) * 0.09, out * Math.sin(t * QUARTER_TURN)],
    () => 0.01,
    FINE_IRON,
    4,
    6,
    [1, 0, 0],
  );
  kit.rod([x, y - 0.16, out], [x, y + 0.03, out], 0.014, vary(CREAMWARE, { shadow: 'none' }), 5);
  lampshade(kit, [x, y, out], 0.125, 0.17, strength);
}

/** A six-sided stable lantern, hung from `hook`. */
export function lantern(kit: Kit, [x, y, z]: Vec3, hook: number, strength: number): void {
  const [foot, head, narrow, wide] = [y - 0.17, y + 0.15, 0.1, 0.14];
  // prettier-ignore
  kit.lathe(x, z, [[narrow, foot], [(narrow + wide) / 2, (foot + head) / 2], [wide, head]], PARCHMENT, 6, true);
  // prettier-ignore
  kit.lathe(x, z, [[0, foot - 0.06], [narrow + 0.015, foot - 0.015], [narrow + 0.01, foot + 0.01]], FINE_IRON, 6);
  // prettier-ignore
  kit.lathe(x, z, [[0, head], [wide + 0.035, head - 0.005], [0.04, head + 0.11], [0.01, head + 0.18]], FINE_IRON, 6);
  for (const angle of times(6, i => (i * TAU) / 6)) {
    const at = (radius: number, height: number): Vec3 => [
      x + Math.sin(angle) * radius,
      height,
      z + Math.cos(angle) * radius,
    ];
    kit.rod(at(narrow, foot), at(wide, head), 0.009, FINE_IRON, 3);
  }
  kit.rod([x, head, z], [x, hook, z], 0.009, FINE_IRON, 4);
  kit.lamp([x, y, z], amber(strength), 0.45);
}

/** A small lit shade on a crook. Its pool of light is drawn with the exhibit. */
export function hoodedLight(kit: Kit, x: number, height: number, radius = 0.075): void {
  const [out, rim] = [0.2, height - 0.04];
  kit.tube(
    t => [x, rim + radius + Math.sin(t * 3.1) * 0.045, t * out],
    () => 0.007,
    FINE_IRON,
    3,
    4,
    [1, 0, 0],
  );
  // prettier-ignore
  kit.lathe(x, out, [[radius, rim], [radius * 0.4, rim + radius]], SMALL_SHADE, 10);
  // prettier-ignore
  kit.lathe(x, out, [[0, rim], [radius, rim]], FLAME_GLASS, 10);
}
