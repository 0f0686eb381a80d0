import { availableParallelism } from 'node:os';

import pLimit from 'p-limit';

import { Refusal } from '../infra/refusal';

/** sharp and the disk share Node's four threads. One is left free, so that rooms stay quick to read. */
const darkroom = pLimit(Math.min(availableParallelism(), 3));
const MAX_WAITING = 100;

/** `work` should read its file only when its turn comes, so that a long queue takes no memory. */
export async function inDarkroom<Result>(work: () => Promise<Result>): Promise<Result> {
  if (darkroom.pendingCount >= MAX_WAITING)
    throw new Refusal('busy', 'The server is busy. Try again in a moment.');
  return darkroom(work);
}
