import { randomUUID } from 'node:crypto';

import type { Room } from '@palace/domain';

import { type Permit, permitRoom, permitWing } from '../access/permit';
import { type Db, lockPalace } from '../infra/database';
import { Refusal } from '../infra/refusal';
import { sealRow } from '../infra/sealed-text';
import type { RoomRow } from '../infra/tables';
import { type Caller, transact } from '../services';
import { changePlace, type PlaceChanges, removePlace } from './places';
import { showRoom } from './room-views';

/** Sorts before every room. */
export const CORRIDOR_POSITION = -1;

async function lockRooms(
  db: Db,
  { palace }: Permit,
  wingId: string,
): Promise<{ table: 'rooms'; rows: RoomRow[] }> {
  await lockPalace(db, palace.id);
  const rows = await db
    .selectFrom('rooms')
    .selectAll()
    .where('wingId', '=', wingId)
    .where('isCorridor', '=', 0)
    .orderBy('position')
    .execute();
  return { table: 'rooms', rows };
}

export async function insertRoom(
  db: Db,
  { palace, key }: Permit,
  { title, ...place }: Pick<RoomRow, 'wingId' | 'position' | 'dressing'> & { title: string },
): Promise<string> {
  const id = randomUUID();
  const isCorridor = place.position === CORRIDOR_POSITION ? 1 : 0;
  await db
    .insertInto('rooms')
    .values({
      id,
      palaceId: palace.id,
      isCorridor,
      ...place,
      sealed: sealRow(key, 'rooms', id, { title }),
    })
    .execute();
  return id;
}

export function addRoom(
  caller: Caller,
  { wingId, title }: { wingId: string; title: string },
): Promise<Room> {
  return transact(caller, async inside => {
    const permit = await permitWing(inside, wingId, 'build');
    const { rows } = await lockRooms(inside.db, permit, wingId);
    // The next number differs from its neighbour's however many dressings a wing has.
    const dressing = (rows.at(-1)?.dressing ?? -1) + 1;
    const id = await insertRoom(inside.db, permit, {
      wingId,
      title,
      position: rows.length,
      dressing,
    });
    return showRoom(inside, permit, { id, wingId });
  });
}

export function changeRoom(caller: Caller, id: string, changes: PlaceChanges): Promise<Room> {
  return transact(caller, async inside => {
    const permit = await permitRoom(inside, id, 'build');
    if (permit.room.isCorridor && changes.order !== undefined) {
      throw new Refusal('not_allowed', 'A corridor has no place among the rooms.');
    }
    await changePlace(
      inside.db,
      permit,
      await lockRooms(inside.db, permit, permit.room.wingId),
      id,
      changes,
    );
    return showRoom(inside, permit, permit.room);
  });
}

export function removeRoom(caller: Caller, id: string): Promise<void> {
  return transact(caller, async inside => {
    const permit = await permitRoom(inside, id, 'build');
    if (permit.room.isCorridor)
      throw new Refusal('not_allowed', 'A corridor goes only with its wing.');
    await removePlace(inside, permit, await lockRooms(inside.db, permit, permit.room.wingId), id);
  });
}
