import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import type { ReadBytes } from '@palace/domain';

import { PART_BYTES, type PickedFile } from './files';

export const readerOf =
  ({ blob }: PickedFile): ReadBytes =>
  async ({ start, end }) =>
    new Uint8Array(await blob!.slice(start, end).arrayBuffer());

/** Part by part: the browser's own digest wants the whole file in memory, and a secure address. */
export async function sha256Of(file: PickedFile): Promise<string> {
  const read = readerOf(file);
  const hash = sha256.create();
  for (let start = 0; start < file.bytes; start += PART_BYTES)
    hash.update(await read({ start, end: start + PART_BYTES }));
  return bytesToHex(hash.digest());
}
