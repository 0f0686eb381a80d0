// A copy that broke off plays without a word, only shorter. These formats show it by the size that
// they state, or by ending in the middle of a packet. Where that is unclear, the file is taken.

/** The first and the last bytes of a file, which overlap in a small one. */
export interface Ends {
  opening: Buffer;
  closing: Buffer;
  bytes: number;
}

/** A recorder that can't go back to fill in the size writes about the largest that it can. */
const UNKNOWN_SIZE = 0x7f000000;
/** Some writers count their own header twice. */
const SLOPPY_BYTES = 64;
const ASF_FILE_PROPERTIES = Buffer.from('a1dcab8c47a9cf118ee400c00c205365', 'hex');
const MPEG_PACK = Buffer.from('000001ba', 'hex');
const MATROSKA_CLUSTER = Buffer.from('1f43b675', 'hex');
const MATROSKA_BLOCKS = [0xa0, 0xa3];
/** The cluster's time and its checksum. */
const MATROSKA_OTHERS = [0xe7, 0xbf];

const fallsShort = (stated: number, bytes: number): boolean =>
  stated < UNKNOWN_SIZE && stated > bytes + SLOPPY_BYTES;

const isRiffCut = ({ opening, bytes }: Ends): boolean => fallsShort(opening.readUInt32LE(4), bytes);

function isAsfCut({ opening, bytes }: Ends): boolean {
  const at = opening.indexOf(ASF_FILE_PROPERTIES);
  const isBroadcast = opening[at + 88] & 1;
  return at >= 0 && !isBroadcast && fallsShort(opening.readUInt32LE(at + 40), bytes);
}

function isTransportStreamCut({ opening, closing, bytes }: Ends): boolean {
  const isPlain = [0, 188, 376].every(at => opening[at] === 0x47);
  const rest = bytes % (isPlain ? 188 : 192);
  return rest > 0 && closing[closing.length - rest + (isPlain ? 0 : 4)] === 0x47;
}

function isProgramStreamCut({ closing }: Ends): boolean {
  let at = closing.lastIndexOf(MPEG_PACK);
  if (at < 0) return false;
  const isMpeg2 = closing[at + 4] >> 6 === 1;
  at += isMpeg2 ? 14 + (closing[at + 13] & 7) : 12;
  while (at + 6 <= closing.length && closing.readUIntBE(at, 3) === 1 && closing[at + 3] > 0xba)
    at += 6 + closing.readUInt16BE(at + 4);
  return at > closing.length;
}

function isOggCut({ closing }: Ends): boolean {
  const at = closing.lastIndexOf('OggS\0');
  if (at < 0) return false;
  const sizesEnd = at + 27 + (closing[at + 26] ?? 0);
  const end = closing.subarray(at + 27, sizesEnd).reduce((sum, size) => sum + size, sizesEnd);
  return end > closing.length;
}

/** A size's first set bit tells how many bytes it takes. */
const ebmlSizeBytes = (first: number): number => Math.clz32(first) - 23;

/** A browser's clusters state no size, but the blocks in them do. */
function isMatroskaCut({ closing }: Ends): boolean {
  const cluster = closing.lastIndexOf(MATROSKA_CLUSTER);
  let at = cluster + 4 + ebmlSizeBytes(closing[cluster + 4]);
  if (cluster < 0 || !MATROSKA_OTHERS.includes(closing[at])) return false;
  while ([...MATROSKA_BLOCKS, ...MATROSKA_OTHERS].includes(closing[at])) {
    const width = ebmlSizeBytes(closing[at + 1]);
    const [first, ...rest] = closing.subarray(at + 1, at + 1 + width);
    at += 1 + width + rest.reduce((size, byte) => size * 256 + byte, first % (256 >> width || 1));
  }
  return !(at <= closing.length);
}

const CHECKS: Partial<Record<string, (ends: Ends) => boolean>> = {
  avi: isRiffCut,
  wav: isRiffCut,
  aiff: ({ opening, bytes }) => fallsShort(opening.readUInt32BE(4), bytes),
  asf: isAsfCut,
  // A frame is ten or twelve sequences of this size.
  dv: ({ bytes }) => bytes % 12_000 > 0,
  mpeg: isProgramStreamCut,
  mpegts: isTransportStreamCut,
  ogg: isOggCut,
  matroska: isMatroskaCut,
};

/** Of a file that its demuxer could open. */
export const isCutShort = (demuxer: string, ends: Ends): boolean => !!CHECKS[demuxer]?.(ends);
