import { randomBytes } from 'node:crypto';
import { request } from 'node:http';
import { setImmediate } from 'node:timers/promises';

import fc from 'fast-check';
import { Upload } from 'tus-js-client';
import { expect, test, vi } from 'vitest';

import { DAY_MS, HOUR_MS } from '../src/infra/clock';
import { inDarkroom } from '../src/media/darkroom';
import { must, tusHeaders } from './client';
import { smallPhoto } from './photos';
import { blobNames, newOwner, outcome, serverForFile, serverForTest } from './with-server';

const server = await serverForFile();
const photo = await smallPhoto();
/** A photo with a tail, as a motion photo has, that takes several parts. */
const largePhoto = Buffer.concat([photo, randomBytes(9e6)]);

test('refuses at the intent what can never be hung', async () => {
  const { owner, palace, bytes } = await newOwner(server);
  expect(outcome(await owner.intend(palace.id, 0))).toBe('422 file_empty');
  expect(outcome(await owner.intend(palace.id, 25e6 + 1))).toBe('413 file_too_large');
  for (const type of ['video', 'voice'])
    expect(outcome(await owner.intend(palace.id, 500e6 + 1, 'a', type))).toBe('413 file_too_large');
  expect(await bytes()).toEqual({ used: 0, reserved: 0 });
});

test('racing intents stop at the quota, across all of an owner’s palaces', async () => {
  const { owner, palace, bytes } = await newOwner(server);
  const palaces = [palace, (await owner.createPalace('Second')).palace];
  const replies = await Promise.all(
    Array.from({ length: 50 }, (_, index) => owner.intend(palaces[index % 2].id, 25e6)),
  );
  expect(replies.filter(reply => outcome(reply) === '413 quota_exceeded')).toHaveLength(10);
  expect(await bytes()).toEqual({ used: 0, reserved: 1e9 });

  const { uploadUrl } = replies.find(reply => reply.status === 201)!.body;
  expect(
    outcome(await owner.send('DELETE', uploadUrl, undefined, { 'tus-resumable': '1.0.0' })),
  ).toBe('204');
  expect(outcome(await owner.intend(palace.id, 25e6))).toBe('201');
});

test('at 0.99 GB a free user is refused 20 MB, and a Keeper is not', async () => {
  const { owner, palace } = await newOwner(server);
  const account = server.running.services.db.updateTable('users').where('id', '=', owner.user.id);
  await account.set({ usedBytes: 0.99e9 }).execute();
  expect(outcome(await owner.intend(palace.id, 20e6))).toBe('413 quota_exceeded');
  await account.set({ plan: 'keeper' }).execute();
  expect(outcome(await owner.intend(palace.id, 20e6))).toBe('201');
});

test('takes no more than was announced, only at the right offset, and hangs only a whole file', async () => {
  const { owner, palace, room } = await newOwner(server);
  const { uploadId, uploadUrl } = must(await owner.intend(palace.id, 100));
  const send = async (bytes: number, offset: number) =>
    outcome(await owner.send('PATCH', uploadUrl, Buffer.alloc(bytes), tusHeaders(offset)));
  expect(await send(101, 0)).toBe('413 file_too_large');
  expect(await send(50, 0)).toBe('204');
  expect(await send(50, 0)).toBe('409 version_conflict');
  expect(outcome(await owner.post('/memories', { roomId: room.id, uploadId }))).toBe(
    '409 upload_incomplete',
  );
});

