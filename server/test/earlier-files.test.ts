import { QUOTA_BYTES } from '@palace/domain';
import { expect, test } from 'vitest';

import { DAY_MS } from '../src/infra/clock';
import { must } from './client';
import { quarters, smallPhoto } from './photos';
import { finishConversions, video, voice } from './recordings';
import { blobNames, newOwner, outcome, serverForTest } from './with-server';

const [photo, other] = [await smallPhoto(), await quarters(50, 90).png().toBuffer()];
const [clip, note] = [await video(), await voice()];

async function hang(file = photo) {
  const server = await serverForTest();
  const home = await newOwner(server);
  const { owner, palace, room } = home;
  const voiceUploadId = await owner.upload(palace.id, note);
  const memory = await owner.hang(room, { file, title: 'The farm', voiceUploadId });
  const path = `/memories/${memory.id}`;
  const latest = async () => must(await owner.get(path));
  const change = async fields =>
    owner.patch(path, { version: (await latest()).version, ...fields });
  return {
    ...home,
    server,
    path,
    latest,
    change,
    replace: async () => change({ uploadId: await owner.upload(palace.id, other) }),
    original: async kind => (await owner.get(`${path}/${kind}?size=original`)).bytes,
    bin: async () => must(await owner.get('/deleted-memories')),
    restore: ({ id }) => owner.post(`/deleted-memories/${id}/restore`),
  };
}

test('a replaced photo comes back on its last day as it was, and the newer one waits in turn', async () => {
  const { server, owner, path, change, replace, bin, restore, original, bytes } = await hang();
  must(await change({ rotateBy: 90 }));
  const picture = (await owner.get(`${path}/media?size=wall`)).bytes;
  must(await replace());
  await server.skipAhead(29.5 * DAY_MS);
  const [earlier] = await bin();
  expect(earlier).toMatchObject({ kind: 'photo', title: 'The farm', daysLeft: 1 });
  expect((await owner.get(`/deleted-memories/${earlier.id}/picture`)).bytes).toEqual(picture);

  expect(must(await restore(earlier))).toMatchObject({ width: 80, height: 120, pictureVersion: 4 });
  expect(await bytes()).toEqual({ used: photo.length + note.length, reserved: 0 });
  expect(await bin()).toMatchObject([{ kind: 'photo', daysLeft: 30 }]);
  await server.skipAhead(31 * DAY_MS);
  expect(await bin()).toEqual([]);
  expect(await original('media')).toEqual(photo);
  expect(server.faults).toEqual([]);
});

test('a video and a voice note that were taken out before they were converted play once restored', async () => {
  const { server, owner, palace, change, bin, restore, latest, original } = await hang(clip);
  must(await change({ uploadId: await owner.upload(palace.id, other), voiceUploadId: null }));
  await finishConversions(server);
  const earlier = await bin();
  expect(earlier.map(each => each.kind).sort()).toEqual(['video', 'voice']);
  for (const entry of earlier) must(await restore(entry));
  await finishConversions(server);
  expect(await latest()).toMatchObject({
    mediaType: 'video',
    mediaStatus: 'ready',
    voiceStatus: 'ready',
  });
  expect([await original('media'), await original('voice')]).toEqual([clip, note]);
});

test('an earlier file brings its deleted memory back, and is erased with it', async () => {
  const { server, owner, path, replace, bin, restore, original, bytes } = await hang();
  await finishConversions(server);
  const ofKind = async kind => (await bin()).find(each => each.kind === kind);
  must(await replace());
  must(await owner.delete(path));
  expect(
    outcome(
      await (await server.signIn()).delete(`/deleted-memories/${(await ofKind('photo')).id}`),
    ),
  ).toBe('403 no_access');
  must(await restore(await ofKind('photo')));
  expect(await original('media')).toEqual(photo);

  must(await owner.delete(path));
  must(await owner.delete(`/deleted-memories/${(await ofKind('memory')).id}`));
  await server.skipAhead(1);
  expect([await bin(), await blobNames(server)]).toEqual([[], []]);
  expect(await bytes()).toEqual({ used: 0, reserved: 0 });
});

test('a full bin refuses a replacement, erases nothing, and keeps the upload', async () => {
  const { server, owner, palace, replace, change, bin, original } = await hang();
  must(await replace());
  const { db } = server.running.services;
  await db.updateTable('replacedFiles').set({ bytes: QUOTA_BYTES.free }).execute();
  const uploadId = await owner.upload(palace.id, photo);
  expect(outcome(await change({ uploadId }))).toBe('409 bin_full');
  expect(outcome(await change({ title: 'Words still change' }))).toBe('200');
  expect(await original('media')).toEqual(other);

  must(await owner.delete(`/deleted-memories/${(await bin())[0].id}`));
  expect(outcome(await change({ uploadId }))).toBe('200');
});
