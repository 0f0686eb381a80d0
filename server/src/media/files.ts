import { randomBytes, randomUUID } from 'node:crypto';

import type { BlobStore } from '../infra/blob-store';
import { DAY_MS, HOUR_MS } from '../infra/clock';
import type { Db } from '../infra/database';
import { queueJob } from '../infra/jobs';
import { type ByteRange, openBlob, sealBlob } from '../infra/sealed-blob';
import type { FilePartRow, FileRow } from '../infra/tables';
import type { Services } from '../services';
import type { Copy } from './pictures';

// A file is a list of sealed parts. A part's blob is written first and its row second, so a crash
// can leave a stray blob, which is swept, but never a row without its bytes.

export type StagedCopy = Omit<Copy, 'bytes'> & { part: FilePartRow };

const contextOf = ({ fileId, start }: Pick<FilePartRow, 'fileId' | 'start'>): string =>
  `${fileId}/${start}`;

export async function stagePart(
  blobs: BlobStore,
  key: Buffer,
  place: Pick<FilePartRow, 'fileId' | 'start'>,
  plain: Buffer,
): Promise<FilePartRow> {
  const blobName = randomBytes(16).toString('hex');
  await blobs.put(blobName, sealBlob(key, contextOf(place), plain));
  return { ...place, bytes: plain.length, blobName };
}

export async function stageCopy(
  blobs: BlobStore,
  key: Buffer,
  { bytes, ...copy }: Copy,
): Promise<StagedCopy> {
  return { ...copy, part: await stagePart(blobs, key, { fileId: randomUUID(), start: 0 }, bytes) };
}

/** If another process made the same copy first, that one stays. */
export async function recordCopy(
  trx: Db,
  original: Pick<FileRow, 'id' | 'palaceId'>,
  { part, ...copy }: StagedCopy,
): Promise<void> {
  const recorded = await trx
    .insertInto('files')
    .values({
      ...copy,
      id: part.fileId,
      palaceId: original.palaceId,
      originalId: original.id,
      bytes: part.bytes,
      sealed: null,
    })
    .onConflict(conflict => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (recorded) await trx.insertInto('fileParts').values(part).execute();
}

/** Yields the range one part at a time, so memory does not grow with the file. */
export async function* streamFile(
  { db, blobs }: Services,
  key: Buffer,
  fileId: string,
  { start, end }: ByteRange,
): AsyncGenerator<Buffer> {
  const parts = await db
    .selectFrom('fileParts')
    .selectAll()
    .where('fileId', '=', fileId)
    .where('start', '<', end)
    .orderBy('start')
    .execute();
  let offset = start;
  for (const part of parts) {
    const partEnd = Math.min(end, part.start + part.bytes);
    if (partEnd <= offset) continue;
    if (part.start > offset) break;
    const blob = {
      plainBytes: part.bytes,
      read: (range: ByteRange) => blobs.get(part.blobName, range),
    };
    yield await openBlob(key, contextOf(part), blob, {
      start: offset - part.start,
      end: partEnd - part.start,
    });
    offset = partEnd;
  }
  if (offset < end) throw new Error(`File ${fileId} lacks a part`);
}

export async function readWholeFile(
  services: Services,
  key: Buffer,
  { id, bytes }: Pick<FileRow, 'id' | 'bytes'>,
): Promise<Buffer> {
  const chunks: Buffer[] = [];
  for await (const chunk of streamFile(services, key, id, { start: 0, end: bytes }))
    chunks.push(chunk);
  return chunks.length === 1 ? chunks[0] : Buffer.concat(chunks);
}

/** Deletes an original and its copies. Call it in a transaction; jobs erase the blobs. */
export async function dropFile({ db, now }: Services, originalId: string): Promise<void> {
  const parts = await db
    .selectFrom('files')
    .innerJoin('fileParts', 'fileId', 'files.id')
    .select('blobName')
    .where('originalId', '=', originalId)
    .execute();
  for (const { blobName } of parts) await queueJob(db, 'erase-blob', blobName, now());
  await db.deleteFrom('files').where('id', '=', originalId).execute();
}

/** Erases the blobs that no row names, once they are too old to be on their way to one. */
export async function sweepBlobs({ db, blobs, now }: Services): Promise<number> {
  for await (const { name, storedAt } of blobs.list()) {
    if (storedAt > now() - HOUR_MS) continue;
    const part = await db
      .selectFrom('fileParts')
      .select('fileId')
      .where('blobName', '=', name)
      .executeTakeFirst();
    if (!part) await blobs.remove(name);
  }
  return now() + DAY_MS;
}
