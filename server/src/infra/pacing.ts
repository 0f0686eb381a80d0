import { setImmediate as nextTurn } from 'node:timers/promises';

export type Chunks = AsyncIterable<Uint8Array> | Iterable<Uint8Array>;

/** Well under a millisecond of sealing or hashing. */
const BYTES_PER_TURN = 256 * 1024;

/** The same bytes, with pauses in which other requests are served, so that no large file holds them up. */
export async function* paced(chunks: Chunks): AsyncGenerator<Uint8Array> {
  let sincePause = 0;
  for await (const chunk of chunks) {
    for (let at = 0; at < chunk.length; at += BYTES_PER_TURN) {
      if (sincePause >= BYTES_PER_TURN) sincePause = await nextTurn(0);
      const slice = chunk.subarray(at, at + BYTES_PER_TURN);
      sincePause += slice.length;
      yield slice;
    }
  }
}
