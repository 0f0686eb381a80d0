import { material, patterned, vary } from '../../kit';
import { PATTERN } from './patterns';

export const IVORY = material(0xd6cdbc, 'plaster', { texel: 0.13 });
export const IVORY_TRIM = vary(IVORY, { texel: 0.25 });
export const GILT = material(0xd4b070, 'metal', { texel: 0.4 });
/** For what is too thin to cast a clean shadow. */
export const FINE_GILT = vary(GILT, { shadow: 'none', single: true });
export const SILVER = material(0xd2d4dc, 'metal');
export const EBONY = material(0x1d1b22, 'paint');
export const MIDNIGHT = material(0x262f54, 'paint', { texel: 0.2 });
export const MARBLE = material(0x928c88, 'paint', { texel: 0.07 });
export const STARS = patterned(0x2c3866, PATTERN.stars, 0.022, { texel: 0.3 });
export const GARLANDS = patterned(0xd6cdbc, PATTERN.garlands, 0.012, { texel: 0.14 });
export const FLUTES = patterned(0xd6cdbc, PATTERN.flutes, 0.014, { texel: 0.16 });
export const FRIEZE = patterned(0x2c3866, PATTERN.frieze, 0.014, { texel: 0.25 });
export const FLAME = material(0xffe2b0, 'glow', { single: true, shadow: 'none' });
export const GILT_INK = '#fbe3a4';

const dressing = (wall: number, velvet: number, lining: number, flowers: number) => ({
  wall: patterned(wall, PATTERN.trellis, 0.014, { texel: 0.12 }),
  curtain: patterned(velvet, PATTERN.folds, 0.02, { texel: 0.16 }),
  plush: material(velvet, 'plaster', { texel: 0.2 }),
  lining: material(lining, 'plaster', { texel: 0.2 }),
  flowers: material(flowers, 'plaster', { single: true }),
});
export type Dressing = ReturnType<typeof dressing>;

/** Plum, peacock and garnet. */
export const DRESSINGS = [
  dressing(0x54304e, 0x722c54, 0xa8766e, 0xe8b4bc),
  dressing(0x24484e, 0x1c5c60, 0x9a9468, 0xf0e6d0),
  dressing(0x662c2a, 0x8c2a26, 0xb08858, 0xf0c868),
];
