import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { expect, onTestFinished, test, vi } from 'vitest';

import { DAY_MS } from '../../src/infra/clock';
import { readConfig } from '../../src/infra/config';
import { JobRunner, queueJob } from '../../src/infra/jobs';
import { openStores } from '../../src/infra/stores';
import { newStorage } from '../storage';
import { blobNames, newOwner, serverForTest } from '../with-server';
import { processForTest } from './processes';

async function emptyPlace() {
  const folder = await mkdtemp(join(tmpdir(), 'palace-starting-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  return newStorage(folder);
}

async function open(settings: NodeJS.ProcessEnv) {
  const stores = await openStores(readConfig(settings, ''));
  onTestFinished(() => stores.db.destroy());
  return stores;
}

test('processes that start together on an empty database all come up', async () => {
  const settings = await emptyPlace();
  const started = await Promise.all([1, 2, 3].map(() => processForTest(settings)));
  for (const { url, output } of started) {
    expect((await fetch(`${url}/health`)).status).toBe(200);
    expect(output.printed + output.faults).not.toContain('test-secret');
  }
  expect(existsSync(settings.PALACE_DATA_DIR)).toBe(false);
});

test('no key is made, and of several that start together only one is taken', async () => {
  const settings = await emptyPlace();
  const keyFiles = [1, 2, 3, 4].map(n => settings.PALACE_KEY_FILE + n);
  const withKey = (PALACE_KEY_FILE: string) => open({ ...settings, PALACE_KEY_FILE });
  await expect(withKey(keyFiles[0])).rejects.toThrow('openssl rand -hex 32');
  expect(existsSync(keyFiles[0])).toBe(false);

  for (const path of keyFiles) await writeFile(path, randomBytes(32).toString('hex'));
  const starts = await Promise.allSettled(keyFiles.map(withKey));
  expect(
    starts.filter(({ status }) => status === 'rejected').map(({ reason }: any) => reason.message),
  ).toEqual(Array(3).fill(expect.stringContaining('is the wrong key')));
});

test('a database and a store that do not belong together are refused, and no file goes', async () => {
  const [ours, theirs] = [await serverForTest(), await serverForTest()];
  for (const server of [ours, theirs]) {
    const { owner, room } = await newOwner(server);
    await owner.hang(room);
  }
  const before = await blobNames(ours);
  const { S3_URL } = ours.settings;
  const empty = await emptyPlace();
  await expect(open({ ...empty, S3_URL })).rejects.toThrow('DATABASE_URL is empty');
  await expect(open({ ...theirs.settings, S3_URL })).rejects.toThrow('do not belong together');
  await expect(open({ ...ours.settings, S3_URL: empty.S3_URL })).rejects.toThrow('do not belong');

  await mkdir(empty.PALACE_DATA_DIR);
  await writeFile(join(empty.PALACE_DATA_DIR, 'palace.db'), '');
  await expect(open(empty)).rejects.toThrow('Move it there with backup and restore');

  // A store is taken from its first start on, before it holds any file.
  const unused = await serverForTest();
  const second = { ...(await emptyPlace()), S3_URL: unused.settings.S3_URL };
  await expect(open(second)).rejects.toThrow('do not belong together');

  // The sweep takes our strays, and leaves what someone else keeps in the bucket.
  const { blobs } = ours.running.services;
  for (const name of ['0'.repeat(32), 'notes.txt']) await blobs.put(name, [Buffer.from('kept')]);
  await ours.skipAhead(DAY_MS);
  expect(await blobNames(ours)).toEqual(before);
  expect(String(await blobs.get('notes.txt', { start: 0, end: 4 }))).toBe('kept');
});

test('a store lists past one page, and tells a missing blob from a short one', async () => {
  const { blobs } = await open(await emptyPlace());
  const names = Array.from({ length: 1010 }, (_, n) => n.toString(16).padStart(32, '0'));
  for (let at = 0; at < names.length; at += 50)
    await Promise.all(names.slice(at, at + 50).map(name => blobs.put(name, [Buffer.from('abc')])));
  const listed = [];
  for await (const { name } of blobs.list()) listed.push(name);
  expect(listed).toEqual(names);

  await expect(blobs.get(names[0], { start: 1, end: 9 })).rejects.toThrow('cut short');
  await expect(blobs.get(names[0], { start: 5, end: 9 })).rejects.toThrow('cut short');
  // Twice, as a repeated job would.
  await blobs.remove(names[0]);
  await blobs.remove(names[0]);
  await expect(blobs.get(names[0], { start: 0, end: 1 })).rejects.toMatchObject({ code: 'ENOENT' });
});

test('runners with connections of their own do each job once', async () => {
  const settings = await emptyPlace();
  const stores = await Promise.all([1, 2, 3].map(() => open(settings)));
  const subjects = Array.from({ length: 60 }, (_, n) => `blob ${n}`);
  for (const subject of subjects) await queueJob(stores[0].db, 'erase-blob', subject, 0);
  const terminal = { say: vi.fn(), fault: vi.fn() };
  const done: string[] = [];
  const handlers = {
    'erase-blob': async (subject: string) => {
      done.push(subject);
    },
  };
  await Promise.all(
    stores.map(({ db }) => new JobRunner({ db, terminal, now: () => 1 }, handlers).runDue()),
  );
  expect(done.sort()).toEqual(subjects.sort());
  expect(terminal.fault).not.toHaveBeenCalled();
});

test.each([
  ['DATABASE_URL', 'test-secret', 'password authentication failed'],
  ['DATABASE_URL', 'palace_', 'does not exist'],
  ['S3_URL', 'test-secret', '403 SignatureDoesNotMatch'],
  ['S3_URL', 'test-key', '403 InvalidAccessKeyId'],
  ['S3_URL', 'http', 'must be https://KEY'],
])('%s with a wrong %s says why, and repeats no secret', async (name, part, reason) => {
  const settings = await emptyPlace();
  const wrong = { ...settings, [name]: settings[name].replace(part, `${part}x`) };
  const { message } = await processForTest(wrong).catch(error => error);
  expect(message).toContain(name);
  expect(message).toContain(reason);
  expect(message).not.toMatch(/test-secret|test-key|\n +at /);
});
