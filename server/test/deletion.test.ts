import { expect, test } from 'vitest';

import { contribute, deleteAccount, everythingIn, furnishFully } from './belongings';
import { must } from './client';
import { finishConversions } from './recordings';
import { databaseBytes } from './storage';
import { invite, letIn, newUser } from './visitors';
import { bytesOf, newOwner, outcome, serverForFile, serverForTest } from './with-server';

const server = await serverForFile();

/** The server's own, and the one that a deletion itself fills. */
const NOBODYS = ['erasures', 'secrets'];

test('no row or file of a deleted user remains, and another family’s are the same byte for byte', async () => {
  const own = await serverForTest();
  // Mail stays queued.
  await own.running.jobs.mail.stop();
  const [neighbour, relative] = [await newUser(own), await newUser(own)];
  const theirs = await furnishFully(own, neighbour, relative);
  await own.skipAhead(0);
  const before = await everythingIn(own);

  const user = await own.signIn('leaving@example.org');
  const { palace } = await furnishFully(own, user, relative);
  await letIn(neighbour, theirs.room, user, 'contributor');
  await contribute(user, theirs.room);
  await finishConversions(own);
  const { db, keyring } = own.running.services;
  await db
    .insertInto('formerOwners')
    .values({ palaceId: palace.id, userId: user.user.id })
    .execute();
  const furnished = await everythingIn(own);
  const unfurnished = Object.keys(before).filter(
    table => furnished[table].length <= before[table].length,
  );
  expect(unfurnished, 'tables that furnishFully must fill').toEqual(NOBODYS);
  const palaces = db.selectFrom('palaces').select('wrappedKey').where('id', '=', palace.id);
  const { wrappedKey } = await palaces.executeTakeFirstOrThrow();

  expect(outcome(await deleteAccount(user, "oma's huis"))).toBe('204');
  await own.skipAhead(0);

  const after = await everythingIn(own);
  // The neighbour's invitation still counts towards their limit, but names nobody.
  const counted = after.sentInvites.filter(row => !before.sentInvites.includes(row));
  expect(counted.map(row => JSON.parse(row))).toMatchObject([
    { userId: neighbour.user.id, mailedToHash: null },
  ]);
  expect(after).toEqual({ ...before, sentInvites: [...before.sentInvites, ...counted].sort() });

  const traces = [
    user.user.id,
    palace.id,
    keyring.lookupHash('email', user.user.email),
    wrappedKey,
  ];
  const bytes = await databaseBytes(own.running.services);
  expect(traces.filter(trace => bytes.includes(trace))).toEqual([]);
  expect(own.faults).toEqual([]);
});

test('access ends with the request, and the address starts afresh, before the job has run', async () => {
  const own = await serverForTest();
  await own.running.jobs.chores.stop();
  const { owner, palace, room } = await newOwner(own);
  const { email } = owner.user;
  const memory = await owner.hang(room);
  const [tablet, visitor, elsewhere] = [
    await own.signIn(email),
    await newUser(own),
    await newOwner(own),
  ];
  await letIn(owner, room, visitor);
  const code = await invite(owner, room);
  await letIn(elsewhere.owner, elsewhere.room, owner);
  must(await own.visitor.post('/auth/magic-link', { email }));
  const { token } = own.lastMailTo(email);

  const reply = await deleteAccount(owner, 'Our Family');
  expect(reply.headers.getSetCookie()[0]).toContain('Expires=Thu, 01 Jan 1970');

  for (const device of [owner, tablet])
    expect(outcome(await device.get('/me'))).toBe('401 signed_out');
  expect(outcome(await own.visitor.post('/auth/magic-link/verify', { token }))).toBe(
    '400 sign_in_invalid',
  );
  expect(must(await visitor.get('/palaces'))).toEqual([]);
  expect(outcome(await visitor.get(`/memories/${memory.id}/media?size=wall`))).toBe(
    '403 no_access',
  );
  expect(outcome(await visitor.post(`/invites/${code.token}/accept`))).toBe('410 invite_closed');
  expect(must(await elsewhere.owner.get(`/rooms/${elsewhere.room.id}/access`))).toEqual([]);

  const again = await own.signIn(email);
  expect(again.user).toMatchObject({ email, storageUsedBytes: 0 });
  expect(again.user.id).not.toBe(owner.user.id);
  expect(must(await again.get('/palaces'))).toEqual([]);
  expect(outcome(await again.get(`/palaces/${palace.id}`))).toBe('403 no_access');
  expect(must(await again.get('/legacy-plans'))).toEqual([]);
  const fresh = await again.createPalace();

  await own.restart();
  await own.skipAhead(0);
  expect(outcome(await again.get(`/palaces/${palace.id}`))).toBe('404 not_found');
  expect(must(await again.get('/palaces'))).toMatchObject([{ id: fresh.palace.id }]);
});

