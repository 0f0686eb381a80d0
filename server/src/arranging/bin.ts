import type { DeletedMemory, Memory, Person } from '@palace/domain';
import type { FastifyReply, FastifyRequest } from 'fastify';

import {
  allPermits,
  found,
  mayRestore,
  type Permit,
  permitDeleted,
  permitMemory,
} from '../access/permit';
import { adjustBytes, reserveBytes } from '../account/quota';
import { type Db, lockPalace } from '../infra/database';
import { cancelJob } from '../infra/jobs';
import { Refusal } from '../infra/refusal';
import type { MemoryRow, PersonRow, ReplacedFileRow } from '../infra/tables';
import { findFile } from '../media/files';
import { sendSealedFile } from '../media/send-file';
import { sendMedia } from '../media/send-media';
import { columnsOf, resumeConversion, swapFile } from '../memories/replacing';
import { findSlot } from '../memories/slots';
import { showMemory } from '../memories/views';
import { swapPortrait } from '../people/portraits';
import { showPerson } from '../people/views';
import { type Caller, transact } from '../services';
import { type BinEntry, bytesOf, entriesIn, eraseEntry } from './bin-entries';
import { demandBinFits } from './bin-size';
import { showDeleted } from './deleted-view';
import { placement, roomToReceive } from './moving';

/** All that the caller may restore, last deleted first. */
export async function showBin(caller: Caller): Promise<DeletedMemory[]> {
  const shown: DeletedMemory[] = [];
  for (const permit of await allPermits(caller)) {
    for (const entry of await entriesIn(caller.db, [permit.palace.id]))
      if (await mayRestore(caller, permit, entry.memory))
        shown.push(showDeleted(caller, permit, entry));
  }
  return shown.sort((a, b) => b.deletedAt.localeCompare(a.deletedAt));
}

/** For an earlier photo or video, that in place of its memory's own. */
export async function sendDeletedPicture(
  request: FastifyRequest,
  reply: FastifyReply,
  id: string,
): Promise<FastifyReply> {
  const { entry, key } = await permitDeleted(request.caller, id);
  if (entry.person) {
    const copy = found(await findFile(request.caller.db, id, 'wall'), 'portrait');
    return sendSealedFile(request, reply, key, copy);
  }
  const memory = { ...entry.memory, ...(entry.file && columnsOf(entry.file)) };
  return sendMedia(request, reply, { memory, key }, 'wall');
}

/** Takes an entry out of the bin. It is read again under the lock, so only one caller gets it. */
function leaveBin<Result>(
  caller: Caller,
  id: string,
  work: (inside: Caller, permit: Permit, entry: BinEntry) => Promise<Result>,
): Promise<Result> {
  return transact(caller, async inside => {
    await lockPalace(inside.db, (await permitDeleted(inside, id)).palace.id);
    const permit = await permitDeleted(inside, id);
    return work(inside, permit, permit.entry);
  });
}

async function countAgain(db: Db, palaceId: string, id: string, bytes: number): Promise<void> {
  await cancelJob(db, 'purge-memory', id);
  await reserveBytes(db, palaceId, bytes);
  await adjustBytes(db, palaceId, { used: bytes, reserved: -bytes });
}

/** Never into another room unasked, since that room may have other visitors. */
async function hangAgain(
  inside: Caller,
  permit: Permit,
  memory: MemoryRow,
  roomId = memory.roomId,
): Promise<void> {
  const { db } = inside;
  if (!roomId) throw new Refusal('invalid_input', 'Its room is gone. Name another in roomId.');
  const room = await roomToReceive(inside, permit, roomId);
  const wish = roomId === memory.roomId ? memory.formerSlot : null;
  const slotIndex = await findSlot(db, roomId, wish ?? undefined);
  await countAgain(db, memory.palaceId, memory.id, bytesOf(memory));
  await db
    .updateTable('memories')
    .set({ ...placement(inside, memory, room, slotIndex), deletedAt: null })
    .where('id', '=', memory.id)
    .execute();
}

/** What had taken its place goes to the bin in turn, so restoring can be undone too. */
async function putBack(inside: Caller, file: ReplacedFileRow): Promise<void> {
  const { db } = inside;
  const permit = await permitMemory(inside, file.memoryId, 'change');
  await db.deleteFrom('replacedFiles').where('id', '=', file.id).execute();
  const isSwapped = await swapFile(inside, permit.memory, columnsOf(file));
  await countAgain(db, permit.palace.id, file.id, file.bytes);
  await resumeConversion(inside, file);
  if (isSwapped) await demandBinFits(db, permit);
}

async function putPortraitBack(
  inside: Caller,
  permit: Permit,
  person: PersonRow,
  file: BinEntry,
): Promise<Person> {
  const { db } = inside;
  await db.deleteFrom('replacedPortraits').where('id', '=', file.id).execute();
  const isSwapped = await swapPortrait(inside, person, file);
  await countAgain(db, person.palaceId, file.id, file.bytes);
  if (isSwapped) await demandBinFits(db, permit);
  return showPerson(inside, person.id);
}

/** An earlier file of a memory that was deleted since brings that memory back with it. */
export function restoreMemory(
  caller: Caller,
  id: string,
  roomId?: string,
): Promise<Memory | Person> {
  return leaveBin<Memory | Person>(caller, id, async (inside, permit, entry) => {
    if (entry.person) return putPortraitBack(inside, permit, entry.person, entry);
    const { memory, file } = entry;
    if (memory.deletedAt !== null) await hangAgain(inside, permit, memory, roomId);
    if (file) await putBack(inside, file);
    await inside.db
      .updateTable('memories')
      .set({ version: memory.version + 1 })
      .where('id', '=', memory.id)
      .execute();
    return showMemory(inside, memory.id);
  });
}

export const eraseDeleted = (caller: Caller, id: string): Promise<unknown> =>
  leaveBin(caller, id, (inside, _permit, entry) => eraseEntry(inside, entry));
