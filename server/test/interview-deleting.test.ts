import { expect, test } from 'vitest';

import { DAY_MS } from '../src/infra/clock';
import { must } from './client';
import { answerSound, interviewIn } from './interviewing';
import { finishConversions } from './recordings';
import { blobNames, newOwner, outcome, serverForTest } from './with-server';

const sound = await answerSound;

/** One answer, recorded twice, on a server of its own. */
async function recordedTwice() {
  const server = await serverForTest();
  const home = await newOwner(server);
  const interview = await interviewIn(home);
  const [first, second] = [await interview.record(0), await interview.record(0)];
  await finishConversions(server);
  return {
    ...home,
    ...interview,
    first,
    second,
    used: async () => (await home.bytes()).used,
    original: (id: string) => home.owner.get(`${interview.path}/recordings/${id}?size=original`),
    async wait(days: number) {
      await server.skipAhead(days * DAY_MS);
      // Sessions are renewed by use.
      must(await home.owner.get('/me'));
    },
    async expectNothingLeft() {
      await server.skipAhead(0);
      const { db } = server.running.services;
      for (const table of ['interviews', 'answers', 'takes', 'files'] as const)
        expect(await db.selectFrom(table).selectAll().execute()).toEqual([]);
      expect(await blobNames(server)).toEqual([]);
      expect(await home.bytes()).toEqual({ used: 0, reserved: 0 });
      expect(server.faults).toEqual([]);
    },
  };
}

test('a replaced or removed recording can be put back for 30 days', async () => {
  const { answer, first, second, used, wait, original } = await recordedTwice();
  await wait(29);
  expect(must(await answer(0, { voiceUploadId: first })).answers).toMatchObject([
    { recording: { id: first, status: 'ready' }, earlierRecordings: [{ id: second }] },
  ]);
  await wait(29);
  expect(await used()).toBe(2 * sound.length);
  expect(must(await answer(0, { voiceUploadId: null }))).toMatchObject({
    answeredCount: 0,
    answers: [{ recording: null, earlierRecordings: [{ id: first }, { id: second }] }],
  });
  await wait(2);
  expect((await original(first)).bytes).toEqual(sound);
  expect(outcome(await original(second))).toBe('404 not_found');
  expect(await used()).toBe(sound.length);
});

test('an unfinished interview waits 30 days after it is deleted', async () => {
  const { owner, path, id, second, answer, original, wait, ...rest } = await recordedTwice();
  must(await owner.delete(path));
  expect(outcome(await answer(1))).toBe('404 not_found');
  expect(must(await owner.get('/interviews'))).toEqual([]);
  await wait(29);
  must(await owner.delete(path));
  expect(must(await owner.get('/interviews?deleted=true'))).toMatchObject([{ id, daysLeft: 1 }]);
  must(await owner.post(`${path}/restore`));
  await wait(2);
  expect((await original(second)).bytes).toEqual(sound);

  must(await owner.delete(path));
  await wait(31);
  await rest.expectNothingLeft();
});

test('only a deleted interview can be erased', async () => {
  const { owner, path, expectNothingLeft } = await recordedTwice();
  expect(outcome(await owner.post(`${path}/erase`))).toBe('404 not_found');
  must(await owner.delete(path));
  must(await owner.post(`${path}/erase`));
  await expectNothingLeft();
});

test('a finished interview goes to the bin with its memory, and comes back with it', async () => {
  const { owner, path, second, finish, used, wait, expectNothingLeft } = await recordedTwice();
  const { id, mediaBytes } = must(await finish());
  const address = `/memories/${id}/answers/${second}?size=original`;
  must(await owner.delete(path));
  expect(await used()).toBe(sound.length);
  for (const hidden of [path, address])
    expect(outcome(await owner.get(hidden))).toBe('404 not_found');
  expect(outcome(await owner.post(`${path}/erase`))).toBe('404 not_found');

  await wait(29);
  must(await owner.post(`/deleted-memories/${id}/restore`));
  expect(await used()).toBe(mediaBytes + 2 * sound.length);
  await wait(2);
  expect(await used()).toBe(mediaBytes + sound.length);
  expect((await owner.get(address)).bytes).toEqual(sound);
  expect(must(await owner.get(path)).status).toBe('done');

  must(await owner.delete(`/memories/${id}`));
  await wait(31);
  await expectNothingLeft();
});

test('erasing the memory early takes the earlier recordings too', async () => {
  const { owner, finish, expectNothingLeft } = await recordedTwice();
  const { id } = must(await finish());
  must(await owner.delete(`/memories/${id}`));
  must(await owner.delete(`/deleted-memories/${id}`));
  await expectNothingLeft();
});
