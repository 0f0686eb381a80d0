import { randomUUID, randomBytes } from 'node:crypto';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { sql } from 'kysely';

import { sealedSizeOf } from '../src/infra/sealed-blob';
import type { Services } from '../src/services';

/** Whether test servers keep their data in PostgreSQL and S3, as under `npm run test:scale`. */
export const isShared = () => !!process.env.PALACE_TEST_SERVICES;

/** The settings for an empty place of its own: `folder`, or a new database and prefix with a key in `folder`. */
export async function newStorage(folder: string): Promise<Record<string, string>> {
  const env = {
    PALACE_DATA_DIR: join(folder, 'data'),
    PALACE_KEY_FILE: join(folder, 'master.key'),
  };
  if (!isShared()) return env;
  const [databaseUrl, bucketUrl] = process.env.PALACE_TEST_SERVICES!.split(' ');
  const name = `palace_${randomUUID().replaceAll('-', '')}`;
  const { default: pg } = await import('pg');
  const admin = new pg.Client(databaseUrl);
  await admin.connect();
  await admin.query(`create database ${name}`).finally(() => admin.end());
  await writeFile(env.PALACE_KEY_FILE, randomBytes(32).toString('hex'), { mode: 0o600 });
  return { ...env, DATABASE_URL: new URL(name, databaseUrl).href, S3_URL: `${bucketUrl}/${name}` };
}

/** What a thief would find in the database: SQLite's files, or every value in PostgreSQL. */
export async function databaseBytes({ db, config }: Services) {
  if (!config.shared) {
    const names = (await readdir(config.dataDir)).filter(name => name.startsWith('palace.db'));
    return Buffer.concat(
      await Promise.all(names.map(name => readFile(join(config.dataDir, name)))),
    );
  }
  const values = [];
  for (const { name } of await db.introspection.getTables()) {
    const { rows } = await sql<object>`select * from ${sql.table(name)}`.execute(db);
    values.push(...rows.flatMap(Object.values));
  }
  return Buffer.concat(
    values.map(value => Buffer.from(Buffer.isBuffer(value) ? value : `${value} `)),
  );
}

/** The sealed bytes of every blob that a row names, or of just one. */
export async function storedBlobs({ db, blobs }: Services, only?: string) {
  const stored = new Map<string, Buffer>();
  for (const { blobName, bytes } of await db.selectFrom('fileParts').selectAll().execute())
    if (!only || only === blobName)
      stored.set(blobName, await blobs.get(blobName, { start: 0, end: sealedSizeOf(bytes) }));
  return stored;
}

/** Damages a stored blob as a failing disk would. Doing it again mends it. */
export async function flipBit(services: Services, name: string) {
  const bytes = (await storedBlobs(services, name)).get(name)!;
  bytes[60] ^= 1;
  await services.blobs.remove(name);
  await services.blobs.put(name, [bytes]);
}
