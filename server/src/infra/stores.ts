import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';

import { type BlobStore, openFolderStore } from './blob-store';
import type { Config } from './config';
import type { Db } from './database';
import type { Keyring } from './keyring';
import { unlock } from './master-key';
import { pair } from './pairing';
import { openSqlite } from './sqlite';

export interface LockedStores {
  db: Db;
  blobs: BlobStore;
}

export interface Stores extends LockedStores {
  keyring: Keyring;
  isFirstStart: boolean;
}

/** The migrated database and the file store, with no master key read or made. End with `db.destroy()`. */
export async function openLockedStores(config: Config): Promise<LockedStores> {
  // Loaded only here, so that the default set-up starts without their libraries.
  if (config.shared) {
    const { databaseUrl, s3, waitLimitMs } = config.shared;
    const { openPostgres } = await import('./postgres');
    const { openS3Store } = await import('./s3-store');
    return {
      blobs: openS3Store(s3, waitLimitMs),
      db: await openPostgres(databaseUrl, waitLimitMs),
    };
  }
  await mkdir(config.dataDir, { recursive: true, mode: 0o700 });
  const blobs = await openFolderStore(join(config.dataDir, 'files'));
  return { blobs, db: await openSqlite(join(config.dataDir, 'palace.db')) };
}

/** All that the settings name, without listening or running jobs. End with `db.destroy()`. */
export async function openStores(config: Config): Promise<Stores> {
  const { db, blobs } = await openLockedStores(config);
  try {
    const unlocked = await unlock(db, blobs, config);
    await pair(db, blobs, config);
    return { db, blobs, ...unlocked };
  } catch (error) {
    await db.destroy();
    throw error;
  }
}
