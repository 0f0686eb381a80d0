import { once } from 'node:events';
import { Worker } from 'node:worker_threads';

import pLimit from 'p-limit';
import sharp, { type Sharp } from 'sharp';

import { MINUTE_MS } from '../infra/clock';

type PixelWorker = 'bmp-worker' | 'heic-worker';

interface Pixels {
  width: number;
  height: number;
  data: Uint8ClampedArray;
}

const TIME_LIMIT_MS = 2 * MINUTE_MS;
const HEAP_LIMIT_MB = 256;
/** Each holds about 300 MB for a phone's photo. */
const decoders = pLimit(3);

/**
 * Gives one file to a thread of its own, so that no file can stall the server or keep its memory.
 * Workers are plain JavaScript, which runs alike from the source and beside the bundle.
 */
export async function runWorker<Answer>(
  name: PixelWorker | 'probe-worker',
  workerData: unknown,
): Promise<Answer> {
  const worker = new Worker(new URL(`./${name}.mjs`, import.meta.url), {
    workerData,
    execArgv: [],
    resourceLimits: { maxOldGenerationSizeMb: HEAP_LIMIT_MB },
  });
  try {
    const [answer] = await once(worker, 'message', { signal: AbortSignal.timeout(TIME_LIMIT_MS) });
    return answer;
  } finally {
    // A late error has no listener left, and would end the process.
    await worker.on('error', () => undefined).terminate();
  }
}

export async function runPixelWorker(name: PixelWorker, workerData: unknown): Promise<Sharp> {
  const { data, ...shape } = await decoders(() => runWorker<Pixels>(name, workerData));
  return sharp(data, { raw: { ...shape, channels: 4 } });
}
