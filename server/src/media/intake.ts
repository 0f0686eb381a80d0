import { availableParallelism } from 'node:os';

import type { PictureSize } from '@palace/domain';
import pLimit from 'p-limit';

import { Refusal } from '../infra/refusal';
import { openRow } from '../infra/sealed-text';
import type { FileRow } from '../infra/tables';
import { type Services, transact } from '../services';
import { dateTaken } from './date-taken';
import { readWholeFile, recordCopy, stageCopy } from './files';
import { type Copy, inspectPicture, makeCopies, type PictureFacts } from './pictures';
import { abandonUpload } from './uploads';

export interface Photo extends PictureFacts {
  dateValue: string | null;
  copies: Copy[];
}

/** sharp and the disk share Node's four threads. One is left free, so that rooms stay quick to read. */
const darkroom = pLimit(Math.min(availableParallelism(), 3));
const MAX_WAITING = 100;

/** The original is read only when its turn comes, so a long queue takes no memory. */
function withOriginal<Result>(
  services: Services,
  key: Buffer,
  original: FileRow,
  work: (file: Buffer) => Promise<Result>,
): Promise<Result> {
  if (darkroom.pendingCount >= MAX_WAITING)
    throw new Refusal('busy', 'The server is busy. Try again in a moment.');
  return darkroom(async () => work(await readWholeFile(services, key, original)));
}

export function fileNameOf(key: Buffer, { id, sealed }: FileRow): string {
  return sealed ? openRow(key, 'files', { id, sealed }).fileName : '';
}

/** Checks the whole photo and makes what a room needs. The full-size copy waits until it is asked for. */
export async function developPhoto(file: Buffer, fileName: string, now: number): Promise<Photo> {
  const facts = await inspectPicture(file);
  return {
    ...facts,
    copies: await makeCopies(file, ['near', 'wall']),
    dateValue: await dateTaken(file, fileName, now),
  };
}

/** A file that can't be used is dropped, and its bytes are given back. */
export function developUpload(services: Services, key: Buffer, upload: FileRow): Promise<Photo> {
  return withOriginal(services, key, upload, file =>
    developPhoto(file, fileNameOf(key, upload), services.now()).catch(async error => {
      if (error instanceof Refusal) await abandonUpload(services, upload.id);
      throw error;
    }),
  );
}

async function addCopy(
  services: Services,
  key: Buffer,
  original: FileRow,
  size: PictureSize,
): Promise<void> {
  const [copy] = await withOriginal(services, key, original, file => makeCopies(file, [size]));
  const staged = await stageCopy(services.blobs, key, copy);
  await transact(services, ({ db }) => recordCopy(db, original, staged));
}

const copiesUnderWay = new Map<string, Promise<void>>();

/** The original or one of its copies. A missing copy is made now, once however many ask. */
export async function fileOfSize(
  services: Services,
  key: Buffer,
  originalId: string,
  size: FileRow['size'],
): Promise<FileRow> {
  const family = services.db.selectFrom('files').selectAll().where('originalId', '=', originalId);
  const original = family.where('size', '=', 'original');
  if (size === 'original') return original.executeTakeFirstOrThrow();
  const wanted = family.where('size', '=', size);
  const copy = await wanted.executeTakeFirst();
  if (copy) return copy;

  const task = `${originalId}/${size}`;
  if (!copiesUnderWay.has(task)) {
    const making = original
      .executeTakeFirstOrThrow()
      .then(row => addCopy(services, key, row, size));
    copiesUnderWay.set(
      task,
      making.finally(() => copiesUnderWay.delete(task)),
    );
  }
  await copiesUnderWay.get(task);
  return wanted.executeTakeFirstOrThrow();
}
