import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import { Addresses } from '../src/http/addresses';
import { createApp } from '../src/http/app';
import { client, must, tusHeaders } from './client';
import { smallPhoto } from './photos';
import { finishConversions, voice } from './recordings';
import { newOwner, outcome, serverForFile } from './with-server';

const server = await serverForFile();
const photo = await smallPhoto();

async function furnished() {
  const home = await newOwner(server);
  const { owner, palace, room } = home;
  const deleted = await owner.hang(room);
  must(await owner.delete(`/memories/${deleted.id}`));
  return {
    ...home,
    deleted,
    neighbour: await owner.hang(room, { title: 'Oma' }),
    memory: await owner.hang(room, { inCorridor: true }),
    spareWing: must(await owner.post('/wings', { palaceId: palace.id, theme: 'home' })),
    spareRoom: must(await owner.post('/rooms', { wingId: room.wingId, title: 'Spare' })),
    uploadId: await owner.upload(palace.id, photo),
    openUrl: must(await owner.intend(palace.id, photo.length)).uploadUrl,
  };
}
type Home = Awaited<ReturnType<typeof furnished>>;
type Call = (home: Home) => [path: string, body?: object, headers?: Record<string, string>];

const PUBLIC = [
  'GET /',
  'GET /app',
  'GET /app/*',
  'GET /health',
  'POST /auth/magic-link',
  'POST /auth/magic-link/verify',
  'POST /auth/sign-out',
];

/** These name nothing of anyone else's, so all who are signed in may call them. */
const OWN: Record<string, Call> = {
  'GET /me': () => ['/me'],
  'PATCH /me': () => ['/me', { displayName: 'Someone' }],
  'GET /palaces': () => ['/palaces'],
  'POST /palaces': () => ['/palaces', { name: 'Another', theme: 'craft' }],
  'GET /deleted-memories': () => ['/deleted-memories'],
  'POST /memories/search': () => ['/memories/search', { query: 'Oma' }],
  'GET /billing': () => ['/billing'],
  'POST /billing/receipts': () => ['/billing/receipts', { store: 'local', plan: 'keeper' }],
};

const OWNED: Record<string, Call> = {
  'GET /palaces/:id': h => [`/palaces/${h.palace.id}`],
  'PATCH /palaces/:id': h => [`/palaces/${h.palace.id}`, { name: 'Mine' }],
  'POST /wings': h => ['/wings', { palaceId: h.palace.id, theme: 'craft' }],
  'PATCH /wings/:id': h => [`/wings/${h.wing.id}`, { title: 'Mine' }],
  'DELETE /wings/:id': h => [`/wings/${h.spareWing.id}`],
  'POST /rooms': h => ['/rooms', { wingId: h.wing.id, title: 'Mine' }],
  'GET /rooms/:id': h => [`/rooms/${h.room.id}`],
  'PATCH /rooms/:id': h => [`/rooms/${h.room.id}`, { title: 'Mine' }],
  'DELETE /rooms/:id': h => [`/rooms/${h.spareRoom.id}`],
  'GET /rooms/:id/memories': h => [`/rooms/${h.corridor.id}/memories`],
  'POST /memories': h => ['/memories', { roomId: h.room.id, uploadId: h.uploadId }],
  'GET /memories/:id': h => [`/memories/${h.memory.id}`],
  'PATCH /memories/:id': h => [`/memories/${h.memory.id}`, { version: 1, title: 'Mine' }],
  'DELETE /memories/:id': h => [`/memories/${h.memory.id}`],
  'GET /memories/:id/media': h => [`/memories/${h.memory.id}/media?size=wall`],
  'GET /memories/:id/voice': h => [`/memories/${h.memory.id}/voice`],
  'POST /memories/move': h => [
    '/memories/move',
    { memoryIds: [h.memory.id], roomId: h.spareRoom.id },
  ],
  'POST /memories/swap': h => ['/memories/swap', { memoryIds: [h.memory.id, h.neighbour.id] }],
  'POST /memories/form': h => ['/memories/form', { memoryIds: [h.memory.id], displayForm: 'orb' }],
  'GET /memories/:id/bin-overflow': h => [`/memories/${h.memory.id}/bin-overflow`],
  'GET /deleted-memories/:id/picture': h => [`/deleted-memories/${h.deleted.id}/picture`],
  'POST /deleted-memories/:id/restore': h => [`/deleted-memories/${h.deleted.id}/restore`],
  'DELETE /deleted-memories/:id': h => [`/deleted-memories/${h.deleted.id}`],
  'POST /media/upload-intent': h => [
    '/media/upload-intent',
    { palaceId: h.palace.id, type: 'photo', bytes: 9, fileName: 'a.jpg' },
  ],
  'HEAD /media/uploads/:id': h => [h.openUrl, undefined, tusHeaders()],
  'PATCH /media/uploads/:id': h => [h.openUrl, photo, tusHeaders()],
  'DELETE /media/uploads/:id': h => [h.openUrl, undefined, { 'tus-resumable': '1.0.0' }],
};

test('every route has a row in these tables', async () => {
  const app = createApp(server.running.services, new Addresses());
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
    const home = await furnished();
    const { owner, memory, bytes } = home;
    if (route.endsWith('/voice')) {
      const voiceUploadId = await owner.upload(memory.palaceId, await voice());
      must(await owner.patch(`/memories/${memory.id}`, { version: 1, voiceUploadId }));
      await finishConversions(server);
    }
    const state = async () => [
      must(await owner.get('/palaces')),
      must(await owner.get('/me')),
      must(await owner.get(`/memories/${memory.id}`)),
      await bytes(),
    ];
    const before = await state();

    for (const nobody of [server.visitor, client(server.url, 'made-up')]) {
      expect(outcome(await nobody.send(method, ...call(home)))).toBe(refusal(401, 'signed_out'));
    }
    const { owner: stranger } = await newOwner(server);
    const reply = await stranger.send(method, ...call(home));
    if (route in OWNED) expect(outcome(reply)).toBe(refusal(403, 'no_access'));
    for (const id of [home.palace.id, owner.user.id])
      expect(reply.bytes.toString()).not.toContain(id);
    expect(await state()).toEqual(before);

    expect((await owner.send(method, ...call(home))).status).toBeLessThan(300);
  });
});

test('ids from another palace are refused wherever they can be sent', async () => {
  const [ours, theirs] = [await furnished(), await furnished()];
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
  const { owner, memory } = await furnished();
  const stranger = await server.signIn();
  for (const size of ['wall', 'near', 'full', 'original']) {
    const path = `/memories/${memory.id}/media?size=${size}`;
    const cached = { 'if-none-match': (await owner.get(path)).headers.get('etag')! };
    expect(outcome(await owner.get(path, cached))).toBe('304');
    expect(outcome(await stranger.get(path, cached))).toBe('403 no_access');
    expect(outcome(await server.visitor.get(path, cached))).toBe('401 signed_out');
  }
});
