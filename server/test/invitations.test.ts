import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import { DAY_MS, HOUR_MS } from '../src/infra/clock';
import { must } from './client';
import { addRoom, invite, letIn, newUser, type Someone } from './visitors';
import { newOwner, outcome, serverForFile } from './with-server';

const server = await serverForFile();

const accept = (who: Someone, token: string) => who.post(`/invites/${token}/accept`);
const pendingOf = async (who: Someone) => must(await who.get('/invites/pending'));
const mailsTo = (email: string) => server.printed.filter(text => text.includes(`To: ${email}\n`));
const newAddress = () => `${randomUUID()}@example.org`;

async function start() {
  const home = await newOwner(server);
  const listed = async () => must(await home.owner.get(`/rooms/${home.room.id}/access`));
  return { ...home, listed, guest: await newUser(server) };
}

describe('by e-mail', () => {
  test('it waits for that address alone, and needs no palace', async () => {
    const { owner, palace, room, guest, listed } = await start();
    must(await owner.patch('/me', { displayName: 'Oma' }));
    const access = await invite(owner, room, ' Anna.Smit@Example.ORG ');
    expect(access).toMatchObject({ email: 'anna.smit@example.org', delivery: 'terminal' });
    await server.skipAhead(0);
    expect(mailsTo(access.email)).toEqual([expect.stringContaining(access.link)]);
    expect(outcome(await accept(guest, access.token))).toBe('403 invite_other_address');

    const anna = await server.signIn('anna.smit@example.org');
    expect(await pendingOf(anna)).toMatchObject([
      { id: access.id, roomId: room.id, palaceName: 'Our Family', inviterName: 'Oma' },
    ]);
    expect(must(await anna.get('/palaces'))).toEqual([]);
    must(await anna.patch('/me', { displayName: 'Anna' }));
    for (let time = 0; time < 2; time++)
      expect(must(await accept(anna, access.token)).status).toBe('accepted');

    expect(await pendingOf(anna)).toEqual([]);
    expect(await listed()).toMatchObject([
      { userId: anna.user.id, displayName: 'Anna', link: null },
    ]);
    expect(must(await owner.get(`/rooms/${room.id}`)).visitors).toEqual(['Anna']);
    const own = await anna.createPalace();
    expect(must(await anna.get('/palaces'))).toMatchObject([
      { id: own.palace.id, role: 'owner' },
      { id: palace.id, role: 'viewer', ownerName: 'Oma' },
    ]);
  });

  test('no reply tells whether an address has an account', async () => {
    const { owner, room, guest, listed } = await start();
    must(await guest.patch('/me', { displayName: 'Known' }));
    const emails = [guest.user.email, newAddress()];
    const made = [await invite(owner, room, emails[0]), await invite(owner, room, emails[1])];
    for (const pair of [made, await listed()]) {
      const [known, unknown] = pair.map((access: any) =>
        JSON.stringify({ ...access, email: '', createdAt: '', expiresAt: '' }).replaceAll(
          access.id,
          '',
        ),
      );
      expect(known).toBe(unknown);
    }
    expect(must(await owner.get(`/rooms/${room.id}`)).visitors.sort()).toEqual(emails.sort());
  });

  test('it expires after 30 days, and inviting again renews it', async () => {
    const { owner, room, guest, listed } = await start();
    const { id } = await invite(owner, room, guest.user.email);
    const qr = await invite(owner, room);
    await server.skipAhead(0);
    await server.skipAhead(30 * DAY_MS - HOUR_MS);
    expect(await pendingOf(guest)).toMatchObject([{ isExpired: false }]);
    await server.skipAhead(HOUR_MS);
    expect(await pendingOf(guest)).toMatchObject([{ isExpired: true }]);
    for (const token of [id, qr.token])
      expect(outcome(await accept(guest, token))).toBe('410 invite_expired');
    expect(await listed()).toMatchObject(Array(2).fill({ isExpired: true, link: null }));
    expect(must(await owner.get(`/rooms/${room.id}`)).visitors).toEqual([]);

    await invite(owner, room, guest.user.email, 'contributor');
    expect(must(await accept(guest, id)).role).toBe('contributor');
    await server.skipAhead(0);
    expect(mailsTo(guest.user.email)).toHaveLength(2);
    await server.skipAhead(31 * DAY_MS);
    expect(outcome(await guest.get(`/rooms/${room.id}`))).toBe('200');
  });

  test('declining, withdrawing and leaving close it until it is sent again', async () => {
    const { owner, room, guest, listed } = await start();
    const endings = [
      (id: string) => guest.post(`/invites/${id}/decline`),
      (id: string) => owner.delete(`/access/${id}`),
      (id: string) => accept(guest, id).then(() => guest.post(`/rooms/${room.id}/leave`)),
    ];
    for (const end of endings) {
      const { id } = await invite(owner, room, guest.user.email);
      must(await end(id));
      must(await owner.patch(`/access/${id}`, { role: 'contributor' }));
      expect(outcome(await accept(guest, id))).toBe('410 invite_closed');
      expect(outcome(await guest.get(`/rooms/${room.id}`))).toBe('403 no_access');
      expect([await listed(), await pendingOf(guest)]).toEqual([[], []]);
    }
  });

  test('inviting yourself, to a corridor or as owner gets a clear answer', async () => {
    const { owner, room, corridor } = await start();
    const attempt = async (fields: object) =>
      outcome(await owner.post('/access', { roomId: room.id, role: 'viewer', ...fields }));
    expect(await attempt({ email: owner.user.email.toUpperCase() })).toBe('400 invite_self');
    expect(await attempt({ roomId: corridor.id })).toBe('400 invite_corridor');
    for (const fields of [{ role: 'owner' }, { email: '' }, { email: 'a@b.nl\r\nBcc: c@d.nl' }])
      expect(await attempt(fields)).toBe('400 invalid_input');
  });
});

