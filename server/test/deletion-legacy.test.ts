import { expect, test } from 'vitest';

import { contribute, deleteAccount, everythingIn } from './belongings';
import { must } from './client';
import { confirm, handOver, savePlan, waitOut } from './handover';
import { finishConversions } from './recordings';
import { newUser } from './visitors';
import { bytesOf } from './with-server';
import { serverWithSmtp } from './with-smtp';

async function household() {
  const { server } = await serverWithSmtp();
  const [owner, verifier, heir] = [
    await newUser(server),
    await newUser(server),
    await newUser(server),
  ];
  const built = await owner.createPalace();
  const beginHandover = async () =>
    must(
      await confirm(
        verifier,
        must(await savePlan(owner, built.palace.id, verifier.user.email, [heir.user.email])),
      ),
    );
  return { server, owner, verifier, heir, beginHandover, ...built };
}

test('a palace that was handed on loses nothing when its former owner’s account goes', async () => {
  const { server, owner, heir, palace, room } = await household();
  await contribute(owner, room);
  await finishConversions(server);
  await handOver(server, owner, palace.id, [heir.user.email]);
  const inherited = async () => {
    const { blobs, files, rooms, palaces } = await everythingIn(server);
    return { blobs, files, rooms, palaces, bytes: await bytesOf(server, heir.user.id) };
  };
  const before = await inherited();
  const hung = must(await heir.get(`/rooms/${room.id}/memories`));
  expect(hung).toHaveLength(3);
  expect(must(await owner.get('/me/deletion'))).toEqual({
    palaces: [],
    contributedMemories: 0,
    handedOnPalaces: 1,
  });

  must(await deleteAccount(owner, owner.user.email));
  await server.skipAhead(0);

  expect(await inherited()).toEqual(before);
  expect(must(await heir.get(`/rooms/${room.id}/memories`))).toEqual(
    hung.map(each => ({ ...each, authorId: null, authorName: '' })),
  );
  expect(JSON.stringify(await everythingIn(server))).not.toContain(owner.user.id);
  expect(server.faults).toEqual([]);
});

test('a plan names addresses, so it outlasts the accounts of its verifier and its heir', async () => {
  const { server, verifier, heir, palace, beginHandover } = await household();
  await beginHandover();
  for (const each of [verifier, heir]) must(await deleteAccount(each, each.user.email));
  await waitOut(server);

  const returned = await newUser(server, heir.user.email);
  expect(returned.user.id).not.toBe(heir.user.id);
  expect(must(await returned.get('/palaces'))).toMatchObject([{ id: palace.id, role: 'owner' }]);
  expect(server.faults).toEqual([]);
});

test('an owner who deletes during the 30 days hands nothing on, however late the job runs', async () => {
  const { server, owner, heir, palace, beginHandover } = await household();
  await beginHandover();
  await server.running.jobs.chores.stop();
  must(await deleteAccount(owner, palace.name));
  await waitOut(server);
  expect(must(await heir.get('/palaces'))).toEqual([]);
});
