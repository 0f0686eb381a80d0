import { QUOTA_BYTES } from '@palace/domain';

import { DAY_MS, MINUTE_MS } from '../infra/clock';
import type { Services } from '../services';

/** An upload that receives nothing is kept for this long, unless its bytes are needed. */
export const UPLOAD_KEPT_MS = 30 * DAY_MS;
/** After this long without a byte, it gives way to a file that would not fit otherwise. */
const GIVES_WAY_AFTER_MS = 10 * MINUTE_MS;

/**
 * The resting uploads to drop so that `bytes` more fit the owner's quota: none if they fit already,
 * or would not fit even then. Those that lose the least go first. Their senders still have the files.
 */
export async function uploadsInTheWay(
  { db, now }: Services,
  ownerId: string,
  bytes: number,
): Promise<string[]> {
  const { plan, usedBytes, reservedBytes } = await db
    .selectFrom('users')
    .select(['plan', 'usedBytes', 'reservedBytes'])
    .where('id', '=', ownerId)
    .executeTakeFirstOrThrow();
  let lacking = usedBytes + reservedBytes + bytes - QUOTA_BYTES[plan];
  if (lacking <= 0) return [];

  const resting = await db
    .selectFrom('uploads')
    .innerJoin('files', 'files.id', 'uploads.id')
    .innerJoin('palaces', 'palaces.id', 'files.palaceId')
    .select(['uploads.id', 'bytes'])
    .where('ownerId', '=', ownerId)
    .where('expiresAt', '<=', now() + UPLOAD_KEPT_MS - GIVES_WAY_AFTER_MS)
    .orderBy('receivedBytes')
    .orderBy('expiresAt')
    .execute();
  const doomed: string[] = [];
  for (const upload of resting) {
    doomed.push(upload.id);
    lacking -= upload.bytes;
    if (lacking <= 0) return doomed;
  }
  return [];
}
