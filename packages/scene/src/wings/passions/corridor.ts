// The foyer promenade: a plum runner under a chain of starry domes, with the terrace along one side.
import {
  archOutline,
  PLACE,
  QUARTER_TURN,
  rectangle,
  times,
  unit,
  type GalleryDesign,
  type Kit,
  type Outline,
  type Vec2,
} from '../../kit';
import { archedWindow } from '../../parts/windows';
import { chequer, TILE_DIAGONAL } from './chequer';
import { door } from './door';
import { drapes, swags } from './drapes';
import { flowerStand } from './flowers';
import { bead, pilaster, starOutline } from './joinery';
import { candlelight, chandelier, sconce } from './lights';
import {
  DRESSINGS,
  FILLET,
  GILT,
  GILT_INK,
  IVORY,
  IVORY_TRIM,
  LEAF,
  MARBLE,
  MIDNIGHT,
} from './materials';
import { lakeView, MOONLIGHT, NIGHT } from './night';
import { PATTERNS } from './patterns';
import { course } from './plan';
import { chair } from './seats';
import { crossArch, CROWN, HALF_WIDTH, lunette, sailDome, SPRING } from './vault';

const HALF_BAY = TILE_DIAGONAL * 2.5;
const HALF_VESTIBULE = TILE_DIAGONAL * 2;
const PLACE_X = 1.2;
/** With its bead, a panel is just hidden by a door. */
const PANEL = { half: PLACE.width / 2 - 0.035, foot: 0.5, top: PLACE.height - 0.05 };
const WINDOW = { sill: 0.16, spring: 2.4, radius: 0.8 };
const [PLUM] = DRESSINGS;

const RUNNER = /* glsl */ `
  float fromEdge = .82 - abs(at.x), onRunner = inside(-fromEdge, blur);
  vec2 motif = vec2(at.x, gridDistance(at.y, DIAGONAL * 1.25));
  float thread = line(abs(fromEdge - .09), .022, blur) + line(abs(fromEdge - .17), .007, blur);
  thread += inside(starDistance(motif, .17, 8., .42), blur) + line(abs(length(motif) - .24), .006, blur);
  vec3 wool = mix(srgb(0x50303e), GOLD * .7, thread) * (.85 + .3 * noise(scale * 6.).g);
  look.colour = mix(look.colour, wool, onRunner);
  look.gloss *= 1. - onRunner;`;

const panelAt = (x: number): Outline =>
  rectangle(x - PANEL.half, x + PANEL.half, PANEL.foot, PANEL.top);

/** An ivory wall with velvet panels and French windows about the given centres. */
function wall(kit: Kit, half: number, panels: number[], windows: number[] = []): void {
  const { sill, spring, radius } = WINDOW;
  const holes = [
    ...panels.map(panelAt),
    ...windows.map(x => archOutline(x, sill, spring, radius, 10)),
  ];
  const span = { half, mitres: [0, 0] as [number, number] };
  kit.face(rectangle(-half, half, 0, SPRING), holes, 0, IVORY);
  // prettier-ignore
  course(kit, span, [[0, 0.02], [0.14, 0.02], [0.15, 0]], MIDNIGHT);
  // prettier-ignore
  course(kit, span, [[SPRING - 0.26, 0], [SPRING - 0.23, 0.04], [SPRING - 0.19, 0.04]], GILT);
  // prettier-ignore
  course(kit, span, [[SPRING - 0.19, 0.04], [SPRING - 0.1, 0.06], [SPRING - 0.04, 0.14], [SPRING, 0.14], [SPRING, 0]], IVORY_TRIM);
  lunette(kit, half);
  for (const x of panels) {
    kit.face(panelAt(x), [], 0, PLUM.wall);
    kit.border(x - PANEL.half, x + PANEL.half, PANEL.foot, PANEL.top, bead(0, 0.035), FILLET);
  }
  for (const x of windows) {
    archedWindow(
      kit,
      x,
      sill,
      spring,
      radius,
      { reveal: IVORY_TRIM, bars: IVORY, columns: 2, rows: 3, depth: 0.16 },
      10,
    );
    kit.at([x, 0, 0], 0, () => {
      const top = SPRING - 0.26;
      drapes(
        kit,
        { half: 1.06, top, tie: 1.1, bottom: 0.01, width: 0.62, gathered: 0.24, z: 0.05, folds: 4 },
        PLUM.curtain,
      );
      swags(kit, { half: 1.08, count: 2, drop: 0.46, z: 0.08 }, () => top, PLUM.curtain);
    });
  }
}

/** A door's wall, between curtains and roses. */
function endWall(kit: Kit): void {
  wall(kit, HALF_WIDTH, [0]);
  const pair = {
    half: 2.2,
    top: SPRING - 0.26,
    tie: 1.1,
    bottom: 0.01,
    width: 1.1,
    gathered: 0.36,
  };
  drapes(kit, { ...pair, z: 0.05, folds: 6 }, PLUM.curtain);
  for (const x of [-1.62, 1.62])
    kit.at([x, 0, 0], 0, () =>
      swags(kit, { half: 0.6, count: 1, drop: 0.42, z: 0.08 }, () => pair.top, PLUM.curtain),
    );
  for (const x of [-1.4, 1.4]) kit.at([x, 0, 0.36], 0, () => flowerStand(kit, PLUM.flowers, 2 + x));
}

