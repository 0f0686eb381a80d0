// What is better drawn than modelled: stars, gilding, folds of velvet and crystal.
import type { Chart } from '../../kit/chart';
import type { Kit, Vec2 } from '../../kit';
import { LEVEL } from './plan';

export const PATTERN = {
  stars: 0,
  garlands: 1,
  flutes: 2,
  frieze: 3,
  trellis: 4,
  folds: 5,
  crystal: 6,
  boards: 7,
  stripes: 8,
  lacquer: 9,
  strings: 10,
  sunburst: 11,
};

/** Gives a patch the coordinates that its pattern expects, in place of metres from its corner. */
export function layPattern(kit: Kit, chart: Chart, at: (u: number, v: number) => Vec2): void {
  for (let i = chart.firstVertex * 2; i < chart.endVertex * 2; i += 2)
    kit.grain.set(at(kit.chartUv[i], kit.chartUv[i + 1]), i);
}

export const STAR_TOOLS = /* glsl */ `
const vec3 GOLD = vec3(.46, .31, .11);
float inside(float away, float blur) { return ease(blur, -blur, away); }
// Negative inside a star whose first point is up. "waist" is its inner radius as a share of the outer.
float starDistance(vec2 at, float radius, float points, float waist) {
  float sector = 3.14159 / points, angle = abs(mod(atan(at.x, at.y + 1e-6) + sector, 2. * sector) - sector);
  vec2 p = length(at) * vec2(cos(angle), sin(angle)) - vec2(radius, 0.);
  vec2 edge = normalize(waist * vec2(cos(sector), sin(sector)) - vec2(1., 0.));
  return p.x * edge.y - p.y * edge.x;
}`;

