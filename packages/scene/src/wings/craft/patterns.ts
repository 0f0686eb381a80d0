export const PATTERN = {
  whitewash: 0,
  voussoirs: 1,
  board: 2,
  planDrawers: 3,
  smallDrawers: 4,
  rolledPlans: 5,
  strake: 6,
  boltedPlate: 7,
  linesPlan: 8,
  chalkedBoard: 9,
};

const BRICKWORK = /* glsl */ `
Look whitewash(vec3 lime, vec2 at, float blur) {
  const vec2 BRICK_SIZE = vec2(.25, .085);
  vec4 soft = noise(at * .13), fine = noise(at * 1.1), rough = noise(at * .6 + .4);
  at += (rough.rg - .5) * vec2(.022, .013);
  vec3 brick = blocks(at, BRICK_SIZE, .002 + .007 * fine.r, blur);
  float near = ease(.05, .01, blur);
  // The lime has worn off a few bricks, in drifts.
  float worn = ease(.8, 1., soft.r * .85 + brick.z * .3 + fine.r * .25) * (1. - brick.x);
  vec3 c = mix(lime, vec3(.42, .24, .16), worn * .4);
  c *= .78 + .13 * mix(.5, brick.y, near) + .2 * fine.g + .14 * fine.a;
  c *= 1. + .1 * near * (fract(at.y / BRICK_SIZE.y) - .5);
  return plain(c * (1. - (.55 * rough.r - .02) * brick.x));
}

Look voussoirs(vec3 clay, vec2 at, float blur) {
  float joint = line(gridDistance(at.x, .085), .006, blur);
  clay *= (.65 + .7 * hash(vec2(floor(at.x / .085), 3.))) * (.75 + .5 * noise(at).g);
  return plain(mix(clay, vec3(.5, .46, .4), joint));
}`;

// A chest's front runs from 0 to 1 both ways. Its relief is drawn as lit from above.
const CHESTS = /* glsl */ `
const vec2 CHEST = vec2(1.1, .7);

// Chests differ by their shade. It is rounded, since a hash would magnify interpolation error.
float chestNumber(vec3 wood) { return 7. * floor(pow(wood.r, 1. / 2.2) * 255. + .5); }

vec3 withPull(vec3 c, vec2 at, float blur) {
  float shadow = ease(.014 + blur, -.008, boxDistance(at + vec2(0., .014), vec2(.034, .006)));
  float cup = max((length(at / vec2(1.6, 1.)) - .029), -at.y);
  vec3 brass = vec3(.62, .42, .17) * (.35 + 1.1 * ease(0., .024, at.y));
  return mix(c * (1. - .75 * shadow), brass, ease(blur, -blur, cup));
}

vec3 withLabel(vec3 c, vec2 at, float blur) {
  float card = boxDistance(at, vec2(.04, .015));
  float writing = line(abs(at.y - .003 * sin(at.x * 420.)), .0015, blur) * step(abs(at.x), .028);
  c = mix(c, vec3(.4, .27, .11), ease(blur, -blur, card - .005));
  return mix(c, vec3(.68, .62, .48) * (1. - .7 * writing), ease(blur, -blur, card));
}

Look drawers(vec3 wood, vec2 at, vec2 count, float blur) {
  vec2 size = CHEST / count, drawer = floor(at * count), within = (fract(at * count) - .5) * size;
  float luck = hash(drawer + chestNumber(wood)), edge = -boxDistance(within, size * .5);
  vec3 c = wood * (.8 + .4 * luck) * (.62 + .76 * noise(at * vec2(.16, 1.5) + luck * 5.).g);
  c *= 1. + line(abs(edge - .011), .004, blur) * (within.y > 0. ? .5 : -.3);
  c *= 1. - .88 * line(edge, .006, blur);
  bool wide = count.x < 1.5;
  c = withLabel(c, within - vec2(0., wide ? 0. : .038), blur);
  Look look = plain(withPull(c, wide ? vec2(abs(within.x) - .3, within.y + .008) : within + vec2(0., .036), blur));
  look.gloss = .2;
  return look;
}

Look rolledPlans(vec3 wood, vec2 at, float blur) {
  const vec2 COUNT = vec2(4., 3.), SIZE = CHEST / COUNT;
  vec2 hole = floor(at * COUNT) + chestNumber(wood), within = fract(at * COUNT) * SIZE;
  vec3 c = wood * mix(.3, .04, within.y / SIZE.y);
  for (int i = 0; i < 5; i++) {
    float roll = float(i), luck = hash(hole + roll * 7.);
    vec2 from = within - (i < 3 ? vec2(.055 + roll * .082, .052) : vec2(.096 + (roll - 3.) * .082, .121));
    float radius = length(from);
    vec3 paper = (hash(hole - roll) < .2 ? vec3(.16, .25, .38) : vec3(.66, .58, .43)) * (.6 + .4 * luck);
    paper *= (.15 + .85 * ease(.012, .024, radius)) * (1. - .4 * line(gridDistance(radius, .009), .001, blur));
    if (i < 3 || luck > .45) c = mix(c, paper, ease(blur, -blur, radius - .04));
  }
  float divider = ease(-blur, blur, boxDistance(within - SIZE * .5, SIZE * .5 - .011));
  return plain(mix(c, wood * (.7 + .6 * noise(at).g), divider));
}`;

