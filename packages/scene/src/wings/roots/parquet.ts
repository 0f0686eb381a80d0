/**
 * Herringbone oak with a limestone margin. `inlay` is a GLSL expression of `at`: the distance into
 * the oak, negative on the stone. The pattern repeats every 0.6 m along z.
 */
export const parquet = (inlay: string): string => /* glsl */ `
Look floorAt(vec3 oak, vec2 at, float blur) {
  const float LONG = 6., PLANK = .1061;
  vec2 p = vec2(at.x + at.y, at.y - at.x) * .7071 / PLANK, cell = floor(p), within = p - cell;
  vec2 dx = dFdx(p), dy = dFdy(p), plank, along;
  float course = mod(cell.x - cell.y + .5, 2. * LONG) - .5;
  bool lying = course < LONG - .5;
  if (lying) {
    plank = cell - vec2(course, 0.);
    along = vec2(course + within.x, within.y);
  } else {
    course = 2. * LONG - 1. - course;
    plank = cell - vec2(0., course);
    along = vec2(course + within.y, within.x);
    dx = dx.yx;
    dy = dy.yx;
  }
  plank = floor(plank + .5);
  float luck = hash(plank);
  vec4 soft = noise(at * .23);
  vec2 stretch = vec2(.018, .2);
  float grain = textureGrad(noiseMap, along * stretch + luck * 7., dx * stretch, dy * stretch).g;
  oak *= (.74 + .44 * luck) * (.72 + .56 * grain) * (lying ? 1.07 : .93) * (.85 + .3 * soft.r);
  oak *= mix(vec3(1.), vec3(1.04, .95, .85), hash(plank + 9.));
  oak *= 1. - .6 * line(min(min(along.x, LONG - along.x), min(along.y, 1. - along.y)) * PLANK, .002, blur);

  float inlay = ${inlay};
  vec3 stone = vec3(.5, .44, .35) * (.82 + .3 * soft.b) * (1. - .4 * line(gridDistance(at.y, .6), .003, blur));
  Look look = plain(mix(stone, oak, ease(-blur, blur, inlay)));
  look.colour = mix(look.colour, vec3(.05, .035, .025), line(abs(inlay), .03, blur));
  look.gloss = .45 + .4 * soft.r;
  look.tilt = vec2((luck - .5) * .012, (soft.r - .5) * .03);
  return look;
}`;
