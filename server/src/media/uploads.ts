import { randomUUID } from 'node:crypto';

import {
  PHOTO_MAX_BYTES,
  type UploadIntent,
  type uploadIntentInput,
  type UploadType,
  VIDEO_MAX_BYTES,
} from '@palace/domain';
import type { z } from 'zod';

import { permitPalace, type Upload } from '../access/permit';
import { adjustBytes, reserveBytes } from '../account/quota';
import type { Db } from '../infra/database';
import { cancelJob, queueJob } from '../infra/jobs';
import type { Chunks } from '../infra/pacing';
import { Refusal } from '../infra/refusal';
import { sealRow } from '../infra/sealed-text';
import type { FileLabel, FilePartRow } from '../infra/tables';
import { type Caller, type Services, transact } from '../services';
import { dropFile, labelOf, stageParts } from './files';
import { UPLOAD_KEPT_MS, uploadsInTheWay } from './reservations';

export const UPLOADS_PATH = '/media/uploads';

const MAX_BYTES = { photo: PHOTO_MAX_BYTES, video: VIDEO_MAX_BYTES, voice: VIDEO_MAX_BYTES };

export const tooLarge = (type: UploadType): Refusal =>
  new Refusal('file_too_large', `A ${type} file may be at most ${MAX_BYTES[type] / 1e6} MB.`);

const intentFor = (id: string): UploadIntent => ({
  uploadId: id,
  uploadUrl: `${UPLOADS_PATH}/${id}`,
});

/** Repeatable: while its upload is open, the same `requestId` for the same file gives that upload again. */
export function beginUpload(
  caller: Caller,
  { palaceId, type, bytes, fileName, requestId }: z.infer<typeof uploadIntentInput>,
): Promise<UploadIntent> {
  return transact(caller, async inside => {
    const { db, user, now } = inside;
    const { key, palace } = await permitPalace(inside, palaceId, 'hang');
    if (bytes === 0) throw new Refusal('file_empty', 'The file is empty.');
    if (bytes > MAX_BYTES[type]) throw tooLarge(type);

    const earlier =
      requestId &&
      (await db
        .selectFrom('uploads')
        .innerJoin('files', 'files.id', 'uploads.id')
        .selectAll('files')
        .where(eb => eb.and({ userId: user.id, requestId }))
        .executeTakeFirst());
    if (earlier) {
      const isSameFile =
        earlier.palaceId === palaceId &&
        earlier.bytes === bytes &&
        labelOf(key, earlier).fileName === fileName;
      if (isSameFile) return intentFor(earlier.id);
      await dropUpload(inside, earlier.id);
    }
    for (const id of await uploadsInTheWay(inside, palace.ownerId, bytes))
      await dropUpload(inside, id);
    await reserveBytes(db, palaceId, bytes);

    const id = randomUUID();
    const expiresAt = now() + UPLOAD_KEPT_MS;
    await db
      .insertInto('files')
      .values({
        id,
        palaceId,
        originalId: id,
        size: 'original',
        contentType: 'application/octet-stream',
        bytes,
        sealed: sealRow(key, 'files', id, { fileName, senderId: user.id }),
      })
      .execute();
    await db
      .insertInto('uploads')
      .values({ id, userId: user.id, requestId, receivedBytes: 0, expiresAt })
      .execute();
    await queueJob(db, 'expire-upload', id, expiresAt);
    return intentFor(id);
  });
}

function recordPart(services: Services, part: FilePartRow): Promise<boolean> {
  return transact(services, async ({ db, now }) => {
    const { numUpdatedRows } = await db
      .updateTable('uploads')
      .set({ receivedBytes: part.start + part.bytes, expiresAt: now() + UPLOAD_KEPT_MS })
      .where(eb => eb.and({ id: part.fileId, receivedBytes: part.start }))
      .executeTakeFirstOrThrow();
    if (numUpdatedRows) await db.insertInto('fileParts').values(part).execute();
    else await queueJob(db, 'erase-blob', part.blobName, now());
    return numUpdatedRows > 0;
  });
}

/** Gives the new offset, or null if another request got there first or ended the upload. */
export async function appendToUpload(
  services: Services,
  key: Buffer,
  fileId: string,
  start: number,
  chunks: Chunks,
): Promise<number | null> {
  let offset = start;
  for await (const part of stageParts(services.blobs, key, { fileId, start }, chunks)) {
    if (!(await recordPart(services, part))) return null;
    offset += part.bytes;
  }
  return offset;
}

/** Whoever removes the row settles the reservation, so that happens exactly once. */
async function closeUpload(trx: Db, id: string): Promise<boolean> {
  await cancelJob(trx, 'expire-upload', id);
  const { numDeletedRows } = await trx
    .deleteFrom('uploads')
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}

/** Turns the reserved bytes into used ones. */
export async function keepUpload(
  trx: Db,
  key: Buffer,
  upload: Upload,
  { contentType, sha256, recording }: { contentType: string } & Omit<FileLabel, 'fileName'>,
): Promise<void> {
  const { id, palaceId, bytes } = upload;
  if (!(await closeUpload(trx, id))) throw new Refusal('not_found', 'There is no such upload.');
  const sealed = sealRow(key, 'files', id, { ...labelOf(key, upload), sha256, recording });
  await trx.updateTable('files').set({ contentType, sealed }).where('id', '=', id).execute();
  await adjustBytes(trx, palaceId, { used: bytes, reserved: -bytes });
}

export async function dropUpload(inside: Services, id: string): Promise<void> {
  if (!(await closeUpload(inside.db, id))) return;
  const { palaceId, bytes } = await inside.db
    .selectFrom('files')
    .select(['palaceId', 'bytes'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  await adjustBytes(inside.db, palaceId, { reserved: -bytes });
  await dropFile(inside, id);
}

export const abandonUpload = (services: Services, id: string): Promise<void> =>
  transact(services, inside => dropUpload(inside, id));

export async function expireUpload(services: Services, id: string): Promise<number | void> {
  const upload = await services.db
    .selectFrom('uploads')
    .select('expiresAt')
    .where('id', '=', id)
    .executeTakeFirst();
  return upload && upload.expiresAt > services.now()
    ? upload.expiresAt
    : abandonUpload(services, id);
}
