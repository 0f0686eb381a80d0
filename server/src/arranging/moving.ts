import type { DateInput, FormInput, Memory, MoveInput } from '@palace/domain';

import { type LiveMemory, type Permit, permitMemory, permitRoom } from '../access/permit';
import { type Db, lockPalace } from '../infra/database';
import { Refusal } from '../infra/refusal';
import { openRow, sealRow } from '../infra/sealed-text';
import type { MemoryRow, RoomRow } from '../infra/tables';
import { findSlots } from '../memories/slots';
import { showMemories } from '../memories/views';
import { type Caller, transact } from '../services';

/** The columns that put a memory in a slot. A painting that changes wing is that corridor's newest. */
export function placement(
  { now }: Caller,
  memory: MemoryRow,
  room: RoomRow,
  slotIndex: number,
): Pick<LiveMemory, 'roomId' | 'wingId' | 'slotIndex' | 'corridorAt'> {
  const isNewPainting = memory.corridorAt !== null && memory.wingId !== room.wingId;
  return {
    roomId: room.id,
    wingId: room.wingId,
    slotIndex,
    corridorAt: isNewPainting ? now() : memory.corridorAt,
  };
}

/** A room of this palace in which the caller may hang. Each palace has its own key and quota. */
export async function roomToReceive(
  caller: Caller,
  { palace }: Permit,
  id: string,
): Promise<RoomRow> {
  const { room } = await permitRoom(caller, id, 'hang');
  if (room.palaceId !== palace.id)
    throw new Refusal('not_allowed', 'A memory stays in its own palace.');
  if (room.isCorridor)
    throw new Refusal('not_allowed', 'A memory hangs in a room, not in a corridor.');
  return room;
}

/** A room's slots are unique after every statement, so the memories step aside first. */
async function takeDown(db: Db, memories: LiveMemory[]): Promise<void> {
  for (const [index, { id }] of memories.entries())
    await db
      .updateTable('memories')
      .set({ slotIndex: -1 - index })
      .where('id', '=', id)
      .execute();
}

/** Changes all of them or none. `plan` gives the changes for each, in order. */
function arrange(
  caller: Caller,
  memoryIds: string[],
  plan: (inside: Caller, permit: Permit, memories: LiveMemory[]) => Promise<Partial<LiveMemory>[]>,
): Promise<Memory[]> {
  return transact(caller, async inside => {
    const { db } = inside;
    const permit = await permitMemory(inside, memoryIds[0], 'change');
    await lockPalace(db, permit.palace.id);
    const memories: LiveMemory[] = [];
    for (const id of memoryIds) memories.push((await permitMemory(inside, id, 'change')).memory);
    if (memories.some(({ palaceId }) => palaceId !== permit.palace.id))
      throw new Refusal('not_allowed', 'A memory stays in its own palace.');

    const changes = await plan(inside, permit, memories);
    await takeDown(db, memories);
    const arranged: LiveMemory[] = [];
    for (const [index, { id, slotIndex, version }] of memories.entries()) {
      const update = db
        .updateTable('memories')
        .set({ slotIndex, ...changes[index], version: version + 1 })
        .where('id', '=', id);
      arranged.push(await update.returningAll().$castTo<LiveMemory>().executeTakeFirstOrThrow());
    }
    return showMemories(inside, permit, arranged);
  });
}

export function moveMemories(
  caller: Caller,
  { memoryIds, roomId, slotIndex }: MoveInput,
): Promise<Memory[]> {
  return arrange(caller, memoryIds, async (inside, permit, memories) => {
    const room = await roomToReceive(inside, permit, roomId);
    const ownSlots = memories.filter(each => each.roomId === roomId).map(each => each.slotIndex);
    const slots = await findSlots(inside.db, roomId, memories.length, slotIndex, ownSlots);
    return memories.map((memory, index) => placement(inside, memory, room, slots[index]));
  });
}

export function swapMemories(caller: Caller, memoryIds: string[]): Promise<Memory[]> {
  return arrange(caller, memoryIds, async (inside, permit, [first, second]) => {
    const inPlaceOf = async (memory: LiveMemory, other: LiveMemory) =>
      placement(inside, memory, await roomToReceive(inside, permit, other.roomId), other.slotIndex);
    return [await inPlaceOf(first, second), await inPlaceOf(second, first)];
  });
}

export function changeForms(
  caller: Caller,
  { memoryIds, displayForm }: FormInput,
): Promise<Memory[]> {
  return arrange(caller, memoryIds, async () => memoryIds.map(() => ({ displayForm })));
}

export function changeDates(
  caller: Caller,
  { memoryIds, dateValue }: DateInput,
): Promise<Memory[]> {
  return arrange(caller, memoryIds, async (_, { key }, memories) =>
    memories.map(memory => ({
      sealed: sealRow(key, 'memories', memory.id, {
        ...openRow(key, 'memories', memory),
        dateValue,
      }),
    })),
  );
}
