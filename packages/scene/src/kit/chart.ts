import potpack from 'potpack';

import type { Material } from './materials';
import { clamp, type Frame, type Vec2, type Vec3 } from './maths';

/** A flat chart's rectangle, in its frame. */
export interface Plane {
  origin: Vec3;
  alongU: Vec3;
  alongV: Vec3;
  normal: Vec3;
}

/** The baked light at one point from six sides (+x, -x, +y, -y, +z, -z of its frame). It lights what is not baked. */
export interface Probe {
  frame: Frame;
  sides: Chart[];
}

/** What a surface takes from the moment at which it is built. */
export interface Context {
  frame: Frame;
  layer: 'building' | 'floor' | 'centrepiece';
  foliage: boolean;
  /** Set for what is left out of the bake. */
  probe: Probe | null;
  /** A picture light from above, for what is left out of the bake. */
  topLight: Vec3 | null;
  /** In a gallery, how many bays nearer the entrance its patterns and sun shadows were laid out. */
  baysShifted: number;
}

/** One surface: a run of vertices and triangles that owns one rectangle of the lightmap. */
export interface Chart {
  material: Material;
  context: Context;
  firstVertex: number;
  endVertex: number;
  firstIndex: number;
  endIndex: number;
  /** It lies on a grid of (columns + 1) × (rows + 1) vertices, or else on `plane`. */
  columns: number;
  rows: number;
  plane: Plane | null;
  /** Whether its u edges meet, as on a turned leg. */
  closed: boolean;
  lengthU: number;
  lengthV: number;
  cell: Cell;
  /** The chart whose cell it shares: the same surface in the baked bay, or the whole of a wall. */
  twin: Chart | null;
  /** A wall with covered parts is built twice: whole for resting, and without them for walking. */
  drawn: 'always' | 'resting' | 'walking';
}

/** A chart's rectangle in a texture. It lies on its side if `flipped`. */
export interface Cell {
  x: number;
  y: number;
  texelsU: number;
  texelsV: number;
  flipped: boolean;
}

export interface Size {
  width: number;
  height: number;
}

export const cellOf = (texelsU: number, texelsV: number): Cell => ({
  x: 0,
  y: 0,
  texelsU,
  texelsV,
  flipped: texelsV > texelsU,
});

// The small offset keeps round sizes off the rounding edge, where two JavaScript engines might differ.
export const texelsAlong = (metres: number, texel: number): number =>
  clamp(Math.round(metres / texel + 0.013) + 1, 2, 1000);

export const isBaked = (chart: Chart): boolean => !chart.context.probe;
export const ownsCell = (chart: Chart): boolean => isBaked(chart) && !chart.twin;

export function packCells(cells: Cell[]): Size {
  const boxes = cells.map(cell => ({
    cell,
    w: Math.max(cell.texelsU, cell.texelsV),
    h: Math.min(cell.texelsU, cell.texelsV),
    x: 0,
    y: 0,
  }));
  const { w, h } = potpack(boxes);
  for (const { cell, x, y } of boxes) Object.assign(cell, { x, y });
  return { width: w, height: h };
}

/** Texel coordinates of (u, v), where the chart's edges lie `margin` texels inside the cell. */
export function pointInCell(cell: Cell, u: number, v: number, margin: number): Vec2 {
  const alongU = margin + u * (cell.texelsU - 2 * margin);
  const alongV = margin + v * (cell.texelsV - 2 * margin);
  return cell.flipped ? [cell.x + alongV, cell.y + alongU] : [cell.x + alongU, cell.y + alongV];
}

/** In the lightmap, texel centres lie on a chart's edges, so that cells need no padding. */
export const LIGHTMAP_MARGIN = 0.5;

export const texelIndex = (cell: Cell, i: number, j: number, width: number): number =>
  cell.flipped ? (cell.y + i) * width + cell.x + j : (cell.y + j) * width + cell.x + i;
