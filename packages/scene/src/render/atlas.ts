// The atlas holds every large surface, fully shaded once on the GPU, so that a walking pixel is one texture read.
import {
  cellOf,
  LIGHTMAP_MARGIN,
  packCells,
  pointInCell,
  type Cell,
  type Chart,
  type Size,
} from '../kit/chart';
import type { Kit } from '../kit/kit';
import { add, clamp, toWorld } from '../kit/maths';

/** Cells sit on a grid of 4 and are padded by 2, which keeps two mip levels clean. */
export const ATLAS_MIP_LEVELS = 2;
const GRID = 4;
const PADDING = 2;
const FLOOR_TEXEL = 0.0125;
const SUNLIT_TEXEL = 0.03;
/** A larger building gets coarser texels, not more memory. */
const BUDGET_TEXELS = 4.6e6;

/** The surfaces laid flat in the atlas, with all that the full shader needs. */
export type PrintMesh = Record<
  'position' | 'normal' | 'grain' | 'colour' | 'lightUv' | 'lightBounds' | 'atlasUv' | 'index',
  number[]
>;

export interface Atlas extends Size {
  /** For each of the kit's vertices. */
  uvs: Float32Array;
  walls: PrintMesh;
  floor: PrintMesh;
}

const emptyMesh = (): PrintMesh => ({
  position: [],
  normal: [],
  grain: [],
  colour: [],
  lightUv: [],
  lightBounds: [],
  atlasUv: [],
  index: [],
});

function texelOf({ context, material }: Chart, sunny: boolean): number {
  return context.layer === 'floor'
    ? FLOOR_TEXEL
    : Math.min(material.finish.printTexel ?? material.texel, sunny ? SUNLIT_TEXEL : 1);
}

/** The chart's outer vertices are pushed out over the padding, and its surface is continued to meet them. */
function layFlat(
  into: PrintMesh,
  kit: Kit,
  chart: Chart,
  cell: Cell,
  atlas: Size,
  lightmap: Size,
): void {
  const { plane, firstVertex } = chart;
  const [columns, rows] = [chart.columns || 1, chart.rows || 1];
  const first = into.position.length / 3;
  const padded = (step: number, steps: number, texels: number) =>
    step / steps + (step === steps ? 1 : step ? 0 : -1) * (PADDING / (texels - 2 * PADDING));
  const inLightmap = (u: number, v: number) => {
    const [x, y] = pointInCell(chart.cell, u, v, LIGHTMAP_MARGIN);
    return [x / lightmap.width, y / lightmap.height];
  };
  const lightBounds = [...inLightmap(0, 0), ...inLightmap(1, 1)];
  for (let j = 0; j <= rows; j++) {
    for (let i = 0; i <= columns; i++) {
      const [u, v] = [padded(i, columns, cell.texelsU), padded(j, rows, cell.texelsV)];
      const vertex = firstVertex + (plane ? 0 : j * (columns + 1) + i);
      const continued = (data: Float32Array, size: number, out: number[]) => {
        for (let at = vertex * size; at < (vertex + 1) * size; at++) {
          const stride = (columns + 1) * size;
          const stepU = i ? data[at] - data[at - size] : data[at + size] - data[at];
          const stepV = j ? data[at] - data[at - stride] : data[at + stride] - data[at];
          out.push(data[at] + stepU * (u * columns - i) + stepV * (v * rows - j));
        }
      };
      if (plane) {
        const point = add(add(plane.origin, plane.alongU, u), plane.alongV, v);
        into.position.push(...toWorld(chart.context.frame, point));
        into.grain.push(point[0], point[1]);
      } else {
        continued(kit.position, 3, into.position);
        continued(kit.grain, 2, into.grain);
      }
      for (let at = vertex * 4; at < vertex * 4 + 4; at++) {
        into.normal.push(kit.normal[at]);
        into.colour.push(kit.colour[at]);
      }
      const [x, y] = pointInCell(cell, u, v, PADDING);
      into.atlasUv.push(x / atlas.width, y / atlas.height);
      into.lightUv.push(...inLightmap(u, v));
      into.lightBounds.push(...lightBounds);
      const a = first + j * (columns + 1) + i;
      if (i && j) into.index.push(a, a - 1, a - columns - 2, a, a - columns - 2, a - columns - 1);
    }
  }
}

/** `printed` holds the charts to print, each with whether the sun falls on it. */
export function* layOutAtlas(
  kit: Kit,
  printed: Map<Chart, boolean>,
  lightmap: Size,
): Generator<void, Atlas> {
  let wanted = 0;
  printed.forEach(
    (sunny, chart) => (wanted += (chart.lengthU * chart.lengthV) / texelOf(chart, sunny) ** 2),
  );
  const coarsening = Math.max(1, Math.sqrt(wanted / BUDGET_TEXELS));
  const cells = new Map<Chart, Cell>();
  printed.forEach((sunny, chart) => {
    const texels = (metres: number) =>
      clamp(
        Math.ceil((metres / texelOf(chart, sunny) / coarsening + 2 * PADDING + 0.01) / GRID) * GRID,
        2 * GRID,
        2048,
      );
    cells.set(chart, cellOf(texels(chart.lengthU), texels(chart.lengthV)));
  });
  const atlas: Atlas = {
    ...packCells([...cells.values()]),
    uvs: new Float32Array(kit.vertexCount * 2),
    walls: emptyMesh(),
    floor: emptyMesh(),
  };
  for (const [index, chart] of kit.charts.entries()) {
    if (index === kit.charts.length >> 1) yield;
    const cell = cells.get(chart.twin ?? chart);
    if (!cell) continue;
    if (!chart.twin)
      layFlat(
        chart.context.layer === 'floor' ? atlas.floor : atlas.walls,
        kit,
        chart,
        cell,
        atlas,
        lightmap,
      );
    for (let at = chart.firstVertex * 2; at < chart.endVertex * 2; at += 2) {
      const [x, y] = pointInCell(cell, kit.chartUv[at], kit.chartUv[at + 1], PADDING);
      atlas.uvs[at] = x / atlas.width;
      atlas.uvs[at + 1] = y / atlas.height;
    }
  }
  return atlas;
}
