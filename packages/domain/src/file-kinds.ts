// HEIC, AVIF, MP4 and QuickTime files are a row of boxes, each opening with its length and type.

interface ByteRange {
  start: number;
  end: number;
}

export type ReadBytes = (range: ByteRange) => Promise<Uint8Array>;

/** The range is that of its content. */
export interface Box extends ByteRange {
  type: string;
}

const LONG_HEADER_BYTES = 16;
const MAX_BOXES = 2000;
const ESSENTIAL_TYPES = ['meta', 'moov', 'moof', 'mdat'];
const SECONDS_FROM_1904_TO_1970 = 2_082_844_800;
const DAY_SECONDS = 86_400;

export const SIGNATURE_BYTES = 12;

const PICTURE_OPENING =
  /^(\xff\xd8\xff|\x89PNG|RIFF.{4}WEBP|GIF8|II[*+]\0|MM\0[*+]|BM.{4}\0{4}|.{4}ftyp(avi[fs]|he[iv][cx]|m[is]f1))/s;
const BOX_OPENING = /^.{4}(ftyp|moov|mdat|wide|free)/s;

export const asLatin1 = (bytes: Uint8Array): string =>
  Array.from(bytes, byte => String.fromCharCode(byte)).join('');

const opensWith = (pattern: RegExp, file: Uint8Array): boolean =>
  pattern.test(asLatin1(file.subarray(0, SIGNATURE_BYTES)));

/** Checked before a decoder sees the bytes, since it would also read SVG and more that is no photo. */
export const isPicture = (file: Uint8Array): boolean => opensWith(PICTURE_OPENING, file);

export const isBoxed = (file: Uint8Array): boolean => opensWith(BOX_OPENING, file);

const numberIn = (bytes: Uint8Array, at: number, length: number): number =>
  bytes.subarray(at, at + length).reduce((sum, byte) => sum * 256 + byte, 0);

/** Stops at what is no box, since phones append data of their own. */
export async function boxesIn(read: ReadBytes, { start, end }: ByteRange): Promise<Box[]> {
  const boxes: Box[] = [];
  for (let at = start; at + 8 <= end && boxes.length < MAX_BOXES; ) {
    const header = new Uint8Array(LONG_HEADER_BYTES);
    header.set(await read({ start: at, end: Math.min(at + LONG_HEADER_BYTES, end) }));
    const isLong = numberIn(header, 0, 4) === 1;
    const length = isLong ? numberIn(header, 8, 8) : numberIn(header, 0, 4) || end - at;
    if (length < 8) break;
    const type = asLatin1(header.subarray(4, 8));
    boxes.push({ type, start: at + (isLong ? LONG_HEADER_BYTES : 8), end: at + length });
    at += length;
  }
  return boxes;
}

/** Decoders take a cut-off file without a word: a photo comes out half green, a video shorter. */
export function isWhole(boxes: Box[], fileBytes: number): boolean {
  const essential = boxes.filter(({ type }) => ESSENTIAL_TYPES.includes(type));
  const hasData = essential.some(({ type }) => type === 'mdat');
  const hasIndex = essential.some(({ type }) => type !== 'mdat');
  return hasData && hasIndex && essential.every(({ end }) => end <= fileBytes);
}

/** When the movie's header says that it was made, in epoch milliseconds. */
export async function movieTime(read: ReadBytes, boxes: Box[]): Promise<number | undefined> {
  const movie = boxes.find(({ type }) => type === 'moov');
  const header = movie && (await boxesIn(read, movie)).find(({ type }) => type === 'mvhd');
  if (!header || header.start + 12 > movie.end) return undefined;
  const fields = await read({ start: header.start, end: header.start + 12 });
  const seconds = numberIn(fields, 4, fields[0] ? 8 : 4);
  // Some cameras count from 1970. A clock that was never set runs on from zero by either count.
  const since1970 =
    seconds < SECONDS_FROM_1904_TO_1970 ? seconds : seconds - SECONDS_FROM_1904_TO_1970;
  return since1970 < DAY_SECONDS ? undefined : since1970 * 1000;
}
