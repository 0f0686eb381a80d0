import { once } from 'node:events';
import { mkdirSync, writeFileSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { dirname } from 'node:path';
import { Worker } from 'node:worker_threads';
import sharp from 'sharp';

import { ownsCell, texelIndex } from '../../src/kit/chart';
import { encodeLight, LINEAR } from '../../src/light/film';
import { layoutHash, type Building } from '../../src/space/building';
import { denoise, stitchBays, type Maps } from './denoise';
import { bakePath, buildSubject, fingerprint } from './subjects';

export const FINAL_RAYS = 96;
/** With all of it, an oak floor turns the whole room orange. */
const BOUNCE_SATURATION = 0.55;

// A worker does not inherit the TypeScript loader.
const WORKER = `import('tsx/esm/api').then(tsx => (tsx.register(), import(${JSON.stringify(
  new URL('./worker.ts', import.meta.url),
)})))`;

function reflect({ kit, setting, lightmapSize }: Building, maps: Maps, light: Float32Array): void {
  for (const { cell, material } of kit.charts.filter(ownsCell)) {
    const albedo = material.colour.map(channel => LINEAR[Math.round(channel)]);
    const grey = (albedo[0] + albedo[1] + albedo[2]) / 3;
    for (let n = 0; n < cell.texelsU * cell.texelsV; n++) {
      const texel = texelIndex(
        cell,
        n % cell.texelsU,
        Math.floor(n / cell.texelsU),
        lightmapSize.width,
      );
      albedo.forEach((own, channel) => {
        const received =
          light[texel * 3 + channel] +
          maps.sun[texel * 2 + 1] * setting.daylight.sun.colour[channel];
        maps.radiance[texel * 3 + channel] = (grey + (own - grey) * BOUNCE_SATURATION) * received;
      });
    }
  }
}

/** Ray-traces a space's light into a JPEG, with the sun's visibility in a PNG and a stamp beside them. */
export async function bakeLight(subject: string, rays: number): Promise<string> {
  const building = await buildSubject(subject);
  const { width, height } = building.lightmapSize;
  const shared = (perTexel: number) =>
    new Float32Array(new SharedArrayBuffer(width * height * perTexel * 4));
  const maps: Maps = { lamps: shared(3), sun: shared(2), gathered: shared(5), radiance: shared(3) };
  const threads = Math.min(availableParallelism(), rays < FINAL_RAYS ? 2 : 4);
  const workers = Array.from(
    { length: threads },
    (_, thread) =>
      new Worker(WORKER, { eval: true, workerData: { subject, thread, threads, maps } }),
  );
  const pass = (count: number) =>
    Promise.all(
      workers.map(worker => {
        worker.postMessage(count);
        return once(worker, 'message');
      }),
    );

  const light = new Float32Array(width * height * 3);
  await pass(0);
  // Each pass adds one bounce.
  for (const count of rays < FINAL_RAYS ? [2, 2, rays] : [4, 6, rays]) {
    reflect(building, maps, light);
    await pass(count);
    denoise(building, maps, light);
  }
  await Promise.all(workers.map(worker => worker.terminate()));
  stitchBays(building, light);
  if (!light.every(Number.isFinite))
    throw new Error(
      `${subject} has a surface that is not a number, and one is enough to black out the room`,
    );

  const path = bakePath(subject);
  mkdirSync(dirname(path), { recursive: true });
  // The usual quantisation tables blotch stone pink and green.
  const jpeg = await sharp(Uint8Array.from(light, encodeLight), {
    raw: { width, height, channels: 3 },
  })
    .jpeg({ quality: 90, chromaSubsampling: '4:4:4', quantisationTable: 1 })
    .toFile(`${path}-light.jpg`);
  const png = await sharp(
    Uint8Array.from({ length: width * height }, (_, texel) => maps.sun[texel * 2] * 255),
    { raw: { width, height, channels: 1 } },
  )
    .toColourspace('b-w')
    .png({ compressionLevel: 9 })
    .toFile(`${path}-sun.png`);
  writeFileSync(
    `${path}.json`,
    `${JSON.stringify(
      { layout: layoutHash(building), fingerprint: fingerprint(building), rays },
      null,
      2,
    )}\n`,
  );
  return `${building.kit.index.length / 3} triangles, ${width} × ${height} texels, ${Math.round(
    (jpeg.size + png.size) / 1000,
  )} KB`;
}
