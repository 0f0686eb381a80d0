import { ShapeUtils, Vector2 } from 'three';

import { cellOf, texelsAlong, type Chart, type Context, type Plane } from './chart';
import { FINISHES, type Material } from './materials';
import {
  add,
  clamp,
  cross,
  distance,
  length,
  nested,
  sub,
  unit,
  WORLD,
  type Frame,
  type Vec2,
  type Vec3,
} from './maths';

export type Outline = readonly Vec2[];
export type Patch = (u: number, v: number) => Vec3;

const OUTWARD: Vec3 = [0, 0, 1];

function normalAtPole(patch: Patch, u: number, atV: number): Vec3 {
  const v = clamp(atV, 0.002, 0.998);
  return unit(
    cross(
      sub(patch(u + 0.004, v), patch(u - 0.004, v)),
      sub(patch(u, v + 0.004), patch(u, v - 0.004)),
    ),
  );
}

function doubled<T extends Float32Array | Int8Array | Uint8Array>(array: T): T {
  const larger = new (array.constructor as new (size: number) => T)(array.length * 2);
  larger.set(array);
  return larger;
}

/**
 * Vertices and triangles, as charts. Every surface is a patch or a flat face that owns its lightmap
 * cell, so nothing is unwrapped. Lengths are metres. On a wall, x runs to the right, y up and z out.
 */
export class Surfaces {
  vertexCount = 0;
  position = new Float32Array(3 * 8192);
  /** The fourth is the context's `baysShifted`. */
  normal = new Int8Array(4 * 8192);
  /** Metres over the surface, with u along the grain. */
  grain = new Float32Array(2 * 8192);
  /** sRGB, and the finish's id. */
  colour = new Uint8Array(4 * 8192);
  /** From 0 to 1 over the chart. */
  chartUv = new Float32Array(2 * 8192);
  readonly index: number[] = [];
  readonly charts: Chart[] = [];
  protected context: Context = {
    frame: WORLD,
    layer: 'building',
    foliage: false,
    probe: null,
    topLight: null,
    baysShifted: 0,
  };

  get frame(): Frame {
    return this.context.frame;
  }

  within(changes: Partial<Context>, build: () => void): void {
    const outer = this.context;
    this.context = { ...outer, ...changes };
    build();
    this.context = outer;
  }

  /** Builds in a frame moved to `origin` and turned anticlockwise by `yaw`. */
  at(origin: Vec3, yaw: number, build: () => void): void {
    this.within({ frame: nested(this.frame, origin, yaw) }, build);
  }

  /** The front is the side that ∂P/∂u × ∂P/∂v points to. */
  patch(patch: Patch, columns: number, rows: number, material: Material, flatNormal?: Vec3): Chart {
    const stride = columns + 1;
    const grid: Vec3[] = [];
    for (let j = 0; j <= rows; j++)
      for (let i = 0; i <= columns; i++) grid.push(patch(i / columns, j / rows));
    const middleRow = (rows >> 1) * stride;
    const closed = columns > 2 && distance(grid[middleRow], grid[middleRow + columns]) < 1e-6;
    let lengthU = 0;
    let lengthV = 0;
    for (let i = middleRow; i < middleRow + columns; i++) lengthU += distance(grid[i], grid[i + 1]);
    for (let j = 0, i = columns >> 1; j < rows; j++, i += stride)
      lengthV += distance(grid[i], grid[i + stride]);

    const chart = this.openChart(lengthU, lengthV, material, null);
    Object.assign(chart, { columns, rows, closed });
    // Grain follows the longer side, and starts somewhere else on every board.
    const wooden = material.finish === FINISHES.wood;
    const swapped = wooden && lengthV > lengthU;
    const jog = wooden ? Math.abs(grid[0][0] * 7.3 + grid[0][1] * 3.1 + grid[0][2] * 5.7) % 5 : 0;
    for (let j = 0, at = 0; j <= rows; j++) {
      for (let i = 0; i <= columns; i++, at++) {
        const [u, v] = [i / columns, j / rows];
        let normal = flatNormal;
        if (!normal) {
          const after = i < columns ? at + 1 : closed ? at - columns + 1 : at;
          const before = i ? at - 1 : closed ? at + columns - 1 : at;
          const alongU = sub(grid[after], grid[before]);
          const alongV = sub(grid[j < rows ? at + stride : at], grid[j ? at - stride : at]);
          normal = length(alongU) < 1e-6 ? normalAtPole(patch, u, v) : unit(cross(alongU, alongV));
        }
        const s = (material.unitPattern ? u : u * lengthU) + jog;
        const t = (material.unitPattern ? v : v * lengthV) + jog;
        const a = this.vertex(chart, grid[at], normal, u, v, swapped ? t : s, swapped ? s : t);
        if (i < columns && j < rows)
          this.index.push(a, a + 1, a + stride + 1, a, a + stride + 1, a + stride);
      }
    }
    chart.endIndex = this.index.length;
    return chart;
  }

  /**
   * A flat face with one chart over its bounding box, so that openings leave no seams. `covered`
   * names parts that panels or furniture hide for good, which the walking frame then leaves out;
   * like holes, they must lie inside the outline and clear of each other.
   */
  face(
    outline: Outline,
    holes: readonly Outline[],
    z: number,
    material: Material,
    covered: readonly Outline[] = [],
  ): void {
    const whole = this.flat(outline, holes, z, material);
    if (!covered.length) return;
    whole.drawn = 'resting';
    Object.assign(this.flat(outline, [...holes, ...covered], z, material), {
      twin: whole,
      drawn: 'walking',
    });
  }

