import { parentPort, workerData } from 'node:worker_threads';

import decode from 'heic-decode';

const images = await decode.all({ buffer: workerData.file });
const pixels = await images[workerData.page].decode();
parentPort?.postMessage(pixels, [pixels.data.buffer]);
