import type { FileHandle } from 'node:fs/promises';

import { latestMigration } from '../infra/migrating';
import { SetupError } from '../infra/refusal';
import { openBytes } from '../infra/sealed-text';
import type { Tables } from '../infra/tables';
import {
  type BackupHeader,
  type BackupRecord,
  checksumOf,
  decodeRows,
  FORMAT,
  KINDS,
  passphraseKey,
  placeOf,
  PREFIX_BYTES,
  prefixOf,
  recordKey,
  SEAL_BYTES,
  TITLE,
} from './backup-format';
import { knownPassphrase } from './passphrase';
import { Progress } from './progress';

const HEADER_MAX_BYTES = 4096;
/** Far above any part or page. It keeps a damaged length from filling the memory. */
const RECORD_MAX_BYTES = 256e6;
const END_BYTES = PREFIX_BYTES + SEAL_BYTES;

export interface OpenBackup {
  header: BackupHeader;
  masterKey: Buffer;
  /** All blobs, then all rows. A blob that is damaged is null, since the rest opens without it. */
  records(doing: string): AsyncGenerator<BackupRecord | null>;
}

const tooNew = (): SetupError =>
  new SetupError('This backup was made by a newer version. Update Family Memory Palace first.');

const damaged = (where: string): SetupError =>
  new SetupError(`This backup is damaged ${where}. Use another copy of it, or an earlier backup.`);

async function readAt(file: FileHandle, position: number, length: number): Promise<Buffer> {
  const { buffer, bytesRead } = await file.read(Buffer.allocUnsafe(length), 0, length, position);
  return buffer.subarray(0, bytesRead);
}

function tryToOpen(key: Buffer, place: string, sealed: Buffer): Buffer | null {
  try {
    return openBytes(key, place, sealed);
  } catch {
    return null;
  }
}

async function readHeader(file: FileHandle, size: number) {
  const lines = (await readAt(file, 0, HEADER_MAX_BYTES)).toString('latin1').split('\n', 3);
  const [title, json, checksum] = lines;
  if (!title.startsWith(TITLE))
    throw new SetupError('This file is not a backup of Family Memory Palace.');
  if (Number(title.slice(TITLE.length)) > FORMAT) throw tooNew();
  const start = lines.join('\n').length + 1;
  const last = await readAt(file, Math.max(start, size - END_BYTES), PREFIX_BYTES);
  if (!last.equals(prefixOf(KINDS.end, SEAL_BYTES)))
    throw new SetupError(
      'This backup is cut short: making it or copying it was interrupted. Use a whole one.',
    );
  if (checksumOf(json) !== checksum) throw damaged('at its start');
  const header: BackupHeader = JSON.parse(json);
  if (header.schema > latestMigration()) throw tooNew();
  return { header, start };
}

function decodeRecord(kind: number, plain: Buffer): BackupRecord {
  const nameEnd = plain.indexOf('\n');
  const [name, bytes] = [plain.toString('utf8', 0, nameEnd), plain.subarray(nameEnd + 1)];
  // A blob's name becomes a path.
  if (!/^\w+$/.test(name)) throw damaged('in a name');
  return kind === KINDS.blob
    ? { kind: 'blob', name, bytes }
    : { kind: 'rows', table: name as keyof Tables, rows: decodeRows(bytes) };
}

/** Asks for the passphrase only once the file looks whole. */
export async function openBackup(file: FileHandle): Promise<OpenBackup> {
  const { size } = await file.stat();
  const { header, start } = await readHeader(file, size);
  const outerKey = passphraseKey(await knownPassphrase(), header.salt);
  const masterKey = tryToOpen(outerKey, 'master-key', Buffer.from(header.masterKey, 'hex'));
  if (!masterKey)
    throw new SetupError('That is not this backup’s passphrase. Nothing was changed.');
  const key = recordKey(masterKey, header.salt);

  async function* records(doing: string): AsyncGenerator<BackupRecord | null> {
    const progress = new Progress(doing, size);
    for (let at = start, index = 0; ; index++) {
      const prefix = await readAt(file, at, PREFIX_BYTES);
      const [kind, length] = [prefix[0], prefix.length === PREFIX_BYTES && prefix.readUInt32BE(1)];
      if (!length || length > RECORD_MAX_BYTES) throw damaged(`at byte ${at}`);
      const sealed = await readAt(file, at + PREFIX_BYTES, length);
      const plain = tryToOpen(key, placeOf(kind, index), sealed);
      if (!plain && kind !== KINDS.blob) throw damaged(`at byte ${at}`);
      if (kind === KINDS.end) return progress.finish();
      yield plain && decodeRecord(kind, plain);
      at += PREFIX_BYTES + length;
      progress.add(PREFIX_BYTES + length);
    }
  }
  return { header, masterKey, records };
}
