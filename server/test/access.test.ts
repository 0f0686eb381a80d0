import { describe, expect, test } from 'vitest';

import { createApp } from '../src/http/app';
import { client, must } from './client';
import { finishConversions, voice } from './recordings';
import { ROWS } from './route-rows';
import { type Call, furnished, type Home, stateOf, thingsBy } from './route-rows/home';
import { letIn, type Someone } from './visitors';
import { outcome, serverForFile } from './with-server';

const server = await serverForFile();

const EVERYONE = ['stranger', 'revoked', 'pending', 'viewer', 'contributor', 'owner'] as const;
type Who = (typeof EVERYONE)[number];

/** Who is served, for each kind of row, when the memories and uploads are the owner's. */
const SERVED = {
  own: EVERYONE,
  owned: ['owner'],
  seen: ['viewer', 'contributor', 'owner'],
  adding: ['contributor', 'owner'],
  hung: ['owner'],
  visiting: ['viewer', 'contributor'],
  invited: ['pending'],
  verifying: ['stranger'],
  personal: ['owner'],
} satisfies Record<string, readonly Who[]>;
type Kind = keyof typeof SERVED;

const TABLE = (Object.keys(SERVED) as Kind[]).flatMap(kind =>
  ROWS.flatMap(rows =>
    Object.entries<Call>(rows[kind] ?? {}).map(([route, call]) => ({ route, kind, call })),
  ),
);

function refusalsFor(who: Who, kind: Kind, route: string): string[] {
  if (kind === 'verifying' || kind === 'personal') return ['404 not_found'];
  if (kind === 'invited') return [who === 'owner' ? '400 invite_self' : '403 invite_other_address'];
  const isOutside = ['stranger', 'revoked', 'pending'].includes(who);
  // On `no_access` the app hides a room, so a visitor gets it only for the closed wing.
  if (isOutside || route === 'DELETE /wings/:id') return ['403 no_access'];
  return ['403 not_allowed', '404 not_found'];
}

test('every route has one row in the table', async () => {
  const app = createApp(server.running.services);
  const routes: string[] = [];
  app.addHook('onRoute', ({ method, url }) => {
    // Fastify adds a HEAD twin to each GET, with the same hooks and handler.
    if (method === 'HEAD' && routes.includes(`GET ${url}`)) return;
    routes.push(...[method].flat().map(verb => `${verb} ${url}`));
  });
  await app.ready();
  await app.close();
  const untried = ROWS.flatMap(each => [...(each.public ?? []), ...(each.proven ?? [])]);
  const rows = [...untried, ...TABLE.map(row => row.route)];
  expect(routes.sort()).toEqual(rows.sort());
});

describe.each(TABLE)('$route', ({ route, kind, call }) => {
  const [method] = route.split(' ');
  const served: readonly Who[] = SERVED[kind];
  const told = (refusal: string) => (method === 'HEAD' ? refusal.split(' ')[0] : refusal);

  async function prepare(home: Home) {
    const request = await call(home);
    const send = (caller: Pick<Someone, 'send'>) => caller.send(method, ...request);
    const refuses = async (caller: Pick<Someone, 'send'>, refusals: string[], who: string) =>
      expect(refusals.map(told), who).toContain(outcome(await send(caller)));
    return { send, refuses };
  }

  test(`serves ${served.join(', ')}, and nobody else`, async () => {
    const home = await furnished(server);
    const { owner, memory } = home;
    const callers = { ...home.others, owner };
    if (route === 'GET /memories/:id/voice') {
      const voiceUploadId = await owner.upload(memory.palaceId, await voice());
      must(await owner.patch(`/memories/${memory.id}`, { version: 1, voiceUploadId }));
      await finishConversions(server);
    }
    const { send, refuses } = await prepare(home);
    const before = await stateOf(home);

    for (const nobody of [server.visitor, client(server.url, 'made-up')])
      await refuses(nobody, ['401 signed_out'], 'signed out');
    for (const who of EVERYONE.filter(each => !served.includes(each)))
      await refuses(callers[who], refusalsFor(who, kind, route), who);
    expect(await stateOf(home)).toEqual(before);

    for (const who of served) {
      const reply = await send(callers[who]);
      expect(reply.status, who).toBeLessThan(300);
      if (who === 'stranger' || who === 'revoked')
        for (const id of [home.palace.id, owner.user.id])
          expect(reply.bytes.toString(), who).not.toContain(id);
    }

    if (kind !== 'hung') return;
    const { contributor } = home.others;
    const ofTheirs = async () => prepare({ ...home, ...(await thingsBy(contributor, home.room)) });
    expect((await (await ofTheirs()).send(contributor)).status, 'author').toBeLessThan(300);

    const theirs = await ofTheirs();
    const records = [];
    for (const room of [home.room, home.spareRoom])
      records.push(await letIn(owner, room, contributor, 'viewer'));
    await theirs.refuses(contributor, refusalsFor('viewer', kind, route), 'author, now a viewer');
    for (const { id } of records) must(await owner.delete(`/access/${id}`));
    // Their uploads are gone by now.
    await theirs.refuses(contributor, ['403 no_access', '404 not_found'], 'author, revoked');
  });
});

test('a cached picture is checked again, in every size', async () => {
  const { owner, memory, others } = await furnished(server);
  for (const size of ['wall', 'near', 'full', 'original']) {
    const path = `/memories/${memory.id}/media?size=${size}`;
    const cached = { 'if-none-match': (await owner.get(path)).headers.get('etag')! };
    expect(outcome(await owner.get(path, cached))).toBe('304');
    expect(outcome(await others.revoked.get(path, cached))).toBe('403 no_access');
    expect(outcome(await server.visitor.get(path, cached))).toBe('401 signed_out');
  }
});
