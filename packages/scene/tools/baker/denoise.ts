import { ownsCell, texelIndex, type Chart } from '../../src/kit/chart';
import { add, distance, sub, turned, vec3At, type Vec3 } from '../../src/kit/maths';
import type { Building } from '../../src/space/building';

/** Shared between the threads, a few numbers a texel. */
export interface Maps {
  /** Red, green, blue. */
  lamps: Float32Array;
  /** How much of the sun is seen, and how much of it falls. */
  sun: Float32Array;
  /** Red, green, blue, openness, and 0 for a texel buried in other geometry. */
  gathered: Float32Array;
  /** Red, green, blue: what the texel sends back into the room. */
  radiance: Float32Array;
}

/** For u and for v: 1 or -1 if the chart runs the whole length of a bay, towards -z or +z; else 0. */
function baySpans(chart: Chart, { kit, bays }: Building): number[] {
  const { plane, firstVertex, columns, rows, context } = chart;
  const corner = (offset: number) => vec3At(kit.position, (firstVertex + offset) * 3);
  const sides: Vec3[] = plane
    ? [plane.alongU, plane.alongV].map(side => turned(context.frame, side))
    : [columns, rows * (columns + 1)].map(offset => sub(corner(offset), corner(0)));
  return sides.map(
    side =>
      (bays &&
        [1, -1].find(sign => distance(add(side, [0, 0, bays.length], sign), [0, 0, 0]) < 0.002)) ??
      0,
  );
}

/** Blurs light widely and contact shadow narrowly, inside each chart, and fills buried texels. */
export function denoise(building: Building, { gathered, lamps }: Maps, light: Float32Array): void {
  const { kit, bays, lightmapSize } = building;
  const shared = new Set(bays?.baked[1]);
  // Sums of the gathered light and openness, of the weights, and of the lamps' light.
  const [wide, tight] = [new Float32Array(8), new Float32Array(8)];
  for (const chart of kit.charts.filter(ownsCell)) {
    const { cell } = chart;
    // A surface that meets itself, round a leg or from bay to bay, blurs across the join.
    const [spansU, wrapsV] = shared.has(chart) ? baySpans(chart, building) : [0, 0];
    const wrapsU = spansU || chart.closed;
    const neighbour = (at: number, texels: number, wraps: number | boolean) =>
      wraps && texels > 1 ? (at + 4 * (texels - 1)) % (texels - 1) : at < texels ? at : -1;
    const blur = (i: number, j: number, radius: number, sum: Float32Array) => {
      sum.fill(0);
      for (let dy = -radius; dy <= radius; dy++) {
        const y = neighbour(j + dy, cell.texelsV, wrapsV);
        for (let dx = -radius; y >= 0 && dx <= radius; dx++) {
          const x = neighbour(i + dx, cell.texelsU, wrapsU);
          if (x < 0) continue;
          const at = texelIndex(cell, x, y, lightmapSize.width) * 5;
          const weight =
            (gathered[at + 4] + 1e-4) * (radius + 1 - Math.abs(dx)) * (radius + 1 - Math.abs(dy));
          for (let channel = 0; channel < 4; channel++)
            sum[channel] += gathered[at + channel] * weight;
          sum[4] += weight;
          for (let channel = 0; channel < 3; channel++)
            sum[5 + channel] += lamps[(at / 5) * 3 + channel] * weight;
        }
      }
    };
    for (let j = 0; j < cell.texelsV; j++) {
      for (let i = 0; i < cell.texelsU; i++) {
        const texel = texelIndex(cell, i, j, lightmapSize.width);
        blur(i, j, 4, wide);
        blur(i, j, 1, tight);
        const nearby = tight[3] / tight[4];
        const buried = !gathered[texel * 5 + 4];
        const open = buried ? nearby : (gathered[texel * 5 + 3] + nearby) / 2;
        for (let channel = 0; channel < 3; channel++) {
          const lamp = buried ? tight[5 + channel] / tight[4] : lamps[texel * 3 + channel];
          light[texel * 3 + channel] = (wide[channel] / wide[3]) * open ** 1.35 + lamp;
        }
      }
    }
  }
}

/** Eases the light of a gallery's end bays into the shared bay's, so that no seam shows where they meet. */
export function stitchBays(building: Building, light: Float32Array): void {
  if (!building.bays) return;
  const [first, shared, last] = building.bays.baked;
  const { width } = building.lightmapSize;
  shared.forEach((middle, n) => {
    if (!ownsCell(middle)) return;
    baySpans(middle, building).forEach((sign, axis) => {
      const { texelsU, texelsV } = middle.cell;
      const [along, across] = axis ? [texelsV, texelsU] : [texelsU, texelsV];
      if (!sign || along < 2) return;
      const at = (chart: Chart, step: number, row: number) =>
        texelIndex(chart.cell, axis ? row : step, axis ? step : row, width) * 3;
      for (const [end, meetsAt] of [
        [first[n], sign > 0 ? along - 1 : 0],
        [last[n], sign > 0 ? 0 : along - 1],
      ] as const) {
        for (let row = 0; row < across * 3; row++) {
          const [line, channel] = [Math.floor(row / 3), row % 3];
          const ratio =
            (light[at(middle, along - 1 - meetsAt, line) + channel] + 1e-3) /
            (light[at(end, meetsAt, line) + channel] + 1e-3);
          for (let step = 0; step < along; step++)
            light[at(end, step, line) + channel] *=
              ratio ** ((1 - Math.abs(step - meetsAt) / (along - 1)) ** 3);
        }
      }
    });
  });
}
