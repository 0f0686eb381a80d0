import sharp from 'sharp';
import { expect, test } from 'vitest';

import { must } from './client';
import { colourAt, colourDistance, QUARTERS, quarters, smallPhoto } from './photos';
import { finishConversions, firstFrame, video } from './recordings';
import { newOwner, outcome, serverForFile } from './with-server';

const server = await serverForFile();
const [photo, clip] = [await smallPhoto(), await video()];

async function hang(file: Buffer) {
  const home = await newOwner(server);
  const memory = await home.owner.hang(home.room, { file, title: 'The farm', dateValue: '1962' });
  const path = `/memories/${memory.id}`;
  return {
    ...home,
    memory,
    latest: async () => must(await home.owner.get(path)),
    change: (changes: object) => home.owner.patch(path, { version: 1, ...changes }),
    copy: async (size: string) => (await home.owner.get(`${path}/media?size=${size}`)).bytes,
  };
}

async function expectPicture(picture: Buffer, shape: object, topLeft: number[]) {
  expect(await sharp(picture).metadata()).toMatchObject(shape);
  expect(colourDistance(await colourAt(picture, 0.25, 0.25), topLeft)).toBeLessThan(12);
}

test('turns add up, show in every copy, and leave the original as it is', async () => {
  const { change, copy } = await hang(photo);
  const turns = [
    [90, { width: 80, height: 120 }, QUARTERS.blue],
    [180, { width: 80, height: 120 }, QUARTERS.green],
    [270, { width: 120, height: 80 }, QUARTERS.yellow],
    [180, { width: 120, height: 80 }, QUARTERS.red],
  ] as const;
  for (const [index, [rotateBy, shape, topLeft]] of turns.entries()) {
    const turned = must(await change({ version: index + 1, rotateBy }));
    expect(turned).toMatchObject({ ...shape, pictureVersion: index + 2, mediaStatus: 'ready' });
    for (const size of ['wall', 'near', 'full'])
      await expectPicture(await copy(size), shape, topLeft);
  }
  expect(await copy('original')).toEqual(photo);
  expect(outcome(await change({ version: 5, rotateBy: 45 }))).toBe('400 invalid_input');
});

test('a turn whose reply was lost is not made twice', async () => {
  const { change, latest } = await hang(photo);
  must(await change({ rotateBy: 90 }));
  expect(outcome(await change({ rotateBy: 90 }))).toBe('409 version_conflict');
  expect(await latest()).toMatchObject({ width: 80, height: 120 });
});

test('a copy that was being made during a turn is not kept', async () => {
  const { change, copy } = await hang(await quarters(4000, 3000).jpeg().toBuffer());
  await Promise.all([copy('full'), change({ rotateBy: 90 })]);
  await expectPicture(await copy('full'), { width: 3000, height: 4000 }, QUARTERS.blue);
});

test('a video is turned too, also while it is being converted', async () => {
  const { change, copy, latest } = await hang(clip);
  const converting = finishConversions(server);
  expect(must(await change({ rotateBy: 90 })).mediaStatus).toBe('preparing');
  await converting;
  await finishConversions(server);
  expect((await latest()).mediaStatus).toBe('ready');
  for (const still of [await copy('near'), await firstFrame(await copy('full'))])
    await expectPicture(still, { width: 96, height: 128 }, QUARTERS.blue);
});

test('a new file takes the old one’s place, in the quota too, and the words stay', async () => {
  const { owner, palace, change, copy, bytes } = await hang(photo);
  must(await change({ rotateBy: 90 }));
  expect(
    must(await change({ version: 2, uploadId: await owner.upload(palace.id, clip) })),
  ).toMatchObject({
    title: 'The farm',
    dateValue: '1962',
    mediaType: 'video',
    mediaBytes: clip.length,
    pictureVersion: 3,
  });
  await expectPicture(await copy('wall'), { width: 128, height: 96 }, QUARTERS.red);
  expect(await bytes()).toEqual({ used: clip.length, reserved: 0 });

  const uploadId = await owner.upload(palace.id, photo);
  expect(must(await change({ version: 3, uploadId, rotateBy: 270 }))).toMatchObject({
    mediaType: 'photo',
    mediaStatus: 'ready',
    mediaSeconds: null,
  });
  await expectPicture(await copy('full'), { width: 80, height: 120 }, QUARTERS.green);
  expect(await bytes()).toEqual({ used: photo.length, reserved: 0 });
});

test('a refused replacement changes nothing, and after a clash the upload can be used again', async () => {
  const { owner, palace, memory, change, latest, copy } = await hang(photo);
  const junk = await owner.upload(palace.id, Buffer.from('Dear Anna,'));
  expect(outcome(await change({ title: 'New', uploadId: junk }))).toBe('422 file_unsupported');
  const uploadId = await owner.upload(palace.id, clip);
  expect(outcome(await change({ version: 7, uploadId }))).toBe('409 version_conflict');
  expect(outcome(await change({ uploadId, voiceUploadId: uploadId }))).toBe('400 invalid_input');
  expect(await latest()).toEqual(memory);
  expect(await copy('original')).toEqual(photo);
  expect(outcome(await change({ uploadId }))).toBe('200');
});

test('an upload of another user, or for another palace, can’t be attached', async () => {
  const [ours, theirs] = [await hang(photo), await newOwner(server)];
  const strangers = await theirs.owner.upload(theirs.palace.id, clip);
  const elsewhere = await ours.owner.upload((await ours.owner.createPalace()).palace.id, clip);
  for (const field of ['uploadId', 'voiceUploadId']) {
    expect(outcome(await ours.change({ [field]: strangers }))).toBe('403 no_access');
    expect(outcome(await ours.change({ [field]: elsewhere }))).toBe('403 not_allowed');
  }
});
