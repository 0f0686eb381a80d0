import { text } from 'node:stream/consumers';

import type { OldFormat } from '@palace/domain';

import { MINUTE_MS } from '../infra/clock';
import { camcorderDates } from './camcorder-dates';
import { FfmpegFailure, runFfmpeg } from './ffmpeg';
import type { OpenFile } from './files';
import type { Probe } from './recordings';
import { inSquarePixels } from './shape';

// Mediabunny can't read the formats from before MP4, so ffmpeg measures them.

const TIME_LIMIT_MS = 2 * MINUTE_MS;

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

const ask = (program: string, file: OpenFile, demuxer: string, recipe: string): Promise<string> =>
  runFfmpeg(
    { program, file, demuxer, recipe: recipe.split(' '), timeLimitMs: TIME_LIMIT_MS },
    text,
  );

/** Nothing, where ffmpeg is missing or fails. The conversion meets that too, and records it. */
export const shapeByCodec = (
  program: string,
  file: OpenFile,
  demuxer: string,
): Promise<Probe['picture']> =>
  ask(program, file, demuxer, '-map 0:V:0 -c copy -frames:v 1 -f framecrc').then(pictureOf, error =>
    error instanceof FfmpegFailure ? undefined : Promise.reject(error),
  );

/** Decodes next to nothing, and stops soon after `maxSeconds`. */
export async function probeOldFormat(
  program: string,
  file: OpenFile,
  opening: Buffer,
  { demuxer, contentType }: OldFormat,
  maxSeconds: number,
): Promise<Probe> {
  const listing = `-map 0:V:0? -map 0:a:0? -c copy -t ${maxSeconds + 2} -f framecrc`;
  const list = await ask(program, file, demuxer, listing);
  const tags = await ask(program, file, demuxer, '-map_metadata 0 -f ffmetadata');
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
