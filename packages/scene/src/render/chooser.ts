import { shortestTurn } from '../kit/maths';
import type { Lens } from './lens';
import { BY_ATLAS, BY_VERTEX, FLAT, LEAF, PASS_COUNT, ROUND, type Pieces } from './pieces';

/** How far the camera may move and turn before the list is made again. */
const STEP = 0.25;
const TURN = 0.05;
/** Pieces are ordered by whole metres, nearest first, which lets a GPU skip hidden pixels. */
const SHELLS = 32;
const MIN_WIDTH_PX = 0.3;
const LEAF_PIXELS = { folded: 320, diamond: 80 };
const ROUND_PX = { fine: 26, middling: 8 };

/** Lists the pieces that are in view, face the camera and cover a few pixels, under the cheapest shader that will do. */
export class Chooser {
  readonly index: Uint32Array;
  /** Where each pass starts in `index`, and where the last one ends. */
  readonly passStarts = new Int32Array(PASS_COUNT + 1);
  /** For each chosen piece: its bucket (inverted if it is to be turned over), and its range of indices. */
  private readonly chosen: Int32Array;
  private readonly offsets = new Int32Array(PASS_COUNT * SHELLS + 1);
  private last: { lens: Lens; focal: number } | null = null;

  /** `sight` is how far one sees along the building. */
  constructor(private readonly pieces: Pieces, private readonly sight = Infinity) {
    this.index = new Uint32Array(pieces.indices.length);
    this.chosen = new Int32Array(pieces.list.length * 3);
  }

  /** `focal` is pixels a metre, at one metre. False if the last list still holds. */
  choose(lens: Lens, focal: number): boolean {
    const { last } = this;
    const holds =
      last &&
      Math.hypot(lens.pose.x - last.lens.pose.x, lens.pose.z - last.lens.pose.z) < STEP &&
      Math.abs(shortestTurn(lens.pose.yaw - last.lens.pose.yaw)) < TURN &&
      Math.abs(lens.top - last.lens.top) < 0.05 &&
      Math.abs(lens.halfWidth - last.lens.halfWidth) < 0.02 &&
      Math.abs(focal / last.focal - 1) < 0.03;
    if (holds) return false;
    this.last = { lens, focal };
    this.write(this.sift(lens, focal));
    return true;
  }

  private sift(lens: Lens, focal: number): number {
    const { chosen, offsets } = this;
    const [eyeX, eyeY, eyeZ] = lens.eye;
    const [forwardX, , forwardZ] = lens.forward;
    const spread = Math.atan(lens.halfWidth) + TURN + 0.02;
    const [sinSpread, cosSpread] = [Math.sin(spread), Math.cos(spread)];
    const margin = 1.04 + lens.halfWidth * TURN;
    const [up, down] = [(lens.top + 0.05) * margin, (0.05 - lens.bottom) * margin];
    const [upSlant, downSlant] = [Math.hypot(1, up), Math.hypot(1, down)];
    let count = 0;
    offsets.fill(0);
    for (const piece of this.pieces.list) {
      const { shape, radius, normalY } = piece;
      const dx = piece.x - eyeX,
        dy = piece.y - eyeY,
        dz = piece.z - eyeZ;
      const reach = radius + STEP;
      if (Math.abs(dz) - reach > this.sight) continue;
      const ahead = dx * forwardX + dz * forwardZ;
      if (Math.abs(dx * forwardZ - dz * forwardX) * cosSpread - ahead * sinSpread > reach) continue;
      if (dy - ahead * up > reach * upSlant || -dy - ahead * down > reach * downSlant) continue;
      const facing = -(dx * piece.normalX + dy * normalY + dz * piece.normalZ);
      const slack = STEP * Math.sqrt(Math.max(0, 1 - normalY * normalY));
      if (shape === FLAT && facing < -slack) continue;

      const far = Math.sqrt(dx * dx + dy * dy + dz * dz);
      const near = Math.max(0.1, Math.min(far, Math.abs(ahead) + 1) - radius);
      const fullOn = (piece.area * focal * focal) / (near * near);
      const pixels =
        fullOn *
        (shape === ROUND
          ? 0.28
          : Math.min(1, (Math.abs(facing) + slack) / Math.max(0.1, far - radius)));
      if (pixels < piece.minPixels) continue;
      if (shape === LEAF && Math.abs(facing) < far * 0.15 && pixels < 10) continue;
      if (
        shape === FLAT &&
        piece.minPixels &&
        radius < 1 &&
        pixels * near < MIN_WIDTH_PX * 2 * radius * focal
      )
        continue;

      let level = 0;
      if (shape === LEAF)
        level = fullOn > LEAF_PIXELS.folded ? 0 : fullOn > LEAF_PIXELS.diamond ? 1 : 2;
      if (shape === ROUND) {
        const across = (piece.girth * focal) / near;
        level = across > ROUND_PX.fine ? 0 : across > ROUND_PX.middling ? 1 : 2;
      }
      const pass = piece.pass === BY_ATLAS && pixels < piece.patternPixels ? BY_VERTEX : piece.pass;
      const bucket = pass * SHELLS + Math.min(SHELLS - 1, (far + radius) | 0);
      chosen[count++] = shape === LEAF && facing < 0 ? ~bucket : bucket;
      chosen[count++] = piece.levels[level];
      chosen[count++] = piece.levels[level + 1];
      offsets[bucket + 1] += piece.levels[level + 1] - piece.levels[level];
    }
    return count;
  }

  private write(count: number): void {
    const { chosen, offsets, index } = this;
    const { indices } = this.pieces;
    for (let bucket = 1; bucket < offsets.length; bucket++) offsets[bucket] += offsets[bucket - 1];
    for (let pass = 0; pass <= PASS_COUNT; pass++) this.passStarts[pass] = offsets[pass * SHELLS];
    for (let at = 0; at < count; at += 3) {
      const turnedOver = chosen[at] < 0;
      const bucket = turnedOver ? ~chosen[at] : chosen[at];
      const from = chosen[at + 1],
        to = chosen[at + 2];
      let next = offsets[bucket];
      if (turnedOver) for (let i = to - 1; i >= from; i--) index[next++] = indices[i];
      else for (let i = from; i < to; i++) index[next++] = indices[i];
      offsets[bucket] = next;
    }
  }
}
