import { createHash } from 'node:crypto';

import type { BlobStore } from './blob-store';
import { type Config, placeOfData } from './config';
import type { Db } from './database';
import { PROOF_ID } from './master-key';
import { SetupError } from './refusal';

/** The sealed proof of the key differs for every database, and a backup keeps it. */
export async function identityOf(db: Db): Promise<string> {
  const { sealed } = await db
    .selectFrom('secrets')
    .select('sealed')
    .where('id', '=', PROOF_ID)
    .executeTakeFirstOrThrow();
  return createHash('sha256').update(sealed).digest('hex');
}

/** True if the two have a file in common, or neither has any. */
async function fitTogether(db: Db, blobs: BlobStore): Promise<boolean> {
  const parts = db.selectFrom('fileParts').select('blobName').limit(1);
  let isEmpty = !(await parts.executeTakeFirst());
  for await (const { name } of blobs.list()) {
    if (await parts.where('blobName', '=', name).executeTakeFirst()) return true;
    isEmpty = false;
  }
  return isEmpty;
}

/** Ties the file store to one database for good. With any other, the sweep would take every file for a stray. */
export async function pair(db: Db, blobs: BlobStore, config: Config): Promise<void> {
  const identity = await identityOf(db);
  if (!(await blobs.owner()) && (await fitTogether(db, blobs))) await blobs.claim(identity);
  if ((await blobs.owner()) === identity) return;
  throw new SetupError(
    `The database and the files in ${placeOfData(config)} do not belong together. ` +
      'Name the two that were used together, or an empty one of each. No file was changed.',
  );
}
