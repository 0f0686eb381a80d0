import type { Kit } from '../kit/kit';
import { clamp, lerp, mix, toWorld, vec3At, type Vec2, type Vec3 } from '../kit/maths';
import { PLACE } from '../kit/measures';
import type { Building } from '../space/building';

export const CELL = 0.1;
/** How near the visitor may come to anything. */
export const BODY_RADIUS = 0.42;
/** Whatever lies between these heights is in the way. */
export const BODY_BAND = { low: 0.07, high: 1.85 };

function clipped(polygon: Vec3[], height: number, keep: 1 | -1): Vec3[] {
  return polygon.flatMap((from, i) => {
    const to = polygon[(i + 1) % polygon.length];
    const [a, b] = [(from[1] - height) * keep, (to[1] - height) * keep];
    return [...(a >= 0 ? [from] : []), ...(a * b < 0 ? [mix(from, to, a / (a - b))] : [])];
  });
}

/**
 * Where a visitor can stand. It is read off the building's own triangles, so a design declares no
 * obstacles and may have any plan.
 */
export class FloorMap {
  readonly columns: number;
  readonly rows: number;
  /** 1 where one can stand, and can get to from the entrance. */
  readonly open: Uint8Array;
  private readonly clearances: Float32Array;
  private readonly heights: Float32Array;
  private readonly corner: Vec2;

  constructor({ kit, bounds }: Building) {
    this.corner = [bounds.min[0], bounds.min[2]];
    this.columns = Math.round((bounds.max[0] - bounds.min[0]) / CELL) + 1;
    this.rows = Math.round((bounds.max[2] - bounds.min[2]) / CELL) + 1;
    const cells = this.columns * this.rows;
    this.clearances = new Float32Array(cells).fill(99);
    this.heights = new Float32Array(cells);
    this.open = new Uint8Array(cells);
    this.markObstacles(kit);
    this.spreadClearance();
    this.open[this.cellAt([kit.start.x, kit.start.z])] = 1;
    this.flood(
      this.cellAt([kit.start.x, kit.start.z]),
      cell => !this.open[cell] && this.clearances[cell] >= BODY_RADIUS && !!(this.open[cell] = 1),
    );
  }

  cellAt([x, z]: Vec2): number {
    const column = clamp(Math.round((x - this.corner[0]) / CELL), 0, this.columns - 1);
    return clamp(Math.round((z - this.corner[1]) / CELL), 0, this.rows - 1) * this.columns + column;
  }

  pointOf(cell: number): Vec2 {
    return [
      this.corner[0] + (cell % this.columns) * CELL,
      this.corner[1] + Math.floor(cell / this.columns) * CELL,
    ];
  }

  /** To the nearest obstacle. */
  clearance([x, z]: Vec2): number {
    const across = clamp((x - this.corner[0]) / CELL, 0, this.columns - 1.001);
    const along = clamp((z - this.corner[1]) / CELL, 0, this.rows - 1.001);
    const cell = Math.floor(along) * this.columns + Math.floor(across);
    const row = (at: number) => lerp(this.clearances[at], this.clearances[at + 1], across % 1);
    return lerp(row(cell), row(cell + this.columns), along % 1);
  }

  /** Of what stands there. Leaves do not count, since one sees through them. */
  height(point: Vec2): number {
    return this.heights[this.cellAt(point)];
  }

  isOpen(point: Vec2): boolean {
    return this.open[this.cellAt(point)] === 1 && this.clearance(point) >= BODY_RADIUS;
  }

  nearestOpen(point: Vec2): Vec2 {
    if (this.isOpen(point)) return point;
    let [best, nearest] = [point, Infinity];
    for (let cell = 0; cell < this.open.length; cell++) {
      if (!this.open[cell]) continue;
      const candidate = this.pointOf(cell);
      const away = (candidate[0] - point[0]) ** 2 + (candidate[1] - point[1]) ** 2;
      if (away < nearest) [best, nearest] = [candidate, away];
    }
    return best;
  }

  /** Breadth first. `enter` says whether to go on through a cell; the rim is never open, so no step leaves the map. */
  flood(start: number, enter: (cell: number, from: number) => boolean): void {
    const queue = [start];
    for (const from of queue) {
      for (const step of [1, -1, this.columns, -this.columns])
        if (enter(from + step, from)) queue.push(from + step);
    }
  }

  private markEdge(from: Vec3, to: Vec3, height: number): void {
    const steps = Math.ceil(Math.hypot(to[0] - from[0], to[2] - from[2]) / (CELL * 0.7)) || 1;
    for (let step = 0; step <= steps; step++) {
      const cell = this.cellAt([
        lerp(from[0], to[0], step / steps),
        lerp(from[2], to[2], step / steps),
      ]);
      this.clearances[cell] = 0;
      this.heights[cell] = Math.max(this.heights[cell], height);
    }
  }

  private markObstacles({ charts, index, position, places }: Kit): void {
    for (const { firstIndex, endIndex, context, drawn } of charts) {
      for (let i = firstIndex; i < endIndex && drawn !== 'walking'; i += 3) {
        const a = index[i] * 3,
          b = index[i + 1] * 3,
          c = index[i + 2] * 3;
        const low = Math.min(position[a + 1], position[b + 1], position[c + 1]);
        const high = Math.max(position[a + 1], position[b + 1], position[c + 1]);
        if (high < BODY_BAND.low || low > BODY_BAND.high) continue;
        let polygon = [vec3At(position, a), vec3At(position, b), vec3At(position, c)];
        if (low < BODY_BAND.low) polygon = clipped(polygon, BODY_BAND.low, 1);
        if (high > BODY_BAND.high) polygon = clipped(polygon, BODY_BAND.high, -1);
        polygon.forEach((from, corner) =>
          this.markEdge(from, polygon[(corner + 1) % polygon.length], context.foliage ? 0 : high),
        );
      }
    }
    for (const { frame, width } of places)
      this.markEdge(
        toWorld(frame, [-width / 2, 0, PLACE.depth]),
        toWorld(frame, [width / 2, 0, PLACE.depth]),
        0,
      );
  }

  /** Two chamfer passes give every cell its distance to the nearest obstacle or the rim. */
  private spreadClearance(): void {
    const { clearances, columns, rows } = this;
    const diagonal = CELL * Math.SQRT2;
    for (const way of [1, -1]) {
      for (
        let cell = way > 0 ? 0 : clearances.length - 1;
        cell >= 0 && cell < clearances.length;
        cell += way
      ) {
        const column = cell % columns;
        if (!column || column === columns - 1 || cell < columns || cell >= columns * (rows - 1))
          clearances[cell] = 0;
        else {
          const before = cell - way * columns;
          clearances[cell] = Math.min(
            clearances[cell],
            clearances[cell - way] + CELL,
            clearances[before] + CELL,
            clearances[before - 1] + diagonal,
            clearances[before + 1] + diagonal,
          );
        }
      }
    }
  }
}
