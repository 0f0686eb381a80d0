import { randomUUID } from 'node:crypto';

import { ALL_SLOTS, runOfFreeSlots } from '@palace/domain';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { must } from './client';
import { newOwner, outcome, serverForFile } from './with-server';

const server = await serverForFile();

async function twoWings() {
  const home = await newOwner(server);
  const { owner, palace } = home;
  const [farCorridor, farRoom] = must(
    await owner.post('/wings', { palaceId: palace.id, theme: 'home' }),
  ).rooms;
  const hung = async room => must(await owner.get(`/rooms/${room.id}/memories`));
  return {
    ...home,
    farCorridor,
    farRoom,
    hung,
    walls: async room => (await hung(room)).map(each => `${each.slotIndex} ${each.title}`),
    async hangAll(room, titles) {
      const ids = [];
      for (const title of titles) ids.push((await owner.hang(room, { title: String(title) })).id);
      return ids;
    },
    move: (memoryIds, room, slotIndex?) =>
      owner.post('/memories/move', { memoryIds, roomId: room.id, slotIndex }),
    swap: memoryIds => owner.post('/memories/swap', { memoryIds }),
  };
}

describe('refusals change nothing', () => {
  test('to a corridor, another palace or a stranger’s room, or with a stranger’s memory', async () => {
    const { owner, room, corridor, farRoom, hangAll, hung, move, swap } = await twoWings();
    const [a] = await hangAll(room, 'A');
    const second = await owner.createPalace('Second');
    const [inSecond] = await hangAll(second.room, 'B');
    const stranger = await newOwner(server);
    const theirs = (await stranger.owner.hang(stranger.room)).id;
    const before = await hung(room);

    expect(outcome(await move([a], corridor))).toBe('403 not_allowed');
    expect(outcome(await move([a], second.room))).toBe('403 not_allowed');
    expect(outcome(await move([a, inSecond], farRoom))).toBe('403 not_allowed');
    expect(outcome(await swap([a, inSecond]))).toBe('403 not_allowed');
    expect(outcome(await move([a], stranger.room))).toBe('403 no_access');
    expect(outcome(await move([a, theirs], farRoom))).toBe('403 no_access');
    expect(outcome(await swap([a, theirs]))).toBe('403 no_access');
    const form = { memoryIds: [a, theirs], displayForm: 'orb' };
    expect(outcome(await owner.post('/memories/form', form))).toBe('403 no_access');
    expect(await hung(room)).toEqual(before);
  });

  test('with a deleted, unknown or repeated memory, or a slot that does not exist', async () => {
    const { owner, room, farRoom, hangAll, walls, move, swap } = await twoWings();
    const [a, b] = await hangAll(room, 'AB');
    must(await owner.delete(`/memories/${b}`));

    expect(outcome(await move([a, b], farRoom))).toBe('404 not_found');
    expect(outcome(await swap([a, randomUUID()]))).toBe('404 not_found');
    for (const reply of [
      move([a, a], farRoom),
      move([], farRoom),
      move([a], room, 40),
      swap([a]),
      swap([a, a]),
    ])
      expect(outcome(await reply)).toBe('400 invalid_input');
    expect(await walls(room)).toEqual(['0 A']);
  });
});

test('several hang in the order given, from the wished slot, and around those that stay', async () => {
  const { room, hangAll, walls, move } = await twoWings();
  const [a, , c, d] = await hangAll(room, 'ABCD');
  must(await move([d, c, a], room, 0));
  expect(await walls(room)).toEqual(['0 D', '1 B', '2 C', '3 A']);
  must(await move([a, c], room, 39));
  expect(await walls(room)).toEqual(['0 D', '1 B', '38 A', '39 C']);
  must(await move([a], room, 1));
  expect(await walls(room)).toEqual(['0 D', '1 B', '2 A', '39 C']);
});