const BOATYARD = /* glsl */ `
// From 0 to 1 along and across the plank, with a copper rivet at every rib.
Look strake(vec3 wood, vec2 at) {
  vec2 metres = at * vec2(5.8, .16);
  float blur = length(fwidth(metres)) * .45 + 1e-5;
  vec3 c = wood * (.62 + .76 * noise(metres * vec2(.1, 1.7) + wood.r * 40.).g);
  c *= 1.12 - .75 * ease(.55, .95, at.y);
  float rivet = length(vec2(gridDistance(metres.x, .145), metres.y - .025));
  Look look = plain(mix(c, vec3(.22, .08, .035), line(rivet, .008, blur)));
  look.gloss = .3;
  return look;
}

Look boltedPlate(vec3 iron, vec2 at, float blur) {
  vec2 from = (fract(at * vec2(3., 2.)) - .5) * vec2(1., .8);
  return plain(mix(iron, iron * (4. + 14. * from.y), ease(.2 + blur * 3., .2 - blur * 3., length(from))));
}

// A hull's profile above its waterlines, from 0 to 1 over the sheet.
float hullLines(vec2 at, float blur) {
  float along = (at.x - .5) / .42, inHull = step(abs(along), 1.), fullness = max(1. - along * along, 0.);
  float sheer = .8 + .07 * along * along, ink = line(abs(at.y - sheer), .004, blur);
  for (int i = 1; i < 5; i++) {
    float share = float(i) / 4.;
    ink += line(abs(at.y - sheer + .26 * share * pow(fullness, .5 - .25 * share)), .003, blur);
    ink += line(abs(abs(at.y - .28) - .17 * share * pow(fullness, 1.1 - .4 * share)), .003, blur);
  }
  ink += .4 * line(gridDistance(at.x - .5, .084), .0012, blur) * step(abs(at.y - .5), .41);
  return min(ink * inHull, 1.);
}

vec3 paintedBoards(vec3 paint, vec2 at, float blur) {
  float plank = hash(vec2(floor(at.x / .16), 2.)), grain = noise(at * vec2(1.7, .12) + plank).g;
  return paint * (.82 + .1 * plank + .28 * grain) * (1. - .4 * line(gridDistance(at.x, .16), .003, blur));
}

Look chalkedBoard(vec3 paint, vec2 at, float blur) {
  float chalk = hullLines((at - vec2(-.15, .55)) / vec2(4.36, 2.1), blur * .4) * (.3 + noise(at * 2.).a);
  return plain(mix(paintedBoards(paint, at, blur), vec3(.6), chalk * .09));
}

Look linesPlan(vec3 paper, vec2 at, float blur) {
  float ink = hullLines(at, blur) + line(abs(boxDistance(at - .5, vec2(.47, .455))), .002, blur);
  return plain(mix(paper * (.8 + .4 * noise(at * .4).r), vec3(.75, .78, .76), min(ink, 1.) * .85));
}`;

export const patterns = /* glsl */ `${BRICKWORK}${CHESTS}${BOATYARD}
Look patternAt(int id, vec3 colour, vec2 at, vec3 place, float blur) {
  if (id == ${PATTERN.whitewash}) return whitewash(colour, vec2(at.x, place.y), blur);
  if (id == ${PATTERN.voussoirs}) return voussoirs(colour, at, blur);
  if (id == ${PATTERN.planDrawers}) return drawers(colour, at, vec2(1., 6.), blur * .7);
  if (id == ${PATTERN.smallDrawers}) return drawers(colour, at, vec2(5., 4.), blur * .7);
  if (id == ${PATTERN.rolledPlans}) return rolledPlans(colour, at, blur * .7);
  if (id == ${PATTERN.strake}) return strake(colour, at);
  if (id == ${PATTERN.boltedPlate}) return boltedPlate(colour, at, blur);
  if (id == ${PATTERN.linesPlan}) return linesPlan(colour, at, blur);
  if (id == ${PATTERN.chalkedBoard}) return chalkedBoard(colour, at, blur);
  return plain(paintedBoards(colour, at, blur));
}`;