/** In gold, on the panel about x = 0. */
function moonAndStars(kit: Kit): void {
  const limb = (bulge: number) =>
    times(
      13,
      (i): Vec2 => [
        0.1 - bulge * Math.sin((i / 12) * Math.PI),
        2.1 + 0.5 * Math.cos((i / 12) * Math.PI),
      ],
    );
  kit.face([...limb(0.56), ...limb(0.3).slice(1, -1).reverse()], [], 0.012, LEAF);
  // prettier-ignore
  for (const [x, y, radius] of [[0.22, 2.1, 0.17], [0.55, 2.5, 0.09], [0.52, 1.72, 0.07], [-0.58, 2.7, 0.06]])
    kit.face(starOutline(x, y, radius), [], 0.012, LEAF);
}

const onLeft = (kit: Kit, build: () => void) => kit.at([-HALF_WIDTH, 0, 0], QUARTER_TURN, build);
const onRight = (kit: Kit, build: () => void) => kit.at([HALF_WIDTH, 0, 0], -QUARTER_TURN, build);

/** An arch on two pilasters, which hides where bays meet. */
function portal(kit: Kit, z: number, lit: boolean): void {
  kit.at([0, 0, z], 0, () => {
    crossArch(kit);
    for (const onSide of [onLeft, onRight]) {
      onSide(kit, () => {
        kit.box(-0.19, 0.19, 0, 0.5, 0, 0.2, MIDNIGHT, 'FLRT');
        pilaster(kit, 0.5, SPRING + 0.01, 0.16);
        if (lit) sconce(kit, [0, 2.62, 0.165], 0.16);
      });
    }
  });
}

function shell(kit: Kit, half: number): void {
  kit.floor(-HALF_WIDTH, HALF_WIDTH, -half, half, MARBLE);
  sailDome(kit, half);
  chandelier(kit, [0, 4, 0], { radius: 0.52, arms: 8, ceiling: CROWN, strength: 3.2 });
  // Fills in low down, so that doors and paintings are well lit.
  kit.lamp([0.3, 2.1, -0.6], candlelight(1.3));
}

export const corridor: GalleryDesign = {
  daylight: {
    ...NIGHT,
    sun: {
      direction: unit([0.8, 0.55, -0.22]),
      colour: MOONLIGHT,
      veil: ([x]) => (x < 0.1 - HALF_WIDTH ? 0 : x < 0.85 ? 0.4 : 0.75),
    },
  },
  view: lakeView(0.86),
  floor: chequer(`${HALF_WIDTH} - abs(at.x) - .4`, RUNNER),
  polishedFloor: true,
  patterns: PATTERNS,
  bayLength: HALF_BAY * 2,
  nearEnd(kit) {
    kit.at([0, 0, -HALF_VESTIBULE * 2], 0, () => {
      endWall(kit);
      kit.wayOut();
      door(kit);
    });
    kit.at([0, 0, -HALF_VESTIBULE], Math.PI, () => {
      shell(kit, HALF_VESTIBULE);
      portal(kit, -HALF_VESTIBULE, true);
      portal(kit, HALF_VESTIBULE, false);
      onRight(kit, () => wall(kit, HALF_VESTIBULE, [], [0]));
      onLeft(kit, () => {
        wall(kit, HALF_VESTIBULE, [0]);
        moonAndStars(kit);
        kit.at([0, 0, 0.38], 0, () => chair(kit, PLUM.plush, 0.7));
      });
    });
    kit.entrance(-0.2, 2.9, -0.03);
  },
  bay(kit) {
    shell(kit, HALF_BAY);
    portal(kit, -HALF_BAY, true);
    onLeft(kit, () => {
      wall(kit, HALF_BAY, [-PLACE_X, PLACE_X]);
      for (const x of [-PLACE_X, PLACE_X]) kit.place(x, PLACE.width);
    });
    onRight(kit, () => {
      wall(kit, HALF_BAY, [-PLACE_X], [PLACE_X]);
      kit.place(-PLACE_X, PLACE.width);
    });
  },
  farEnd(kit) {
    endWall(kit);
    kit.place(0, PLACE.width);
    const [half, foot, top] = [1.5, SPRING - 0.36, SPRING + 0.16];
    kit.box(-half, half, foot, top, 0, 0.17, MIDNIGHT, 'F');
    kit.border(-half, half, foot, top, [...bead(0.17, 0.06), [0.06, 0]], GILT);
    kit.sign('title', [0, (foot + top) / 2, 0.18], half * 2 - 0.1, top - foot - 0.04, GILT_INK);
  },
  ornament(kit, variant) {
    kit.at([0, 0, 0.2], 0, () =>
      flowerStand(kit, DRESSINGS[variant % DRESSINGS.length].flowers, variant),
    );
  },
};
