import { request } from 'node:http';

import { expect, test, vi } from 'vitest';

import { eraseAccount } from '../src/deletion/erasing';
import { convertRecording } from '../src/media/converting';
import { deleteAccount, everythingIn, furnishFully } from './belongings';
import { must, tusHeaders } from './client';
import type { PalaceServer } from './palace-server';
import { smallPhoto } from './photos';
import { video } from './recordings';
import { newUser, type Someone } from './visitors';
import { newOwner, outcome, serverForTest } from './with-server';

const PART_BYTES = 4 * 2 ** 20;

test('stopped after every batch, and once in the middle of one, it still leaves nothing', async () => {
  const server = await serverForTest();
  const relative = await newUser(server);
  const before = await everythingIn(server);
  const user = await newUser(server);
  const { palace } = await furnishFully(server, user, relative);
  await server.running.jobs.chores.stop();
  must(await deleteAccount(user, palace.name));

  const { services } = server.running;
  const { id } = await services.db.selectFrom('erasures').select('id').executeTakeFirstOrThrow();
  const remove = vi.spyOn(services.blobs, 'remove').mockRejectedValueOnce(new Error('Power cut'));
  await expect(eraseAccount(services, id, new AbortController().signal)).rejects.toThrow(
    'Power cut',
  );
  remove.mockRestore();
  let batches = 0;
  while (await eraseAccount(services, id, AbortSignal.abort())) batches++;
  expect(batches).toBeGreaterThan(8);

  await server.restart();
  await server.skipAhead(0);
  expect(await everythingIn(server)).toEqual(before);
  expect(server.faults).toEqual([]);
});

test('an upload that is still arriving leaves nothing', async () => {
  const server = await serverForTest();
  const before = await everythingIn(server);
  const { owner, palace } = await newOwner(server);
  const { uploadUrl } = must(await owner.intend(palace.id, 3 * PART_BYTES));
  const headers = { ...tusHeaders(), authorization: `Bearer ${owner.token}` };
  const sending = request(server.url + uploadUrl, { method: 'PATCH', headers });
  const ended = new Promise(resolve => sending.on('response', resolve).on('error', resolve));
  sending.write(Buffer.alloc(1.5 * PART_BYTES));
  await expect.poll(async () => (await everythingIn(server)).fileParts).toHaveLength(1);

  must(await deleteAccount(owner, palace.name));
  await server.skipAhead(0);
  sending.end(Buffer.alloc(1.5 * PART_BYTES));
  await ended;

  await server.skipAhead(0);
  expect(await everythingIn(server)).toEqual(before);
  expect(server.faults).toEqual([]);
});

/** Deletes the account at the moment that the next bytes are about to be stored. */
function deleteAtNextWrite(server: PalaceServer, owner: Someone) {
  const { jobs, services } = server.running;
  const { put } = services.blobs;
  vi.spyOn(services.blobs, 'put').mockImplementationOnce(async (...blob) => {
    must(await deleteAccount(owner, 'Our Family'));
    await jobs.chores.runDue();
    return put(...blob);
  });
}

test.each(['a poster', 'a conversion', 'a hanging'])('%s under way leaves nothing', async work => {
  const server = await serverForTest();
  await server.running.jobs.videos.stop();
  const before = await everythingIn(server);
  const { owner, palace, room } = await newOwner(server);
  const uploadId = await owner.upload(palace.id, await smallPhoto());
  const clip = await owner.hang(room, { file: await video(), type: 'video' });
  const { services } = server.running;
  const { fileId } = await services.db.selectFrom('memories').selectAll().executeTakeFirstOrThrow();
  if (work === 'a conversion') must(await owner.get(`/memories/${clip.id}/media?size=wall`));

  deleteAtNextWrite(server, owner);
  if (work === 'a hanging')
    expect(outcome(await owner.post('/memories', { roomId: room.id, uploadId }))).toBe(
      '404 not_found',
    );
  else await convertRecording(services, fileId, new AbortController().signal);

  await server.skipAhead(0);
  expect(await everythingIn(server)).toEqual(before);
  expect(server.faults).toEqual([]);
});

test('an export that is being made sends no mail, and leaves nothing', async () => {
  const server = await serverForTest();
  const before = await everythingIn(server);
  const { owner, palace, room } = await newOwner(server);
  await owner.hang(room);
  const { jobs, services } = server.running;
  const { get } = services.blobs;
  vi.spyOn(services.blobs, 'get').mockImplementationOnce(async (...read) => {
    must(await deleteAccount(owner, palace.name));
    await jobs.chores.runDue();
    return get(...read);
  });
  const mailsSoFar = server.printed.length;

  must(await owner.post('/export-jobs'));
  await jobs.exports.runDue();
  await server.skipAhead(0);
  expect(await everythingIn(server)).toEqual(before);
  expect(server.printed).toHaveLength(mailsSoFar);
  expect(server.faults).toEqual([]);
});
