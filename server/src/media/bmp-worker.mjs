import { parentPort, workerData } from 'node:worker_threads';

import { decode } from '@cwasm/nsbmp';

const { width, height, data } = decode(workerData);
parentPort?.postMessage({ width, height, data }, [/** @type {ArrayBuffer} */ (data.buffer)]);
