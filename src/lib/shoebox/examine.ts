import {
  asLatin1,
  type Box,
  boxesIn,
  dateOfFile,
  datesInTags,
  type FileDates,
  isBoxed,
  isPicture,
  isWhole,
  movieTime,
  oldFormatOf,
  PHOTO_MAX_BYTES,
  type ReadBytes,
  VIDEO_MAX_BYTES,
} from '@palace/domain';
import ExifReader from 'exifreader';

import type { MediaKind, PickedFile } from '../../platform/files';
import { type Print, skip, type Skipped, type SkipReason } from './types';

/** Metadata nearly always lies within this much of a file's start or end. */
const EDGE_BYTES = 192 * 1024;
const MOVIE_TAGS_MAX_BYTES = 16 * 1024;
const OPENING_BYTES = 12;

const JPEG_OR_PNG = /^(\xff\xd8|\x89PNG)/;
const SOUND_ONLY = /^.{4}ftypM4[ABP]/s;
const MATROSKA = '\u001aE\xdf\xa3';
/** Not one in UTC, which only repeats the header. */
const MOVIE_DATE = /\d{4}-\d\d-\d\dT[\d:]{8}(?![.Z])/g;

/** TIFF, WebP and HEIC may point to metadata at their end. The picture between is left blank. */
async function withBothEdges(
  head: Uint8Array,
  read: ReadBytes,
  bytes: number,
): Promise<Uint8Array> {
  if (head.length === bytes || JPEG_OR_PNG.test(asLatin1(head.subarray(0, OPENING_BYTES))))
    return head;
  const edges = new Uint8Array(bytes);
  edges.set(head);
  edges.set(await read({ start: bytes - EDGE_BYTES, end: bytes }), bytes - EDGE_BYTES);
  return edges;
}

function photoDates(edges: Uint8Array): FileDates {
  const includeTags = { exif: true, xmp: true };
  try {
    return datesInTags(
      ExifReader.loadView(new DataView(edges.buffer, edges.byteOffset, edges.length), {
        expanded: true,
        includeTags,
      }),
    );
  } catch {
    // It only loses its place in the order.
    return { writtenDates: [] };
  }
}

/** An export stamps the header anew, but leaves the day of filming in the movie's tags. */
async function movieDates(read: ReadBytes, boxes: Box[]): Promise<FileDates> {
  const movie = boxes.find(({ type }) => type === 'moov');
  const writtenDates: string[] = [];
  for (const { type, start, end } of movie ? await boxesIn(read, movie) : []) {
    if (type !== 'meta' && type !== 'udta') continue;
    const tags = await read({ start, end: Math.min(end, start + MOVIE_TAGS_MAX_BYTES) });
    writtenDates.push(...(asLatin1(tags).match(MOVIE_DATE) ?? []));
  }
  return { writtenDates, madeAt: await movieTime(read, boxes) };
}

async function judge(
  read: ReadBytes,
  bytes: number,
): Promise<SkipReason | (FileDates & { kind: MediaKind })> {
  const head = await read({ start: 0, end: Math.min(bytes, EDGE_BYTES) });
  if (!bytes) return 'file_empty';
  if (isPicture(head)) {
    if (bytes > PHOTO_MAX_BYTES) return 'file_too_large';
    const dates = photoDates(await withBothEdges(head, read, bytes));
    // A HEIC may keep it in the middle, as when a motion photo's film follows.
    const isElsewhere = !dates.writtenDates.length && isBoxed(head) && bytes > 2 * EDGE_BYTES;
    return {
      kind: 'photo',
      ...(isElsewhere ? photoDates(await read({ start: 0, end: bytes })) : dates),
    };
  }
  const opening = asLatin1(head.subarray(0, OPENING_BYTES));
  const isMovie =
    isBoxed(head) ||
    opening.startsWith(MATROSKA) ||
    oldFormatOf(head)?.contentType.startsWith('video');
  if (!isMovie || SOUND_ONLY.test(opening)) return 'file_unsupported';
  if (bytes > VIDEO_MAX_BYTES) return 'file_too_large';
  if (!isBoxed(head)) return { kind: 'video', writtenDates: [] };
  const boxes = await boxesIn(read, { start: 0, end: bytes });
  return isWhole(boxes, bytes)
    ? { kind: 'video', ...(await movieDates(read, boxes)) }
    : 'file_damaged';
}

/** What a glance at its bytes tells. The server looks at all of it, and may still refuse it. */
export async function examine(
  file: PickedFile,
  read: ReadBytes,
  now: number,
): Promise<Print | Skipped> {
  const found = await judge(read, file.bytes).catch(() => 'unreadable' as const);
  if (typeof found === 'string') return skip(file, found);
  const dateValue = dateOfFile(found, file.name, now);
  const written = found.writtenDates.find(date =>
    date.replace(/:/g, '-').startsWith(`${dateValue}`),
  );
  return {
    file: { ...file, kind: found.kind },
    dateValue,
    timeOfDay: written?.slice(11, 19) ?? '',
  };
}
