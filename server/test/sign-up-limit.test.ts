import { expect, test } from 'vitest';

import { DAY_MS } from '../src/infra/clock';
import { must } from './client';
import { savePlan } from './handover';
import { invite, newUser } from './visitors';
import { outcome, serverForFile } from './with-server';

const server = await serverForFile({
  env: { PALACE_SIGN_UP_ONLY: 'Anna@Example.org, ben@example.org,' },
});
const anna = await server.signIn('anna@example.org');
const { palace, room } = await anna.createPalace();

const ask = (email: string) => server.visitor.post('/auth/magic-link', { email });

async function getsLink(email: string) {
  must(await ask(email));
  return server.printed.findLast(text => text.includes(`To: ${email}\n`))!.includes('token=');
}

test('a stranger gets the same replies as a member, and a mail that says why there is no link', async () => {
  const email = 'stranger@example.org';
  const replies = async (address: string) => [
    (await ask(address)).bytes,
    (await server.visitor.post('/auth/magic-link/verify', { email: address, code: '000000' }))
      .bytes,
  ];
  expect(await replies(email)).toEqual(await replies(anna.user.email));
  expect(await getsLink(email)).toBe(false);
  expect(server.printed.at(-1)).toContain('by invitation only');
  expect(server.printed.at(-1)).not.toMatch(/\d{6}/);
});

test('those whom the operator names, and those who have an account, sign in', async () => {
  expect(await getsLink('ben@example.org')).toBe(true);
  expect(await getsLink((await newUser(server)).user.email)).toBe(true);
});

test('a legacy plan admits those whom it names, for as long as it does', async () => {
  must(await savePlan(anna, palace.id, 'vera@example.org', ['heir@example.org']));
  expect(await getsLink('heir@example.org')).toBe(true);
  must(await savePlan(anna, palace.id, 'vera@example.org', ['other@example.org']));
  await server.skipAhead(0);
  expect(await getsLink('heir@example.org')).toBe(false);
  expect((await server.signIn('vera@example.org')).user.email).toBe('vera@example.org');
});

test('an invitation admits its address until it is withdrawn or expires', async () => {
  const [email, late] = ['cousin@example.org', 'late@example.org'];
  const { id } = await invite(anna, room, email);
  await invite(anna, room, late);
  await server.skipAhead(0);
  expect([await getsLink(email), await getsLink(late)]).toEqual([true, true]);
  const { token } = server.lastMailTo(email);
  must(await anna.delete(`/access/${id}`));
  const reply = await server.visitor.post('/auth/magic-link/verify', { token });
  expect(outcome(reply)).toContain('sign_in_invalid');
  await server.skipAhead(90 * DAY_MS);
  expect(await getsLink(late)).toBe(false);
});
