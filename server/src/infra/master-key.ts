import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { KEY_BYTES } from './aes-gcm';
import type { BlobStore } from './blob-store';
import { type Config, placeOfData } from './config';
import type { Db } from './database';
import { writeNewFile } from './durable-write';
import { Keyring } from './keyring';
import { SetupError } from './refusal';
import { openRow, sealRow } from './sealed-text';
import { readTextFile } from './text-file';

export const PROOF_ID = 'master-key-proof';
/** In `secrets` from a restore's first write until its last. */
export const RESTORING_ID = 'restoring';

export const hasSecret = async (db: Db, id: string): Promise<boolean> =>
  !!(await db.selectFrom('secrets').select('id').where('id', '=', id).executeTakeFirst());

export const readMasterKey = async (keyFile: string): Promise<Buffer> =>
  Buffer.from((await readTextFile(keyFile)).trim(), 'hex');

export const writeMasterKey = (keyFile: string, masterKey: Buffer): Promise<void> =>
  writeNewFile(keyFile, [Buffer.from(`${masterKey.toString('hex')}\n`)]);

export async function holdsAnything(blobs: BlobStore): Promise<boolean> {
  const names = blobs.list()[Symbol.asyncIterator]();
  const { done } = await names.next();
  await names.return?.();
  return !done;
}

/** Starting afresh would have the sweep erase files as strays, or hide a family's data from them. */
async function demandNoData(blobs: BlobStore, { shared, dataDir }: Config): Promise<void> {
  if (await holdsAnything(blobs)) {
    throw new SetupError(
      shared
        ? 'S3_URL holds sealed files, but the database at DATABASE_URL is empty. Name their database, or another prefix.'
        : `${dataDir} holds sealed files, but its database palace.db is missing or empty. Put it back, or choose another PALACE_DATA_DIR.`,
    );
  }
  if (shared && existsSync(join(dataDir, 'palace.db'))) {
    throw new SetupError(
      `${dataDir} holds a palace, but the database at DATABASE_URL is empty. Move it there with backup and restore, or choose another PALACE_DATA_DIR to start afresh.`,
    );
  }
}

/** Opens the master key, making one on a data folder's first start. Data is never opened with any other key. */
export async function unlock(
  db: Db,
  blobs: BlobStore,
  config: Config,
): Promise<{ keyring: Keyring; isFirstStart: boolean }> {
  if (await hasSecret(db, RESTORING_ID))
    throw new SetupError('A restore was begun here and not finished. Run it again, to its end.');
  const { keyFile } = config;
  const proofs = db.selectFrom('secrets').selectAll().where('id', '=', PROOF_ID);
  const isFirstStart = !(await proofs.executeTakeFirst());
  const refuse = (why: string): SetupError =>
    new SetupError(
      `The master key ${keyFile} ${why}.\nThe data in ${placeOfData(
        config,
      )} opens only with the key that it was made with. ` +
        'Put that key back, or point PALACE_KEY_FILE at it. Nothing was changed.',
    );

  if (isFirstStart) await demandNoData(blobs, config);
  if (!existsSync(keyFile)) {
    if (!isFirstStart) throw refuse('is missing');
    // Each machine would make its own, and a container would take its key with it.
    if (config.shared) {
      throw new SetupError(
        `The master key ${keyFile} is missing. Make one with "openssl rand -hex 32", and give every process that same file as PALACE_KEY_FILE.`,
      );
    }
    await writeMasterKey(keyFile, randomBytes(KEY_BYTES));
  }
  const masterKey = await readMasterKey(keyFile);
  if (masterKey.length !== KEY_BYTES)
    throw refuse(`is not a key of ${KEY_BYTES * 2} hexadecimal digits`);
  const keyring = new Keyring(masterKey);

  if (isFirstStart) {
    // Of processes that start together one writes the proof, and all are held to it.
    await db
      .insertInto('secrets')
      .values({ id: PROOF_ID, sealed: sealRow(keyring.serverKey, 'secrets', PROOF_ID, '') })
      .onConflict(conflict => conflict.doNothing())
      .execute();
  }
  const proof = await proofs.executeTakeFirstOrThrow();
  try {
    openRow(keyring.serverKey, 'secrets', proof);
  } catch {
    throw refuse('is the wrong key');
  }
  return { keyring, isFirstStart };
}
