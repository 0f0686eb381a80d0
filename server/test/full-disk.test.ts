import { sql } from 'kysely';
import { expect, test, vi } from 'vitest';

import { HOUR_MS } from '../src/infra/clock';
import { must, tusHeaders } from './client';
import { endsWith, operate } from './operating';
import { finishConversions, video } from './recordings';
import { photo } from './route-rows/home';
import { blobNames, newOwner, outcome, serverForTest } from './with-server';

const disk = vi.hoisted(() => ({ isFull: false }));

// As a full disk does it: the file is made and takes a few bytes, and then comes the error.
vi.mock('node:fs/promises', async importOriginal => {
  const real = await importOriginal<typeof import('node:fs/promises')>();
  async function open(path: string, flags: string, mode: number) {
    const file = await real.open(path, flags, mode);
    if (!disk.isFull || flags !== 'wx') return file;
    return Object.assign(file, {
      writev: (pieces: Buffer[]) => file.write(pieces[0].subarray(0, 9)),
      writeFile: () => Promise.reject(Object.assign(new Error('ENOSPC'), { code: 'ENOSPC' })),
    });
  }
  return { ...real, open };
});

const FULL = { code: 'busy', message: expect.stringContaining('disk is full') };

test('with no room for files, an upload is told so, and goes on when there is', async () => {
  const server = await serverForTest();
  const { owner, room, palace } = await newOwner(server);
  const kept = await owner.hang(room);
  const waitingId = await owner.upload(palace.id, photo);
  const { uploadId, uploadUrl } = must(await owner.intend(palace.id, photo.length));
  const { videos } = server.running.jobs;
  const clip = await owner.hang(room, { file: await video(), type: 'video' });
  await videos.runDue();
  must(await owner.patch(`/memories/${clip.id}`, { version: 1, rotation: 90 }));

  disk.isFull = true;
  await videos.runDue();
  await server.skipAhead(0);
  const before = (await blobNames(server)).sort();
  expect((await owner.send('PATCH', uploadUrl, photo, tusHeaders())).body).toEqual(FULL);
  const hang = (id: string) => owner.post('/memories', { roomId: room.id, uploadId: id });
  expect((await hang(waitingId)).body).toEqual(FULL);
  expect(outcome(await owner.get(`/memories/${kept.id}/media?size=wall`))).toBe('200');
  expect((await blobNames(server)).sort()).toEqual(before);

  disk.isFull = false;
  must(await owner.send('PATCH', uploadUrl, photo, tusHeaders()));
  for (const id of [uploadId, waitingId]) must(await hang(id));
  await server.skipAhead(HOUR_MS / 2);
  await finishConversions(server);
  expect(must(await owner.get(`/memories/${clip.id}`)).mediaStatus).toBe('ready');
  expect(await operate(['verify'], server.settings)).toEqual(endsWith(0, 'All is well'));
});

test('with no room for the database, a change is refused whole, and works when there is', async () => {
  const server = await serverForTest();
  const { owner, room } = await newOwner(server);
  const memory = await owner.hang(room);
  const { db } = server.running.services;
  const edit = () => owner.patch(`/memories/${memory.id}`, { version: 1, story: 'ё'.repeat(9000) });

  await sql`pragma max_page_count = 1`.execute(db);
  expect((await edit()).body).toEqual(FULL);
  expect(must(await owner.get(`/memories/${memory.id}`))).toEqual(memory);
  let reply;
  do reply = await owner.intend(room.palaceId, 1);
  while (reply.status < 300);
  expect(reply.body).toEqual(FULL);

  await sql`pragma max_page_count = 1000000`.execute(db);
  expect(must(await edit()).version).toBe(2);
  expect(await operate(['verify'], server.settings)).toEqual(endsWith(0, 'All is well'));
});
