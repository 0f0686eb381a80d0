import { nearestFreeSlot } from '@palace/domain';

import type { Db } from '../infra/database';
import { Refusal } from '../infra/refusal';

/** The wished slot or the nearest free one. A memory that is moving does not stand in its own way. */
export async function findSlot(
  db: Db,
  roomId: string,
  wish?: number,
  ownSlot?: number,
): Promise<number> {
  const rows = await db
    .selectFrom('memories')
    .select('slotIndex')
    .where('roomId', '=', roomId)
    .where('slotIndex', 'is not', null)
    .$castTo<{ slotIndex: number }>()
    .execute();
  const taken = rows.map(row => row.slotIndex).filter(slot => slot !== ownSlot);
  const slot = nearestFreeSlot(taken, wish);
  if (slot === null)
    throw new Refusal('room_full', 'This room is full. Choose another, or add a new one.');
  return slot;
}
