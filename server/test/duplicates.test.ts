import { createHash, randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { DAY_MS, MINUTE_MS } from '../src/infra/clock';
import { must, tusHeaders } from './client';
import { smallPhoto } from './photos';
import { video } from './recordings';
import { databaseBytes } from './storage';
import { newOwner, outcome, serverForFile } from './with-server';

const server = await serverForFile();
const [photo, clip] = [await smallPhoto(), await video()];
const sha256 = (file: Buffer) => createHash('sha256').update(file).digest('hex');
const described = (file: Buffer) => ({ bytes: file.length, sha256: sha256(file) });

test('a file is hung only if a live memory of that palace has its very bytes', async () => {
  const { owner, palace, room } = await newOwner(server);
  const ask = async (files: object[], palaceId = palace.id) =>
    must(await owner.post('/media/duplicates', { palaceId, files }));
  const first = await owner.hang(room, { file: photo });
  const second = await owner.hang(room, { file: clip });

  expect(
    await ask([
      { bytes: photo.length + 1 },
      { bytes: photo.length },
      described(Buffer.alloc(photo.length)),
      described(photo),
      { bytes: clip.length, sha256: sha256(clip).toUpperCase() },
    ]),
  ).toEqual([
    { status: 'new' },
    { status: 'same_size' },
    { status: 'new' },
    { status: 'hung', memoryId: first.id },
    { status: 'hung', memoryId: second.id },
  ]);
  const other = await owner.createPalace('Other');
  expect(await ask([described(photo)], other.palace.id)).toEqual([{ status: 'new' }]);
  must(await owner.delete(`/memories/${first.id}`));
  expect(await ask([{ bytes: photo.length }])).toEqual([{ status: 'new' }]);

  const kept = await databaseBytes(server.running.services);
  expect([kept.includes(second.id), kept.includes(sha256(clip))]).toEqual([true, false]);
});

test('a thousand files are judged at once, and no more', async () => {
  const { owner, palace } = await newOwner(server);
  const ask = (length: number) =>
    owner.post('/media/duplicates', {
      palaceId: palace.id,
      files: Array.from({ length }, (_, bytes) => ({ ...described(photo), bytes })),
    });
  expect(must(await ask(0))).toEqual([]);
  expect(must(await ask(1000))).toHaveLength(1000);
  expect((await ask(1001)).body.code).toBe('invalid_input');
});

test('an intent that is repeated reserves once, and one for another file takes its place', async () => {
  const { owner, palace, bytes } = await newOwner(server);
  const intent = { palaceId: palace.id, type: 'photo', fileName: 'a', requestId: randomUUID() };
  const intend = async (size: number, sender = owner, palaceId = palace.id) =>
    must(await sender.post('/media/upload-intent', { ...intent, palaceId, bytes: size })).uploadId;

  const [first, second] = await Promise.all([intend(100), intend(100)]);
  expect([second, await bytes()]).toEqual([first, { used: 0, reserved: 100 }]);
  const stranger = await newOwner(server);
  expect(await intend(100, stranger.owner, stranger.palace.id)).not.toBe(first);
  expect(await intend(70)).not.toBe(first);
  expect(await bytes()).toEqual({ used: 0, reserved: 70 });
});

test('a resting upload gives way only when that makes room, and the emptiest first', async () => {
  const { owner, palace, bytes } = await newOwner(server);
  const intend = (size: number) => owner.intend(palace.id, size, 'a.mp4', 'video');
  const offsetOf = async (url: string) =>
    (await owner.send('HEAD', url, undefined, tusHeaders())).headers.get('upload-offset');
  const [begun, empty] = [must(await intend(400e6)).uploadUrl, must(await intend(400e6)).uploadUrl];
  must(await owner.send('PATCH', begun, Buffer.alloc(50), tusHeaders()));
  expect(outcome(await intend(300e6))).toBe('413 quota_exceeded');

  await server.skipAhead(11 * MINUTE_MS);
  expect(outcome(await intend(300e6))).toBe('201');
  expect([await offsetOf(begun), await offsetOf(empty)]).toEqual(['50', null]);
  await server.skipAhead(7 * DAY_MS);
  expect(outcome(await intend(300e6))).toBe('201');
  expect([await offsetOf(begun), await bytes()]).toEqual(['50', { used: 0, reserved: 1e9 }]);
});
