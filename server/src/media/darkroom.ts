import { availableParallelism } from 'node:os';

import pLimit from 'p-limit';

import { Refusal } from '../infra/refusal';

const NODE_THREADS = Number(process.env.UV_THREADPOOL_SIZE) || 4;
const MOST_AT_ONCE = 4;

/** sharp and the disk share Node's threads. Some are left free, so that pictures stay quick to read. */
const darkroom = pLimit(
  Math.max(1, Math.min(availableParallelism(), NODE_THREADS - 1, MOST_AT_ONCE)),
);
const MAX_WAITING = 100;

/** `work` should read its file only when its turn comes, so that a long queue takes no memory. */
export async function inDarkroom<Result>(work: () => Promise<Result>): Promise<Result> {
  if (darkroom.pendingCount >= MAX_WAITING)
    throw new Refusal('busy', 'The server is busy. Try again in a moment.');
  return darkroom(work);
}
