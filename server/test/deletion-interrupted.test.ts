import { request } from 'node:http';

import { expect, test, vi } from 'vitest';

import { eraseAccount } from '../src/deletion/erasing';
import { deleteAccount, everythingIn, furnishFully } from './belongings';
import { must, tusHeaders } from './client';
import { finishConversions, video } from './recordings';
import { newUser } from './visitors';
import { newOwner, serverForTest } from './with-server';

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
  await expect(eraseAccount(services, id, new AbortController().signal)).rejects.toThrow('Power cut');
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

test('a conversion that is under way leaves nothing', async () => {
  const server = await serverForTest();
  const before = await everythingIn(server);
  const { owner, palace, room } = await newOwner(server);
  const { jobs, services } = server.running;
  await owner.hang(room, { file: await video(), type: 'video' });
  const { put } = services.blobs;
  let isDeleted = false;
  // The account goes at the moment that the first converted bytes are stored.
  vi.spyOn(services.blobs, 'put').mockImplementation(async (...blob) => {
    if (!isDeleted) {
      isDeleted = true;
      must(await deleteAccount(owner, palace.name));
      await jobs.chores.runDue();
    }
    return put(...blob);
  });

  await finishConversions(server);
  await server.skipAhead(0);
  expect(isDeleted).toBe(true);
  expect(await everythingIn(server)).toEqual(before);
  expect(server.faults).toEqual([]);
});
