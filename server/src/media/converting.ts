import type { MediaStatus } from '@palace/domain';

import { HOUR_MS, MINUTE_MS } from '../infra/clock';
import type { Db } from '../infra/database';
import { cancelJob, queueJob } from '../infra/jobs';
import type { FileRow, PalaceRow } from '../infra/tables';
import { type Services, transact } from '../services';
import { isCurrent, pictureOfSize, type Source } from './copies';
import { FfmpegFailure, hasFfmpeg, runFfmpeg } from './ffmpeg';
import { findFile, labelOf, openFile, recordCopy } from './files';
import { playableRecipe } from './recipes';
import { addIndex } from './remux';
import { Staging } from './staging';

/** Under the hour after which the sweep would erase the parts made so far. */
const TIME_LIMIT_MS = 45 * MINUTE_MS;
const LOOK_FOR_FFMPEG_MS = 30_000;
/** ffmpeg passes over what it can't read, so a copy that is much shorter shows damage. */
const SHORTEST_SHARE = 0.9;
const ROUNDING_SECONDS = 1;

/** Queued anew, so that a run that is under way for an earlier rotation can't end the job. */
export async function queueConversion(
  { db, now }: Services,
  kind: 'video' | 'voice',
  fileId: string,
): Promise<void> {
  await cancelJob(db, `convert-${kind}`, fileId);
  await queueJob(db, `convert-${kind}`, fileId, now());
}

/** This is no edit, so `version` stays. A video that had to wait for ffmpeg gets its first pictures now. */
async function setStatus(db: Db, { fileId, rotation }: Source, status: MediaStatus): Promise<void> {
  await db
    .updateTable('memories')
    .set(eb => ({
      mediaStatus: status,
      pictureVersion: eb
        .case()
        .when('mediaStatus', '=', 'original_only')
        .then(eb('pictureVersion', '+', 1))
        .else(eb.ref('pictureVersion'))
        .end(),
    }))
    .where(eb => eb.and({ fileId, rotation }))
    .where('mediaStatus', '!=', status)
    .execute();
  await db
    .updateTable('memories')
    .set({ voiceStatus: status })
    .where('voiceFileId', '=', fileId)
    .where('voiceStatus', '!=', status)
    .execute();
  await db
    .updateTable('takes')
    .set({ status })
    .where('id', '=', fileId)
    .where('status', '!=', status)
    .execute();
}

/** The palace of the memory or interview that has this recording, if any still does. */
async function holderOf(
  db: Db,
  fileId: string,
): Promise<(PalaceRow & Pick<Source, 'rotation'>) | undefined> {
  const memory = await db
    .selectFrom('memories')
    .innerJoin('palaces', 'palaces.id', 'palaceId')
    .selectAll('palaces')
    .select('rotation')
    .where(eb => eb.or({ fileId, voiceFileId: fileId }))
    .executeTakeFirst();
  if (memory) return memory;
  const palace = await db
    .selectFrom('takes')
    .innerJoin('interviews', 'interviews.id', 'interviewId')
    .innerJoin('palaces', 'palaces.id', 'palaceId')
    .selectAll('palaces')
    .where('takes.id', '=', fileId)
    .executeTakeFirst();
  return palace && { ...palace, rotation: 0 };
}

async function makePlayable(
  services: Services,
  key: Buffer,
  original: FileRow,
  source: Source,
  stopping: AbortSignal,
): Promise<void> {
  const { recording } = labelOf(key, original);
  if (!recording) throw new Error(`File ${original.id} is no recording`);
  if (recording.picture) await pictureOfSize(services, key, source, 'wall');
  const [fragmented, playable] = [1, 2].map(() => new Staging(services.blobs, key));
  let isKept = false;
  try {
    await runFfmpeg(
      {
        program: services.config.ffmpegPath,
        file: await openFile(services, key, original),
        demuxer: recording.demuxer,
        recipe: playableRecipe(recording, source.rotation),
        timeLimitMs: TIME_LIMIT_MS,
        stopping,
      },
      output => fragmented.write(output),
    );
    const seconds = await addIndex(fragmented.open(), playable);
    if (!seconds || seconds < recording.seconds * SHORTEST_SHARE - ROUNDING_SECONDS)
      throw new FfmpegFailure('unusable', 'Only a part of the recording could be read');

    const contentType = recording.picture ? 'video/mp4' : 'audio/mp4';
    // If the commit's answer is lost, rows may name these parts. The sweep will know.
    isKept = true;
    isKept = await transact(services, async ({ db }) => {
      if (!(await isCurrent(db, source))) return false;
      await setStatus(db, source, 'ready');
      return recordCopy(db, original, { size: 'full', contentType, parts: playable.parts });
    });
  } finally {
    await fragmented.erase();
    if (!isKept) await playable.erase();
  }
}

/** The job that makes the copy of a video, a voice note or an answer that plays everywhere. */
export async function convertRecording(
  services: Services,
  fileId: string,
  stopping: AbortSignal,
): Promise<number | void> {
  const { db, config, keyring, now, terminal } = services;
  const holder = await holderOf(db, fileId);
  const original = await findFile(db, fileId, 'original');
  if (!holder || !original || (await findFile(db, fileId, 'full'))) return undefined;

  const source = { fileId, rotation: holder.rotation };
  const isEquipped = await hasFfmpeg(config.ffmpegPath);
  await setStatus(db, source, isEquipped ? 'preparing' : 'original_only');
  if (!isEquipped) return now() + LOOK_FOR_FFMPEG_MS;
  try {
    return await makePlayable(services, keyring.palaceKey(holder), original, source, stopping);
  } catch (error) {
    if (!(await isCurrent(db, source))) return undefined;
    if (!(error instanceof FfmpegFailure)) throw error;
    if (error.reason === 'interrupted') return now();
    terminal.fault(`converting file ${fileId}`, error.message);
    await setStatus(db, source, error.reason === 'unusable' ? 'failed' : 'original_only');
    return error.reason === 'unusable' ? undefined : now() + HOUR_MS;
  }
}