describe('by QR code', () => {
  test('of several who accept at once, one gets in, and the owner sees who', async () => {
    const { owner, room, listed } = await start();
    const { id, token, link } = await invite(owner, room);
    expect(link).toBe(`${server.url}/app/invitations/${token}`);
    expect(outcome(await accept(owner, token))).toBe('400 invite_self');
    const guests = await Promise.all([1, 2, 3, 4].map(() => newUser(server)));
    expect(outcome(await accept(guests[0], id))).toBe('410 invite_closed');
    expect(must(await guests[0].get(`/invites/${token}`)).id).toBe(token);

    const outcomes = (await Promise.all(guests.map(guest => accept(guest, token)))).map(outcome);
    expect([...outcomes].sort()).toEqual(['200', ...Array(3).fill('410 invite_closed')]);
    const winner = guests[outcomes.indexOf('200')];
    expect(await listed()).toMatchObject([{ id, email: winner.user.email, status: 'accepted' }]);
    must(await owner.delete(`/access/${id}`));
    await invite(owner, room, winner.user.email);
    expect(outcome(await accept(winner, token))).toBe('410 invite_closed');
  });

  test('a visitor who scans one keeps one record and the stronger role', async () => {
    const { owner, room, guest, listed } = await start();
    await letIn(owner, room, guest);
    for (const role of ['contributor', 'viewer'])
      must(await accept(guest, (await invite(owner, room, undefined, role)).token));
    const records = await listed();
    expect(records).toMatchObject([{ role: 'contributor' }]);
    must(await owner.delete(`/access/${records[0].id}`));
    expect(must(await guest.get('/palaces'))).toEqual([]);
  });
});

test('no address or secret is stored readable', async () => {
  const { owner, room } = await start();
  const { email } = await invite(owner, room, newAddress());
  const { token } = await invite(owner, room);
  for (const table of ['access', 'sentInvites', 'outbox'] as const) {
    const rows = await server.running.services.db.selectFrom(table).selectAll().execute();
    const stored = rows.flatMap(row => Object.values(row)).join();
    for (const secret of [email, token]) expect(stored).not.toContain(secret);
  }
});

describe('limits', () => {
  test('one relative gets 150 rooms, with three mails', async () => {
    const { owner, wing, guest } = await start();
    const inviteToNew = async () => invite(owner, await addRoom(owner, wing), guest.user.email);
    await Promise.all(Array.from({ length: 150 }, inviteToNew));
    expect(await pendingOf(guest)).toHaveLength(150);
    await server.skipAhead(HOUR_MS);
    expect(mailsTo(guest.user.email)).toHaveLength(3);
    expect((await inviteToNew()).delivery).toBe('terminal');
  });

  test('a sender is stopped at 150 mails a day, also after deleting the room', async () => {
    const { owner, wing, room } = await start();
    const spare = await addRoom(owner, wing);
    await Promise.all(Array.from({ length: 150 }, () => invite(owner, spare, newAddress())));
    must(await owner.delete(`/rooms/${spare.id}`));
    const oneMore = { roomId: room.id, email: newAddress(), role: 'viewer' };
    expect(outcome(await owner.post('/access', oneMore))).toBe('429 too_many_invites');
    await server.skipAhead(DAY_MS);
    expect(outcome(await owner.post('/access', oneMore))).toBe('201');
  });

  test('many senders together send one reader 30 mails a day', async () => {
    const email = newAddress();
    for (let sender = 0; sender < 11; sender++) {
      const { owner, room } = await newOwner(server);
      for (let time = 0; time < 3; time++) await invite(owner, room, email);
    }
    await server.skipAhead(0);
    expect(mailsTo(email)).toHaveLength(30);
  });
});
