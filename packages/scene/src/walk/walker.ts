import { clamp, lerp, type Vec2 } from '../kit/maths';
import type { Pose, SceneEvent } from '../protocol';
import { isSameStop, type Station } from '../space/stations';
import { Glide, WALKING_RISE, yawTowards } from './glide';
import type { Ground } from './ground';
import { apart } from './routes';

/** From the keys or the joystick, each from -1 to 1. */
export interface Steering {
  ahead: number;
  right: number;
  /** Anticlockwise. */
  turn: number;
}

const METRES_A_SECOND = 1.9;
const RADIANS_A_SECOND = 1.3;
const RISE_RANGE = [-0.35, 0.5];
const WALKS_THROUGH_WITHIN = 1;
const APPROACHES_WITHIN = 5;
/** A tap on a wall ends this far from it, with something still to see. */
const STOPS_SHORT_BY = 0.8;

interface Journey {
  glide: Glide;
  elapsed: number;
  station: Station | null;
  chooses: boolean;
}

export interface WalkerHost {
  emit(event: SceneEvent): void;
  /** The visitor is about to be somewhere else without walking there. */
  beforeJump(): void;
  prefersFades(): boolean;
}

/** The visitor: where they stand, and where they are going. */
export class Walker {
  facing: Station | null = null;
  private journey: Journey | null = null;
  private approached: Station | null = null;
  private atDoor = false;
  private hasLooked = false;

  constructor(public ground: Ground, public pose: Pose, private readonly host: WalkerHost) {}

  get destination(): Pose | undefined {
    return this.journey?.glide.to;
  }

  /** After the space has changed round them, or they have been put somewhere. */
  reground(ground: Ground, pose: Pose): void {
    const heading =
      this.journey?.station && pose === this.pose
        ? ground.stationOf(this.journey.station.stop)
        : null;
    if (this.journey && heading) this.journey.station = heading;
    else this.journey = null;
    this.ground = ground;
    this.pose = pose;
    this.facing = heading ?? ground.faced(pose);
    this.host.emit({ type: 'facing', stop: this.facing?.stop ?? null });
  }

  halt(): void {
    if (!this.journey) return;
    this.journey = null;
    this.face(this.ground.faced(this.pose));
  }

  look(yawBy: number, riseBy: number): void {
    this.hasLooked = true;
    this.journey = null;
    this.pose = {
      ...this.pose,
      yaw: this.pose.yaw + yawBy,
      rise: clamp(this.pose.rise + riseBy, RISE_RANGE[0], RISE_RANGE[1]),
    };
    this.face(this.ground.faced(this.pose));
  }

  walkTo(point: Vec2): void {
    const here: Vec2 = [this.pose.x, this.pose.z];
    const [x, z] = this.ground.route(this.pose, point).slice(-1)[0];
    const yaw = yawTowards(here, point);
    const short = apart([x, z], point) > 0.05 ? Math.min(STOPS_SHORT_BY, apart(here, [x, z])) : 0;
    this.setOut(
      {
        x: x + Math.sin(yaw) * short,
        z: z + Math.cos(yaw) * short,
        yaw,
        rise: WALKING_RISE,
        zoom: 0,
      },
      null,
      false,
    );
  }

  /** With `chooses`, reaching it opens it or goes through it. */
  goTo(station: Station, chooses = false): void {
    const { ground } = this;
    this.approach(station);
    if (ground.isBuilt(station))
      return this.setOut(
        chooses && station.stop.kind === 'door'
          ? ground.poseAtDoor(station)
          : ground.poseBefore(station),
        station,
        chooses,
      );
    this.host.beforeJump();
    this.finish(ground.arrive({ at: 'stop', stop: station.stop }), station, chooses);
  }

  step(by: 1 | -1): void {
    const next = this.ground.neighbour(this.facing, this.pose, by);
    if (next) this.goTo(next);
  }

  /** Moves on by `seconds`. False once there is nothing left to do. */
  advance(seconds: number, { ahead, right, turn }: Steering): boolean {
    if (ahead || right || turn) {
      this.steer(Math.min(seconds, 0.1), { ahead, right, turn });
      return true;
    }
    const { journey, hasLooked } = this;
    this.hasLooked = false;
    if (!journey) return hasLooked;
    journey.elapsed += seconds;
    this.pose = journey.glide.poseAt(journey.elapsed / journey.glide.seconds);
    if (journey.elapsed >= journey.glide.seconds)
      this.finish(this.pose, journey.station, journey.chooses);
    return true;
  }

  private steer(seconds: number, { ahead, right, turn }: Steering): void {
    const { pose, ground } = this;
    const yaw = pose.yaw + turn * RADIANS_A_SECOND * seconds;
    const stride = (METRES_A_SECOND * seconds) / Math.max(1, Math.hypot(ahead, right));
    const [sin, cos] = [Math.sin(yaw), Math.cos(yaw)];
    const [x, z] = ground.slide(pose, [
      (right * cos - ahead * sin) * stride,
      (-right * sin - ahead * cos) * stride,
    ]);
    this.journey = null;
    // Turning away from a memory widens the lens again. Stepping up to it or along the wall does not.
    const widening = turn || !this.facing ? Math.min(1, seconds * 3) : 0;
    this.pose = { x, z, yaw, rise: pose.rise, zoom: lerp(pose.zoom, 0, widening) };
    this.face(ground.faced(this.pose));

    const door = ground.nearestDoor(this.pose);
    if (door && door.metres < APPROACHES_WITHIN) this.approach(door.station);
    const atDoor =
      !!door && door.metres < WALKS_THROUGH_WITHIN && door.station === this.facing && ahead > 0;
    if (atDoor && !this.atDoor) this.host.emit({ type: 'chosen', stop: door.station.stop });
    this.atDoor = atDoor;
  }

  private setOut(wanted: Pose, station: Station | null, chooses: boolean): void {
    const corners = this.ground.route(this.pose, [wanted.x, wanted.z]);
    const [x, z] = corners[corners.length - 1];
    const to = { ...wanted, x, z };
    const thereAlready =
      apart(corners[0], [x, z]) < 0.05 && Math.cos(to.yaw - this.pose.yaw) > 0.999;
    if (thereAlready) return this.finish(this.pose, station, chooses);
    if (this.host.prefersFades()) {
      this.host.beforeJump();
      return this.finish(to, station, chooses);
    }
    this.journey = { glide: new Glide(corners, this.pose, to), elapsed: 0, station, chooses };
    this.face(station);
  }

  private finish(pose: Pose, station: Station | null, chooses: boolean): void {
    this.journey = null;
    this.pose = pose;
    this.face(station ?? this.ground.faced(pose));
    if (station) this.host.emit({ type: chooses ? 'chosen' : 'arrived', stop: station.stop });
  }

  private face(station: Station | null): void {
    const changed = !isSameStop(station?.stop ?? null, this.facing?.stop ?? null);
    this.facing = station;
    if (changed) this.host.emit({ type: 'facing', stop: station?.stop ?? null });
  }

  private approach(station: Station): void {
    if (station.stop.kind !== 'door' || station === this.approached) return;
    this.approached = station;
    this.host.emit({ type: 'approaching', doorId: station.stop.id });
  }
}
