import { createHash } from 'node:crypto';

import {
  dateOfFile,
  isPicture,
  type MediaStatus,
  PHOTO_MAX_BYTES,
  type PictureSize,
  SIGNATURE_BYTES,
} from '@palace/domain';

import { type Chunks, paced } from '../infra/pacing';
import { Refusal } from '../infra/refusal';
import type { FileRow, Recording } from '../infra/tables';
import type { Services } from '../services';
import { inDarkroom } from './darkroom';
import { dateTaken } from './date-taken';
import { hasFfmpeg } from './ffmpeg';
import { labelOf, type OpenFile, openFile } from './files';
import { type Copy, makeCopies, openPicture } from './pictures';
import { inspectRecording } from './recordings';
import { abandonUpload, tooLarge } from './uploads';

/** What was learnt from checking a file. */
export interface Developed {
  contentType: string;
  sha256: string;
  /** Upright, and 0 for a voice note. */
  width: number;
  height: number;
  dateValue: string | null;
  status: MediaStatus;
  copies: Copy[];
  /** Absent for a photo. */
  recording?: Recording;
}

async function sha256Of(chunks: Chunks): Promise<string> {
  const hash = createHash('sha256');
  for await (const chunk of paced(chunks)) hash.update(chunk);
  return hash.digest('hex');
}

/** Checks the whole photo and makes what a room needs. Larger copies wait until they are asked for. */
export async function developPhoto(
  file: Buffer,
  fileName: string,
  now: number,
): Promise<Developed> {
  const picture = await openPicture(file);
  const { contentType, shape } = picture;
  // A JPEG decodes at an eighth of its size in half the time. The others cost the same for any copy.
  const sizes: PictureSize[] = contentType === 'image/jpeg' ? ['wall'] : ['near', 'wall'];
  return {
    contentType,
    ...shape,
    sha256: await sha256Of([file]),
    status: 'ready',
    copies: await makeCopies(picture, sizes),
    dateValue: await dateTaken(picture.file, fileName, now),
  };
}

async function developRecording(
  { config, now }: Services,
  file: OpenFile,
  fileName: string,
  kind: 'video' | 'voice',
): Promise<Developed> {
  const { contentType, recording, ...dates } = await inspectRecording(
    config.ffmpegPath,
    file,
    kind,
  );
  return {
    contentType,
    sha256: await sha256Of(file.stream({ start: 0, end: file.bytes })),
    recording,
    width: recording.picture?.width ?? 0,
    height: recording.picture?.height ?? 0,
    dateValue: dateOfFile(dates, fileName, now()),
    status: (await hasFfmpeg(config.ffmpegPath)) ? 'preparing' : 'original_only',
    copies: [],
  };
}

/** The bytes tell a photo from a video, since the sender may have gone by a wrong extension. */
async function develop(
  services: Services,
  file: OpenFile,
  fileName: string,
  use: 'media' | 'voice',
): Promise<Developed> {
  const opening = await file.read({ start: 0, end: Math.min(SIGNATURE_BYTES, file.bytes) });
  if (!isPicture(opening))
    return developRecording(services, file, fileName, use === 'media' ? 'video' : use);
  if (use === 'voice') throw new Refusal('file_unsupported', 'A photo can’t be a voice note.');
  if (file.bytes > PHOTO_MAX_BYTES) throw tooLarge('photo');
  return developPhoto(await file.read({ start: 0, end: file.bytes }), fileName, services.now());
}

/** A file that can't be used is dropped, and its bytes are given back. */
export function developUpload(
  services: Services,
  key: Buffer,
  upload: FileRow,
  use: 'media' | 'voice',
): Promise<Developed> {
  return inDarkroom(async () => {
    const file = await openFile(services, key, upload);
    return develop(services, file, labelOf(key, upload).fileName, use).catch(async error => {
      if (error instanceof Refusal) await abandonUpload(services, upload.id);
      throw error;
    });
  });
}
