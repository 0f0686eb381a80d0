import {
  add,
  clamp,
  ease,
  length,
  shortestTurn,
  toLocal,
  toWorld,
  type Frame,
  type Vec2,
  type Vec3,
} from '../kit/maths';
import type { Arrival, Pose, Stop } from '../protocol';
import type { Lens } from '../render/lens';
import type { Building } from '../space/building';
import type { Plan } from '../space/plan';
import { distanceAlong, isSameStop, listStations, type Station } from '../space/stations';
import { CELL, type FloorMap } from './floor-map';
import { WALKING_RISE, yawTowards } from './glide';
import { apart, route, slide } from './routes';

export type Target = { station: Station } | { point: Vec2 };

const AT_THE_DOOR = 1.5;
/** In a corner one cannot stand squarely before a slot. */
const SIDESTEPS = [0, 0.15, -0.15, 0.3, -0.3];
const FURTHEST_TAP = 26;
/** Shifts a memory up the screen, clear of the controls below. */
const CLOSE_RISE = -0.02;

const onPlan = ([x, , z]: Vec3): Vec2 => [x, z];
const yawInto = ({ sin, cos }: Frame): number => Math.atan2(sin, cos);

/**
 * A space as somewhere to walk: its floor and its stops. Positions are in the whole space, of which
 * a long gallery has only a stretch built, from `firstBay`.
 */
export class Ground {
  readonly stations: Station[];
  firstBay = 0;

  constructor(
    private readonly plan: Plan,
    private readonly building: Building,
    private readonly floor: FloorMap,
  ) {
    this.stations = listStations(plan, building);
  }

  /** Added to a z in the space, it gives the z in the building. */
  get shift(): number {
    return this.firstBay * (this.building.bays?.length ?? 0);
  }

  /** Keeps the visitor in the middle of the built stretch. True if that moved. */
  follow({ z }: Pose): boolean {
    const { bays } = this.building;
    if (!bays || !this.plan.gallery) return false;
    const before = this.firstBay;
    this.firstBay = clamp(
      Math.floor(-z / bays.length) - (bays.count >> 1),
      0,
      this.plan.gallery.bays - bays.count,
    );
    return this.firstBay !== before;
  }

  isBuilt({ frame }: Station): boolean {
    const z = frame.origin[2] + this.shift;
    return (
      !this.building.bays || (z >= this.building.bounds.min[2] - 0.01 && (z <= 0 || !this.firstBay))
    );
  }

  stationOf(stop: Stop): Station | undefined {
    return this.stations.find(station => isSameStop(station.stop, stop));
  }

  slide(from: Pose, by: Vec2): Vec2 {
    return this.fromBuilding(slide(this.floor, this.inBuilding([from.x, from.z]), by));
  }

  route(from: Pose, to: Vec2): Vec2[] {
    return route(this.floor, this.inBuilding([from.x, from.z]), this.inBuilding(to)).map(point =>
      this.fromBuilding(point),
    );
  }

  /** Facing a station, from as near `standOff` as the floor allows. It must be built. */
  poseBefore({ frame, stop, standOff: usual }: Station, standOff = usual): Pose {
    const before = (aside: number, metres: number) =>
      this.inBuilding(onPlan(toWorld(frame, [aside, 0, metres])));
    const openAt = (metres: number) =>
      SIDESTEPS.map(aside => before(aside, metres)).find(point => this.floor.isOpen(point));
    let metres = standOff;
    while (metres > 1 && !openAt(metres)) metres -= CELL;
    const [x, z] = this.fromBuilding(openAt(metres) ?? this.floor.nearestOpen(before(0, metres)));
    return {
      x,
      z,
      yaw: yawTowards([x, z], onPlan(frame.origin)),
      rise: stop.kind === 'door' ? WALKING_RISE : CLOSE_RISE,
      zoom: ease(0.6, 1, metres / usual),
    };
  }

  poseAtDoor(station: Station): Pose {
    return this.poseBefore(station, AT_THE_DOOR);
  }

