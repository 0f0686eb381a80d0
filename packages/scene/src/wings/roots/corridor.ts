// The orangery's long walk: silk-hung recesses, tall windows, and a vine along the ribs.
import {
  archOutline,
  BRASS,
  PLACE,
  QUARTER_TURN,
  rectangle,
  SLOT,
  unit,
  vary,
  type GalleryDesign,
  type Kit,
  type Outline,
  type Profile,
  type Vec3,
} from '../../kit';
import { bench, panelBead } from '../../parts/joinery';
import { globeLamp } from '../../parts/lamps';
import { pottedTree } from '../../parts/plants';
import { archedWindow } from '../../parts/windows';
import { bookPress } from './book-press';
import { door } from './door';
import { entablature, pilaster, roundel, tallWindow } from './masonry';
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
} from './materials';
import { AFTERNOON, MEADOWS } from './outdoors';
import { parquet } from './parquet';
import { signboard } from './signboard';
import { Vault } from './vault';
import { vine } from './vine';

const HALF_WIDTH = 2.45;
const HALF_BAY = 2.4;
const SPRING = 4.7;
const RISE = 1.6;
const GLASS_FROM = 0.39;
/** From the middle of a bay to the middle of a recess or a window. */
const OFFSET = 1.13;
const RECESS = { half: 0.93, spring: 3.12, rise: 0.62 };
const WINDOW = { sill: 0.55, spring: 3.14, radius: 0.78 };
/** The doors have the windows beside them, and would stand in shade. */
const DOOR_FILL: Vec3 = [0.7, 0.6, 0.45];
const GABLE = archOutline(0, 0, SPRING, HALF_WIDTH + 0.05, 20, RISE + 0.05);
const { silk, leather } = DRESSINGS[0];

const behindRecess = (x: number): Outline => rectangle(x - 0.9, x + 0.9, 0.01, RECESS.spring);
const windowHole = (x: number): Outline =>
  archOutline(x, WINDOW.sill, WINDOW.spring, WINDOW.radius);

function archAbove(kit: Kit, x: number): void {
  const { half, spring, rise } = RECESS;
  kit.arc(x, spring + 0.06, half - 0.11, rise, ARCHITRAVE, vary(TRIM, { texel: 0.2 }), 12);
  roundel(kit, x, spring + 0.34, 0.11, 10);
}

/** Silk over a walnut wainscot, under a blind arch. */
function place(kit: Kit, x: number): void {
  const { half, spring } = RECESS;
  const fine = vary(WALNUT, { texel: 0.3 });
  kit.box(x - half, x + half, 0.6, spring, 0, SLOT.wallDepth, silk, 'F');
  kit.box(x - half, x + half, 0, 0.6, 0, SLOT.wallDepth, WALNUT, 'F');
  kit.box(x - half, x + half, 0, 0.14, 0, 0.028, fine, 'FT');
  kit.box(x - half, x + half, 0.56, 0.62, 0, 0.03, fine, 'FT');
  for (const edge of [x - half, x + half])
    kit.box(edge - 0.02, edge + 0.02, 0, spring, 0, 0.033, fine, 'FLR');
  kit.box(x - half - 0.04, x + half + 0.04, spring, spring + 0.06, 0, 0.07, fine);
  panelBead(kit, x - half + 0.14, x + half - 0.14, 0.25, 0.45, SLOT.wallDepth, WALNUT);
  archAbove(kit, x);
  kit.place(x, PLACE.width);
}

/** `side` is -1 on the left and 1 on the right. Each wall has the pilaster at its near end. */
function wall(
  kit: Kit,
  side: number,
  windows: number[],
  recesses: number[],
  furnish: () => void,
): void {
  kit.at([side * HALF_WIDTH, 0, 0], -side * QUARTER_TURN, () => {
    kit.face(
      rectangle(-HALF_BAY, HALF_BAY, 0, SPRING - 0.46),
      windows.map(windowHole),
      0,
      STONE,
      recesses.map(behindRecess),
    );
    entablature(kit, -HALF_BAY, HALF_BAY, SPRING);
    pilaster(kit, side * HALF_BAY, SPRING, 0.2);
    for (const x of windows) tallWindow(kit, x, WINDOW);
    furnish();
  });
}

