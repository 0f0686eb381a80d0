// A covered pier: the station's wall on one side, and on the other a railing and the open sea.
import {
  archOutline,
  ease,
  lerp,
  material,
  PLACE,
  QUARTER_TURN,
  rectangle,
  shade,
  SLOT,
  times,
  unit,
  UP,
  vary,
  type GalleryDesign,
  type Kit,
  type Profile,
  type Vec2,
  type Vec3,
} from '../../kit';
import { globeLamp } from '../../parts/lamps';
import { door } from './door';
import { deckFloor } from './floors';
import { lifebuoy, palm, platformBench } from './furniture';
import { column, hoop, railing } from './ironwork';
import { luggagePile } from './luggage';
import {
  BRICK,
  CEILING,
  CORNICE,
  IVORY,
  LIVERIES,
  STONE,
  TEAK,
  VOUSSOIRS,
  WAVES,
} from './materials';
import { seascape, SUNSET } from './outdoors';
import { FRIEZE_HEIGHT, PATTERNS } from './patterns';
import { clock, nameboard } from './signs';

const HALF_WIDTH = 2.5;
/** From column to column: a bay has three, and the vestibule two. */
const SPAN = 2.3;
const EAVES = 4.1;
const RISE = 1.35;
const CAPITALS = 3.05;
const SKYLIGHT = 0.9;
const [LIVERY] = LIVERIES;
const DECK = material(0x6c625a, 'wood', { texel: 0.07 });
const VALANCE = vary(IVORY, { shadow: 'thin', texel: 1.2 });
// prettier-ignore
const SURROUND: Profile = [[0, 0], [0, 0.05], [0.11, 0.05], [0.11, 0]];

const roofHeight = (x: number): number => EAVES + RISE * (1 - Math.abs(x) / HALF_WIDTH);
const GABLE: Vec2[] = [
  [-HALF_WIDTH - 0.1, 0],
  [HALF_WIDTH + 0.1, 0],
  [HALF_WIDTH + 0.1, EAVES],
  [0, EAVES + RISE + 0.1],
  [-HALF_WIDTH - 0.1, EAVES],
];

/** Painted boards under a striped arch. */
function recess(kit: Kit, x: number): void {
  const half = PLACE.width / 2;
  kit.face(archOutline(x, 0, PLACE.height, half, 12, 0.5), [], SLOT.wallDepth, LIVERY.boards);
  kit.arc(
    x,
    PLACE.height,
    half,
    0.5,
    SURROUND.map(([out, z]) => [out * 1.7, z * 1.2]),
    VOUSSOIRS,
    12,
  );
  kit.run(x - half, 0, x - half, PLACE.height, SURROUND, STONE);
  kit.run(x + half, PLACE.height, x + half, 0, SURROUND, STONE);
}

function stationWall(kit: Kit, middles: number[], recessed: boolean): void {
  const half = (middles.length * SPAN) / 2;
  const covered = recessed
    ? middles.map(x => rectangle(x - 0.95, x + 0.95, 0.01, PLACE.height))
    : [];
  kit.face(rectangle(-half, half, 0, EAVES + 0.05), [], 0, BRICK, covered);
  kit.run(-half, EAVES - 0.25, half, EAVES - 0.25, CORNICE.slice(0, -1), STONE);
  if (recessed) for (const x of middles) recess(kit, x);
}

