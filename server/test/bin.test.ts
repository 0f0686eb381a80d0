import { ALL_SLOTS, QUOTA_BYTES } from '@palace/domain';
import { expect, test } from 'vitest';

import { DAY_MS } from '../src/infra/clock';
import { must } from './client';
import { blobNames, newOwner, outcome, serverForFile, serverForTest } from './with-server';

const shared = await serverForFile();

async function withBin(server = shared) {
  const home = await newOwner(server);
  const { owner } = home;
  const { db } = server.running.services;
  return {
    ...home,
    discard: ({ id }, query = '') => owner.delete(`/memories/${id}${query}`),
    restore: ({ id }, room?) =>
      owner.post(`/deleted-memories/${id}/restore`, room && { roomId: room.id }),
    bin: async () => must(await owner.get('/deleted-memories')),
    /** A small photo that counts as a large one. */
    async hangHeavy(title, megabytes, room = home.room) {
      const memory = await owner.hang(room, { title });
      const mediaBytes = megabytes * 1e6;
      await db.updateTable('memories').set({ mediaBytes }).where('id', '=', memory.id).execute();
      await db
        .updateTable('users')
        .set(eb => ({ usedBytes: eb('usedBytes', '+', mediaBytes - memory.mediaBytes) }))
        .where('id', '=', owner.user.id)
        .execute();
      return memory;
    },
  };
}

test('a hung memory can be neither restored nor erased', async () => {
  const { owner, room, restore } = await withBin();
  const memory = await owner.hang(room);
  expect(outcome(await restore(memory))).toBe('404 not_found');
  expect(outcome(await owner.delete(`/deleted-memories/${memory.id}`))).toBe('404 not_found');
  expect(must(await owner.get(`/memories/${memory.id}`))).toEqual(memory);
});

test('Restore needs a room when its own is gone or full, and takes none unasked', async () => {
  const { owner, wing, room, corridor, discard, restore, bin } = await withBin();
  const addRoom = async () => must(await owner.post('/rooms', { wingId: wing.id, title: 'Attic' }));
  const [doomed, spare] = [await addRoom(), await addRoom()];
  const [orphan, crowdedOut] = [await owner.hang(doomed), await owner.hang(room)];
  for (const memory of [orphan, crowdedOut]) must(await discard(memory));
  must(await owner.delete(`/rooms/${doomed.id}`));
  for (const slotIndex of ALL_SLOTS) await owner.hang(room, { slotIndex });

  expect(outcome(await restore(orphan))).toBe('400 invalid_input');
  expect(outcome(await restore(crowdedOut))).toBe('409 room_full');
  expect(outcome(await restore(orphan, corridor))).toBe('403 not_allowed');
  expect(outcome(await restore(orphan, (await owner.createPalace('Second')).room))).toBe(
    '403 not_allowed',
  );
  expect(outcome(await restore(orphan, (await newOwner(shared)).room))).toBe('403 no_access');
  expect(await bin()).toMatchObject([{ roomId: room.id }, { roomId: null }]);

  for (const memory of [orphan, crowdedOut])
    expect(must(await restore(memory, spare)).roomId).toBe(spare.id);
  expect(await bin()).toEqual([]);
});

test('racing restores do not pass the quota, and one memory comes back once', async () => {
  const { hangHeavy, discard, restore, bin, bytes } = await withBin();
  const deleted = [await hangHeavy('A', 400), await hangHeavy('B', 400)];
  for (const memory of deleted) must(await discard(memory));
  await hangHeavy('C', 600);

  const replies = await Promise.all([...deleted, ...deleted].map(memory => restore(memory)));
  expect(replies.map(outcome).sort()).toEqual([
    '200',
    '404 not_found',
    '413 quota_exceeded',
    '413 quota_exceeded',
  ]);
  expect(await bytes()).toEqual({ used: QUOTA_BYTES.free, reserved: 0 });
  expect(await bin()).toHaveLength(1);
});

test('a full bin asks first, and erases no more than was agreed, oldest first, in any palace', async () => {
  const { owner, hangHeavy, discard, restore, bin } = await withBin();
  const titles = async () => (await bin()).map(each => each.title);
  const oldest = await hangHeavy('A', 200, (await owner.createPalace('Second')).room);
  for (const memory of [oldest, await hangHeavy('B', 300), await hangHeavy('C', 500)])
    must(await discard(memory));
  const last = await hangHeavy('D', 400);

  expect(outcome(await discard(last))).toBe('409 bin_full');
  expect(outcome(await discard(last, '?drop=1'))).toBe('409 bin_full');
  expect(must(await owner.get(`/memories/${last.id}/bin-overflow`))).toMatchObject([
    { title: 'A' },
    { title: 'B' },
  ]);
  expect(await titles()).toEqual(['C', 'B', 'A']);

  must(await discard(last, '?drop=3'));
  expect(await titles()).toEqual(['D', 'C']);
  expect(outcome(await restore(oldest))).toBe('404 not_found');
});

test('on its last day it comes back as it was, and then stays', async () => {
  const server = await serverForTest();
  const { owner, room, corridor, discard, restore, bin, bytes } = await withBin(server);
  const details = { title: 'Oma', story: 'She sang.', dateValue: '1962', displayForm: 'orb' };
  const memory = await owner.hang(room, { ...details, slotIndex: 17, inCorridor: true });
  const picture = async () => (await owner.get(`/memories/${memory.id}/media?size=wall`)).bytes;
  const before = { bytes: await bytes(), picture: await picture() };
  must(await discard(memory));
  expect(await bin()).toMatchObject([{ title: 'Oma', dateValue: '1962', daysLeft: 30 }]);
  expect((await owner.get(`/deleted-memories/${memory.id}/picture`)).bytes).toEqual(before.picture);

  await server.skipAhead(29.5 * DAY_MS);
  expect(await bin()).toMatchObject([{ daysLeft: 1 }]);
  expect(must(await restore(memory))).toEqual({ ...memory, version: 2 });
  await server.skipAhead(31 * DAY_MS);
  expect({ bytes: await bytes(), picture: await picture() }).toEqual(before);
  expect(must(await owner.get(`/rooms/${corridor.id}/memories`))).toHaveLength(1);
  expect(server.faults).toEqual([]);
});

test('erasing removes the files at once, and frees no quota a second time', async () => {
  const server = await serverForTest();
  const { owner, room, discard, bin, bytes } = await withBin(server);
  const kept = await owner.hang(room);
  const blobs = (await blobNames(server)).sort();
  const memory = await owner.hang(room);
  must(await discard(memory));
  must(await owner.delete(`/deleted-memories/${memory.id}`));
  await server.skipAhead(1);

  expect(await bin()).toEqual([]);
  expect((await blobNames(server)).sort()).toEqual(blobs);
  expect(await bytes()).toEqual({ used: kept.mediaBytes, reserved: 0 });
});
