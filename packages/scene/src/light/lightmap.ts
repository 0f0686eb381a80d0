import { LIGHTMAP_MARGIN, pointInCell, texelIndex, type Chart, type Size } from '../kit/chart';
import type { Daylight } from '../kit/design';
import type { Kit } from '../kit/kit';
import { dot, vec3At } from '../kit/maths';
import { DECODED_LIGHT, develop, LINEAR } from './film';

/** Encoded light in red, green and blue, and the sun's visibility in alpha. */
export interface Lightmap extends Size {
  bytes: Uint8Array;
}

const SUNNY_FROM = 12;

export function forEachTexel(
  { cell }: Chart,
  { width }: Size,
  visit: (byte: number) => void,
): void {
  for (let j = 0; j < cell.texelsV; j++)
    for (let i = 0; i < cell.texelsU; i++) visit(texelIndex(cell, i, j, width) * 4);
}

export function isSunny(chart: Chart, lightmap: Lightmap): boolean {
  let brightest = 0;
  forEachTexel(
    chart,
    lightmap,
    byte => (brightest = Math.max(brightest, lightmap.bytes[byte + 3])),
  );
  return brightest > SUNNY_FROM;
}

export function lightmapUvs(kit: Kit, { width, height }: Size): Float32Array {
  const uvs = new Float32Array(kit.vertexCount * 2);
  for (const { cell, firstVertex, endVertex } of kit.charts) {
    for (let at = firstVertex * 2; at < endVertex * 2; at += 2) {
      const [x, y] = pointInCell(cell, kit.chartUv[at], kit.chartUv[at + 1], LIGHTMAP_MARGIN);
      uvs[at] = x / width;
      uvs[at + 1] = y / height;
    }
  }
  return uvs;
}

/** The lightmap times each surface's plain colour. It stands in for the atlas until that is printed. */
export function paintDraft(
  kit: Kit,
  charts: Chart[],
  lightmap: Lightmap,
  { sun, exposure }: Daylight,
): Uint8Array {
  const { bytes } = lightmap;
  const draft = new Uint8Array(bytes.length).fill(128);
  for (const chart of charts) {
    const [red, green, blue] = chart.material.colour.map(
      channel => LINEAR[channel | 0] * chart.material.finish.mean * exposure,
    );
    const facing = Math.max(0, dot(vec3At(kit.normal, chart.firstVertex * 4), sun.direction)) / 127;
    const curved = chart.columns > 1 && chart.context.layer !== 'floor';
    const sunShare = ((curved ? 0.3 : facing) * 0.7) / 255;
    forEachTexel(chart, lightmap, at => {
      const lit = (channel: number) =>
        DECODED_LIGHT[bytes[at + channel]] + sun.colour[channel] * bytes[at + 3] * sunShare;
      develop(draft, at, red * lit(0), green * lit(1), blue * lit(2));
    });
  }
  return draft;
}
