import type { Room, VisitorRole } from '@palace/domain';

import { PHONE } from './devices';
import { expect, keepSignedIn, type Owner, test as base, watchErrors } from './fixtures';
import { must, readSignInMail, signIn, startPalaceServer, startSmtp } from './project';
import { Screens } from './screens';

export const GUEST = 'ben@example.org';

type Smtp = Awaited<ReturnType<typeof startSmtp>>;

const signInMailTo = (smtp: Smtp, email: string) =>
  readSignInMail(smtp.mailsTo(email).findLast(({ text }) => text.includes('token=')).text);

interface Fixtures {
  smtp: Smtp;
  /** Signs in over the API, by the mail that the SMTP server gets. */
  account: (email: string) => Promise<Owner>;
  /** A second person's phone, on which nobody is signed in. */
  guest: Screens;
  /** Lets that person into rooms over the API, and signs them in on their phone. */
  admit: (role: VisitorRole, ...rooms: Room[]) => Promise<{ api: Owner; accessIds: string[] }>;
}

/** Two people in two browser contexts, and a server that sends real mail. The owner is Rosa. */
export const test = base.extend<Fixtures>({
  async smtp({ browserName: _ }, provide) {
    const smtp = await startSmtp();
    await provide(smtp);
    await smtp.close();
  },

  async server({ smtp }, provide) {
    const server = await startPalaceServer({ env: { SMTP_URL: smtp.url } });
    await provide(server);
    await server.close();
    expect(server.faults, 'faults in the server').toEqual([]);
  },

  screens: ({ page, hasTouch, smtp }, provide) =>
    provide(new Screens(page, hasTouch, email => signInMailTo(smtp, email))),

  account: ({ server, smtp }, provide) =>
    provide(email => signIn(server.url, email, () => signInMailTo(smtp, email))),

  async owner({ server, context, account }, provide) {
    const owner = await account('rosa@example.org');
    must(await owner.patch('/me', { displayName: 'Rosa' }));
    await keepSignedIn(context, server.url, owner.cookie);
    await provide(owner);
  },

  async guest({ browser, smtp, expectedError }, provide) {
    const context = await browser.newContext(PHONE);
    const errors = await watchErrors(context, expectedError);
    await provide(new Screens(await context.newPage(), true, email => signInMailTo(smtp, email)));
    await context.close();
    expect(errors, 'errors in the guest’s page').toEqual([]);
  },

  admit: ({ server, owner, account, guest }, provide) =>
    provide(async (role, ...rooms) => {
      const api = await account(GUEST);
      const accessIds = [];
      for (const { id: roomId } of rooms) {
        const { id, token } = must(await owner.post('/access', { roomId, email: GUEST, role }));
        must(await api.post(`/invites/${token}/accept`));
        accessIds.push(id);
      }
      await keepSignedIn(guest.page.context(), server.url, api.cookie);
      return { api, accessIds };
    }),
});
