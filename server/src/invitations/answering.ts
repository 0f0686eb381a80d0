import type { Invitation } from '@palace/domain';

import { expired, type InvitePermit, isExpired, permitInvite } from '../access/invited';
import { lockPalace } from '../infra/database';
import { openRow, sealRow } from '../infra/sealed-text';
import { type Caller, transact } from '../services';
import { showInvitation } from './views';
import { REVOKED } from './visitors';

/** It is read again under the lock, so a QR code that two people scan at once lets in only one. */
function answer<Result>(
  caller: Caller,
  token: string,
  work: (inside: Caller, permit: InvitePermit) => Promise<Result>,
): Promise<Result> {
  return transact(caller, async inside => {
    await lockPalace(inside.db, (await permitInvite(inside, token)).palace.id);
    return work(inside, await permitInvite(inside, token));
  });
}

/** A person has one record for a room. So a QR code replaces theirs, and takes no role away. */
async function bind(inside: Caller, { access, key }: InvitePermit): Promise<void> {
  const { db, keyring, user } = inside;
  const { id, roomId } = access;
  const { emailHash } = user;
  const earlier = await db
    .deleteFrom('access')
    .where(eb => eb.and({ roomId, emailHash }))
    .where('id', '!=', id)
    .returningAll()
    .executeTakeFirst();
  const { email } = openRow(keyring.serverKey, 'users', user);
  await db
    .updateTable('access')
    .set({
      status: 'accepted',
      userId: user.id,
      emailHash,
      role: earlier?.userId && earlier.role === 'contributor' ? earlier.role : access.role,
      sealed: sealRow(key, 'access', id, { ...openRow(key, 'access', access), email }),
    })
    .where('id', '=', id)
    .execute();
}

/** Repeatable for whoever has accepted it. */
export function acceptInvite(caller: Caller, token: string): Promise<Invitation> {
  return answer(caller, token, async (inside, permit) => {
    if (isExpired(inside, permit.access)) throw expired();
    if (permit.access.status === 'pending') await bind(inside, permit);
    return showInvitation(inside, await permitInvite(inside, token));
  });
}

/** One that has been accepted, on another device perhaps, stays so. */
export function declineInvite(caller: Caller, token: string): Promise<void> {
  return answer(caller, token, async ({ db }, { access }) => {
    if (access.status === 'pending')
      await db.updateTable('access').set(REVOKED).where('id', '=', access.id).execute();
  });
}
