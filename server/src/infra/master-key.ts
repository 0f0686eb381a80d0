import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';

import { KEY_BYTES } from './aes-gcm';
import type { BlobStore } from './blob-store';
import type { Config } from './config';
import type { Db } from './database';
import { writeNewFile } from './durable-write';
import { Keyring } from './keyring';
import { SetupError } from './refusal';
import { openRow, sealRow } from './sealed-text';

const PROOF_ID = 'master-key-proof';

async function holdsAnything(blobs: BlobStore): Promise<boolean> {
  const names = blobs.list()[Symbol.asyncIterator]();
  const { done } = await names.next();
  await names.return?.();
  return !done;
}

/** Opens the master key, making one on the first start. Data is never opened with any other key. */
export async function unlock(
  db: Db,
  blobs: BlobStore,
  { keyFile, dataDir }: Config,
): Promise<{ keyring: Keyring; isFirstStart: boolean }> {
  const proof = await db
    .selectFrom('secrets')
    .selectAll()
    .where('id', '=', PROOF_ID)
    .executeTakeFirst();
  const refuse = (why: string): SetupError =>
    new SetupError(
      `The master key ${keyFile} ${why}.\nThe data in ${dataDir} opens only with the key that it was made with. ` +
        'Put that key back, or point PALACE_KEY_FILE at it. Nothing was changed.',
    );

  if (!proof && (await holdsAnything(blobs))) {
    // Starting afresh would have the sweep erase them all as strays.
    throw new SetupError(
      `${dataDir} holds sealed files, but its database palace.db is missing or empty. Put it back, or choose another PALACE_DATA_DIR.`,
    );
  }
  if (!existsSync(keyFile)) {
    if (proof) throw refuse('is missing');
    await writeNewFile(keyFile, [Buffer.from(`${randomBytes(KEY_BYTES).toString('hex')}\n`)]);
  }
  const masterKey = Buffer.from((await readFile(keyFile, 'utf8')).trim(), 'hex');
  if (masterKey.length !== KEY_BYTES)
    throw refuse(`is not a key of ${KEY_BYTES * 2} hexadecimal digits`);
  const keyring = new Keyring(masterKey);

  if (proof) {
    try {
      openRow(keyring.serverKey, 'secrets', proof);
    } catch {
      throw refuse('is the wrong key');
    }
  } else {
    await db
      .insertInto('secrets')
      .values({ id: PROOF_ID, sealed: sealRow(keyring.serverKey, 'secrets', PROOF_ID, '') })
      .execute();
  }
  return { keyring, isFirstStart: !proof };
}
