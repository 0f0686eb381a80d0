import { randomBytes } from 'node:crypto';

import { QUOTA_BYTES, SLOTS_PER_ROOM } from '@palace/domain';
import sharp from 'sharp';
import { expect, test, vi } from 'vitest';

import { client, must, type Reply, tusHeaders } from '../client';
import { smallPhoto } from '../photos';
import { outcome } from '../with-server';
import { twoProcesses } from './processes';

const noise = (side: number) =>
  sharp(randomBytes(side * side * 3), { raw: { width: side, height: side, channels: 3 } })
    .png()
    .toBuffer();

function tally(replies: Reply[]) {
  const counts: Record<string, number> = {};
  for (const each of replies.map(outcome)) counts[each] = (counts[each] ?? 0) + 1;
  return counts;
}

const race = (times: number, call: (n: number) => Promise<Reply>) =>
  Promise.all(Array.from({ length: times }, (_, n) => call(n)));

test('an upload begun on one process finishes on the other, and edits show on both', async () => {
  const { via, processes, palace, room, bytes } = await twoProcesses();
  const file = await noise(1800);
  const cut = 4_500_000;
  const { uploadId, uploadUrl } = must(await via[0].intend(palace.id, file.length, 'noise.png'));
  must(await via[0].send('PATCH', uploadUrl, file.subarray(0, cut), tusHeaders()));
  const head = await via[1].send('HEAD', uploadUrl, undefined, tusHeaders());
  expect(head.headers.get('upload-offset')).toBe(String(cut));

  // A sender who believed the first try lost sends the same piece to both.
  const next = file.subarray(cut, cut + 1000);
  const twice = await race(2, n => via[n].send('PATCH', uploadUrl, next, tusHeaders(cut)));
  expect(tally(twice)).toEqual({ 204: 1, '409 version_conflict': 1 });
  must(await via[1].send('PATCH', uploadUrl, file.subarray(cut + 1000), tusHeaders(cut + 1000)));
  const { id } = must(await via[1].post('/memories', { roomId: room.id, uploadId, title: 'Dike' }));
  expect((await via[0].get(`/memories/${id}/media?size=original`)).bytes.equals(file)).toBe(true);
  expect(await bytes()).toEqual({ used: file.length, reserved: 0 });

  const finds = async (query: string) =>
    String((await via[0].post('/memories/search', { query })).bytes).includes(id);
  expect(await finds('dike')).toBe(true);
  must(await via[1].patch(`/memories/${id}`, { version: 1, title: 'Harbour' }));
  expect([await finds('dike'), await finds('harbour')]).toEqual([false, true]);
  must(await via[1].delete(`/memories/${id}`));
  expect(await finds('harbour')).toBe(false);
  expect(processes.map(({ output }) => output.faults)).toEqual(['', '']);
});

test('racing requests pass neither the quota, the slots, a version nor a count', async () => {
  const { via, processes, palace, room, owner, bytes } = await twoProcesses();
  const photo = await smallPhoto();
  const hung = await race(SLOTS_PER_ROOM + 6, n => via[n % 2].tryToHang(room, { file: photo }));
  expect(tally(hung)).toEqual({ 201: SLOTS_PER_ROOM, '409 room_full': 6 });
  const memories = hung.filter(({ status }) => status === 201).map(({ body }) => body);
  expect(new Set(memories.map(({ slotIndex }) => slotIndex)).size).toBe(SLOTS_PER_ROOM);

  const size = Math.floor(QUOTA_BYTES.free / 10.5);
  const intents = await race(24, n => via[n % 2].intend(palace.id, size, 'film.mp4', 'video'));
  expect(tally(intents)).toEqual({ 201: 10, '413 quota_exceeded': 14 });
  expect(await bytes()).toEqual({
    used: SLOTS_PER_ROOM * photo.length,
    reserved: 10 * size + 6 * photo.length,
  });

  const path = `/memories/${memories[0].id}`;
  const edits = await race(8, n => via[n % 2].patch(path, { version: 1, title: `Try ${n}` }));
  expect(tally(edits)).toEqual({ 200: 1, '409 version_conflict': 7 });

  // This limit is a count and then an insert, with no row to lock. Signing in took one of the ten.
  const { email } = owner.user;
  const mails = await race(16, n =>
    client(processes[n % 2].url).post('/auth/magic-link', { email }),
  );
  expect(tally(mails)['429 rate_limited']).toBe(7);
  expect(processes.map(({ output }) => output.faults)).toEqual(['', '']);
});

test.each([0, 1])('killing process %i loses nothing that was acknowledged', async doomed => {
  const { via, processes, palace, room, bytes, server } = await twoProcesses();
  const survivor = via[1 - doomed];
  const files = await Promise.all(Array.from({ length: 12 }, () => noise(300)));
  let killing: Promise<void> | undefined;

  /** As the app does: every step is tried again until some process has answered it. */
  async function hang(file: Buffer, n: number) {
    let at = via[n % 3 ? doomed : 1 - doomed];
    const steps = async () => {
      const requestId = `00000000-0000-4000-8000-${String(n).padStart(12, '0')}`;
      const intent = { palaceId: palace.id, type: 'photo', bytes: file.length, fileName: 'a.png' };
      const upload = must(await at.post('/media/upload-intent', { ...intent, requestId }));
      const head = await at.send('HEAD', upload.uploadUrl, undefined, tusHeaders());
      const offset = Number(head.headers.get('upload-offset'));
      if (offset < file.length)
        must(await at.send('PATCH', upload.uploadUrl, file.subarray(offset), tusHeaders(offset)));
      return upload.uploadId;
    };
    const insist = <Result>(step: () => Promise<Result>) =>
      vi.waitFor(
        () =>
          step().catch(error => {
            at = survivor;
            throw error;
          }),
        90_000,
      );
    const uploadId = await insist(steps);
    const { id } = await insist(async () =>
      must(await at.post('/memories', { roomId: room.id, uploadId })),
    );
    if (at !== survivor) killing ??= processes[doomed].stop('SIGKILL');
    return id;
  }

  const ids = await Promise.all(files.map(hang));
  expect(killing).toBeDefined();
  await killing;
  for (const [n, id] of ids.entries()) {
    const original = await survivor.get(`/memories/${id}/media?size=original`);
    expect(original.bytes.equals(files[n])).toBe(true);
    expect((await survivor.get(`/memories/${id}/media?size=wall`)).status).toBe(200);
  }
  const used = files.reduce((sum, file) => sum + file.length, 0);
  expect(await bytes()).toEqual({ used, reserved: 0 });

  const job = must(await survivor.post('/export-jobs'));
  await vi.waitFor(async () => {
    const exported = must(await survivor.get(`/export-jobs/${job.id}`));
    expect(exported).toMatchObject({ status: 'ready', memoryCount: 12, damagedCount: 0 });
  }, 60_000);
  expect([server.faults, processes[1 - doomed].output.faults]).toEqual([[], '']);
});
