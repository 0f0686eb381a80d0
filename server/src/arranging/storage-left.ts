import { QUOTA_BYTES, type StorageLeft } from '@palace/domain';

import { permitRoom } from '../access/permit';
import type { Caller } from '../services';

/** The storage is the owner's, so a contributor has no other way to know how many files will fit. */
export async function showStorageLeft(caller: Caller, roomId: string): Promise<StorageLeft> {
  const { palace } = await permitRoom(caller, roomId, 'hang');
  const { plan, usedBytes } = await caller.db
    .selectFrom('users')
    .select(['plan', 'usedBytes'])
    .where('id', '=', palace.ownerId)
    .executeTakeFirstOrThrow();
  return { bytes: Math.max(0, QUOTA_BYTES[plan] - usedBytes) };
}
