import { expect, test } from 'vitest';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '../src/infra/clock';
import { watchHandover } from '../src/legacy/jobs';
import { must, signIn } from './client';
import { confirm, plannedPalace, runFor, savePlan, waitOut } from './handover';
import { readSignInMail } from './palace-server';
import { startSmtp } from './smtp';
import { newUser } from './visitors';
import { outcome, serverForTest } from './with-server';

const ROSA = 'rosa@example.org';

const daysLeft = (server, { disputeEndsAt }) =>
  Math.round((Date.parse(disputeEndsAt) - server.running.services.now()) / DAY_MS);

const rosasLink = smtp => readSignInMail(smtp.mailsTo(ROSA).at(-1).text);

test('the owner is warned at once and every week, and using the app stops nothing', async () => {
  const { server, owner, verifier, plan, room, progress, subjectsTo } = await plannedPalace();
  must(await confirm(verifier, plan));
  await server.skipAhead(0);
  const started = await progress();
  expect(daysLeft(server, started)).toBe(30);
  expect(subjectsTo(ROSA)).toEqual(['Are you still there? About “Our Family”']);

  await owner.hang(room);
  expect(must(await owner.get('/palaces'))).toMatchObject([{ status: 'in_handover' }]);
  await runFor(server, 30 * DAY_MS - 5 * MINUTE_MS);
  expect(must(await confirm(verifier, plan))).toEqual(started);
  expect(subjectsTo(ROSA).slice(1)).toEqual(Array(4).fill(expect.stringContaining('A reminder')));
  await server.skipAhead(5 * MINUTE_MS);
  expect((await progress()).status).toBe('transferred');
  expect(server.faults).toEqual([]);
});

test.each([
  ['signing in', 'active', ({ server, smtp }) => signIn(server.url, ROSA, () => rosasLink(smtp))],
  ['"I am still here"', 'active', ({ owner }) => owner.post('/me/still-here')],
  [
    'changing the plan',
    'active',
    ({ owner, palace }) => savePlan(owner, palace.id, 'vera@example.org', ['ben@example.org']),
  ],
  [
    'cancelling it',
    'cancelled',
    ({ owner, palace }) => owner.delete(`/palaces/${palace.id}/legacy-plan`),
  ],
])('%s stops the handover, and the verifier is told', async (_, status, object) => {
  const family = await plannedPalace();
  const { server, owner, verifier, plan, progress, subjectsTo } = family;
  must(await confirm(verifier, plan));
  await waitOut(server, HOUR_MS);
  await object(family);
  await runFor(server, DAY_MS);
  expect(await progress()).toMatchObject({ status, confirmedAt: null, disputeEndsAt: null });
  expect(must(await owner.get('/palaces'))).toMatchObject([{ role: 'owner', status: 'active' }]);
  expect(subjectsTo('vera@example.org').slice(1)).toEqual([expect.stringContaining('has stopped')]);

  if (status !== 'active') return;
  must(await confirm(verifier, plan));
  await server.skipAhead(0);
  expect(daysLeft(server, await progress())).toBe(30);
});

test('a server that was down on day 30 gives the owner a new mail and the last week', async () => {
  const { server, verifier, plan, progress, subjectsTo } = await plannedPalace();
  must(await confirm(verifier, plan));
  await server.skipAhead(0);
  await server.restart();
  await server.skipAhead(45 * DAY_MS);
  const resumed = await progress();
  expect([resumed.status, daysLeft(server, resumed)]).toEqual(['confirmed', 7]);
  const day = new Intl.DateTimeFormat('en', { dateStyle: 'long', timeZone: 'UTC' });
  expect(subjectsTo(ROSA)[1]).toContain(day.format(Date.parse(resumed.disputeEndsAt)));

  await runFor(server, 7 * DAY_MS - HOUR_MS);
  expect((await progress()).status).toBe('confirmed');
  await server.skipAhead(HOUR_MS);
  expect((await progress()).status).toBe('transferred');
});

test('while the mail server is down the days do not start, and do not run out', async () => {
  const { server, smtp, verifier, plan, progress, subjectsTo } = await plannedPalace();
  await smtp.close();
  must(await confirm(verifier, plan));
  await waitOut(server);
  await runFor(server, DAY_MS);
  expect(await progress()).toMatchObject({ status: 'confirmed', disputeEndsAt: null });
  await smtp.reopen();
  await server.skipAhead(HOUR_MS);
  expect(daysLeft(server, await progress())).toBe(30);
  expect(subjectsTo(ROSA)).toHaveLength(1);

  await smtp.close();
  await waitOut(server);
  await runFor(server, DAY_MS);
  await smtp.reopen();
  await server.skipAhead(HOUR_MS);
  expect(daysLeft(server, await progress())).toBe(7);
});

test('a printed mail does not count, and a mail server that is set later starts the days', async () => {
  const server = await serverForTest();
  const [owner, verifier] = [await newUser(server, ROSA), await newUser(server)];
  const { palace } = await owner.createPalace();
  const plan = must(await savePlan(owner, palace.id, verifier.user.email, ['anna@example.org']));
  must(await confirm(verifier, plan));
  await waitOut(server);
  await runFor(server, DAY_MS);
  const [printed] = must(await owner.get('/legacy-plans'));
  expect(printed).toMatchObject({ status: 'confirmed', disputeEndsAt: null, delivery: 'terminal' });

  const smtp = await startSmtp();
  await server.restart(async () => (server.config.smtpUrl = smtp.url));
  await server.skipAhead(HOUR_MS);
  await smtp.close();
  expect(smtp.mailsTo(ROSA)).toHaveLength(1);
  expect(daysLeft(server, must(await owner.get('/legacy-plans'))[0])).toBe(30);
});

test.each(['sign-in', 'transfer', 'neither'])(
  'of a sign-in and the transfer exactly one wins, when %s is first',
  async first => {
    const { server, smtp, verifier, palace, plan, progress, subjectsTo } = await plannedPalace();
    must(await confirm(verifier, plan));
    await waitOut(server, 5 * MINUTE_MS);
    must(await server.visitor.post('/auth/magic-link', { email: ROSA }));
    const { token } = rosasLink(smtp);
    // Past the deadline, with the job held back so that the test can run it.
    await server.running.jobs.legacy.stop();
    await server.skipAhead(10 * MINUTE_MS);
    const signingIn = () => server.visitor.post('/auth/magic-link/verify', { token });
    const transferring = () => watchHandover(server.running.services, plan.id);
    if (first === 'sign-in') await signingIn().then(transferring);
    else if (first === 'transfer') await transferring().then(signingIn);
    else await Promise.all([signingIn(), transferring()]);
    await server.skipAhead(0);

    const hasPassed = (await progress()).status === 'transferred';
    if (first !== 'neither') expect(hasPassed).toBe(first === 'transfer');
    const owner = await newUser(server, ROSA);
    expect(outcome(await owner.get(`/palaces/${palace.id}`))).toBe(
      hasPassed ? '403 no_access' : '200',
    );
    expect(subjectsTo('anna@example.org')).toHaveLength(hasPassed ? 2 : 1);
    expect(subjectsTo('vera@example.org').slice(1)).toEqual([
      expect.stringContaining(hasPassed ? 'handed on' : 'has stopped'),
    ]);
  },
);
