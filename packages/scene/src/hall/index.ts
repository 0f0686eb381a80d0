// The entrance hall: a marble nave at noon, under a blue and gold vault.
import type { HallDesign } from '../kit';
import { apse } from './apse';
import { newDoor, ornament } from './fittings';
import { GARDENS, NOON } from './gardens';
import { bay, vestibule } from './nave';
import { floor, patterns } from './patterns';
import { BAY } from './plan';

/** As near the first doors as an upright phone allows, if it is to show both. */
const ENTRANCE_Z = 6.77;

export const hall: HallDesign = {
  daylight: NOON,
  view: GARDENS,
  floor,
  polishedFloor: true,
  patterns,
  bayLength: BAY,
  nearEnd(kit) {
    vestibule(kit);
    kit.entrance(0, ENTRANCE_Z, 0);
  },
  bay,
  farEnd: apse,
  ornament,
  newDoor,
};