  private flat(outline: Outline, holes: readonly Outline[], z: number, material: Material): Chart {
    const [xs, ys] = [outline.map(point => point[0]), outline.map(point => point[1])];
    const [left, bottom] = [Math.min(...xs), Math.min(...ys)];
    const [width, height] = [Math.max(...xs) - left, Math.max(...ys) - bottom];
    const chart = this.openChart(width, height, material, {
      origin: [left, bottom, z],
      alongU: [width, 0, 0],
      alongV: [0, height, 0],
      normal: OUTWARD,
    });
    const [contour, ...cuts] = [outline, ...holes].map(ring =>
      ring.map(point => new Vector2(...point)),
    );
    // This drops a repeated last point from each ring, so the points are listed after it.
    const triangles = ShapeUtils.triangulateShape(contour, cuts);
    const points = [contour, ...cuts].flat();
    for (const { x, y } of points)
      this.vertex(chart, [x, y, z], OUTWARD, (x - left) / width, (y - bottom) / height, x, y);
    for (const corners of triangles) {
      if (ShapeUtils.isClockWise(corners.map(corner => points[corner]))) corners.reverse();
      this.index.push(...corners.map(corner => chart.firstVertex + corner));
    }
    chart.endIndex = this.index.length;
    return chart;
  }

  /** One folded leaf of four triangles and one lightmap texel, with no alpha test. */
  leaf(base: Vec3, direction: Vec3, up: Vec3, size: number, material: Material): void {
    const across = unit(cross(direction, up));
    const normal = cross(across, direction);
    const chart = this.pointChart(add(base, direction, size / 2), normal, material);
    LEAF_POINTS.forEach(([along, out], i) => {
      const fold = i < LEAF_OUTLINE_POINTS ? Math.abs(out) * 0.35 : 0;
      const point = add(
        add(add(base, direction, along * size), across, out * size),
        normal,
        fold * size,
      );
      this.vertex(chart, point, normal, 0, 0, along, out);
    });
    const a = chart.firstVertex;
    this.index.push(a, a + 1, a + 2, a, a + 2, a + 3, a, a + 3, a + 4, a, a + 4, a + 5);
    chart.endIndex = this.index.length;
  }

  protected pointChart(origin: Vec3, normal: Vec3, material: Material): Chart {
    return this.openChart(0, 0, material, { origin, alongU: [0, 0, 0], alongV: [0, 0, 0], normal });
  }

  private openChart(
    lengthU: number,
    lengthV: number,
    material: Material,
    plane: Plane | null,
  ): Chart {
    const single = material.single || lengthU + lengthV === 0;
    const chart: Chart = {
      material,
      context: this.context,
      firstVertex: this.vertexCount,
      endVertex: this.vertexCount,
      firstIndex: this.index.length,
      endIndex: this.index.length,
      columns: 0,
      rows: 0,
      plane,
      closed: false,
      lengthU,
      lengthV,
      cell: single
        ? cellOf(1, 1)
        : cellOf(texelsAlong(lengthU, material.texel), texelsAlong(lengthV, material.texel)),
      twin: null,
      drawn: 'always',
    };
    this.charts.push(chart);
    return chart;
  }

  private vertex(
    chart: Chart,
    point: Vec3,
    facing: Vec3,
    u: number,
    v: number,
    s: number,
    t: number,
  ): number {
    if (this.vertexCount * 3 === this.position.length) {
      this.position = doubled(this.position);
      this.normal = doubled(this.normal);
      this.grain = doubled(this.grain);
      this.colour = doubled(this.colour);
      this.chartUv = doubled(this.chartUv);
    }
    const i = this.vertexCount++;
    const { origin, cos, sin } = this.frame;
    const { position, normal, colour } = this;
    position[i * 3] = origin[0] + point[0] * cos + point[2] * sin;
    position[i * 3 + 1] = origin[1] + point[1];
    position[i * 3 + 2] = origin[2] - point[0] * sin + point[2] * cos;
    normal[i * 4] = (facing[0] * cos + facing[2] * sin) * 127;
    normal[i * 4 + 1] = facing[1] * 127;
    normal[i * 4 + 2] = (facing[2] * cos - facing[0] * sin) * 127;
    normal[i * 4 + 3] = this.context.baysShifted;
    for (let channel = 0; channel < 3; channel++)
      colour[i * 4 + channel] = chart.material.colour[channel];
    colour[i * 4 + 3] = chart.material.finish.id;
    this.grain[i * 2] = s;
    this.grain[i * 2 + 1] = t;
    this.chartUv[i * 2] = u;
    this.chartUv[i * 2 + 1] = v;
    chart.endVertex = this.vertexCount;
    return i;
  }
}

/**
 * A leaf's outline as [along, out], then two points that make a diamond with its base and tip, then
 * a triangle. Far leaves use those; all have the same area, or a crown would thin as one walks off.
 */
// prettier-ignore
const LEAF_POINTS: Outline = [
  [0, 0], [0.28, 0.24], [0.66, 0.2], [1, 0], [0.66, -0.2], [0.28, -0.24],
  [0.42, 0.32], [0.42, -0.32],
  [0.08, 0.32], [1.1, 0], [0.08, -0.32],
];
const LEAF_OUTLINE_POINTS = 6;
export const LEAF_AS_DIAMOND = [0, 6, 3, 0, 3, 7];
export const LEAF_AS_TRIANGLE = [8, 9, 10];
