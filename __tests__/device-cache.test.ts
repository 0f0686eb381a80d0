import { readdir } from 'node:fs/promises';

import BlobUtil from 'react-native-blob-util';

import { DeviceCache, PICTURES } from '@/lib/offline/device-cache';
import { cacheStore } from '@/platform/cache-store';

const MAX_BYTES = 10_000;
const picture = bytes => new Blob([Buffer.alloc(bytes, 7)], { type: 'image/webp' });
const files = () => readdir(`${BlobUtil.fs.dirs.CacheDir}/pictures`).catch(() => []);

let cache;
beforeEach(async () => {
  let now = 0;
  jest.spyOn(Date, 'now').mockImplementation(() => ++now);
  cache = new DeviceCache(MAX_BYTES);
  await cache.handTo(null);
  await cache.handTo('rosa');
});

test('it never passes its bound, and what was used longest ago goes first', async () => {
  await cache.write('list', 'Oma');
  await cache.write(`${PICTURES}favourite`, picture(3));
  for (let n = 0; n < 100; n++) {
    await cache.write(`${PICTURES}${n}`, picture(100 + ((n * 377) % 900)));
    expect(await cache.readPicture(`${PICTURES}favourite`)).toBe('data:image/webp;base64,BwcH');
    const usages = await cacheStore.usages();
    expect(usages.reduce((sum, { bytes }) => sum + bytes, 0)).toBeLessThanOrEqual(MAX_BYTES);
    if (n === 50) cache = new DeviceCache(MAX_BYTES);
  }
  const kept = await cache.keys(PICTURES);
  expect(kept.length).toBeGreaterThan(12);
  expect(kept.slice(1)).toEqual(kept.slice(1).map((_, n) => PICTURES + (101 - kept.length + n)));
  expect(await files()).toHaveLength(kept.length);
  expect(await cache.readText('list')).toBe('Oma');
});

test.each([null, 'jan'])('writes under way leave nothing once it is handed to %s', async next => {
  const elsewhere = new DeviceCache(MAX_BYTES);
  await elsewhere.write('early', 'Oma');
  await Promise.all([
    ...[1, 2, 3].map(n => cache.write(`${PICTURES}${n}`, picture(100))),
    cache.handTo(next),
  ]);
  await elsewhere.write('late', 'Oma');
  expect(await cacheStore.usages()).toEqual([]);
  expect(await cache.readText('early')).toBeUndefined();
  expect(await files()).toEqual([]);
});
