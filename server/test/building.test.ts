import { randomUUID } from 'node:crypto';

import { WING_TEXT } from '@palace/locales/wings';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { must } from './client';
import { newOwner, outcome, serverForFile } from './with-server';

const server = await serverForFile();

test('refuses bad fields and unknown ids', async () => {
  const { owner, wing } = await newOwner(server);
  for (const body of [
    { name: ' ', theme: 'roots' },
    { name: 'x'.repeat(81), theme: 'roots' },
    { name: 'Ours', theme: 'attic' },
  ]) {
    expect(outcome(await owner.post('/palaces', body))).toBe('400 invalid_input');
  }
  expect(outcome(await owner.patch(`/wings/${wing.id}`, { order: -1 }))).toBe('400 invalid_input');
  expect(outcome(await owner.get('/rooms/7'))).toBe('400 invalid_input');
  expect(outcome(await owner.get(`/rooms/${randomUUID()}`))).toBe('404 not_found');
});

test('keeps the corridor, the last wing, and whatever holds a memory', async () => {
  const { owner, palace, wing, room, corridor } = await newOwner(server);
  expect(outcome(await owner.delete(`/rooms/${corridor.id}`))).toBe('403 not_allowed');
  expect(outcome(await owner.patch(`/rooms/${corridor.id}`, { order: 1 }))).toBe('403 not_allowed');
  expect(outcome(await owner.delete(`/wings/${wing.id}`))).toBe('409 last_wing');

  const second = must(await owner.post('/wings', { palaceId: palace.id, theme: 'roots' }));
  const memory = await owner.hang(room);
  expect(outcome(await owner.delete(`/rooms/${room.id}`))).toBe('409 not_empty');
  expect(outcome(await owner.delete(`/wings/${wing.id}`))).toBe('409 not_empty');

  must(await owner.delete(`/memories/${memory.id}`));
  expect(outcome(await owner.delete(`/rooms/${room.id}`))).toBe('204');
  expect(must(await owner.get(`/palaces/${palace.id}`)).wings[0].rooms).toEqual([corridor]);
  expect(outcome(await owner.delete(`/wings/${wing.id}`))).toBe('204');
  expect(must(await owner.get(`/palaces/${palace.id}`)).wings).toEqual([{ ...second, order: 0 }]);
});

test('a new palace has a wing, a corridor and a room, named in its owner’s language', async () => {
  const oma = await server.signIn('oma@example.org', 'nl');
  const palace = must(
    await oma.post('/palaces', { name: ' Onze familie ', theme: 'craft', displayName: 'Oma' }),
  );
  const text = WING_TEXT.nl.craft;
  const empty = { memoryCount: 0, coverMemoryId: null, role: 'owner' };
  expect(palace).toMatchObject({
    name: 'Onze familie',
    status: 'active',
    lastHungAt: null,
    wings: [
      {
        theme: 'craft',
        title: text.name,
        rooms: [
          { ...empty, title: text.corridor, isCorridor: true },
          { ...empty, title: text.roomNames[0], isCorridor: false, order: 0 },
        ],
      },
    ],
  });
  expect(must(await oma.get('/palaces'))).toEqual([palace]);
  must(await oma.post('/palaces', { name: 'Tweede', theme: 'home', displayName: '' }));
  expect(must(await oma.get('/me')).displayName).toBe('Oma');
});

test('names stay exactly the text that was typed', async () => {
  const { owner, palace, wing, corridor } = await newOwner(server);
  const title = `<b>Großmutter's "Küche"</b> 家族 👵; --`;
  expect(must(await owner.patch(`/palaces/${palace.id}`, { name: title })).name).toBe(title);
  expect(must(await owner.patch(`/wings/${wing.id}`, { title })).title).toBe(title);
  must(await owner.patch(`/rooms/${corridor.id}`, { title }));
  expect(must(await owner.get(`/rooms/${corridor.id}`)).title).toBe(title);
});

test('wings are reordered', async () => {
  const { owner, palace } = await newOwner(server);
  must(await owner.post('/wings', { palaceId: palace.id, theme: 'home' }));
  const last = must(
    await owner.post('/wings', { palaceId: palace.id, theme: 'craft', title: 'Shed' }),
  );
  expect(must(await owner.patch(`/wings/${last.id}`, { order: 0 }))).toMatchObject({
    order: 0,
    title: 'Shed',
  });
  expect(must(await owner.get(`/palaces/${palace.id}`)).wings).toMatchObject([
    { theme: 'craft', order: 0 },
    { theme: 'roots', order: 1 },
    { theme: 'home', order: 2 },
  ]);
});

test('after any adding, moving and deleting, rooms are in the order that a list would have', async () => {
  const { owner, palace } = await newOwner(server);
  const step = fc.tuple(fc.constantFrom('add', 'add', 'move', 'delete'), fc.nat(9), fc.nat(9));
  const property = fc.asyncProperty(fc.array(step, { minLength: 6 }), async steps => {
    const wing = must(await owner.post('/wings', { palaceId: palace.id, theme: 'home' }));
    const rooms = wing.rooms.slice(1);
    for (const [action, which, order] of steps) {
      if (action === 'add' || !rooms.length) {
        const room = must(await owner.post('/rooms', { wingId: wing.id, title: 'Room' }));
        expect(room.dressing % 3).not.toBe(rooms.at(-1)?.dressing % 3);
        rooms.push(room);
        continue;
      }
      const [room] = rooms.splice(which % rooms.length, 1);
      if (action === 'move') rooms.splice(order, 0, room);
      must(
        await (action === 'move'
          ? owner.patch(`/rooms/${room.id}`, { order })
          : owner.delete(`/rooms/${room.id}`)),
      );
    }
    const shown = must(await owner.get(`/palaces/${palace.id}`))
      .wings.at(-1)
      .rooms.slice(1);
    expect(shown).toEqual(rooms.map((room: object, order: number) => ({ ...room, order })));
  });
  await fc.assert(property, { seed: 1962, numRuns: 10 });
});
