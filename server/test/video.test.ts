import { stat, symlink, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import sharp from 'sharp';
import { expect, test, vi } from 'vitest';

import { findOnPath } from '../../scripts/lib/system-programs.mjs';
import { must } from './client';
import type { PalaceServer } from './palace-server';
import { colourAt, colourDistance, QUARTERS, smallPhoto } from './photos';
import {
  describeRecording,
  finishConversions,
  firstFrame,
  H264,
  heldUpright,
  HEVC,
  video,
  voice,
} from './recordings';
import { databaseBytes, storedBlobs } from './storage';
import { blobNames, newOwner, outcome, serverForFile, serverForTest } from './with-server';

const server = await serverForFile();
const clip = await video();

async function hang(file: Buffer, fields = {}, on: PalaceServer = server) {
  const { owner, room } = await newOwner(on);
  const memory = await owner.hang(room, { file, type: 'video', ...fields });
  const path = `/memories/${memory.id}`;
  return {
    owner,
    memory,
    latest: async () => must(await owner.get(path)),
    copy: (size: string, headers = {}) => owner.get(`${path}/media?size=${size}&v=1`, headers),
  };
}

const HLG = `-vf format=gbrpf32le,setparams=color_trc=bt709:color_primaries=bt709:colorspace=gbr,zscale=p=bt2020:t=arib-std-b67:m=bt2020nc:npl=203,format=yuv420p10le -color_primaries bt2020 -color_trc arib-std-b67 -colorspace bt2020nc`;

test.each([
  ['H.264', async () => clip, [128, 96], 'red'],
  ['a phone held upright', async () => heldUpright(await video()), [96, 128], 'blue'],
  ['HEVC in HDR', () => video(`${HLG} ${HEVC} -f mov`), [128, 96], 'red'],
  ['a browser’s WebM with no length', () => video('-c:v libvpx -live 1 -f webm'), [128, 96], 'red'],
  ['an old camera’s Motion JPEG', () => video('-c:v mjpeg -c:a pcm_u8 -f mov'), [128, 96], 'red'],
  ['a camcorder’s stream', () => video(`${H264} -f mpegts`), [128, 96], 'red'],
  [
    'a 3GP of an early phone',
    () => video('-c:v h263 -aspect 4:3 -c:a aac -f 3gp'),
    [128, 96],
    'red',
  ],
  ['sound that ends early', () => video(`-af atrim=end=0.3 ${H264}`), [128, 96], 'red'],
  ['pixels that are not square', () => video(`-vf setsar=2 ${H264}`), [256, 96], 'red'],
] as const)('%s plays everywhere, upright and in true colour', async (_, make, shape, colour) => {
  const file = await make();
  const { memory, latest, copy } = await hang(file, { fileName: 'wrong.jpg', type: 'photo' });
  const [width, height] = shape;
  expect(memory).toMatchObject({ mediaType: 'video', mediaStatus: 'preparing', width, height });
  expect(memory.mediaSeconds).toBeCloseTo(2, 0);
  await finishConversions(server);
  expect(await latest()).toEqual({ ...memory, mediaStatus: 'ready' });

  const { bytes: playable, headers } = await copy('full');
  expect(headers.get('content-type')).toBe('video/mp4');
  const { codecs, picture, seconds } = await describeRecording(playable);
  expect(codecs).toEqual(['h264', 'aac']);
  expect(picture).toMatchObject({ width, height, pix_fmt: 'yuv420p' });
  expect(seconds).toBeCloseTo(2, 0);
  expect(playable.includes('moof')).toBe(false);
  for (const still of [(await copy('wall')).bytes, await firstFrame(playable)]) {
    expect(await sharp(still).metadata()).toMatchObject({ width, height });
    expect(colourDistance(await colourAt(still, 0.25, 0.25), QUARTERS[colour])).toBeLessThan(20);
  }
  expect((await copy('original')).bytes).toEqual(file);
});

test('a video of several parts is converted whole, and served in ranges', async () => {
  const { copy } = await hang(
    await video(`-an -vf scale=640:480,noise=alls=99:allf=t ${H264} -preset ultrafast`, 9),
  );
  await finishConversions(server);
  const { bytes } = await copy('full');
  expect(bytes.length).toBeGreaterThan(4.3e6);
  expect(await describeRecording(bytes)).toMatchObject({ codecs: ['h264'], seconds: 9 });
  const part = await copy('full', { range: 'bytes=4000-4299999' });
  expect(part.status).toBe(206);
  expect(part.bytes.equals(bytes.subarray(4000, 4_300_000))).toBe(true);
});

test('the position is in no copy, and nothing on the disk is plain', async () => {
  const place = '+48.8584+002.2945/';
  const file = await video(`${H264} -f mov -metadata location=${place}`);
  expect(file.includes(place)).toBe(true);
  const { copy } = await hang(file);
  await finishConversions(server);
  for (const size of ['wall', 'near', 'full'])
    expect((await copy(size)).bytes.includes(place)).toBe(false);
  expect((await describeRecording((await copy('full')).bytes)).text).not.toContain('"location');
  const { services } = server.running;
  for (const bytes of [await databaseBytes(services), ...(await storedBlobs(services)).values()])
    expect(bytes.toString('latin1')).not.toMatch(/ftypisom|x264 - core|48\.8584/);
});

const MADE_AT = '-metadata creation_time=2023-12-25T02:10:00Z';
const LOCAL = '-metadata com.apple.quicktime.creationdate=2023-12-24T21:10:00-0500';

test.each([
  [`${MADE_AT} ${LOCAL} -movflags use_metadata_tags`, 'IMG_0001.MOV', '2023-12-24'],
  [MADE_AT, 'VID_20231224_211000.mp4', '2023-12-24'],
  [MADE_AT, 'Copied 2025-01-01.mp4', '2023-12-25'],
  ['', 'VID-20200229-WA0003.mp4', '2020-02-29'],
  ['', 'clip.mp4', null],
])('with %j, %s is dated %s', async (tags, fileName, date) => {
  const { memory } = await hang(await video(`${H264} ${tags}`), { fileName });
  expect(memory.dateValue).toBe(date);
});

const cut = (file: Buffer) => file.subarray(0, file.length * 0.8);
const tiny = (seconds: number) => video(`-an -r 1 ${H264}`, seconds);

test.each([
  ['301 seconds', () => tiny(301), 'file_too_long'],
  ['an MP4 cut before its index', async () => cut(clip), 'file_damaged'],
  [
    'an MP4 cut after it',
    async () => cut(await video(`${H264} -movflags faststart`)),
    'file_damaged',
  ],
  ['a cut-off WebM', async () => cut(await video('-c:v libvpx -f webm', 20)), 'file_damaged'],
  ['sound alone', () => voice(), 'file_unsupported'],
  ['a playlist', async () => Buffer.from('#EXTM3U\n#EXTINF:2,\nclip.ts\n'), 'file_unsupported'],
  ['one byte', async () => Buffer.from('x'), 'file_unsupported'],
])('refuses %s, and gives its bytes back', async (_, make, code) => {
  const { owner, room, bytes } = await newOwner(server);
  const reply = await owner.tryToHang(room, { file: await make(), type: 'video' });
  expect(outcome(reply)).toBe(`422 ${code}`);
  expect(await bytes()).toEqual({ used: 0, reserved: 0 });
});

test('takes exactly five minutes', async () => {
  expect((await hang(await tiny(300))).memory.mediaSeconds).toBe(300);
});

test('a photo that is sent as a video is a photo, with a photo’s limit', async () => {
  const photo = await smallPhoto();
  expect((await hang(photo)).memory).toMatchObject({ mediaType: 'photo', mediaSeconds: null });
  await expect(hang(Buffer.concat([photo], 25e6 + 1))).rejects.toThrow('file_too_large');
});

test('a video that can’t be decoded says so, and its original is kept', async () => {
  const own = await serverForTest();
  const file = Buffer.from(clip);
  file.fill(0xff, file.indexOf('mdat') + 4, file.indexOf('moov') - 4);
  const { latest, copy } = await hang(file, {}, own);
  await finishConversions(own);
  expect((await latest()).mediaStatus).toBe('failed');
  expect(outcome(await copy('full'))).toBe('422 file_damaged');
  expect((await copy('original')).bytes).toEqual(file);
  expect(await blobNames(own)).toHaveLength(1);
});

async function serverWithoutFfmpeg() {
  const own = await serverForTest();
  own.config.ffmpegPath = join(own.config.dataDir, '../ffmpeg');
  return own;
}

test('without ffmpeg a video is kept, and it is converted once ffmpeg appears', async () => {
  const own = await serverWithoutFfmpeg();
  const { memory, latest, copy } = await hang(clip, {}, own);
  await finishConversions(own);
  expect((await latest()).mediaStatus).toBe('original_only');
  for (const size of ['wall', 'full'])
    expect(await copy(size)).toMatchObject({ status: 202, body: { status: 'original_only' } });

  await symlink(findOnPath('ffmpeg')!, own.config.ffmpegPath);
  await own.skipAhead(60_000);
  await finishConversions(own);
  expect(await latest()).toEqual({ ...memory, mediaStatus: 'ready', pictureVersion: 2 });
  expect([outcome(await copy('wall')), outcome(await copy('full'))]).toEqual(['200', '200']);
  expect(own.faults).toEqual([]);
});

test('stopping the server ends a conversion, and the next start does it', async () => {
  const own = await serverWithoutFfmpeg();
  const { ffmpegPath } = own.config;
  const stalling = `case "$*" in *libx264*) touch "$0.busy"; exec sleep 600;; esac\nexec ffmpeg "$@"`;
  await writeFile(ffmpegPath, `#!/bin/sh\n${stalling}`, { mode: 0o755 });
  const { latest, copy } = await hang(clip, {}, own);
  await vi.waitFor(() => stat(`${ffmpegPath}.busy`), 60_000);
  expect([outcome(await copy('wall')), outcome(await copy('full'))]).toEqual(['200', '202']);

  await own.restart(async () => (own.config.ffmpegPath = 'ffmpeg'));
  await finishConversions(own);
  expect((await latest()).mediaStatus).toBe('ready');
  expect(own.faults).toEqual([]);
});
