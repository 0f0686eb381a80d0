import { WING_TEXT } from '@palace/locales/wings';

import { originOf, pathOfLink, signInTokenOf } from '@/lib/links';
import { dailyPrompt } from '@/lib/palace/daily-prompt';
import { overviewRows } from '@/lib/palace/overview-rows';
import {
  formatBytes,
  formatCalendarText,
  formatDay,
  formatList,
  formatShare,
} from '@/lib/text/format';
import { DWELL_MS, Tour } from '@/lib/walk/tour';

function palaceWith(memoryCounts, lastHungAt = null) {
  const rooms = memoryCounts.map((memoryCount, index) => ({
    id: `room-${index}`,
    role: 'owner',
    memoryCount,
  }));
  const wing = {
    id: 'wing',
    theme: 'home',
    rooms: [{ id: 'corridor', isCorridor: true }, ...rooms],
  };
  return { id: 'palace', lastHungAt, wings: [wing] };
}

describe('the daily prompt', () => {
  const on = (now, palace) => dailyPrompt([palace], WING_TEXT.en, now);

  test('is done until midnight by the local clock', () => {
    const palace = palaceWith([1], new Date(2027, 0, 6, 0, 5).toISOString());
    expect(on(new Date(2027, 0, 6, 23, 55), palace).isDone).toBe(true);
    expect(on(new Date(2027, 0, 7, 0, 1), palace).isDone).toBe(false);
  });

  test('goes through all of a wing’s ideas, and passes over a full room', () => {
    const days = Array.from({ length: 12 }, (_, day) =>
      on(new Date(2027, 2, 20 + day), palaceWith([40, 3])),
    );
    expect(days.map(day => day.prompt).sort()).toEqual([...WING_TEXT.en.home.prompts].sort());
    expect(days[0].roomId).toBe('room-1');
  });
});

test('the Overview holds each of 150 rooms once, and only its owner may add to it', () => {
  const palace = palaceWith(Array(150).fill(0));
  const cellsFor = role => overviewRows([{ ...palace, role }], 3).flatMap(row => row.cells ?? []);
  expect(cellsFor('contributor')).toEqual(palace.wings[0].rooms.slice(1));
  expect(cellsFor('owner')).toEqual([...cellsFor('contributor'), null]);
});

test('a tour lingers at each memory, goes round once, and can be stopped', () => {
  jest.useFakeTimers();
  const exhibits = [{ id: 'a' }, { id: 'b' }, { id: 'c' }];
  const visited = [];
  const onEnd = jest.fn();
  const start = () =>
    new Tour(exhibits, { kind: 'exhibit', id: 'b' }, ({ stop }) => visited.push(stop.id), onEnd);

  const tour = start();
  for (const seen of ['c', 'ca', 'cab']) {
    tour.linger();
    jest.advanceTimersByTime(DWELL_MS - 1);
    expect(visited.join('')).toBe(seen);
    jest.advanceTimersByTime(1);
  }
  expect(onEnd).toHaveBeenCalledTimes(1);

  const stopped = start();
  stopped.linger();
  stopped.stop();
  jest.runAllTimers();
  expect(visited.join('')).toBe('cabc');
  jest.useRealTimers();
});

test.each([
  [' Palace.Example.com ', 'https://palace.example.com'],
  ['https://192.168.1.9:4780/app/rooms/1', 'https://192.168.1.9:4780'],
  ['http://localhost:4780', 'http://localhost:4780'],
  ['anna@example.com', null],
  ['ftp://example.com', null],
  ['', null],
])('the server address "%s" is %s', (typed, origin) => {
  expect(originOf(typed)).toBe(origin);
});

test.each([
  ['https://app/app/rooms/1?resolution=fixed#top', '/app/rooms/1?resolution=fixed', null],
  ['memorypalace://a.example/app/sign-in?token=a-B_9', '/app/sign-in?token=a-B_9', 'a-B_9'],
  ['https://app.example.com/app/sign-in', '/app/sign-in', ''],
  ['https://example.com/apples', '/app/', null],
])('the link %s opens %s', (url, path, token) => {
  expect(pathOfLink(url)).toBe(path);
  expect(signInTokenOf(path)).toBe(token);
});

test('dates, sizes, shares and lists follow the language', () => {
  expect(formatCalendarText('1962-07-14', 'de')).toBe('14. Juli 1962');
  expect(formatCalendarText('1879-01', 'es')).toBe('enero de 1879');
  expect(formatCalendarText('1962', 'fr')).toBe('1962');
  expect(formatCalendarText('1962-05-01', 'fr')).toBe('1er mai 1962');
  expect(formatDay(new Date(2030, 4, 1, 23, 30).toISOString(), 'nl')).toBe('1 mei 2030');
  expect(formatBytes(2_450_000, 'nl')).toBe('2,5 MB');
  expect(formatShare(0.999, 'de')).toBe('99\u00a0%');
  expect(formatList(['Anna'], 'de')).toBe('Anna');
  expect(formatList(['Anna', 'Ben', 'Iris'], 'en')).toBe('Anna, Ben and Iris');
  expect(formatList(['Ana', 'Isabel'], 'es')).toBe('Ana e Isabel');
});
