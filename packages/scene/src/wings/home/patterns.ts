// What is painted, woven or burning in the farmhouse.

export const PATTERN = {
  tiles: 0,
  plate: 1,
  posy: 2,
  kilim: 3,
  rag: 4,
  fire: 5,
  check: 6,
  linen: 7,
  ceiling: 8,
  dial: 9,
  dado: 10,
  shade: 11,
  tweed: 12,
  tabby: 13,
};

export const STOVE_TILE = 0.2;
export const PLATE_RADIUS = 0.15;
export const KILIM = { halfWidth: 2.05, halfLength: 1.5 };

const BRUSHES = /* glsl */ `
const vec3 COBALT = vec3(.03, .08, .27), CREAM = vec3(.66, .6, .47), MADDER = vec3(.3, .05, .035);
const vec3 OCHRE = vec3(.46, .27, .07), INDIGO = vec3(.035, .055, .1), SAGE = vec3(.1, .16, .09);

float inside(float away, float blur) { return ease(blur, -blur, away); }
// A pointed brush stroke from the origin, leaning from the upright by an angle.
float petal(vec2 at, float lean, float size, float blur) {
  vec2 p = vec2(at.x * cos(lean) - at.y * sin(lean), at.x * sin(lean) + at.y * cos(lean));
  return inside(length(vec2(abs(p.x) + size * .5, p.y - size * .5)) - size * .707, blur);
}
float rosette(vec2 at, float petals, float radius, float blur) {
  return inside(length(at) - radius * (.55 + .45 * abs(cos(atan(at.y, at.x + 1e-6) * petals * .5))), blur);
}
// A waving stem along x with a leaf in each bend. It repeats every "pitch".
float vine(vec2 at, float pitch, float blur) {
  float bend = floor(at.x / pitch * 2.), side = mod(bend, 2.) * 2. - 1.;
  vec2 p = vec2(at.x - bend * pitch * .5, at.y * side);
  float stem = line(abs(p.y + sin(p.x / pitch * 6.283) * pitch * .1), pitch * .012, blur);
  return max(stem, max(petal(p - vec2(.1, -.06) * pitch, .5, pitch * .26, blur), petal(p - vec2(.24, -.1) * pitch, .9, pitch * .22, blur)));
}`;

const POTTERY = /* glsl */ `
Look tiles(vec2 at, float blur) {
  const float SIDE = ${STOVE_TILE};
  vec2 cell = floor(at / SIDE), p = (fract(at / SIDE) - .5) * SIDE, corner = SIDE * .5 - abs(p);
  float flower = rosette(p, 8., .05, blur) - inside(length(p) - .012, blur);
  float cross = max(petal(abs(p), .785, .075, blur), inside(length(p) - .016, blur));
  float blue = mod(cell.x + cell.y, 2.) < .5 ? max(flower, line(abs(length(p) - .064), .003, blur)) : cross;
  blue = max(blue, rosette(corner, 8., .036, blur));
  Look look = plain(mix(vec3(.74, .74, .7) * (.86 + .2 * hash(cell)), COBALT, blue * (.7 + .3 * noise(at * 2.).r)));
  look.colour *= 1. - .55 * line(min(corner.x, corner.y), .0025, blur);
  look.gloss = .6;
  return look;
}

vec3 plate(vec3 glaze, vec2 at, float blur) {
  float r = length(at) / ${PLATE_RADIUS}, soft = blur / ${PLATE_RADIUS};
  float round = gridDistance(atan(at.y, at.x + 1e-6), .3927) * r;
  float rim = line(abs(r - .79), .13, soft) * (1. - .9 * inside(length(vec2(round, (r - .79) * 1.5)) - .09, soft));
  float brushed = max(max(rim, line(abs(r - .6), .018, soft)), rosette(at, 6., .058, blur) - inside(r - .09, soft));
  return mix(vec3(.72, .7, .63) * (1. - .25 * line(abs(r - .54), .07, .1)), glaze * glaze * 1.4, brushed * .9);
}

vec3 dial(vec2 at, float blur) {
  float r = length(at), hours = line(gridDistance(atan(at.y, at.x + 1e-6), .5236) * r, .005, blur) * line(abs(r - .115), .018, blur);
  float hands = max(petal(at, -1., .075, blur), line(abs(at.x * .53 - at.y * .85), .004, blur) * step(0., at.x) * step(r, .11));
  return mix(CREAM * 1.15, vec3(.02), max(max(hours, hands), line(abs(r - .142), .002, blur)));
}`;