test.each([
  [['Zoë’s “Große” Huis'], ' zoe\u0308\'s  "GROSSE"huis ', '204'],
  [['Zoë’s Huis'], 'Zoe’s Huis', '400 invalid_input'],
  [['Zoë’s Huis'], 'Zoës Huis', '400 invalid_input'],
  [['Huis'], 'ADDRESS', '400 invalid_input'],
  [['Huis'], [], '400 invalid_input'],
  [['Huis', 'Tuin'], 'Huis', '400 invalid_input'],
  [['Huis', 'Tuin'], ['Huis', 'Huis'], '400 invalid_input'],
  [['Huis', 'Tuin'], ['tuin', 'huis'], '204'],
  [[], 'ADDRESS', '204'],
  [[], '', '400 invalid_input'],
])('owning %j, confirming with %j gives %s', async (names, typed, result) => {
  const user = await newUser(server);
  for (const name of names) await user.createPalace(name);
  const confirm = typed === 'ADDRESS' ? user.user.email.toUpperCase() : typed;
  expect(outcome(await deleteAccount(user, confirm))).toBe(result);
  const { body } = await user.get('/me');
  expect(body).toMatchObject(result === '204' ? { code: 'signed_out' } : user.user);
});

test('what a contributor leaves to the family stays whole, without their name', async () => {
  const { owner, room, bytes } = await newOwner(server);
  const user = await newUser(server);
  must(await user.patch('/me', { displayName: 'Ben' }));
  await letIn(owner, room, user, 'contributor');
  const { memory } = await contribute(user, room);
  await finishConversions(server);
  const hung = must(await owner.get(`/rooms/${room.id}/memories`));
  const { used } = await bytes();
  expect(must(await user.get('/me/deletion'))).toEqual({
    palaces: [],
    contributedMemories: 3,
    handedOnPalaces: 0,
  });

  must(await deleteAccount(user, user.user.email, { leaveToFamily: true }));
  await server.skipAhead(0);

  expect(must(await owner.get(`/rooms/${room.id}/memories`))).toEqual(
    hung.map(each => ({ ...each, authorId: null, authorName: '' })),
  );
  expect(await bytesOf(server, owner.user.id)).toEqual({ used, reserved: 0 });
  expect(outcome(await owner.get(`/memories/${memory.id}/media?size=original`))).toBe('200');
  must(await owner.patch(`/memories/${memory.id}`, { version: 2, title: 'Ours now' }));
});

test('the outlook counts what each palace holds', async () => {
  const [owner, relative] = [await newUser(server), await newUser(server)];
  const { palace } = await furnishFully(server, owner, relative);
  expect(must(await owner.get('/me/deletion'))).toEqual({
    palaces: [
      { id: palace.id, name: palace.name, memories: 6, people: 2, interviews: 1, visitors: 1 },
    ],
    contributedMemories: 0,
    handedOnPalaces: 0,
  });
});
