import { createHash, scryptSync } from 'node:crypto';

import { deriveKey, KEY_BYTES, NONCE_BYTES, TAG_BYTES } from '../infra/aes-gcm';
import type { Tables } from '../infra/tables';
import type { AnyRow } from './tables';

// docs/backup.md describes this format. Any change to it needs a new number.
export const FORMAT = 1;
export const TITLE = 'Family Memory Palace backup, format ';

export interface BackupHeader {
  createdAt: string;
  /** The name of the database's latest migration. */
  schema: string;
  salt: string;
  /** Sealed under the passphrase. */
  masterKey: string;
}

export const KINDS = { blob: 0x42, rows: 0x52, end: 0x45 };
/** A record begins with its kind, in one byte, and the length of the rest, in four. */
export const PREFIX_BYTES = 5;
export const SEAL_BYTES = NONCE_BYTES + TAG_BYTES;

export type BackupRecord =
  | { kind: 'blob'; name: string; bytes: Buffer }
  | { kind: 'rows'; table: keyof Tables; rows: AnyRow[] };

export const checksumOf = (text: string): string => createHash('sha256').update(text).digest('hex');

export const passphraseKey = (passphrase: string, salt: string): Buffer =>
  scryptSync(passphrase, salt, KEY_BYTES, { N: 2 ** 16, r: 8, p: 2, maxmem: 2 ** 27 });

export const recordKey = (masterKey: Buffer, salt: string): Buffer =>
  deriveKey(masterKey, 'backup', salt);

/** Sealed in with each record, so that none can be dropped, moved or taken for another kind. */
export const placeOf = (kind: number, index: number): string =>
  `${String.fromCharCode(kind)}/${index}`;

export function prefixOf(kind: number, length: number): Buffer {
  const prefix = Buffer.alloc(PREFIX_BYTES, kind);
  prefix.writeUInt32BE(length, 1);
  return prefix;
}

export function encodeRows(rows: AnyRow[]): Buffer {
  const encoded = rows.map(row =>
    Object.fromEntries(
      Object.entries(row).map(([column, value]) => [
        column,
        Buffer.isBuffer(value) ? { base64: value.toString('base64') } : value,
      ]),
    ),
  );
  return Buffer.from(JSON.stringify(encoded));
}

export const decodeRows = (bytes: Buffer): AnyRow[] =>
  JSON.parse(bytes.toString(), (_, value) =>
    typeof value?.base64 === 'string' ? Buffer.from(value.base64, 'base64') : value,
  );
