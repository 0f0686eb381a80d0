import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { DAY_MS } from '../src/infra/clock';
import { must } from './client';
import { smallPhoto } from './photos';
import { blobNames, newOwner, outcome, serverForFile, serverForTest } from './with-server';

const server = await serverForFile();
const photo = await smallPhoto();
const idsOf = (memories: { id: string }[]) => memories.map(memory => memory.id);

test('refuses bad fields and a corridor, and keeps the upload for another try', async () => {
  const { owner, palace, room, corridor } = await newOwner(server);
  const input = { roomId: room.id, uploadId: await owner.upload(palace.id, photo) };
  for (const bad of [
    { title: 'x'.repeat(121) },
    { story: 'x'.repeat(20_001) },
    { dateValue: '1962-02-30' },
    { slotIndex: 40 },
    { displayForm: 'statue' },
  ]) {
    expect(outcome(await owner.post('/memories', { ...input, ...bad }))).toBe('400 invalid_input');
  }
  expect(outcome(await owner.post('/memories', { ...input, roomId: corridor.id }))).toBe(
    '403 not_allowed',
  );
  expect(outcome(await owner.post('/memories', { ...input, story: '家'.repeat(20_000) }))).toBe(
    '201',
  );
});

test('a hung memory shows in its room, the counts and the storage', async () => {
  const { owner, palace, room } = await newOwner(server);
  must(await owner.patch('/me', { displayName: 'Anna' }));
  const details = {
    title: 'The farm',
    story: 'One\n\nTwo',
    dateValue: '1962-07',
    displayForm: 'orb',
    slotIndex: 7,
  };
  const first = await owner.hang(room, details);
  expect(first).toMatchObject({
    ...details,
    datePrecision: 'month',
    authorName: 'Anna',
    mediaBytes: photo.length,
    width: 120,
    height: 80,
    inCorridor: false,
  });
  const second = await owner.hang(room);
  expect(second).toMatchObject({
    title: '',
    story: '',
    dateValue: null,
    datePrecision: null,
    displayForm: 'frame',
    slotIndex: 0,
  });

  expect(must(await owner.get(`/rooms/${room.id}/memories`))).toEqual([second, first]);
  expect(must(await owner.get(`/palaces/${palace.id}`))).toMatchObject({
    lastHungAt: second.createdAt,
    wings: [{ rooms: [{ memoryCount: 0 }, { memoryCount: 2, coverMemoryId: second.id }] }],
  });
  expect(must(await owner.get('/me')).storageUsedBytes).toBe(photo.length * 2);
});

test('a repeated request makes one memory and counts its bytes once', async () => {
  const { owner, palace, room, bytes } = await newOwner(server);
  for (const id of [randomUUID(), undefined]) {
    const input = { id, roomId: room.id, uploadId: await owner.upload(palace.id, photo) };
    const replies = await Promise.all([1, 2, 3].map(() => owner.post('/memories', input)));
    replies.push(await owner.post('/memories', input));
    if (id) replies.push(await owner.tryToHang(room, { id }));
    expect(new Set(idsOf(replies.map(must))).size).toBe(1);
  }
  expect(must(await owner.get(`/rooms/${room.id}/memories`))).toHaveLength(2);
  expect(await bytes()).toEqual({ used: photo.length * 2, reserved: 0 });
});

test('racing for one slot fills forty, and the rest can hang in another room', async () => {
  const { owner, palace, room } = await newOwner(server);
  const uploads = await Promise.all(
    Array.from({ length: 44 }, () => owner.upload(palace.id, photo)),
  );
  const replies = await Promise.all(
    uploads.map(uploadId => owner.post('/memories', { roomId: room.id, uploadId, slotIndex: 5 })),
  );
  expect(
    must(await owner.get(`/rooms/${room.id}/memories`)).map((memory: any) => memory.slotIndex),
  ).toEqual([...Array(40).keys()]);
  const left = uploads.filter((_, index) => outcome(replies[index]) === '409 room_full');
  expect(left).toHaveLength(4);
  const next = must(await owner.post('/rooms', { wingId: room.wingId, title: 'Next' }));
  expect(outcome(await owner.post('/memories', { roomId: next.id, uploadId: left[0] }))).toBe(
    '201',
  );

  const { id, slotIndex } = replies.find(reply => reply.status === 201)!.body;
  expect(
    must(await owner.patch(`/memories/${id}`, { version: 1, title: 'Still editable' })).slotIndex,
  ).toBe(slotIndex);
});

