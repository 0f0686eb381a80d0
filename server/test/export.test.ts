import { expect, test } from 'vitest';

import { findEstate } from '../src/access/legacy';
import { DAY_MS, HOUR_MS } from '../src/infra/clock';
import { transfer } from '../src/legacy/transfer';
import { transact } from '../src/services';
import { must } from './client';
import { download, exported, readyExport } from './exporting';
import { answerSound, interviewIn } from './interviewing';
import { quarters, smallPhoto } from './photos';
import { video, voice } from './recordings';
import { addRoom, invite, letIn, newUser } from './visitors';
import { newOwner, outcome, serverForFile } from './with-server';
import { serverWithSmtp } from './with-smtp';

const server = await serverForFile();
const photo = await smallPhoto();
const png = await quarters().png().toBuffer();
const ROOM = 'Our Family/Roots/Grandparents';

test('everything of a palace comes out, and originals byte for byte under the names they deserve', async () => {
  const home = await newOwner(server);
  const { owner, palace, wing, room } = home;
  const [film, note, answer] = await Promise.all([video(), voice('-f wav'), answerSound]);
  const portraitUploadId = await owner.upload(palace.id, png);
  const interview = await interviewIn(home, { portraitUploadId, birthYear: 1931 });
  await interview.record(0);
  await interview.record(0, { note: 'By the sea' });
  const told = must(await interview.finish());
  const son = must(await owner.post('/people', { palaceId: palace.id, name: 'Jan' }));
  const relation = { fromPersonId: interview.person.id, toPersonId: son.id, kind: 'parent' };
  must(await owner.post('/relations', relation));
  const text = { title: 'Wedding', story: 'It "rained".\n雨', dateValue: '1962-07' };
  const voiceUploadId = await owner.upload(palace.id, note, 'note.mp3', 'voice');
  const wedding = await owner.hang(room, { ...text, voiceUploadId, personIds: [son.id] });
  const uploadId = await owner.upload(palace.id, png, 'scan.jpg');
  must(await owner.patch(`/memories/${wedding.id}`, { version: 1, uploadId }));
  const moving = await owner.hang(room, { file: film, fileName: 'Beach.avi', type: 'video' });
  const blurred = await owner.hang(room, { title: 'Blurred' });
  must(await owner.delete(`/memories/${blurred.id}`));
  const { token } = await invite(owner, room);
  await invite(owner, room, 'ben@example.org');
  const plan = { verifierEmail: 'vera@example.org', heirEmails: ['hans@example.org'] };
  must(await owner.send('PUT', `/palaces/${palace.id}/legacy-plan`, plan));

  const job = await readyExport(server, owner);
  const { index, files, bytes } = await download(owner, job);

  expect(job).toMatchObject({ status: 'ready', bytes: bytes.length, memoryCount: 4 });
  expect(index).toMatchObject({
    formatVersion: 1,
    account: { id: owner.user.id, email: owner.user.email, passkeys: [] },
    palaces: [{ id: palace.id, name: 'Our Family', role: 'owner' }],
    wings: [{ id: wing.id, title: 'Roots', theme: 'roots' }],
    memories: [
      { id: told.id, deletedAt: null },
      { ...text, id: wedding.id, roomId: room.id, personIds: [son.id] },
      { id: moving.id, mediaType: 'video' },
      { id: blurred.id, deletedAt: expect.any(String) },
    ],
    people: [
      { name: 'Oma', birthYear: 1931 },
      { name: 'Jan', portraitPath: null },
    ],
    relations: [relation],
    interviews: [{ memoryId: told.id, answers: [{ question: 'Why 0?', note: 'By the sea' }] }],
    visitors: [{ email: null }, { email: 'ben@example.org', role: 'viewer', status: 'pending' }],
    legacyPlans: [{ ...plan, status: 'active' }],
    missing: [],
  });
  expect(index.rooms).toHaveLength(2);
  const [, first, second, third] = index.memories;
  const [said] = index.interviews[0].answers;
  for (const [path, name, content] of [
    [first.mediaPath, `${ROOM}/1962-07 Wedding.png`, png],
    [first.voicePath, `${ROOM}/1962-07 Wedding.wav`, note],
    [first.earlierFiles[0].path, 'Our Family/Recently deleted/1962-07 Wedding.jpg', photo],
    [second.mediaPath, `${ROOM}/Beach.mp4`, film],
    [third.mediaPath, 'Our Family/Recently deleted/Blurred.jpg', photo],
    [index.people[0].portraitPath, 'Our Family/Portraits/Oma.png', png],
    [said.voicePath, ' Oma/01 Why 0.m4a', answer],
    [said.earlierFiles[0].path, 'Our Family/Recently deleted/01 Why 0.m4a', answer],
  ] as const) {
    expect(path).toContain(name);
    expect(files.get(path)).toEqual(content);
  }
  expect(bytes.includes(token)).toBe(false);
});

