import {
  boxesIn,
  isBoxed,
  isWhole,
  movieTime,
  oldFormatOf,
  PHOTO_MAX_PIXELS,
  VIDEO_MAX_SECONDS,
  VOICE_MAX_SECONDS,
} from '@palace/domain';

import { Refusal } from '../infra/refusal';
import type { Recording } from '../infra/tables';
import { isCutShort } from './endings';
import { FfmpegFailure } from './ffmpeg';
import type { OpenFile } from './files';
import { lend } from './lending';
import { probeOldFormat, shapeByCodec } from './old-formats';
import { runWorker } from './run-worker';

export interface Probe extends Recording {
  contentType: string;
  /** How much shorter it is than its header says. */
  missingSeconds: number;
  /** Then only ffmpeg can tell the picture's true shape. */
  isShapeInCodec?: boolean;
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
    unsupported: 'This is not a photo or a video in a format that the palace knows.',
  },
  voice: {
    maxSeconds: VOICE_MAX_SECONDS,
    tooLong: `A voice note may last at most ${VOICE_MAX_SECONDS / 60} minutes.`,
    unsupported: 'This is not a sound recording in a format that the palace knows.',
  },
};

const MISSING_SECONDS_ALLOWED = 1;
/** Without this, an MP3's stated length is only a guess from its first frame. */
const MP3_LENGTH_MARK = /\0{4}(Xing|Info)\0{3}/;
const OPENING_BYTES = 512 * 1024;
/** Enough for a few seconds of a browser's video. */
const CLOSING_BYTES = 4 * 1024 * 1024;

const damaged = (): Refusal =>
  new Refusal('file_damaged', 'The recording is damaged or cut short.');

async function checkedMovieTime(
  { read, bytes }: OpenFile,
  opening: Buffer,
): Promise<number | undefined> {
  if (!isBoxed(opening)) return undefined;
  const boxes = await boxesIn(read, { start: 0, end: bytes });
  if (!isWhole(boxes, bytes)) throw damaged();
  return movieTime(read, boxes);
}

function explainFailure(error: unknown): never {
  if (!(error instanceof FfmpegFailure)) throw error;
  if (error.reason === 'interrupted') throw new Refusal('busy', 'The server is stopping.');
  if (error.reason === 'unusable') throw damaged();
  throw new Refusal('file_unsupported', 'This older format needs ffmpeg, which the server lacks.');
}

/** Goes by the bytes. Only the old formats need ffmpeg for it. */
export async function inspectRecording(
  ffmpegPath: string,
  file: OpenFile,
  kind: keyof typeof KINDS,
): Promise<RecordingFacts> {
  const { maxSeconds, tooLong, unsupported } = KINDS[kind];
  const { bytes } = file;
  const opening = await file.read({ start: 0, end: Math.min(OPENING_BYTES, bytes) });
  const madeAt = await checkedMovieTime(file, opening);
  const oldFormat = !isBoxed(opening) && oldFormatOf(opening);
  const probe = oldFormat
    ? await probeOldFormat(ffmpegPath, file, opening, oldFormat, maxSeconds).catch(explainFailure)
    : await lend(file, loan =>
        runWorker<Probe | null>('probe-worker', loan).catch(() => Promise.reject(damaged())),
      );
  if (!probe) throw new Refusal('file_unsupported', unsupported);
  const { demuxer, seconds, contentType, writtenDates } = probe;
  const isLengthGuessed = demuxer === 'mp3' && !MP3_LENGTH_MARK.test(opening.toString('latin1'));
  if (!(seconds > 0) || (!isLengthGuessed && probe.missingSeconds > MISSING_SECONDS_ALLOWED))
    throw damaged();
  const closing = await file.read({ start: Math.max(0, bytes - CLOSING_BYTES), end: bytes });
  if (isCutShort(demuxer, { opening, closing, bytes })) throw damaged();
  const truer = probe.isShapeInCodec && (await shapeByCodec(ffmpegPath, file, demuxer));
  const picture = kind === 'video' ? truer || probe.picture : undefined;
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
