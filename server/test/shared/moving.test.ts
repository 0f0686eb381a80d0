import { join } from 'node:path';

import { expect, test } from 'vitest';

import { client, must } from '../client';
import {
  backUp,
  contentsOf,
  emptyMachine,
  endsWith,
  newFolder,
  operate,
  restingFamily,
} from '../operating';
import { serverForTest } from '../with-server';

async function folderMachine() {
  const folder = await newFolder();
  const paths = { PALACE_DATA_DIR: join(folder, 'data'), PALACE_KEY_FILE: join(folder, 'key') };
  return { ...paths, DATABASE_URL: '', S3_URL: '' };
}

test('backup and restore move a family from a folder to PostgreSQL and S3, and back', async () => {
  const first = await serverForTest({ env: await folderMachine() });
  const { owner, room } = await restingFamily(first);
  const memories = must(await owner.get(`/rooms/${room.id}/memories`));
  const contents = await contentsOf(first.settings);

  // On the same computer, where the data folder and the key still are.
  const { DATABASE_URL, S3_URL } = await emptyMachine();
  const shared = { ...first.settings, DATABASE_URL, S3_URL };
  expect((await operate(['restore', await backUp(first)], shared)).code).toBe(0);
  expect(await contentsOf(shared)).toEqual(contents);

  const second = await serverForTest({ env: shared });
  expect(second.config.shared).toBeDefined();
  const moved = client(second.url, owner.token);
  expect(must(await moved.get(`/rooms/${room.id}/memories`))).toEqual(memories);
  await moved.hang(room);

  const back = await folderMachine();
  expect((await operate(['restore', await backUp(second)], back)).code).toBe(0);
  expect(await operate(['verify'], back)).toEqual(endsWith(0, 'All is well'));
});
