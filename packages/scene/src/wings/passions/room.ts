// A little horseshoe theatre at night, with the memories where the stalls would be.
import { rectangle, unit, type Kit, type RoomDesign } from '../../kit';
import { box, pictureWall, pier } from './boxes';
import { chequer } from './chequer';
import { domeHeight, gore, rose } from './dome';
import { door } from './door';
import { flowerStand } from './flowers';
import { INSTRUMENTS } from './instruments';
import { candlelight, chandelier, sconce } from './lights';
import { DRESSINGS, MARBLE, type Dressing } from './materials';
import { lakeView, MOONLIGHT, NIGHT } from './night';
import { PATTERNS } from './patterns';
import { BAYS, DOORWAY, INSIDE_WALLS, LEVEL, PROSCENIUM, STAGE, type Bay } from './plan';
import { proscenium, RECESS_DEPTH } from './proscenium';
import { stage } from './stage';

/** The nearest bay that an upright phone shows from the entrance. */
const FIRST_BAY = 5;
const HALF_WIDTH = Math.max(...BAYS.map(({ origin }) => origin[0]));

/** The chequer follows the walls, runs on up to the windows, and leaves a ring round the stage. */
const INLAY = `min(
  max(${INSIDE_WALLS} - .95, -boxDistance(at - vec2(0., ${PROSCENIUM.origin[2]}), vec2(3.1, ${RECESS_DEPTH} + .5))),
  distance(at, vec2(0., ${STAGE.z})) - 3.4)`;

/** Ivory rays in that ring. */
const RAYS = /* glsl */ `
  vec2 fromStage = at - vec2(0., ${STAGE.z});
  look.colour = mix(look.colour, ivory, inside(starDistance(fromStage, 3.12, 32., .74), blur));`;

function doorWall(kit: Kit, { wall }: Dressing): void {
  kit.face(rectangle(-DOORWAY.half, DOORWAY.half, 0, LEVEL.soffit + 0.02), [], 0, wall);
  kit.wayOut();
  door(kit);
  for (const x of [-1.25, 1.25]) sconce(kit, [x, 1.95, 0.02], 0.3);
  kit.lamp([0, 2.1, 2], [1.8, 1.45, 1]);
}

function wallOf(kit: Kit, bay: Bay, dressing: Dressing): void {
  gore(kit, bay);
  if (bay === PROSCENIUM) return proscenium(kit, dressing);
  if (bay === DOORWAY) doorWall(kit, dressing);
  else pictureWall(kit, bay, dressing);
  box(kit, bay, dressing);
  if (bay.mitres[0] > 0) pier(kit, bay);
}

function chandeliers(kit: Kit): void {
  chandelier(kit, [0, 5.45, 0], { radius: 1.1, arms: 16, ceiling: LEVEL.crown, strength: 8 });
  for (const x of [-3.5, 3.5])
    for (const z of [-4.2, 5])
      chandelier(kit, [x, 5.7, z], {
        radius: 0.58,
        arms: 8,
        ceiling: domeHeight(0.5),
        strength: 3.4,
      });
}

export const room: RoomDesign = {
  daylight: {
    ...NIGHT,
    sun: {
      direction: unit([0.3, 0.36, -0.88]),
      colour: MOONLIGHT,
      veil: ([, y]) => (y < 0.9 ? 1 : 0),
    },
  },
  view: lakeView(0.5455),
  floor: chequer(INLAY, RAYS),
  polishedFloor: true,
  patterns: PATTERNS,
  dressings: DRESSINGS.length,
  build(kit, index) {
    const dressing = DRESSINGS[index];
    const [back, front] = [PROSCENIUM.origin[2] - RECESS_DEPTH, DOORWAY.origin[2]];
    kit.floor(-HALF_WIDTH, HALF_WIDTH, back, front, MARBLE);
    for (const bay of [...BAYS.slice(FIRST_BAY), ...BAYS.slice(0, FIRST_BAY)])
      kit.at(bay.origin, bay.yaw, () => wallOf(kit, bay, dressing));
    rose(kit);
    for (const x of [-2.75, 2.75]) {
      kit.at([x, 0, PROSCENIUM.origin[2] + 0.05], 0, () =>
        kit.unbaked([0, 1.5, 0.5], () => flowerStand(kit, dressing.flowers, 3 + x)),
      );
    }
    kit.at([0, 0, STAGE.z], 0, () =>
      kit.centrepiece(STAGE.radius, STAGE.height, () => {
        stage(kit, dressing, INSTRUMENTS[index]);
        chandeliers(kit);
        // Keeps the floor bright where one comes in.
        kit.lamp([0, 2.8, 6.4], candlelight(2.3));
      }),
    );
    // Off the axis, so that the piano does not hide the moon.
    kit.entrance(-1.6, 9, 0.085);
  },
};
