import { QUOTA_BYTES } from '@palace/domain';

import type { Db } from '../infra/database';
import { Refusal } from '../infra/refusal';

// Bytes count against the palace's owner, whoever sent them.

const ownerOf = (db: Db, palaceId: string) =>
  db.selectFrom('palaces').select('ownerId').where('id', '=', palaceId);

/** One conditional update, so that racing uploads can't pass the quota together. */
export async function reserveBytes(db: Db, palaceId: string, bytes: number): Promise<void> {
  const owner = await db
    .selectFrom('users')
    .select(['id', 'plan'])
    .where('id', '=', ownerOf(db, palaceId))
    .executeTakeFirstOrThrow();
  const { numUpdatedRows } = await db
    .updateTable('users')
    .set(eb => ({ reservedBytes: eb('reservedBytes', '+', bytes) }))
    .where('id', '=', owner.id)
    .where(eb =>
      eb(eb('usedBytes', '+', eb.ref('reservedBytes')), '<=', QUOTA_BYTES[owner.plan] - bytes),
    )
    .executeTakeFirstOrThrow();
  if (!numUpdatedRows)
    throw new Refusal('quota_exceeded', 'The palace has no storage left for this file.');
}

export async function adjustBytes(
  db: Db,
  palaceId: string,
  { used = 0, reserved = 0 }: { used?: number; reserved?: number },
): Promise<void> {
  await db
    .updateTable('users')
    .set(eb => ({
      usedBytes: eb('usedBytes', '+', used),
      reservedBytes: eb('reservedBytes', '+', reserved),
    }))
    .where('id', '=', ownerOf(db, palaceId))
    .execute();
}
