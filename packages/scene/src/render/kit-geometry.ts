import { BufferAttribute, DynamicDrawUsage, type BufferGeometry } from 'three';

import type { Chart } from '../kit/chart';
import type { Kit } from '../kit/kit';
import { times } from '../kit/maths';
import type { VertexLight } from '../light/vertex-light';
import { Chooser } from './chooser';
import type { Attributes, Belongings } from './gpu';
import type { Lens } from './lens';
import { PASS_COUNT, type Pieces } from './pieces';

/** A kit on the GPU: one set of vertices, of which the walking frame draws a changing choice. */
export class KitGeometry {
  /** One for each of the walking frame's shaders. */
  readonly passes: BufferGeometry[];
  private readonly attributes: Attributes;
  private readonly chooser: Chooser;
  private readonly chosen: BufferAttribute;

  constructor(
    private readonly belongings: Belongings,
    private readonly kit: Kit,
    { light, shown }: VertexLight,
    pieces: Pieces,
    { lightUvs, sight }: { lightUvs?: Float32Array; sight?: number } = {},
  ) {
    const used = (
      values: Float32Array | Int8Array | Uint8Array,
      size: number,
      normalised = false,
    ) => new BufferAttribute(values.subarray(0, kit.vertexCount * size), size, normalised);
    const lightUv = used(lightUvs ?? kit.chartUv, 2);
    const [position, normal] = [used(kit.position, 3), used(kit.normal, 4)];
    this.attributes = {
      position,
      normal,
      lightUv,
      grain: used(kit.grain, 2),
      colour: used(kit.colour, 4),
      light: used(light, 4, true),
    };
    this.chooser = new Chooser(pieces, sight);
    this.chosen = new BufferAttribute(this.chooser.index, 1).setUsage(DynamicDrawUsage);
    const walking = { position, normal, shown: used(shown, 4, true), atlasUv: lightUv };
    this.passes = times(PASS_COUNT, () => belongings.geometry(walking, this.chosen));
  }

  /** All the triangles of some charts, for the resting frame. */
  whole(wanted: (chart: Chart) => boolean): BufferGeometry {
    const index: number[] = [];
    for (const chart of this.kit.charts) {
      if (chart.drawn === 'walking' || !wanted(chart)) continue;
      for (let i = chart.firstIndex; i < chart.endIndex; i++) index.push(this.kit.index[i]);
    }
    return this.belongings.geometry(this.attributes, index);
  }

  useAtlas(uvs: Float32Array): void {
    const atlasUv = new BufferAttribute(uvs, 2);
    // The attribute that this replaces stays on the resting geometry, which frees it.
    for (const pass of this.passes) pass.setAttribute('atlasUv', atlasUv);
  }

  chooseFor(lens: Lens, focal: number): void {
    if (!this.chooser.choose(lens, focal)) return;
    const starts = this.chooser.passStarts;
    this.passes.forEach((pass, i) => pass.setDrawRange(starts[i], starts[i + 1] - starts[i]));
    if (!starts[PASS_COUNT]) return;
    this.chosen.clearUpdateRanges();
    this.chosen.addUpdateRange(0, starts[PASS_COUNT]);
    this.chosen.needsUpdate = true;
  }
}
