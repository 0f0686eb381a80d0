import type { Vec3 } from '../../src/kit/maths';

export interface Hit {
  triangle: number;
  distance: number;
  /** Weights of the triangle's second and third corners. */
  u: number;
  v: number;
  fromBehind: boolean;
}

/** The nearest hit within `far`, passing triangles with a flag in `skip`. The result is reused. */
export type Trace = (origin: Vec3, direction: Vec3, far: number, skip: number) => Hit | null;

const BINS = 12;
const emptyBox = (): number[] => [1e9, 1e9, 1e9, -1e9, -1e9, -1e9];

function grow(box: number[], source: ArrayLike<number>, at: number): void {
  for (let axis = 0; axis < 3; axis++) {
    box[axis] = Math.min(box[axis], source[at + axis]);
    box[axis + 3] = Math.max(box[axis + 3], source[at + axis + 3]);
  }
}

function halfArea(box: number[]): number {
  const [x, y, z] = [box[3] - box[0], box[4] - box[1], box[5] - box[2]];
  return x * y + y * z + z * x;
}

/** A bounding volume tree, split by the binned surface area heuristic. A link is [first child, 0] or [first triangle, count]. */
function buildTree(
  position: Float32Array,
  index: number[],
): { order: Uint32Array; boxes: Float32Array; links: Int32Array } {
  const count = index.length / 3;
  const order = Uint32Array.from({ length: count }, (_, i) => i);
  const extents = new Float32Array(count * 6);
  for (let triangle = 0; triangle < count; triangle++) {
    for (let axis = 0; axis < 3; axis++) {
      const corners = [0, 1, 2].map(corner => position[index[triangle * 3 + corner] * 3 + axis]);
      extents[triangle * 6 + axis] = Math.min(...corners) - 1e-4;
      extents[triangle * 6 + axis + 3] = Math.max(...corners) + 1e-4;
    }
  }
  const boxes = new Float32Array(count * 12);
  const links = new Int32Array(count * 4);
  let nodes = 1;

  function split(node: number, low: number, high: number): void {
    const box = emptyBox();
    for (let i = low; i < high; i++) grow(box, extents, order[i] * 6);
    boxes.set(box, node * 6);
    const binOf = (triangle: number, axis: number) => {
      const middle = (extents[triangle * 6 + axis] + extents[triangle * 6 + axis + 3]) / 2;
      return Math.min(
        BINS - 1,
        Math.floor(((middle - box[axis]) / (box[axis + 3] - box[axis])) * BINS),
      );
    };
    let best = { cost: Infinity, axis: -1, bin: 0 };
    for (let axis = 0; axis < 3 && high - low > 3; axis++) {
      const bins = Array.from({ length: BINS }, emptyBox);
      const counts = new Int32Array(BINS);
      for (let i = low; i < high; i++) {
        const bin = binOf(order[i], axis);
        counts[bin]++;
        grow(bins[bin], extents, order[i] * 6);
      }
      const areaFrom: number[] = [];
      for (let bin = BINS - 1, right = emptyBox(); bin > 0; bin--) {
        grow(right, bins[bin], 0);
        areaFrom[bin] = halfArea(right);
      }
      for (let bin = 1, left = emptyBox(), before = 0; bin < BINS; bin++) {
        grow(left, bins[bin - 1], 0);
        before += counts[bin - 1];
        const cost = halfArea(left) * before + areaFrom[bin] * (high - low - before);
        if (before && before < high - low && cost < best.cost) best = { cost, axis, bin };
      }
    }
    if (best.axis < 0) return links.set([low, high - low], node * 2);
    let middle = low;
    for (let i = low; i < high; i++) {
      if (binOf(order[i], best.axis) >= best.bin) continue;
      [order[i], order[middle]] = [order[middle], order[i]];
      middle++;
    }
    const child = (links[node * 2] = nodes);
    nodes += 2;
    split(child, low, middle);
    split(child + 1, middle, high);
  }
  split(0, 0, count);
  return { order, boxes, links };
}

