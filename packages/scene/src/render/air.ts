// Light that is drawn over the building: pools, halos, sun shafts and mist.
import type { Orb, Wash } from '../forms/furnishing';
import { add, dot, lerp, ORIGIN, scaled, seeded, times, unit, type Vec3 } from '../kit/maths';
import { develop } from '../light/film';
import type { Building } from '../space/building';
import { MAX_BUILT_BAYS } from '../space/plan';
import { Quads } from './gpu';

const ORB_HALO = 1.9;
const SHAFT_STREAKS = 8;
/** From the window to the floor. A shaft is dark at both ends. */
const SHAFT_STOPS = [0, 0.12, 0.5, 0.9];

export function washQuads(washes: Wash[]): Quads {
  const quads = new Quads();
  for (const { corners, extent, opening, pool, shadow = 0, spill = ORIGIN } of washes) {
    const [reach, bottom, top] = extent;
    quads.addVaried(corners, corner => ({
      at: [
        corner === 1 || corner === 2 ? reach : -reach,
        (corner < 2 ? bottom : top) - opening.centre,
      ],
      box: [opening.halfWidth, opening.halfHeight],
      spill: [...spill, shadow],
      pool: [pool],
    }));
  }
  return quads;
}

function addHalo(quads: Quads, centre: Vec3, colour: Vec3, radius: number, hole = 0): void {
  quads.add([centre, centre, centre, centre], {
    tint: [...colour, radius],
    facing: [0, 0, 0, hole],
  });
}

function addShafts(quads: Quads, { kit, setting }: Building): void {
  const { sun, haze } = setting.daylight;
  const facing = [...unit([-sun.direction[2], 0, sun.direction[0]]), 0];
  const random = seeded(5);
  for (const { low, high, inward } of kit.windows) {
    if (dot(inward, sun.direction) > -0.5) continue;
    const streaks = times(
      SHAFT_STREAKS + 1,
      i => Math.sin((i / SHAFT_STREAKS) * Math.PI) * (0.45 + 0.55 * random()),
    );
    const vertex = (streak: number, stop: number) => {
      const y = lerp(low[1], high[1], streak / SHAFT_STREAKS);
      const fallen = SHAFT_STOPS[stop] * y;
      const lit =
        stop % (SHAFT_STOPS.length - 1)
          ? streaks[streak] * (1 - fallen / high[1]) * Math.min(1, (y - fallen) / 0.6)
          : 0;
      return {
        position: add(
          [(low[0] + high[0]) / 2, y, (low[2] + high[2]) / 2],
          sun.direction,
          -fallen / sun.direction[1],
        ),
        tint: [...scaled(haze, 0.4 * lit), 0],
        facing,
      };
    };
    for (let streak = 0; streak < SHAFT_STREAKS; streak++) {
      for (let stop = 1; stop < SHAFT_STOPS.length; stop++) {
        const corners = [
          vertex(streak, stop - 1),
          vertex(streak, stop),
          vertex(streak + 1, stop),
          vertex(streak + 1, stop - 1),
        ];
        quads.addVaried(
          corners.map(corner => corner.position),
          i => corners[i],
        );
      }
    }
  }
}

export function glowQuads(building: Building, orbs: Orb[], orbGlow: Vec3): Quads {
  const quads = new Quads();
  for (const { position, colour, haloRadius } of building.kit.lamps) {
    if (haloRadius)
      addHalo(quads, position, scaled(colour, 0.85 / Math.max(...colour)), haloRadius);
  }
  const halo: Vec3 = [2.1 * orbGlow[0] ** 1.6, 2.1 * orbGlow[1] ** 1.6, 2.1 * orbGlow[2] ** 1.6];
  for (const { centre, radius } of orbs)
    addHalo(quads, centre, halo, radius * ORB_HALO, 1 / ORB_HALO);
  addShafts(quads, building);
  return quads;
}

/** The colour on screen of thick haze, from 0 to 1. */
export function hazeColour({ setting }: Building, strength: number): Vec3 {
  const bytes = new Uint8Array(3);
  develop(bytes, 0, ...scaled(setting.daylight.haze, strength * setting.daylight.exposure));
  return [bytes[0] / 255, bytes[1] / 255, bytes[2] / 255];
}

const MIST_SHEETS = 18;

/** Nothing is seen beyond this. */
export const mistReach = ({ bays }: Building): number =>
  ((MAX_BUILT_BAYS >> 1) - 0.1) * (bays?.length ?? 0);

/** Hides the ends of the built stretch of a long gallery. The sheets lie too close on screen to show as bands. */
export function mistQuads(building: Building): Quads {
  const quads = new Quads();
  const { min, max } = building.bounds;
  const opaqueAt = mistReach(building);
  const clear = (sheet: number) => 1 - (sheet / MIST_SHEETS) ** 1.6;
  for (let sheet = 1; sheet <= MIST_SHEETS; sheet++) {
    const alpha = 1 - clear(sheet) / clear(sheet - 1);
    for (const side of [-1, 1]) {
      const z = side * opaqueAt * lerp(0.45, 1, sheet / MIST_SHEETS);
      const [x0, x1] = [min[0] - 0.4, max[0] + 0.4];
      quads.add(
        [
          [x0, 0, z],
          [x1, 0, z],
          [x1, max[1], z],
          [x0, max[1], z],
        ],
        { tint: [...scaled(hazeColour(building, 0.55), alpha), alpha] },
      );
    }
  }
  return quads;
}
