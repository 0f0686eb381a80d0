import { randomBytes } from 'node:crypto';
import type { FileHandle } from 'node:fs/promises';

import { encrypt, NONCE_BYTES } from '../infra/aes-gcm';
import { sealBytes } from '../infra/sealed-text';
import {
  type BackupHeader,
  type BackupRecord,
  checksumOf,
  encodeRows,
  FORMAT,
  KINDS,
  passphraseKey,
  placeOf,
  prefixOf,
  recordKey,
  TITLE,
} from './backup-format';

export interface BackupWriter {
  add(record: BackupRecord): Promise<void>;
  end(): Promise<void>;
}

export async function beginBackup(
  file: FileHandle,
  { masterKey, passphrase, schema }: { masterKey: Buffer; passphrase: string; schema: string },
): Promise<BackupWriter> {
  const salt = randomBytes(16).toString('hex');
  const header = JSON.stringify({
    createdAt: new Date().toISOString(),
    schema,
    salt,
    masterKey: sealBytes(passphraseKey(passphrase, salt), 'master-key', masterKey).toString('hex'),
  } satisfies BackupHeader);
  await file.writeFile(`${TITLE}${FORMAT}\n${header}\n${checksumOf(header)}\n`);

  const key = recordKey(masterKey, salt);
  let index = 0;
  function write(kind: number, plain: Buffer[]): Promise<void> {
    const nonce = randomBytes(NONCE_BYTES);
    const sealed = [nonce, ...encrypt(key, nonce, plain, placeOf(kind, index++))];
    const length = sealed.reduce((sum, piece) => sum + piece.length, 0);
    return file.writeFile(Buffer.concat([prefixOf(kind, length), ...sealed]));
  }

  return {
    add: record =>
      record.kind === 'blob'
        ? write(KINDS.blob, [Buffer.from(`${record.name}\n`), record.bytes])
        : write(KINDS.rows, [Buffer.from(`${record.table}\n`), encodeRows(record.rows)]),
    end: () => write(KINDS.end, []),
  };
}
