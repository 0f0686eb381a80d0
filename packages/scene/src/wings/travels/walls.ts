import {
  archOutline,
  LEDGE,
  rectangle,
  SLOT,
  times,
  type Kit,
  type Outline,
  type Profile,
  type Vec2,
} from '../../kit';
import { cupboard } from '../../parts/joinery';
import { pictureLight } from '../../parts/lamps';
import { archedWindow } from '../../parts/windows';
import { door } from './door';
import { hoop } from './ironwork';
import { luggageRack } from './luggage';
import {
  BRICK,
  CORNICE,
  FINE_BRASS,
  RAIL_MOULDING,
  STONE,
  TEAK,
  VOUSSOIRS,
  WAVES,
  type Livery,
} from './materials';
import { FRIEZE_HEIGHT } from './patterns';
import { archAt, BAY, HALF_FACET, HALF_WIDTH, RAIL, SPRING } from './plan';
import { GLASS_HEIGHT } from './roof';

const SLOT_PITCH = 1.1;
const FRIEZE = RAIL + 0.1;
export const SILL = FRIEZE + FRIEZE_HEIGHT + 0.07;
const LUNETTE = { spring: 3.66, radius: 0.38, steps: 10 };
// prettier-ignore
const ARCH_RING: Profile = [[0, -0.16], [0, 0.03], [0.16, 0.03], [0.16, 0]];

const slotsAbout = (x: number, count: number): number[] =>
  times(count, i => x + (i - (count - 1) / 2) * SLOT_PITCH);
const behindBoards = (x: number, half: number): Outline =>
  rectangle(x - half + 0.02, x + half - 0.02, 0.01, SILL - 0.02);

/** Painted boards under a tiled frieze, with a slot for each pitch of their width. */
function pictureBoards(kit: Kit, x: number, count: number, { boards }: Livery): void {
  const [x0, x1] = [x - (count * SLOT_PITCH) / 2, x + (count * SLOT_PITCH) / 2];
  kit.box(x0, x1, LEDGE.height, RAIL, 0, SLOT.wallDepth, boards, 'F');
  for (const edge of [x0, x1])
    kit.box(edge - 0.025, edge + 0.025, 0, SILL - 0.07, 0, 0.09, TEAK, 'FLR');
  kit.run(x0, RAIL, x1, RAIL, RAIL_MOULDING.slice(0, -1), TEAK);
  kit.box(x0, x1, FRIEZE, FRIEZE + FRIEZE_HEIGHT, 0, 0.05, WAVES, 'F');
  kit.box(x0 - 0.05, x1 + 0.05, SILL - 0.07, SILL, 0, 0.12, STONE, 'FLRU');
  for (const at of slotsAbout(x, count)) {
    kit.slot(at, SLOT_PITCH - 0.08);
    pictureLight(kit, at, SLOT.lamp);
  }
}

const lunetteHole = (x: number): Outline =>
  archOutline(x, SILL, LUNETTE.spring, LUNETTE.radius, LUNETTE.steps);

function lunette(kit: Kit, x: number, { lattice }: Livery): void {
  const { spring, radius, steps } = LUNETTE;
  kit.arc(x, spring, radius, radius, ARCH_RING, VOUSSOIRS, steps);
  kit.run(x - radius, SILL, x - radius, spring, ARCH_RING, STONE);
  kit.run(x + radius, spring, x + radius, SILL, ARCH_RING, STONE);
  kit.box(x - 0.012, x + 0.012, SILL, spring + radius, -0.14, -0.11, lattice, 'FLR');
  kit.box(x - radius, x + radius, spring - 0.012, spring + 0.012, -0.14, -0.105, lattice, 'FU');
  kit.opening(
    rectangle(x - radius, x + radius, SILL - 0.02, spring + radius).map(([u, v]) => [u, v, -0.16]),
  );
}

/** One bay of a side wall. `beyond` lengthens it to the left and right, to meet the door wall. */
export function sideBay(kit: Kit, livery: Livery, seed: number, beyond: Vec2): void {
  const [x0, x1] = [-BAY / 2 - beyond[0], BAY / 2 + beyond[1]];
  const half = SLOT_PITCH * 1.5;
  kit.face(rectangle(x0, x1, 0, SPRING + 0.02), slotsAbout(0, 3).map(lunetteHole), 0, BRICK, [
    behindBoards(0, half),
  ]);
  kit.run(x0, SPRING - 0.25, x1, SPRING - 0.25, CORNICE.slice(0, -1), STONE);
  for (const x of slotsAbout(0, 3)) lunette(kit, x, livery);
  pictureBoards(kit, 0, 3, livery);
  luggageRack(kit, -half, half, seed);
}

