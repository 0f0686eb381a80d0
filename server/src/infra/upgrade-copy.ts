import { open, rename, rm, stat } from 'node:fs/promises';
import { dirname } from 'node:path';

import type Sqlite from 'better-sqlite3';

import { DAY_MS } from './clock';
import { syncFolder } from './durable-write';

/** It holds the keys of accounts that are deleted later, so it does not stay. */
const KEPT_MS = 30 * DAY_MS;

const copyOf = (path: string): string => `${path}.before-upgrade`;

export async function copyBeforeUpgrade(database: Sqlite.Database): Promise<void> {
  const copy = copyOf(database.name);
  const unfinished = `${copy}.unfinished`;
  await rm(unfinished, { force: true });
  await database.backup(unfinished);
  const file = await open(unfinished, 'r+');
  await file.sync().finally(() => file.close());
  await rename(unfinished, copy);
  await syncFolder(dirname(copy));
}

export async function dropOldUpgradeCopy(path: string): Promise<void> {
  const stats = await stat(copyOf(path)).catch(() => null);
  if (stats && stats.mtimeMs < Date.now() - KEPT_MS) await rm(copyOf(path), { force: true });
}
