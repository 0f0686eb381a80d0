import { randomBytes } from 'node:crypto';

import type { BlobStore } from '../infra/blob-store';
import { DAY_MS, HOUR_MS } from '../infra/clock';
import { type Db, untilDurable } from '../infra/database';
import { queueJob } from '../infra/jobs';
import { type Chunks, paced } from '../infra/pacing';
import { BlobSealer, type ByteRange, openBlob } from '../infra/sealed-blob';
import { openRow } from '../infra/sealed-text';
import type { FileLabel, FilePartRow, FileRow } from '../infra/tables';
import type { Services } from '../services';

// A file is a list of sealed parts. A part's blob is written first and its row second, so a crash
// can leave a stray blob, which is swept, but never a row without its bytes.

export type StagedCopy = Pick<FileRow, 'size' | 'contentType'> & { parts: FilePartRow[] };

export interface OpenFile {
  bytes: number;
  /** Yields the range one part at a time, so memory does not grow with the file. */
  stream(range: ByteRange): AsyncGenerator<Buffer>;
  read(range: ByteRange): Promise<Buffer>;
}

const COPY_SIZES: FileRow['size'][] = ['wall', 'near', 'full'];
const PART_BYTES = 4 * 1024 * 1024;

const bytesIn = (parts: FilePartRow[]): number => parts.reduce((sum, part) => sum + part.bytes, 0);

const contextOf = ({ fileId, start }: Pick<FilePartRow, 'fileId' | 'start'>): string =>
  `${fileId}/${start}`;

/** Seals and stores the stream, a part at a time. When it breaks off, what did arrive is still a part. */
export async function* stageParts(
  blobs: BlobStore,
  key: Buffer,
  from: Pick<FilePartRow, 'fileId' | 'start'>,
  chunks: Chunks,
): AsyncGenerator<FilePartRow> {
  let place = from;
  let sealer = new BlobSealer(key, contextOf(place));

  async function store(): Promise<FilePartRow> {
    const part = { ...place, bytes: sealer.plainBytes, blobName: randomBytes(16).toString('hex') };
    const pieces = sealer.finish();
    place = { ...place, start: part.start + part.bytes };
    sealer = new BlobSealer(key, contextOf(place));
    await blobs.put(part.blobName, pieces);
    return part;
  }

  try {
    for await (const chunk of paced(chunks)) {
      sealer.add(chunk);
      if (sealer.plainBytes >= PART_BYTES) yield await store();
    }
  } finally {
    if (sealer.plainBytes) yield await store();
  }
}

/** False if another process made the same copy first. That one stays. */
export async function recordCopy(
  trx: Db,
  original: Pick<FileRow, 'id' | 'palaceId'>,
  { parts, ...copy }: StagedCopy,
): Promise<boolean> {
  const recorded = await trx
    .insertInto('files')
    .values({
      ...copy,
      id: parts[0].fileId,
      palaceId: original.palaceId,
      originalId: original.id,
      bytes: bytesIn(parts),
      sealed: null,
    })
    .onConflict(conflict => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!recorded) return false;
  for (const part of parts) await trx.insertInto('fileParts').values(part).execute();
  return true;
}

export function findFile(
  db: Db,
  originalId: string,
  size: FileRow['size'],
): Promise<FileRow | undefined> {
  return db
    .selectFrom('files')
    .selectAll()
    .where(eb => eb.and({ originalId, size }))
    .executeTakeFirst();
}

export const labelOf = (key: Buffer, { id, sealed }: Pick<FileRow, 'id' | 'sealed'>): FileLabel =>
  sealed ? openRow(key, 'files', { id, sealed }) : { fileName: '' };

export function openParts(blobs: BlobStore, key: Buffer, parts: FilePartRow[]): OpenFile {
  const inOrder = parts.toSorted((a, b) => a.start - b.start);

  async function* stream({ start, end }: ByteRange): AsyncGenerator<Buffer> {
    let offset = start;
    for (const part of inOrder) {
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
    if (offset < end) throw new Error(`File ${parts[0]?.fileId} lacks a part`);
  }

  async function read(range: ByteRange): Promise<Buffer> {
    const chunks: Buffer[] = [];
    for await (const chunk of stream(range)) chunks.push(chunk);
    return chunks.length === 1 ? chunks[0] : Buffer.concat(chunks);
  }

  return { bytes: bytesIn(parts), stream, read };
}

export async function openFile(
  { db, blobs }: Services,
  key: Buffer,
  { id, bytes }: Pick<FileRow, 'id' | 'bytes'>,
): Promise<OpenFile> {
  const parts = await db.selectFrom('fileParts').selectAll().where('fileId', '=', id).execute();
  return { ...openParts(blobs, key, parts), bytes };
}

async function dropFiles(
  { db, now }: Services,
  originalId: string,
  sizes: FileRow['size'][],
): Promise<void> {
  const doomed = db
    .selectFrom('files')
    .select('id')
    .where('originalId', '=', originalId)
    .where('size', 'in', sizes);
  const parts = await db
    .selectFrom('fileParts')
    .select('blobName')
    .where('fileId', 'in', doomed)
    .execute();
  for (const { blobName } of parts) await queueJob(db, 'erase-blob', blobName, now());
  await db.deleteFrom('files').where('id', 'in', doomed).execute();
}

/** Call it in a transaction; jobs erase the blobs. */
export const dropCopies = (services: Services, originalId: string): Promise<void> =>
  dropFiles(services, originalId, COPY_SIZES);

/** Deletes an original and its copies. Call it in a transaction; jobs erase the blobs. */
export const dropFile = (services: Services, originalId: string): Promise<void> =>
  dropFiles(services, originalId, [...COPY_SIZES, 'original']);

/** Erases the blobs that no row names, once they are too old to be on their way to one. */
export async function sweepBlobs({ db, blobs, now }: Services): Promise<number> {
  for await (const { name, storedAt } of blobs.list()) {
    if (storedAt > now() - HOUR_MS) continue;
    const part = await db
      .selectFrom('fileParts')
      .select('fileId')
      .where('blobName', '=', name)
      .executeTakeFirst();
    if (part) continue;
    await untilDurable(db);
    await blobs.remove(name);
  }
  return now() + DAY_MS;
}
