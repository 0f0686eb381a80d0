// A boatbuilder's loft on an L-shaped plan, under north lights. North is -z.
import {
  material,
  QUARTER_TURN,
  rectangle,
  shade,
  unit,
  type Kit,
  type RoomDesign,
} from '../../kit';
import { boat, trestle } from './boat';
import { millWindow, pier, PIER_HALF, windowHole, type MillWindow } from './brickwork';
import { behind, chestsAndBoard, type Span } from './chests';
import { geranium, seaChest } from './comforts';
import { door } from './door';
import { endGrain } from './floor';
import { bunting, drawingBoard, shavings, signboard, stool, workbench } from './furniture';
import { pendant, skyFill } from './lamps';
import { BEECH, DRESSINGS, END_GRAIN, WHITEWASH, type Dressing } from './materials';
import { CANAL, MORNING } from './outdoors';
import { patterns } from './patterns';
import { BEAM_FOOT, gables, TIE, tooth, VALLEY, valleyBeam, ZINC } from './roof';

import { stove } from './stove';

const TOOTH = 4.2;
const [NORTH, SOUTH] = [-2 * TOOTH, 2 * TOOTH];
const [WEST, EAST] = [-3.7, 7.4];
/** The side bay reaches this far west, from z = 0 to the south wall. */
const BAY_WEST = -7.9;
const CORNER = 0.47;
const DOOR_X = -2.8;
const TRUSSES = [-0.925, 1.85, 4.625];
const CANAL_WINDOW: MillWindow = {
  x: (WEST + EAST) / 2,
  half: 1.55,
  sill: 0.45,
  spring: 3.3,
  rise: 0.5,
};
const MORNING_WINDOW: MillWindow = { x: TOOTH / 2, half: 1.5, sill: 1, spring: 4.05, rise: 0.55 };
const BOAT = { x: 0.9, z: 1.1, yaw: Math.PI + 0.42 };

/** Between the piers of a side wall, for the tooth that starts at `from`. */
function betweenPiers(from: number): Span {
  const inset = (x: number) => (Math.abs(x) > SOUTH - 0.01 ? CORNER : PIER_HALF + 0.02);
  return [from + inset(from), from + TOOTH - inset(from + TOOTH)];
}

function runs(kit: Kit, spans: Span[], dressing: Dressing): void {
  for (const span of spans)
    chestsAndBoard(
      kit,
      span,
      Math.round((span[1] - span[0]) / 1.18),
      dressing,
      Math.floor(kit.slots.length / 3),
    );
}

/** Fills the corner at the left end of the current wall, where two ledges would meet. */
function cornerPier(kit: Kit, x: number): void {
  kit.box(x, x + CORNER - 0.02, 0, BEAM_FOOT, 0, CORNER - 0.02, WHITEWASH, 'FRT');
}

function bayEndWall(kit: Kit, dressing: Dressing): void {
  const span: Span = [BAY_WEST + CORNER, WEST - 0.2];
  kit.face(rectangle(BAY_WEST, WEST, 0, VALLEY), [], 0, WHITEWASH, [behind(span)]);
  cornerPier(kit, BAY_WEST);
  runs(kit, [span], dressing);
}

function westWall(kit: Kit, from: number, dressing: Dressing): void {
  const [first, second] = [betweenPiers(from), betweenPiers(from + TOOTH)];
  const spans: Span[] = [first, [second[0], from + 2 * TOOTH - CORNER]];
  kit.face(gables(from, 2, TOOTH), [], 0, WHITEWASH, spans.map(behind));
  pier(kit, from + TOOTH, 0.42);
  runs(kit, spans, dressing);
}

function northWall(kit: Kit, dressing: Dressing): void {
  const clear = CANAL_WINDOW.half + 0.2;
  const spans: Span[] = [
    [WEST + CORNER, CANAL_WINDOW.x - clear],
    [CANAL_WINDOW.x + clear, EAST - CORNER],
  ];
  kit.face(
    rectangle(WEST, EAST, 0, VALLEY),
    [windowHole(CANAL_WINDOW)],
    0,
    WHITEWASH,
    spans.map(behind),
  );
  cornerPier(kit, WEST);
  millWindow(kit, CANAL_WINDOW);
  kit.at([CANAL_WINDOW.x, 0, 0], 0, () => {
    seaChest(kit, dressing.enamel, shade(material(dressing.flags[0], 'leather'), 0.8));
    for (const x of [-1.25, -0.95, 1.15]) geranium(kit, [x, CANAL_WINDOW.sill, -0.05], 40 + x * 20);
  });
  runs(kit, spans, dressing);
}

function eastWall(kit: Kit, dressing: Dressing): void {
  const spans = [NORTH, -TOOTH, TOOTH].map(betweenPiers);
  kit.face(gables(SOUTH, 4, -TOOTH), [windowHole(MORNING_WINDOW)], 0, WHITEWASH, spans.map(behind));
  cornerPier(kit, NORTH);
  for (const x of [-TOOTH, 0, TOOTH]) pier(kit, x, 0.42);
  millWindow(kit, MORNING_WINDOW);
  for (const x of [0.95, 1.3]) geranium(kit, [x, MORNING_WINDOW.sill, -0.05], x * 20);
  // More dust hangs over the boat, so the beam is drawn again from part of the way in.
  kit.sunShaft([2.6, 2.2, 2], [2.6, 3.8, 2]);
  kit.at([MORNING_WINDOW.x, 0, 0.48], 0, () => workbench(kit, dressing.enamel));
  runs(kit, spans, dressing);
}

