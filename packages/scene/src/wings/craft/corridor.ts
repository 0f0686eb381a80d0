// The rope walk: one tooth of the roof a bay, boards on the west side and tall windows on the east.
import {
  material,
  patterned,
  PLACE,
  QUARTER_TURN,
  rectangle,
  unit,
  type GalleryDesign,
  type Kit,
} from '../../kit';
import { millWindow, pier, PIER_HALF, windowHole, type MillWindow } from './brickwork';
import { board, type Span } from './chests';
import { geranium } from './comforts';
import { door } from './door';
import { endGrain } from './floor';
import { drawingBoard, oar, ropeHank, signboard, workbench } from './furniture';
import { pendant, skyFill } from './lamps';
import { DARK_OAK, DRESSINGS, END_GRAIN, OAK, WHITEWASH } from './materials';
import { CANAL, MORNING } from './outdoors';
import { PATTERN, patterns } from './patterns';
import { gables, TIE, tooth, VALLEY, valleyBeam } from './roof';
import { toolRack } from './tools';

const HALF_WIDTH = 2.6;
const BAY = 4.6;
const HALF_BAY = BAY / 2;
const CLEAR = HALF_BAY - PIER_HALF - 0.02;
const TRUSSES = [-1.15, 1.15];
const PLACE_X = 1;
const BOARD_TOP = PLACE.height + 0.06;
const WINDOW: MillWindow = { x: 1.05, half: 0.8, sill: 0.95, spring: 3.6, rise: 0.32 };
const END_WALL = rectangle(-HALF_WIDTH, HALF_WIDTH, 0, VALLEY);
const [{ board: CHARCOAL, enamel: ENAMEL }] = DRESSINGS;
const CHALKED = patterned(0x343a3e, PATTERN.chalkedBoard, 0.014, { texel: 0.14 });
const BLADES = [0x9c4c38, 0x47707a, 0xc09a50].map(hex => material(hex, 'paint'));

const hidden = ([x0, x1]: Span) => rectangle(x0 + 0.02, x1 - 0.02, 0.01, BOARD_TOP);

function tallBoard(kit: Kit, span: Span, paint = CHARCOAL): void {
  board(kit, span, 0, BOARD_TOP, paint);
  kit.box(span[0], span[1], 0, 0.14, 0, 0.022, DARK_OAK, 'FT');
}

/** The floor, roof and walls of one bay. What is on each side wall is up to `west` and `east`. */
function shell(
  kit: Kit,
  boards: { west: Span[]; east: Span[] },
  west: () => void,
  east: () => void,
): void {
  kit.floor(-HALF_WIDTH, HALF_WIDTH, -HALF_BAY, HALF_BAY, END_GRAIN);
  kit.at([0, 0, HALF_BAY], 0, () => tooth(kit, -HALF_WIDTH, HALF_WIDTH, BAY, TRUSSES));
  for (const x of TRUSSES) pendant(kit, [x, 3.55, 0], TIE, ENAMEL);
  skyFill(kit, [0.6, 2.1, -0.9], 1.1);
  kit.at([-HALF_WIDTH, 0, 0], QUARTER_TURN, () => {
    kit.face(gables(-HALF_BAY, 1, BAY), [], 0, WHITEWASH, boards.west.map(hidden));
    pier(kit, HALF_BAY, 0.22);
    boards.west.forEach(span => tallBoard(kit, span, CHALKED));
    west();
  });
  kit.at([HALF_WIDTH, 0, 0], -QUARTER_TURN, () => {
    kit.face(
      gables(HALF_BAY, 1, -BAY),
      [windowHole(WINDOW)],
      0,
      WHITEWASH,
      boards.east.map(hidden),
    );
    pier(kit, -HALF_BAY, 0.22);
    millWindow(kit, WINDOW);
    geranium(kit, [WINDOW.x - 0.45, WINDOW.sill, -0.04], 7);
    boards.east.forEach(span => tallBoard(kit, span));
    east();
  });
}

function vestibule(kit: Kit): void {
  const bench = () => {
    kit.at([0.3, 0, 0.38], 0, () => workbench(kit, ENAMEL));
    toolRack(kit, -1.3, 1.9, 2.05, OAK, 0);
    toolRack(kit, -1.3, 1.9, 3, OAK, 1);
  };
  shell(kit, { west: [], east: [] }, bench, () => {
    kit.at([-1, 0, 0.5], 0, () => drawingBoard(kit));
    for (const x of [-1.35, -0.65]) ropeHank(kit, x, 2.7);
  });
  kit.at([0, 0, HALF_BAY], Math.PI, () => {
    kit.face(END_WALL, [], 0, WHITEWASH);
    valleyBeam(kit, -HALF_WIDTH, HALF_WIDTH);
    kit.wayOut();
    door(kit);
  });
}

export const corridor: GalleryDesign = {
  daylight: {
    ...MORNING,
    sun: {
      direction: unit([0.78, 0.6, 0.14]),
      colour: [8, 5.6, 3],
      veil: ([x, y]) => (y < 0.02 ? 1 : x < 0.3 - HALF_WIDTH || y > VALLEY ? 0 : 0.5),
    },
  },
  view: CANAL,
  floor: endGrain(),
  polishedFloor: true,
  patterns,
  bayLength: BAY,
  nearEnd(kit) {
    kit.at([0, 0, -HALF_BAY], Math.PI, () => vestibule(kit));
    kit.entrance(0, BAY - 1.3, 0);
  },
  bay(kit) {
    shell(
      kit,
      { west: [[-CLEAR, CLEAR]], east: [[-CLEAR, 0.02]] },
      () => {
        for (const x of [-PLACE_X, PLACE_X]) kit.place(x, PLACE.width);
        toolRack(kit, -1.8, 1.8, 4.08, OAK, 2);
      },
      () => kit.place(-PLACE_X, PLACE.width),
    );
  },
  farEnd(kit) {
    const span: Span = [-1.05, 1.05];
    kit.face(END_WALL, [], 0, WHITEWASH, [hidden(span)]);
    tallBoard(kit, span);
    kit.place(0, PLACE.width);
    signboard(kit, 'title', [0, 3.66, 0.06], 2.4, 0.56);
    for (const x of [-1.7, 1.7]) ropeHank(kit, x, 2.3);
  },
  ornament(kit, variant) {
    const paint = BLADES[variant % BLADES.length];
    oar(kit, [-0.55, 0.35, 0.05], [0.55, 2.85, 0.05], paint);
    oar(kit, [0.55, 0.35, 0.1], [-0.55, 2.85, 0.1], paint);
    kit.at([0, 0, 0.1], 0, () => ropeHank(kit, 0, 1.68));
  },
};
