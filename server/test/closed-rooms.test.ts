import { createHash, randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { sealRow } from '../src/infra/sealed-text';
import { must } from './client';
import { quarters } from './photos';
import { finishConversions, H264, video, voice } from './recordings';
import { addRoom, letIn, newUser } from './visitors';
import { newOwner, outcome, serverForFile } from './with-server';

const server = await serverForFile();

const secretPhoto = await quarters(64, 48).jpeg().toBuffer();
const newPerson = (name: string) => ({ id: randomUUID(), name });

test.each(['viewer', 'contributor'])(
  'a %s gets the same replies, whatever the closed rooms hold',
  async role => {
    const { owner, palace, wing, corridor, room: first } = await newOwner(server);
    const room = await addRoom(owner, wing);
    const guest = await newUser(server);
    await letIn(owner, room, guest, role);
    const [anna, hidden] = [newPerson('Anna'), newPerson('Anna Secret')];
    const memory = await owner.hang(room, { title: 'Summer', inCorridor: true, newPeople: [anna] });
    const [liveId, deletedId, talkId] = [randomUUID(), randomUUID(), randomUUID()];
    const sha256 = createHash('sha256').update(secretPhoto).digest('hex');
    const files = [{ bytes: secretPhoto.length }, { bytes: secretPhoto.length, sha256 }];

    async function replies() {
      const paths = [
        ...['/me', '/billing', '/palaces', '/people', '/relations', '/deleted-memories'],
        ...['/invites/pending', '/interviews', `/interviews/${talkId}`],
        `/palaces/${palace.id}`,
        ...[room, corridor, first].flatMap(({ id }) =>
          ['', '/memories', '/storage-left', '/access'].map(end => `/rooms/${id}${end}`),
        ),
        ...[memory.id, liveId, deletedId].flatMap(id => [
          ...['', '/media', '/voice', '/bin-overflow'].map(end => `/memories/${id}${end}`),
          `/deleted-memories/${id}/picture`,
        ]),
        ...[anna, hidden].flatMap(({ id }) =>
          ['', '/memories', '/portrait'].map(end => `/people/${id}${end}`),
        ),
      ];
      const all = await Promise.all([
        ...paths.map(path => guest.get(path)),
        ...['summer', 'secret', 'anna'].map(query => guest.post('/memories/search', { query })),
        guest.post('/media/duplicates', { palaceId: palace.id, files }),
        guest.post('/memories/move', { memoryIds: [liveId], roomId: room.id }),
        guest.patch(`/memories/${liveId}`, { version: 7 }),
        guest.delete(`/memories/${liveId}`),
        guest.post(`/deleted-memories/${deletedId}/restore`),
        guest.patch(`/people/${hidden.id}`, { name: 'Bo' }),
      ]);
      return all.map(({ status, body, bytes }) => [status, body ?? bytes.length]);
    }
    const before = await replies();
    expect(must(await guest.get(`/palaces/${palace.id}`)).wings).toMatchObject([
      {
        rooms: [
          { id: corridor.id, memoryCount: 1 },
          { id: room.id, order: 0, dressing: 0, role },
        ],
      },
    ]);

    const closedWing = must(await owner.post('/wings', { palaceId: palace.id, theme: 'home' }));
    must(await owner.patch(`/wings/${closedWing.id}`, { order: 0 }));
    const closed = await addRoom(owner, wing, 'Secret');
    must(await owner.patch(`/rooms/${closed.id}`, { order: 0 }));
    const secret = { file: secretPhoto, title: 'Secret summer', inCorridor: true };
    await owner.hang(first, { ...secret, id: liveId, personIds: [anna.id], newPeople: [hidden] });
    await owner.hang(first, { ...secret, id: deletedId });
    must(await owner.delete(`/memories/${deletedId}`));
    // Enough newer paintings to push the shared one out of the owner's corridor.
    await Promise.all(Array.from({ length: 12 }, () => owner.hang(closed, secret)));
    const portraitUploadId = await owner.upload(palace.id, secretPhoto);
    must(await owner.patch(`/people/${anna.id}`, { birthYear: 1938, portraitUploadId }));
    must(
      await owner.post('/relations', {
        fromPersonId: anna.id,
        toPersonId: hidden.id,
        kind: 'parent',
      }),
    );
    must(await owner.post('/interviews', { id: talkId, personId: anna.id, topic: 'work' }));
    const other = await newUser(server);
    for (const shared of [room, closed]) await letIn(owner, shared, other, 'contributor');

    expect(await replies()).toEqual(before);
    for (const { id } of closedWing.rooms)
      expect(outcome(await guest.get(`/rooms/${id}/memories`))).toBe('403 no_access');
  },
);

test('a visitor gets no position in any copy of a photo, a video or a voice note', async () => {
  const { owner, palace, room } = await newOwner(server);
  const guest = await newUser(server);
  await letIn(owner, room, guest, 'contributor');
  const tags = '-metadata location=+52.3702+004.8952/ -metadata comment=Prinsengracht';
  const photo = await quarters()
    .withExif({
      IFD0: { ImageDescription: 'Prinsengracht' },
      IFD3: { GPSLatitude: '52/1 22/1 0/1' },
    })
    .jpeg()
    .toBuffer();
  const voiceUploadId = await owner.upload(palace.id, await voice(`-c:a aac -f mov ${tags}`, 1));
  const still = await owner.hang(room, { file: photo, voiceUploadId });
  const film = await owner.hang(room, { file: await video(`${H264} -f mov ${tags}`, 1) });
  const telling = /Exif|Prinsengracht|52\.3702|©xyz|loci/;
  const originals = [`${still.id}/media`, `${film.id}/media`, `${still.id}/voice`];
  await finishConversions(server);

  for (const path of originals.map(end => `/memories/${end}?size=`)) {
    expect((await owner.get(`${path}original`)).bytes.toString('latin1')).toMatch(telling);
    expect(outcome(await guest.get(`${path}original`))).toBe('403 not_allowed');
    for (const size of path.includes('voice') ? ['full'] : ['wall', 'near', 'full']) {
      const copy = await guest.get(path + size);
      expect(copy.status).toBe(200);
      expect(copy.bytes.toString('latin1')).not.toMatch(telling);
    }
  }
});

test('a visitor may have more rooms than a query may have values', async () => {
  const { owner, palace, wing, corridor, room } = await newOwner(server);
  const guest = await newUser(server);
  const { id: accessId } = await letIn(owner, room, guest, 'contributor');
  await owner.hang(room, { title: 'Summer', inCorridor: true, newPeople: [newPerson('Anna')] });
  const far = must(await owner.post('/wings', { palaceId: palace.id, theme: 'home' }));
  const { db, keyring } = server.running.services;
  const rowOf = (table: 'palaces' | 'access', id: string): Promise<any> =>
    db.selectFrom(table).selectAll().where('id', '=', id).executeTakeFirstOrThrow();
  const key = keyring.palaceKey(await rowOf('palaces', palace.id));
  const access = await rowOf('access', accessId);
  // SQLite takes 32,766 values.
  for (let batch = 0; batch < 17; batch++) {
    const rooms = Array.from({ length: 2000 }, () => randomUUID()).map((id, index) => ({
      id,
      palaceId: palace.id,
      wingId: far.id,
      isCorridor: 0 as const,
      position: 1 + batch * 2000 + index,
      dressing: 0,
      sealed: sealRow(key, 'rooms', id, { title: 'Room' }),
    }));
    await db.insertInto('rooms').values(rooms).execute();
    const records = rooms.map(({ id }) => ({ ...access, id, roomId: id }));
    await db.insertInto('access').values(records).execute();
  }

  const { wings } = must(await guest.get(`/palaces/${palace.id}`));
  expect(wings).toMatchObject([{ id: wing.id }, { rooms: { length: 34_001 } }]);
  expect(must(await guest.get(`/rooms/${corridor.id}/memories`))).toHaveLength(1);
  expect(must(await guest.post('/memories/search', { query: 'anna' })).total).toBe(1);
});
