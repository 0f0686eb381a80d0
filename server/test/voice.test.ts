import { expect, test } from 'vitest';

import { DAY_MS } from '../src/infra/clock';
import { must } from './client';
import { smallPhoto } from './photos';
import { describeRecording, finishConversions, H264, video, voice } from './recordings';
import { blobNames, newOwner, outcome, serverForFile, serverForTest } from './with-server';

const server = await serverForFile();
const [photo, note] = [await smallPhoto(), await voice()];

test.each([
  ['M4A', '-c:a aac -f ipod'],
  ['a browser’s WebM with no length', '-c:a libopus -live 1 -f webm'],
  ['a browser’s fragmented MP4', '-c:a libopus -strict -2 -movflags empty_moov -f mp4'],
  ['Ogg', '-c:a libopus -f ogg'],
  ['MP3', '-ar 44100 -f mp3'],
  ['WAV', '-f wav'],
  ['FLAC', '-f flac'],
  ['bare AAC', '-f adts'],
])('a voice note in %s plays everywhere, and counts in the quota', async (_, options) => {
  const { owner, palace, room, bytes } = await newOwner(server);
  const file = await voice(options);
  const voiceUploadId = await owner.upload(palace.id, file, 'note', 'voice');
  const memory = await owner.hang(room, { voiceUploadId });
  expect(memory).toMatchObject({ mediaStatus: 'ready', voiceStatus: 'preparing' });
  expect(memory.voiceSeconds).toBeCloseTo(2, 0);
  expect(await bytes()).toEqual({ used: photo.length + file.length, reserved: 0 });

  await finishConversions(server);
  const path = `/memories/${memory.id}`;
  expect(must(await owner.get(path))).toEqual({ ...memory, voiceStatus: 'ready' });
  const playable = await owner.get(`${path}/voice`);
  expect(playable.headers.get('content-type')).toBe('audio/mp4');
  const { codecs, seconds } = await describeRecording(playable.bytes);
  expect(codecs).toEqual(['aac']);
  expect(seconds).toBeCloseTo(2, 0);
  expect((await owner.get(`${path}/voice?size=original`)).bytes).toEqual(file);
});

test.each([
  ['601 seconds', () => voice('-f flac', 601), 'file_too_long'],
  ['a cut-off M4A', async () => note.subarray(0, 2000), 'file_damaged'],
  ['a silent film', () => video(`-an ${H264}`), 'file_unsupported'],
  ['a photo', async () => photo, 'file_unsupported'],
])('refuses %s as a voice note, and keeps the photo’s upload', async (_, make, code) => {
  const { owner, palace, room, bytes } = await newOwner(server);
  const hanging = { roomId: room.id, uploadId: await owner.upload(palace.id, photo) };
  const voiceUploadId = await owner.upload(palace.id, await make(), 'note', 'voice');
  expect(outcome(await owner.post('/memories', { ...hanging, voiceUploadId }))).toBe(`422 ${code}`);
  expect(await bytes()).toEqual({ used: 0, reserved: photo.length });
  expect(must(await owner.post('/memories', hanging)).voiceStatus).toBeNull();
});

test('a voice note that can’t be decoded says so, and its original is kept', async () => {
  const own = await serverForTest();
  const { owner, palace, room } = await newOwner(own);
  const file = Buffer.from(note).fill(0xff, note.indexOf('mdat') + 4, note.indexOf('moov') - 4);
  const { id } = await owner.hang(room, { voiceUploadId: await owner.upload(palace.id, file) });
  await finishConversions(own);
  expect(must(await owner.get(`/memories/${id}`))).toMatchObject({
    mediaStatus: 'ready',
    voiceStatus: 'failed',
  });
  expect(outcome(await owner.get(`/memories/${id}/voice`))).toBe('422 file_damaged');
  expect((await owner.get(`/memories/${id}/voice?size=original`)).bytes).toEqual(file);
});

test('a voice note is added, changed and removed, and leaves nothing after 30 days', async () => {
  const own = await serverForTest();
  const { owner, palace, room, bytes } = await newOwner(own);
  const path = `/memories/${(await owner.hang(room)).id}`;
  const blobsBefore = await blobNames(own);
  let version = 1;
  const change = async (changes: object) =>
    must(await owner.patch(path, { version: version++, ...changes }));

  await change({ voiceUploadId: await owner.upload(palace.id, note) });
  await finishConversions(own);
  const longer = await voice('-f wav', 5);
  await change({ voiceUploadId: await owner.upload(palace.id, longer) });
  expect(await change({ title: 'Only the title' })).toMatchObject({ voiceSeconds: 5 });
  expect(await bytes()).toEqual({ used: photo.length + longer.length, reserved: 0 });

  expect(await change({ voiceUploadId: null })).toMatchObject({
    voiceStatus: null,
    voiceSeconds: null,
    pictureVersion: 1,
  });
  expect(outcome(await owner.get(`${path}/voice`))).toBe('404 not_found');
  expect(await bytes()).toEqual({ used: photo.length, reserved: 0 });
  await finishConversions(own);
  await own.skipAhead(31 * DAY_MS);
  expect((await blobNames(own)).sort()).toEqual(blobsBefore.sort());
  expect(own.faults).toEqual([]);
});

test('deleting a memory frees its voice note’s bytes, and erases it after 30 days', async () => {
  const own = await serverForTest();
  const { owner, palace, room, bytes } = await newOwner(own);
  const { id } = await owner.hang(room, { voiceUploadId: await owner.upload(palace.id, note) });
  await finishConversions(own);
  must(await owner.delete(`/memories/${id}`));
  expect(await bytes()).toEqual({ used: 0, reserved: 0 });
  must(await owner.post(`/deleted-memories/${id}/restore`, {}));
  expect(await bytes()).toEqual({ used: photo.length + note.length, reserved: 0 });
  must(await owner.delete(`/memories/${id}`));
  await own.skipAhead(31 * 86_400_000);
  expect(await blobNames(own)).toEqual([]);
});
