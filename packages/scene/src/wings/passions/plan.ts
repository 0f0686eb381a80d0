// The horseshoe: a ring of flat bays from the door round to the proscenium, mirrored about x = 0.
import { add, mix, type Kit, type Material, type Profile, type Vec3 } from '../../kit';

export const SLOT_PITCH = 1.11;
const PIERS = 0.42;
const DOOR_BAY = 3.5;
const DOOR_Z = 11;
/** The bays of one side from the door on: how many slots each has, and its heading in degrees. */
// prettier-ignore
const SIDE = [[2, 26], [3, 54], [3, 78], [3, 90], [3, 96], [3, 102], [3, 109]];

/** Heights. */
export const LEVEL = { soffit: 3.12, rail: 4.1, architrave: 6.05, cornice: 6.75, crown: 9.9 };
export const STAGE = { z: -0.6, radius: 2.3, height: 0.44 };

export interface Bay {
  /** The middle of its wall, and the turn that faces it into the room. */
  origin: Vec3;
  yaw: number;
  half: number;
  slots: number;
  /** How much shorter a moulding is at the left and right end, for each metre that it stands out. */
  mitres: [number, number];
}

function layOut(): Bay[] {
  const left: Omit<Bay, 'mitres'>[] = [];
  let corner: Vec3 = [-DOOR_BAY / 2, 0, DOOR_Z];
  for (const [slots, degrees] of SIDE) {
    const [heading, width] = [(degrees * Math.PI) / 180, slots * SLOT_PITCH + PIERS];
    const next = add(corner, [-Math.cos(heading), 0, -Math.sin(heading)], width);
    left.push({ origin: mix(corner, next, 0.5), yaw: Math.PI - heading, half: width / 2, slots });
    corner = next;
  }
  const right = left.map(bay => ({
    ...bay,
    origin: add(bay.origin, [-2 * bay.origin[0], 0, 0]),
    yaw: -bay.yaw,
  }));
  const ring: typeof left = [
    { origin: [0, 0, DOOR_Z], yaw: Math.PI, half: DOOR_BAY / 2, slots: 0 },
    ...left,
    { origin: [0, 0, corner[2]], yaw: 0, half: -corner[0], slots: 0 },
    ...right.reverse(),
  ];
  const mitre = (a: number, b: number) => {
    const [from, to] = [ring[(a + ring.length) % ring.length], ring[b % ring.length]];
    const turn = from.yaw - to.yaw;
    // Mouldings run on into the proscenium's wall, which has few of its own to meet them.
    return from.yaw && to.yaw ? Math.tan(turn / 2) : -1 / Math.tan(turn);
  };
  return ring.map((bay, i) => ({ ...bay, mitres: [mitre(i - 1, i), mitre(i, i + 1)] }));
}

/** From the door, each to the right of the last. */
export const BAYS = layOut();
export const [DOORWAY, PROSCENIUM] = [BAYS[0], BAYS[SIDE.length + 1]];

/** GLSL: how far `at` lies inside the horseshoe. */
export const INSIDE_WALLS = BAYS.slice(0, SIDE.length + 2)
  .map(({ origin: [x, , z], yaw }) => {
    const [wall, inward] = [
      [x, z],
      [Math.sin(yaw), Math.cos(yaw)],
    ].map(pair => pair.map(n => n.toFixed(4)));
    return `dot(vec2(-abs(at.x), at.y) - vec2(${wall}), vec2(${inward}))`;
  })
  .reduce((nearest, wall) => `min(${nearest}, ${wall})`);

export type Span = Pick<Bay, 'half' | 'mitres'>;

/** A point of a level moulding, `t` of the way along a bay and `z` out from its wall. */
export const alongBay = ({ half, mitres }: Span, t: number, y: number, z: number): Vec3 =>
  mix([z * mitres[0] - half, y, z], [half - z * mitres[1], y, z], t);

/** A level moulding of [y, z] points, mitred to meet its neighbours. */
export function course(kit: Kit, span: Span, profile: Profile, material: Material): void {
  kit.sweep((t, y, z) => alongBay(span, t, y, z), 1, profile, material);
}
