// The farmhouse passage, open to its rafters: pictures down one side, and doors and windows down the other.
import {
  lerp,
  PLACE,
  QUARTER_TURN,
  patterned,
  rectangle,
  SLOT,
  times,
  unit,
  vary,
  type GalleryDesign,
  type Kit,
  type Outline,
  type Vec3,
} from '../../kit';
import { casement, holeFor } from './casement';
import { jug, panRail, plateRack } from './crockery';
import { door, titleBoard } from './door';
import { longcaseClock, sprigs, TABLE_HEIGHT, tripodTable } from './furniture';
import { lantern } from './lamps';
import { DRESSINGS, LIMEWASH, OAK, PALE_OAK, STENCILLED, TERRACOTTA } from './materials';
import { BLUE_HOUR, ORCHARD } from './outdoors';
import { PATTERN, patterns, tiledFloor } from './patterns';
import { stickChair } from './seats';
import { baulk, brace, centredQuad, post, wainscot } from './timber';

const HALF_WIDTH = 2.4;
const BAY = 4.8;
const HALF_BAY = BAY / 2;
const VESTIBULE = 4;
const EAVES = 3.4;
const RIDGE = 5.4;
const RAFTER_PITCH = 0.8;
const POST = 0.22;
/** A truss stands just inside its bay, or the last would reach through the gable and let in the sky. */
const TRUSS_INSET = POST / 2 + 0.02;
const PURLIN = { x: 1.15, y: 4.24 };
const HALF_PANEL = 1.05;
const [DRESSING] = DRESSINGS;
const PANELLING = patterned(0x68423c, PATTERN.dado, 0.012);

const panelAt = (x: number, inset = 0): Outline =>
  rectangle(x - HALF_PANEL + inset, x + HALF_PANEL - inset, inset, PLACE.height - inset);

function place(kit: Kit, x: number): void {
  kit.face(panelAt(x), [], SLOT.wallDepth, PANELLING);
  for (const edge of [x - HALF_PANEL - 0.05, x + HALF_PANEL + 0.05])
    kit.box(edge - 0.06, edge + 0.06, 0, PLACE.height, 0, 0.06, OAK, 'FLR');
  kit.place(x, PLACE.width);
}

/** On both sides of the wall's middle. */
function wainscots(kit: Kit, inner: number, outer: number): void {
  wainscot(kit, -outer, -inner, DRESSING.wainscot);
  wainscot(kit, inner, outer, DRESSING.wainscot);
}

function sideWall(kit: Kit, half: number, places: number[], window?: number): void {
  const windows = window === undefined ? [] : [{ x: window, halfWidth: 0.85 }];
  kit.face(
    rectangle(-half, half, 0, EAVES),
    windows.map(holeFor),
    0,
    LIMEWASH,
    places.map(x => panelAt(x, 0.02)),
  );
  kit.box(-half, half, PLACE.height, EAVES + 0.03, 0, 0.1, OAK, 'FU');
  for (const opening of windows) casement(kit, opening, DRESSING);
  for (const x of places) place(kit, x);
}

/** The peak is a patch, whose texels all lie indoors: a face's would reach above the roof and catch the sky. */
function gable(kit: Kit, covered: Outline[] = []): void {
  kit.face(rectangle(-HALF_WIDTH, HALF_WIDTH, 0, EAVES), [], 0, LIMEWASH, covered);
  kit.patch(
    (u, v) => [(2 * u - 1) * lerp(HALF_WIDTH, 0.02, v), lerp(EAVES, RIDGE, v), 0],
    4,
    4,
    LIMEWASH,
    [0, 0, 1],
  );
}

/** A tie beam on braced posts, with a king post and struts, across the passage at `z`. */
function truss(kit: Kit, z: number): void {
  const tie = EAVES + 0.1;
  baulk(kit, [-HALF_WIDTH, tie, z], [HALF_WIDTH, tie, z], 0.2, 0.28);
  baulk(kit, [0, tie, z], [0, RIDGE - 0.1, z], 0.2, 0.16, [0, 0, 1]);
  kit.at([0, 0, z], 0, () => {
    for (const side of [-1, 1]) {
      post(kit, side * (HALF_WIDTH - POST / 2), 0, POST, tie - 0.14);
      brace(kit, side * (HALF_WIDTH - POST), tie - 0.14, -side, 0.8, 0.8);
      kit.bar([side * HALF_WIDTH, EAVES - 0.15, 0], [0, RIDGE - 0.15, 0], 0.24, 0.18, OAK);
      kit.bar([0, tie + 0.25, 0], [side * 1.05, 4.42, 0], 0.12, 0.12, OAK);
    }
  });
}

