import { QUOTA_BYTES, type StorageLeft } from '@palace/domain';

import { permitRoom } from '../access/permit';
import type { Caller } from '../services';

/** A contributor's figure is rounded up to this, since an exact one would show closed rooms filling. */
const VISITOR_STEP_BYTES = 100e6;

/** The storage is the owner's, so a contributor has no other way to know how many files will fit. */
export async function showStorageLeft(caller: Caller, roomId: string): Promise<StorageLeft> {
  const { palace, role } = await permitRoom(caller, roomId, 'hang');
  const { plan, usedBytes } = await caller.db
    .selectFrom('users')
    .select(['plan', 'usedBytes'])
    .where('id', '=', palace.ownerId)
    .executeTakeFirstOrThrow();
  const step = role === 'owner' ? 1 : VISITOR_STEP_BYTES;
  return { bytes: Math.max(0, Math.ceil((QUOTA_BYTES[plan] - usedBytes) / step) * step) };
}
