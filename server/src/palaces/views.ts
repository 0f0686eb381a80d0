import type { Palace, Room, Wing } from '@palace/domain';

import type { Permit } from '../access/permit';
import { isoTime } from '../infra/clock';
import type { Db } from '../infra/database';
import { openRow } from '../infra/sealed-text';
import type { RoomRow, WingRow } from '../infra/tables';
import { paintingsOf } from '../memories/views';
import type { Caller } from '../services';

/** The rooms that match and are open to the caller, in order. */
async function showRooms(
  db: Db,
  permit: Permit,
  match: Partial<Pick<RoomRow, 'id' | 'wingId' | 'palaceId'>>,
): Promise<Room[]> {
  const rows = await db
    .selectFrom('rooms')
    .selectAll()
    .select(eb => {
      const hung = eb
        .selectFrom('memories')
        .whereRef('memories.roomId', '=', 'rooms.id')
        .where('deletedAt', 'is', null);
      const newest = hung.orderBy('createdAt', 'desc').limit(1);
      return [
        hung.select(eb.fn.countAll<number>().as('count')).as('memoryCount'),
        newest.select('memories.id').as('coverMemoryId'),
        newest.select('pictureVersion').as('coverPictureVersion'),
      ];
    })
    .where(eb => eb.and(match))
    .orderBy('position')
    .execute();

  const rooms: Room[] = [];
  for (const row of rows) {
    const role = permit.roleIn(row.id);
    if (!role) continue;
    const paintings = row.isCorridor
      ? await paintingsOf(db, permit, row.wingId).select(['id', 'pictureVersion']).execute()
      : null;
    rooms.push({
      id: row.id,
      wingId: row.wingId,
      palaceId: row.palaceId,
      ...openRow(permit.key, 'rooms', row),
      isCorridor: Boolean(row.isCorridor),
      order: row.position,
      dressing: row.dressing,
      role,
      visitors: [],
      memoryCount: paintings?.length ?? row.memoryCount ?? 0,
      coverMemoryId: paintings?.[0]?.id ?? row.coverMemoryId,
      coverPictureVersion: paintings?.[0]?.pictureVersion ?? row.coverPictureVersion,
    });
  }
  return rooms;
}

const wingOf = ({ key }: Permit, wing: WingRow, rooms: Room[]): Wing => ({
  id: wing.id,
  palaceId: wing.palaceId,
  theme: wing.theme,
  ...openRow(key, 'wings', wing),
  order: wing.position,
  rooms,
});

export async function showRoom(db: Db, permit: Permit, id: string): Promise<Room> {
  const [room] = await showRooms(db, permit, { id });
  return room;
}

export async function showWing(db: Db, permit: Permit, id: string): Promise<Wing> {
  const wing = await db
    .selectFrom('wings')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  return wingOf(permit, wing, await showRooms(db, permit, { wingId: id }));
}

export async function showPalace({ db, user }: Caller, permit: Permit): Promise<Palace> {
  const { palace, key } = permit;
  const wings = await db
    .selectFrom('wings')
    .selectAll()
    .where('palaceId', '=', palace.id)
    .orderBy('position')
    .execute();
  const roomsByWing = new Map(wings.map(wing => [wing.id, [] as Room[]]));
  for (const room of await showRooms(db, permit, { palaceId: palace.id }))
    roomsByWing.get(room.wingId)?.push(room);
  const lastHung = await db
    .selectFrom('memories')
    .select('createdAt')
    .where(eb => eb.and({ palaceId: palace.id, authorId: user.id, deletedAt: null }))
    .orderBy('createdAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  return {
    id: palace.id,
    ownerId: palace.ownerId,
    ownerName: '',
    role: permit.role,
    ...openRow(key, 'palaces', palace),
    status: palace.status,
    createdAt: isoTime(palace.createdAt),
    lastHungAt: lastHung ? isoTime(lastHung.createdAt) : null,
    // A wing with no room for the caller, not even its corridor, is closed to them.
    wings: wings
      .map(wing => wingOf(permit, wing, roomsByWing.get(wing.id) ?? []))
      .filter(wing => wing.rooms.length),
  };
}
