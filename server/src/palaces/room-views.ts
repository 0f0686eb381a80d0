import type { Room } from '@palace/domain';

import { found, type Permit } from '../access/permit';
import { CORRIDOR_ROLE } from '../access/roles';
import { may } from '../access/rules';
import { openRow } from '../infra/sealed-text';
import type { RoomRow } from '../infra/tables';
import { visitorNames } from '../invitations/views';
import { paintingsOf } from '../memories/views';
import type { Caller } from '../services';

type Match = Pick<RoomRow, 'id'> | Pick<RoomRow, 'wingId'> | Pick<RoomRow, 'palaceId'>;

/** The rooms that match and are open to the caller, in order, and the corridors that match. */
function roomRows(caller: Caller, { roomIds }: Permit, match: Match) {
  const rows = caller.db
    .selectFrom('rooms')
    .selectAll()
    .select(eb => {
      const hung = eb
        .selectFrom('memories')
        .whereRef('memories.roomId', '=', 'rooms.id')
        .where('deletedAt', 'is', null);
      const newest = hung.orderBy('createdAt', 'desc').limit(1);
      const grant = eb
        .selectFrom('access')
        .whereRef('access.roomId', '=', 'rooms.id')
        .where('userId', '=', caller.user.id);
      return [
        hung.select(eb.fn.countAll<number>().as('count')).as('memoryCount'),
        newest.select('memories.id').as('coverMemoryId'),
        newest.select('pictureVersion').as('coverPictureVersion'),
        grant.select('role').as('visitorRole'),
      ];
    })
    .where(eb => eb.and(match))
    .orderBy('position');
  if (roomIds === 'all') return rows.execute();
  return rows.where(eb => eb('isCorridor', '=', 1).or('id', 'in', roomIds)).execute();
}

/** A visitor's numbers count only their own rooms, since a gap would betray a closed one. */
function withoutGaps([corridor, ...rooms]: Room[]): Room[] {
  const dressings = [...new Set(rooms.map(room => room.dressing))].sort((a, b) => a - b);
  const ranks = new Map(dressings.map((dressing, rank) => [dressing, rank]));
  return [
    corridor,
    ...rooms.map((room, order) => ({ ...room, order, dressing: ranks.get(room.dressing) ?? 0 })),
  ];
}

/** By wing, leaving out those that are closed to the caller. Only an owner's match may name one room. */
export async function roomsByWing(
  caller: Caller,
  permit: Permit,
  match: Match,
): Promise<Map<string, Room[]>> {
  const isOwner = permit.role === 'owner';
  const rows = await roomRows(caller, permit, match);
  const openWings = new Set(rows.filter(row => isOwner || row.visitorRole).map(row => row.wingId));
  const visitors = may(permit.role, 'invite')
    ? await visitorNames(caller, permit, 'id' in match ? match.id : undefined)
    : undefined;

  const wings = new Map([...openWings].map(id => [id, [] as Room[]]));
  for (const row of rows) {
    const rooms = wings.get(row.wingId);
    if (!rooms) continue;
    const paintings = row.isCorridor
      ? await paintingsOf(caller.db, permit, row.wingId).select(['id', 'pictureVersion']).execute()
      : null;
    rooms.push({
      id: row.id,
      wingId: row.wingId,
      palaceId: row.palaceId,
      ...openRow(permit.key, 'rooms', row),
      isCorridor: Boolean(row.isCorridor),
      order: row.position,
      dressing: row.dressing,
      role: isOwner ? 'owner' : row.visitorRole ?? CORRIDOR_ROLE,
      visitors: visitors?.get(row.id) ?? [],
      memoryCount: paintings?.length ?? row.memoryCount ?? 0,
      coverMemoryId: paintings?.[0]?.id ?? row.coverMemoryId,
      coverPictureVersion: paintings?.[0]?.pictureVersion ?? row.coverPictureVersion,
    });
  }
  if (!isOwner) for (const [id, rooms] of wings) wings.set(id, withoutGaps(rooms));
  return wings;
}

export async function showRoom(
  caller: Caller,
  permit: Permit,
  { id, wingId }: Pick<RoomRow, 'id' | 'wingId'>,
): Promise<Room> {
  const wings = await roomsByWing(caller, permit, permit.role === 'owner' ? { id } : { wingId });
  return found(
    wings.get(wingId)?.find(room => room.id === id),
    'room',
  );
}
