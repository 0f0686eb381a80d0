import { type DeletedMemory, QUOTA_BYTES } from '@palace/domain';

import { type Permit, permitDeleted, permitMemory } from '../access/permit';
import { may } from '../access/rules';
import type { Db } from '../infra/database';
import { Refusal } from '../infra/refusal';
import type { Caller } from '../services';
import { type BinEntry, bytesOf, entriesIn, eraseEntry } from './bin-entries';
import { showDeleted } from './deleted-view';

// Deleted memories are free, so without a cap the bin would be storage without end.
// Like the quota, it is counted over all the palaces of one owner.

/** The longest-deleted entries that must go before `addedBytes` more fit. */
async function overflowFor(db: Db, { palace }: Permit, addedBytes: number): Promise<BinEntry[]> {
  const palaces = await db
    .selectFrom('palaces')
    .innerJoin('users', 'users.id', 'ownerId')
    .select(['palaces.id', 'plan'])
    .where('ownerId', '=', palace.ownerId)
    .execute();
  const palaceIds = palaces.map(({ id }) => id);
  const entries = await entriesIn(db, palaceIds);
  let excess =
    entries.reduce((sum, { bytes }) => sum + bytes, addedBytes) - QUOTA_BYTES[palaces[0].plan];
  const overflow: BinEntry[] = [];
  for (const entry of entries) {
    if (excess <= 0) break;
    overflow.push(entry);
    excess -= entry.bytes;
  }
  return overflow;
}

/** A contributor learns that the bin is full, and nothing of what is in it. */
function demandThinning({ role }: Permit): void {
  if (!may(role, 'thinBin'))
    throw new Refusal('bin_full', 'Recently deleted is full. Only the owner can make room.');
}

/** What deleting this memory would erase early. */
export async function showOverflow(caller: Caller, id: string): Promise<DeletedMemory[]> {
  const permit = await permitMemory(caller, id, 'change');
  const overflow = await overflowFor(caller.db, permit, bytesOf(permit.memory));
  if (overflow.length) demandThinning(permit);
  const shown: DeletedMemory[] = [];
  for (const entry of overflow)
    shown.push(showDeleted(caller, await permitDeleted(caller, entry.id), entry));
  return shown;
}

/** Call it in the transaction that deletes the memory. It erases no more than the `drop` agreed to. */
export async function makeRoomInBin(
  inside: Caller,
  permit: Permit,
  bytes: number,
  drop: number,
): Promise<void> {
  const overflow = await overflowFor(inside.db, permit, bytes);
  if (!overflow.length) return;
  demandThinning(permit);
  if (overflow.length > drop)
    throw new Refusal(
      'bin_full',
      `Recently deleted is full. Send drop=${overflow.length} to erase that many of its oldest.`,
    );
  for (const entry of overflow) await eraseEntry(inside, entry);
}

/** Ends a transaction that put a replaced file in the bin. Nothing is erased for its sake. */
export async function demandBinFits(db: Db, permit: Permit): Promise<void> {
  if ((await overflowFor(db, permit, 0)).length)
    throw new Refusal('bin_full', 'Recently deleted has no room for the file that this replaces.');
}
