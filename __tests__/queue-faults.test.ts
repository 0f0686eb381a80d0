import { readdir } from 'node:fs/promises';
import { setTimeout as pause } from 'node:timers/promises';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { QUOTA_BYTES } from '@palace/domain';
import fc from 'fast-check';
import BlobUtil from 'react-native-blob-util';

import { queryClient } from '@/lib/api/query-client';
import { queueChange, queueDeletion, queueMemories, retryHeld, sendNow } from '@/lib/queue/actions';
import { shownAs } from '@/lib/queue/overlay';
import { openJournal, startQueue, stopQueue } from '@/lib/queue/session';
import { batchOf, queueStore } from '@/lib/queue/store';
import { openFile } from '@/platform/locker';
import { connection, keepAddress, keepToken } from '@/platform/server';

import { startFaultSwitch } from '../server/test/fault-switch';
import { quarters } from '../server/test/photos';
import { jobs } from './support/queue';
import { newOwner, server } from './support/server';

let faults;

beforeAll(async () => {
  await server.start();
  faults = await startFaultSwitch(server.address);
  await keepAddress(faults.url);
});

afterAll(async () => {
  stopQueue();
  queryClient.clear();
  await faults.close();
  await server.stop();
});

async function signIn({ token, palace }) {
  stopQueue();
  await keepToken(token);
  startQueue(palace.ownerId);
  await openJournal().loaded;
}

/** Without the waits between tries, and signing in again whenever the session is lost. */
async function runUntil(owner, isDone) {
  while (!isDone()) {
    if (!(await connection()).headers) await signIn(owner);
    sendNow();
    await pause(5);
  }
}

const isAtRest = () => jobs().every(job => job.problem);
const lockedFiles = async () =>
  (await readdir(BlobUtil.fs.dirs.DocumentDir)).filter(name => name.startsWith('waiting-'));

async function photoOf(width) {
  const { uri, fileSize } = await server.photo(await quarters(width, 50).jpeg().toBuffer());
  return { kind: 'photo', name: 'scan.jpg', uri, bytes: fileSize };
}

const newMemory = ({ palace, room }, file, details = {}) => ({
  palaceId: palace.id,
  roomId: room.id,
  file,
  details,
  batchId: 'box',
});

/** Nothing is reserved if all that is not used can be. */
async function expectQuota({ api, palace }, usedBytes) {
  expect((await api('GET', '/me')).storageUsedBytes).toBe(usedBytes);
  const intent = { palaceId: palace.id, type: 'video', fileName: 'rest.mp4' };
  const half = QUOTA_BYTES.free / 2;
  for (const bytes of [half, half - usedBytes])
    await api('POST', '/media/upload-intent', { ...intent, bytes });
}

const FAULTS = ['latency', 401, 403, 413, 500, 503, 'network', 'lost reply', 'lost reply'];
const anyFaults = fc.array(fc.option(fc.constantFrom(...FAULTS), { freq: 2, nil: undefined }), {
  minLength: 20,
  maxLength: 50,
});
const anyDeeds = fc.array(
  fc.record({
    deed: fc.constantFrom('hang', 'hang', 'retitle', 'turn', 'replace', 'delete', 'restart'),
    which: fc.nat(),
    afterRequests: fc.nat(7),
  }),
  { minLength: 4, maxLength: 9 },
);

