import { material, patterned, shade, vary } from '../../kit';
import { PATTERN } from './patterns';

export const IVORY = material(0xd6cdbc, 'plaster', { texel: 0.13 });
export const IVORY_TRIM = vary(IVORY, { texel: 0.25 });
export const GILT = material(0xd6c080, 'metal', { texel: 0.4 });
/** Beads and fillets lie too close to a wall to cast a clean shadow on it. */
export const FILLET = vary(GILT, { shadow: 'none' });
export const FINE_GILT = vary(FILLET, { single: true });
/** Matt gold, for flat shapes that would only mirror the dark. */
export const LEAF = material(0xd0ac62, 'paint', { shadow: 'none', texel: 0.3 });
export const SILVER = material(0xdcdcd4, 'metal');
export const EBONY = material(0x1d1b22, 'paint');
export const MIDNIGHT = material(0x262f54, 'paint', { texel: 0.2 });
export const MARBLE = material(0x928c88, 'paint', { texel: 0.07 });
export const STARS = patterned(0x28345a, PATTERN.stars, 0.022, { texel: 0.3 });
export const GARLANDS = patterned(0xd6cdbc, PATTERN.garlands, 0.012, { texel: 0.14 });
export const FLUTES = patterned(0xd6cdbc, PATTERN.flutes, 0.014, { texel: 0.16 });
export const FRIEZE = patterned(0x2c3866, PATTERN.frieze, 0.014, { texel: 0.25 });
export const SUNBURST = patterned(0x28345a, PATTERN.sunburst, 0.016, { texel: 0.25 });
export const FLAME = material(0xffe2b0, 'glow', { single: true, shadow: 'none' });
export const GILT_INK = '#fbe3a4';

const dressing = (wall: number, velvet: number, lining: number, flowers: number) => ({
  wall: patterned(wall, PATTERN.trellis, 0.014, { texel: 0.12 }),
  curtain: patterned(velvet, PATTERN.folds, 0.02, { texel: 0.16 }),
  plush: shade(material(velvet, 'plaster', { texel: 0.2 }), 0.85),
  lining: patterned(lining, PATTERN.stripes, 0.04, { texel: 0.2 }),
  flowers: material(flowers, 'plaster', { single: true }),
});
export type Dressing = ReturnType<typeof dressing>;

/** Plum, peacock and garnet. */
export const DRESSINGS = [
  dressing(0x4c2e48, 0x662c4e, 0x84605e, 0xe8b4bc),
  dressing(0x24484e, 0x1c5c60, 0x787858, 0xf0e6d0),
  dressing(0x5e2c2a, 0x7e2c28, 0x8a6c4c, 0xf0c868),
];
