import { clamp, type Vec3 } from './maths';

interface Finish {
  /** The shader's number for it. */
  id: number;
  /** The average brightness of its pattern, for where the pattern is too small to draw. */
  mean: number;
  gloss: number;
  /** Metres a texel in the walking atlas. Without it the pattern is too faint to need its own. */
  printTexel?: number;
}

const finish = (id: number, mean = 1, gloss = 0, printTexel?: number): Finish => ({
  id,
  mean,
  gloss,
  printTexel,
});

export const FINISHES = {
  plaster: finish(0),
  wood: finish(1, 1.02, 0.3, 0.045),
  ashlar: finish(2, 0.99, 0, 0.026),
  metal: finish(3),
  /** Lamp glass: shows its own colour, but lights nothing. `kit.lamp` does that. */
  glow: finish(4),
  book: finish(5, 0.8, 0, 0.009),
  /** Damask. */
  cloth: finish(6, 1.03, 0, 0.02),
  bark: finish(7, 1, 0, 0.025),
  leaf: finish(8, 1.03),
  boards: finish(9, 0.94, 0, 0.028),
  brick: finish(10, 1.05, 0, 0.019),
  paint: finish(11, 1, 0.4),
  leather: finish(12, 1, 0.3, 0.03),
  /** Metal with a row of beads along it. */
  beaded: finish(13, 0.72),
};
export const FIRST_OWN_PATTERN = 16;

export interface Material {
  /** sRGB, 0 to 255. Go greyer and darker than seems right: the light supplies the warmth. */
  colour: Vec3;
  finish: Finish;
  /** Metres a texel in the lightmap. */
  texel: number;
  /** One lightmap texel for each patch: for tiny things. */
  single: boolean;
  /** The pattern runs from 0 to 1 over each patch, not in metres. */
  unitPattern: boolean;
  /**
   * soft: baked. crisp: baked, but its sun shadow comes from the sharp stencil (ribs, beams).
   * thin: only that sun shadow (glazing bars). none: casts nothing (lamp glass, fine brass).
   */
  shadow: 'soft' | 'crisp' | 'thin' | 'none';
}
type Options = Partial<Omit<Material, 'colour' | 'finish'>>;

const build = (hex: number, look: Finish, options?: Options): Material => ({
  colour: [hex >> 16, (hex >> 8) & 255, hex & 255],
  finish: look,
  texel: 0.09,
  single: false,
  unitPattern: false,
  shadow: 'soft',
  ...options,
});

export const material = (hex: number, name: keyof typeof FINISHES, options?: Options): Material =>
  build(hex, FINISHES[name], options);

/** Drawn by the design's own `patterns` shader, which is given `id`. `hex` should be the pattern's average. */
export const patterned = (
  hex: number,
  id: number,
  printTexel: number,
  options?: Options,
): Material => build(hex, finish(FIRST_OWN_PATTERN + id, 1, 0, printTexel), options);

export const vary = (base: Material, options: Options): Material => ({ ...base, ...options });

export function shade(base: Material, factor: number): Material {
  const channel = (i: number) => clamp(base.colour[i] * factor, 0, 255);
  return { ...base, colour: [channel(0), channel(1), channel(2)] };
}

export const isMetal = ({ finish: look }: Material): boolean =>
  look === FINISHES.metal || look === FINISHES.beaded;
export const castsStencil = ({ shadow }: Material): boolean =>
  shadow === 'crisp' || shadow === 'thin';

export const BRASS = material(0xc2a06a, 'metal');
