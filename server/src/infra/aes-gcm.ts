import { createCipheriv, createDecipheriv, hkdfSync } from 'node:crypto';

export const KEY_BYTES = 32;
export const NONCE_BYTES = 12;
export const TAG_BYTES = 16;

export const deriveKey = (key: Buffer, purpose: string, salt: Buffer | string = ''): Buffer =>
  Buffer.from(hkdfSync('sha256', key, salt, purpose, KEY_BYTES));

/** The ciphertext in pieces, then its tag. */
export function encrypt(key: Buffer, nonce: Buffer, plain: Uint8Array[], context = ''): Buffer[] {
  const cipher = createCipheriv('aes-256-gcm', key, nonce);
  cipher.setAAD(Buffer.from(context));
  const pieces = plain.map(piece => cipher.update(piece));
  cipher.final();
  return [...pieces, cipher.getAuthTag()];
}

/** Throws unless key, nonce, bytes and context are all as they were. */
export function decrypt(key: Buffer, nonce: Buffer, sealed: Buffer, context = ''): Buffer {
  const decipher = createDecipheriv('aes-256-gcm', key, nonce, { authTagLength: TAG_BYTES });
  decipher.setAAD(Buffer.from(context));
  decipher.setAuthTag(sealed.subarray(-TAG_BYTES));
  const plain = decipher.update(sealed.subarray(0, -TAG_BYTES));
  decipher.final();
  return plain;
}
