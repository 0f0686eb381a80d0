import { buffer } from 'node:stream/consumers';

import type { PictureSize } from '@palace/domain';

import { MINUTE_MS } from '../infra/clock';
import type { Db } from '../infra/database';
import type { FileRow, MemoryRow } from '../infra/tables';
import { type Services, transact } from '../services';
import { inDarkroom } from './darkroom';
import { FfmpegFailure, runFfmpeg } from './ffmpeg';
import { findFile, labelOf, openFile, recordCopy, type StagedCopy } from './files';
import { type Copy, makeCopies, openPicture } from './pictures';
import { posterRecipe } from './recipes';
import { Staging } from './staging';

/** What a memory's copies are made from. */
export type Source = Pick<MemoryRow, 'fileId' | 'rotation'>;

const POSTER_TIME_LIMIT_MS = 2 * MINUTE_MS;

async function stageCopy(
  { blobs }: Services,
  key: Buffer,
  { bytes, ...copy }: Copy,
): Promise<StagedCopy> {
  const staging = new Staging(blobs, key);
  await staging.write([bytes]);
  return { ...copy, parts: staging.parts };
}

/** An original may be erased while its copies are being made. Then they go too, without waiting for the sweep. */
export async function stageCopies(
  services: Services,
  key: Buffer,
  originalId: string,
  copies: Copy[],
): Promise<StagedCopy[]> {
  const staged = await Promise.all(copies.map(copy => stageCopy(services, key, copy)));
  if (await findFile(services.db, originalId, 'original')) return staged;
  for (const { blobName } of staged.flatMap(copy => copy.parts))
    await services.blobs.remove(blobName);
  return [];
}

/** False once the file was replaced or rotated, which outdates any copy that is being made. */
export async function isCurrent(db: Db, { fileId, rotation }: Source): Promise<boolean> {
  const memory = await db
    .selectFrom('memories')
    .select('id')
    .where(eb => eb.or([eb.and({ fileId, rotation }), eb('voiceFileId', '=', fileId)]))
    .executeTakeFirst();
  return !!(
    memory ??
    (await db.selectFrom('takes').select('id').where('id', '=', fileId).executeTakeFirst())
  );
}

/** A photo itself, or a frame of a video. */
async function stillOf(services: Services, key: Buffer, original: FileRow): Promise<Buffer> {
  const file = await openFile(services, key, original);
  const { recording } = labelOf(key, original);
  if (!recording?.picture) return file.read({ start: 0, end: file.bytes });
  const frame = await runFfmpeg(
    {
      program: services.config.ffmpegPath,
      file,
      demuxer: recording.demuxer,
      recipe: posterRecipe(recording.picture),
      timeLimitMs: POSTER_TIME_LIMIT_MS,
    },
    buffer,
  );
  if (!frame.length) throw new FfmpegFailure('unusable', 'The video has no frame');
  return frame;
}

async function addCopies(
  services: Services,
  key: Buffer,
  source: Source,
  sizes: PictureSize[],
): Promise<void> {
  const original = await findFile(services.db, source.fileId, 'original');
  if (!original) return;
  const copies = await inDarkroom(async () =>
    makeCopies(await openPicture(await stillOf(services, key, original)), sizes, source.rotation),
  );
  const staged = await stageCopies(services, key, original.id, copies);
  await transact(services, async ({ db }) => {
    if (!(await isCurrent(db, source))) return;
    for (const copy of staged) await recordCopy(db, original, copy);
  });
}

const copiesUnderWay = new Map<string, Promise<void>>();

/** A missing picture is made now, once however many ask. There is none if the source changed meanwhile. */
export async function pictureOfSize(
  services: Services,
  key: Buffer,
  source: Source,
  size: PictureSize,
): Promise<FileRow | undefined> {
  const copy = await findFile(services.db, source.fileId, size);
  if (copy) return copy;

  const lacksBoth = size !== 'full' && !(await findFile(services.db, source.fileId, 'wall'));
  const sizes: PictureSize[] = lacksBoth ? ['near', 'wall'] : [size];
  const task = [source.fileId, source.rotation, sizes].join();
  if (!copiesUnderWay.has(task)) {
    const making = addCopies(services, key, source, sizes).catch(async error => {
      if (await isCurrent(services.db, source)) throw error;
    });
    copiesUnderWay.set(
      task,
      making.finally(() => copiesUnderWay.delete(task)),
    );
  }
  await copiesUnderWay.get(task);
  return findFile(services.db, source.fileId, size);
}