test('rooms and memories with one name stay apart, in a zip of the announced length', async () => {
  const owner = await newUser(server);
  const { wing } = await owner.createPalace('../CON');
  for (const title of ['Küche', 'KU\u0308CHE.']) {
    const room = await addRoom(owner, wing, title);
    for (const each of ['nul', 'NUL', '..\\..']) await owner.hang(room, { title: each });
  }
  await owner.hang((await owner.createPalace('palace.json')).room, { title: 'a/b' });
  expect((await exported(server, owner)).paths).toEqual([
    ...['Küche', 'KÜCHE (2)'].flatMap(room =>
      ['_nul', '_NUL (2)', 'Untitled'].map(name => `_CON/Roots/${room}/${name}.jpg`),
    ),
    'palace.json (2)/Roots/Grandparents/a b.jpg',
  ]);
});

test('a contributor gets what they added and, once revoked, only the files that they sent', async () => {
  const { owner, palace, room } = await newOwner(server);
  const ben = await newUser(server);
  const access = await letIn(owner, room, ben, 'contributor');
  const secret = await owner.hang(room, { title: 'Secret' });
  const kept = await ben.hang(room, { title: 'Boat', fileName: 'IMG_7.jpg' });
  const swapped = await ben.hang(room, { title: 'Dog', fileName: 'IMG_8.jpg' });
  const uploadId = await owner.upload(palace.id, png);
  must(await owner.patch(`/memories/${swapped.id}`, { version: 1, uploadId }));

  const job = await readyExport(server, ben);
  const during = await download(ben, job);
  expect(during.paths).toEqual(['Our Family/Boat.jpg', 'Our Family/Recently deleted/Dog.jpg']);
  expect(during.index.memories).toMatchObject([{ id: kept.id }, { title: 'Dog', mediaPath: null }]);
  for (const hidden of [secret.id, 'Secret', owner.user.email, 'Grandparents', png])
    expect(during.bytes.includes(hidden)).toBe(false);

  must(await owner.delete(`/access/${access.id}`));
  must(await owner.patch(`/memories/${kept.id}`, { version: 1, story: 'Written since' }));
  const after = await download(ben, job);
  expect(after.files.get('Added to other palaces/IMG_7.jpg')).toEqual(photo);
  expect(after.paths).toHaveLength(2);
  for (const hidden of ['Written since', 'Boat', 'Our Family', room.id, png])
    expect(after.bytes.includes(hidden)).toBe(false);
  expect((await exported(server, owner)).index.memories).toHaveLength(3);
});

test('the link is mailed, is for its user alone, lasts 7 days and can be renewed', async () => {
  const { server: own, smtp } = await serverWithSmtp();
  const [owner, other] = [await newUser(own), await newUser(own)];
  must(await owner.patch('/me', { locale: 'de' }));
  await own.running.jobs.exports.stop();
  const queued = must(await owner.post('/export-jobs'));
  const path = `/export-jobs/${queued.id}`;
  expect(queued).toMatchObject({ userId: owner.user.id, status: 'queued', archivePath: null });
  expect(must(await owner.post('/export-jobs'))).toEqual(queued);
  expect(outcome(await owner.get(`${path}/archive`))).toBe('503 busy');

  await own.restart();
  await own.skipAhead(0);
  expect(smtp.mailsTo(owner.user.email)).toMatchObject([
    { subject: 'Ihr Export ist fertig', text: expect.stringContaining(queued.link) },
  ]);
  for (const each of [path, `${path}/archive`]) {
    expect(outcome(await other.get(each))).toBe('404 not_found');
    expect(outcome(await own.visitor.get(each))).toBe('401 signed_out');
  }

  await own.skipAhead(7 * DAY_MS - HOUR_MS);
  expect(outcome(await owner.get(`${path}/archive`))).toBe('200');
  expect((await readyExport(own, owner)).id).toBe(queued.id);
  await own.skipAhead(7 * DAY_MS - HOUR_MS);
  expect(outcome(await owner.get(`${path}/archive`))).toBe('200');
  await own.skipAhead(HOUR_MS);
  expect(outcome(await owner.get(`${path}/archive`))).toBe('404 not_found');
  expect(must(await owner.get('/export-jobs'))).toEqual([]);
  expect(await own.running.services.db.selectFrom('exportJobs').selectAll().execute()).toEqual([]);
  expect(own.faults).toEqual([]);
});

test('a palace that has been handed on is in the heir’s export, and no longer in the old link', async () => {
  const { server: own } = await serverWithSmtp();
  const [owner, verifier, heir] = await Promise.all([1, 2, 3].map(() => newUser(own)));
  const { palace, room } = await owner.createPalace();
  const { id } = await owner.hang(room);
  const named = { verifierEmail: verifier.user.email, heirEmails: [heir.user.email] };
  const plan = must(await owner.send('PUT', `/palaces/${palace.id}/legacy-plan`, named));
  const job = await readyExport(own, owner);
  await transact(own.running.services, async inside =>
    transfer(inside, (await findEstate(inside, plan.id))!),
  );

  expect((await download(owner, job)).index).toMatchObject({
    palaces: [],
    memories: [],
    files: [],
  });
  expect((await exported(own, heir)).index).toMatchObject({ memories: [{ id }], legacyPlans: [] });
});
