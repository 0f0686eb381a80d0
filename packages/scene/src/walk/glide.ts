import { clamp, ease, lerp, shortestTurn, type Vec2 } from '../kit/maths';
import type { Pose } from '../protocol';
import { apart, between } from './routes';

const METRES_A_SECOND = 2.4;
const RADIANS_A_SECOND = 1.3;
const SECONDS = { least: 0.7, most: 5 };
/** On a longer walk the visitor looks where they are going; on a shorter one they step sideways. */
const LOOK_AHEAD_FROM = 3.5;
const CORNER_ROUNDING = 0.25;
export const WALKING_RISE = 0.1;

export const yawTowards = (from: Vec2, to: Vec2): number =>
  Math.atan2(from[0] - to[0], from[1] - to[1]);
const turn = (from: number, to: number, t: number): number => from + shortestTurn(to - from) * t;

/** One smooth walk along a route, from a pose to a pose. */
export class Glide {
  readonly seconds: number;
  private readonly length: number;
  /** Turned to in the middle of a long walk. */
  private readonly heading: number | null;

  constructor(private readonly corners: Vec2[], private readonly from: Pose, readonly to: Pose) {
    this.length = corners.slice(1).reduce((sum, corner, i) => sum + apart(corners[i], corner), 0);
    this.heading =
      this.length > LOOK_AHEAD_FROM
        ? turn(from.yaw, yawTowards([from.x, from.z], [to.x, to.z]), 1)
        : null;
    const via = this.heading ?? from.yaw;
    const turning = Math.abs(via - from.yaw) + Math.abs(shortestTurn(to.yaw - via));
    this.seconds = clamp(
      Math.max(this.length / METRES_A_SECOND + 0.35, turning / RADIANS_A_SECOND),
      SECONDS.least,
      SECONDS.most,
    );
  }

  /** `t` runs from 0 to 1. */
  poseAt(t: number): Pose {
    const { from, to, heading } = this;
    if (t >= 1) return to;
    const progress = ease(0, 1, t);
    const walked = progress * this.length;
    const rounding = Math.min(CORNER_ROUNDING, walked, this.length - walked);
    const [x, z] = between(
      this.pointAt(walked),
      between(this.pointAt(walked - rounding), this.pointAt(walked + rounding), 0.5),
      0.6,
    );
    if (heading === null)
      return {
        x,
        z,
        yaw: turn(from.yaw, to.yaw, progress),
        rise: lerp(from.rise, to.rise, progress),
        zoom: lerp(from.zoom, to.zoom, progress),
      };
    const [leaving, arriving] = [ease(0, 0.45, t), ease(0.45, 1, t)];
    return {
      x,
      z,
      yaw: lerp(from.yaw, heading, leaving) + shortestTurn(to.yaw - heading) * arriving,
      rise: lerp(lerp(from.rise, WALKING_RISE, leaving), to.rise, arriving),
      zoom: lerp(lerp(from.zoom, 0, leaving), to.zoom, arriving),
    };
  }

  private pointAt(walked: number): Vec2 {
    const { corners } = this;
    let left = walked;
    for (let i = 1; i < corners.length; i++) {
      const leg = apart(corners[i - 1], corners[i]);
      if (left < leg) return between(corners[i - 1], corners[i], left / leg);
      left -= leg;
    }
    return corners[corners.length - 1];
  }
}
