// One of the threads that trace a bake's rays. Each takes every nth row of texels.
import { parentPort, workerData } from 'node:worker_threads';
import { Triangle, Vector3 } from 'three';

import {
  isBaked,
  LIGHTMAP_MARGIN,
  ownsCell,
  pointInCell,
  texelIndex,
  type Chart,
} from '../../src/kit/chart';
import { FINISHES } from '../../src/kit/materials';
import {
  add,
  clamp,
  cross,
  dot,
  length,
  mix,
  seeded,
  sub,
  times,
  toWorld,
  turned,
  unit,
  vec3At,
  type Vec3,
} from '../../src/kit/maths';
import type { Maps } from './denoise';
import { buildSubject } from './subjects';
import { buildTracer } from './tracer';

const { subject, thread, threads, maps } = workerData as {
  subject: string;
  thread: number;
  threads: number;
  maps: Maps;
};
const { kit, setting, lightmapSize } = await buildSubject(subject);
const { sun, sky } = setting.daylight;
const random = seeded(thread + 1);

const [THIN, SOLID, LEAF, CRISP] = [1, 2, 4, 8];
const FAR = 60;
const CONTACT_REACH = 0.5;
const GOLDEN_ANGLE = 2.399963;
const isLeaf = (chart: Chart): boolean => chart.material.finish === FINISHES.leaf;

const index: number[] = [];
const flags: number[] = [];
const lightUv = new Float32Array(kit.vertexCount * 2);
for (const chart of kit.charts) {
  const { shadow } = chart.material;
  if (!isBaked(chart) || shadow === 'none' || chart.drawn === 'walking') continue;
  for (let i = chart.firstIndex; i < chart.endIndex; i += 3) {
    index.push(kit.index[i], kit.index[i + 1], kit.index[i + 2]);
    flags.push(
      shadow === 'thin' ? THIN : shadow === 'crisp' ? CRISP : isLeaf(chart) ? LEAF : SOLID,
    );
  }
  for (let v = chart.firstVertex; v < chart.endVertex; v++)
    lightUv.set(
      pointInCell(chart.cell, kit.chartUv[v * 2], kit.chartUv[v * 2 + 1], LIGHTMAP_MARGIN),
      v * 2,
    );
}
const trace = buildTracer(kit.position, index, flags);
const jittered = (v: Vec3, amount: number): Vec3 =>
  add(v, [random() - 0.5, random() - 0.5, random() - 0.5], amount);

const faces = new Map<Chart, Triangle[]>();

/** A face's chart is its bounding box, whose corners may lie outdoors and would let the sky in. */
function ontoFace(chart: Chart, point: Vec3): Vec3 {
  const corner = (i: number) =>
    new Vector3().fromArray(kit.position, kit.index[chart.firstIndex + i] * 3);
  const triangles =
    faces.get(chart) ??
    times(
      (chart.endIndex - chart.firstIndex) / 3,
      n => new Triangle(corner(n * 3), corner(n * 3 + 1), corner(n * 3 + 2)),
    );
  faces.set(chart, triangles);
  const [wanted, candidate, best] = [new Vector3(...point), new Vector3(), new Vector3(Infinity)];
  for (const triangle of triangles) {
    const away = triangle.closestPointToPoint(wanted, candidate).distanceTo(wanted);
    if (away < 1e-4) return point;
    if (away < best.distanceTo(wanted)) best.copy(candidate);
  }
  return add(best.toArray(), unit(sub(best.toArray(), point)), 0.012);
}

/** A texel's point, just off its surface, and its normal. */
function locate(chart: Chart, i: number, j: number): [Vec3, Vec3] {
  const inset = (at: number, texels: number, metres: number) => {
    const edge = Math.min(0.3, 0.012 / (metres || 1));
    return texels === 1 ? 0.5 : clamp(at / (texels - 1), edge, 1 - edge);
  };
  const [u, v] = [
    inset(i, chart.cell.texelsU, chart.lengthU),
    inset(j, chart.cell.texelsV, chart.lengthV),
  ];
  const { plane, columns, rows, context } = chart;
  if (plane) {
    const normal = turned(context.frame, plane.normal);
    const point = toWorld(context.frame, add(add(plane.origin, plane.alongU, u), plane.alongV, v));
    return [add(chart.lengthU ? ontoFace(chart, point) : point, normal, 0.006), normal];
  }
  // On the triangles, not the ideal curve: inside an arch, the curve lies behind its own facets.
  const [column, row] = [Math.floor(u * columns), Math.floor(v * rows)];
  const blend = (data: ArrayLike<number>, stride: number) => {
    const at = (offset: number) =>
      vec3At(data, (chart.firstVertex + row * (columns + 1) + column + offset) * stride);
    const across = (offset: number) => mix(at(offset), at(offset + 1), u * columns - column);
    return mix(across(0), across(columns + 1), v * rows - row);
  };
  const normal = unit(blend(kit.normal, 4));
  return [add(blend(kit.position, 3), normal, 0.006), normal];
}

