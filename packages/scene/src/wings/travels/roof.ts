// Lattice arches under glass. Each half is built on the left and turned into place.
import {
  rectangle,
  times,
  turned,
  nested,
  UP,
  vary,
  WORLD,
  add,
  type Kit,
  type Material,
  type Profile,
  type Vec3,
} from '../../kit';
import { bracketLamp, column } from './ironwork';
import { CEILING, FINE_BRASS, type Livery } from './materials';
import {
  APOTHEM,
  APSE_Z,
  archAt,
  BAY,
  BAY_CENTRES,
  DOOR_WALL_Z,
  FACET_ANGLE,
  FACETS,
  HALF_WIDTH,
  RIB_LINES,
  SPRING,
} from './plan';

const RIB_DEPTH = 0.5;
const LATTICE_CELLS = 13;
/** The haunches are boarded up to here. */
const GLASS_FROM = 0.27;
const PURLINS = [GLASS_FROM, 0.47, 0.65, 0.83];
export const GLASS_HEIGHT = archAt(GLASS_FROM)[1];

// prettier-ignore
const flange = (inset: number, half: number, thick: number): Profile => [[-inset, -half], [-inset - thick, -half], [-inset - thick, half], [-inset, half]];

function along(
  kit: Kit,
  from: number,
  to: number,
  steps: number,
  profile: Profile,
  iron: Material,
  squeeze = 1,
): void {
  const place = (t: number, offset: number, z: number): Vec3 => {
    const [x, y] = archAt(from + (to - from) * t, -offset);
    return [x * squeeze, y, z];
  };
  kit.sweep(place, steps, profile, iron);
}

function halfRib(kit: Kit, livery: Livery, lamp: boolean, reach = 1): void {
  const { iron, lattice } = livery;
  // Its ends are buried in the flanges, so it is lit from its middle.
  const web = vary(lattice, { single: true });
  along(kit, 0, 1, LATTICE_CELLS, flange(0, 0.06, 0.09), lattice);
  along(kit, 0, 1, LATTICE_CELLS, flange(RIB_DEPTH - 0.07, 0.08, 0.07), lattice);
  for (let cell = 0; cell < LATTICE_CELLS * reach; cell++) {
    const at = (step: number, inset: number) => archAt((cell + step) / LATTICE_CELLS, inset);
    kit.bar(at(0, 0.06), at(1, RIB_DEPTH - 0.04), 0.036, 0.03, web);
    kit.bar(at(0, RIB_DEPTH - 0.04), at(1, 0.06), 0.036, 0.04, web);
  }
  kit.at([-HALF_WIDTH, 0, 0], Math.PI / 2, () => {
    column(kit, 0, 0.27, SPRING - 0.3, iron);
    kit.box(-0.19, 0.19, SPRING - 0.3, SPRING - 0.06, -0.05, 0.5, iron, 'FLRU');
    kit.box(-0.24, 0.24, SPRING - 0.06, SPRING + 0.02, -0.05, 0.58, iron, 'FLRU');
    if (lamp) bracketLamp(kit, 0, 3.3, 0.3, livery);
  });
}

function shed(kit: Kit, livery: Livery): void {
  const { lattice } = livery;
  for (const side of [1, -1]) {
    const [z0, z1] = [APSE_Z * side, DOOR_WALL_Z * side].sort((a, b) => a - b);
    const yaw = side > 0 ? 0 : Math.PI;
    for (const z of RIB_LINES) kit.at([0, 0, z], yaw, () => halfRib(kit, livery, z < 9));
    kit.at([0, 0, 0], yaw, () => {
      // prettier-ignore
      along(kit, 0, GLASS_FROM, 4, [[0, z0], [0, z1]], CEILING);
      for (const t of PURLINS)
        kit.bar(
          archAt(t, 0.03, z0),
          archAt(t, 0.03, z1),
          0.06,
          t > GLASS_FROM ? 0.08 : 0.18,
          lattice,
          UP,
        );
    });
    for (const z of BAY_CENTRES)
      for (const quarter of [-1, 0, 1])
        kit.at([0, 0, z + (quarter * BAY) / 4], yaw, () =>
          along(kit, GLASS_FROM, 1, 7, flange(0, 0.014, 0.04), lattice),
        );
  }
  kit.bar(archAt(1, 0.04, APSE_Z), archAt(1, 0.04, DOOR_WALL_Z), 0.1, 0.1, lattice, UP);
  const edge = archAt(GLASS_FROM)[0] - 0.1;
  // From the apse one looks out over the ends of the boarding.
  for (const side of [-1, 1])
    kit.opening([
      [side * HALF_WIDTH, SPRING, APSE_Z],
      [side * (HALF_WIDTH + 0.2), GLASS_HEIGHT + 0.1, APSE_Z],
      [-side * (edge + 0.2), GLASS_HEIGHT + 0.1, APSE_Z],
    ]);
  kit.opening(
    rectangle(edge, -edge, APSE_Z, DOOR_WALL_Z + 0.1).map(([x, z]) => [x, GLASS_HEIGHT, z]),
  );
}

function halfDome(kit: Kit, livery: Livery): void {
  const { lattice } = livery;
  const round = (rib: number, point: Vec3) =>
    add([0, 0, APSE_Z], turned(nested(WORLD, [0, 0, 0], -rib * FACET_ANGLE), point));
  for (let facet = 0; facet < FACETS; facet++) {
    if (facet)
      kit.at([0, 0, APSE_Z], -facet * FACET_ANGLE, () =>
        halfRib(kit, livery, facet % 3 === 2, 0.8),
      );
    kit.at([0, 0, APSE_Z], -(facet + 0.5) * FACET_ANGLE, () =>
      along(kit, 0, PURLINS[3], 9, flange(0, 0.016, 0.04), lattice, APOTHEM / HALF_WIDTH),
    );
    for (const t of PURLINS)
      kit.bar(
        round(facet, archAt(t, 0.03)),
        round(facet + 1, archAt(t, 0.03)),
        0.05,
        0.06,
        lattice,
        UP,
      );
  }
  const [, apex] = archAt(1);
  // prettier-ignore
  kit.lathe(0, APSE_Z, [[0, apex - 0.85], [0.12, apex - 0.72], [0.34, apex - 0.6], [0.38, apex - 0.48]], FINE_BRASS, 12, true);
  kit.opening(times(FACETS + 1, rib => round(rib, [-HALF_WIDTH - 0.2, GLASS_HEIGHT, 0])));
}

export function roof(kit: Kit, livery: Livery): void {
  shed(kit, livery);
  halfDome(kit, livery);
}
