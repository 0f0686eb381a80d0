import { randomBytes } from 'node:crypto';

import { decrypt, deriveKey, encrypt, NONCE_BYTES, TAG_BYTES } from './aes-gcm';

// The layout follows Tink's AES-GCM-HKDF streaming: a header (its length, a salt, a nonce prefix), then
// segments that each open alone, so that a range can be read without the rest.
const SALT_END = 33;
const HEADER_BYTES = 40;
const SEGMENT_BYTES = 64 * 1024;
const SEGMENT_PLAIN_BYTES = SEGMENT_BYTES - TAG_BYTES;

/** From `start` up to, but not including, `end`. */
export interface ByteRange {
  start: number;
  end: number;
}

export interface SealedBlob {
  plainBytes: number;
  read(range: ByteRange): Promise<Buffer>;
}

// The header takes its room from the first segment.
const segmentAt = (plainOffset: number): number =>
  Math.floor((plainOffset + HEADER_BYTES) / SEGMENT_PLAIN_BYTES);
const plainStartOf = (segment: number): number =>
  Math.max(0, segment * SEGMENT_PLAIN_BYTES - HEADER_BYTES);
const sealedStartOf = (segment: number): number => Math.max(HEADER_BYTES, segment * SEGMENT_BYTES);

const blobKey = (key: Buffer, context: string, header: Buffer): Buffer =>
  deriveKey(key, context, header.subarray(1, SALT_END));

/** The counter exposes swapped segments, and the last-segment flag a cut-off blob. */
function nonceFor(header: Buffer, segment: number, lastSegment: number): Buffer {
  const nonce = Buffer.alloc(NONCE_BYTES);
  const prefixBytes = header.copy(nonce, 0, SALT_END, HEADER_BYTES);
  nonce.writeUInt32BE(segment, prefixBytes);
  nonce[NONCE_BYTES - 1] = Number(segment === lastSegment);
  return nonce;
}

export function sealBlob(key: Buffer, context: string, plain: Buffer): Buffer {
  const header = randomBytes(HEADER_BYTES);
  header[0] = HEADER_BYTES;
  const ownKey = blobKey(key, context, header);
  const last = segmentAt(plain.length - 1);
  const segments = Array.from({ length: last + 1 }, (_, segment) =>
    encrypt(
      ownKey,
      nonceFor(header, segment, last),
      plain.subarray(plainStartOf(segment), plainStartOf(segment + 1)),
    ),
  );
  return Buffer.concat([header, ...segments]);
}

export async function openBlob(
  key: Buffer,
  context: string,
  blob: SealedBlob,
  { start, end }: ByteRange,
): Promise<Buffer> {
  const last = segmentAt(blob.plainBytes - 1);
  const [from, to] = [segmentAt(start), segmentAt(end - 1)];
  const readFrom = from * SEGMENT_BYTES;
  const sealedBytes = HEADER_BYTES + blob.plainBytes + (last + 1) * TAG_BYTES;
  const sealed = await blob.read({
    start: readFrom,
    end: Math.min(sealedStartOf(to + 1), sealedBytes),
  });
  const header = from === 0 ? sealed : await blob.read({ start: 0, end: HEADER_BYTES });
  if (header[0] !== HEADER_BYTES) throw new Error('Not a sealed blob');

  const ownKey = blobKey(key, context, header);
  const plain: Buffer[] = [];
  for (let segment = from; segment <= to; segment++) {
    const bytes = sealed.subarray(
      sealedStartOf(segment) - readFrom,
      sealedStartOf(segment + 1) - readFrom,
    );
    plain.push(decrypt(ownKey, nonceFor(header, segment, last), bytes));
  }
  return Buffer.concat(plain).subarray(start - plainStartOf(from), end - plainStartOf(from));
}