export const PATTERNS = /* glsl */ `${STAR_TOOLS}
// Leaf catches the light wherever it is, so it glows a little.
Look gilded(vec3 ground, float gilt) {
  return Look(mix(ground, GOLD, gilt), 0., vec2(0.), GOLD * gilt * .07);
}

Look starry(vec3 blue, vec2 at, float height, float blur) {
  vec2 p = at / .82;
  p.x += floor(p.y) * .5;
  vec2 cell = floor(p), from = (fract(p) - .5 - (vec2(hash(cell + 3.), hash(cell + 7.)) - .5) * .5) * .82;
  float luck = hash(cell), radius = .045 + .12 * luck * luck * luck;
  float star = inside(starDistance(from, radius, luck > .6 ? 8. : 5., .44), blur * .8);
  vec2 fine = at / .27, speck = (fract(fine) - .2 - .6 * vec2(hash(floor(fine)), hash(floor(fine) + 5.))) * .27;
  float dust = line(length(speck), .009, blur) * step(.68, hash(floor(fine) + 9.));
  float cloud = noise(at * .06).r;
  Look look = plain(blue * (.6 + .8 * cloud));
  // Dusk lingers just above the auditorium's cornice.
  float dusk = exp(-abs(height - ${LEVEL.cornice}) * 1.3) * step(${LEVEL.cornice}, height);
  look.glow = blue * vec3(.1, .2, .32) * cloud * 1.6 + vec3(.012, .04, .1) * dusk;
  look.glow += vec3(1., .62, .2) * (star * (.3 + .4 * hash(cell + 11.)) + .03 * ease(radius * 1.15, 0., length(from)));
  look.glow += vec3(.4, .44, .55) * dust;
  return look;
}

// Negative on the laurel, the knots and the tassels.
float festoonDistance(vec2 at, float blur) {
  float x = abs(at.x) - .3, across = fract(x / .66) * 2. - 1., belly = 1. - across * across;
  float away = abs(at.y - .16 + .25 * belly) / sqrt(1. + 2.3 * across * across), knot = gridDistance(x, .66);
  float leaves = cos(x * 95. + away * 90.) * ease(.03, .01, blur);
  float laurel = x < 0. ? 1. : away - .014 - .028 * belly - .005 * leaves;
  float ties = min(length(vec2(knot, at.y - .17)) - .045, length(vec2(knot * 6., at.y + .01)) / 6. - .022);
  return min(min(laurel, ties), abs(length(at * vec2(.8, 1.)) - .2) - .024);
}

// About the middle of a balcony's front: a medallion between festoons, shaded as if carved.
Look festooned(vec3 ivory, vec2 at, float blur) {
  float here = festoonDistance(at, blur), above = festoonDistance(at + vec2(0., .022), blur);
  vec3 ground = mix(ivory, srgb(0x28345a), inside(length(at * vec2(.8, 1.)) - .2, blur));
  float gilt = inside(min(here, starDistance(at, .14, 8., .42)), blur);
  Look look = gilded(ground * (1. - .55 * inside(above, blur + .014)), gilt);
  look.colour *= mix(1., (.5 + .5 * noise(at * 1.5).g) * (1. + clamp((above - here) * 30., -.55, .7)), gilt);
  return look;
}

Look patternAt(int id, vec3 colour, vec2 at, vec3 place, float blur) {
  if (id == ${PATTERN.stars}) return starry(colour, at, place.y, blur);
  if (id == ${PATTERN.garlands}) return festooned(colour * .85, at, blur);
  if (id == ${PATTERN.flutes})
    return plain(colour * (.86 + .17 * cos(at.x * 104.7) * ease(.035, .01, blur)));
  if (id == ${PATTERN.frieze}) {
    float star = starDistance(vec2(gridDistance(at.x, .44), at.y), .085, 5., .44);
    return gilded(colour, inside(min(star, length(vec2(gridDistance(at.x + .22, .44), at.y)) - .02), blur));
  }
  if (id == ${PATTERN.trellis}) {
    // Fish-scale fans, cut into the pile.
    vec2 p = at / vec2(.24, .12);
    vec2 from = vec2(gridDistance(p.x + floor(p.y) * .5, 1.) * 2., fract(p.y));
    float ring = length(from);
    if (ring > 1.) ring = length(from - vec2(1., 1.));
    float pile = mix(.5, ring * ring, ease(.04, .008, blur));
    return plain(colour * (.74 + .26 * pile + .25 * noise(at * .3).r));
  }
  if (id == ${PATTERN.folds}) {
    // x counts the folds, and y is the distance from the braided hem.
    float fold = .5 + .4 * cos(at.x * 6.283) + .1 * cos(at.x * 14.9 + 1.);
    float hem = inside(at.y - .07, fwidth(at.y) * .6 + 1e-4);
    Look look = gilded(colour * (.3 + 1.35 * fold * fold) + .02 * pow(fold, 6.), hem);
    look.colour *= 1. - hem * .4 * (1. - fold);
    return look;
  }
  if (id == ${PATTERN.crystal}) {
    // x counts the strands, and y the beads.
    float bead = ease(.62, .15, length(fract(at) - .5)), luck = hash(floor(at));
    float sparkle = mix(bead * (.15 + 2.4 * luck * luck * luck), .33, ease(.4, 1., blur));
    return Look(vec3(0.), 0., vec2(0.), vec3(.17, .095, .04) + vec3(1.4, 1.15, .85) * sparkle);
  }
  if (id == ${PATTERN.boards}) {
    float luck = hash(vec2(floor(place.z / .13), 2.));
    colour *= (.75 + .35 * luck) * (.7 + .6 * noise(place.xz * vec2(.13, 1.9) + luck).g);
    return Look(colour * (1. - .5 * line(gridDistance(place.z, .13), .003, length(fwidth(place.xz)) * .4 + 1e-5)), .3, vec2(0.), vec3(0.));
  }
  if (id == ${PATTERN.stripes})
    return plain(colour * (.9 + .14 * clamp(cos(at.x * 26.) * 3., -1., 1.) * ease(.1, .03, blur)));
  if (id == ${PATTERN.lacquer}) {
    // The footlights' gleam on the piano's curves is drawn, since the reflection is too soft to hold it.
    float gleam = pow(.5 + .5 * sin(at.x * 5.3 + 1.5 * sin(at.x * 2.1)), 10.), low = ease(.4, 0., at.y);
    return Look(colour, 1., vec2(0.), vec3(.03, .018, .009) * low * low + vec3(.1, .085, .075) * gleam * (.25 + low));
  }
  if (id == ${PATTERN.strings}) {
    // The lid mirrors the gilt frame and its strings. y is the distance from the hinge.
    float along = at.y + at.x * .1, wires = .65 + .35 * cos(along * 110.) * ease(.03, .008, blur);
    float struts = line(gridDistance(along, .3), .018, blur);
    float mirrored = ease(.8, .74, at.y / (1.5 - .72 * ease(-.45, .45, at.x))) * ease(1.2, 1., at.x) * ease(-.56, -.5, at.x);
    return Look(colour, 1., vec2(0.), vec3(.2, .11, .035) * mirrored * mix(wires * .6, 1., struts) * ease(1.7, 0., at.y) + vec3(.006, .007, .014));
  }
  // A gilt sun that rises from the origin, on blue.
  float reach = length(at), ray = gridDistance(atan(at.x, at.y + 1e-5), .1745) * reach;
  float rays = inside(ray - .03 * (1.25 - reach), blur) * ease(.4, .43, reach) * ease(1.25, 1.15, reach);
  Look look = gilded(colour, max(rays, max(inside(reach - .28, blur), line(abs(reach - .35), .012, blur))));
  look.glow += colour * vec3(.05, .1, .16);
  return look;
}`;
