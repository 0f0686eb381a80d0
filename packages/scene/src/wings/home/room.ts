// A broad, low farmhouse hall. Two dresser screens part the entry from the fireside, and make alcoves of both.
import {
  PLACE,
  QUARTER_TURN,
  rectangle,
  times,
  unit,
  vary,
  type Kit,
  type RoomDesign,
} from '../../kit';
import { casement, holeFor, type Casement } from './casement';
import { sleepingCat } from './cat';
import { panRail } from './crockery';
import { door, titleBoard } from './door';
import { cornerLamp, dresser, hiddenBy, type Dresser } from './dresser';
import {
  dryingHerbs,
  logBasket,
  longcaseClock,
  spinningWheel,
  sprigs,
  TABLE_HEIGHT,
  tablecloth,
  tripodTable,
} from './furniture';
import { pendant, sconce, standardLamp, tableLamp } from './lamps';
import { DRESSINGS, LIMEWASH, OAK, STENCILLED, TERRACOTTA, type Dressing } from './materials';
import { BLUE_HOUR, ORCHARD } from './outdoors';
import { KILIM, patterns, tiledFloor } from './patterns';
import { armchair, stickChair } from './seats';
import { stove, STOVE_HALF } from './stove';
import { baulk, brace, centredQuad, post, wainscot } from './timber';

const HALF_WIDTH = 7.2;
const HALF_LENGTH = 6.5;
const CEILING = 3.55;
const JOIST = { pitch: 0.8, half: 0.075, under: CEILING - 0.15 };
const BEAM = { wide: 0.34, under: 3.1 };
const SCREEN = { z: 0.6, half: 0.1, post: 2.4 };
/** The square that two dressers leave in a corner. */
const CORNER = 0.46;
/** The middle of the entry, under its beam. */
const ENTRY_Z = 3.6;
const STOVE_Z = -2.5;

interface Wall {
  from: number;
  to: number;
  dressers?: Dresser[];
  windows?: Casement[];
}

function wall(kit: Kit, { from, to, dressers = [], windows = [] }: Wall, dressing: Dressing): void {
  kit.face(
    rectangle(from, to, 0, CEILING),
    windows.map(holeFor),
    0,
    LIMEWASH,
    dressers.map(hiddenBy),
  );
  for (const span of dressers) dresser(kit, span, dressing);
  for (const opening of windows) casement(kit, opening, dressing);
}

const wallPlate = (kit: Kit, half: number): void =>
  kit.box(-half, half, JOIST.under - 0.16, JOIST.under + 0.003, 0, 0.1, OAK, 'FU');

/** `side` is -1 for the screen on the left of one who comes in, as seen from this face. */
function screenFace(kit: Kit, side: number, slots: number, dressing: Dressing): void {
  const inner = SCREEN.post + 0.17;
  const outer = slots > 3 ? HALF_WIDTH - CORNER : inner + 3.05;
  const span = (a: number, b: number) => (side < 0 ? { from: -b, to: -a } : { from: a, to: b });
  wall(
    kit,
    { ...span(SCREEN.post, HALF_WIDTH), dressers: [{ ...span(inner, outer), slots }] },
    dressing,
  );
}

function entryScreen(kit: Kit, side: number, dressing: Dressing): void {
  kit.at([0, 0, SCREEN.z + SCREEN.half], 0, () => {
    screenFace(kit, side, 3, dressing);
    wainscot(kit, side * 6.4 - 0.77, side * 6.4 + 0.77, dressing.wainscot);
    kit.at([side * 6.35, 0, 0.05], 0, () => {
      if (side < 0) return longcaseClock(kit, dressing);
      kit.at([0, 0, 0.4], 0, () => tripodTable(kit, 0.32, TABLE_HEIGHT));
      tableLamp(kit, [0, TABLE_HEIGHT, 0.4], 0.5);
    });
  });
}

function firesideScreen(kit: Kit, side: number, dressing: Dressing): void {
  kit.at([0, 0, SCREEN.z - SCREEN.half], Math.PI, () => {
    screenFace(kit, -side, 4, dressing);
    cornerLamp(kit, -side * HALF_WIDTH, side, CORNER);
  });
}