test('whatever goes wrong, each memory hangs once or is held with its reason, and the quota is right', async () => {
  async function play(deeds, script) {
    const owner = await newOwner();
    const onWall = () => owner.api('GET', `/rooms/${owner.room.id}/memories`);
    await signIn(owner);
    let requests = 0;
    faults.choose = () => {
      const fault = script[requests++];
      // A server that refuses to take bytes back keeps them, and no app can mend that.
      const isGivingBack = jobs().some(job => job.spent.length > 0);
      return isGivingBack && [403, 413].includes(fault) ? 'network' : fault;
    };

    const wanted = new Map();
    for (const [step, { deed, which, afterRequests }] of deeds.entries()) {
      const ids = [...wanted.keys()];
      const id = ids[which % ids.length];
      const title = `Step ${step}`;
      const file = await photoOf(60 + step);
      const picture = { width: 60 + step, height: 50, mediaBytes: file.bytes };
      if (deed === 'restart') {
        await signIn(owner);
      } else if (deed === 'hang' || !id) {
        const [newId] = await queueMemories([newMemory(owner, file, { title })]);
        wanted.set(newId, { id: newId, title, ...picture });
      } else {
        const job = queueStore.getState().jobs[id];
        const isWaiting = job && job.kind !== 'release';
        const seen = isWaiting ? shownAs(job) : await owner.api('GET', `/memories/${id}`);
        const { width, height } = wanted.get(id);
        const [change, effect] = {
          retitle: [{ details: { title } }, { title }],
          turn: [{ degrees: 90 }, { width: height, height: width }],
          replace: [{ file }, picture],
          delete: [],
        }[deed];
        await (change ? queueChange(seen, { details: {}, ...change }) : queueDeletion(seen));
        if (change) Object.assign(wanted.get(id), effect);
        else wanted.delete(id);
      }
      const until = requests + afterRequests;
      await runUntil(owner, () => requests >= until || isAtRest());
    }

    await runUntil(owner, isAtRest);
    const hungIds = (await onWall()).map(({ id }) => id);
    for (const job of jobs()) {
      expect(['not_allowed', 'quota_exceeded', 'file_too_large']).toContain(job.problem);
      if (job.file) expect(await openFile(job.file)).toBeDefined();
    }
    expect([...hungIds, ...jobs().map(({ id }) => id)]).toEqual(
      expect.arrayContaining([...wanted.keys()]),
    );

    faults.clear();
    await retryHeld();
    await runUntil(owner, isAtRest);
    expect(jobs()).toEqual([]);
    const byId = (a, b) => a.id.localeCompare(b.id);
    const hung = await onWall();
    expect(hung.sort(byId)).toMatchObject([...wanted.values()].sort(byId));
    expect(await lockedFiles()).toEqual([]);
    await expectQuota(
      owner,
      hung.reduce((bytes, memory) => bytes + memory.mediaBytes, 0),
    );
  }
  await fc.assert(fc.asyncProperty(anyDeeds, anyFaults, play), {
    seed: 1962,
    numRuns: 25,
    endOnFailure: true,
  });
});

test('a batch hangs in order past a bad file, writes no list, and is remembered after a restart', async () => {
  const owner = await newOwner();
  await signIn(owner);
  const photo = await photoOf(60);
  const letter = await server.photo(Buffer.from('This is a letter, not a photo.'));
  const files = Array(12)
    .fill(photo)
    .with(3, { ...photo, uri: letter.uri, bytes: letter.fileSize });
  const writing = jest.spyOn(AsyncStorage, 'setItem');
  const ids = await queueMemories(files.map(file => newMemory(owner, file)));
  await runUntil(owner, isAtRest);
  const good = ids.filter((_, index) => index !== 3);

  const hung = await owner.api('GET', `/rooms/${owner.room.id}/memories`);
  expect(hung.map(({ id }) => id)).toEqual(good);
  for (const [, text] of writing.mock.calls)
    expect(ids.filter(id => text.includes(id)).length).toBeLessThan(2);
  writing.mockRestore();

  await signIn(owner);
  const batch = batchOf(queueStore.getState(), 'box');
  expect(batch).toMatchObject({ count: 12, held: [{ id: ids[3], problem: 'file_unsupported' }] });
  expect(batch.hung.map(({ id }) => id)).toEqual(good);
});

test('what waits is sent for nobody else, even under their session', async () => {
  const [owner, other] = [await newOwner(), await newOwner()];
  await signIn(owner);
  await keepToken(other.token);
  faults.passed.length = 0;
  await queueMemories([newMemory(owner, await photoOf(60))]);
  await runUntil(other, () => queueStore.getState().isStalled);
  await signIn(other);
  expect(jobs()).toEqual([]);
  expect(faults.passed.filter(({ method }) => method !== 'GET')).toEqual([]);

  await signIn(owner);
  await runUntil(owner, isAtRest);
  expect(await owner.api('GET', `/rooms/${owner.room.id}/memories`)).toHaveLength(1);
});

test('a busy server is left alone for as long as it asks', async () => {
  const owner = await newOwner();
  await signIn(owner);
  const times = [];
  faults.choose = ({ url }) => (url === '/me' && times.push(Date.now()) === 1 ? 503 : undefined);
  await queueMemories([newMemory(owner, await photoOf(60))]);
  while (!isAtRest()) await pause(20);
  expect(times[1] - times[0]).toBeGreaterThanOrEqual(990);
});