function floorAndRoof(kit: Kit): void {
  kit.floor(-HALF_WIDTH, HALF_WIDTH, -HALF_BAY, HALF_BAY, PARQUET);
  const vault = new Vault(kit, HALF_WIDTH, SPRING, RISE, 16);
  vault.roof(-HALF_BAY, HALF_BAY, GLASS_FROM, 0.6);
  vault.rib(HALF_BAY, 0.13, 0.26);
  for (const z of [-0.8, 0.8]) vault.rib(z, 0.05, 0.12);
  for (const t of [0.2, 0.8]) vault.purlin(t, -HALF_BAY, HALF_BAY);
  kit.at([0, 0, HALF_BAY], 0, () => vine(kit, vault));
  globeLamp(kit, [0, 4.75, 0.8], 0.16, [1.7, 1.2, 0.6], SPRING + RISE - 0.1);
}

function gable(kit: Kit): void {
  const [sill, spring, radius] = [4.85, 4.95, 0.95];
  kit.face(GABLE, [archOutline(0, sill, spring, radius)], 0, STONE);
  archedWindow(kit, 0, sill, spring, radius, { reveal: PLASTER, bars: WHITE, columns: 1, rows: 1 });
  kit.run(-HALF_WIDTH, SPRING - 0.5, HALF_WIDTH, SPRING - 0.5, CORNICE, TRIM);
  kit.box(-HALF_WIDTH, HALF_WIDTH, 0, 0.16, 0, 0.008, TRIM, 'F');
  new Vault(kit, HALF_WIDTH, SPRING, RISE, 16).rib(0, 0.125, 0.255);
  signboard(kit, 'title', 3.65, 3.7, 0.76, 0);
}

// prettier-ignore
const STANDARD: Profile = [[0.2, 0], [0.19, 0.04], [0.06, 0.12], [0.03, 0.3], [0.05, 0.4], [0.024, 0.5], [0.018, 1.85], [0.04, 1.92], [0.1, 2.02]];

function standardLamp(kit: Kit, x: number, z: number): void {
  kit.lathe(x, z, STANDARD, vary(BRASS, { texel: 0.4 }), 10, true);
  globeLamp(kit, [x, 2.14, z], 0.15, [0.7, 0.48, 0.22]);
}

function vestibule(kit: Kit): void {
  wall(kit, -1, [], [-OFFSET, OFFSET], () => {
    for (const x of [-OFFSET, OFFSET]) {
      bookPress(kit, x, RECESS.half, RECESS.spring);
      archAbove(kit, x);
    }
  });
  wall(kit, 1, [-OFFSET, OFFSET], [], () =>
    kit.at([OFFSET, 0, 0.45], 0, () => bench(kit, WALNUT, leather)),
  );
  floorAndRoof(kit);
}

export const corridor: GalleryDesign = {
  daylight: {
    ...AFTERNOON,
    sun: {
      direction: unit([0.72, 0.68, -0.14]),
      colour: [7.4, 5.4, 3.1],
      // None falls on the paintings, and the roof light is whitewashed.
      veil: ([x, y]) => (x < -2.1 && y < RECESS.spring + 0.1 ? 0 : y > 2.4 && x < 0 ? 0.2 : 1),
    },
  },
  view: MEADOWS,
  floor: parquet(`min(${HALF_WIDTH} - abs(at.x) - .5, gridDistance(at.y, ${HALF_BAY * 2}) - .2)`),
  polishedFloor: true,
  bayLength: HALF_BAY * 2,
  nearEnd(kit) {
    kit.at([0, 0, -HALF_BAY], Math.PI, () => vestibule(kit));
    kit.at([0, 0, -HALF_BAY * 2], 0, () => {
      gable(kit);
      for (const side of [-1, 1]) pottedTree(kit, side * 1.5, 0.55, 50 + side);
      kit.wayOut();
      door(kit);
    });
    kit.entrance(0, 3.9, 0.07);
  },
  bay(kit) {
    wall(kit, -1, [], [-OFFSET, OFFSET], () => [-OFFSET, OFFSET].forEach(x => place(kit, x)));
    wall(kit, 1, [OFFSET], [-OFFSET], () => {
      place(kit, -OFFSET);
      kit.lamp([-OFFSET, 2.1, 1.5], DOOR_FILL);
    });
    floorAndRoof(kit);
  },
  farEnd(kit) {
    gable(kit);
    for (const side of [-1, 1])
      kit.at([side * HALF_WIDTH, 0, 0], -side * QUARTER_TURN, () => pilaster(kit, 0, SPRING, 0.2));
    for (const x of [-1.55, 1.55]) standardLamp(kit, x, 0.4);
    kit.place(0, PLACE.width);
  },
  ornament(kit, variant) {
    pottedTree(kit, 0, 0.36, variant);
  },
};
