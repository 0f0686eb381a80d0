import type { Palace, Room, Wing } from '@palace/domain';

import { memoriesSeenBy, type Permit } from '../access/permit';
import { knownAs } from '../account/users';
import { isoTime } from '../infra/clock';
import { openRow } from '../infra/sealed-text';
import type { WingRow } from '../infra/tables';
import type { Caller } from '../services';
import { roomsByWing } from './room-views';

const wingOf = ({ key }: Permit, wing: WingRow, rooms: Map<string, Room[]>): Wing => ({
  id: wing.id,
  palaceId: wing.palaceId,
  theme: wing.theme,
  ...openRow(key, 'wings', wing),
  order: wing.position,
  rooms: rooms.get(wing.id) ?? [],
});

/** For the owner. */
export async function showWing(caller: Caller, permit: Permit, id: string): Promise<Wing> {
  const wing = await caller.db
    .selectFrom('wings')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  return wingOf(permit, wing, await roomsByWing(caller, permit, { wingId: id }));
}

async function ownerName({ db, keyring, user }: Caller, { palace }: Permit): Promise<string> {
  const other = db.selectFrom('users').selectAll().where('id', '=', palace.ownerId);
  const owner = palace.ownerId === user.id ? user : await other.executeTakeFirstOrThrow();
  return knownAs(openRow(keyring.serverKey, 'users', owner));
}

export async function showPalace(caller: Caller, permit: Permit): Promise<Palace> {
  const { db, user } = caller;
  const { palace, key, role } = permit;
  const wings = await db
    .selectFrom('wings')
    .selectAll()
    .where('palaceId', '=', palace.id)
    .orderBy('position')
    .execute();
  const rooms = await roomsByWing(caller, permit, { palaceId: palace.id });
  const lastHung = await memoriesSeenBy(db, permit)
    .select('createdAt')
    .where('authorId', '=', user.id)
    .orderBy('createdAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  return {
    id: palace.id,
    ownerId: palace.ownerId,
    ownerName: await ownerName(caller, permit),
    role,
    ...openRow(key, 'palaces', palace),
    // A handover is no news for a visitor to come upon.
    status: role === 'owner' ? palace.status : 'active',
    createdAt: isoTime(palace.createdAt),
    lastHungAt: lastHung ? isoTime(lastHung.createdAt) : null,
    // Numbered anew, since a gap would betray a closed wing.
    wings: wings
      .filter(wing => rooms.has(wing.id))
      .map((wing, position) => wingOf(permit, { ...wing, position }, rooms)),
  };
}