export function doorWall(kit: Kit, livery: Livery): void {
  const [middle, half] = [3.3, SLOT_PITCH * 2];
  const left = times(11, (i): Vec2 => [archAt(i / 10, -0.1)[0], archAt(i / 10, -0.1)[1]]);
  const right = left
    .slice(0, -1)
    .map(([x, y]): Vec2 => [-x, y])
    .reverse();
  const lunettes = [-middle, middle].flatMap(x => slotsAbout(x, 4));
  const fan = [SPRING + 0.15, SPRING + 0.3, 2.7] as const;
  kit.face(
    [[-HALF_WIDTH - 0.1, 0], ...left, ...right, [HALF_WIDTH + 0.1, 0]],
    [archOutline(0, ...fan, 24), ...lunettes.map(lunetteHole)],
    0,
    BRICK,
    [behindBoards(-middle, half), behindBoards(middle, half)],
  );
  archedWindow(kit, 0, ...fan, { reveal: STONE, bars: livery.iron, columns: 1, rows: 1 }, 24);
  // prettier-ignore
  kit.arch(0, SPRING, fan[1], fan[2], [[0, 0], [0, 0.06], [0.24, 0.06], [0.3, 0.12], [0.3, 0]], STONE, 24);
  kit.run(-HALF_WIDTH, SPRING - 0.25, HALF_WIDTH, SPRING - 0.25, CORNICE, STONE);
  for (const x of lunettes) lunette(kit, x, livery);
  for (const x of [-middle, middle]) {
    pictureBoards(kit, x, 4, livery);
    cupboard(kit, x - half, x + half, TEAK);
  }
  kit.wayOut();
  door(kit);
  kit.lamp([0, 3.4, 1.6], [2.6, 1.8, 1]);
}

const TRANSOM = SILL;

/** The glass of one side of the apse from `sill` up, with a fanlight under the ring beam. */
function glazing(kit: Kit, sill: number, { iron, lattice }: Livery): void {
  const radius = HALF_FACET - 0.17;
  kit.box(-HALF_FACET, HALF_FACET, SPRING - 0.26, SPRING, -0.08, 0.08, iron, 'FUB');
  kit.box(-HALF_FACET, HALF_FACET, SPRING - 0.15, SPRING - 0.11, 0.08, 0.09, FINE_BRASS, 'F');
  for (const x of [-HALF_FACET, HALF_FACET])
    kit.bar([x, sill, 0], [x, SPRING, 0], 0.1, 0.1, lattice);
  hoop(kit, [0, TRANSOM, 0], radius, 0.06, lattice, 20, 1);
  hoop(kit, [0, TRANSOM, 0], radius * 0.36, 0.04, lattice, 10, 1);
  for (let spoke = 1; spoke < 6; spoke++) {
    const [dx, dy] = [
      Math.cos((spoke * Math.PI) / 6) * radius,
      Math.sin((spoke * Math.PI) / 6) * radius,
    ];
    kit.bar([dx * 0.36, TRANSOM + dy * 0.36, 0], [dx, TRANSOM + dy, 0], 0.026, 0.03, lattice);
  }
  for (const side of [-1, 1])
    hoop(kit, [side * (HALF_FACET - 0.25), SPRING - 0.46, 0], 0.18, 0.03, lattice, 14);
  kit.opening(
    rectangle(-HALF_FACET - 0.06, HALF_FACET + 0.06, sill - 0.1, GLASS_HEIGHT + 0.1).map(
      ([x, y]) => [x, y, -0.1],
    ),
  );
}

export function pictureFacet(kit: Kit, livery: Livery): void {
  kit.face(rectangle(-HALF_FACET - 0.02, HALF_FACET + 0.02, 0, SILL), [], 0, BRICK, [
    behindBoards(0, SLOT_PITCH),
  ]);
  pictureBoards(kit, 0, 2, livery);
  cupboard(kit, -SLOT_PITCH, SLOT_PITCH, TEAK);
  glazing(kit, SILL, livery);
}

export function seaFacet(kit: Kit, livery: Livery): void {
  const { lattice } = livery;
  const kerb = 0.2;
  kit.box(-HALF_FACET - 0.03, HALF_FACET + 0.03, 0, kerb, -0.4, 0.1, STONE, 'FT');
  for (const y of [kerb + 0.03, 0.95, TRANSOM])
    kit.bar([-HALF_FACET, y, 0], [HALF_FACET, y, 0], y === 0.95 ? 0.03 : 0.07, 0.06, lattice);
  for (const x of [-0.42, 0.42]) kit.bar([x, kerb, 0], [x, TRANSOM, 0], 0.032, 0.05, lattice);
  glazing(kit, kerb, livery);
}
