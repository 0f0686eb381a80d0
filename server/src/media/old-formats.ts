import { text } from 'node:stream/consumers';

import { MINUTE_MS } from '../infra/clock';
import { camcorderDates } from './camcorder-dates';
import { runFfmpeg } from './ffmpeg';
import type { OpenFile } from './files';
import type { Probe } from './recordings';
import { inSquarePixels } from './shape';

// What camcorders, cameras and dictaphones wrote before MP4. Mediabunny can't read these, so ffmpeg does.

export interface OldFormat {
  /** Matched against the file's opening, in hexadecimal. */
  opening: RegExp;
  demuxer: string;
  contentType: string;
}

const OLD_FORMATS: OldFormat[] = [
  { opening: /^52494646.{8}41564920/, demuxer: 'avi', contentType: 'video/x-msvideo' },
  { opening: /^3026b2758e66cf11/, demuxer: 'asf', contentType: 'video/x-ms-asf' },
  { opening: /^(00)*000001ba/, demuxer: 'mpeg', contentType: 'video/mpeg' },
  { opening: /^000001b3/, demuxer: 'mpegvideo', contentType: 'video/mpeg' },
  // Packets of 188 bytes, or of 192 in AVCHD.
  { opening: /^((47.{374}){3}|(.{8}47.{374}){3})/, demuxer: 'mpegts', contentType: 'video/mp2t' },
  { opening: /^1f0700[3b]f/, demuxer: 'dv', contentType: 'video/dv' },
  { opening: /^464c5601/, demuxer: 'flv', contentType: 'video/x-flv' },
  { opening: /^2321414d52/, demuxer: 'amr', contentType: 'audio/amr' },
  { opening: /^464f524d.{8}4149464[36]/, demuxer: 'aiff', contentType: 'audio/aiff' },
  { opening: /^636166660001/, demuxer: 'caf', contentType: 'audio/x-caf' },
  // A WAV whose sound is not plain PCM: ADPCM, GSM, TrueSpeech or MP3.
  {
    opening: /^52494646.{8}57415645666d7420.{8}(02|11|22|31|50|55)00/,
    demuxer: 'wav',
    contentType: 'audio/wav',
  },
];

const FORMAT_OPENING_BYTES = 1024;
const TIME_LIMIT_MS = 2 * MINUTE_MS;

export function oldFormatOf(opening: Buffer): OldFormat | undefined {
  const digits = opening.toString('hex', 0, FORMAT_OPENING_BYTES);
  return OLD_FORMATS.find(format => format.opening.test(digits));
}

/** The numbers of a line such as `#tb 0: 1/25` in ffmpeg's list of packets. */
function numbersOf(list: string, field: string, stream: number): number[] {
  const [, ...numbers] = new RegExp(`^#${field} ${stream}: (\\d+)\\D(\\d+)`, 'm').exec(list) ?? [];
  return numbers.map(Number);
}

/** By the packets, since the headers of these formats state no length or a wrong one. */
function secondsOf(list: string): number {
  const ends: number[] = [];
  for (const [, stream, at, length] of list.matchAll(/^(\d), *(\d+), *-?\d+, *(\d+),/gm))
    ends[Number(stream)] = Number(at) + Number(length);
  return ends.reduce((longest, end, stream) => {
    const [ticks, perSecond] = numbersOf(list, 'tb', stream);
    return Math.max(longest, (end * ticks) / perSecond);
  }, 0);
}

/** Television's pixels are not square. */
function pictureOf(list: string): Probe['picture'] {
  const [width, height] = numbersOf(list, 'dimensions', 0);
  if (width === undefined) return undefined;
  const [across, down] = numbersOf(list, 'sar', 0);
  return inSquarePixels({ width, height }, across / down || 1);
}

/** Decodes next to nothing, and stops soon after `maxSeconds`. */
export async function probeOldFormat(
  program: string,
  file: OpenFile,
  opening: Buffer,
  { demuxer, contentType }: OldFormat,
  maxSeconds: number,
): Promise<Probe> {
  const ask = (recipe: string): Promise<string> =>
    runFfmpeg(
      { program, file, demuxer, recipe: recipe.split(' '), timeLimitMs: TIME_LIMIT_MS },
      text,
    );
  const list = await ask(`-map 0:V:0? -map 0:a:0? -c copy -t ${maxSeconds + 2} -f framecrc`);
  const tags = await ask('-map_metadata 0 -f ffmetadata');
  const tagged = [...tags.matchAll(/^(?:creation_time|date)=(.*)/gm)].map(([, date]) => date);
  return {
    demuxer,
    contentType,
    seconds: secondsOf(list),
    missingSeconds: 0,
    picture: pictureOf(list),
    hasSound: /^#media_type \d: audio/m.test(list),
    writtenDates: [...camcorderDates(opening), ...tagged],
  };
}
