import { Refusal } from '../infra/refusal';
import type { AccessRow, PalaceRow } from '../infra/tables';
import type { Caller } from '../services';

/** Lets someone who has no role yet read what an invitation names, and answer it. */
export interface InvitePermit {
  access: AccessRow;
  palace: PalaceRow;
  key: Buffer;
}

const closed = (): Refusal =>
  new Refusal('invite_closed', 'This invitation has been used or withdrawn.');

export const expired = (): Refusal =>
  new Refusal('invite_expired', 'This invitation has expired. Ask for a new invitation.');

export const isExpired = ({ now }: Caller, { status, expiresAt }: AccessRow): boolean =>
  status === 'pending' && expiresAt <= now();

/** `token` is the last part of its link: the id of an e-mailed invitation, or the secret of a QR one. */
export async function permitInvite(caller: Caller, token: string): Promise<InvitePermit> {
  const { db, keyring, user } = caller;
  const tokenHash = keyring.lookupHash('invite', token);
  const access = await db
    .selectFrom('access')
    .selectAll()
    .where(eb => eb.or({ id: token, tokenHash }))
    .executeTakeFirst();
  if (!access || access.status === 'revoked') throw closed();
  const palace = await db
    .selectFrom('palaces')
    .selectAll()
    .where('id', '=', access.palaceId)
    .executeTakeFirstOrThrow();
  if (palace.ownerId === user.id) throw new Refusal('invite_self', 'This palace is your own.');

  if (access.emailHash !== user.emailHash) {
    if (!access.tokenHash)
      throw new Refusal('invite_other_address', 'This invitation is for another address.');
    if (access.emailHash || access.tokenHash !== tokenHash) throw closed();
    if (isExpired(caller, access)) throw expired();
  }
  return { access, palace, key: keyring.palaceKey(palace) };
}

/** Anyone can send these, so a reply holds no more. The rest follow as these are answered. */
const MOST_PENDING = 1000;

/** Those for the caller's address: the oldest first, and the expired ones last. */
export async function pendingInvites(caller: Caller): Promise<InvitePermit[]> {
  const { db, keyring, user, now } = caller;
  const pending = db
    .selectFrom('access')
    .where(eb => eb.and({ emailHash: user.emailHash, status: 'pending' }))
    .orderBy(eb => eb('expiresAt', '<=', now()))
    .orderBy('expiresAt')
    .limit(MOST_PENDING);
  const rows = await pending.selectAll().execute();
  const palaces = await db
    .selectFrom('palaces')
    .selectAll()
    .where('id', 'in', pending.select('palaceId'))
    .where('ownerId', '!=', user.id)
    .execute();
  const opened = new Map(
    palaces.map(palace => [palace.id, { palace, key: keyring.palaceKey(palace) }]),
  );
  return rows.flatMap(access => {
    const place = opened.get(access.palaceId);
    return place ? [{ ...place, access }] : [];
  });
}