  /** Also moves the built stretch there. An arrival that is no longer possible leads to the entrance. */
  arrive(arrival: Arrival): Pose {
    const entrance = { ...this.building.kit.start, rise: WALKING_RISE, zoom: 0 };
    const station =
      arrival.at === 'stop'
        ? this.stationOf(arrival.stop)
        : arrival.at === 'door'
        ? this.stationOf({ kind: 'door', id: arrival.id })
        : undefined;
    const fromWayOut = arrival.at === 'door' && station?.frame === this.building.kit.exit;
    if (arrival.at === 'pose' && Object.values(arrival.pose).every(Number.isFinite)) {
      this.follow(arrival.pose);
      const stood: Vec2 = [arrival.pose.x, arrival.pose.z];
      const [x, z] = this.fromBuilding(this.floor.nearestOpen(this.inBuilding(stood)));
      // One who has slid along a wall stands just off the open cells.
      return apart(stood, [x, z]) < 2 * CELL ? arrival.pose : { ...arrival.pose, x, z };
    }
    this.follow({ ...entrance, z: station && !fromWayOut ? station.frame.origin[2] : entrance.z });
    if (!station || fromWayOut) return entrance;
    if (arrival.at === 'stop') return this.poseBefore(station);
    // Out of a side door, one looks down the longer part of the gallery.
    const pose = this.poseAtDoor(station);
    const { min } = this.building.bounds;
    const onwards = pose.z + this.shift > min[2] / 2 ? -1 : 1;
    return { ...pose, yaw: yawTowards([pose.x, pose.z], [0, pose.z + onwards * 6]) };
  }

  /** What the visitor stands before and looks at, within `reach` beyond its usual distance. */
  faced(pose: Pose, reach = 1.2): Station | null {
    let best: Station | null = null;
    let straightest = Infinity;
    for (const station of this.stations) {
      const [x, , z] = toLocal(station.frame, [pose.x, 0, pose.z]);
      const askew = shortestTurn(pose.yaw - yawInto(station.frame));
      const miss = Math.abs(x - Math.tan(askew) * z);
      const looksAtIt =
        z > 0 &&
        z < station.standOff + reach &&
        Math.abs(askew) < 0.8 &&
        miss < station.halfWidth + 0.15;
      if (looksAtIt && miss + z < straightest) [best, straightest] = [station, miss + z];
    }
    return best;
  }

  nearestDoor(pose: Pose): { station: Station; metres: number } | undefined {
    const doors = this.stations.filter(({ stop }) => stop.kind === 'door');
    return doors
      .map(station => ({ station, metres: apart(onPlan(station.frame.origin), [pose.x, pose.z]) }))
      .sort((a, b) => a.metres - b.metres)[0];
  }

  /** The exhibit or door after or before `from`; from nowhere in particular, the nearest. */
  neighbour(from: Station | null, pose: Pose, by: 1 | -1): Station | undefined {
    const { stations } = this;
    const worthAStop = (station: Station) => station.stop.kind !== 'vacancy';
    if (!from) {
      const metres = ({ frame }: Station) =>
        apart(onPlan(frame.origin), [pose.x, pose.z]) +
        (frame === this.building.kit.exit && by > 0 ? 1000 : 0);
      return stations.filter(worthAStop).sort((a, b) => metres(a) - metres(b))[0];
    }
    const start = stations.findIndex(station => isSameStop(station.stop, from.stop));
    return stations
      .map((_, step) => stations[(start + by * (step + 1) + stations.length * 2) % stations.length])
      .find(worthAStop);
  }

  /** What lies under a point of the screen: a station, or else somewhere to walk towards. */
  pick(lens: Lens, x: number, y: number): Target {
    const ray = lens.rayThrough(x, y);
    const stride = CELL / 2 / length(ray);
    let blockedAt = stride;
    const reached = (t: number) => add(lens.eye, ray, t);
    while (
      blockedAt < FURTHEST_TAP &&
      reached(blockedAt)[1] > this.floor.height(this.inBuilding(onPlan(reached(blockedAt))))
    )
      blockedAt += stride;

    let best: Target = { point: onPlan(reached(blockedAt)) };
    // An exhibit stands on its ledge, or behind a pilaster's corner, so a near miss still counts.
    let nearest = blockedAt * length(ray) + 0.7;
    for (const station of this.stations) {
      const away = distanceAlong(lens.eye, ray, station);
      if (away < nearest && this.isBuilt(station)) [best, nearest] = [{ station }, away];
    }
    return best;
  }

  private inBuilding([x, z]: Vec2): Vec2 {
    return [x, z + this.shift];
  }

  private fromBuilding([x, z]: Vec2): Vec2 {
    return [x, z - this.shift];
  }
}