test('a dropped connection keeps its bytes, and a tus client resumes after a restart', async () => {
  const { owner, palace, room } = await newOwner(server);
  const { uploadId, uploadUrl } = must(await owner.intend(palace.id, largePhoto.length));
  const authorization = `Bearer ${owner.token}`;
  const received = async () =>
    (
      await server.running.services.db
        .selectFrom('uploads')
        .selectAll()
        .where('id', '=', uploadId)
        .executeTakeFirstOrThrow()
    ).receivedBytes;

  const dropped = request(server.url + uploadUrl, {
    method: 'PATCH',
    headers: { authorization, ...tusHeaders(), 'content-length': largePhoto.length },
  });
  dropped.on('error', () => {}).write(largePhoto.subarray(0, 5e6));
  await vi.waitUntil(received, { timeout: 60_000 });
  dropped.destroy();
  // tus answers only once the dropped request has let go.
  await owner.send('HEAD', uploadUrl, undefined, tusHeaders());
  await server.restart();
  const kept = await received();
  expect(kept).toBeGreaterThan(4e6);

  let sent = 0;
  await new Promise((onSuccess, onError) =>
    new Upload(largePhoto, {
      uploadUrl: server.url + uploadUrl,
      headers: { authorization },
      chunkSize: 1e6,
      onChunkComplete: size => (sent += size),
      onSuccess,
      onError,
    }).start(),
  );
  expect(sent).toBe(largePhoto.length - kept);
  const memory = must(await owner.post('/memories', { roomId: room.id, uploadId }));
  expect(
    (await owner.get(`/memories/${memory.id}/media?size=original`)).bytes.equals(largePhoto),
  ).toBe(true);
});

test('any range of an original comes back right', async () => {
  const { owner, room } = await newOwner(server);
  const path = `/memories/${(await owner.hang(room, { file: largePhoto })).id}/media?size=original`;
  const total = largePhoto.length;
  const property = fc.asyncProperty(fc.nat(total - 1), fc.nat(5e6), async (start, length) => {
    const last = Math.min(start + length, total - 1);
    const { status, headers, bytes } = await owner.get(path, {
      range: `bytes=${start}-${start + length}`,
    });
    expect([status, headers.get('content-range')]).toEqual([
      206,
      `bytes ${start}-${last}/${total}`,
    ]);
    expect(bytes.equals(largePhoto.subarray(start, last + 1))).toBe(true);
  });
  await fc.assert(property, { seed: 1962, numRuns: 20 });
  expect((await owner.get(path, { range: 'bytes=-5' })).bytes).toEqual(largePhoto.subarray(-5));
  expect((await owner.get(path, { range: `bytes=${total}-` })).status).toBe(416);
  expect((await owner.get(path, { range: 'bytes=0-1', 'if-range': '"other"' })).status).toBe(200);
  const { headers } = await owner.send('HEAD', path);
  expect(Object.fromEntries(headers)).toMatchObject({
    'content-length': `${total}`,
    'content-type': 'image/jpeg',
    'cache-control': 'no-store',
  });
});

test('a busy server says when to come back, and keeps the upload', async () => {
  const { owner, palace, room } = await newOwner(server);
  const hanging = { roomId: room.id, uploadId: await owner.upload(palace.id, photo) };
  let release = () => {};
  const held = new Promise<void>(resolve => (release = resolve));
  const others = [];
  while (others.length < 110) {
    others.push(inDarkroom(() => held).catch(() => {}));
    await setImmediate();
  }
  const reply = await owner.post('/memories', hanging).finally(release);
  expect([outcome(reply), reply.headers.get('retry-after')]).toEqual(['503 busy', '5']);
  await Promise.all(others);
  expect(outcome(await owner.post('/memories', hanging))).toBe('201');
});

test('an upload left for a month gives its bytes back, and stray blobs are swept', async () => {
  const own = await serverForTest();
  const { owner, palace, bytes } = await newOwner(own);
  const { uploadUrl } = must(await owner.intend(palace.id, 100));
  await own.running.services.blobs.put('00stray', [Buffer.alloc(9)]);
  await own.skipAhead(20 * HOUR_MS);
  expect(await blobNames(own)).toEqual([]);
  must(await owner.send('PATCH', uploadUrl, Buffer.alloc(50), tusHeaders()));
  await own.skipAhead(29.5 * DAY_MS);
  expect(await bytes()).toEqual({ used: 0, reserved: 100 });

  await own.skipAhead(DAY_MS);
  expect(await bytes()).toEqual({ used: 0, reserved: 0 });
  expect(await blobNames(own)).toEqual([]);
  expect(outcome(await owner.send('HEAD', uploadUrl, undefined, tusHeaders()))).toBe('404');
  expect(own.faults).toEqual([]);
});
