import { randomBytes } from 'node:crypto';
import { setImmediate as nextTurn } from 'node:timers/promises';

import { decrypt, deriveKey, encrypt, NONCE_BYTES, TAG_BYTES } from './aes-gcm';

// The layout follows Tink's AES-GCM-HKDF streaming: a header (its length, a salt, a nonce prefix), then
// segments that each open alone, so that a range can be read without the rest.
const SALT_END = 33;
const HEADER_BYTES = 40;
const SEGMENT_BYTES = 64 * 1024;
const SEGMENT_PLAIN_BYTES = SEGMENT_BYTES - TAG_BYTES;
const SEGMENTS_PER_TURN = 4;
/** A slow network brings tiny pieces, and each would cost more than its bytes. */
const MAX_LOOSE_PIECES = 4;

/** From `start` up to, but not including, `end`. */
export interface ByteRange {
  start: number;
  end: number;
}

export interface SealedBlob {
  plainBytes: number;
  /** Gives a buffer of its own, which is overwritten. */
  read(range: ByteRange): Promise<Buffer>;
}

// The header takes its room from the first segment.
const segmentAt = (plainOffset: number): number =>
  Math.floor((plainOffset + HEADER_BYTES) / SEGMENT_PLAIN_BYTES);
const plainStartOf = (segment: number): number =>
  Math.max(0, segment * SEGMENT_PLAIN_BYTES - HEADER_BYTES);
const sealedStartOf = (segment: number): number => Math.max(HEADER_BYTES, segment * SEGMENT_BYTES);

export const sealedSizeOf = (plainBytes: number): number =>
  HEADER_BYTES + plainBytes + (segmentAt(plainBytes - 1) + 1) * TAG_BYTES;

const blobKey = (key: Buffer, context: string, header: Buffer): Buffer =>
  deriveKey(key, context, header.subarray(1, SALT_END));

/** The counter exposes swapped segments, and the last-segment flag a cut-off blob. */
function nonceFor(header: Buffer, segment: number, isLast: boolean): Buffer {
  const nonce = Buffer.alloc(NONCE_BYTES);
  const prefixBytes = header.copy(nonce, 0, SALT_END, HEADER_BYTES);
  nonce.writeUInt32BE(segment, prefixBytes);
  nonce[NONCE_BYTES - 1] = Number(isLast);
  return nonce;
}

/** Seals bytes as they come, and never joins them, so that a blob is in memory only once. */
export class BlobSealer {
  plainBytes = 0;
  private readonly header = randomBytes(HEADER_BYTES).fill(HEADER_BYTES, 0, 1);
  private readonly sealed: Buffer[] = [this.header];
  private readonly ownKey: Buffer;
  private segment = 0;
  /** A segment is held until more comes, since the last one is marked as such. */
  private readonly held: Uint8Array[] = [];

  constructor(key: Buffer, context: string) {
    this.ownKey = blobKey(key, context, this.header);
  }

  add(plain: Uint8Array): void {
    for (let rest = plain; rest.length; ) {
      if (segmentAt(this.plainBytes) > this.segment) this.sealHeld(false);
      const piece = rest.subarray(0, plainStartOf(this.segment + 1) - this.plainBytes);
      this.held.push(piece);
      this.plainBytes += piece.length;
      rest = rest.subarray(piece.length);
    }
  }

  /** The whole blob, in pieces. */
  finish(): Buffer[] {
    this.sealHeld(true);
    return this.sealed;
  }

  private sealHeld(isLast: boolean): void {
    const nonce = nonceFor(this.header, this.segment++, isLast);
    const held = this.held.splice(0);
    const plain = held.length > MAX_LOOSE_PIECES ? [Buffer.concat(held)] : held;
    this.sealed.push(...encrypt(this.ownKey, nonce, plain));
  }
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
  const sealed = await blob.read({
    start: readFrom,
    end: Math.min(sealedStartOf(to + 1), sealedSizeOf(blob.plainBytes)),
  });
  const header =
    from === 0
      ? Buffer.from(sealed.subarray(0, HEADER_BYTES))
      : await blob.read({ start: 0, end: HEADER_BYTES });
  if (header[0] !== HEADER_BYTES) throw new Error('Not a sealed blob');

  const ownKey = blobKey(key, context, header);
  // Each segment's plain bytes take the place of sealed ones that are done with.
  let plainBytes = 0;
  for (let segment = from; segment <= to; segment++) {
    if (segment > from && segment % SEGMENTS_PER_TURN === 0) await nextTurn();
    const bytes = sealed.subarray(
      sealedStartOf(segment) - readFrom,
      sealedStartOf(segment + 1) - readFrom,
    );
    const plain = decrypt(ownKey, nonceFor(header, segment, segment === last), bytes);
    plainBytes += plain.copy(sealed, plainBytes);
  }
  return sealed.subarray(start - plainStartOf(from), end - plainStartOf(from));
}
