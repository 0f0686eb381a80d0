import { randomUUID } from 'node:crypto';

import { TAGS_MAX_PEOPLE } from '@palace/domain';
import sharp from 'sharp';
import { expect, test } from 'vitest';

import { memoriesSeenBy, peopleSeenBy, permitPalace } from '../src/access/permit';
import { setTags } from '../src/people/tags';
import { peopleOf } from '../src/people/views';
import { must } from './client';
import { quarters } from './photos';
import { video } from './recordings';
import { databaseBytes } from './storage';
import { newOwner, outcome, serverForFile } from './with-server';

const server = await serverForFile();
const named = name => ({ id: randomUUID(), name });
const namesIn = people => people.map(each => each.name);

async function family() {
  const home = await newOwner(server);
  const { owner, palace } = home;
  return {
    ...home,
    add: async (name, fields = {}) =>
      must(await owner.post('/people', { palaceId: palace.id, name, ...fields })),
    everyone: async () => must(await owner.get('/people')),
    memoriesOf: async ({ id }) => must(await owner.get(`/people/${id}/memories`)),
  };
}

test('a name added on the spot is made once, however it is sent again, and is sealed', async () => {
  const { owner, room, everyone, memoriesOf } = await family();
  const anna = named('  Anna   Quillfeather ');
  const first = await owner.hang(room, { newPeople: [anna], dateValue: '1970' });
  expect(first).toMatchObject({ personIds: [anna.id], people: [{ name: 'Anna Quillfeather' }] });
  const second = await owner.hang(room, { newPeople: [anna, anna], dateValue: '1962' });
  const third = await owner.hang(room, { newPeople: [named('ANNA quillfeather')] });

  expect(await everyone()).toMatchObject([{ id: anna.id, memoryCount: 3 }]);
  expect(await memoriesOf(anna)).toMatchObject([second, first, third].map(({ id }) => ({ id })));
  expect((await databaseBytes(server.running.services)).includes('Quillf')).toBe(false);
});

test('an edit replaces the tags only when it names them, and they survive the bin', async () => {
  const { owner, room, add, memoriesOf } = await family();
  const [anna, ben] = [await add('Anna'), await add('Ben')];
  const { id } = await owner.hang(room, { personIds: [ben.id, anna.id] });
  const edit = async (version, fields) =>
    namesIn(must(await owner.patch(`/memories/${id}`, { version, ...fields })).people);
  expect(await edit(1, { title: 'Lake' })).toEqual(['Anna', 'Ben']);
  expect(await edit(2, { newPeople: [named('Émile')] })).toEqual(['Anna', 'Ben', 'Émile']);
  expect(await edit(3, { personIds: [ben.id] })).toEqual(['Ben']);

  must(await owner.delete(`/memories/${id}`));
  expect(await memoriesOf(ben)).toEqual([]);
  expect(must(await owner.post(`/deleted-memories/${id}/restore`)).personIds).toEqual([ben.id]);
  expect(await edit(5, { personIds: [] })).toEqual([]);
});

test('deleting a person only untags, and a memory that still names them hangs', async () => {
  const { owner, room, add } = await family();
  const [anna, ben] = [await add('Anna'), await add('Ben')];
  const personIds = [anna.id, ben.id];
  await owner.hang(room, { personIds });
  must(
    await owner.post('/relations', { fromPersonId: anna.id, toPersonId: ben.id, kind: 'child' }),
  );
  must(await owner.delete(`/people/${anna.id}`));
  await owner.hang(room, { personIds });

  const hung = must(await owner.get(`/rooms/${room.id}/memories`));
  expect(hung.map(each => each.personIds)).toEqual([[ben.id], [ben.id]]);
  expect(must(await owner.get('/relations'))).toEqual([]);
});

