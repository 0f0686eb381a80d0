import { PHOTO_MAX_PIXELS, VIDEO_MAX_SECONDS, VOICE_MAX_SECONDS } from '@palace/domain';

import { Refusal } from '../infra/refusal';
import type { Recording } from '../infra/tables';
import { boxesIn, isWhole, movieTime } from './boxes';
import type { OpenFile } from './files';
import { lend } from './lending';
import { runWorker } from './run-worker';

export interface Probe extends Recording {
  contentType: string;
  /** How much shorter it is than its header says. */
  missingSeconds: number;
  hasSound: boolean;
  writtenDates: string[];
}

export interface RecordingFacts {
  contentType: string;
  recording: Recording;
  writtenDates: string[];
  /** In UTC, where `writtenDates` are local. */
  madeAt?: number;
}

const KINDS = {
  video: {
    maxSeconds: VIDEO_MAX_SECONDS,
    tooLong: `A video may last at most ${VIDEO_MAX_SECONDS / 60} minutes.`,
    unsupported:
      'This is not a JPEG, HEIC, PNG, WebP, AVIF, TIFF or GIF photo, nor an MP4, MOV, WebM or MKV video.',
  },
  voice: {
    maxSeconds: VOICE_MAX_SECONDS,
    tooLong: `A voice note may last at most ${VOICE_MAX_SECONDS / 60} minutes.`,
    unsupported: 'This is not an M4A, MP3, WAV, Ogg, WebM, FLAC or AAC sound recording.',
  },
};

const OPENING_BOX = /^.{4}(ftyp|moov|mdat|wide|free)/s;
const MISSING_SECONDS_ALLOWED = 1;

const damaged = (): Refusal =>
  new Refusal('file_damaged', 'The recording is damaged or cut short.');

async function checkedMovieTime({ read, bytes }: OpenFile): Promise<number | undefined> {
  const opening = await read({ start: 0, end: Math.min(8, bytes) });
  if (!OPENING_BOX.test(opening.toString('latin1'))) return undefined;
  const boxes = await boxesIn(read, { start: 0, end: bytes });
  if (!isWhole(boxes, bytes)) throw damaged();
  return movieTime(read, boxes);
}

/** Goes by the bytes, reads few of them, and needs no ffmpeg. */
export async function inspectRecording(
  file: OpenFile,
  kind: keyof typeof KINDS,
): Promise<RecordingFacts> {
  const { maxSeconds, tooLong, unsupported } = KINDS[kind];
  const madeAt = await checkedMovieTime(file);
  const probe = await lend(file, loan =>
    runWorker<Probe | null>('probe-worker', loan).catch(() => Promise.reject(damaged())),
  );
  if (!probe) throw new Refusal('file_unsupported', unsupported);
  const { demuxer, seconds, contentType, writtenDates } = probe;
  if (!(seconds > 0) || probe.missingSeconds > MISSING_SECONDS_ALLOWED) throw damaged();
  const picture = kind === 'video' ? probe.picture : undefined;
  if (kind === 'video' ? !picture : !probe.hasSound)
    throw new Refusal('file_unsupported', unsupported);
  const pixels = picture ? picture.width * picture.height : 1;
  if (!(pixels > 0 && pixels <= PHOTO_MAX_PIXELS)) throw damaged();
  // Rounded, since a recorder that stops at the limit pads the sound a little past it.
  if (Math.round(seconds) > maxSeconds) throw new Refusal('file_too_long', tooLong);
  return {
    contentType: probe.picture ? contentType : contentType.replace(/^\w+/, 'audio'),
    recording: { demuxer, seconds, picture },
    writtenDates,
    madeAt,
  };
}
