import { type DeletedMemory, QUOTA_BYTES } from '@palace/domain';

import { type DeletedRow, type Permit, permitDeleted, permitMemory } from '../access/permit';
import { demand } from '../access/rules';
import { type Db, lockPalace } from '../infra/database';
import { Refusal } from '../infra/refusal';
import type { MemoryRow } from '../infra/tables';
import { bytesOf, eraseMemory } from '../memories/erasing';
import type { Caller } from '../services';
import { showDeleted } from './deleted-view';

// Deleted memories are free, so without a cap the bin would be storage without end.
// Like the quota, it is counted over all the palaces of one owner.

type MemoryPermit = Permit & { memory: MemoryRow };

/** The longest-deleted memories that must go before this one fits. */
async function overflowFor(db: Db, { palace, memory }: MemoryPermit): Promise<DeletedRow[]> {
  const { plan } = await db
    .selectFrom('users')
    .select('plan')
    .where('id', '=', palace.ownerId)
    .executeTakeFirstOrThrow();
  const deleted = await db
    .selectFrom('memories')
    .selectAll()
    .where(
      'palaceId',
      'in',
      db.selectFrom('palaces').select('id').where('ownerId', '=', palace.ownerId),
    )
    .where('deletedAt', 'is not', null)
    .orderBy('deletedAt')
    .orderBy('createdAt')
    .$castTo<DeletedRow>()
    .execute();
  let excess =
    deleted.reduce((sum, row) => sum + bytesOf(row), bytesOf(memory)) - QUOTA_BYTES[plan];
  const overflow: DeletedRow[] = [];
  for (const row of deleted) {
    if (excess <= 0) break;
    overflow.push(row);
    excess -= bytesOf(row);
  }
  return overflow;
}

/** What deleting this memory would erase early. */
export async function showOverflow(caller: Caller, id: string): Promise<DeletedMemory[]> {
  const permit = await permitMemory(caller, id, 'change');
  const overflow = await overflowFor(caller.db, permit);
  if (overflow.length) demand(permit.role, 'thinBin');
  const shown: DeletedMemory[] = [];
  for (const row of overflow)
    shown.push(showDeleted(caller, await permitDeleted(caller, row.id), row));
  return shown;
}

/** Call it in the transaction that deletes the memory. It erases no more than the `drop` agreed to. */
export async function makeRoomInBin(
  inside: Caller,
  permit: MemoryPermit,
  drop: number,
): Promise<void> {
  await lockPalace(inside.db, permit.palace.id);
  const overflow = await overflowFor(inside.db, permit);
  if (!overflow.length) return;
  if (overflow.length > drop)
    throw new Refusal(
      'bin_full',
      `Recently deleted is full. Send drop=${overflow.length} to erase that many of its oldest.`,
    );
  demand(permit.role, 'thinBin');
  for (const row of overflow) await eraseMemory(inside, row);
}
