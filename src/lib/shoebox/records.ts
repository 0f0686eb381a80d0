// The queue knows a shoebox's files. These records hold the rest, so that it outlasts a restart too.
import { readRecord, readRecords, removeRecord, writeRecord } from '@/platform/locker';
import { takeTurn } from '@/platform/tabs';

import type { Query } from '../api/queries';
import { queryClient } from '../api/query-client';
import { openJournal } from '../queue/session';
import type { Skipped } from './types';

export interface ShoeboxRecord {
  /** Also its batch in the queue. */
  id: string;
  roomId: string;
  startedAt: number;
  bytes: number;
  /** The names of all its files, until the queue has been given the last. */
  handingOver: string[];
  /** Made for it, and taken away again if nothing comes to hang there. */
  newRoomIds: string[];
  skipped: Skipped[];
}

/** The queue has been given the first `count` files, and those at these places in the rest. */
export interface Handed {
  count: number;
  beyond: number[];
}

/** `count` and `stop` are apart from the `record`, which is too long to rewrite for every file. */
const PARTS = ['record', 'count', 'stop'] as const;

export const keyOf = (part: (typeof PARTS)[number], id = ''): string =>
  `shoebox:${openJournal().userId}:${part}:${id}`;

export const readShoeboxes = async (): Promise<ShoeboxRecord[]> =>
  (await readRecords<ShoeboxRecord>(keyOf('record'))).sort((a, b) => a.startedAt - b.startedAt);

export const shoeboxesQuery: Query<ShoeboxRecord[]> = {
  queryKey: ['shoeboxes'],
  queryFn: readShoeboxes,
};

const showChange = (): Promise<void> =>
  queryClient.invalidateQueries({ queryKey: shoeboxesQuery.queryKey, refetchType: 'all' });

export async function keepShoebox(record: ShoeboxRecord): Promise<void> {
  await writeRecord(keyOf('record', record.id), record);
  await showChange();
}

/** Whichever tab hands a shoebox over has the turn until it is done, or closed. */
export const inTurn = (id: string, work: () => Promise<void>): Promise<void> =>
  takeTurn(`shoebox:${id}`, work);

export function reviseShoebox(
  id: string,
  revise: (record: ShoeboxRecord) => Promise<Partial<ShoeboxRecord> | undefined>,
): Promise<void> {
  return inTurn(id, async () => {
    const record = await readRecord<ShoeboxRecord>(keyOf('record', id));
    const changes = record && (await revise(record));
    await (changes ? keepShoebox({ ...record, ...changes }) : showChange());
  });
}

export const asStopped = (names: string[]): Skipped[] =>
  names.map(name => ({ name, reason: 'stopped' }));

/** Waits for the handing over to end. If it was cut short, the files that it never reached are reported. */
export const settleShoebox = (id: string): Promise<void> =>
  reviseShoebox(id, async ({ handingOver, skipped }) => {
    if (!handingOver.length) return undefined;
    const { count = 0, beyond = [] } = (await readRecord<Handed>(keyOf('count', id))) ?? {};
    const missed = handingOver
      .slice(count)
      .filter((_, place) => !beyond.some(each => each === place));
    return { handingOver: [], skipped: [...asStopped(missed), ...skipped] };
  });

export async function forgetShoebox(id: string): Promise<void> {
  for (const part of PARTS) await removeRecord(keyOf(part, id));
  await showChange();
}
