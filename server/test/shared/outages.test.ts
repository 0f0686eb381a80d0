import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';

import { expect, onTestFinished, test, vi } from 'vitest';

import { HOUR_MS } from '../../src/infra/clock';
import { must, tusHeaders } from '../client';
import { smallPhoto } from '../photos';
import { newOwner, outcome, serverForTest } from '../with-server';

const WAIT_LIMIT_MS = 3000;
const RECOVERY_MS = 60_000;

type Trouble = 'fails' | 'hangs';

/** A cable to the test's own database or store, which can be cut, or left to swallow what is sent. */
async function cableTo(address: string) {
  const url = new URL(address);
  const target = Number(url.port);
  const sockets = new Set<Socket>();
  let trouble: Trouble | undefined;
  const relay = createServer(near => {
    if (trouble === 'fails') return near.destroy();
    const far = connect(target, '127.0.0.1');
    for (const [from, to] of [
      [near, far],
      [far, near],
    ]) {
      sockets.add(from);
      from.on('data', bytes => trouble || to.write(bytes));
      from.on('error', () => {}).on('close', () => to.destroy());
    }
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  const cut = () => sockets.forEach(socket => socket.destroy());
  onTestFinished(() => {
    cut();
    relay.close();
  });
  url.port = String((relay.address() as AddressInfo).port);
  return {
    url: url.href,
    set(next?: Trouble) {
      trouble = next;
      if (trouble === 'fails') cut();
    },
  };
}

async function familyOnCables() {
  const server = await serverForTest();
  const built = await newOwner(server);
  const memory = await built.owner.hang(built.room);
  const shared = server.config.shared!;
  const database = await cableTo(shared.databaseUrl);
  const store = await cableTo(shared.s3.bucketUrl);
  await server.restart(async () => {
    Object.assign(shared, { databaseUrl: database.url, waitLimitMs: WAIT_LIMIT_MS });
    shared.s3.bucketUrl = store.url;
  });
  return { ...built, server, memory, database, store };
}

test.each([
  ['database', 'fails'],
  ['database', 'hangs'],
  ['store', 'fails'],
  ['store', 'hangs'],
] as const)('a %s that %s gives 503, and all works again afterwards', async (part, trouble) => {
  const { owner, room, palace, memory, server, bytes, ...cables } = await familyOnCables();
  const photo = await smallPhoto();
  const uploadId = await vi.waitFor(() => owner.upload(palace.id, photo), RECOVERY_MS);
  const { uploadUrl } = must(await owner.intend(palace.id, photo.length));
  const send = () => owner.send('PATCH', uploadUrl, photo, tusHeaders());
  const hang = () => owner.post('/memories', { roomId: room.id, uploadId });
  const look = () => owner.get(`/memories/${memory.id}/media?size=original`);

  cables[part].set(trouble);
  for (const reply of await Promise.all([hang(), look(), send()])) {
    expect(outcome(reply)).toBe('503 busy');
    expect(reply.headers.get('retry-after')).toBe('5');
  }
  expect(server.faults.join()).toContain(`The ${part} at`);
  expect(server.faults.join()).not.toMatch(/test-secret|test-key/);

  cables[part].set();
  for (const step of [hang, send]) await vi.waitFor(async () => must(await step()), RECOVERY_MS);
  await vi.waitFor(async () => expect((await look()).bytes).toEqual(photo), RECOVERY_MS);
  expect((await bytes()).used).toBe(2 * photo.length);
});

test('an export waits for a store that is away, and calls no file damaged', async () => {
  const { owner, server, store } = await familyOnCables();
  store.set('fails');
  const { id } = must(await owner.post('/export-jobs'));
  await server.running.jobs.exports.runDue();
  expect(must(await owner.get(`/export-jobs/${id}`)).status).toBe('queued');
  store.set();
  await vi.waitFor(async () => {
    await server.skipAhead(HOUR_MS);
    const job = must(await owner.get(`/export-jobs/${id}`));
    expect(job).toMatchObject({ status: 'ready', damagedCount: 0 });
  }, RECOVERY_MS);
});
