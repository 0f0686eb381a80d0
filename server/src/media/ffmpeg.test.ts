import { buffer } from 'node:stream/consumers';

import { expect, test } from 'vitest';

import { voice } from '../../test/recordings';
import { runFfmpeg } from './ffmpeg';
import type { OpenFile } from './files';
import { lend } from './lending';

const wav = await voice('-f wav');
const file: OpenFile = {
  bytes: wav.length,
  read: async ({ start, end }) => wav.subarray(start, end),
  async *stream(range) {
    yield await file.read(range);
  },
};

const convert = (recipe: string, changes = {}) =>
  runFfmpeg(
    {
      program: 'ffmpeg',
      file,
      demuxer: 'wav',
      recipe: recipe.split(' '),
      timeLimitMs: 60_000,
      ...changes,
    },
    buffer,
  );

test('a lent file needs the password, and is gone afterwards', async () => {
  const address = await lend(file, async ({ url, authorization }) => {
    const ask = (headers = {}) => fetch(url, { headers: { range: 'bytes=0-3', ...headers } });
    expect(await (await ask({ authorization })).text()).toBe('RIFF');
    await expect(ask()).rejects.toThrow();
    await expect(ask({ authorization: authorization.toLowerCase() })).rejects.toThrow();
    return url;
  });
  await expect(fetch(address)).rejects.toThrow();
});

test('a run that passes its time limit is ended', async () => {
  await expect(convert('-af apad -f null', { timeLimitMs: 200 })).rejects.toMatchObject({
    reason: 'unusable',
    message: expect.stringContaining('time limit'),
  });
});

test('a missing program or encoder is no fault of the file', async () => {
  const unequipped = { reason: 'unequipped' };
  await expect(convert('-f wav', { program: '/no/ffmpeg' })).rejects.toMatchObject(unequipped);
  await expect(convert('-c:a absent -f wav')).rejects.toMatchObject(unequipped);
});

test('a fault of the disk is not taken for the end of the file', async () => {
  async function* stream() {
    yield wav.subarray(0, 9000);
    throw new Error('The disk failed');
  }
  await expect(convert('-f wav', { file: { ...file, stream } })).rejects.toThrow('The disk failed');
});