function seaSide(kit: Kit, middles: number[]): void {
  const half = (middles.length * SPAN) / 2;
  const { iron, lattice } = LIVERY;
  kit.box(-half, half, 0, 0.08, -0.1, 0.22, TEAK, 'FT');
  kit.box(-half, half, EAVES - 0.2, EAVES + 0.1, -0.05, 0.2, iron, 'FUB');
  const daggers = middles.length * 10;
  const fringe = times(
    daggers * 2 + 1,
    (i): Vec2 => [lerp(-half, half, i / daggers / 2), EAVES - (i % 2 ? 0.62 : 0.48)],
  );
  kit.face([...fringe, [half, EAVES], [-half, EAVES]], [], -0.06, VALANCE);
  kit.at([0, 0, -0.062], Math.PI, () =>
    kit.face([...fringe, [half, EAVES], [-half, EAVES]], [], 0, VALANCE),
  );
  kit.at([0, 0, 0.1], 0, () => {
    for (const x of middles) {
      railing(kit, x - SPAN / 2, x + SPAN / 2, LIVERY, TEAK);
      // prettier-ignore
      kit.arc(x, CAPITALS, SPAN / 2 - 0.08, EAVES - 0.22 - CAPITALS, [[0.04, -0.03], [0, -0.03], [0, 0.03], [0.04, 0.03]], lattice, 12);
    }
  });
  kit.opening(rectangle(-half - 0.05, half + 0.05, 0, EAVES).map(([x, y]) => [x, y, -0.08]));
}

/** An arch across the pier, with rings in its spandrels. */
function truss(kit: Kit): void {
  const { iron, lattice } = LIVERY;
  const [reach, rise] = [HALF_WIDTH - 0.14, 1.6];
  // prettier-ignore
  kit.arc(0, CAPITALS, reach, rise, [[0.07, -0.04], [0, -0.04], [0, 0.04], [0.07, 0.04]], lattice, 22);
  hoop(kit, [0, CAPITALS + rise + 0.37, 0], 0.29, 0.04, lattice, 12);
  for (const side of [-1, 1]) {
    kit.bar([side * HALF_WIDTH, EAVES - 0.05, 0], [0, EAVES + RISE - 0.05, 0], 0.12, 0.07, lattice);
    hoop(kit, [side * 0.5, CAPITALS + rise + 0.24, 0], 0.19, 0.03, lattice);
  }
  column(kit, HALF_WIDTH - 0.1, 0, CAPITALS, vary(iron, { shadow: 'crisp' }), 0.66);
  kit.box(HALF_WIDTH - 0.15, HALF_WIDTH - 0.05, CAPITALS, EAVES, -0.05, 0.05, lattice, 'FLB');
  kit.box(-HALF_WIDTH, 0.1 - HALF_WIDTH, 0, EAVES, -0.06, 0.06, iron, 'FRB');
  kit.box(-HALF_WIDTH, 0.2 - HALF_WIDTH, CAPITALS - 0.1, CAPITALS, -0.09, 0.09, iron, 'FRUB');
}

function canopy(kit: Kit, half: number): void {
  const { lattice } = LIVERY;
  const sill = roofHeight(SKYLIGHT);
  for (const yaw of [0, Math.PI]) {
    kit.at([0, 0, 0], yaw, () => {
      const slope: Vec3 = [HALF_WIDTH - SKYLIGHT, sill - EAVES, 0];
      kit.quad([-HALF_WIDTH, EAVES, -half], slope, [0, 0, half * 2], CEILING);
      kit.bar([-SKYLIGHT, sill, -half], [-SKYLIGHT, sill, half], 0.07, 0.12, lattice, UP);
      for (let z = SPAN / 8 - half; z < half; z += SPAN / 4)
        kit.bar([-SKYLIGHT, sill, z], [0, EAVES + RISE, z], 0.035, 0.03, lattice);
    });
  }
  kit.bar([0, EAVES + RISE, -half], [0, EAVES + RISE, half], 0.07, 0.07, lattice, UP);
  kit.opening(
    rectangle(-SKYLIGHT - 0.05, SKYLIGHT + 0.05, -half - 0.05, half + 0.05).map(([x, z]) => [
      x,
      sill,
      z,
    ]),
  );
}

