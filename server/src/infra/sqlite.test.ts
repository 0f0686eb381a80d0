import { mkdtemp, open, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { expect, onTestFinished, test, vi } from 'vitest';

import { untilDurable } from './database';
import { queueJob } from './jobs';
import { openSqlite } from './sqlite';

/** A real database, on a disk whose every sync ends when the test says. */
async function onSlowDisk() {
  const folder = await mkdtemp(join(tmpdir(), 'palace-database-'));
  const db = await openSqlite(join(folder, 'palace.db'));
  const handle = await open(join(folder, 'other'), 'w');
  const syncs: ((failure?: Error) => void)[] = [];
  const spy = vi
    .spyOn(Object.getPrototypeOf(handle), 'datasync')
    .mockImplementation(
      () =>
        new Promise<void>((resolve, reject) =>
          syncs.push(error => (error ? reject(error) : resolve())),
        ),
    );
  onTestFinished(async () => {
    spy.mockRestore();
    await Promise.all([handle.close(), db.destroy()]);
    await rm(folder, { recursive: true });
  });
  const untilSyncs = (count: number) => vi.waitUntil(() => syncs.length === count, 60_000);
  return { db, syncs, untilSyncs };
}

test('a write returns only after a sync that began after it, while reads go on', async () => {
  const { db, syncs, untilSyncs } = await onSlowDisk();
  const done: string[] = [];
  const write = (name: string) =>
    db
      .transaction()
      .execute(trx => queueJob(trx, 'erase-blob', name, 0))
      .then(() => done.push(name));

  const first = queueJob(db, 'erase-blob', 'a', 0).then(() => done.push('a'));
  await untilSyncs(1);
  const later = [write('b'), write('c')];
  await vi.waitFor(
    async () => expect(await db.selectFrom('jobs').selectAll().execute()).toHaveLength(3),
    60_000,
  );
  const durable = untilDurable(db).then(() => done.push('all'));
  expect(done).toEqual([]);

  syncs[0]();
  await Promise.all([first, untilSyncs(2)]);
  expect(done).toEqual(['a']);
  syncs[1]();
  await Promise.all([...later, durable]);
  expect(syncs).toHaveLength(2);
});

test('a write that could not be synced fails', async () => {
  const { db, syncs, untilSyncs } = await onSlowDisk();
  const writing = queueJob(db, 'erase-blob', 'a', 0);
  await untilSyncs(1);
  syncs[0](new Error('The disk failed'));
  await expect(writing).rejects.toThrow('The disk failed');
});