test('a painting follows its memory to another wing, as that corridor’s newest', async () => {
  const { owner, room, corridor, farRoom, farCorridor, hung, move, swap, walls } = await twoWings();
  const old = await owner.hang(room, { title: 'Old', inCorridor: true, slotIndex: 7 });
  const far = await owner.hang(farRoom, { title: 'Far', inCorridor: true });
  const plain = await owner.hang(room, { title: 'Plain', slotIndex: 5 });
  const paintings = async place => (await hung(place)).map(each => each.title);

  must(await move([old.id], farRoom));
  expect([await paintings(corridor), await paintings(farCorridor)]).toEqual([[], ['Old', 'Far']]);
  must(await swap([plain.id, far.id]));
  expect([await walls(room), await walls(farRoom)]).toEqual([['5 Far'], ['0 Plain', '1 Old']]);
  expect([await paintings(corridor), await paintings(farCorridor)]).toEqual([['Far'], ['Old']]);
});

test('a new form keeps the slots, and an edit that began earlier clashes with it', async () => {
  const { owner, room, hangAll, hung } = await twoWings();
  const [a, , c] = await hangAll(room, 'ABC');
  must(await owner.post('/memories/form', { memoryIds: [c, a], displayForm: 'orb' }));
  expect(await hung(room)).toMatchObject([
    { title: 'A', slotIndex: 0, displayForm: 'orb' },
    { title: 'B', slotIndex: 1, displayForm: 'frame', version: 1 },
    { title: 'C', slotIndex: 2, displayForm: 'orb' },
  ]);
  const stale = await owner.patch(`/memories/${a}`, { version: 1, displayForm: 'frame' });
  expect(outcome(stale)).toBe('409 version_conflict');
});

test('racing moves, restores and uploads never pass 40 slots, and a full room still swaps', async () => {
  const { owner, room, farRoom, hangAll, hung, move, swap } = await twoWings();
  const [binned, ...inRoom] = await hangAll(room, ALL_SLOTS.slice(0, 37));
  must(await owner.delete(`/memories/${binned}`));
  const waiting = await hangAll(farRoom, 'ABCDEFGHIJKL');

  expect(outcome(await move(waiting.slice(0, 5), room))).toBe('409 room_full');
  expect(await hung(farRoom)).toHaveLength(12);

  const replies = await Promise.all([
    owner.tryToHang(room, { slotIndex: 39 }),
    owner.post(`/deleted-memories/${binned}/restore`),
    move(waiting.slice(0, 2), room, 39),
    ...waiting.slice(2).map(id => move([id], room, 39)),
  ]);
  const winners = replies.filter(({ status }) => status < 300).flatMap(({ body }) => body);
  expect(winners).toHaveLength(4);
  expect(new Set(replies.filter(({ status }) => status >= 300).map(outcome))).toEqual(
    new Set(['409 room_full']),
  );
  const full = await hung(room);
  expect(full.map(each => each.slotIndex)).toEqual(ALL_SLOTS);
  expect(full.map(each => each.id).sort()).toEqual(
    [...inRoom, ...winners.map(each => each.id)].sort(),
  );

  const [outsider] = await hung(farRoom);
  const swaps = [swap([full[0].id, full[39].id]), swap([full[5].id, outsider.id])];
  expect((await Promise.all(swaps)).map(outcome)).toEqual(['200', '200']);
  const after = await hung(room);
  expect([after[0].id, after[5].id, after[39].id]).toEqual([full[39].id, outsider.id, full[0].id]);
});

test('a run of slots is free, in order and whole, and starts at a free wish that has space after it', () => {
  const slot = fc.constantFrom(...ALL_SLOTS);
  fc.assert(
    fc.property(
      fc.subarray(ALL_SLOTS),
      fc.integer({ min: 1, max: 41 }),
      slot,
      (taken, count, wish) => {
        const free = ALL_SLOTS.filter(each => !taken.includes(each));
        const run = runOfFreeSlots(taken, count, wish);
        expect(run === null).toBe(count > free.length);
        if (!run) return;
        expect(run).toHaveLength(count);
        expect(free.filter(each => run.includes(each))).toEqual(run);
        if (free.includes(wish) && free.length - free.indexOf(wish) >= count)
          expect(run[0]).toBe(wish);
      },
    ),
    { seed: 40 },
  );
});
