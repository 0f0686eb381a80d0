// A wide train shed of four bays, which ends in a seven-sided apse over the sea.
import { QUARTER_TURN, times, type Kit, type Vec3 } from '../../kit';

export const HALF_WIDTH = 6;
export const BAY = 3.75;
export const APSE_Z = -5;
export const DOOR_WALL_Z = 10.4;
/** From the door wall to the apse. */
export const RIB_LINES = times(5, i => APSE_Z + (4 - i) * BAY);
export const BAY_CENTRES = RIB_LINES.slice(1).map(z => z + BAY / 2);

export const FACETS = 7;
export const FACET_ANGLE = Math.PI / FACETS;
export const HALF_FACET = HALF_WIDTH * Math.sin(FACET_ANGLE / 2);
export const APOTHEM = HALF_WIDTH * Math.cos(FACET_ANGLE / 2);

export const RAIL = 2.76;
export const SPRING = 4.6;
export const RISE = 4;
export const GLOBE_Z = -0.9;

/** How much of the rise goes into the arch's point. */
const POINTEDNESS = 0.24;

/** On the left half of the roof's arch: `t` runs from the springing to the apex. */
export function archAt(t: number, inset = 0, z = 0): Vec3 {
  const [cos, sin] = [Math.cos(t * QUARTER_TURN), Math.sin(t * QUARTER_TURN)];
  const height = (1 - POINTEDNESS) * sin + POINTEDNESS * (1 - cos);
  return [-(HALF_WIDTH - inset) * cos, SPRING + (RISE - inset) * height, z];
}

/** Builds on one side of the apse, counted from the left. */
export function onFacet(kit: Kit, facet: number, build: () => void): void {
  const angle = (facet + 0.5) * FACET_ANGLE;
  const middle: Vec3 = [-APOTHEM * Math.cos(angle), 0, APSE_Z - APOTHEM * Math.sin(angle)];
  kit.at(middle, QUARTER_TURN - angle, build);
}