/** The fireside's part of a side wall. Its x runs to the right, so the two sides are mirror images. */
function sideWall(kit: Kit, side: number, dressing: Dressing): void {
  const half = (HALF_LENGTH + SCREEN.z - SCREEN.half) / 2;
  const dressers = [
    { from: CORNER - half, to: -1.06, slots: 2 },
    { from: 1.06, to: half - CORNER, slots: 2 },
  ];
  kit.at([side * HALF_WIDTH, 0, half - HALF_LENGTH], -side * QUARTER_TURN, () => {
    wall(kit, { from: -half, to: half, dressers, windows: [{ x: 0, halfWidth: 0.88 }] }, dressing);
    wallPlate(kit, half);
  });
}

function alcoveWall(kit: Kit, side: number, dressing: Dressing): void {
  const half = (HALF_LENGTH - SCREEN.z - SCREEN.half) / 2;
  kit.at([side * HALF_WIDTH, 0, HALF_LENGTH - half], -side * QUARTER_TURN, () => {
    wall(kit, { from: -half, to: half, windows: [{ x: 0, halfWidth: 1.3 }] }, dressing);
    for (const x of [-2, 2]) panRail(kit, x, 2.35);
    wainscot(kit, -half, -1.34, dressing.wainscot);
    wainscot(kit, 1.34, half, dressing.wainscot);
    kit.at([side * 1.8, 0, 0.36], -side * 0.25, () => stickChair(kit));
    wallPlate(kit, half);
  });
}

function orchardWall(kit: Kit, dressing: Dressing): void {
  const end = HALF_WIDTH - CORNER;
  const dressers = [
    { from: -end, to: -3.8, slots: 3 },
    { from: -1, to: 1, slots: 2 },
    { from: 3.8, to: end, slots: 3 },
  ];
  const windows = [-2.4, 2.4].map(x => ({ x, halfWidth: 1.22 }));
  wall(kit, { from: -HALF_WIDTH, to: HALF_WIDTH, dressers, windows }, dressing);
  wallPlate(kit, HALF_WIDTH);
  for (const side of [-1, 1]) cornerLamp(kit, side * HALF_WIDTH, -side, CORNER);
}

function doorWall(kit: Kit, dressing: Dressing): void {
  const [inner, end] = [PLACE.width / 2 + 0.35, HALF_WIDTH - CORNER];
  const dressers = [
    { from: -end, to: -inner, slots: 5 },
    { from: inner, to: end, slots: 5 },
  ];
  wall(kit, { from: -HALF_WIDTH, to: HALF_WIDTH, dressers }, dressing);
  wallPlate(kit, HALF_WIDTH);
  for (const side of [-1, 1]) cornerLamp(kit, side * HALF_WIDTH, -side, CORNER);
  for (const x of [-1.12, 1.12]) sconce(kit, x, 2.05, 0.3);
  kit.wayOut();
  door(kit);
}

function ceiling(kit: Kit): void {
  const length = HALF_LENGTH * 2;
  const bays = Math.round((HALF_WIDTH * 2) / JOIST.pitch);
  for (const x of times(bays + 1, i => i * JOIST.pitch - HALF_WIDTH)) {
    kit.box(
      x - JOIST.half,
      x + JOIST.half,
      JOIST.under,
      CEILING,
      -HALF_LENGTH,
      HALF_LENGTH,
      vary(OAK, { texel: 0.2 }),
      'LRU',
    );
    if (x < HALF_WIDTH - JOIST.half)
      centredQuad(
        kit,
        [x + JOIST.pitch / 2, CEILING, 0],
        [0, 0, -length],
        [JOIST.pitch - JOIST.half * 2, 0, 0],
        STENCILLED,
      );
  }
  const deep = JOIST.under + 0.05 - BEAM.under;
  for (const z of [-3.6, SCREEN.z, ENTRY_Z])
    baulk(
      kit,
      [-HALF_WIDTH, BEAM.under + deep / 2, z],
      [HALF_WIDTH, BEAM.under + deep / 2, z],
      BEAM.wide,
      deep,
    );
  kit.at([0, 0, SCREEN.z], 0, () => {
    for (const side of [-1, 1]) {
      post(kit, side * SCREEN.post, 0, 0.3, BEAM.under);
      kit.at([0, 0, 0.15], 0, () => sconce(kit, side * SCREEN.post, 2.2, 0.45));
      brace(kit, side * (SCREEN.post - 0.15), BEAM.under, -side, 0.95, 0.95);
    }
    titleBoard(kit, BEAM.under + 0.15, BEAM.wide / 2, 0.76);
  });
}

