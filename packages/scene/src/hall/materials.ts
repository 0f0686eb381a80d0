import { material, patterned } from '../kit';

export const PATTERN = { veined: 0, coffers: 1, guilloche: 2, water: 3, slabs: 4, mosaic: 5 };

export const WHITE = material(0xe2dbcd, 'plaster', { texel: 0.14 });
export const FINE_WHITE = material(0xe2dbcd, 'plaster', { texel: 0.6 });
export const SASH = material(0xe6e3dc, 'paint');
export const BLUE = material(0x7898ba, 'plaster', { texel: 0.14 });
export const LAPIS = material(0x233c5c, 'plaster', { texel: 0.3 });
export const GILT = material(0xcfae72, 'metal', { texel: 0.8 });
export const PAVING = material(0xb2a896, 'plaster', { texel: 0.07 });

export const WALLING = patterned(0xd8d0c0, PATTERN.slabs, 0.03, { texel: 0.12 });
export const CARRARA = patterned(0xdcd6cb, PATTERN.veined, 0.025, { texel: 0.1 });
export const ROSE = patterned(0xa87c6c, PATTERN.veined, 0.025, { texel: 0.14 });
export const COFFERS = patterned(0x9fb2c4, PATTERN.coffers, 0.03, {
  texel: 0.2,
  unitPattern: true,
});
export const FRIEZE = patterned(0x8fa1b0, PATTERN.guilloche, 0.02, { texel: 0.25 });
/** Its rays spread from the origin of the frame that it is built in. */
export const MOSAIC = patterned(0x54708e, PATTERN.mosaic, 0.015, { texel: 0.2 });
export const WATER = patterned(0x6fa3ab, PATTERN.water, 0.02, { texel: 0.15 });

export const GILT_INK = '#f8e2a6';
