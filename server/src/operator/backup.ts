import { randomBytes } from 'node:crypto';
import { existsSync, rmSync, statSync } from 'node:fs';
import { open, rename } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';

import type { Config } from '../infra/config';
import type { Db } from '../infra/database';
import { syncFolder } from '../infra/durable-write';
import { readMasterKey } from '../infra/master-key';
import { latestMigration } from '../infra/migrating';
import { SetupError } from '../infra/refusal';
import type { Stores } from '../infra/stores';
import { type BackupWriter, beginBackup } from './backup-writer';
import { BlobCopier } from './blob-copier';
import { type Outcome, withExistingStores } from './existing';
import { newPassphrase } from './passphrase';
import { inMegabytes, inWords, Progress } from './progress';
import { type AnyRow, inSnapshot, pagesOf, storedBytes, TABLE_NAMES } from './tables';

const MOST_SNAPSHOTS = 50;

function refuseToReplace(path: string): void {
  if (existsSync(path))
    throw new SetupError(`${path} exists, and is not replaced. Give a new name, or a folder.`);
}

function pathFor(target: string): string {
  const time = new Date().toISOString().slice(0, 19).replaceAll(':', '');
  const isFolder = /[\\/]$/.test(target) || (existsSync(target) && statSync(target).isDirectory());
  const path = resolve(isFolder ? join(target, `palace-${time}Z.backup`) : target);
  // Making it could put the backup on this disk, in the place of one that is not plugged in.
  if (!existsSync(dirname(path))) throw new SetupError(`There is no folder ${dirname(path)}.`);
  refuseToReplace(path);
  return path;
}

async function refuseUnknownTables(db: Db): Promise<void> {
  const tables = await db.introspection.getTables();
  const ourSchema = tables.find(({ name }) => name === 'fileParts')?.schema;
  const known = new Set<string>(TABLE_NAMES);
  const unknown = tables.find(
    ({ name, schema, isView }) => schema === ourSchema && !isView && !known.has(name),
  );
  if (unknown)
    throw new SetupError(
      `The database has a table "${unknown.name}" that a backup would leave out.`,
    );
}

async function copyRows(db: Db, backup: BackupWriter): Promise<void> {
  for (const table of TABLE_NAMES)
    for await (const rows of pagesOf(db, table))
      await backup.add({ kind: 'rows', table, rows: rows as AnyRow[] });
}

/**
 * The long copying holds no snapshot. The rows are then taken from the first snapshot whose blobs
 * could all be copied in time. Gives the number of blobs that the store has lost.
 */
async function copyEverything({ db, blobs }: Stores, backup: BackupWriter): Promise<number> {
  const progress = new Progress('Backing up', await storedBytes(db));
  const copier = new BlobCopier(blobs, backup, progress);
  try {
    await copier.catchUp(db);
    for (let tries = 0; tries < MOST_SNAPSHOTS; tries++) {
      const { doubtful, lost } = await inSnapshot(db, async snapshot => {
        const failures = await copier.catchUp(snapshot);
        if (!failures.doubtful) await copyRows(snapshot, backup);
        return failures;
      });
      if (doubtful) continue;
      await backup.end();
      progress.finish();
      return lost;
    }
    throw new SetupError('Files are erased faster than they can be copied. Try again later.');
  } finally {
    copier.close();
  }
}

export const backUp = (config: Config, target: string): Promise<Outcome> =>
  withExistingStores(config, async stores => {
    const path = pathFor(target);
    await refuseUnknownTables(stores.db);
    const contents = {
      passphrase: await newPassphrase(),
      masterKey: await readMasterKey(config.keyFile),
      schema: latestMigration(),
    };
    const unfinished = `${path}.${randomBytes(4).toString('hex')}.unfinished`;
    const file = await open(unfinished, 'wx', 0o600);
    process.once('exit', () => rmSync(unfinished, { force: true }));
    let lost: number;
    try {
      lost = await copyEverything(stores, await beginBackup(file, contents));
      await file.sync();
    } finally {
      await file.close();
    }
    refuseToReplace(path);
    await rename(unfinished, path);
    await syncFolder(dirname(path));

    const made = `Backed up ${inMegabytes(statSync(path).size)} to ${path}`;
    const advice = lost
      ? `It lacks ${inWords(
          lost,
          'stored piece',
        )} that could not be read here. Keep your earlier backups, and run "memory-palace verify" to see what is lost.`
      : 'That file and its passphrase restore everything. Keep them apart, and away from this computer.';
    return { text: `${made}\n${advice}`, isTroubled: lost > 0 };
  });