function southWall(kit: Kit, dressing: Dressing): void {
  const spans: Span[] = [
    [CORNER - EAST, -DOOR_X - 1.15],
    [1.15 - DOOR_X, -BAY_WEST - CORNER],
  ];
  kit.face(rectangle(-EAST, -BAY_WEST, 0, VALLEY), [], 0, WHITEWASH, spans.map(behind));
  cornerPier(kit, -EAST);
  valleyBeam(kit, -EAST, -BAY_WEST);
  kit.at([-DOOR_X, 0, 0], 0, () => {
    kit.wayOut();
    door(kit);
  });
  runs(kit, spans, dressing);
}

function walls(kit: Kit, dressing: Dressing): void {
  bayEndWall(kit, dressing);
  kit.at([WEST, 0, 0], QUARTER_TURN, () => westWall(kit, 0, dressing));
  kit.at([0, 0, NORTH], 0, () => northWall(kit, dressing));
  kit.at([EAST, 0, 0], -QUARTER_TURN, () => eastWall(kit, dressing));
  kit.at([0, 0, SOUTH], Math.PI, () => southWall(kit, dressing));
  kit.at([BAY_WEST, 0, 0], QUARTER_TURN, () => {
    cornerPier(kit, -SOUTH);
    westWall(kit, -SOUTH, dressing);
  });
  // The loop starts at the bay's third slot, which an upright phone shows from the entrance.
  kit.slots.push(...kit.slots.splice(0, 2));
}

function roof(kit: Kit, { enamel, flags }: Dressing): void {
  for (const z of [SOUTH, TOOTH])
    kit.at([0, 0, z], 0, () => tooth(kit, BAY_WEST, EAST, TOOTH, [WEST, ...TRUSSES]));
  for (const z of [0, -TOOTH]) kit.at([0, 0, z], 0, () => tooth(kit, WEST, EAST, TOOTH, TRUSSES));
  // The west gables from outside, as the side bay's north light shows them.
  kit.at([WEST - 0.05, 0, 0], -QUARTER_TURN, () =>
    kit.face(gables(0, 2, -TOOTH, BEAM_FOOT), [], 0, ZINC),
  );
  for (const z of [-6.3, -2.1, 2.1, 6.3])
    for (const x of [TRUSSES[0], TRUSSES[2]]) pendant(kit, [x, 3.3, z], TIE, enamel);
  for (const z of [2.1, 6.3]) pendant(kit, [-5.6, 3.3, z], 5.5, enamel);
  for (const z of [-5.4, 2.9]) for (const x of [-1.6, 1.9, 5]) skyFill(kit, [x, 2.8, z], 0.9);
  skyFill(kit, [-5.4, 2.6, 2.9], 1.7);
  kit.at([0, 0, 0.14], 0, () => signboard(kit, 'title', [-2.3, 4.32, 0.06], 2.2, 0.5));
  bunting(kit, [WEST, BEAM_FOOT, -0.3], [EAST, BEAM_FOOT, -TOOTH], 28, flags);
}

function furnish(kit: Kit, { paint, enamel }: Dressing): void {
  kit.at([BOAT.x, 0, BOAT.z], BOAT.yaw, () => {
    kit.centrepiece(0.9, 1.4, () => boat(kit, paint));
    kit.at([0.6, 0, -1.2], 0, () => shavings(kit, 1.1, 22, 3));
  });
  kit.at([3, 0, 4.4], 0.12, () => {
    for (const x of [-0.9, 0.9]) trestle(kit, x, 0.6, 0.4);
    [0, 1, 2].forEach(i =>
      kit.box(
        -1.5 + i * 0.14,
        1.5 - i * 0.2,
        0.6 + i * 0.036,
        0.634 + i * 0.036,
        -0.24 + i * 0.07,
        0.16 - i * 0.02,
        shade(BEECH, 1.05 - i * 0.06),
        'FLRTUB',
      ),
    );
  });
  kit.at([5.9, 0, 2.7], 0, () => stool(kit, enamel));
  kit.at([-0.45, 0, -5], -0.1, () => stove(kit, 5));
  kit.at([3.4, 0, -4.5], -0.5, () => drawingBoard(kit));
  kit.at([3, 0, -3.7], 1, () => stool(kit, enamel));
}

export const room: RoomDesign = {
  daylight: {
    ...MORNING,
    sun: {
      direction: unit([0.92, 0.36, 0.11]),
      colour: [11.5, 7.8, 3.9],
      // So low a sun would burn out whatever stands upright, and none may reach the pictures.
      veil: ([x, y]) => (y < 0.02 ? 1 : x < WEST + 0.5 || y > VALLEY ? 0 : 0.48),
    },
  },
  view: CANAL,
  floor: endGrain(
    `ease(3.4, .6, length((at - vec2(${BOAT.x}, ${BOAT.z + 0.5})) * vec2(.8, 1.4)))`,
    'mat2(.97, .24, -.24, .97) * (at - vec2(-3.4, 3.3))',
  ),
  polishedFloor: true,
  patterns,
  dressings: DRESSINGS.length,
  build(kit, index) {
    const dressing = DRESSINGS[index];
    kit.floor(BAY_WEST, EAST, NORTH, SOUTH, END_GRAIN);
    walls(kit, dressing);
    roof(kit, dressing);
    furnish(kit, dressing);
    kit.entrance(DOOR_X - 0.3, 7, -0.165);
  },
};
