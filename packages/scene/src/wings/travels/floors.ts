import { APOTHEM, APSE_Z, DOOR_WALL_Z, FACET_ANGLE, GLOBE_Z, HALF_WIDTH } from './plan';

const glsl = (value: number): string => value.toFixed(4);

/** Marble laid on the diagonal with slate cabochons, a border, and a compass rose under the globe. */
export const MARBLE_FLOOR = /* glsl */ `
float fromWalls(vec2 at) {
  const float FACET = ${glsl(FACET_ANGLE)};
  vec2 p = vec2(at.x, ${glsl(APSE_Z)} - at.y);
  if (p.y < 0.) return min(${glsl(HALF_WIDTH)} - abs(at.x), ${glsl(DOOR_WALL_Z)} - at.y);
  return ${glsl(APOTHEM)} - length(p) * cos(gridDistance(atan(p.x, p.y), FACET));
}

// A star's points, each with a light and a dark half.
vec3 star(vec3 under, vec2 at, float pitch, float offset, float reach, float slope, vec3 light, vec3 dark, float blur) {
  float turn = (fract((atan(at.x, at.y) + offset) / pitch + .5) - .5) * pitch;
  vec2 p = length(at) * vec2(sin(turn), cos(turn));
  return mix(under, mix(light, dark, ease(-blur, blur, p.x)), ease(blur, -blur, abs(p.x) - (reach - p.y) * slope));
}

Look floorAt(vec3 marble, vec2 at, float blur) {
  const float TILE = .663, ROSE = 2.75;
  vec3 slate = srgb(0x3a4a56), red = srgb(0x6e4638), ochre = srgb(0x94784e);
  vec2 p = vec2(at.x + at.y, at.y - at.x) * .7071 / TILE, toCorner = abs(fract(p + .5) - .5) * TILE;
  float luck = hash(floor(p));
  vec4 soft = noise(at * .21 + luck * 5.);
  vec3 colour = marble * (.9 + .2 * luck) * (1. - .4 * line(min(toCorner.x, toCorner.y), .003, blur));
  colour = mix(colour, slate, ease(blur, -blur, (toCorner.x + toCorner.y) * .7071 - .058));

  vec2 fromRose = at - vec2(0., ${glsl(GLOBE_Z)});
  float radius = length(fromRose), inside = fromWalls(at);
  vec3 rose = mix(srgb(0x2e4458), marble, line(abs(radius - 1.85), .012, blur));
  rose = star(rose, fromRose, .7854, .3927, 2.1, .2, marble, red, blur);
  rose = star(rose, fromRose, .7854, 0., ROSE - .22, .26, marble * 1.15, ochre * .8, blur);
  float degrees = ease(-blur, blur, gridDistance(atan(fromRose.x, fromRose.y), .19635) * ROSE - .135);
  rose = mix(rose, mix(marble, slate, degrees), ease(-blur, blur, radius - ROSE + .2));
  colour = mix(colour, rose, ease(blur, -blur, radius - ROSE));
  colour = mix(colour, slate * 1.3, ease(blur, -blur, inside - 1.));
  float band = min(abs(radius - ROSE), abs(inside - 1.));
  colour = mix(colour, marble, line(band, .11, blur) * step(ROSE, radius) * step(1., inside));
  colour = mix(colour, red, line(band, .045, blur));
  return Look(colour * (.74 + .36 * soft.b), .7 + .3 * soft.r, vec2(luck - .5, soft.r - .5) * .012, vec3(0.));
}`;

/** Weathered planks along the pier, whose butt joints repeat every `period`. */
export const deckFloor = (period: number): string => /* glsl */ `
Look floorAt(vec3 teak, vec2 at, float blur) {
  const float PLANK = .15, PERIOD = ${glsl(period)};
  float plank = floor(at.x / PLANK), along = at.y / PERIOD + hash(vec2(plank, 3.));
  float luck = hash(vec2(plank, mod(floor(along * 2.), 2.)));
  vec2 stretched = vec2(at.x * 1.7, at.y / PERIOD);
  float grain = textureGrad(noiseMap, stretched + luck * 9., dFdx(stretched), dFdy(stretched)).g;
  vec3 colour = teak * (.78 + .4 * luck) * (.66 + .68 * grain) * mix(vec3(1.05, 1., .92), vec3(.95, 1., 1.06), fract(luck * 7.));
  colour *= 1. - .75 * line(min(gridDistance(at.x, PLANK), gridDistance(along, .5) * PERIOD), .004, blur);
  return Look(colour, .25, vec2((luck - .5) * .03, 0.), vec3(0.));
}`;
