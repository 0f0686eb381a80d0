import { randomUUID } from 'node:crypto';

import { type AccessInput, INVITE_VALID_DAYS, type Invited } from '@palace/domain';
import { invitationMail } from '@palace/locales/mail';

import { type Permit, permitRoom } from '../access/permit';
import { DAY_MS } from '../infra/clock';
import { lockPalace } from '../infra/database';
import { Refusal } from '../infra/refusal';
import { openRow, sealRow } from '../infra/sealed-text';
import type { AccessRow, RoomRow } from '../infra/tables';
import { queueMail } from '../mail/outbox';
import { type Caller, transact } from '../services';
import { countInvite } from './limits';
import { linkTo, showAccess } from './views';
import { amendAccess } from './visitors';

function mailInvite(
  inside: Caller,
  { palace, room, key }: Permit & { room: RoomRow },
  to: string,
  { id, role }: AccessRow,
): Promise<void> {
  const { keyring, user } = inside;
  const facts = {
    inviter: openRow(keyring.serverKey, 'users', user),
    palace: openRow(key, 'palaces', palace).name,
    room: openRow(key, 'rooms', room).title,
    role,
    link: linkTo(inside, id),
  };
  return queueMail(inside, { to, from: user, write: locale => invitationMail(locale, facts) });
}

/** Inviting an address again renews its invitation. It never looks whether there is an account. */
export function invite(caller: Caller, { roomId, email, role }: AccessInput): Promise<Invited> {
  return transact(caller, async inside => {
    const { db, keyring, mailer, user, now } = inside;
    const permit = await permitRoom(inside, roomId, 'invite');
    const { palace, room, key } = permit;
    const emailHash = email ? keyring.lookupHash('email', email) : null;
    if (room.isCorridor)
      throw new Refusal('invite_corridor', 'Invite to a room. Its corridor comes with it.');
    if (emailHash === user.emailHash) throw new Refusal('invite_self', 'That is your own address.');

    await lockPalace(db, palace.id);
    // In SQL null equals nothing, so a QR invitation is always a new one.
    const earlier = await db
      .selectFrom('access')
      .selectAll()
      .where('roomId', '=', roomId)
      .where('emailHash', '=', emailHash)
      .executeTakeFirst();
    if (earlier?.status === 'accepted')
      return { ...(await amendAccess(inside, permit, earlier.id, { role })), delivery: 'none' };

    const isMailed = await countInvite(inside, emailHash);
    const id = earlier?.id ?? randomUUID();
    const token = email ? id : randomUUID();
    const offer = {
      role,
      status: 'pending' as const,
      tokenHash: email ? null : keyring.lookupHash('invite', token),
      expiresAt: now() + INVITE_VALID_DAYS * DAY_MS,
      sealed: sealRow(key, 'access', id, { email: email ?? null, token }),
    };
    const access = await db
      .insertInto('access')
      .values({ id, palaceId: palace.id, roomId, emailHash, createdAt: now(), ...offer })
      .onConflict(conflict => conflict.column('id').doUpdateSet(offer))
      .returningAll()
      .executeTakeFirstOrThrow();
    if (email && isMailed) await mailInvite(inside, permit, email, access);
    return {
      ...(await showAccess(inside, permit, id)),
      delivery: isMailed ? mailer.delivery : 'none',
    };
  });
}