const PAINTWORK = /* glsl */ `
vec3 posy(vec3 ground, vec2 at, float blur) {
  vec2 p = vec2(abs(at.x), at.y);
  float field = boxDistance(at, vec2(.08, .11)) - .07;
  vec3 c = mix(ground * .85, CREAM * .78, inside(field, blur));
  c = mix(c, MADDER, line(abs(field), .004, blur));
  float stems = max(line(p.x, .003, blur) * step(abs(p.y + .04), .1), line(abs(length(p - vec2(.09, -.1)) - .09), .0025, blur) * step(p.x, .08) * step(-.1, p.y));
  float leaves = max(petal(p - vec2(0., -.135), 1.05, .11, blur), petal(p - vec2(0., -.01), .75, .07, blur));
  c = mix(c, SAGE, max(stems, leaves));
  c = mix(c, MADDER, max(petal(p - vec2(0., .05), .48, .085, blur), rosette(p - vec2(.088, -.008), 6., .033, blur)));
  return mix(c, OCHRE, max(petal(p - vec2(0., .058), 0., .09, blur), inside(length(p - vec2(.088, -.008)) - .01, blur)));
}

vec3 stencil(vec3 limewash, vec2 at, float blur) {
  float side = mod(floor(at.x / .3), 2.) * 2. - 1.;
  vec3 c = mix(limewash, vec3(.14, .22, .21), .6 * vine(at, .6, blur));
  c = mix(c, MADDER * 1.3, .65 * rosette(vec2(mod(at.x, .3) - .15, at.y * side - .14), 5., .036, blur));
  return mix(c, OCHRE, .5 * line(abs(abs(at.y) - .245), .007, blur));
}

// Boards with a stencilled border, over a darker dado.
vec3 dado(vec3 colour, vec2 at, float blur) {
  vec3 c = mix(colour, vec3(.13, .19, .2), step(at.y, .62));
  c = mix(c, CREAM * .7, max(vine(at - vec2(0., .5), .4, blur) * step(abs(at.y - .5), .1), line(abs(abs(at.y - .5) - .12), .006, blur)));
  return c * (.88 + .14 * hash(vec2(floor(at.x / .2), 1.))) * (1. - .45 * line(gridDistance(at.x, .2), .004, blur));
}`;

const WEAVING = /* glsl */ `
vec3 kilim(vec3 ground, vec2 at, float blur) {
  vec2 edges = vec2(${KILIM.halfWidth}, ${KILIM.halfLength}) - abs(at);
  float edge = min(edges.x, edges.y), along = edges.x < edges.y ? at.y : at.x;
  vec2 p = vec2(gridDistance(at.x, .8), gridDistance(at.y, 1.));
  // The weft makes every slant a flight of steps.
  vec2 stepped = mix((floor(p / .04) + .5) * .04, p, ease(.008, .02, blur));
  float diamond = stepped.x / .4 + stepped.y / .5, soft = blur * 3.;
  ground = ground * 1.4 + .012;
  vec3 c = ground;
  c = mix(c, CREAM * .7, inside(diamond - .78, soft));
  c = mix(c, INDIGO, inside(diamond - .68, soft));
  c = mix(c, OCHRE * .8, inside(diamond - .42, soft));
  c = mix(c, ground, inside(diamond - .24, soft));
  c = mix(c, CREAM * .7, inside(1.78 - diamond, soft));
  float zigzag = gridDistance(along, .24) + abs(edge - .27);
  vec3 border = mix(mix(INDIGO, CREAM * .7, inside(zigzag - .1, blur)), ground, inside(zigzag - .055, blur));
  c = mix(c, border, inside(edge - .44, blur));
  c = mix(c, OCHRE * .8, line(abs(abs(edge - .27) - .155), .018, blur));
  c = mix(c, ground, inside(edge - .08, blur));
  // Years of feet have faded it unevenly.
  c = mix(c, vec3(.22, .15, .11), .05 + .26 * noise(at * .4).r);
  return c * (.66 + .6 * noise(at * vec2(.1, 1.2)).g);
}

vec3 ragStripe(vec3 colour, float stripe) {
  float luck = hash(vec2(mod(stripe, 40.), 3.));
  return luck < .36 ? colour : luck < .62 ? CREAM * .6 : luck < .84 ? vec3(.1, .14, .18) : OCHRE * .7;
}
// Stripes across u, which repeat every 2.4 m.
vec3 rag(vec3 colour, vec2 at, float blur) {
  float course = at.x / .06 + .25 * noise(vec2(at.x / 2.4, at.y * .6)).r;
  vec3 c = mix(ragStripe(colour, floor(course) - 1.), ragStripe(colour, floor(course)), ease(0., blur * 30., fract(course)));
  c = mix(c, colour * .55 + .07, .35 + .6 * ease(.02, .08, blur));
  return c * (.75 + .5 * noise(vec2(at.x * 1.25, at.y * .7)).a);
}

// From 0 to 1 over the curtain. The depths of its four folds are shaded here, being too fine for the bake.
vec3 linen(vec3 colour, vec2 at, float blur) {
  float border = line(abs(abs(at.y - .12) - .028), .004, blur * .2) + line(abs(at.y - .12), .011, blur * .2);
  return mix(colour, MADDER, .75 * border) * (.82 - .2 * cos(at.x * 25.13));
}

float checks(vec2 at, float pitch, float blur) {
  return .5 * (line(gridDistance(at.x, pitch), pitch * .25, blur) + line(gridDistance(at.y, pitch), pitch * .25, blur));
}`;

