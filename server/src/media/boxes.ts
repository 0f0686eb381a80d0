import type { ByteRange } from '../infra/sealed-blob';

// HEIC, AVIF, MP4 and QuickTime files are a row of boxes, each opening with its length and type.

export type ReadBytes = (range: ByteRange) => Promise<Buffer>;

/** The range is that of its content. */
export interface Box extends ByteRange {
  type: string;
}

const LONG_HEADER_BYTES = 16;
const MAX_BOXES = 2000;
const ESSENTIAL_TYPES = ['meta', 'moov', 'moof', 'mdat'];
const SECONDS_FROM_1904_TO_1970 = 2_082_844_800;

/** Stops at what is no box, since phones append data of their own. */
export async function boxesIn(read: ReadBytes, { start, end }: ByteRange): Promise<Box[]> {
  const boxes: Box[] = [];
  for (let at = start; at + 8 <= end && boxes.length < MAX_BOXES; ) {
    const header = Buffer.alloc(LONG_HEADER_BYTES);
    header.set(await read({ start: at, end: Math.min(at + LONG_HEADER_BYTES, end) }));
    const isLong = header.readUInt32BE() === 1;
    const length = isLong ? Number(header.readBigUInt64BE(8)) : header.readUInt32BE() || end - at;
    if (length < 8) break;
    const type = header.toString('latin1', 4, 8);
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
  const seconds = fields[0] ? Number(fields.readBigUInt64BE(4)) : fields.readUInt32BE(4);
  // Some cameras count from 1970. Zero by either count means that the clock was not set.
  const since1970 =
    seconds < SECONDS_FROM_1904_TO_1970 ? seconds : seconds - SECONDS_FROM_1904_TO_1970;
  return since1970 * 1000 || undefined;
}