test('an edit changes only what it names, and the second writer is told', async () => {
  const { owner, room } = await newOwner(server);
  const memory = await owner.hang(room, {
    title: 'Old',
    story: 'Kept',
    dateValue: '1962',
    displayForm: 'album',
    inCorridor: true,
  });
  await owner.hang(room, { slotIndex: 9 });
  const path = `/memories/${memory.id}`;
  const edited = must(
    await owner.patch(path, { version: 1, title: 'New', dateValue: null, slotIndex: 9 }),
  );
  expect(edited).toEqual({
    ...memory,
    title: 'New',
    dateValue: null,
    datePrecision: null,
    slotIndex: 10,
    version: 2,
  });
  expect(outcome(await owner.patch(path, { version: 1, story: 'Lost?' }))).toBe(
    '409 version_conflict',
  );
  expect(outcome(await owner.patch(path, { story: 'No version' }))).toBe('400 invalid_input');
  expect(must(await owner.get(path))).toEqual(edited);
});

test('a corridor shows the twelve last put there, from its own wing', async () => {
  const { owner, palace, room, corridor } = await newOwner(server);
  const old = await owner.hang(room);
  const paintings = [];
  for (let count = 0; count < 13; count++)
    paintings.unshift(await owner.hang(room, { inCorridor: true }));
  const otherWing = must(await owner.post('/wings', { palaceId: palace.id, theme: 'home' }));
  await owner.hang(otherWing.rooms[1], { inCorridor: true });
  const shown = async () => must(await owner.get(`/rooms/${corridor.id}/memories`));
  expect(await shown()).toEqual(paintings.slice(0, 12));

  must(await owner.patch(`/memories/${old.id}`, { version: 1, inCorridor: true }));
  must(
    await owner.patch(`/memories/${paintings[5].id}`, {
      version: 1,
      title: 'Edited',
      inCorridor: true,
    }),
  );
  must(await owner.patch(`/memories/${paintings[0].id}`, { version: 1, inCorridor: false }));
  must(await owner.delete(`/memories/${paintings[1].id}`));
  expect(idsOf(await shown())).toEqual(idsOf([old, ...paintings.slice(2)]));
  expect(must(await owner.get(`/rooms/${corridor.id}`))).toMatchObject({
    memoryCount: 12,
    coverMemoryId: old.id,
  });
});

test('deleting frees slot and quota at once, and erases the files after 30 days', async () => {
  const own = await serverForTest();
  const { owner, room, bytes } = await newOwner(own);
  const { id } = await owner.hang(room);
  const replies = await Promise.all([1, 2].map(() => owner.delete(`/memories/${id}`)));
  expect(replies.map(outcome).sort()).toEqual(['204', '404 not_found']);
  expect(await bytes()).toEqual({ used: 0, reserved: 0 });
  expect(outcome(await owner.get(`/memories/${id}/media?size=wall`))).toBe('404 not_found');
  const kept = await owner.hang(room);
  expect(kept.slotIndex).toBe(0);

  await own.skipAhead(29 * DAY_MS);
  expect(await blobNames(own)).toHaveLength(4);
  await own.skipAhead(DAY_MS);
  expect(await blobNames(own)).toHaveLength(2);
  expect(await own.running.services.db.selectFrom('memories').select('id').execute()).toEqual([
    { id: kept.id },
  ]);
  expect((await owner.get(`/memories/${kept.id}/media?size=original`)).bytes).toEqual(photo);
  expect(own.faults).toEqual([]);
});
