import { PATTERN } from './materials';
import { BAY, COLUMN_LINE } from './plan';

const MARBLE = /* glsl */ `
vec3 marble(vec3 colour, vec2 at, float figure) {
  vec4 broad = noise(at);
  float vein = ease(.5, .1, noise(at * 1.7 + broad.r * .35).b);
  return colour * (1. + figure * (1.1 * (broad.r - .5) - .5 * vein + .08));
}`;

/** Each bay has a roundel with a whorl of lozenges, in a field of squares laid on the diagonal. */
export const floor = /* glsl */ `${MARBLE}
Look floorAt(vec3 white, vec2 at, float blur) {
  const float BAY = ${BAY}, SLAB = BAY / 6.;
  vec3 slate = srgb(0x40546a), rose = srgb(0x8a5e50), honey = srgb(0xab8f62);
  // From the middle of the bay, and the same on both sides of it.
  vec2 p = abs(vec2(at.x, mod(at.y, BAY) - BAY / 2.));
  vec2 diagonal = vec2(p.x + p.y, p.x - p.y) / SLAB;
  vec2 wave = sin(diagonal * 3.14159);
  float luck = hash(floor(diagonal) + step(0., at.x) * 7.);
  vec3 c = mix(white, srgb(0x7f878c), ease(-blur * 3., blur * 3., wave.x * wave.y)) * (.94 + .12 * luck);

  float border = min(BAY / 2. - p.y, abs(p.x - ${COLUMN_LINE}));
  c = mix(c, slate, ease(.4 + blur, .4 - blur, border));
  c = mix(c, white, ease(.33 + blur, .33 - blur, border));
  c = mix(c, rose, ease(.17 + blur, .17 - blur, border));

  float radius = length(p), turn = atan(p.y, p.x + 1e-5);
  c = mix(c, slate, ease(1.62 + blur, 1.62 - blur, radius));
  c = mix(c, honey, ease(1.54 + blur, 1.54 - blur, radius));
  float whorl = log(radius + .01) * 7., weave = sin(turn * 10. + whorl) * sin(turn * 10. - whorl);
  float soft = blur * 9. / (radius + .01);
  c = mix(c, mix(white, slate, ease(-soft, soft, weave)), ease(1.36 + blur, 1.36 - blur, radius));
  c = mix(c, white, line(abs(radius - 1.37), .025, blur));
  c = mix(c, honey, ease(.4 + blur, .4 - blur, radius));
  c = mix(c, rose, ease(.32 + blur, .32 - blur, radius));

  Look look = plain(marble(c, p * .21 + at.x * .07 + luck, .3));
  look.gloss = .8;
  look.tilt = vec2(luck - .5) * .004;
  return look;
}`;

export const patterns = /* glsl */ `${MARBLE}
Look patternAt(int id, vec3 colour, vec2 at, vec3 place, float blur) {
  vec3 gold = srgb(0xe2bd74), white = srgb(0xe2dbcd), blue = srgb(0x6c94bc);
  Look look = plain(colour);
  if (id == ${PATTERN.veined}) {
    look.colour = marble(colour, vec2(at.x * .3 + at.y * .1, at.y * .14) + place.x * .05, .75 - colour.b * .7);
    look.gloss = .35;
  } else if (id == ${PATTERN.slabs}) {
    vec3 slab = blocks(at, vec2(1.4, .67), .005, blur);
    look.colour = marble(colour, at * .16 + slab.yz * 9., .2) * (.95 + .1 * slab.y) * (1. - .3 * slab.x);
  } else if (id == ${PATTERN.coffers}) {
    vec2 p = fract(at) - .5;
    float square = max(abs(p.x), abs(p.y)), radius = length(p);
    float petals = abs(cos(atan(p.y, p.x + 1e-5) * 4.));
    vec3 c = mix(blue * (1.05 - square * .5), white, ease(.3 - blur, .3 + blur, square));
    c = mix(c, gold, line(abs(square - .3), .014, blur));
    vec3 rosette = gold * (.6 + .5 * petals) * (1. - .5 * line(abs(radius - .045), .008, blur));
    look.colour = mix(c, rosette, ease(blur, -blur, radius - .11 - .05 * petals));
  } else if (id == ${PATTERN.guilloche}) {
    vec2 p = vec2(gridDistance(at.x, .2), at.y - .16);
    float rings = line(abs(length(p) - .118), .011, blur) + line(abs(length(p - vec2(.2, 0.)) - .118), .011, blur);
    look.colour = mix(blue * .8, gold, min(1., rings + line(length(p), .028, blur)));
  } else if (id == ${PATTERN.mosaic}) {
    float radius = length(at), ray = gridDistance(atan(at.y, at.x + 1e-5), .19635) * radius;
    vec3 tile = blocks(at, vec2(.035), .002, blur);
    vec3 c = srgb(0x3f6288) * (1.5 - .3 * min(radius, 2.4));
    c = mix(c, gold, max(line(ray, .007, blur) * step(.22, radius), ease(blur, -blur, radius - .17)));
    look.colour = c * mix(.8 + .4 * tile.y, 1., min(1., blur * 40.)) * (1. - .3 * tile.x);
  } else {
    float ripple = sin(at.y * 42. + noise(place.xz * .5).r * 22.) * ease(.06, .01, blur);
    look.colour *= .8 + .2 * ripple;
    look.glow = colour * .25;
    look.gloss = 1.;
  }
  return look;
}`;
