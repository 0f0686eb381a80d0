/**
 * Blocks of end grain, each with its own growth rings. It joins up every 4.6 m along z. `dust` and
 * `lofted` are GLSL expressions of `at`: how thickly sawdust lies, from 0 to 1, and the point's
 * place on a hull that is drawn out at full size.
 */
export const endGrain = (dust = '0.', lofted = 'vec2(9.)'): string => /* glsl */ `
float loftingAt(vec2 at, float blur) {
  float along = at.x / 2.9, fullness = max(1. - along * along, 0.), paint = line(abs(at.y), .006, blur);
  for (int i = 1; i < 4; i++) {
    float share = float(i) / 3.;
    paint += line(abs(abs(at.y) - share * pow(fullness, 1.3 - .4 * share)), .004 + .006 * share, blur);
  }
  paint += line(gridDistance(at.x, .58), .004, blur) * step(abs(at.y), pow(fullness, .9) + .08);
  return min(paint, 1.) * step(abs(along), 1.03);
}

Look floorAt(vec3 wood, vec2 at, float blur) {
  const vec2 BLOCK = vec2(.23, 4.6 / 32.);
  vec3 block = blocks(at, BLOCK, .0022, blur);
  vec2 within = (fract(at / BLOCK + vec2(floor(at.y / BLOCK.y) * .5, 0.)) - .5) * BLOCK;
  vec4 soft = noise(at / 4.6), fine = noise(at * 5. / 4.6);
  vec2 pith = (vec2(block.z, fract(block.y * 13.)) - .5) * vec2(.3, .26);
  float radius = length(within - pith) + fine.r * .012;
  float rings = sin(radius * (240. + 130. * block.y)) * ease(.012, .003, blur);
  float variety = mix(.5, block.y, ease(.12, .02, blur));
  vec3 c = wood * (.72 + .42 * variety) * (.8 + .4 * soft.r) * (1. + .13 * rings) * (.84 + .22 * ease(0., .12, radius));
  c *= mix(vec3(1.), vec3(1.05, .96, .86), block.z) * (1. - .6 * block.x);
  c = mix(c, vec3(.56, .5, .4), loftingAt(${lofted}, blur) * ease(.15, .8, fine.r) * .7);
  float dust = ease(.35, 1.1, (${dust}) * (.45 + .6 * noise(at * .5).r + .45 * fine.a));
  Look look = plain(mix(c, vec3(.5, .37, .21), dust * .75));
  look.gloss = (.3 + .4 * soft.r) * (1. - dust);
  look.tilt = (block.yz - .5) * .025;
  return look;
}`;
