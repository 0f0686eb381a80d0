import { material, patterned, vary, type Material } from '../../kit';
import { PATTERN } from './patterns';

export const WHITEWASH = patterned(0xd3d5cf, PATTERN.whitewash, 0.02, { texel: 0.11 });
export const VOUSSOIRS = patterned(0x96664f, PATTERN.voussoirs, 0.02);
export const END_GRAIN = material(0x806c56, 'wood', { texel: 0.055 });
export const ROOF_BOARDS = material(0xd2d6d6, 'boards', { texel: 0.2 });
export const TIMBER = material(0x74624e, 'wood', { texel: 0.22 });
export const OAK = material(0x7c634a, 'wood', { texel: 0.14 });
export const DARK_OAK = material(0x514236, 'wood', { texel: 0.2 });
export const BEECH = material(0xa68e70, 'wood', { texel: 0.12 });
export const MAPLE = material(0xd0b48c, 'wood');
export const SANDSTONE = material(0xa9a08e, 'plaster', { texel: 0.2 });
export const IRON = material(0x2f3335, 'paint', { texel: 0.4 });
export const COPPER = material(0xc88258, 'metal');
export const ROPE = material(0xa8916a, 'bark', { texel: 0.3 });
export const CREAM = material(0xebe2cc, 'plaster');
export const SIGN_INK = '#23282b';

/** For things too small to shade or be shaded. */
export const tiny = (base: Material): Material => vary(base, { single: true, shadow: 'none' });

export interface Dressing {
  board: Material;
  enamel: Material;
  /** The boat's lowest strakes. */
  paint: number;

  flags: number[];
}

const dress = (
  board: number,
  enamel: number,
  paint: number,

  flags: number[],
): Dressing => ({
  board: patterned(board, PATTERN.board, 0.03, { texel: 0.14 }),
  enamel: material(enamel, 'paint', { texel: 0.3 }),
  paint,

  flags,
});

export const DRESSINGS = [
  dress(0x343a3e, 0x35503f, 0x4c7884, [0xa8503a, 0xe4dac2, 0x3c5a74, 0xc79a48]),
  dress(0x344556, 0xd8d0ba, 0x8c4434, [0x3c5a74, 0xe4dac2]),
  dress(0x523834, 0x2c3032, 0x44604a, [0x4c6c54, 0xc79a48, 0xe4dac2]),
];