const FIRE = /* glsl */ `
// From 0 to 1 round it and up it. It is brightest level with the bulb.
Look lampshade(vec2 at, float blur) {
  float bulb = exp(-pow(abs(at.y - .36) * 2.5, 2.)), pleat = 1. + .12 * cos(at.x * 201.) * ease(.02, .005, blur);
  Look look = plain(vec3(.1));
  look.glow = (vec3(.48, .18, .04) + vec3(.9, .56, .18) * bulb) * pleat;
  return look;
}

// About the foot of the flames.
Look fire(vec2 at, float blur) {
  vec3 brick = blocks(at, vec2(.16, .06), .004, blur);
  Look look = plain(vec3(.012, .008, .006) * (.5 + brick.y) * (1. - .7 * brick.x));
  float sway = at.x + .022 * sin(at.y * 21. + at.x * 11.) * ease(0., .25, at.y);
  float tongues = .62 + .22 * sin(sway * 52. + 1.) + .16 * sin(sway * 23. + 2.);
  float heat = 1. - at.y / max(.56 * tongues * (1. - sway * sway * 10.), .001);
  look.glow = vec3(.4, .07, .008) * exp(-length(at) * 6.) + vec3(1.3, .26, .02) * ease(0., .25, heat) + vec3(2., 1.2, .2) * ease(.25, .95, heat);
  return look;
}`;

export const patterns = /* glsl */ `${BRUSHES}${POTTERY}${PAINTWORK}${WEAVING}${FIRE}
Look patternAt(int id, vec3 colour, vec2 at, vec3 place, float blur) {
  if (id == ${PATTERN.tiles}) return tiles(at, blur);
  if (id == ${PATTERN.fire}) return fire(at, blur);
  if (id == ${PATTERN.shade}) return lampshade(at, blur);
  if (id == ${PATTERN.kilim}) return plain(kilim(colour, at, blur));
  if (id == ${PATTERN.rag}) return plain(rag(colour, at, blur));
  vec3 c = colour;
  if (id == ${PATTERN.plate}) c = plate(colour, at, blur);
  else if (id == ${PATTERN.posy}) c = posy(colour, at, blur);
  else if (id == ${PATTERN.dial}) c = dial(at, blur);
  else if (id == ${PATTERN.dado}) c = dado(colour, at, blur);
  else if (id == ${PATTERN.check}) c = mix(CREAM * .85, colour * .9, checks(at, .09, blur));
  else if (id == ${PATTERN.linen}) c = linen(colour, at, blur);
  else if (id == ${PATTERN.tweed}) c *= .62 + .4 * noise(at * 2.).a + .36 * checks(at, .05, blur);
  else if (id == ${PATTERN.tabby}) c *= 1. + .3 * sin(place.x * 110. + noise(place.xz * 1.5).r * 7.) * ease(.03, .01, blur);
  else c = stencil(colour, at, blur);
  return plain(c * (.86 + .28 * noise(at * .3 + place.zx * .031).r));
}`;

/** Octagons of waxed terracotta with small dark squares between. It repeats every 0.4 m. */
export const tiledFloor = /* glsl */ `
Look floorAt(vec3 clay, vec2 at, float blur) {
  const float SIDE = .4;
  vec2 cell = floor(at / SIDE), edges = (.5 - abs(fract(at / SIDE) - .5)) * SIDE;
  float fromInset = (edges.x + edges.y - .075) * .707, luck = hash(cell);
  vec4 worn = noise(at * .625 + luck * 5.);
  clay *= (.78 + .36 * luck) * (.72 + .44 * worn.r + .12 * worn.a) * mix(vec3(1.04, .92, .86), vec3(.98, 1.1, 1.1), hash(cell + 7.));
  float joint = fromInset < 0. ? -fromInset : min(fromInset, min(edges.x, edges.y));
  vec3 c = mix(vec3(.1, .075, .06), clay * (.86 + .14 * ease(0., .04, joint)), ease(-blur, blur, fromInset));
  float mortar = line(joint, .005, blur);
  Look look = plain(mix(c, vec3(.3, .25, .2), mortar * .8));
  look.gloss = (.2 + .35 * worn.r) * (1. - mortar);
  look.tilt = vec2(luck - .5, worn.r - .5) * .04;
  return look;
}`;
