import type { Access, Invitation } from '@palace/domain';

import { type InvitePermit, isExpired } from '../access/invited';
import type { Permit } from '../access/permit';
import { knownAs } from '../account/users';
import { isoTime } from '../infra/clock';
import { openRow } from '../infra/sealed-text';
import type { AccessRow, UserRow } from '../infra/tables';
import type { Caller } from '../services';

export const linkTo = ({ addresses }: Caller, token: string): string =>
  `${addresses.outermost}/app/invitations/${token}`;

type WithUser = AccessRow & { user: UserRow['sealed'] | null };

const records = ({ db }: Caller) =>
  db
    .selectFrom('access')
    .leftJoin('users', 'users.id', 'userId')
    .selectAll('access')
    .select('users.sealed as user')
    .orderBy('access.createdAt');

function accessOf(caller: Caller, { key }: Permit, row: WithUser): Access {
  const { id, roomId, palaceId, userId, user, role, status } = row;
  const { email, token } = openRow(key, 'access', row);
  const visitor =
    userId && user
      ? openRow(caller.keyring.serverKey, 'users', { id: userId, sealed: user })
      : null;
  const isOpen = status === 'pending' && !isExpired(caller, row);
  return {
    id,
    roomId,
    palaceId,
    email,
    userId,
    displayName: visitor?.displayName ?? '',
    role,
    status,
    token: isOpen ? token : null,
    link: isOpen ? linkTo(caller, token) : null,
    isExpired: isExpired(caller, row),
    expiresAt: isoTime(row.expiresAt),
    createdAt: isoTime(row.createdAt),
  };
}

export async function showAccess(caller: Caller, permit: Permit, id: string): Promise<Access> {
  const row = await records(caller).where('access.id', '=', id).executeTakeFirstOrThrow();
  return accessOf(caller, permit, row);
}

export async function showRoomAccess(
  caller: Caller,
  permit: Permit,
  roomId: string,
): Promise<Access[]> {
  const rows = await records(caller)
    .where('roomId', '=', roomId)
    .where('status', '!=', 'revoked')
    .execute();
  return rows.map(row => accessOf(caller, permit, row));
}

/** By room, who can see it or can let themselves in by e-mail. Each name is opened once. */
export async function visitorNames(
  caller: Caller,
  permit: Permit,
  onlyRoomId?: string,
): Promise<Map<string, string[]>> {
  const rows = await records(caller)
    .where(onlyRoomId ? 'roomId' : 'palaceId', '=', onlyRoomId ?? permit.palace.id)
    .where('access.emailHash', 'is not', null)
    .where('status', '!=', 'revoked')
    .execute();
  const names = new Map<string | null, string>();
  const byRoom = new Map<string, string[]>();
  for (const row of rows) {
    if (isExpired(caller, row)) continue;
    const who = row.userId ?? row.emailHash;
    const name = names.get(who) ?? knownAs(accessOf(caller, permit, row));
    names.set(who, name);
    byRoom.set(row.roomId, [...(byRoom.get(row.roomId) ?? []), name]);
  }
  return byRoom;
}

export async function showInvitation(
  caller: Caller,
  { access, palace, key }: InvitePermit,
): Promise<Invitation> {
  const { db, keyring } = caller;
  const { roomId, role, status } = access;
  const { room, owner } = await db
    .selectFrom(['rooms', 'users'])
    .select(['rooms.sealed as room', 'users.sealed as owner'])
    .where('rooms.id', '=', roomId)
    .where('users.id', '=', palace.ownerId)
    .executeTakeFirstOrThrow();
  const inviter = openRow(keyring.serverKey, 'users', { id: palace.ownerId, sealed: owner });
  return {
    id: openRow(key, 'access', access).token,
    roomId,
    palaceId: palace.id,
    palaceName: openRow(key, 'palaces', palace).name,
    roomTitle: openRow(key, 'rooms', { id: roomId, sealed: room }).title,
    inviterName: knownAs(inviter),
    role,
    status: status === 'accepted' ? status : 'pending',
    isExpired: isExpired(caller, access),
    expiresAt: isoTime(access.expiresAt),
  };
}
