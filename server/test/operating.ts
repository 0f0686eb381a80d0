import { createHash } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { sql } from 'kysely';
import { expect, onTestFinished } from 'vitest';

import { readConfig } from '../src/infra/config';
import { openStores } from '../src/infra/stores';
import type { Services } from '../src/services';
import { furnishFully } from './belongings';
import type { PalaceServer } from './palace-server';
import { runCommand } from './run-command';
import { newStorage, storedBlobs } from './storage';
import { newUser } from './visitors';

export const PASSPHRASE = 'café by the old harbour';

export const begin = (args: string[], settings: object) =>
  runCommand(args, { PALACE_PASSPHRASE: PASSPHRASE, ...settings });

export const operate = (args: string[], settings: object) => begin(args, settings).ended;

export const endsWith = (code: number, words: string) => ({
  code,
  output: expect.stringContaining(words),
});

export async function newFolder() {
  const folder = await mkdtemp(join(tmpdir(), 'palace-operator-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  return folder;
}

/** The settings of a machine that has neither data nor a key. */
export async function emptyMachine() {
  const settings = await newStorage(await newFolder());
  await rm(settings.PALACE_KEY_FILE, { force: true });
  return settings;
}

export async function backUp(server: PalaceServer) {
  const path = join(await newFolder(), 'family.backup');
  expect(await operate(['backup', path], server.settings)).toEqual(endsWith(0, path));
  return path;
}

/** Something of every kind, on a server whose jobs have come to rest and stay so. */
export async function restingFamily(server: PalaceServer) {
  const [owner, relative] = [await newUser(server), await newUser(server)];
  const built = await furnishFully(server, owner, relative);
  await server.signIn();
  await server.skipAhead(0);
  await Promise.all(Object.values(server.running.jobs).map(runner => runner.stop()));
  return { owner, ...built };
}

/** Every row of every table that the database has, and a checksum of every blob. */
export async function contentsOf(settings: Record<string, string>) {
  const stores = await openStores(readConfig(settings, ''));
  const tables: Record<string, string[]> = {};
  for (const { name } of await stores.db.introspection.getTables()) {
    const { rows } = await sql`select * from ${sql.table(name)}`.execute(stores.db);
    tables[name] = rows.map(row => JSON.stringify(row)).sort();
  }
  const blobs = [...(await storedBlobs(stores as unknown as Services))].map(
    ([name, bytes]) => `${name} ${createHash('sha256').update(bytes).digest('hex')}`,
  );
  await stores.db.destroy();
  return { tables, blobs: blobs.sort() };
}