export function buildTracer(position: Float32Array, index: number[], flags: number[]): Trace {
  const { order, boxes, links } = buildTree(position, index);
  // Each triangle as a corner and two edges, in the tree's order.
  const edges = new Float32Array(order.length * 9);
  const orderedFlags = Uint8Array.from(order, triangle => flags[triangle]);
  order.forEach((triangle, i) => {
    for (let axis = 0; axis < 3; axis++) {
      const [a, b, c] = [0, 1, 2].map(corner => position[index[triangle * 3 + corner] * 3 + axis]);
      edges[i * 9 + axis] = a;
      edges[i * 9 + 3 + axis] = b - a;
      edges[i * 9 + 6 + axis] = c - a;
    }
  });
  const stack = new Int32Array(128);
  const entry = new Float32Array(128);
  const hit: Hit = { triangle: 0, distance: 0.5, u: 0.5, v: 0.5, fromBehind: false };

  return (origin, direction, reach, skip) => {
    const ox = origin[0],
      oy = origin[1],
      oz = origin[2];
    const dx = direction[0],
      dy = direction[1],
      dz = direction[2];
    const ix = 1 / (dx || 1e-12),
      iy = 1 / (dy || 1e-12),
      iz = 1 / (dz || 1e-12);
    const nearX = ix < 0 ? 3 : 0,
      nearY = iy < 0 ? 3 : 0,
      nearZ = iz < 0 ? 3 : 0;
    let far = reach;
    let top = 1;
    stack[0] = entry[0] = 0;
    while (top) {
      if (entry[--top] > far) continue;
      const first = links[stack[top] * 2];
      const count = links[stack[top] * 2 + 1];
      const base = top;
      for (let child = first; !count && child < first + 2; child++) {
        const at = child * 6;
        let enters = (boxes[at + nearX] - ox) * ix;
        let leaves = (boxes[at + 3 - nearX] - ox) * ix;
        const entersY = (boxes[at + 1 + nearY] - oy) * iy,
          leavesY = (boxes[at + 4 - nearY] - oy) * iy;
        const entersZ = (boxes[at + 2 + nearZ] - oz) * iz,
          leavesZ = (boxes[at + 5 - nearZ] - oz) * iz;
        if (entersY > enters) enters = entersY;
        if (entersZ > enters) enters = entersZ;
        if (leavesY < leaves) leaves = leavesY;
        if (leavesZ < leaves) leaves = leavesZ;
        if (enters > leaves || leaves <= 0 || enters >= far) continue;
        // The nearer child goes on top.
        const under = top > base && enters > entry[base];
        stack[top] = under ? stack[base] : child;
        entry[top++] = under ? entry[base] : enters;
        if (under) {
          stack[base] = child;
          entry[base] = enters;
        }
      }
      for (let i = first; i < first + count; i++) {
        if (orderedFlags[i] & skip) continue;
        const at = i * 9;
        const ax = edges[at + 3],
          ay = edges[at + 4],
          az = edges[at + 5];
        const bx = edges[at + 6],
          by = edges[at + 7],
          bz = edges[at + 8];
        const px = dy * bz - dz * by,
          py = dz * bx - dx * bz,
          pz = dx * by - dy * bx;
        const determinant = ax * px + ay * py + az * pz;
        const tx = ox - edges[at],
          ty = oy - edges[at + 1],
          tz = oz - edges[at + 2];
        const u = (tx * px + ty * py + tz * pz) / determinant;
        if (!(u >= 0 && u <= 1)) continue;
        const qx = ty * az - tz * ay,
          qy = tz * ax - tx * az,
          qz = tx * ay - ty * ax;
        const v = (dx * qx + dy * qy + dz * qz) / determinant;
        if (v < 0 || u + v > 1) continue;
        const distance = (bx * qx + by * qy + bz * qz) / determinant;
        if (distance <= 1e-4 || distance >= far) continue;
        hit.distance = far = distance;
        hit.triangle = order[i];
        hit.u = u;
        hit.v = v;
        hit.fromBehind = determinant < 0;
      }
    }
    return far < reach ? hit : null;
  };
}
