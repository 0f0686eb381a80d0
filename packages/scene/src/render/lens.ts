import { add, clamp, dot, lerp, sub, type Vec2, type Vec3 } from '../kit/maths';
import { EYE_HEIGHT } from '../kit/measures';
import type { Pose } from '../protocol';

const tanOfHalf = (degrees: number): number => Math.tan((degrees * Math.PI) / 360);

/** A pose seen through a screen of some shape. Looking up shifts the lens and never tilts it, so uprights stay upright. */
export class Lens {
  readonly eye: Vec3;
  readonly forward: Vec3;
  readonly right: Vec3;
  /** The view's edges at one metre. */
  readonly halfWidth: number;
  readonly halfHeight: number;
  readonly top: number;
  readonly bottom: number;

  constructor(readonly pose: Pose, aspect: number) {
    const walking = clamp(tanOfHalf(80) / aspect, tanOfHalf(52), tanOfHalf(88));
    // Before a memory, one slot just fills the width of an upright phone.
    const close = clamp(0.29 / aspect, tanOfHalf(52), walking);
    this.halfHeight = lerp(walking, close, pose.zoom);
    this.halfWidth = this.halfHeight * aspect;
    this.top = this.halfHeight * (2 * pose.rise + 1);
    this.bottom = this.halfHeight * (2 * pose.rise - 1);
    this.eye = [pose.x, EYE_HEIGHT, pose.z];
    this.forward = [-Math.sin(pose.yaw), 0, -Math.cos(pose.yaw)];
    this.right = [Math.cos(pose.yaw), 0, -Math.sin(pose.yaw)];
  }

  /** The direction through a point of the screen, given from 0 to 1 from its top left. */
  rayThrough(x: number, y: number): Vec3 {
    return add(
      add(this.forward, this.right, (2 * x - 1) * this.halfWidth),
      [0, 1, 0],
      lerp(this.top, this.bottom, y),
    );
  }

  depthOf(point: Vec3): number {
    return dot(sub(point, this.eye), this.forward);
  }

  /** The inverse of `rayThrough`, for a point in front. */
  onScreen(point: Vec3): Vec2 {
    const [offset, depth] = [sub(point, this.eye), this.depthOf(point)];
    return [
      (dot(offset, this.right) / depth / this.halfWidth + 1) / 2,
      (this.top - offset[1] / depth) / (2 * this.halfHeight),
    ];
  }
}
