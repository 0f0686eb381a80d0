import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  codeField,
  emailField,
  isCalendarText,
  mayChangeMemory,
  mayHang,
  memoryInput,
  nameField,
  nearestFreeSlot,
  precisionOf,
  ROLES,
} from '.';

const ALL_SLOTS = [...Array(40).keys()];

test('a wish gets the nearest free slot, and only a full room gets none', () => {
  const property = fc.property(
    fc.subarray(ALL_SLOTS, { maxLength: 39 }),
    fc.nat(39),
    (taken, wish) => {
      const free = ALL_SLOTS.filter(slot => !taken.includes(slot));
      const slot = nearestFreeSlot(taken, wish)!;
      expect(free).toContain(slot);
      expect(Math.abs(slot - wish)).toBe(Math.min(...free.map(other => Math.abs(other - wish))));
    },
  );
  fc.assert(property, { seed: 1962 });
  expect(nearestFreeSlot([0, 1, 3])).toBe(2);
  expect(nearestFreeSlot(ALL_SLOTS, 7)).toBeNull();
});

test.each([
  ['1962', 'year'],
  ['1962-07', 'month'],
  ['1899-12-31', 'day'],
  ['2000-02-29', 'day'],
])('%s is a date to the %s', (text, precision) => {
  expect([isCalendarText(text), precisionOf(text)]).toEqual([true, precision]);
});

test.each([
  '',
  '62',
  '0000',
  '1962-7',
  '1962-00',
  '1962-13',
  '1962-04-31',
  '1900-02-29',
  '1962-07-14T00:00',
  '1962\n',
])('%j is no calendar text', text => {
  expect(isCalendarText(text)).toBe(false);
});

test('owners change anything, contributors their own, and viewers nothing', () => {
  expect(
    ROLES.map(role => [
      role,
      mayHang(role),
      mayChangeMemory(role, true),
      mayChangeMemory(role, false),
    ]),
  ).toEqual([
    ['owner', true, true, true],
    ['contributor', true, true, false],
    ['viewer', false, false, false],
  ]);
});

test('fields take what people type, and name the problem otherwise', () => {
  expect(emailField.parse(' Anna@Example.ORG ')).toBe('anna@example.org');
  expect(codeField.parse(' 012-345 ')).toBe('012345');
  const results = [
    emailField.safeParse('anna@'),
    codeField.safeParse('12345'),
    nameField.safeParse('  '),
    nameField.safeParse('x'.repeat(81)),
  ];
  expect(results.map(({ error }) => error?.issues[0].message)).toEqual([
    'bad_email',
    'bad_code',
    'required',
    'too_long',
  ]);
});

test('a missing date differs from a cleared one', () => {
  const id = '3f2b8c1e-5d4a-4b6f-9a7e-1c2d3e4f5a6b';
  expect(memoryInput.parse({ roomId: id, uploadId: id })).not.toHaveProperty('dateValue');
  expect(memoryInput.parse({ roomId: id, uploadId: id, dateValue: null }).dateValue).toBeNull();
});
