// A seaside terminus at sunset: brick, lattice arches under glass, and an apse over the sea.
import {
  ease,
  lerp,
  material,
  QUARTER_TURN,
  unit,
  UP,
  type Kit,
  type RoomDesign,
  type Vec3,
} from '../../kit';
import { MARBLE_FLOOR } from './floors';
import { palm, platformBench, telescope, trolley } from './furniture';
import { globe } from './globe';
import { KEEPSAKES } from './keepsakes';
import { luggagePile } from './luggage';
import { FINE_BRASS, LIVERIES, type Livery } from './materials';
import { seascape, SUNSET } from './outdoors';
import { PATTERNS } from './patterns';
import {
  APOTHEM,
  APSE_Z,
  archAt,
  BAY_CENTRES,
  DOOR_WALL_Z,
  FACETS,
  GLOBE_Z,
  HALF_WIDTH,
  onFacet,
  RIB_LINES,
} from './plan';
import { roof } from './roof';
import { bothWays, clock, nameboard } from './signs';
import { doorWall, pictureFacet, seaFacet, sideBay, SILL } from './walls';

const SUN = unit([0.12, 0.39, -0.91]);
const MARBLE = material(0x9d988e, 'plaster', { texel: 0.07 });
/** The first slots are in this bay of the left wall, where they are seen from the entrance. */
const FIRST_BAY = 2;

/** It narrows with the apse, since a corner would show outside the glass. */
function floor(kit: Kit): void {
  const place = (u: number, v: number): Vec3 => {
    const z = lerp(DOOR_WALL_Z, APSE_Z - APOTHEM - 0.1, v);
    const round = Math.sqrt((HALF_WIDTH + 0.25) ** 2 - Math.max(0, APSE_Z - z) ** 2);
    return [(2 * u - 1) * Math.min(HALF_WIDTH, round), 0, z];
  };
  kit.within({ layer: 'floor' }, () => kit.patch(place, 10, 18, MARBLE, UP));
}

function walls(kit: Kit, livery: Livery): void {
  const bay = (side: number, i: number) => {
    const toDoorWall = i ? 0 : DOOR_WALL_Z - RIB_LINES[0];
    kit.at([side * HALF_WIDTH, 0, BAY_CENTRES[i]], -side * QUARTER_TURN, () =>
      sideBay(kit, livery, 20 + side * 7 + i, side < 0 ? [toDoorWall, 0] : [0, toDoorWall]),
    );
  };
  for (let i = FIRST_BAY; i < BAY_CENTRES.length; i++) bay(-1, i);
  for (let facet = 0; facet < FACETS; facet++)
    onFacet(kit, facet, () =>
      (facet >= 2 && facet < FACETS - 2 ? seaFacet : pictureFacet)(kit, livery),
    );
  for (let i = BAY_CENTRES.length - 1; i >= 0; i--) bay(1, i);
  kit.at([0, 0, DOOR_WALL_Z], Math.PI, () => doorWall(kit, livery));
  for (let i = 0; i < FIRST_BAY; i++) bay(-1, i);
}

/** Hangs in the mouth of the apse, with the room's name under it. */
function stationClock(kit: Kit): void {
  const [dial, board, radius] = [6.3, 4.98, 0.8];
  bothWays(kit, [0, dial, APSE_Z], 0, () => clock(kit, radius));
  bothWays(kit, [0, board, APSE_Z], 0, () => nameboard(kit, 'title', 3.9, 0.66));
  kit.rod([0, dial + radius, APSE_Z], [0, archAt(1, 0.5)[1], APSE_Z], 0.035, FINE_BRASS);
  const [x, y] = archAt(0.8, 0.5);
  for (const side of [-1, 1])
    kit.rod([side * x, board + 0.35, APSE_Z], [side * x, y, APSE_Z], 0.016, FINE_BRASS, 4);
}

function furniture(kit: Kit, livery: Livery): void {
  kit.at([-2.3, 0, 3.9], QUARTER_TURN, () => platformBench(kit, livery));
  kit.at([-2.25, 0, 2.3], QUARTER_TURN - 0.25, () => luggagePile(kit, 0));
  kit.at([2.55, 0, 2.9], -1.05, () => trolley(kit, livery));
  kit.at([-0.5, 0, -7.4], Math.PI, () => platformBench(kit, livery));
  kit.at([-0.75, 0, -9.8], 0.7, () => telescope(kit));
  for (const side of [-1, 1])
    kit.at([side * 2.72, 0, -9.55], 0, () => palm(kit, 2.4, livery.iron, 3 + side));
}

/** A golden path down the floor, which fades to the sides and towards the door. None falls on the pictures. */
function veil([x, y, z]: Vec3): number {
  if (y > SILL) return 0.11 * ease(SILL, SILL + 0.9, y);
  if (Math.abs(x) > HALF_WIDTH - 0.5 || z > DOOR_WALL_Z - 0.5) return 0;
  if (y > 0.05) return 0.13;
  const offPath = Math.abs(x - (SUN[0] / SUN[2]) * (z - APSE_Z + APOTHEM));
  return lerp(1, 0.08, ease(2.6, 4.6, offPath)) * lerp(1, 0.12, ease(2, 9.5, z));
}

export const room: RoomDesign = {
  daylight: {
    ...SUNSET,
    sun: {
      direction: SUN,
      colour: [15, 7.6, 2.2],
      veil,
    },
  },
  view: seascape(3, 3.4),
  floor: MARBLE_FLOOR,
  polishedFloor: true,
  patterns: PATTERNS,
  dressings: LIVERIES.length,
  build(kit, dressing) {
    const livery = LIVERIES[dressing];
    floor(kit);
    walls(kit, livery);
    roof(kit, livery);
    stationClock(kit);
    kit.at([0, 0, GLOBE_Z], 0, () => kit.centrepiece(1.1, 0.25, () => globe(kit)));
    kit.within({ layer: 'centrepiece' }, () => furniture(kit, livery));
    kit.unbaked([0, 5, 1], () => KEEPSAKES[dressing](kit));
    // The sun is behind the globe and passes over the luggage, so both get some light from nowhere.
    kit.lamp([0.3, 2.8, GLOBE_Z + 3], [2, 1.6, 1.1]);
    for (const z of [...BAY_CENTRES, APSE_Z - 2])
      for (const x of [-4.3, 4.3]) kit.lamp([x, 1.3, z], [0.5, 0.36, 0.2]);
    for (const x of [-3, 0, 3]) kit.lamp([x, 1.5, DOOR_WALL_Z - 1.8], [0.8, 0.58, 0.32]);
    kit.entrance(1.5, 8.2, 0.2);
  },
};
