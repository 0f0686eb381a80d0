// An old orangery kept as a library: limestone, oak ribs, silk hangings and the afternoon sun.
import {
  archOutline,
  LEDGE,
  ORIGIN,
  QUARTER_TURN,
  rectangle,
  SLOT,
  times,
  unit,
  vary,
  type Kit,
  type Material,
  type Outline,
  type RoomDesign,
} from '../../kit';
import { bench, bookcase, cupboard } from '../../parts/joinery';
import { globeLamp, pictureLight } from '../../parts/lamps';
import { pottedTree } from '../../parts/plants';
import { archedWindow } from '../../parts/windows';
import { clock } from './clock';
import { door } from './door';
import { blindArch, entablature, pilaster, tallWindow } from './masonry';
import {
  ARCHITRAVE,
  CORNICE,
  DRESSINGS,
  PARQUET,
  PLASTER,
  STONE,
  TRIM,
  WALNUT,
  WHITE,
  type Dressing,
} from './materials';
import { AFTERNOON, MEADOWS } from './outdoors';
import { parquet } from './parquet';
import { flowerBed, flowerPot, keepsake } from './props';
import { orangeTree, treeLabel } from './tree';
import { Vault } from './vault';

const HALF_WIDTH = 4.5;
const HALF_LENGTH = 12.6;
const BAY = 4.2;
const SPRING = 4.7;
const RISE = 2.7;
/** The cornice covers the rest. */
const WALL_TOP = SPRING - 0.46;
const RAIL = 2.8;
const BAY_LINES = times(7, i => i * BAY - HALF_LENGTH);
const BAY_CENTRES = times(6, i => (i + 0.5) * BAY - HALF_LENGTH);
/** From the entrance, on an upright phone. The first memories hang there. */
const FIRST_BAY_IN_VIEW = 2;
const GABLE = archOutline(0, 0, SPRING, HALF_WIDTH + 0.05, 24, RISE + 0.05);
const WINDOW = { sill: 0.55, spring: 3.14, radius: 0.76 };
const GLAZING = { reveal: PLASTER, bars: WHITE };

type Span = [number, number];
const behind = ([x0, x1]: Span): Outline => rectangle(x0 + 0.03, x1 - 0.03, 0.01, RAIL - 0.01);

function hanging(kit: Kit, [x0, x1]: Span, silk: Material): void {
  kit.box(x0, x1, LEDGE.height, RAIL, 0, SLOT.wallDepth, silk, 'F');
  kit.border(
    x0 + 0.05,
    x1 - 0.05,
    LEDGE.height + 0.05,
    RAIL - 0.05,
    [
      [0, 0.012],
      [0.015, 0.03],
      [0.05, 0.03],
      [0.05, 0],
    ],
    vary(WALNUT, { texel: 0.2 }),
  );
  kit.box(x0, x1, RAIL, RAIL + 0.06, 0, 0.07, WALNUT);
}

function cabinets(kit: Kit, spans: Span[], silk: Material): void {
  for (const span of spans) {
    hanging(kit, span, silk);
    cupboard(kit, ...span, WALNUT);
  }
}

function slots(kit: Kit, xs: number[], width: number): void {
  for (const x of xs) {
    kit.slot(x, width);
    pictureLight(kit, x, SLOT.lamp);
  }
}

function longWall(kit: Kit, holes: Outline[], covered: Outline[]): void {
  const behindPilasters = BAY_LINES.slice(1, -1).map(x =>
    rectangle(x - 0.17, x + 0.17, 0.02, WALL_TOP - 0.03),
  );
  kit.face(rectangle(-HALF_LENGTH, HALF_LENGTH, 0, WALL_TOP), holes, 0, STONE, [
    ...covered,
    ...behindPilasters,
  ]);
  entablature(kit, -HALF_LENGTH, HALF_LENGTH, SPRING);
  for (const x of BAY_LINES) pilaster(kit, x, SPRING, 0.45);
}

function pictureWall(kit: Kit, silk: Material): void {
  const spans = BAY_CENTRES.map((x): Span => [x - 1.91, x + 1.91]);
  longWall(
    kit,
    [],
    [
      ...spans.map(behind),
      ...BAY_CENTRES.map(x => archOutline(x, RAIL + 0.01, RAIL + 0.06, 1.7, 6, 1.08)),
    ],
  );
  BAY_CENTRES.forEach((x, bay) => {
    bookcase(kit, x - 1.85, x + 1.85, WALNUT, 7 + bay);
    hanging(kit, spans[bay], silk);
    blindArch(kit, x, RAIL, 1.7);
  });
}

const onPictureWall = (kit: Kit, build: () => void): void =>
  kit.at([-HALF_WIDTH, 0, 0], QUARTER_TURN, build);

function pictureSlots(kit: Kit, centres: number[]): void {
  onPictureWall(kit, () =>
    slots(
      kit,
      centres.flatMap(x => [x - 1.23, x, x + 1.23]),
      1.14,
    ),
  );
}

