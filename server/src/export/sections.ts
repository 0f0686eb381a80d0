import { setImmediate as nextTurn } from 'node:timers/promises';

import type { ExportPermit } from '../access/exporting';
import { type Caller, transact } from '../services';
import type { Packing } from './packing';

/** One palace, on its way into an archive. */
export interface Source extends ExportPermit {
  packing: Packing;
  name: string | null;
  folder: string;
}

export type Records = AsyncIterable<object> | Iterable<object>;
/** The records of one kind in one palace. */
export type Section = (caller: Caller, source: Source) => Records;

const RECORDS_PER_TURN = 20;

/**
 * Each record is read together with its files in a transaction, so an edit can't come between them.
 * One that has gone since the ids were listed is skipped.
 */
export async function* recordsOf(
  caller: Caller,
  ids: Promise<{ id: string }[]>,
  describe: (inside: Caller, id: string) => Promise<object | undefined>,
): AsyncGenerator<object> {
  const all = await ids;
  for (let first = 0; first < all.length; first += RECORDS_PER_TURN) {
    yield* await transact(caller, async inside => {
      const records: object[] = [];
      for (const { id } of all.slice(first, first + RECORDS_PER_TURN)) {
        const record = await describe(inside, id);
        if (record) records.push(record);
      }
      return records;
    });
    await nextTurn();
  }
}
