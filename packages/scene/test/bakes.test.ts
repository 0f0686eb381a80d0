import { readFileSync, statSync } from 'node:fs';
import { describe, expect, test } from 'vitest';

import { layoutHash } from '../src/space/building';
import { FINAL_RAYS } from '../tools/baker/bake-light';
import { bakePath, buildSubject, fingerprint, SUBJECTS } from '../tools/baker/subjects';
import { openSite } from './site';

const stampOf = subject => JSON.parse(readFileSync(`${bakePath(subject)}.json`, 'utf8'));

describe.each(SUBJECTS)('the light of %s', subject => {
  test('is up to date (npm run bake)', async () => {
    expect(fingerprint(await buildSubject(subject))).toBe(stampOf(subject).fingerprint);
  });

  test('is a final bake, not a draft, and small', () => {
    expect(stampOf(subject).rays).toBe(FINAL_RAYS);
    const bytes = ['light.jpg', 'sun.png'].map(
      file => statSync(`${bakePath(subject)}-${file}`).size,
    );
    expect(bytes[0] + bytes[1]).toBeLessThan(330_000);
  });

  if (subject.endsWith('room')) {
    test('serves every dressing, and they differ', async () => {
      const rooms = [
        await buildSubject(subject, 0),
        await buildSubject(subject, 1),
        await buildSubject(subject, 2),
      ];
      expect(new Set(rooms.map(room => fingerprint(room, false))).size).toBe(1);
      expect(new Set(rooms.map(room => fingerprint(room))).size).toBe(3);
    });
  } else {
    test.each([1, 7, 150])('serves a gallery of %i doors', async doors => {
      expect(layoutHash((await openSite(subject, { doors })).building)).toBe(
        stampOf(subject).layout,
      );
    });
  }
});

test('a moved wall, a new colour or another sun makes a bake stale', async () => {
  const changes = [
    room => (room.kit.position[0] += 0.01),
    room => (room.kit.charts[0].material = { ...room.kit.charts[0].material, colour: [1, 2, 3] }),
    room =>
      (room.setting = {
        daylight: { ...room.setting.daylight, sun: { direction: [0, 1, 0], colour: [1, 1, 1] } },
      }),
  ];
  for (const change of changes) {
    const room = await buildSubject('roots/room');
    const before = fingerprint(room);
    change(room);
    expect(fingerprint(room)).not.toBe(before);
  }
});
