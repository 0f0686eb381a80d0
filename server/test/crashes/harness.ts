import assert from 'node:assert/strict';
import { mkdir, mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';

import fc from 'fast-check';

import { accountFor } from '../../src/account/users';
import { beginSession } from '../../src/auth/sessions';
import { MINUTE_MS } from '../../src/infra/clock';
import { readConfig } from '../../src/infra/config';
import { openStores } from '../../src/infra/stores';
import type { Services } from '../../src/services';
import { runCommand } from '../run-command';
import { startSmtp } from '../smtp';
import { newStorage } from '../storage';
import { audit } from './audit';
import { type Household, leave, liveIn, type Person } from './households';

const SETTLE_LIMIT_MS = 100_000;
/** These households stay to the end. */
const KEEP_EVERY = 10;

function seeded(seed: number) {
  const numbers = fc.sample(fc.noBias(fc.nat(999_999)), { seed, numRuns: 100_000 });
  let next = 0;
  return () => numbers[next++ % numbers.length] / 1e6;
}

async function newPerson(services: Services, email: string): Promise<Person> {
  const { id } = await accountFor(services, email, 'en');
  return { id, email, token: await beginSession(services, id) };
}

/** Stands for the time that a dead server's leases, and each handover's 30 days, take to run out. */
async function letTimePass({ db }: Services) {
  const now = Date.now();
  const ended = { disputeEndsAt: now, warnedAt: now, watchedAt: now };
  await db.updateTable('legacyPlans').set(ended).where('status', '=', 'confirmed').execute();
  await db
    .updateTable('jobs')
    .set({ runAt: now, lease: null })
    .where(eb => eb('lease', 'is not', null).or('kind', '=', 'hand-over'))
    .execute();
}

async function assertSettled({ db }: Services) {
  const waiting = db
    .selectFrom('jobs')
    .select('kind')
    .where('kind', 'not like', 'sweep-%')
    .where('runAt', '<', Date.now() + 10 * MINUTE_MS);
  for (const until = Date.now() + SETTLE_LIMIT_MS; await waiting.executeTakeFirst(); ) {
    assert.ok(Date.now() < until, `Jobs are stuck: ${JSON.stringify(await waiting.execute())}`);
    await pause(100);
  }
  const unfinished = [
    db.selectFrom('erasures').select('id'),
    db.selectFrom('exportJobs').select('id').where('status', '!=', 'ready'),
    db.selectFrom('legacyPlans').select('id').where('status', '=', 'confirmed'),
    db
      .selectFrom('memories')
      .select('id')
      .where(eb => eb('mediaStatus', '!=', 'ready').or('voiceStatus', '!=', 'ready')),
  ];
  for (const query of unfinished) assert.deepEqual(await query.execute(), [], query.compile().sql);
}

/**
 * Each round a new household hangs, converts, exports and erases, the one before is handed over and
 * an earlier one deletes its account, until SIGKILL. The seed fixes the choices, but not the timing.
 */
export async function crashRepeatedly(rounds: number, seed: number, say = (_line: string) => {}) {
  const folder = await mkdtemp(join(tmpdir(), 'palace-crashes-'));
  const scratch = join(folder, 'tmp');
  await mkdir(scratch);
  const smtp = await startSmtp();
  const { PATH, FFMPEG_PATH } = process.env;
  const env = { PATH, FFMPEG_PATH, TMPDIR: scratch, PORT: '0', SMTP_URL: smtp.url };
  Object.assign(env, await newStorage(folder));
  const config = readConfig(env, '');
  const [random, timing] = [seeded(seed), seeded(seed + 1)];
  const households: Household[] = [];
  const tally = { acknowledged: 0, swept: 0, killedDuring: {} as Record<string, number> };
  let server: ReturnType<typeof runCommand> | undefined;

  async function withStores<Result>(work: (services: Services) => Promise<Result>) {
    const stores = await openStores(config);
    const services = { ...stores, config, now: Date.now } as unknown as Services;
    return work(services).finally(() => stores.db.destroy());
  }

  async function start() {
    await withStores(letTimePass);
    server = runCommand([], env);
    return server.printed(/http:\/\/localhost:\d+/);
  }

  async function crashOnce(round: number) {
    const home: Household = await withStores(async services => ({
      owner: await newPerson(services, `owner${round}@example.org`),
      heir: await newPerson(services, `heir${round}@example.org`),
      fate: 'kept' as const,
      memories: new Map(),
      uploadIds: new Set<string>(),
    }));
    const leaving = households.filter(({ fate }, n) => fate === 'kept' && n % KEEP_EVERY !== 1);
    households.push(home);
    const url = await start();
    const failures: Error[] = [];
    let isKilled = false;
    const note = (error: Error) => isKilled || failures.push(error);
    const working = Promise.all([
      liveIn(url, home, random).then(works => Promise.all(works.map(w => w.catch(note))), note),
      ...leaving.map(earlier => leave(url, earlier).catch(note)),
    ]);
    const startedAt = Date.now();
    // Waiting jobs begin a second after the start and are soon done, so every third kill is aimed there.
    if (round % 3 === 0) await pause(1000 + timing() * 400);
    else {
      while (!home.memories.size && !failures.length) await pause(10);
      await pause(timing() * 2000);
    }
    const afterMs = Date.now() - startedAt;
    isKilled = true;
    const { output } = await server!.stop('SIGKILL');
    await working;
    assert.deepEqual(failures, []);
    assert.doesNotMatch(output, /Fault in/);

    await withStores(async services => {
      const leased = services.db.selectFrom('jobs').select('kind').where('lease', 'is not', null);
      for (const { kind } of await leased.execute())
        tally.killedDuring[kind] = (tally.killedDuring[kind] ?? 0) + 1;
      tally.swept += await audit(services, households);
    });
    tally.acknowledged += home.memories.size;
    say(`Round ${round}: killed after ${afterMs} ms, with ${home.memories.size} new memories`);
  }

  try {
    for (let round = 1; round <= rounds; round++) await crashOnce(round);
    await start();
    await withStores(assertSettled);
    assert.doesNotMatch((await server!.stop('SIGTERM')).output, /Fault in/);
    await withStores(services => audit(services, households));
    const verified = await runCommand(['verify'], env).ended;
    assert.equal(verified.code, 0, verified.output);
    assert.deepEqual(
      (await readdir(scratch)).filter(name => !name.startsWith('tsx')),
      [],
    );
    return tally;
  } finally {
    await server?.stop('SIGKILL');
    await smtp.close();
    await rm(folder, { recursive: true });
  }
}