test('tagging many adds to who is there, all or none, and can be repeated', async () => {
  const { owner, room, add, everyone } = await family();
  const crowd = Array.from({ length: TAGS_MAX_PEOPLE }, (_, n) => named(`Guest ${n}`));
  const memories = [
    await owner.hang(room, { personIds: [(await add('Anna')).id] }),
    await owner.hang(room),
  ];
  const memoryIds = memories.map(({ id }) => id);
  const tag = newPeople => owner.post('/memories/tag', { memoryIds, newPeople });
  expect(outcome(await tag(crowd))).toBe('409 too_many_people');
  expect(namesIn(await everyone())).toEqual(['Anna']);

  const ben = named('Ben');
  must(await tag([ben]));
  const tagged = must(await tag([ben]));
  expect(tagged.map(each => [each.version, ...namesIn(each.people)])).toEqual([
    [2, 'Anna', 'Ben'],
    [2, 'Ben'],
  ]);
});

test('a person of another palace is refused wherever one can be sent', async () => {
  const { owner, palace, room, add } = await family();
  const [ours, memory] = [await add('Anna'), await owner.hang(room)];
  const second = await owner.createPalace('Second');
  const elsewhere = await add('Ben', { palaceId: second.palace.id });
  for (const { id } of [elsewhere, await (await family()).add('Cleo')]) {
    const replies = [
      await owner.post('/people', { id, palaceId: palace.id, name: 'Mine' }),
      await owner.post('/relations', { fromPersonId: ours.id, toPersonId: id, kind: 'friend' }),
    ];
    for (const tags of [{ personIds: [id] }, { newPeople: [{ id, name: 'Mine' }] }])
      replies.push(
        await owner.tryToHang(room, tags),
        await owner.patch(`/memories/${memory.id}`, { version: 1, ...tags }),
        await owner.post('/memories/tag', { memoryIds: [memory.id], ...tags }),
      );
    expect(replies.map(({ status }) => status)).toEqual(Array(8).fill(403));
  }
  const memoryIds = [memory.id, (await owner.hang(second.room)).id];
  expect(outcome(await owner.post('/memories/tag', { memoryIds, personIds: [ours.id] }))).toBe(
    '403 not_allowed',
  );
  expect(must(await owner.get(`/rooms/${room.id}/memories`))).toEqual([memory]);
});

test('a permit for some rooms knows only the names that are tagged in those', async () => {
  const { owner, palace, wing, room, add } = await family();
  const closed = must(await owner.post('/rooms', { wingId: wing.id, title: 'Private' }));
  const portraitUploadId = await owner.upload(palace.id, await quarters(60, 80).png().toBuffer());
  const anna = await add('Anna', { birthYear: 1938, portraitUploadId });
  const [secret, binned] = [await add('Secret'), await add('Binned')];
  const { id } = await owner.hang(room, { personIds: [anna.id] });
  await owner.hang(closed, { personIds: [anna.id, secret.id] });
  must(await owner.delete(`/memories/${(await owner.hang(room, { personIds: [binned.id] })).id}`));

  const { services } = server.running;
  const caller = { ...services, user: owner.user };
  const owners = await permitPalace(caller, palace.id, 'see');
  const permit = { ...owners, role: 'contributor' as const, roomIds: [room.id] };
  expect(await peopleOf(services.db, permit)).toEqual([
    { ...anna, birthYear: null, portraitPath: null, memoryCount: 1 },
  ]);
  expect(await memoriesSeenBy(services.db, permit).select('id').execute()).toEqual([{ id }]);

  const guess = named('secret');
  await setTags(caller, permit, id, { personIds: [secret.id], newPeople: [guess] });
  expect(await peopleSeenBy(services.db, permit).select('id').execute()).toEqual([
    { id: guess.id },
  ]);
});

