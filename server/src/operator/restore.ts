import { existsSync, statSync } from 'node:fs';
import { open, rm } from 'node:fs/promises';

import pLimit from 'p-limit';

import type { BlobStore } from '../infra/blob-store';
import { type Config, placeOfData } from '../infra/config';
import type { Db } from '../infra/database';
import {
  hasSecret,
  holdsAnything,
  PROOF_ID,
  readMasterKey,
  RESTORING_ID,
  writeMasterKey,
} from '../infra/master-key';
import { latestMigration } from '../infra/migrating';
import { identityOf } from '../infra/pairing';
import { SetupError } from '../infra/refusal';
import { type LockedStores, openLockedStores } from '../infra/stores';
import type { BackupRecord } from './backup-format';
import { openBackup, type OpenBackup } from './backup-reader';
import type { Outcome } from './existing';
import { inWords } from './progress';
import { untyped } from './tables';

/** Under either database's limit on the values in one statement, and above a page of `files`. */
const ROWS_PER_INSERT = 500;
/** Each write waits for the disk or the network, so several go at once. */
const WRITES_AT_ONCE = 8;

/** An empty file is what a crash leaves of a key that was being written. */
const holdsKey = (keyFile: string): boolean => existsSync(keyFile) && statSync(keyFile).size > 0;

async function refuseOtherKey(keyFile: string, masterKey: Buffer): Promise<void> {
  if (holdsKey(keyFile) && !masterKey.equals(await readMasterKey(keyFile)))
    throw new SetupError(
      `${keyFile} holds another key, which other data may need. Move it away, or set PALACE_KEY_FILE to a new file. Nothing was changed.`,
    );
}

/** Marks empty stores as this restore's, so that no server starts on them and a second try may go on. */
async function claim({ db, blobs }: LockedStores, config: Config): Promise<void> {
  if (await hasSecret(db, RESTORING_ID)) return;
  if ((await hasSecret(db, PROOF_ID)) || (await blobs.owner()) || (await holdsAnything(blobs))) {
    throw new SetupError(
      `There is data in ${placeOfData(
        config,
      )} already, which a restore never overwrites. Move it away, or choose an empty place. Nothing was changed.`,
    );
  }
  await db
    .insertInto('secrets')
    .values({ id: RESTORING_ID, sealed: Buffer.from([0]) })
    .execute();
}

type Records = AsyncGenerator<BackupRecord | null>;

/** Stores blobs until the rows begin, and gives the first record of those. */
async function storeBlobs(
  blobs: BlobStore,
  records: Records,
  handleDamage: () => void,
): Promise<BackupRecord | undefined> {
  let firstRows: BackupRecord | undefined;
  let isOver = false;
  const inTurn = pLimit(1);
  const nextBlob = () =>
    inTurn(async () => {
      while (!isOver) {
        const { value, done } = await records.next();
        if (value === null) handleDamage();
        else if (!done && value.kind === 'blob') return value;
        else [isOver, firstRows] = [true, value];
      }
      return undefined;
    });
  async function store(): Promise<void> {
    for (let blob = await nextBlob(); blob; blob = await nextBlob()) {
      // An earlier try may have left half of it.
      await blobs.remove(blob.name);
      await blobs.put(blob.name, [blob.bytes]);
    }
  }
  await Promise.all(Array.from({ length: WRITES_AT_ONCE }, store)).finally(() => (isOver = true));
  return firstRows;
}

async function insertRows(trx: Db, record?: BackupRecord | null): Promise<void> {
  if (record?.kind !== 'rows')
    throw new SetupError('This backup is damaged among its records. Use another.');
  for (let start = 0; start < record.rows.length; start += ROWS_PER_INSERT) {
    const rows = record.rows.slice(start, start + ROWS_PER_INSERT);
    await untyped(trx).insertInto(record.table).values(rows).execute();
  }
}

/** The owner may have objected after the backup was made. So they are told anew, and get all the days again. */
async function restartHandovers(trx: Db): Promise<number> {
  const { numUpdatedRows } = await trx
    .updateTable('legacyPlans')
    .set({ disputeEndsAt: null, warnedAt: null, watchedAt: null })
    .where('status', '=', 'confirmed')
    .executeTakeFirstOrThrow();
  return Number(numUpdatedRows);
}

async function fill(
  { db, blobs }: LockedStores,
  backup: OpenBackup,
  { keyFile }: Config,
  salvage: boolean,
): Promise<Outcome> {
  const records = backup.records('Restoring');
  let damaged = 0;
  const firstRows = await storeBlobs(blobs, records, () => {
    if (!salvage)
      throw new SetupError(
        'This backup is damaged in one of its files. Use another, or add --salvage to restore all that is whole.',
      );
    damaged++;
  });
  if (!holdsKey(keyFile)) {
    await rm(keyFile, { force: true });
    await writeMasterKey(keyFile, backup.masterKey);
  }
  // Nothing else uses this database yet, so the transaction may wait for the file.
  const handovers = await db.transaction().execute(async trx => {
    await insertRows(trx, firstRows);
    for await (const record of records) await insertRows(trx, record);
    await trx.deleteFrom('secrets').where('id', '=', RESTORING_ID).execute();
    return restartHandovers(trx);
  });
  await blobs.claim(await identityOf(db));

  const lines = [
    `Restored the backup of ${backup.header.createdAt}. The key is in ${keyFile}`,
    damaged &&
      `Left out: ${inWords(
        damaged,
        'damaged piece',
      )}. Run "memory-palace verify" to see what is lost.`,
    handovers &&
      `${inWords(handovers, 'handover')} will begin again, with a new mail to the owner.`,
    'Whatever was deleted or revoked since then is back. You can start the server now.',
  ];
  return { text: lines.filter(Boolean).join('\n'), isTroubled: damaged > 0 };
}

export async function restore(config: Config, path: string, salvage = false): Promise<Outcome> {
  const file = await open(path);
  let stores: LockedStores | undefined;
  try {
    const backup = await openBackup(file);
    if (backup.header.schema !== latestMigration())
      throw new SetupError(
        'This backup holds an older format of the data. Restore it with the version that made it, and then update.',
      );
    await refuseOtherKey(config.keyFile, backup.masterKey);
    stores = await openLockedStores(config);
    await claim(stores, config);
    return await fill(stores, backup, config, salvage);
  } finally {
    await stores?.db.destroy();
    await file.close();
  }
}
