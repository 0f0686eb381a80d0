import { expect, test } from 'vitest';

import { readSignInMail } from './palace-server';
import { serverWithSmtp } from './with-smtp';
import { outcome } from './with-server';

test('a refused mail is reported, without its address in the log', async () => {
  const { server, post } = await serverWithSmtp();
  const reply = await post('/auth/magic-link', { email: 'gone@example.org' });
  expect(outcome(reply)).toBe('503 mail_failed');
  expect(reply.headers.has('retry-after')).toBe(true);
  expect(server.faults).toEqual([expect.stringContaining('550')]);
  expect(server.faults.join()).not.toContain('gone@');
  expect(await server.running.services.db.selectFrom('signIns').select('id').execute()).toEqual([]);
});

test('the mail arrives in the reader’s language, and its link and code sign in', async () => {
  const { server, inbox, post } = await serverWithSmtp({ MAIL_FROM: 'palais@example.org' });
  const email = 'rene@example.org';
  expect((await post('/auth/magic-link', { email, locale: 'fr' })).body).toEqual({
    delivery: 'mail',
  });
  const [mail] = inbox;
  expect(mail).toMatchObject({
    subject: 'Connexion à Family Memory Palace',
    to: { text: email },
    from: { value: [{ address: 'palais@example.org' }] },
  });
  const { link, token, code } = readSignInMail(mail.text!);
  expect(mail.html).toContain(`href="${link}"`);
  expect((await post('/auth/magic-link/verify', { token })).body.user).toMatchObject({
    email,
    locale: 'fr',
  });
  expect(outcome(await post('/auth/magic-link/verify', { email, code }))).toBe('200');
  expect([...server.printed, ...server.faults]).toEqual([]);
});

test('behind a proxy, links lead to the public address and the cookie is secure', async () => {
  const { inbox, post } = await serverWithSmtp({ PUBLIC_URL: 'https://palace.example/' });
  await post('/auth/magic-link', { email: 'anna@example.org' });
  const { link, token } = readSignInMail(inbox[0].text!);
  expect(link).toBe(`https://palace.example/app/sign-in?token=${token}`);
  const { headers } = await post('/auth/magic-link/verify', { token });
  expect(headers.getSetCookie()[0]).toContain('Secure');
  expect(headers.has('strict-transport-security')).toBe(true);
});
