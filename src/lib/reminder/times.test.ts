import { afterEach, expect, test, vi } from 'vitest';

import { DAYS_AHEAD, REMINDER_HOURS, reminderTimes } from './times';

afterEach(() => vi.unstubAllEnvs());

function remindersIn(zone: string, hour: number, now: string, hungAt: string[] = []) {
  vi.stubEnv('TZ', zone);
  return reminderTimes(hour, Date.parse(now), hungAt).map(time =>
    new Date(time).toISOString().slice(0, 16),
  );
}

test.each([
  ['before the hour', '2027-01-06T08:00Z', [], '2027-01-06T09:00'],
  ['after the hour', '2027-01-06T09:00:01Z', [], '2027-01-07T09:00'],
  [
    'with a photo just after midnight',
    '2027-01-06T08:00Z',
    ['2027-01-05T23:01Z'],
    '2027-01-07T09:00',
  ],
  [
    'with a photo just before midnight',
    '2027-01-05T23:30Z',
    ['2027-01-05T22:59Z'],
    '2027-01-06T09:00',
  ],
])('the next reminder for 10:00 in Amsterdam, %s', (_, now, hungAt, next) => {
  expect(remindersIn('Europe/Amsterdam', 10, now, hungAt)[0]).toBe(next);
});

test('the same photo falls on another day in another time zone', () => {
  const next = (zone: string) =>
    remindersIn(zone, 18, '2027-01-06T12:00Z', ['2027-01-06T03:00Z'])[0];
  expect(next('Europe/Madrid')).toBe('2027-01-07T17:00');
  expect(next('America/New_York')).toBe('2027-01-06T23:00');
});

test('the hour on the clock stays when summer time begins and ends', () => {
  expect(remindersIn('Europe/Berlin', 7, '2027-03-27T00:00Z').slice(0, 2)).toEqual([
    '2027-03-27T06:00',
    '2027-03-28T05:00',
  ]);
  expect(remindersIn('Europe/Berlin', 22, '2027-10-30T00:00Z').slice(0, 2)).toEqual([
    '2027-10-30T20:00',
    '2027-10-31T21:00',
  ]);
});

// Santiago's summer time skips midnight itself, and Lord Howe's is half an hour.
test.each(['Europe/Paris', 'America/Santiago', 'Australia/Lord_Howe', 'Pacific/Kiritimati'])(
  'in %s every day of a year has one reminder, on the hour',
  zone => {
    vi.stubEnv('TZ', zone);
    for (const hour of REMINDER_HOURS) {
      for (let month = 0; month < 12; month++) {
        const shown = reminderTimes(hour, new Date(2027, month, 1, 5).getTime(), []).map(
          time => new Date(time),
        );
        expect(shown).toEqual(
          Array.from({ length: DAYS_AHEAD }, (_, day) => new Date(2027, month, 1 + day, hour)),
        );
      }
    }
  },
);
