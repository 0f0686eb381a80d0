import { COASTS } from './coasts';
import { PATTERN } from './materials';

/** One number a point, negative where a coast begins: a short table suits a weak GPU. */
const COAST_POINTS = COASTS.flatMap(coast => {
  const points = coast.flatMap((east, i) =>
    i % 2 ? [] : [(east + 180) * 256 + coast[i + 1] + 90],
  );
  return [-points[points.length - 1], ...points];
});

const GLOBE = /* glsl */ `
// In degrees, and negative at sea.
float inland(vec2 at) {
  int points[${COAST_POINTS.length}] = int[](${COAST_POINTS.join(',')});
  float nearest = 1e4, side = -1.;
  vec2 from = vec2(0.);
  for (int i = 0; i < ${COAST_POINTS.length}; i++) {
    int point = points[i];
    vec2 to = vec2(abs(point) >> 8, abs(point) & 255) - vec2(180., 90.);
    if (point > 0) {
      vec2 edge = to - from, away = at - from;
      vec2 gap = away - edge * clamp(dot(away, edge) / dot(edge, edge), 0., 1.);
      nearest = min(nearest, dot(gap, gap));
      if ((from.y > at.y) != (to.y > at.y) && away.x < edge.x * away.y / edge.y) side = -side;
    }
    from = to;
  }
  return max(side * sqrt(nearest), -70. - at.y);
}

Look globe(vec2 at, float blur) {
  vec2 degrees = (at - .5) * vec2(360., 180.);
  vec4 rough = noise(at * vec2(4., 2.));
  float soft = blur * 130., land = inland(degrees) + (rough.g - .5) * 2.4;
  vec3 sea = mix(srgb(0x2c4c62), srgb(0x547c86), ease(-7., 0., land));
  vec3 earth = mix(srgb(0xc8b488), srgb(0x9c8458), ease(.4, .62, rough.r));
  vec3 colour = mix(sea, earth * (.72 + .28 * ease(0., 2.5, land)), ease(-soft, soft, land));
  colour = mix(colour, srgb(0x40301e), .7 * line(abs(land), .16, soft));
  float grid = min(gridDistance(degrees.x, 15.) * cos(radians(degrees.y)), gridDistance(degrees.y, 15.));
  colour = mix(colour, srgb(0xc8a868), max(.5 * line(grid, .09, soft), line(abs(degrees.y), .3, soft)));
  // It stands against the sun, so it is faintly lit from within.
  return Look(colour, .5, vec2(0.), colour * vec3(.3, .26, .2));
}`;

const TRUNK = /* glsl */ `
Look trunk(vec3 hide, vec2 at, vec3 place) {
  // The pattern runs from 0 to 1 over a side; its slope gives the side's size in metres.
  vec2 dx = dFdx(at), dy = dFdy(at);
  vec3 px = dFdx(place), py = dFdy(place);
  vec2 size = vec2(length(px * dy.y - py * dx.y), length(py * dx.x - px * dy.x)) / (abs(dx.x * dy.y - dx.y * dy.x) + 1e-12);
  vec2 p = (at - .5) * size, edge = size * .5 - abs(p);
  float blur = (length(px) + length(py)) * .35, luck = hash(floor(hide.rg * 400.));
  // The top has no lid line and no lock.
  float lid = abs(normalize(cross(px, py)).y) > .5 ? 9. : size.y * .2, strap = abs(abs(p.x) - size.x * .29);
  vec3 brass = srgb(0xb4945c), dark = hide * .3;
  vec3 colour = hide * (.6 + .9 * noise(p * .8 + luck).r);

  vec2 fromLabel = p - vec2((luck - .5) * size.x * .3, -size.y * .2);
  float label = luck < .5 ? length(fromLabel) - .05 : boxDistance(fromLabel + fromLabel.yx * vec2(.2, -.2), vec2(.065, .04));
  vec3 ink = fract(luck * 7.) < .5 ? srgb(0x9a4434) : srgb(0x3c6478);
  float large = step(.42, size.x);
  colour = mix(colour, mix(srgb(0xd8c8a0), ink, ease(-.012 + blur, -.012 - blur, label)), large * ease(blur, -blur, label));
  colour = mix(colour, dark * .5, line(abs(p.y - lid), .004, blur));
  colour = mix(colour, dark, max(large * line(strap, .02, blur), ease(.022 + blur, .022 - blur, min(edge.x, edge.y))));
  float fittings = min(length(edge) - .046, boxDistance(vec2(p.x, p.y - lid + .008), vec2(.016, .02)) - .006);
  fittings = min(fittings, boxDistance(vec2(strap, p.y - lid + .04), vec2(.022, .012)) + 1. - large);
  return Look(mix(colour, brass, ease(blur, -blur, fittings)), .3, vec2(0.), vec3(0.));
}`;

