import { ownsCell, type Chart } from '../kit/chart';
import { castsStencil } from '../kit/materials';
import { isSunny, lightmapUvs, paintDraft, type Lightmap } from '../light/lightmap';
import { lightVertices, type VertexLight } from '../light/vertex-light';
import type { Building } from '../space/building';
import { cutIntoPieces, needsPrinting, type Pieces } from './pieces';

/** All that can be worked out for a building before it goes to the GPU. */
export interface PreparedBuilding extends Building {
  lightmap: Lightmap;
  lightUvs: Float32Array;
  vertexLight: VertexLight;
  /** The charts that go in the atlas, each with whether the sun falls on it. */
  printed: Map<Chart, boolean>;
  draft: Uint8Array;
  pieces: Pieces;
}

export function prepareBuilding(building: Building, lightmap: Lightmap): PreparedBuilding {
  const { kit, setting } = building;
  const printed = new Map<Chart, boolean>();
  for (const chart of kit.charts) {
    if (!ownsCell(chart) || chart.context.foliage) continue;
    const sunny = !castsStencil(chart.material) && isSunny(chart, lightmap);
    if (needsPrinting(chart, sunny)) printed.set(chart, sunny);
  }
  return {
    ...building,
    lightmap,
    lightUvs: lightmapUvs(kit, lightmap),
    vertexLight: lightVertices(kit, lightmap, setting.daylight),
    printed,
    draft: paintDraft(kit, [...printed.keys()], lightmap, setting.daylight),
    pieces: cutIntoPieces(kit, printed, setting.polishedFloor),
  };
}
