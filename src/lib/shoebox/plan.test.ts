import { createHash } from 'node:crypto';

import { ALL_SLOTS, NAME_MAX_CHARS, nameField, SLOTS_PER_ROOM } from '@palace/domain';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { withoutDuplicates } from './duplicates';
import { withoutLitter } from './litter';
import { minutesLeft, withReading } from './pace';
import { inDateOrder, namesAfter, planHanging } from './plan';

const SEEDED = { seed: 1962, numRuns: 150 };

const print = (name, dateValue = null, timeOfDay = '', bytes = 1) => ({
  file: { kind: 'photo', name, bytes, uri: '' },
  dateValue,
  timeOfDay,
});
const namesOf = prints => prints.map(({ file }) => file.name);

test('they go by date, then by time, then by name as people count, with the undated last', () => {
  const inOrder = [
    print('z.jpg', '1898'),
    print('y.jpg', '1962'),
    print('x.jpg', '1962-07'),
    print('w.jpg', '1962-07-14', '09:00:00'),
    print('a.jpg', '1962-07-14', '17:30:00'),
    print('scan 2.jpg'),
    print('Scan 10.jpg'),
    print('SCAN 011.jpg'),
  ];
  fc.assert(
    fc.property(fc.shuffledSubarray(inOrder, { minLength: inOrder.length }), shuffled => {
      expect(inDateOrder(shuffled)).toEqual(inOrder);
    }),
    SEEDED,
  );
});

test('each gets one place or one reason, within the storage, and no new room stays empty', () => {
  const capacities = fc.record({
    bytesLeft: fc.integer({ min: -5, max: 3000 }),
    freeSlots: fc.subarray(ALL_SLOTS),
    mayAddRooms: fc.boolean(),
  });
  const sizes = fc.array(fc.integer({ min: 1, max: 30 }), { maxLength: 200, size: 'max' });
  fc.assert(
    fc.property(sizes, capacities, (bytes, capacity) => {
      const prints = bytes.map((size, n) => print(String(n), null, '', size));
      const { placings, leftOver, newRooms } = planHanging(prints, capacity);
      const left = leftOver.map(({ name }) => name);
      expect(namesOf(placings)).toEqual(namesOf(prints).filter(name => !left.includes(name)));
      expect(placings.length + left.length).toBe(prints.length);

      const spare = capacity.bytesLeft - placings.reduce((sum, { file }) => sum + file.bytes, 0);
      if (placings.length) expect(spare).toBeGreaterThanOrEqual(0);
      for (const { name, reason } of leftOver)
        if (reason === 'no_storage') expect(bytes[name]).toBeGreaterThan(spare);
        else
          expect([capacity.mayAddRooms, placings.length]).toEqual([
            false,
            capacity.freeSlots.length,
          ]);

      const places = [
        ...capacity.freeSlots,
        ...Array.from({ length: newRooms * SLOTS_PER_ROOM }, (_, n) => n + SLOTS_PER_ROOM),
      ];
      expect(placings.map(each => each.roomNumber * SLOTS_PER_ROOM + each.slotIndex)).toEqual(
        places.slice(0, placings.length),
      );
      if (newRooms) expect(places.length - placings.length).toBeLessThan(SLOTS_PER_ROOM);
    }),
    SEEDED,
  );
});

test.each([
  ['Attic', ['Attic'], ['Attic 2', 'Attic 3']],
  ['Attic', ['Attic', 'Attic 3'], ['Attic 2', 'Attic 4']],
  ['Attic 2', ['Attic', 'Attic 2'], ['Attic 3', 'Attic 4']],
  ['Summer 62', ['Summer 62'], ['Summer 62 2', 'Summer 62 3']],
])('the rooms after %s among %j', (title, taken, names) => {
  expect(namesAfter(title, taken, 2)).toEqual(names);
});

test('a long name is shortened for its number, and stays well formed', () => {
  for (const name of namesAfter('🏠'.repeat(NAME_MAX_CHARS / 2), [], 12))
    expect(nameField.parse(name).isWellFormed()).toBe(true);
});

test('litter is left out, and nothing else', () => {
  const kept = ['box/a.jpg', 'box/notes.txt', 'no ending', 'my.thumbs.db.jpg'];
  const litter = [
    '.DS_Store',
    'box/._a.jpg',
    'box/THUMBS.DB',
    'a.AAE',
    'a.jpg.json',
    'box/@eaDir/a.jpg',
  ];
  const files = [...litter, ...kept].map(path => ({ path, name: path.split('/').pop() }));
  expect(withoutLitter(files).map(({ path }) => path)).toEqual(kept);
});

describe('duplicates', () => {
  const digest = content => createHash('sha256').update(content).digest('hex');
  const contents = fc.array(fc.stringMatching(/^[ab]{1,8}$/), { maxLength: 12 });

  async function sift(brought, hung, queued) {
    const read = [];
    const verdict = ({ bytes, sha256 }) => {
      if (sha256) return { status: hung.map(digest).includes(sha256) ? 'hung' : 'new' };
      return { status: hung.some(({ length }) => length === bytes) ? 'same_size' : 'new' };
    };
    const sifted = await withoutDuplicates(
      brought.map(content => print(content, null, '', content.length)),
      {
        async hash({ name }) {
          if (name === 'broken') throw new Error('The disk is gone');
          read.push(name);
          return digest(name);
        },
        askPalace: async files => hung && files.map(verdict),
        queued: queued.map(content => ({
          bytes: content.length,
          hash: async () => digest(content),
        })),
        onProgress() {},
      },
    );
    return { ...sifted, read };
  }

  test('one of each new file is kept, and a file of a size of its own is never read', () =>
    fc.assert(
      fc.asyncProperty(contents, contents, contents, async (brought, hung, queued) => {
        const { prints, skipped, read } = await sift(brought, hung, queued);
        const known = [...hung, ...queued];
        expect(namesOf(prints)).toEqual(
          [...new Set(brought)].filter(each => !known.includes(each)),
        );
        expect(prints.length + skipped.length).toBe(brought.length);
        for (const { length } of read)
          expect(
            [...brought, ...known].filter(each => each.length === length).length,
          ).toBeGreaterThan(1);
      }),
      SEEDED,
    ));

  test('with no network the rest is still compared, and an unreadable file stops nothing', async () => {
    expect(await sift(['broken', 'second', 'second', 'q'], null, ['q'])).toMatchObject({
      isPalaceChecked: false,
      prints: [{ file: { name: 'second' } }],
      skipped: [{ reason: 'unreadable' }, { reason: 'twice' }, { reason: 'waiting' }],
    });
  });
});

test('the time left goes by the last minute, not by the night before', () => {
  const readings = [
    [0, 2000],
    [30_000_000, 1000],
    [30_030_000, 900],
  ].reduce((all, [at, bytesLeft]) => withReading(all, { at, bytesLeft }), []);
  expect(minutesLeft(readings)).toBe(5);
  expect(minutesLeft(readings.slice(1))).toBeNull();
});
