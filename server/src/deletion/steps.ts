import { type SelectQueryBuilder, sql } from 'kysely';

import { adjustBytes } from '../account/quota';
import { bytesOf, eraseEntry } from '../arranging/bin-entries';
import type { Db } from '../infra/database';
import { cancelJobsAbout } from '../infra/jobs';
import type { ErasureRow, Tables } from '../infra/tables';
import { dropUpload } from '../media/uploads';
import type { Services } from '../services';
import { palacesHandedOnBy, palacesOwnedBy } from './holdings';

/** Small enough that no other request waits noticeably for one batch. */
const ROWS_PER_BATCH = 50;

/** Removes one batch, in a transaction, and says how many it found. */
type Step = (inside: Services, erasure: ErasureRow) => Promise<number>;

async function batchOf(rows: SelectQueryBuilder<Tables, never, { id: string }>): Promise<string[]> {
  return (await rows.limit(ROWS_PER_BATCH).execute()).map(({ id }) => id);
}

async function dropUploads(inside: Services, ids: string[]): Promise<number> {
  for (const id of ids) await dropUpload(inside, id);
  return ids.length;
}

const uploadsSent: Step = async (inside, { userId }) =>
  dropUploads(
    inside,
    await batchOf(inside.db.selectFrom('uploads').select('id').where('userId', '=', userId)),
  );

/** Asked from the side of the uploads, which are few, and not of the palace's files. */
const uploadsReceived: Step = async (inside, { userId }) => {
  const { db } = inside;
  const uploads = db
    .selectFrom('uploads')
    .select('uploads.id')
    .where(
      eb => eb.selectFrom('files').select('palaceId').whereRef('files.id', '=', 'uploads.id'),
      'in',
      palacesOwnedBy(db, userId),
    );
  return dropUploads(inside, await batchOf(uploads));
};

/** Rows of the user's own palaces, with the jobs about them. Their files go later, all together. */
function ownRows(
  table: 'interviews' | 'memories' | 'people' | 'rooms' | 'wings',
  dropDependants?: (db: Db, ids: string[]) => Promise<unknown>,
): Step {
  return async ({ db }, { userId }) => {
    const ids = await batchOf(
      db.selectFrom(table).select('id').where('palaceId', 'in', palacesOwnedBy(db, userId)),
    );
    if (!ids.length) return 0;
    await dropDependants?.(db, ids);
    await cancelJobsAbout(db, ids);
    await db.deleteFrom(table).where('id', 'in', ids).execute();
    return ids.length;
  };
}

const memoriesLeftBehind: Step = async ({ db }, { userId, leavesMemories }) => {
  const authored = db.selectFrom('memories').select('id').where('authorId', '=', userId);
  const ids = await batchOf(
    leavesMemories ? authored : authored.where('palaceId', 'in', palacesHandedOnBy(db, userId)),
  );
  if (!ids.length) return 0;
  await db.updateTable('memories').set({ authorId: null }).where('id', 'in', ids).execute();
  return ids.length;
};

const memoriesTakenBack: Step = async (inside, { userId }) => {
  const memories = await inside.db
    .selectFrom('memories')
    .selectAll()
    .where('authorId', '=', userId)
    .limit(ROWS_PER_BATCH)
    .execute();
  for (const memory of memories) {
    const { id, palaceId, deletedAt } = memory;
    const bytes = bytesOf(memory);
    if (deletedAt === null) await adjustBytes(inside.db, palaceId, { used: -bytes });
    await eraseEntry(inside, { id, bytes, memory, deletedAt: inside.now() });
  }
  return memories.length;
};

const ownFiles: Step = async ({ db, now }, { userId }) => {
  const files = db.selectFrom('files').select('id');
  const ids = await batchOf(files.where('palaceId', 'in', palacesOwnedBy(db, userId)));
  if (!ids.length) return 0;
  const withCopies = files.where(eb => eb('id', 'in', ids).or('originalId', 'in', ids));
  // In one statement, since a long video has thousands of parts.
  await db
    .insertInto('jobs')
    .columns(['kind', 'subject', 'runAt', 'attempts'])
    .expression(
      db
        .selectFrom('fileParts')
        .select([sql.lit('erase-blob').as('kind'), 'blobName'])
        .select(eb => [eb.cast(eb.val(now()), 'bigint').as('runAt'), eb.lit(0).as('attempts')])
        .where('fileId', 'in', withCopies),
    )
    .execute();
  await cancelJobsAbout(db, ids);
  await db.deleteFrom('files').where('id', 'in', ids).execute();
  return ids.length;
};

/** The palaces take their keys with them. What is small follows by cascade, this erasure too. */
const account: Step = async ({ db }, { userId }) => {
  await db.deleteFrom('palaces').where('ownerId', '=', userId).execute();
  await db.deleteFrom('users').where('id', '=', userId).execute();
  return 1;
};

/** Each may run only when those before it find nothing. */
export const STEPS: Step[] = [
  uploadsSent,
  uploadsReceived,
  ownRows('interviews', (db, ids) =>
    db.deleteFrom('takes').where('interviewId', 'in', ids).execute(),
  ),
  ownRows('memories', (db, ids) =>
    db.deleteFrom('replacedFiles').where('memoryId', 'in', ids).execute(),
  ),
  memoriesLeftBehind,
  memoriesTakenBack,
  ownRows('people'),
  ownRows('rooms'),
  ownRows('wings'),
  ownFiles,
  account,
];