/** The floor, the runner and the roof, about the origin. */
function shell(kit: Kit, length: number, lanternZ = 0.4): void {
  const half = length / 2;
  kit.floor(-HALF_WIDTH, HALF_WIDTH, -half, half, TERRACOTTA);
  for (const side of [-1, 1]) {
    const slope: Vec3 = [-side * HALF_WIDTH, RIDGE - EAVES, 0];
    const middle = (z: number): Vec3 => [(side * HALF_WIDTH) / 2, (EAVES + RIDGE) / 2, z];
    for (const z of times(Math.round(length / RAFTER_PITCH), i => i * RAFTER_PITCH - half)) {
      centredQuad(
        kit,
        middle(z + RAFTER_PITCH / 2),
        slope,
        [0, 0, -side * RAFTER_PITCH],
        STENCILLED,
      );
      kit.bar(
        [side * HALF_WIDTH, EAVES - 0.08, z],
        [0, RIDGE - 0.08, z],
        0.13,
        0.11,
        vary(OAK, { texel: 0.25 }),
      );
    }
    baulk(kit, [side * PURLIN.x, PURLIN.y, half], [side * PURLIN.x, PURLIN.y, -half], 0.16, 0.18);
    lantern(kit, [side * PURLIN.x, 3.05, lanternZ], PURLIN.y, 1.35);
  }
  baulk(kit, [0, RIDGE - 0.18, half], [0, RIDGE - 0.18, -half], 0.16, 0.22);

  // An unseen lamp, low down, which lights the doors and the dado.
  kit.lamp([0, 1.6, -half / 2], [0.7, 0.62, 0.5]);
}

export const corridor: GalleryDesign = {
  daylight: {
    ...BLUE_HOUR,
    sun: {
      direction: unit([0.8, 0.56, -0.16]),
      colour: [0.7, 1.8, 4],
      veil: ([x]) => (x < 0.3 - HALF_WIDTH ? 0 : 1),
    },
  },
  view: ORCHARD,
  floor: tiledFloor,
  polishedFloor: false,
  patterns,
  bayLength: BAY,
  nearEnd(kit) {
    kit.at([0, 0, -VESTIBULE / 2], Math.PI, () => {
      shell(kit, VESTIBULE, VESTIBULE / 2 - 1.3);
      truss(kit, TRUSS_INSET - VESTIBULE / 2);
      for (const side of [-1, 1])
        kit.at([side * HALF_WIDTH, 0, 0], -side * QUARTER_TURN, () => {
          sideWall(kit, VESTIBULE / 2, [], 0);
          wainscots(kit, 0.89, VESTIBULE / 2);
        });
    });
    kit.at([0, 0, -VESTIBULE], 0, () => {
      gable(kit);
      truss(kit, TRUSS_INSET);
      wainscots(kit, 0.82, HALF_WIDTH);
      kit.wayOut();
      door(kit);
      kit.at([-1.55, 0, 0.05], 0, () => longcaseClock(kit, DRESSING));
      kit.at([1.5, 0, 0.4], -0.3, () => stickChair(kit));
    });
    kit.entrance(0, VESTIBULE - 1, 0);
  },
  bay(kit) {
    shell(kit, BAY);
    truss(kit, TRUSS_INSET - HALF_BAY);
    centredQuad(kit, [0, 0.012, 0], [0, 0, -BAY], [-1.5, 0, 0], DRESSING.runner);
    kit.at([-HALF_WIDTH, 0, 0], QUARTER_TURN, () => sideWall(kit, HALF_BAY, [-1.16, 1.16]));
    kit.at([HALF_WIDTH, 0, 0], -QUARTER_TURN, () => sideWall(kit, HALF_BAY, [-1.16], 1.1));
  },
  farEnd(kit) {
    gable(kit, [panelAt(0, 0.02)]);
    place(kit, 0);
    wainscots(kit, HALF_PANEL + 0.11, HALF_WIDTH);
    kit.box(-HALF_WIDTH, HALF_WIDTH, PLACE.height, EAVES, 0, 0.08, OAK, 'FU');
    titleBoard(kit, EAVES + 0.1, TRUSS_INSET + 0.1, 1.1);
    for (const side of [-1, 1]) {
      for (const y of [1.45, 2]) {
        kit.box(side * 1.7 - 0.44, side * 1.7 + 0.44, y - 0.03, y, 0, 0.24, OAK);
        plateRack(kit, side * 1.7 - 0.4, side * 1.7 + 0.4, y);
      }
    }
  },
  ornament(kit, variant) {
    kit.at([0.3, 0, 0.3], 0, () => tripodTable(kit, 0.27, TABLE_HEIGHT));
    sprigs(kit, [0.3, TABLE_HEIGHT, 0.3], DRESSINGS[variant % DRESSINGS.length].berries, variant);
    kit.at([-0.4, 0, 0.3], 0.15, () => stickChair(kit));
    panRail(kit, 0, 2.1);
    kit.box(-0.6, 0.6, 2.2, 2.24, 0, 0.22, PALE_OAK);
    for (const x of [-0.38, 0, 0.38]) jug(kit, [x, 2.24, 0.12]);
  },
};