function farWall(kit: Kit, silk: Material): void {
  const spans: Span[] = [
    [-HALF_WIDTH, -1.78],
    [1.78, HALF_WIDTH],
  ];
  kit.face(GABLE, [archOutline(0, 0.3, 4.4, 1.55, 24)], 0, STONE, spans.map(behind));
  archedWindow(kit, 0, 0.3, 4.4, 1.55, { ...GLAZING, columns: 6, rows: 6 }, 24);
  kit.arch(
    0,
    0,
    4.4,
    1.55,
    ARCHITRAVE.map(([out, z]) => [out * 1.7, z * 1.7]),
    TRIM,
    24,
  );
  cabinets(kit, spans, silk);
  for (const [x0, x1] of spans) kit.run(x0, SPRING - 0.5, x1, SPRING - 0.5, CORNICE, TRIM);
  for (const x of [-3.1, 3.1]) blindArch(kit, x, RAIL, 1.05);
  for (const x of [-1.15, 1.15]) pottedTree(kit, x, 0.8, 30 + x * 20);
  slots(kit, [-3.5, -2.35, 2.35, 3.5], 1);
}

function windowWall(kit: Kit, dressing: Dressing): void {
  const spans = BAY_CENTRES.flatMap((x): Span[] => [
    [x - 1.9, x - 0.89],
    [x + 0.89, x + 1.9],
  ]);
  longWall(
    kit,
    BAY_CENTRES.map(x => archOutline(x, WINDOW.sill, WINDOW.spring, WINDOW.radius)),
    spans.map(behind),
  );
  cabinets(kit, spans, dressing.silk);
  for (const x of BAY_CENTRES) {
    tallWindow(kit, x, WINDOW);
    flowerPot(kit, x, dressing);
    slots(kit, [x - 1.39, x + 1.39], 0.88);
  }
}

function doorWall(kit: Kit, silk: Material): void {
  const spans: Span[] = [
    [-HALF_WIDTH, -1.33],
    [1.33, HALF_WIDTH],
  ];
  kit.face(GABLE, [archOutline(0, 5.05, 5.2, 1.3, 20)], 0, STONE, spans.map(behind));
  archedWindow(kit, 0, 5.05, 5.2, 1.3, { ...GLAZING, columns: 1, rows: 1 }, 20);
  kit.arch(0, 4.7, 5.2, 1.3, ARCHITRAVE, TRIM, 20);
  entablature(kit, -HALF_WIDTH, HALF_WIDTH, SPRING);
  for (const side of [-1, 1]) {
    pilaster(kit, side * 1.14, SPRING, 0.45);
    blindArch(kit, side * 2.83, RAIL, 1.32);
  }
  clock(kit, 3.65);
  kit.wayOut();
  door(kit);
  cabinets(kit, spans, silk);
  slots(kit, [-3.62, -2.7, -1.78, 1.78, 2.7, 3.62], 0.84);
}

function roof(kit: Kit): void {
  const vault = new Vault(kit, HALF_WIDTH, SPRING, RISE, 20);
  vault.roof(-HALF_LENGTH, HALF_LENGTH, 0.4, 0.7);
  for (const z of BAY_LINES) vault.rib(z, 0.15, 0.34);
  for (const z of BAY_CENTRES) for (const offset of [-0.7, 0.7]) vault.rib(z + offset, 0.06, 0.15);
  for (const t of [0.14, 0.27, 0.73, 0.86]) vault.purlin(t, -HALF_LENGTH, HALF_LENGTH);
}

export const room: RoomDesign = {
  daylight: {
    ...AFTERNOON,
    sun: {
      direction: unit([0.76, 0.58, -0.3]),
      colour: [7.4, 5.4, 3.1],
      // None falls on the pictures, and the roof light is whitewashed.
      veil: ([x, y]) => (x < -4.4 && y < 2.85 ? 0 : y > 2.4 && x < 0 ? 0.2 : 1),
      crownAbove: 2.2,
    },
  },
  view: MEADOWS,
  floor: parquet('min(min(4.5 - abs(at.x), 12.6 - abs(at.y)) - .85, length(at) - 2.15)'),
  polishedFloor: true,
  dressings: DRESSINGS.length,
  build(kit, variant) {
    const dressing = DRESSINGS[variant];
    const { silk, leather } = dressing;
    kit.floor(-HALF_WIDTH, HALF_WIDTH, -HALF_LENGTH, HALF_LENGTH, PARQUET);
    onPictureWall(kit, () => pictureWall(kit, silk));
    pictureSlots(kit, BAY_CENTRES.slice(FIRST_BAY_IN_VIEW));
    kit.at([0, 0, -HALF_LENGTH], 0, () => farWall(kit, silk));
    kit.at([HALF_WIDTH, 0, 0], -QUARTER_TURN, () => windowWall(kit, dressing));
    kit.at([0, 0, HALF_LENGTH], Math.PI, () => doorWall(kit, silk));
    pictureSlots(kit, BAY_CENTRES.slice(0, FIRST_BAY_IN_VIEW));
    roof(kit);
    kit.centrepiece(1.42, 0.5, () => {
      orangeTree(kit);
      flowerBed(kit, dressing);
      for (const yaw of [0.06, Math.PI])
        kit.at(ORIGIN, yaw, () => kit.at([0, 0, 1.12], 0, () => treeLabel(kit)));
      for (const z of [-5.4, 5.4])
        kit.at([-0.9, 0, z], QUARTER_TURN, () => bench(kit, WALNUT, leather));
      kit.at([-0.9, 0, 5.4], QUARTER_TURN, () => keepsake(kit, dressing));
      for (const z of [-8.4, -4.2, 4.2, 8.4])
        for (const x of [-2.6, 2.6]) globeLamp(kit, [x, 3.9, z], 0.15, [0.9, 0.6, 0.28], 6.6);
    });
    kit.entrance(0.7, 10.4, 0.255);
  },
};
