import { QUOTA_BYTES } from '@palace/domain';
import { expect, test } from 'vitest';

import { HOUR_MS } from '../src/infra/clock';
import { watchHandover } from '../src/legacy/jobs';
import { must } from './client';
import { confirm, handOver, plannedPalace, waitOut } from './handover';
import { interviewIn } from './interviewing';
import { smallPhoto } from './photos';
import { addRoom, invite, letIn, newUser } from './visitors';
import { bytesOf, outcome } from './with-server';

const [ANNA, BEN, CARL] = ['anna', 'ben', 'carl'].map(name => `${name}@example.org`);

const rolesIn = ({ wings }) => wings.flatMap(({ rooms }) => rooms.slice(1).map(({ role }) => role));

test('heirs with no account find their part waiting, and everyone is told once', async () => {
  const family = await plannedPalace([ANNA, BEN, CARL]);
  const { server, owner, verifier, palace, wing, room, plan, subjectsTo } = family;
  const memory = await owner.hang(room);
  await addRoom(owner, wing);
  must(await owner.post('/wings', { palaceId: palace.id, theme: 'home' }));
  const [carl, friend] = [await newUser(server, CARL), await newUser(server)];
  await letIn(owner, room, carl);
  await letIn(owner, room, friend);
  await invite(owner, room, ANNA);
  must(await confirm(verifier, plan));
  await waitOut(server);
  await server.skipAhead(100 * 24 * HOUR_MS);

  const [anna, ben] = [await newUser(server, ANNA), await newUser(server, BEN)];
  expect(must(await anna.get('/palaces'))).toMatchObject([
    { id: palace.id, role: 'owner', status: 'transferred' },
  ]);
  expect(outcome(await anna.get(`/memories/${memory.id}/media?size=original`))).toBe('200');
  expect(must(await anna.get('/invites/pending'))).toEqual([]);
  for (const heir of [ben, carl])
    expect(rolesIn(must(await heir.get(`/palaces/${palace.id}`)))).toEqual(
      Array(3).fill('contributor'),
    );
  await ben.hang(room);
  expect(rolesIn(must(await friend.get(`/palaces/${palace.id}`)))).toEqual(['viewer']);

  for (const path of ['/palaces', '/legacy-plans', '/deleted-memories'])
    expect(must(await owner.get(path))).toEqual([]);
  expect(outcome(await owner.get(`/memories/${memory.id}`))).toBe('403 no_access');
  expect(subjectsTo(ANNA).at(-1)).toBe('“Our Family” is now yours');
  expect(subjectsTo(BEN).slice(1)).toEqual(['Every room of “Our Family” is open to you']);
  for (const { user } of [owner, verifier])
    expect(subjectsTo(user.email).at(-1)).toBe('“Our Family” has been handed on');

  must(await anna.patch(`/palaces/${palace.id}`, { name: 'Anna’s secret' }));
  expect((await family.progress()).palaceName).toBe('Our Family');
  expect(outcome(await confirm(verifier, plan))).toBe('409 legacy_not_active');
  expect(server.faults).toEqual([]);
});

test('exactly this palace’s bytes move, once, however often the job runs', async () => {
  const family = await plannedPalace([ANNA, BEN]);
  const { server, smtp, owner, verifier, palace, room, plan } = family;
  await owner.hang((await owner.createPalace('Not passed on')).room);
  const kept = await bytesOf(server, owner.user.id);
  const friend = await newUser(server);
  await letIn(owner, room, friend, 'contributor');
  must(await confirm(verifier, plan));
  await waitOut(server, HOUR_MS);

  await owner.hang(room);
  must(await owner.delete(`/memories/${(await owner.hang(room)).id}`));
  const portraitUploadId = await owner.upload(palace.id, await smallPhoto());
  const [finished, open] = [
    await interviewIn(family, { portraitUploadId }),
    await interviewIn(family),
  ];
  for (const interview of [finished, finished, open]) await interview.record(0);
  must(await finished.finish());
  const uploadId = await friend.upload(palace.id, await smallPhoto());
  const { used, reserved } = await bytesOf(server, owner.user.id);
  must(await owner.intend(palace.id, 5000));

  await server.running.jobs.legacy.stop();
  await server.skipAhead(HOUR_MS);
  const mailsBefore = smtp.inbox.length;
  const run = () => watchHandover(server.running.services, plan.id);
  await Promise.all([run(), run()]).then(run);
  await server.skipAhead(0);

  const anna = await newUser(server, ANNA);
  expect(await bytesOf(server, owner.user.id)).toEqual(kept);
  expect(await bytesOf(server, anna.user.id)).toEqual({ used: used - kept.used, reserved });
  expect(smtp.inbox.length - mailsBefore).toBe(4);
  must(await friend.post('/memories', { roomId: room.id, uploadId }));
  expect(must(await owner.get('/palaces'))).toMatchObject([{ name: 'Not passed on' }]);
});

test('an heir over quota only can’t upload, and can hand the palace on in turn', async () => {
  const { server, owner, verifier, palace, room, plan } = await plannedPalace();
  const memory = await owner.hang(room);
  const anna = await newUser(server, ANNA);
  await server.running.services.db
    .updateTable('users')
    .set({ usedBytes: QUOTA_BYTES.free })
    .where('id', '=', anna.user.id)
    .execute();
  must(await confirm(verifier, plan));
  await waitOut(server);

  expect(must(await anna.get('/me')).storageUsedBytes).toBeGreaterThan(QUOTA_BYTES.free);
  expect(outcome(await anna.intend(palace.id, 1))).toBe('413 quota_exceeded');
  must(await anna.get(`/memories/${memory.id}/media?size=original`));
  must(await anna.patch(`/memories/${memory.id}`, { version: 1, title: 'Mama' }));
  await addRoom(anna, { id: room.wingId });

  await handOver(server, anna, palace.id, [BEN]);
  const ben = await newUser(server, BEN);
  expect(must(await ben.get(`/memories/${memory.id}`)).title).toBe('Mama');
  expect(must(await anna.get('/me')).storageUsedBytes).toBe(QUOTA_BYTES.free);
});

test('deleting the former owner’s account removes nothing of the palace', async () => {
  const { server, owner, verifier, room, plan } = await plannedPalace();
  const memory = await owner.hang(room);
  must(await confirm(verifier, plan));
  await waitOut(server);
  must(await owner.send('DELETE', '/me', { confirm: owner.user.email }));
  await server.skipAhead(HOUR_MS);
  const anna = await newUser(server, ANNA);
  expect(outcome(await anna.get(`/memories/${memory.id}/media?size=original`))).toBe('200');
  expect(server.faults).toEqual([]);
});

test('an owner who deletes their account hands nothing on, however late it is erased', async () => {
  const { server, owner, verifier, palace, plan, subjectsTo } = await plannedPalace();
  must(await confirm(verifier, plan));
  await waitOut(server, HOUR_MS);
  await server.running.jobs.chores.stop();
  must(await owner.send('DELETE', '/me', { confirm: palace.name }));
  await server.skipAhead(2 * HOUR_MS);
  expect(subjectsTo(ANNA)).toHaveLength(1);
  expect(must(await verifier.get('/verifications'))).toEqual([]);
  expect(must(await (await newUser(server, ANNA)).get('/palaces'))).toEqual([]);
  expect(server.faults).toEqual([]);
});
