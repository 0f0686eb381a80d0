import { existsSync } from 'node:fs';
import { utimes } from 'node:fs/promises';
import { join } from 'node:path';

import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';

import { MIGRATIONS } from '../src/infra/migrating';
import { must } from './client';
import { endsWith, operate } from './operating';
import { newOwner, serverForTest } from './with-server';

test('the database is copied before its format changes, and an older version refuses the result', async () => {
  const server = await serverForTest();
  const { owner, room } = await newOwner(server);
  const memory = await owner.hang(room);
  const path = join(server.config.dataDir, 'palace.db.before-upgrade');
  await server.restart();
  expect(existsSync(path)).toBe(false);

  MIGRATIONS['9999-later'] = {
    up: async db => {
      await sql`alter table "memories" add "mood" text`.execute(db);
    },
  };
  onTestFinished(() => {
    delete MIGRATIONS['9999-later'];
  });
  await server.restart();
  expect(must(await owner.get(`/memories/${memory.id}`))).toEqual(memory);
  const copy = new Sqlite(path);
  const rows = copy.prepare('select * from "memories"').all();
  copy.close();
  expect(rows).toMatchObject([{ id: memory.id }]);
  expect(rows[0]).not.toHaveProperty('mood');

  // The command runs in a process of its own, which lacks that migration.
  expect(await operate([], server.settings)).toEqual(endsWith(1, 'by a newer version'));

  await server.restart(() => utimes(path, 0, 0));
  expect(existsSync(path)).toBe(false);
});
