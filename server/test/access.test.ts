import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import { createApp } from '../src/http/app';
import { client, must } from './client';
import { finishConversions, voice } from './recordings';
import { ROWS } from './route-rows';
import { type Call, furnished } from './route-rows/home';
import { newOwner, outcome, serverForFile } from './with-server';

const server = await serverForFile();

const PUBLIC = ROWS.flatMap(rows => rows.public ?? []);
const OWN: Record<string, Call> = Object.assign({}, ...ROWS.map(rows => rows.own));
const OWNED: Record<string, Call> = Object.assign({}, ...ROWS.map(rows => rows.owned));

test('every route has a row in these tables', async () => {
  const app = createApp(server.running.services);
  const routes: string[] = [];
  app.addHook('onRoute', ({ method, url }) => {
    // Fastify adds a HEAD twin to each GET, with the same hooks and handler.
    if (method === 'HEAD' && routes.includes(`GET ${url}`)) return;
    routes.push(...[method].flat().map(verb => `${verb} ${url}`));
  });
  await app.ready();
  await app.close();
  expect(routes.sort()).toEqual([...PUBLIC, ...Object.keys({ ...OWN, ...OWNED })].sort());
});

describe.each(Object.entries({ ...OWN, ...OWNED }))('%s', (route, call) => {
  const [method] = route.split(' ');
  const refusal = (status: number, code: string) =>
    method === 'HEAD' ? `${status}` : `${status} ${code}`;

  test('gives nothing to others, and serves the owner', async () => {
    const home = await furnished(server);
    const { owner, memory, bytes } = home;
    if (route.endsWith('/voice')) {
      const voiceUploadId = await owner.upload(memory.palaceId, await voice());
      must(await owner.patch(`/memories/${memory.id}`, { version: 1, voiceUploadId }));
      await finishConversions(server);
    }
    const request = await call(home);
    const state = async () => [
      must(await owner.get('/palaces')),
      must(await owner.get('/me')),
      must(await owner.get(`/memories/${memory.id}`)),
      await bytes(),
    ];
    const before = await state();

    for (const nobody of [server.visitor, client(server.url, 'made-up')]) {
      expect(outcome(await nobody.send(method, ...request))).toBe(refusal(401, 'signed_out'));
    }
    const { owner: stranger } = await newOwner(server);
    const reply = await stranger.send(method, ...request);
    if (route in OWNED) expect(outcome(reply)).toBe(refusal(403, 'no_access'));
    for (const id of [home.palace.id, owner.user.id])
      expect(reply.bytes.toString()).not.toContain(id);
    expect(await state()).toEqual(before);

    expect((await owner.send(method, ...request)).status).toBeLessThan(300);
  });
});

test('ids from another palace are refused wherever they can be sent', async () => {
  const [ours, theirs] = [await furnished(server), await furnished(server)];
  const hang = async (fields: object) =>
    outcome(
      await ours.owner.post('/memories', {
        roomId: ours.room.id,
        uploadId: ours.uploadId,
        ...fields,
      }),
    );
  expect(await hang({ uploadId: theirs.uploadId })).toBe('403 no_access');
  expect(await hang({ roomId: theirs.room.id })).toBe('403 no_access');
  expect(await hang({ id: theirs.memory.id })).toBe('403 no_access');
  expect(await hang({ roomId: (await ours.owner.createPalace('Second')).room.id })).toBe(
    '403 not_allowed',
  );
  expect(await hang({ uploadId: randomUUID() })).toBe('404 not_found');
});

test('a cached picture is checked again, in every size', async () => {
  const { owner, memory } = await furnished(server);
  const stranger = await server.signIn();
  for (const size of ['wall', 'near', 'full', 'original']) {
    const path = `/memories/${memory.id}/media?size=${size}`;
    const cached = { 'if-none-match': (await owner.get(path)).headers.get('etag')! };
    expect(outcome(await owner.get(path, cached))).toBe('304');
    expect(outcome(await stranger.get(path, cached))).toBe('403 no_access');
    expect(outcome(await server.visitor.get(path, cached))).toBe('401 signed_out');
  }
});
