import { expect, test } from 'vitest';

import { DAY_MS, MINUTE_MS } from '../src/infra/clock';
import { client, must } from './client';
import type { PalaceServer } from './palace-server';
import { outcome, serverForFile, serverForTest } from './with-server';

const server = await serverForFile();

const askFor = (email: string, at: PalaceServer = server) =>
  at.visitor.post('/auth/magic-link', { email });
const verify = (body: object) => server.visitor.post('/auth/magic-link/verify', body);
async function mailFor(email: string) {
  must(await askFor(email));
  return server.lastMailTo(email);
}
const otherThan = (code: string) => (code === '000000' ? '000001' : '000000');

test('refuses a bad address, link or code', async () => {
  for (const email of [
    '',
    'anna',
    'anna@example.org\r\nBcc: x@example.org',
    'a@example.org, b@example.org',
  ]) {
    expect(outcome(await askFor(email))).toBe('400 invalid_input');
  }
  expect(outcome(await verify({ token: 'made-up' }))).toBe('400 sign_in_invalid');
  expect(outcome(await verify({ email: 'nobody@example.org', code: '123456' }))).toBe(
    '400 sign_in_invalid',
  );
  expect(outcome(await verify({}))).toBe('400 invalid_input');
});

test('the reply holds no link, and is the same with or without an account', async () => {
  await server.signIn('known@example.org');
  for (const email of ['known@example.org', 'unknown@example.org']) {
    expect(await askFor(email)).toMatchObject({
      status: 202,
      bytes: Buffer.from('{"delivery":"terminal"}'),
    });
  }
});

test('a link survives being fetched, and signs in once', async () => {
  const { link, token } = await mailFor('link@example.org');
  expect(link).toBe(`${server.url}/app/sign-in?token=${token}`);
  await fetch(link);
  const replies = await Promise.all([verify({ token }), verify({ token })]);
  expect(replies.map(outcome).sort()).toEqual(['200', '400 sign_in_invalid']);
  expect(replies.find(reply => reply.status === 200)!.body.user).toMatchObject({
    email: 'link@example.org',
    plan: 'free',
    storageUsedBytes: 0,
  });
});

test('a code works once, however it and the address are typed', async () => {
  const { user } = await server.signIn('code@example.org');
  const { code } = await mailFor('code@example.org');
  await mailFor('code@example.org');
  await mailFor('else@example.org');
  expect(outcome(await verify({ email: 'else@example.org', code }))).toBe('400 sign_in_invalid');
  const typed = { email: ' Code@Example.ORG ', code: `${code.slice(0, 3)} ${code.slice(3)}` };
  expect(must(await verify(typed)).user.id).toBe(user.id);
  expect(outcome(await verify(typed))).toBe('400 sign_in_invalid');
});

test('five wrong codes end the code, even when sent at once, but not the link', async () => {
  const email = 'guessed@example.org';
  const { code, token } = await mailFor(email);
  const guesses = await Promise.all(
    Array.from({ length: 8 }, () => verify({ email, code: otherThan(code) })),
  );
  expect(guesses.filter(reply => reply.status === 400)).toHaveLength(5);
  expect(outcome(await verify({ email, code }))).toBe('429 rate_limited');
  expect(outcome(await verify({ token }))).toBe('200');
  expect(outcome(await verify({ email, code: (await mailFor(email)).code }))).toBe('200');
});

test('more mails buy no more than fifty guesses a day', async () => {
  const email = 'patient@example.org';
  for (let mail = 0; mail < 10; mail++) await mailFor(email);
  for (let guess = 0; guess < 5; guess++) await verify({ email, code: '000000' });
  await server.skipAhead(16 * MINUTE_MS);
  const { code, token } = await mailFor(email);
  expect(outcome(await verify({ email, code }))).toBe('429 rate_limited');
  expect(outcome(await verify({ token }))).toBe('200');
});

test('link and code expire after 30 minutes', async () => {
  const email = 'late@example.org';
  const { token, code } = await mailFor(email);
  await server.skipAhead(30 * MINUTE_MS);
  expect(outcome(await verify({ token }))).toBe('400 sign_in_expired');
  expect(outcome(await verify({ email, code }))).toBe('400 sign_in_expired');
});

test('mails are limited by address and by network, for a quarter of an hour', async () => {
  const own = await serverForTest();
  for (let mail = 0; mail < 10; mail++) must(await askFor('eager@example.org', own));
  const refused = await askFor('EAGER@example.org', own);
  expect(outcome(refused)).toBe('429 rate_limited');
  expect(refused.headers.has('retry-after')).toBe(true);
  for (let mail = 10; mail < 120; mail++) must(await askFor(`guest${mail}@example.org`, own));
  expect(outcome(await askFor('last@example.org', own))).toBe('429 rate_limited');
  await own.skipAhead(15 * MINUTE_MS);
  expect(outcome(await askFor('eager@example.org', own))).toBe('202');
});

test('tries from one network are limited', async () => {
  const { visitor } = await serverForTest();
  const tries = await Promise.all(
    Array.from({ length: 205 }, () => visitor.post('/auth/magic-link/verify', { token: 'x' })),
  );
  expect(new Set(tries.map(outcome))).toEqual(new Set(['400 sign_in_invalid', '429 rate_limited']));
});

test('the cookie signs in, is hidden from scripts, and ends at sign-out', async () => {
  const reply = await verify({ token: (await mailFor('web@example.org')).token });
  const [setCookie] = reply.headers.getSetCookie();
  expect(setCookie).toMatch(/HttpOnly; SameSite=Lax/);
  const headers = { cookie: setCookie.split(';')[0] };
  const elsewhere = await server.signIn('web@example.org');
  expect(must(await server.visitor.get('/me', headers)).email).toBe('web@example.org');

  const out = await server.visitor.post('/auth/sign-out', undefined, headers);
  expect(out.headers.getSetCookie()[0]).toMatch(/^palace_session=;/);
  expect(outcome(await client(server.url, reply.body.token).get('/me'))).toBe('401 signed_out');
  expect(outcome(await elsewhere.get('/me'))).toBe('200');
});

test('a session lasts while it is used, and ends after 180 idle days', async () => {
  const [active, idle] = [await server.signIn(), await server.signIn()];
  for (const days of [100, 100]) {
    await server.skipAhead(days * DAY_MS);
    expect(outcome(await active.get('/me'))).toBe('200');
  }
  expect(outcome(await idle.get('/me'))).toBe('401 signed_out');
  expect(await server.running.services.db.selectFrom('signIns').select('id').execute()).toEqual([]);
});

test('name and language change one at a time', async () => {
  const anna = await server.signIn('anna@example.org', 'nl');
  expect(must(await anna.patch('/me', { displayName: ' Anna ' }))).toMatchObject({
    displayName: 'Anna',
    locale: 'nl',
  });
  must(await anna.patch('/me', { locale: 'de' }));
  expect(must(await anna.patch('/me', { plan: 'keeper' }))).toMatchObject({
    displayName: 'Anna',
    locale: 'de',
    plan: 'free',
  });
  expect(outcome(await anna.patch('/me', { locale: 'xx' }))).toBe('400 invalid_input');
});
