// The orangery's long walk: silk-hung recesses on one side, and tall windows on the other.
import {
  archOutline,
  PLACE,
  QUARTER_TURN,
  rectangle,
  SLOT,
  unit,
  type GalleryDesign,
  type Kit,
} from '../../kit';
import { globeLamp } from '../../parts/lamps';
import { pottedTree } from '../../parts/plants';
import { archedWindow } from '../../parts/windows';
import { door } from './door';
import { entablature, pilaster, Vault } from './masonry';
import { ARCHITRAVE, DRESSINGS, PARQUET, PLASTER, STONE, TRIM, WHITE } from './materials';
import { AFTERNOON, MEADOWS } from './outdoors';
import { parquet } from './parquet';

const HALF_WIDTH = 2.7;
const HALF_BAY = 2.4;
const SPRING = 4.7;
const RISE = 1.5;
const WALL = rectangle(-HALF_BAY, HALF_BAY, 0, SPRING + 0.05);
const GABLE = archOutline(0, 0, SPRING, HALF_WIDTH + 0.05, 24, RISE + 0.05);

function recess(kit: Kit, x: number): void {
  const half = PLACE.width / 2;
  kit.face(archOutline(x, 0, PLACE.height, half), [], SLOT.wallDepth, DRESSINGS[0].silk);
  kit.arch(x, 0, PLACE.height, half, ARCHITRAVE, TRIM);
  kit.place(x, PLACE.width);
}

export const corridor: GalleryDesign = {
  daylight: {
    ...AFTERNOON,
    sun: {
      direction: unit([0.72, 0.68, -0.14]),
      colour: [7.4, 5.4, 3.1],
      veil: ([x]) => (x < -2.4 ? 0 : 1),
    },
  },
  view: MEADOWS,
  floor: parquet('2.7 - abs(at.x) - .5'),
  polishedFloor: true,
  bayLength: HALF_BAY * 2,
  nearEnd(kit) {
    kit.face(GABLE, [], 0, STONE);
    kit.wayOut();
    door(kit);
    kit.entrance(0.6, -1.4, 0.15);
  },
  bay(kit) {
    kit.floor(-HALF_WIDTH, HALF_WIDTH, -HALF_BAY, HALF_BAY, PARQUET);
    kit.at([-HALF_WIDTH, 0, 0], QUARTER_TURN, () => {
      kit.face(WALL, [], 0, STONE);
      entablature(kit, -HALF_BAY, HALF_BAY, SPRING);
      pilaster(kit, HALF_BAY, SPRING, 0.22);
      recess(kit, -1.08);
      recess(kit, 1.08);
    });
    kit.at([HALF_WIDTH, 0, 0], -QUARTER_TURN, () => {
      kit.face(WALL, [archOutline(1.1, 0.4, 3.14, 0.85)], 0, STONE);
      entablature(kit, -HALF_BAY, HALF_BAY, SPRING);
      pilaster(kit, -HALF_BAY, SPRING, 0.22);
      archedWindow(kit, 1.1, 0.4, 3.14, 0.85, {
        reveal: PLASTER,
        bars: WHITE,
        columns: 3,
        rows: 5,
      });
      kit.arch(1.1, 0.4, 3.14, 0.85, ARCHITRAVE, TRIM);
      recess(kit, -1.08);
    });
    const vault = new Vault(kit, HALF_WIDTH, SPRING, RISE);
    vault.boards(-HALF_BAY, HALF_BAY, 0, 1);
    vault.rib(-HALF_BAY, 0.13, 0.26);
    vault.rib(0, 0.06, 0.13);
    globeLamp(kit, [0, 4.1, 0], 0.17, [1.6, 1.1, 0.5], SPRING + RISE);
  },
  farEnd(kit) {
    kit.face(GABLE, [], 0, STONE);
    recess(kit, 0);
  },
  ornament(kit, variant) {
    pottedTree(kit, 0, 0.4, variant);
  },
};