/** From twelve o'clock, a digit a letter: 1 for I, 2 for V and 3 for X. */
const NUMERALS = 'XII I II III IIII V VI VII VIII IX X XI'
  .split(' ')
  .map(numeral => [...numeral].reduceRight((code, letter) => code * 4 + ' IVX'.indexOf(letter), 0));

const DIAL = /* glsl */ `
float numeral(int letters, vec2 at, float blur) {
  float width = 0., ink = 0.;
  for (int rest = letters; rest > 0; rest >>= 2) width += (rest & 3) == 1 ? .05 : .1;
  float left = -width / 2.;
  for (int rest = letters; rest > 0; rest >>= 2) {
    int letter = rest & 3;
    float reach = letter == 1 ? .025 : .05;
    float lean = letter == 1 ? 0. : letter == 2 ? (at.y + .11) * .16 : abs(at.y) * .32;
    ink = max(ink, line(abs(abs(at.x - left - reach) - lean), .013, blur));
    left += reach * 2.;
  }
  return ink * ease(.11 + blur, .11 - blur, abs(at.y));
}

// "at" runs to 1 at the rim.
Look dial(vec2 at, float blur) {
  const float HOUR = .5236;
  int numerals[12] = int[](${NUMERALS.join(',')});
  float radius = length(at), angle = atan(at.x, at.y), hour = floor(angle / HOUR + .5);
  float turn = angle - hour * HOUR;
  float ink = numeral(numerals[int(hour + 12.) % 12], vec2(sin(turn), cos(turn)) * radius - vec2(0., .7), blur);
  ink = max(ink, line(min(abs(abs(radius - .89) - .035), abs(radius - .53)), .005, blur));
  ink = max(ink, step(abs(radius - .89), .035) * line(gridDistance(angle, HOUR / 5.), .008, blur));
  vec3 colour = mix(srgb(0xf0e0bc), srgb(0x201c1c), ink);
  return Look(colour * .5, 0., vec2(0.), colour * (1.05 - .4 * radius * radius));
}`;

export const FRIEZE_HEIGHT = 0.2;

export const PATTERNS = /* glsl */ `${GLOBE}${TRUNK}${DIAL}
// A running wave in glazed tile: a level line, twisted round one point of each tile.
Look waves(vec2 at, float blur) {
  const float TILE = ${FRIEZE_HEIGHT};
  vec2 p = vec2(fract(at.x / TILE), at.y / TILE) - .5;
  float twist = 5. * max(0., 1. - length(p) / .46), soft = blur / TILE * 2.5;
  float sea = ease(soft, -soft, p.y * cos(twist) + p.x * sin(twist));
  return Look(mix(srgb(0xb8ae94), srgb(0x3c5c68), sea), .4, vec2(0.), vec3(0.));
}

Look patternAt(int id, vec3 colour, vec2 at, vec3 place, float blur) {
  if (id == ${PATTERN.globe}) return globe(at, blur);
  if (id == ${PATTERN.trunk}) return trunk(colour, at, place);
  if (id == ${PATTERN.dial}) return dial(at * 2. - 1., blur * 2.);
  if (id == ${PATTERN.waves}) return waves(at, blur);
  float stone = ease(-.15, .15, cos((at.x - .5) * 28.27));
  return plain(mix(srgb(0xa0866c), srgb(0xc4b69e), stone) * (.8 + .4 * noise(place.zy + place.x).r));
}`;
