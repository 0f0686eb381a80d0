import type { DeletedMemory, Memory } from '@palace/domain';

import {
  allPermits,
  type DeletedRow,
  mayRestore,
  type Permit,
  permitDeleted,
} from '../access/permit';
import { adjustBytes, reserveBytes } from '../account/quota';
import { lockPalace } from '../infra/database';
import { cancelJob } from '../infra/jobs';
import { Refusal } from '../infra/refusal';
import { bytesOf, eraseMemory } from '../memories/erasing';
import { findSlot } from '../memories/slots';
import { showMemory } from '../memories/views';
import { type Caller, transact } from '../services';
import { showDeleted } from './deleted-view';
import { placement, roomToReceive } from './moving';

/** All that the caller may restore, last deleted first. */
export async function showBin(caller: Caller): Promise<DeletedMemory[]> {
  const byPalace: DeletedMemory[][] = [];
  for (const permit of await allPermits(caller)) {
    const rows = await caller.db
      .selectFrom('memories')
      .selectAll()
      .where('palaceId', '=', permit.palace.id)
      .where('deletedAt', 'is not', null)
      .$castTo<DeletedRow>()
      .execute();
    byPalace.push(
      rows
        .filter(row => mayRestore(caller, permit, row))
        .map(row => showDeleted(caller, permit, row)),
    );
  }
  return byPalace.flat().sort((a, b) => b.deletedAt.localeCompare(a.deletedAt));
}

/** Takes a memory out of the bin. It is read again under the lock, so only one caller gets it. */
function leaveBin<Result>(
  caller: Caller,
  id: string,
  work: (inside: Caller, permit: Permit & { memory: DeletedRow }) => Promise<Result>,
): Promise<Result> {
  return transact(caller, async inside => {
    await lockPalace(inside.db, (await permitDeleted(inside, id)).palace.id);
    const permit = await permitDeleted(inside, id);
    await cancelJob(inside.db, 'purge-memory', id);
    return work(inside, permit);
  });
}

/** Never into another room unasked, since that room may have other visitors. */
export function restoreMemory(caller: Caller, id: string, chosenRoomId?: string): Promise<Memory> {
  return leaveBin(caller, id, async (inside, permit) => {
    const { db } = inside;
    const { memory } = permit;
    const roomId = chosenRoomId ?? memory.roomId;
    if (!roomId) throw new Refusal('invalid_input', 'Its room is gone. Name another in roomId.');
    const room = await roomToReceive(inside, permit, roomId);
    const wish = roomId === memory.roomId ? memory.formerSlot : null;
    const slotIndex = await findSlot(db, roomId, wish ?? undefined);

    const bytes = bytesOf(memory);
    await reserveBytes(db, memory.palaceId, bytes);
    await adjustBytes(db, memory.palaceId, { used: bytes, reserved: -bytes });
    await db
      .updateTable('memories')
      .set({
        ...placement(inside, memory, room, slotIndex),
        deletedAt: null,
        version: memory.version + 1,
      })
      .where('id', '=', id)
      .execute();
    return showMemory(inside, id);
  });
}

export const eraseDeleted = (caller: Caller, id: string): Promise<unknown> =>
  leaveBin(caller, id, (inside, { memory }) => eraseMemory(inside, memory));
