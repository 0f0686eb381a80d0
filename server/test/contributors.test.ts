import { randomUUID } from 'node:crypto';

import { QUOTA_BYTES } from '@palace/domain';
import { expect, test } from 'vitest';

import { must, tusHeaders } from './client';
import { photo, thingsBy } from './route-rows/home';
import { addRoom, letIn, newUser } from './visitors';
import { bytesOf, newOwner, outcome, serverForFile } from './with-server';

const server = await serverForFile();

async function start() {
  const home = await newOwner(server);
  const guest = await newUser(server);
  return { ...home, guest, access: await letIn(home.owner, home.room, guest, 'contributor') };
}

test('what they add counts against the owner’s quota, and bears their name', async () => {
  const { owner, palace, room, guest, bytes } = await start();
  must(await guest.patch('/me', { displayName: 'Bram' }));
  const { id } = await guest.hang(room);
  expect(must(await owner.get(`/rooms/${room.id}/memories`))).toMatchObject([
    { id, authorName: 'Bram' },
  ]);
  expect(await bytes()).toEqual({ used: photo.length, reserved: 0 });
  expect(await bytesOf(server, guest.user.id)).toEqual({ used: 0, reserved: 0 });
  expect((await guest.get(`/memories/${id}/media?size=original`)).bytes).toEqual(photo);
  must(await owner.intend(palace.id, 500e6, 'a.mp4', 'video'));
  expect(outcome(await guest.intend(palace.id, 500e6, 'b.mp4', 'video'))).toBe(
    '413 quota_exceeded',
  );
});

test('an original that the owner put in their memory is not theirs to take', async () => {
  const { owner, palace, room, guest } = await start();
  const { id } = await guest.hang(room);
  const uploadId = await owner.upload(palace.id, photo);
  must(await owner.patch(`/memories/${id}`, { version: 1, uploadId }));
  expect(outcome(await guest.get(`/memories/${id}/media?size=original`))).toBe('403 not_allowed');
});

test('a role holds for its room alone', async () => {
  const { owner, palace, wing, corridor, room, guest } = await start();
  const [viewed, closed] = [await addRoom(owner, wing), await addRoom(owner, wing)];
  await letIn(owner, viewed, guest);
  const { memory, deleted, uploadId } = await thingsBy(guest, room);
  for (const [{ id: roomId }, refusal] of [
    [viewed, '403 not_allowed'],
    [corridor, '403 not_allowed'],
    [closed, '403 no_access'],
  ]) {
    const replies = [
      await guest.post('/memories', { roomId, uploadId }),
      await guest.post('/memories/move', { roomId, memoryIds: [memory.id] }),
      await guest.post(`/deleted-memories/${deleted.id}/restore`, { roomId }),
    ];
    expect(replies.map(outcome)).toEqual(Array(3).fill(refusal));
  }
  const memoryIds = [memory.id, (await owner.hang(room)).id];
  expect(outcome(await guest.post('/memories/swap', { memoryIds }))).toBe('403 not_allowed');

  must(await owner.post('/memories/move', { roomId: closed.id, memoryIds: [memory.id] }));
  expect(outcome(await guest.get(`/memories/${memory.id}/media?size=original`))).toBe(
    '404 not_found',
  );
  expect(must(await guest.get(`/palaces/${palace.id}`)).role).toBe('contributor');
});

test('revoking is at once, gives reserved bytes back, and keeps what they added', async () => {
  const { owner, room, guest, access, bytes } = await start();
  const { memory, deleted, openUrl } = await thingsBy(guest, room);
  const ownersOwn = await owner.hang(room);
  must(await owner.delete(`/memories/${ownersOwn.id}`));
  expect(must(await guest.get('/deleted-memories'))).toMatchObject([{ id: deleted.id }]);
  must(await owner.intend(room.palaceId, 7));

  expect(must(await owner.delete(`/access/${access.id}`)).status).toBe('revoked');
  for (const path of ['/palaces', '/deleted-memories'])
    expect(must(await guest.get(path))).toEqual([]);
  expect(outcome(await guest.get(`/memories/${memory.id}/media?size=original`))).toBe(
    '403 no_access',
  );
  expect(outcome(await guest.send('PATCH', openUrl, photo, tusHeaders()))).toBe('404 not_found');
  expect(await bytes()).toEqual({ used: 2 * photo.length, reserved: 7 });
  must(await owner.post(`/deleted-memories/${deleted.id}/restore`));
  expect(must(await owner.get(`/rooms/${room.id}/memories`))).toHaveLength(3);
});

test('an upload lasts while they may hang anywhere, however that ends', async () => {
  const { owner, palace, wing, room, guest, access, bytes } = await start();
  const endings = [
    (spare: any) => owner.delete(`/rooms/${spare.id}`),
    (spare: any) => guest.post(`/rooms/${spare.id}/leave`),
    (spare: any) => owner.delete(`/wings/${spare.wingId}`),
  ];
  for (const end of endings) {
    const [, spare] = must(
      await owner.post('/wings', { palaceId: palace.id, theme: 'home' }),
    ).rooms;
    for (const shared of [room, spare]) await letIn(owner, shared, guest, 'contributor');
    must(await guest.intend(palace.id, 9));
    must(await owner.patch(`/access/${access.id}`, { role: 'viewer' }));
    expect((await bytes()).reserved).toBe(9);
    must(await end(spare));
    expect((await bytes()).reserved).toBe(0);
    expect(must(await guest.get('/palaces'))).toMatchObject([
      { role: 'viewer', wings: [{ id: wing.id }] },
    ]);
  }
});

test('a full bin tells them nothing of what is in it, and loses nothing', async () => {
  const { owner, room, guest } = await start();
  const [big, theirs] = [await owner.hang(room), await guest.hang(room)];
  must(await owner.delete(`/memories/${big.id}`));
  await server.running.services.db
    .updateTable('memories')
    .set({ mediaBytes: QUOTA_BYTES.free })
    .where('id', '=', big.id)
    .execute();
  const path = `/memories/${theirs.id}`;
  for (const reply of [
    await guest.get(`${path}/bin-overflow`),
    await guest.delete(path),
    await guest.delete(`${path}?drop=1`),
  ])
    expect(reply.body).toEqual({ code: 'bin_full', message: expect.not.stringMatching(/\d/) });
  expect(must(await owner.get('/deleted-memories'))).toHaveLength(1);
});

test('a hidden person can’t be tagged, and their name makes a new one', async () => {
  const { owner, palace, room, guest } = await start();
  const { id } = must(await owner.post('/people', { palaceId: palace.id, name: 'Anna Secret' }));
  expect((await guest.hang(room, { personIds: [id] })).people).toEqual([]);
  const newPeople = [
    { id, name: 'Bo' },
    { id: randomUUID(), name: 'Anna Secret' },
  ];
  const { people, personIds } = await guest.hang(room, { newPeople });
  expect(people).toMatchObject([{ name: 'Anna Secret' }, { name: 'Bo' }]);
  expect(personIds).not.toContain(id);
});