test('a portrait counts in the quota, and is shown upright with no metadata', async () => {
  const { owner, palace, add, bytes } = await family();
  const exif = { IFD0: { Artist: 'Uncle Piet' } };
  const photo = await quarters(120, 80)
    .withExif(exif)
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  const fields = { id: randomUUID(), portraitUploadId: await owner.upload(palace.id, photo) };
  const anna = await add('Anna', fields);
  expect(await add('Anna', fields)).toEqual(anna);
  expect(await bytes()).toEqual({ used: photo.length, reserved: 0 });
  const shown = await sharp((await owner.get(anna.portraitPath)).bytes).metadata();
  expect([shown.width, shown.height, shown.exif]).toEqual([80, 120, undefined]);

  const change = async file =>
    owner.patch(`/people/${anna.id}`, {
      portraitUploadId: file && (await owner.upload(palace.id, file)),
    });
  expect(outcome(await change(await video()))).toBe('422 portrait_not_photo');
  expect(must(await change(photo)).portraitPath).not.toBe(anna.portraitPath);
  expect(await bytes()).toEqual({ used: photo.length, reserved: 0 });
  expect(must(await change(null)).portraitPath).toBeNull();
  must(await change(photo));
  must(await owner.delete(`/people/${anna.id}`));
  expect(await bytes()).toEqual({ used: 0, reserved: 0 });
});

test('nobody dies before they are born, or has no name', async () => {
  const { owner, add } = await family();
  const path = `/people/${(await add('Anna', { birthYear: 1938 })).id}`;
  expect(outcome(await owner.patch(path, { deathYear: 1937 }))).toBe('400 years_reversed');
  expect(outcome(await owner.patch(path, { name: ' \n' }))).toBe('400 invalid_input');
  expect(must(await owner.patch(path, { deathYear: 1938 }))).toMatchObject({
    name: 'Anna',
    birthYear: 1938,
    deathYear: 1938,
  });
});

test('relations are stored once, and what can’t be so is refused by name', async () => {
  const { owner, add } = await family();
  const ids = {};
  for (const name of ['oma', 'mum', 'dad', 'kid', 'aunt']) ids[name] = (await add(name)).id;
  const relate = sentence => {
    const [from, kind, to] = sentence.split(' ');
    return owner.post('/relations', { fromPersonId: ids[from], toPersonId: ids[to], kind });
  };
  for (const [sentence, expected] of [
    ['mum child oma', '201'],
    ['oma parent mum', '201'],
    ['mum parent kid', '201'],
    ['mum partner dad', '201'],
    ['dad partner mum', '201'],
    ['aunt sibling oma', '201'],
    ['kid friend oma', '201'],
    ['mum friend mum', '400 relation_self'],
    ['kid parent oma', '409 relation_cycle'],
    ['oma child mum', '409 relation_cycle'],
    ['kid sibling mum', '409 relation_conflict'],
    ['oma partner kid', '409 relation_conflict'],
    ['dad sibling mum', '409 relation_conflict'],
    ['dad parent mum', '409 relation_conflict'],
    ['kid parent aunt', '409 relation_conflict'],
  ])
    expect([sentence, outcome(await relate(sentence))]).toEqual([sentence, expected]);
  const relations = must(await owner.get('/relations'));
  expect(relations).toHaveLength(5);
  expect(relations[0]).toMatchObject({
    fromPersonId: ids.oma,
    toPersonId: ids.mum,
    kind: 'parent',
  });
});

test('a memory is found by who is in it, together with other words', async () => {
  const { owner, room } = await family();
  const [zoe, piet] = [named('Zoë Müller'), named('Piet')];
  await owner.hang(room, { title: 'Story', story: 'Zoe was away.', dateValue: '1950' });
  await owner.hang(room, { title: 'Both', newPeople: [zoe, piet], dateValue: '1962' });
  await owner.hang(room, { title: 'Alone', newPeople: [zoe], dateValue: '1970' });
  const titles = async query =>
    must(await owner.post('/memories/search', { query })).memories.map(each => each.title);
  expect(await titles('ZOE')).toEqual(['Both', 'Alone', 'Story']);
  expect(await titles('piet muller')).toEqual(['Both']);
  expect(await titles('zoë 1970')).toEqual(['Alone']);
  must(await owner.patch(`/people/${piet.id}`, { name: 'Opa' }));
  expect([await titles('piet'), await titles('opa')]).toEqual([[], ['Both']]);
});
