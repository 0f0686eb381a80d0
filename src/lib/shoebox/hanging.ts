import uuid from 'react-native-uuid';

import { readerOf } from '@/platform/file-bytes';
import { readRecord, writeRecord } from '@/platform/locker';
import { askBeforeUnload } from '@/platform/page';
import { dropScratch } from '@/platform/scratch';

import { addRoom, deletePlace } from '../api/building';
import { codeOf, isPassing } from '../api/problem';
import type { RoomSite } from '../palace/sites';
import { discardJob, forgetBatch, queueMemories } from '../queue/actions';
import { openJournal } from '../queue/session';
import { type Batch, batchOf, queueStore } from '../queue/store';
import type { NewMemory } from '../queue/types';
import type { Placing } from './plan';
import {
  asStopped,
  forgetShoebox,
  type Handed,
  inTurn,
  keepShoebox,
  keyOf,
  reviseShoebox,
  settleShoebox,
  type ShoeboxRecord,
} from './records';
import { nameOf, skip, type Skipped, type SkipReason } from './types';

/** Copying must run well ahead of sending, since only what is copied outlasts a closed page. */
const AT_ONCE = 12;
const WAIT_FOR_SPACE_MS = 2000;

const batchNow = (id: string): Batch => batchOf(queueStore.getState(), id);

/** The server refuses to delete a room in which anything hangs. Gives those that could not be tried. */
async function removeRooms(roomIds: string[]): Promise<string[]> {
  const untried: string[] = [];
  for (const id of roomIds)
    await deletePlace('room', id).catch(error => isPassing(error) && untried.push(id));
  return untried;
}

/** A device that is full gets room as the earlier files go up. Gives the reason if this one can't be held. */
async function handOver(
  id: string,
  memory: NewMemory,
  isStopped: () => Promise<boolean>,
): Promise<SkipReason | undefined> {
  for (;;) {
    const hungBefore = batchNow(id).hung.length;
    try {
      await queueMemories([{ ...memory, batchId: id }]);
      await dropScratch(memory.file);
      return undefined;
    } catch (error) {
      if (codeOf(error) !== 'device_full') throw error;
    }
    if (!(await readerOf(memory.file)({ start: 0, end: 1 }).catch(() => null))) return 'unreadable';
    for (let isFreed = false; !isFreed; ) {
      await new Promise<void>(resolve => setTimeout(resolve, WAIT_FOR_SPACE_MS));
      if (await isStopped()) return 'stopped';
      const { hung, waiting } = batchNow(id);
      isFreed = hung.length > hungBefore;
      if (!isFreed && !waiting.length) return 'device_full';
    }
  }
}

async function handAllOver(record: ShoeboxRecord, memories: NewMemory[]): Promise<void> {
  const { id } = record;
  // Taken now, since another user may sign in meanwhile.
  const [journal, countKey, stopKey] = [
    openJournal(),
    keyOf('count', id),
    keyOf('stop', id),
  ] as const;
  const isStopped = async (): Promise<boolean> => !!(await readRecord(stopKey)) || journal.isClosed;
  const skipped = [...record.skipped];
  for (let count = 0; count < memories.length && !(await isStopped()); count += AT_ONCE) {
    const handed: Handed = { count, beyond: [] };
    await Promise.all(
      memories.slice(count, count + AT_ONCE).map(async (memory, place) => {
        const reason = await handOver(id, memory, isStopped);
        if (journal.isClosed) return;
        if (reason) {
          skipped.unshift(skip(memory.file, reason));
          await keepShoebox({ ...record, skipped });
        }
        handed.beyond.push(place);
        await writeRecord(countKey, handed);
      }),
    );
  }
}

export interface Decision {
  site: RoomSite;
  placings: Placing[];
  newRoomNames: string[];
  skipped: Skipped[];
}

/** Makes the rooms, and resolves with the shoebox's id while its files are still going into the queue. */
export async function startShoebox({
  site,
  placings,
  newRoomNames,
  skipped,
}: Decision): Promise<string> {
  const { palace, wing, room } = site;
  const record: ShoeboxRecord = {
    id: uuid.v4(),
    roomId: room.id,
    startedAt: Date.now(),
    bytes: placings.reduce((bytes, { file }) => bytes + file.bytes, 0),
    handingOver: placings.map(({ file }) => nameOf(file)),
    newRoomIds: [],
    skipped,
  };
  try {
    for (const name of newRoomNames) record.newRoomIds.push((await addRoom(wing.id, name)).id);
    await keepShoebox(record);
  } catch (error) {
    await removeRooms(record.newRoomIds);
    throw error;
  }

  const roomIds = [room.id, ...record.newRoomIds];
  // No date is sent: the server reads it from the whole file.
  const memories = placings.map(({ file, roomNumber, slotIndex }) => ({
    palaceId: palace.id,
    roomId: roomIds[roomNumber],
    file,
    details: { slotIndex },
  }));
  const stopAsking = askBeforeUnload();
  void inTurn(record.id, () => handAllOver(record, memories))
    .finally(stopAsking)
    .then(() => settleShoebox(record.id))
    // After a sign-out, say. It is settled when it is next looked at, and the rest reported.
    .catch(() => undefined);
  return record.id;
}

/** From the last, so that the queue does not start on each next one. Gives their names. */
async function discardWaiting(id: string): Promise<string[]> {
  const { waiting } = batchNow(id);
  for (const job of [...waiting].reverse()) await discardJob(job.id);
  return waiting.flatMap(({ file }) => (file ? nameOf(file) : []));
}

/** What hangs stays, and so does what is held for a reason. */
export async function stopShoebox(id: string): Promise<void> {
  await writeRecord(keyOf('stop', id), {});
  const names = await discardWaiting(id);
  await settleShoebox(id);
  // One more may have been on its way into the queue.
  names.push(...(await discardWaiting(id)));
  await reviseShoebox(id, async ({ skipped }) => ({ skipped: [...asStopped(names), ...skipped] }));
}

/** Takes away the rooms that were made for files which never came. */
export const removeUnusedRooms = (id: string): Promise<void> =>
  reviseShoebox(id, async ({ newRoomIds }) => {
    const { hung, waiting, held } = batchNow(id);
    const used = new Set(
      [...hung, ...[...waiting, ...held].map(job => job.base)].map(each => each.roomId),
    );
    const unused = newRoomIds.filter(roomId => !used.has(roomId));
    if (!unused.length) return undefined;
    const untried = await removeRooms(unused);
    return {
      newRoomIds: newRoomIds.filter(roomId => used.has(roomId) || untried.includes(roomId)),
    };
  });

export async function finishShoebox(id: string): Promise<void> {
  await removeUnusedRooms(id);
  // In this order, since without the batch its rooms would seem unused.
  await forgetShoebox(id);
  await forgetBatch(id);
}
