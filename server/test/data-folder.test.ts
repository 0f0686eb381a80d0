import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readdir, readFile, rm, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { expect, test } from 'vitest';

import { must } from './client';
import { quarters } from './photos';
import { newOwner, outcome, serverForTest } from './with-server';

async function filesIn(folder: string) {
  const entries = await readdir(folder, { recursive: true, withFileTypes: true });
  return entries.filter(entry => entry.isFile()).map(entry => join(entry.parentPath, entry.name));
}

test('nothing personal is readable in the data folder, running or stopped', async () => {
  const server = await serverForTest();
  const words = {
    email: 'wilhelmina@vandermeer.example',
    displayName: 'Wilhelmina',
    name: 'Vandermeer',
    wing: 'Zeeland years',
    room: 'Dijkhuis',
    title: 'Watersnood',
    story: 'The night of the flood',
    dateValue: '1953-02-01',
    fileName: 'opa-en-oma.jpg',
    edited: 'A second thought',
  };
  const owner = await server.signIn(words.email);
  const palace = must(
    await owner.post('/palaces', {
      name: words.name,
      theme: 'roots',
      displayName: words.displayName,
    }),
  );
  const wing = must(
    await owner.post('/wings', { palaceId: palace.id, theme: 'home', title: words.wing }),
  );
  const room = must(await owner.post('/rooms', { wingId: wing.id, title: words.room }));
  const file = await quarters(900, 600)
    .withExif({ IFD0: { Artist: words.displayName } })
    .jpeg()
    .toBuffer();
  const { id } = await owner.hang(room, {
    file,
    fileName: words.fileName,
    title: words.title,
    story: words.story,
    dateValue: words.dateValue,
  });
  must(await owner.patch(`/memories/${id}`, { version: 1, story: words.edited }));
  await owner.upload(palace.id, file, words.fileName);
  must(await server.visitor.post('/auth/magic-link', { email: words.email }));

  const pictures = await Promise.all(
    ['wall', 'near', 'full', 'original'].map(size =>
      owner.get(`/memories/${id}/media?size=${size}`),
    ),
  );
  const masterKey = (await readFile(server.config.keyFile, 'utf8')).trim();
  const { token } = server.lastMailTo(words.email);
  const secrets = [
    ...[...Object.values(words), owner.token, token, masterKey, '127.0.0.1'].map(text =>
      Buffer.from(text),
    ),
    ...pictures.flatMap(({ bytes }) => [bytes.subarray(0, 24), bytes.subarray(-24)]),
    Buffer.from(masterKey, 'hex'),
  ];
  async function expectSealed() {
    const paths = await filesIn(server.config.dataDir);
    const everything = Buffer.concat([
      Buffer.from(paths.join()),
      ...(await Promise.all(paths.map(path => readFile(path)))),
    ]);
    // Ids are not sealed, which shows that the search does find what is there.
    expect(everything.includes(id)).toBe(true);
    expect(secrets.filter(secret => everything.includes(secret)).map(String)).toEqual([]);
  }
  await expectSealed();
  await server.restart(expectSealed);
  for (const path of [server.config.dataDir, server.config.keyFile])
    expect((await stat(path)).mode & 0o077).toBe(0);
});

test('all is there after a restart, but only with the right key', async () => {
  const server = await serverForTest();
  const { owner, room } = await newOwner(server);
  const memory = await owner.hang(room, { title: 'Kept' });
  const state = async () =>
    Promise.all(
      ['/me', '/palaces', `/memories/${memory.id}`, `/memories/${memory.id}/media?size=near`].map(
        async path => (await owner.get(path)).bytes,
      ),
    );
  const before = await state();
  const { keyFile } = server.config;
  const key = await readFile(keyFile, 'utf8');
  expect(server.running.isFirstStart).toBe(true);

  await expect(server.restart(() => rm(keyFile))).rejects.toThrow(`${keyFile} is missing`);
  expect(existsSync(keyFile)).toBe(false);
  await expect(
    server.restart(() => writeFile(keyFile, randomBytes(32).toString('hex'))),
  ).rejects.toThrow('is the wrong key');
  await expect(server.restart(() => writeFile(keyFile, ''))).rejects.toThrow('is not a key');
  // As an editor on Windows would save it.
  await server.restart(() => writeFile(keyFile, `\ufeff${key.trim().toUpperCase()}\r\n`));
  expect(await state()).toEqual(before);
  expect(server.running.isFirstStart).toBe(false);
});

test('files without their database are not taken for strays', async () => {
  const server = await serverForTest();
  const { owner, room } = await newOwner(server);
  await owner.hang(room);
  await expect(server.restart(() => rm(join(server.config.dataDir, 'palace.db')))).rejects.toThrow(
    'palace.db is missing',
  );
});

test('an altered file is never served, and the log names nobody', async () => {
  const server = await serverForTest();
  const { owner, room } = await newOwner(server);
  const { id } = await owner.hang(room);
  for (const path of await filesIn(join(server.config.dataDir, 'files'))) {
    const bytes = await readFile(path);
    bytes[60] ^= 1;
    await writeFile(path, bytes);
  }
  for (const size of ['wall', 'full', 'original']) {
    expect(outcome(await owner.get(`/memories/${id}/media?size=${size}`))).toBe('500 internal');
  }
  expect(
    outcome(await owner.get(`/memories/${id}/media?size=original`, { range: 'bytes=0-9' })),
  ).toBe('500 internal');
  expect(server.faults).toHaveLength(4);
  expect(server.faults.join()).not.toMatch(new RegExp(`${owner.token}|${owner.user.email}`));
});
