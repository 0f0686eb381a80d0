// All that a design needs, in one import.
export type * from './design';
export { VIEW_SIZE } from './design';
export type { Kit } from './kit';
export { BRASS, material, patterned, shade, vary, type Material } from './materials';
export * from './maths';
export * from './measures';
export * from './outlines';
export type { Profile } from './shapes';
export type { Outline } from './surfaces';
