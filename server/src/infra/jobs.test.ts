import { expect, onTestFinished, test, vi } from 'vitest';

import { openSqlite } from './sqlite';
import { type JobHandler, JobRunner, queueJob } from './jobs';

async function jobTable() {
  const db = await openSqlite(':memory:');
  onTestFinished(() => db.destroy());
  const clock = { now: 1000 };
  const terminal = { say: vi.fn(), fault: vi.fn() };
  return {
    clock,
    terminal,
    queue: (subject: string, runAt = clock.now) => queueJob(db, 'erase-blob', subject, runAt),
    rows: () => db.selectFrom('jobs').selectAll().execute(),
    runner: (handler: JobHandler) =>
      new JobRunner({ db, terminal, now: () => clock.now }, { 'erase-blob': handler } as any),
  };
}

test('two runners do each due job once, and leave later ones', async () => {
  const { queue, runner, rows } = await jobTable();
  const subjects = Array.from({ length: 20 }, (_, index) => `job${index}`);
  for (const subject of [...subjects, ...subjects]) await queue(subject);
  await queue('later', 2000);
  const done: string[] = [];
  await Promise.all(
    [1, 2].map(() =>
      runner(async subject => {
        done.push(subject);
      }).runDue(),
    ),
  );
  expect(done.sort()).toEqual(subjects.sort());
  expect(await rows()).toMatchObject([{ subject: 'later' }]);
});

test('a failed job is logged and tried again, later each time', async () => {
  const { queue, runner, rows, clock, terminal } = await jobTable();
  await queue('flaky');
  const failing = runner(() => Promise.reject(new Error('The disk is away')));
  for (const waitMs of [5000, 10_000, 20_000]) {
    await failing.runDue();
    expect(await rows()).toMatchObject([{ runAt: clock.now + waitMs }]);
    clock.now += waitMs;
  }
  expect(terminal.fault).toHaveBeenCalledTimes(3);
  await runner(async () => {}).runDue();
  expect(await rows()).toEqual([]);
});

test('a stalled runner loses its job within a minute, and can’t undo the next one’s result', async () => {
  const { queue, runner, rows, clock } = await jobTable();
  await queue('orphan');
  let wake: (() => void) | undefined;
  const stalled = runner(() => new Promise<void>(resolve => (wake = resolve))).runDue();
  await vi.waitUntil(() => wake, { timeout: 60_000 });

  const takeOver = vi.fn(async () => 9e9);
  await runner(takeOver).runDue();
  expect(takeOver).not.toHaveBeenCalled();
  clock.now += 30_000;
  await runner(takeOver).runDue();
  wake!();
  await stalled;
  expect(await rows()).toMatchObject([{ runAt: 9e9, lease: null }]);
});
