import { runOfFreeSlots } from '@palace/domain';

import type { Db } from '../infra/database';
import { Refusal } from '../infra/refusal';

/** Slots for all of them or a refusal. Memories that are moving do not stand in their own way. */
export async function findSlots(
  db: Db,
  roomId: string,
  count: number,
  wish?: number,
  ownSlots: (number | undefined)[] = [],
): Promise<number[]> {
  const rows = await db
    .selectFrom('memories')
    .select('slotIndex')
    .where('roomId', '=', roomId)
    .where('slotIndex', 'is not', null)
    .$castTo<{ slotIndex: number }>()
    .execute();
  const taken = rows.map(row => row.slotIndex).filter(slot => !ownSlots.includes(slot));
  const slots = runOfFreeSlots(taken, count, wish);
  if (!slots)
    throw new Refusal('room_full', 'This room is full. Choose another, or add a new one.');
  return slots;
}

/** The wished slot or the nearest free one. */
export async function findSlot(
  db: Db,
  roomId: string,
  wish?: number,
  ownSlot?: number,
): Promise<number> {
  const [slot] = await findSlots(db, roomId, 1, wish, [ownSlot]);
  return slot;
}
