import fc from 'fast-check';
import { expect, test } from 'vitest';

import { LOCALES } from './limits';
import { parseTypedDate } from './typed-date';

test.each([
  ['en', ' 1962 ', '1962'],
  ['en', 'July 1962', '1962-07'],
  ['en', 'the 14th of JULY, 1962', '1962-07-14'],
  ['en', 'Sept. 3, 1962', '1962-09-03'],
  ['en', '7/14/1962', '1962-07-14'],
  ['en', '14/7/1962', '1962-07-14'],
  ['en', '4/4/1962', '1962-04-04'],
  ['en', '1962-03-04', '1962-03-04'],
  ['en', '07/1962', '1962-07'],
  ['nl', '3-4-1962', '1962-04-03'],
  ['nl', '1 mrt 1962', '1962-03-01'],
  ['de', '3.4.1962', '1962-04-03'],
  ['de', 'am 14. März 1962', '1962-03-14'],
  ['de', 'Maerz 1962', '1962-03'],
  ['fr', 'le 1er août 1962', '1962-08-01'],
  ['fr', 'juil. 1962', '1962-07'],
  ['es', '1.º de enero de 1962', '1962-01-01'],
  ['es', '29 feb 1964', '1964-02-29'],
])('in %s, "%s" is %s', (locale, typed, value) => {
  expect(parseTypedDate(typed, locale)).toEqual({ value });
});

test.each([
  ['en', '3/4/1962', 'unclear_order'],
  ['de', '14.7.62', 'unclear_century'],
  ['en', '14 July', 'unclear_century'],
  ['en', '29 February 1962', 'bad_date'],
  ['de', '7.14.1962', 'bad_date'],
  ['fr', 'jui 1962', 'bad_date'],
  ['en', 'summer 1962', 'bad_date'],
  ['en', '1960s', 'bad_date'],
  ['en', '1962-1963', 'bad_date'],
  ['en', '1962 1962', 'bad_date'],
  ['en', '1962?', 'bad_date'],
  ['en', '', 'bad_date'],
])('in %s, "%s" is refused as %s', (locale, typed, problem) => {
  expect(parseTypedDate(typed, locale)).toEqual({ problem });
});

test('a day reads back as each language prints it', () => {
  const days = fc.date({
    min: new Date('1800-01-01'),
    max: new Date('2099-12-31'),
    noInvalidDate: true,
  });
  fc.assert(
    fc.property(
      days,
      fc.constantFrom(...LOCALES),
      fc.constantFrom('long', 'medium'),
      (day, locale, dateStyle) => {
        const printed = day.toLocaleDateString(locale, { dateStyle, timeZone: 'UTC' });
        expect(parseTypedDate(printed, locale)).toEqual({ value: day.toISOString().slice(0, 10) });
      },
    ),
    { seed: 1962, numRuns: 400 },
  );
});
