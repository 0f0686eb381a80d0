import type { Role } from '@palace/domain';
import type { SelectQueryBuilder } from 'kysely';

import type { Db } from '../infra/database';
import type { PalaceRow, RoomRow, Tables } from '../infra/tables';
import type { Caller } from '../services';

// The one place that turns a user into roles. A visitor may have thousands of rooms, so these ask
// an index for one row, or give a subquery, and never load the list.

/** The caller's accepted Access records. */
export const grantsIn = (
  { db, user }: Caller,
  palaceId: string,
): SelectQueryBuilder<Tables, 'access', object> =>
  db.selectFrom('access').where('userId', '=', user.id).where('access.palaceId', '=', palaceId);

/** The strongest role in any room. */
export async function roleInPalace(caller: Caller, palace: PalaceRow): Promise<Role | null> {
  if (palace.ownerId === caller.user.id) return 'owner';
  // "contributor" sorts before "viewer".
  const strongest = grantsIn(caller, palace.id).select('role').orderBy('role').limit(1);
  return (await strongest.executeTakeFirst())?.role ?? null;
}

/** Nothing can be done in a corridor but look, and any room of its wing opens it. */
export const CORRIDOR_ROLE = 'viewer';

export async function roleInRoom(
  caller: Caller,
  palace: PalaceRow,
  room: Pick<RoomRow, 'id'> | RoomRow,
): Promise<Role | null> {
  const { db, user } = caller;
  if (palace.ownerId === user.id) return 'owner';
  if ('isCorridor' in room && room.isCorridor)
    return (await mayEnterWing(caller, palace, room.wingId)) ? CORRIDOR_ROLE : null;
  const grant = await db
    .selectFrom('access')
    .select('role')
    .where(eb => eb.and({ roomId: room.id, userId: user.id }))
    .executeTakeFirst();
  return grant?.role ?? null;
}

export async function mayEnterWing(
  caller: Caller,
  palace: PalaceRow,
  wingId: string,
): Promise<boolean> {
  if (palace.ownerId === caller.user.id) return true;
  const grant = grantsIn(caller, palace.id)
    .innerJoin('rooms', 'rooms.id', 'roomId')
    .select('roomId')
    .where('wingId', '=', wingId)
    .limit(1);
  return !!(await grant.executeTakeFirst());
}

/** Everyone but the owner who may hang somewhere in the palace. */
export const contributorsTo = (
  db: Db,
  palaceId: string,
): SelectQueryBuilder<Tables, 'access', { userId: string | null }> =>
  db
    .selectFrom('access')
    .select('access.userId')
    .where(eb => eb.and({ palaceId, role: 'contributor', status: 'accepted' }));