/** A length of pier about the current origin, with a truss at the near end of each span. */
function stretch(kit: Kit, spans: number, places: boolean): void {
  const half = (spans * SPAN) / 2;
  const middles = times(spans, i => (i + 0.5) * SPAN - half);
  kit.floor(-HALF_WIDTH, HALF_WIDTH, -half, half, DECK);
  kit.at([-HALF_WIDTH, 0, 0], QUARTER_TURN, () => {
    stationWall(kit, middles, places);
    if (places) for (const x of middles) kit.place(x, PLACE.width);
  });
  kit.at([HALF_WIDTH, 0, 0], -QUARTER_TURN, () => seaSide(kit, middles));
  canopy(kit, half);
  for (const z of middles) {
    kit.at([0, 0, z + SPAN / 2], 0, () => truss(kit));
    kit.lamp([-0.8, 2.9, z], [0.8, 0.58, 0.34]);
  }
  kit.box(-HALF_WIDTH, HALF_WIDTH, 0, 0.005, half - 0.04, half + 0.04, shade(DECK, 0.7), 'T');
  globeLamp(kit, [0, 3.85, half - SPAN], 0.18, [2.2, 1.45, 0.7], CAPITALS + 1.6);
}

function endWall(kit: Kit): void {
  kit.face(GABLE, [], 0, BRICK);
  for (const side of [-1, 1]) {
    const [x0, x1] = side < 0 ? [-HALF_WIDTH, -1.06] : [1.06, HALF_WIDTH];
    kit.box(x0, x1, 0, 0.9, 0, 0.04, STONE, 'FT');
    kit.box(x0, x1, 0.9, 0.9 + FRIEZE_HEIGHT, 0, 0.02, WAVES, 'F');
  }
  recess(kit, 0);
  kit.lamp([0, 3, 1.7], [2.6, 1.8, 1]);
}

export const corridor: GalleryDesign = {
  daylight: {
    ...SUNSET,
    sky: { ...SUNSET.sky, horizon: [2.2, 1.7, 1.35], ground: [1.2, 1.1, 1.15] },
    sun: {
      direction: unit([0.68, 0.6, -0.42]),
      colour: [7, 3.7, 1.5],
      // It fades out before it reaches the pictures.
      veil: ([x, y]) => ease(0.1, 1.3, x + HALF_WIDTH) * (y > 0.05 ? 0.4 : 1),
    },
  },
  view: seascape(2, 19),
  floor: deckFloor(SPAN * 3),
  polishedFloor: false,
  patterns: PATTERNS,
  bayLength: SPAN * 3,
  nearEnd(kit) {
    kit.at([0, 0, -SPAN], Math.PI, () => {
      stretch(kit, 2, false);
      kit.at([0.42 - HALF_WIDTH, 0, -0.3], QUARTER_TURN, () => platformBench(kit, LIVERY));
      kit.at([0.36 - HALF_WIDTH, 0, 1.35], QUARTER_TURN, () => luggagePile(kit, 1));
      kit.at([-HALF_WIDTH, 0, SPAN / 2], QUARTER_TURN, () => lifebuoy(kit, [0, 2, 0.07]));
      kit.at([-HALF_WIDTH, 2, -SPAN / 2], QUARTER_TURN, () => nameboard(kit, 'title', 1.8, 0.42));
    });
    kit.at([0, 0, -SPAN * 2], 0, () => {
      endWall(kit);
      kit.at([0, 4.18, 0], 0, () => clock(kit, 0.3));
      kit.wayOut();
      door(kit);
    });
    kit.entrance(0.3, 3.1, 0.05);
  },
  bay: kit => stretch(kit, 3, true),
  farEnd(kit) {
    endWall(kit);
    kit.at([0, 0, 0.05], 0, () => truss(kit));
    kit.at([0, 3.96, 0.02], 0, () => nameboard(kit, 'title', 2.7, 0.44));
    kit.place(0, PLACE.width);
  },
  ornament(kit, variant) {
    if (variant % 2) {
      kit.at([0, 0, 0.3], 0, () => luggagePile(kit, variant));
      lifebuoy(kit, [0, 1.9, 0.08]);
    } else kit.at([0, 0, 0.4], 0, () => palm(kit, 2.3, LIVERY.iron, variant));
  },
};
