import { expect, test } from 'vitest';

import { DAY_MS, MINUTE_MS } from '../src/infra/clock';
import { must } from './client';
import { invite, newUser } from './visitors';
import { serverWithSmtp } from './with-smtp';

async function start(env = {}) {
  const { server, smtp } = await serverWithSmtp(env);
  const owner = await newUser(server, 'oma@example.org');
  return { server, smtp, owner, ...(await owner.createPalace()) };
}

test('it is in the reader’s language, or the sender’s for someone new', async () => {
  const { server, smtp, owner, room } = await start({ PUBLIC_URL: 'https://palace.example' });
  must(await owner.patch('/me', { locale: 'nl', displayName: 'Oma' }));
  must(await (await newUser(server, 'karl@example.org')).patch('/me', { locale: 'de' }));
  const { id, delivery } = await invite(owner, room, 'Karl@example.org');
  await invite(owner, room, 'new@example.org');
  await server.skipAhead(0);

  expect(delivery).toBe('mail');
  expect(smtp.mailsTo('karl@example.org')).toMatchObject([
    {
      subject: 'Oma lädt Sie in den Palast „Our Family“ ein',
      html: expect.stringContaining(`href="https://palace.example/app/invitations/${id}"`),
    },
  ]);
  expect(smtp.mailsTo('new@example.org')[0].subject).toBe('Oma nodigt u uit voor ‘Our Family’');
});

test('markup and line breaks in names stay text', async () => {
  const { server, smtp, owner, palace, room } = await start();
  const name = '<a href="x">Oma</a>\r\nBcc: eve@example.org\r\n\r\n.\r\n<img src=x>';
  must(await owner.patch('/me', { displayName: name }));
  must(await owner.patch(`/palaces/${palace.id}`, { name }));
  must(await owner.patch(`/rooms/${room.id}`, { title: name }));
  await invite(owner, room, 'anna@example.org');
  await server.skipAhead(0);

  expect(smtp.inbox).toHaveLength(1);
  const [{ subject, text, html, headers }] = smtp.inbox;
  const asText = name.replace(/[\r\n]+/g, ' ');
  expect(subject).toBe(`${asText} invites you to “${asText}”`);
  expect(headers.has('bcc')).toBe(false);
  expect(text!.split('\n')[0].split(asText)).toHaveLength(4);
  expect(String(html).match(/<(a|img)\b/g)).toEqual(['<a']);
});

test('it waits while the mail server is down, through a restart, and comes once', async () => {
  const { server, smtp, owner, room } = await start();
  await smtp.close();
  await invite(owner, room, 'anna@example.org');
  await server.skipAhead(0);
  expect(server.faults.join()).toContain('SMTP_URL');
  expect(server.faults.join()).not.toContain('anna@');

  await server.restart(smtp.reopen);
  for (const wait of [10 * MINUTE_MS, DAY_MS]) {
    await server.skipAhead(wait);
    expect(smtp.mailsTo('anna@example.org')).toHaveLength(1);
  }
});