function lightDirectly(chart: Chart, i: number, j: number, texel: number): void {
  const [point, normal] = locate(chart, i, j);
  const leaf = isLeaf(chart);
  const facing = leaf ? 0.6 : Math.max(0, dot(normal, sun.direction));
  const crowned = leaf && point[1] > (sun.crownAbove ?? Infinity);
  const veil = crowned ? 1 : sun.veil?.(point) ?? 1;
  let seen = 0;
  for (let ray = 0; facing * veil > 0 && ray < 8; ray++) {
    const [from] = locate(chart, i + random() - 0.5, j + random() - 0.5);
    if (!trace(from, jittered(sun.direction, 0.012), FAR, THIN | CRISP | (crowned ? SOLID : 0)))
      seen += veil / 8;
  }
  maps.sun.set([seen, seen * facing * (leaf ? 0.3 : 0.75)], texel * 2);
  for (const lamp of kit.lamps) {
    const towards = sub(lamp.position, point);
    const far = length(towards);
    const power = (leaf ? 0.5 : dot(normal, towards) / far) / (far * far + 0.3) - 0.004;
    const rays = power > 0.05 ? 8 : 1;
    let lit = 0;
    for (let ray = 0; power > 0 && ray < rays; ray++) {
      if (!trace(point, unit(jittered(towards, rays > 1 ? 0.4 : 0)), far - 0.2, THIN))
        lit += power / rays;
    }
    for (let channel = 0; channel < 3; channel++)
      maps.lamps[texel * 3 + channel] += lamp.colour[channel] * lit;
  }
}

/** Neighbouring texels take interleaved parts of one spiral of directions, which the blur puts back together. */
function gather(chart: Chart, i: number, j: number, texel: number, wanted: number): void {
  const [point, normal] = locate(chart, i, j);
  const { texelsU, texelsV } = chart.cell;
  const leaf = isLeaf(chart);
  const isProbe = chart.firstVertex === chart.endVertex;
  const rays = isProbe
    ? 400
    : Math.min(texelsU, texelsV) < 4 && !leaf
    ? Math.ceil(wanted * 1.5)
    : wanted;
  const side = unit(cross(normal, Math.abs(normal[1]) > 0.9 ? [1, 0.01, 0.3] : [0.01, 1, 0.02]));
  const top = cross(normal, side);
  const phase = (i % 3) + (j % 3) * 3;
  const sum = [0, 0, 0];
  const direction: [number, number, number] = [0, 0, 0];
  let open = 0;
  let buried = 0;
  for (let ray = 0; ray < rays; ray++) {
    const spread = (ray * 9 + phase + 0.5) / (rays * 9);
    const angle = ray * GOLDEN_ANGLE + phase * 0.7 + random() * 0.35;
    const x = Math.sqrt(spread) * Math.cos(angle);
    const y = Math.sqrt(spread) * Math.sin(angle);
    const z = Math.sqrt(1 - spread) * (leaf && ray & 1 ? -1 : 1);
    for (let axis = 0; axis < 3; axis++)
      direction[axis] = side[axis] * x + top[axis] * y + normal[axis] * z;
    const hit = trace(point, direction, FAR, chart.material.shadow === 'thin' ? 0 : THIN);
    open += hit ? Math.min(1, hit.distance / CONTACT_REACH) : 1;
    if (!hit) {
      const rise = direction[1];
      const light = mix(
        sky.horizon,
        rise < 0 ? sky.ground : sky.zenith,
        Math.min(1, rise < 0 ? -rise * 8 : rise * 1.6),
      );
      for (let channel = 0; channel < 3; channel++) sum[channel] += light[channel];
    } else if (hit.fromBehind && flags[hit.triangle] & (SOLID | CRISP)) buried++;
    else {
      const a = index[hit.triangle * 3] * 2,
        b = index[hit.triangle * 3 + 1] * 2,
        c = index[hit.triangle * 3 + 2] * 2;
      const rest = 1 - hit.u - hit.v;
      const column = Math.floor(lightUv[a] * rest + lightUv[b] * hit.u + lightUv[c] * hit.v);
      const row = Math.floor(
        lightUv[a + 1] * rest + lightUv[b + 1] * hit.u + lightUv[c + 1] * hit.v,
      );
      for (let channel = 0; channel < 3; channel++)
        sum[channel] += maps.radiance[(row * lightmapSize.width + column) * 3 + channel];
    }
  }
  const valid = texelsU === 1 || buried < rays * 0.25;
  maps.gathered.set(
    [sum[0] / rays, sum[1] / rays, sum[2] / rays, 0.15 + (0.85 * open) / rays, valid ? 1 : 0],
    texel * 5,
  );
}

// A message is the number of rays to gather with, or 0 for the sun and the lamps.
parentPort?.on('message', (rays: number) => {
  let row = 0;
  for (const chart of kit.charts.filter(ownsCell)) {
    for (let j = 0; j < chart.cell.texelsV; j++) {
      if (row++ % threads !== thread) continue;
      for (let i = 0; i < chart.cell.texelsU; i++)
        (rays ? gather : lightDirectly)(
          chart,
          i,
          j,
          texelIndex(chart.cell, i, j, lightmapSize.width),
          rays,
        );
    }
  }
  parentPort?.postMessage('done');
});