function fireside(kit: Kit, dressing: Dressing): void {
  kit.at([0, 0, STOVE_Z], 0, () => {
    kit.centrepiece(STOVE_HALF, 2.6, () => stove(kit, JOIST.under));
    centredQuad(
      kit,
      [0, 0.012, STOVE_HALF + 0.56 + KILIM.halfLength],
      [KILIM.halfWidth * 2, 0, 0],
      [0, 0, -KILIM.halfLength * 2],
      dressing.rug,
    );
    for (const side of [-1, 1])
      kit.at([side * 1.35, 0, 1.5], -side * 0.85, () => armchair(kit, dressing));
    standardLamp(kit, -2.05, 1.05);
    kit.at([-0.2, 0.012, 1.8], -0.25, () => sleepingCat(kit));
    kit.at([1.12, 0, 0.45], 0, () => logBasket(kit));
    kit.at([2.15, 0, 1.5], 0, () => tripodTable(kit, 0.28, 0.66));
    tableLamp(kit, [2.15, 0.66, 1.5], 0.7);
  });
}

function windowCorners(kit: Kit, dressing: Dressing, seed: number): void {
  kit.at([2.4, 0, 1.15 - HALF_LENGTH], 0, () => {
    tripodTable(kit, 0.52, TABLE_HEIGHT);
    tablecloth(kit, 0.53, dressing.plaid);
    pendant(kit, [0, 2.15, 0], JOIST.under, 1.1);
    for (const side of [-1, 1])
      kit.at([side * 0.78, 0, 0], -side * QUARTER_TURN, () => stickChair(kit));
    kit.unbaked([0, 1.2, 0], () => sprigs(kit, [0, TABLE_HEIGHT, 0], dressing.berries, seed));
  });
  kit.at([-2.4, 0, 0.95 - HALF_LENGTH], 0.25, () => spinningWheel(kit));
}

export const room: RoomDesign = {
  daylight: {
    ...BLUE_HOUR,
    sun: {
      direction: unit([-0.14, 0.36, -0.92]),
      colour: [1.1, 3, 6.6],
      veil: ([, y]) => (y > 0.9 ? 0.3 : 1),
    },
  },
  view: ORCHARD,
  floor: tiledFloor,
  polishedFloor: false,
  patterns,
  dressings: DRESSINGS.length,
  build(kit, variant) {
    const dressing = DRESSINGS[variant];
    kit.floor(-HALF_WIDTH, HALF_WIDTH, -HALF_LENGTH, HALF_LENGTH, TERRACOTTA);
    entryScreen(kit, -1, dressing);
    firesideScreen(kit, -1, dressing);
    sideWall(kit, -1, dressing);
    kit.at([0, 0, -HALF_LENGTH], 0, () => orchardWall(kit, dressing));
    sideWall(kit, 1, dressing);
    firesideScreen(kit, 1, dressing);
    entryScreen(kit, 1, dressing);
    alcoveWall(kit, 1, dressing);
    kit.at([0, 0, HALF_LENGTH], Math.PI, () => doorWall(kit, dressing));
    alcoveWall(kit, -1, dressing);
    ceiling(kit);
    fireside(kit, dressing);
    windowCorners(kit, dressing, variant + 1);
    for (const x of [-1.25, 1.25])
      kit.unbaked([x, 2.6, SCREEN.z + 0.3], () =>
        dryingHerbs(kit, [x, BEAM.under, SCREEN.z + 0.12], dressing.berries, variant),
      );
    centredQuad(kit, [0, 0.012, ENTRY_Z], [11, 0, 0], [0, 0, -1.5], dressing.runner);
    for (const x of [-4, 4]) pendant(kit, [x, 2.35, ENTRY_Z], BEAM.under, 3);
    // Unseen lamps, where a shade would hang in the way of the view.
    for (const z of [-0.3, 2.2, 4.8]) kit.lamp([0, 2.1, z], [1.05, 0.82, 0.56]);
    for (const x of [-4, 4]) pendant(kit, [x, 2.3, -2.8], JOIST.under, 2.7);
    kit.entrance(-1.25, 5.55, 0.025);
  },
};
