import { randomBytes } from 'node:crypto';

import { decrypt, encrypt, NONCE_BYTES } from './aes-gcm';

/** Encrypted JSON that remembers, for the type checker, what it holds. */
export type Sealed<Value> = Buffer & { readonly holds?: Value };

/** `place` names where the bytes are kept, so that they don't open when moved elsewhere. */
export function sealBytes(key: Buffer, place: string, plain: Buffer): Buffer {
  const nonce = randomBytes(NONCE_BYTES);
  return Buffer.concat([nonce, ...encrypt(key, nonce, [plain], place)]);
}

export const openBytes = (key: Buffer, place: string, sealed: Buffer): Buffer =>
  decrypt(key, sealed.subarray(0, NONCE_BYTES), sealed.subarray(NONCE_BYTES), place);

export const sealRow = <Value>(
  key: Buffer,
  table: string,
  id: string,
  value: Value,
): Sealed<Value> => sealBytes(key, `${table}/${id}`, Buffer.from(JSON.stringify(value)));

export const openRow = <Value>(
  key: Buffer,
  table: string,
  row: { id: string; sealed: Sealed<Value> },
): Value => JSON.parse(openBytes(key, `${table}/${row.id}`, row.sealed).toString());
