import { BRASS, material, patterned, vary, type Material, type Profile } from '../../kit';

/** The ids of this wing's own patterns. */
export const PATTERN = { globe: 0, trunk: 1, dial: 2, waves: 3, voussoirs: 4 };

export const BRICK = material(0x78584c, 'brick', { texel: 0.11 });
export const STONE = material(0xc4b69e, 'plaster', { texel: 0.16 });
export const TEAK = material(0x664b38, 'wood', { texel: 0.12 });
export const CEILING = material(0xb9b6ac, 'boards', { texel: 0.18 });
export const IVORY = material(0xddd4be, 'paint', { texel: 0.3 });
export const ENAMEL = material(0x1f3048, 'paint', { texel: 0.3 });
export const SOOT = material(0x1c1a1a, 'plaster', { shadow: 'none', single: true });
export const FINE_BRASS = vary(BRASS, { shadow: 'none', texel: 0.5 });
export const FLUTED_GILT = material(0xc2a06a, 'beaded', { shadow: 'none', texel: 0.5 });
export const WAVES = patterned(0x8c9c98, PATTERN.waves, 0.012, { texel: 0.2 });
export const VOUSSOIRS = patterned(0xb4a288, PATTERN.voussoirs, 0.02, {
  texel: 0.2,
  unitPattern: true,
});
export const SIGN_INK = '#fbeec8';

export interface Livery {
  /** Behind the pictures. */
  boards: Material;
  iron: Material;
  /** The same iron, where it is too slender for the lightmap. */
  lattice: Material;
  seats: Material;
}

function livery(boards: number, paint: number, seats: number): Livery {
  const iron = material(paint, 'paint', { texel: 0.25 });
  return {
    boards: material(boards, 'boards'),
    iron,
    lattice: vary(iron, { shadow: 'thin', texel: 0.6 }),
    seats: material(seats, 'leather'),
  };
}

/** The colours of three railway companies. */
export const LIVERIES = [
  livery(0x2f4562, 0x4f6e78, 0x74402f),
  livery(0x583438, 0xb0ac9e, 0x3c4c44),
  livery(0x2e483e, 0x684840, 0x8a6a44),
];

// prettier-ignore
export const CORNICE: Profile = [[0, 0], [0, 0.04], [0.1, 0.04], [0.17, 0.12], [0.25, 0.14], [0.25, 0]];
// prettier-ignore
export const RAIL_MOULDING: Profile = [[0, 0], [0.02, 0.04], [0.07, 0.08], [0.1, 0.08], [0.1, 0]];
