import { STAR_TOOLS } from './patterns';

/** The diagonal of a tile. A corridor's bay is a whole number of them. */
export const TILE_DIAGONAL = 1.04;

/**
 * Black and ivory marble on the diagonal, inside a dark border. `inlay` is a GLSL expression of
 * `at`: the distance into the chequer, negative on the border. `overlay` is GLSL that may change `look`.
 */
export const chequer = (inlay: string, overlay: string): string => /* glsl */ `${STAR_TOOLS}
Look floorAt(vec3 colour, vec2 at, float blur) {
  const float DIAGONAL = ${TILE_DIAGONAL};
  vec2 p = vec2(at.x + at.y, at.y - at.x) / DIAGONAL;
  vec2 wave = clamp((abs(mod(p + .5, 2.) - 1.) - .5) / (fwidth(p) * .6 + 1e-5), -1., 1.);
  vec2 cell = floor(p);
  float luck = hash(vec2(cell.x - cell.y, mod(cell.x + cell.y, 10.)));
  vec2 scale = at / (DIAGONAL * 5.);
  vec4 stone = textureGrad(noiseMap, scale + luck * 9., dFdx(scale), dFdy(scale));
  vec3 ivory = vec3(.53, .5, .45) * (.74 + .3 * stone.b + .1 * luck);
  vec3 black = vec3(.026, .029, .042) * (1.7 - 1.1 * stone.b);
  float inlay = ${inlay};
  Look look = plain(mix(black, ivory, (.5 + .5 * wave.x * wave.y) * ease(-blur, blur, inlay)));
  look.colour = mix(look.colour, ivory, line(abs(inlay + .17), .035, blur));
  look.colour = mix(look.colour, GOLD, line(abs(inlay), .014, blur));
  look.gloss = 1.;
  look.tilt = vec2(luck - .5, stone.r - .5) * .008;
  ${overlay}
  return look;
}`;
