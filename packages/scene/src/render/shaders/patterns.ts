import { FINISHES, FIRST_OWN_PATTERN } from '../../kit/materials';

/** What a design's `floor` and `patterns` may use, with `ease`, `line` and `boxDistance` of `common.ts`. Colours are linear. */
export const PATTERN_TOOLS = /* glsl */ `
uniform sampler2D noiseMap;

struct Look {
  vec3 colour;
  // From 0 to 1.
  float gloss;
  // A floor's slight lean in x and z, which breaks up its reflection.
  vec2 tilt;
  // Light that it gives off itself.
  vec3 glow;
};
Look plain(vec3 colour) { return Look(colour, 0., vec2(0.), vec3(0.)); }
vec3 srgb(int hex) { return pow(vec3(hex >> 16, (hex >> 8) & 255, hex & 255) / 255., vec3(2.2)); }

// Repeats every 1. r: soft mottling, g: grain, b: marble veins, a: speckle.
vec4 noise(vec2 at) { return texture(noiseMap, at); }
float hash(vec2 at) {
  vec3 p = fract(at.xyx * .1031);
  p += dot(p, p.yzx + 33.33);
  return fract((p.x + p.y) * p.z);
}
// To the nearest of the lines that lie "pitch" apart.
float gridDistance(float at, float pitch) { return abs(fract(at / pitch + .5) - .5) * pitch; }
// Running bond: the joint's mask, and two random numbers for the block.
vec3 blocks(vec2 at, vec2 size, float joint, float blur) {
  vec2 p = at / size;
  p.x += floor(p.y) * .5;
  vec2 edge = (.5 - abs(fract(p) - .5)) * size;
  return vec3(line(min(edge.x, edge.y), joint, blur), hash(floor(p)), hash(floor(p) + 17.));
}`;

const IDS = Object.entries(FINISHES)
  .map(([name, { id }]) => `const int ${name.toUpperCase()} = ${id};`)
  .join('\n');

export const finishes = (ownPatterns: string | undefined): string => /* glsl */ `
${IDS}
${ownPatterns ?? ''}

Look finishAt(int finish, vec3 colour, vec2 at, vec3 place, float blur) {
  ${
    ownPatterns
      ? `if (finish >= ${FIRST_OWN_PATTERN}) return patternAt(finish - ${FIRST_OWN_PATTERN}, colour, at, place, blur);`
      : ''
  }
  vec4 soft = noise(at * .3 + place.zx * .031);
  float fine = noise(at * (finish == WOOD || finish == BOARDS ? vec2(.13, 1.9) : finish == BARK ? vec2(1.6, .3) : vec2(1.3))).g;
  Look look = plain(colour);
  float tone = 1.;
  if (finish == PLASTER) {
    tone = .78 + .2 * soft.r + .15 * fine + .1 * soft.b;
  } else if (finish == WOOD) {
    tone = .6 + .7 * fine + .15 * soft.r;
    look.gloss = ${FINISHES.wood.gloss};
  } else if (finish == ASHLAR) {
    vec3 block = blocks(at, vec2(.84, .36), .004, blur);
    tone = (.76 + .16 * block.y + .2 * soft.r + .12 * fine) * (1. - .35 * block.x);
    look.colour *= mix(vec3(1.), vec3(1., .96, .9), block.z);
  } else if (finish == METAL || finish == BEADED) {
    tone = .55 + .5 * soft.r + .4 * fine;
    if (finish == BEADED) tone *= .72 + .34 * sin(at.x * 260.) * ease(.012, .004, blur);
  } else if (finish == BOOK) {
    float across = fract(at.x), fromLabel = abs(at.y - .66);
    float gilt = line(abs(abs(at.y - .5) - .38), .012, blur) + line(abs(fromLabel - .08), .008, blur);
    look.colour = mix(colour * (.75 + .5 * hash(floor(at) + round(colour.rg * 999.))) * (1. - .55 * step(fromLabel, .08)), vec3(.7, .48, .16), gilt);
    tone = mix(.25 + 3.4 * across * (1. - across), .8, min(1., blur * 2.));
  } else if (finish == CLOTH) {
    vec2 wave = cos(at * vec2(26., 17.));
    float damask = ease(.1, .3 + blur * 30., abs(wave.x + wave.y + .3 * sin(at.y * 68.) * wave.x) - .35);
    tone = .84 + .16 * soft.r + .14 * fine + .09 * damask;
  } else if (finish == BARK) {
    tone = .3 + 1.4 * fine;
  } else if (finish == LEAF) {
    tone = 1. + .5 * line(abs(at.y), .012, blur);
  } else if (finish == BOARDS) {
    tone = (.84 + .12 * hash(vec2(floor(at.x / .19), 1.)) + .12 * soft.r) * (1. - .45 * line(gridDistance(at.x, .19), .004, blur));
  } else if (finish == BRICK) {
    vec3 brick = blocks(at, vec2(.23, .08), .005, blur);
    brick.yz = mix(brick.yz, vec2(.5), min(1., blur * 10.));
    vec3 fired = colour * (.15 + .8 * brick.y + .9 * soft.r) * mix(vec3(1.1, .92, .85), vec3(.9, 1.1, 1.15), brick.z);
    look.colour = mix(fired, vec3(.3, .26, .22), brick.x * .8);
    tone = .7 + .6 * fine;
  } else if (finish == PAINT) {
    tone = .8 + .25 * soft.r + .15 * fine;
    look.gloss = ${FINISHES.paint.gloss};
  } else if (finish == LEATHER) {
    tone = .35 + .7 * noise(at * .9 + place.xz * .2).r + .6 * fine;
    look.gloss = ${FINISHES.leather.gloss};
  }
  look.colour *= tone;
  return look;
}`;
