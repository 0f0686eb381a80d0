import { expect, test } from 'vitest';

import { DAY_MS } from '../src/infra/clock';
import { must } from './client';
import { quarters } from './photos';
import { letIn, newUser } from './visitors';
import { blobNames, newOwner, outcome, serverForTest } from './with-server';

const [young, old] = await Promise.all([60, 90].map(side => quarters(side, 80).png().toBuffer()));

async function annaWithTwoPortraits() {
  const server = await serverForTest();
  const home = await newOwner(server);
  const { owner, palace } = home;
  const earlierId = await owner.upload(palace.id, young);
  const anna = must(
    await owner.post('/people', { palaceId: palace.id, name: 'Anna', portraitUploadId: earlierId }),
  );
  const shown = (await owner.get(anna.portraitPath)).bytes;
  const laterId = await owner.upload(palace.id, old);
  must(await owner.patch(`/people/${anna.id}`, { portraitUploadId: laterId }));
  const bin = async () => must(await owner.get('/deleted-memories'));
  return { ...home, server, anna, shown, earlierId, laterId, bin };
}

test('a replaced portrait waits in the bin, for the owner alone, and swaps back', async () => {
  const { server, owner, room, anna, shown, earlierId, laterId, bin, bytes } =
    await annaWithTwoPortraits();
  const path = `/deleted-memories/${earlierId}`;
  expect(await bin()).toMatchObject([
    { id: earlierId, kind: 'portrait', title: 'Anna', daysLeft: 30 },
  ]);
  expect((await owner.get(`${path}/picture`)).bytes).toEqual(shown);
  expect(await bytes()).toEqual({ used: old.length, reserved: 0 });

  const contributor = await newUser(server);
  await letIn(owner, room, contributor, 'contributor');
  expect(must(await contributor.get('/deleted-memories'))).toEqual([]);
  for (const call of [contributor.get(`${path}/picture`), contributor.post(`${path}/restore`)])
    expect(outcome(await call)).toBe('404 not_found');

  expect(must(await owner.post(`${path}/restore`))).toEqual(anna);
  expect(await bin()).toMatchObject([{ id: laterId }]);
  expect(await bytes()).toEqual({ used: young.length, reserved: 0 });
  await server.skipAhead(31 * DAY_MS);
  expect(await bin()).toEqual([]);
  expect((await owner.get(anna.portraitPath)).bytes).toEqual(shown);
});

test.each(['expire', 'go with the person'])('removed portraits %s, files and all', async end => {
  const { server, owner, anna, bin, bytes } = await annaWithTwoPortraits();
  must(await owner.patch(`/people/${anna.id}`, { portraitUploadId: null }));
  expect(await bin()).toHaveLength(2);
  if (end !== 'expire') must(await owner.delete(`/people/${anna.id}`));
  await server.skipAhead(end === 'expire' ? 30 * DAY_MS : 0);
  expect(await bin()).toEqual([]);
  expect(await blobNames(server)).toEqual([]);
  expect(await bytes()).toEqual({ used: 0, reserved: 0 });
  expect(server.faults).toEqual([]);
});
