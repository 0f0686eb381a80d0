import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';

import { type BlobStore, openFolderStore } from './blob-store';
import type { Config } from './config';
import { type Db, openDatabase } from './database';
import type { Keyring } from './keyring';
import { unlock } from './master-key';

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
  await mkdir(config.dataDir, { recursive: true, mode: 0o700 });
  const blobs = await openFolderStore(join(config.dataDir, 'files'));
  return { blobs, db: await openDatabase(join(config.dataDir, 'palace.db')) };
}

/** All that the settings name, without listening or running jobs. End with `db.destroy()`. */
export async function openStores(config: Config): Promise<Stores> {
  const { db, blobs } = await openLockedStores(config);
  try {
    return { db, blobs, ...(await unlock(db, blobs, config)) };
  } catch (error) {
    await db.destroy();
    throw error;
  }
}
