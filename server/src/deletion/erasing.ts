import { setImmediate as letOthersIn } from 'node:timers/promises';

import { forgetSearchTexts } from '../arranging/search-texts';
import { MINUTE_MS } from '../infra/clock';
import { emptyLog } from '../infra/database';
import { cancelJobsAbout } from '../infra/jobs';
import type { ErasureRow } from '../infra/tables';
import { type Services, transact } from '../services';
import { palacesOwnedBy } from './holdings';
import { batchOf, STEPS } from './steps';

const BLOBS_PER_BATCH = 200;

/** The palaces take their keys with them. The tables of what is small follow by cascade. */
async function dropAccount({ db }: Services, userId: string): Promise<void> {
  await db
    .deleteFrom('jobs')
    .where(eb => eb('subject', '=', userId).or('subject', 'in', palacesOwnedBy(db, userId)))
    .execute();
  await db.deleteFrom('palaces').where('ownerId', '=', userId).execute();
  await db.deleteFrom('users').where('id', '=', userId).execute();
}

/**
 * Removes one batch of rows or, with none left, gives files that nothing names any more. It begins
 * at the first step each time, which catches what a request that was under way has added.
 */
async function nextBatch(inside: Services, erasure: ErasureRow): Promise<string[]> {
  const { db } = inside;
  for (const step of STEPS) if (await step(inside, erasure)) return [];
  const owned = palacesOwnedBy(db, erasure.userId);
  const fileIds = await batchOf(db.selectFrom('files').select('id').where('palaceId', 'in', owned));
  if (!fileIds.length) await dropAccount(inside, erasure.userId);
  return fileIds;
}

/** A blob goes before the row that names it, so that a crash leaves none behind. */
async function eraseFiles(services: Services, ids: string[]): Promise<void> {
  const { db, blobs } = services;
  const withCopies = db
    .selectFrom('files')
    .select('id')
    .where(eb => eb('id', 'in', ids).or('originalId', 'in', ids));
  const parts = await db
    .selectFrom('fileParts')
    .select('blobName')
    .where('fileId', 'in', withCopies)
    .limit(BLOBS_PER_BATCH)
    .execute();
  const names = parts.map(({ blobName }) => blobName);
  // One at a time, since reading and writing for everyone else shares these threads.
  for (const name of names) await blobs.remove(name);
  await transact(services, async inside => {
    await inside.db.deleteFrom('fileParts').where('blobName', 'in', names).execute();
    if (names.length === BLOBS_PER_BATCH) return;
    await cancelJobsAbout(inside.db, ids);
    await inside.db.deleteFrom('files').where('id', 'in', ids).execute();
  });
}

/** The job that removes all of a closed account. It keeps no place, so it can begin again anywhere. */
export async function eraseAccount(
  services: Services,
  id: string,
  stopping: AbortSignal,
): Promise<number | void> {
  const { db, now } = services;
  const pending = db.selectFrom('erasures').selectAll().where('id', '=', id);
  for (;;) {
    const erasure = await pending.executeTakeFirst();
    if (!erasure) break;
    if (stopping.aborted) return now();
    const fileIds = await transact(services, inside => nextBatch(inside, erasure));
    if (fileIds.length) await eraseFiles(services, fileIds);
    await letOthersIn();
  }
  forgetSearchTexts();
  return (await emptyLog(db)) ? undefined : now() + MINUTE_MS;
}
