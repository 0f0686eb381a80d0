import { LIGHTMAP_MARGIN, pointInCell, type Chart } from '../kit/chart';
import type { Daylight } from '../kit/design';
import type { Kit } from '../kit/kit';
import { castsStencil, FINISHES, isMetal } from '../kit/materials';
import { dot, ease, turned, unit, vec3At, type Vec3 } from '../kit/maths';
import { EYE_HEIGHT } from '../kit/measures';
import { DECODED_LIGHT, develop, encodeLight, LINEAR } from './film';
import type { Lightmap } from './lightmap';

/** Four bytes a vertex in each. */
export interface VertexLight {
  /** Encoded light, for the resting frame of what has no lightmap cell of its own. */
  light: Uint8Array;
  /** The finished colour and the gloss, for the walking frame. */
  shown: Uint8Array;
}

type Rgb = [number, number, number];
type Lighting = (vertex: number, normal: Vec3, out: Rgb) => void;

function bakedLighting(
  kit: Kit,
  chart: Chart,
  { bytes, width }: Lightmap,
  { sun }: Daylight,
): Lighting {
  const { foliage } = chart.context;
  // A quad's corners are its darkest texels, so they take their light from further in.
  const inward = (fraction: number, cuts: number) => (cuts === 1 ? 0.2 + fraction * 0.6 : fraction);
  return (vertex, normal, out) => {
    const [x, y] = pointInCell(
      chart.cell,
      inward(kit.chartUv[vertex * 2], chart.columns),
      inward(kit.chartUv[vertex * 2 + 1], chart.rows),
      LIGHTMAP_MARGIN,
    );
    const at = ((y | 0) * width + (x | 0)) * 4;
    const facing = dot(normal, sun.direction);
    const share = foliage
      ? 0.125 + 0.25 * Math.abs(facing)
      : castsStencil(chart.material)
      ? 0
      : 0.8 * Math.max(facing, 0);
    for (let channel = 0; channel < 3; channel++) {
      let light = DECODED_LIGHT[bytes[at + channel]];
      if (foliage && chart.material.finish !== FINISHES.leaf)
        light = (light + 0.15) * (0.9 + 0.6 * normal[1]);
      out[channel] =
        (foliage ? light * 1.6 + 0.05 : light) +
        (sun.colour[channel] * share * bytes[at + 3]) / 255;
    }
  };
}

function probeLighting(
  kit: Kit,
  { context, material }: Chart,
  { bytes, width }: Lightmap,
): Lighting {
  const { probe, topLight, foliage } = context;
  const sides = (probe?.sides ?? []).map(({ cell }) => (cell.y * width + cell.x) * 4);
  const back = probe ? { ...probe.frame, sin: -probe.frame.sin } : context.frame;
  return (vertex, normal, out) => {
    const height = kit.position[vertex * 3 + 1];
    out.fill(0);
    turned(back, normal).forEach((along, axis) => {
      const at = sides[axis * 2 + (along < 0 ? 1 : 0)];
      for (let channel = 0; channel < 3; channel++)
        out[channel] += along * along * DECODED_LIGHT[bytes[at + channel]];
    });
    // Nothing here shades itself, so undersides and feet are darkened by rule.
    const exposed =
      (0.82 + 0.3 * normal[1]) * (0.7 + 0.3 * ease(0, 1.4, height)) * (foliage ? 1.4 : 1);
    const fromLamp =
      Math.max(normal[1] * 0.6 + 0.5, 0) *
      (material.finish === FINISHES.plaster ? 0.9 : 0.12 + ease(0.95, 2.2, height));
    // Under a picture light the room's own tint matters little.
    if (topLight) out.fill(out[1]);
    for (let channel = 0; channel < 3; channel++)
      out[channel] = out[channel] * exposed + (topLight ? topLight[channel] * fromLamp : 0);
  };
}

/** What the full shader makes of metal, for someone who stands before it. */
function metalGlint(normal: Vec3, height: number): number {
  const level = Math.hypot(normal[0], normal[2]) || 1;
  const toEye = unit([normal[0] / level, (EYE_HEIGHT - height) / 3, normal[2] / level]);
  const reflectedUp = 2 * dot(normal, toEye) * normal[1] - toEye[1];
  return 1.5 * Math.max(reflectedUp * 0.92, 0) ** 5;
}

export function lightVertices(kit: Kit, lightmap: Lightmap, daylight: Daylight): VertexLight {
  const light = new Uint8Array(kit.vertexCount * 4);
  const shown = new Uint8Array(kit.vertexCount * 4);
  const lit: Rgb = [0, 0, 0];
  for (const chart of kit.charts) {
    const { material, context, firstVertex, endVertex } = chart;
    const lighting = context.probe
      ? probeLighting(kit, chart, lightmap)
      : bakedLighting(kit, chart, lightmap, daylight);
    const gain = material.finish.mean * daylight.exposure;
    for (let vertex = firstVertex; vertex < endVertex; vertex++) {
      const at = vertex * 4;
      if (material.finish === FINISHES.leaf && vertex > firstVertex) {
        light.copyWithin(at, at - 4, at);
        shown.copyWithin(at, at - 4, at);
        continue;
      }
      const normal = unit(vec3At(kit.normal, at));
      lighting(vertex, normal, lit);
      const open = Math.min(1, lit[1] * 3);
      const gloss = context.foliage ? 0 : material.finish.gloss * open;
      const glint = isMetal(material) ? metalGlint(normal, kit.position[vertex * 3 + 1]) : null;
      for (let channel = 0; channel < 3; channel++) {
        light[at + channel] = encodeLight(lit[channel]);
        const returned =
          material.finish === FINISHES.glow
            ? 2.5
            : glint === null
            ? lit[channel]
            : lit[channel] * 0.4 + open * (Math.min(lit[channel], 1) * 0.4 + glint);
        lit[channel] = LINEAR[kit.colour[at + channel]] * gain * returned + gloss * 0.02;
      }
      develop(shown, at, lit[0], lit[1], lit[2]);
      shown[at + 3] = gloss * 255;
    }
  }
  return { light, shown };
}
