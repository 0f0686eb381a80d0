import { material, patterned, type Material, type Vec3 } from '../../kit';
import { PATTERN } from './patterns';

export const LIMEWASH = material(0xe0d6c4, 'plaster');
export const OAK = material(0x685444, 'wood', { texel: 0.14 });
export const PALE_OAK = material(0x948068, 'wood', { texel: 0.12 });
export const TURNED_OAK = material(0x7a6048, 'wood', { texel: 0.3 });
export const WHITE = material(0xdcd8cc, 'paint');
export const IRON = material(0x2e2b2a, 'paint', { texel: 0.4 });
export const COPPER = material(0xd8a078, 'metal', { texel: 0.3 });
export const TERRACOTTA = material(0x8e705e, 'plaster', { texel: 0.055 });
export const CREAMWARE = material(0xddd5c0, 'paint', { texel: 0.3 });
export const STENCILLED = patterned(0xdcd2c0, PATTERN.ceiling, 0.02, { texel: 0.14 });
export const CREAM_INK = '#f8e8c0';

/** Lamplight of a strength. */
export const amber = (strength: number): Vec3 => [strength, strength * 0.73, strength * 0.44];

export interface Dressing {
  /** The boards behind the pictures. */
  boards: Material;
  paint: Material;
  panel: Material;
  wainscot: Material;
  curtain: Material;
  upholstery: Material;
  plaid: Material;
  rug: Material;
  runner: Material;
  berries: Material;
}

const dressing = (boards: number, paint: number, wool: number, berries: number): Dressing => ({
  boards: material(boards, 'boards'),
  paint: material(paint, 'paint', { texel: 0.12 }),
  wainscot: material(paint, 'boards'),
  panel: patterned(paint, PATTERN.posy, 0.007, { texel: 0.2 }),
  curtain: patterned(0xd8d0c0, PATTERN.linen, 0.016, { texel: 0.12, unitPattern: true }),
  upholstery: patterned(wool, PATTERN.tweed, 0.02, { texel: 0.07 }),
  plaid: patterned(boards, PATTERN.check, 0.012, { texel: 0.15 }),
  rug: patterned(boards, PATTERN.kilim, 0.009, { texel: 0.055 }),
  runner: patterned(boards, PATTERN.rag, 0.014, { texel: 0.07 }),
  berries: material(berries, 'paint', { single: true }),
});

/** Madder and grey-blue; indigo and cream; fir green and red ochre. */
export const DRESSINGS = [
  dressing(0x68423c, 0x6c858e, 0x927a54, 0xc03428),
  dressing(0x3c4a62, 0xb4aa92, 0x8a5048, 0xf0ead8),
  dressing(0x40523f, 0x8c5c4c, 0x667890, 0xf0a830),
];
