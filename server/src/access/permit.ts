import type { Role } from '@palace/domain';
import type { SelectQueryBuilder } from 'kysely';

import { type BinEntry, findEntry } from '../arranging/bin-entries';
import type { Db } from '../infra/database';
import { Refusal } from '../infra/refusal';
import type {
  FileRow,
  MemoryRow,
  PalaceRow,
  PersonRow,
  RoomRow,
  Tables,
  UploadRow,
  WingRow,
} from '../infra/tables';
import type { Caller } from '../services';
import { grantsIn, mayEnterWing, roleInPalace, roleInRoom } from './roles';
import { type Action, demand, may } from './rules';

// Every permission is decided here. A request gets a palace's key from a permit and from nowhere else,
// so code that skips the check has nothing that it can read.
//
// A closed palace, wing or room is refused with `no_access`, on which the app hides it. Anything else
// that is hidden from a visitor of the palace is answered for like something that does not exist.

export interface Permit {
  palace: PalaceRow;
  key: Buffer;
  /** The caller's strongest role anywhere in the palace. */
  role: Role;
  /** The rooms that the caller may enter. The others must be absent from every reply. */
  roomIds: 'all' | SelectQueryBuilder<Tables, 'access', { roomId: string }>;
}

export type LiveMemory = MemoryRow & { roomId: string; slotIndex: number };
export type Upload = UploadRow & FileRow;

export function found<Row>(row: Row | null | undefined | false, what: string): Row {
  if (!row) throw new Refusal('not_found', `There is no such ${what}.`);
  return row;
}

function permitFor(caller: Caller, palace: PalaceRow, role: Role): Permit {
  const roomIds = role === 'owner' ? 'all' : grantsIn(caller, palace.id).select('access.roomId');
  return { palace, key: caller.keyring.palaceKey(palace), role, roomIds };
}

/** The caller's own palaces, then those that are shared with them. */
export async function allPermits(caller: Caller): Promise<Permit[]> {
  const { db, user } = caller;
  const shared = db.selectFrom('access').select('palaceId').where('userId', '=', user.id);
  const palaces = await db
    .selectFrom('palaces')
    .selectAll()
    .where(eb => eb('ownerId', '=', user.id).or('id', 'in', shared))
    .orderBy(eb => eb('ownerId', '!=', user.id))
    .orderBy('createdAt')
    .execute();
  const permits: Permit[] = [];
  for (const palace of palaces) {
    const role = await roleInPalace(caller, palace);
    if (role) permits.push(permitFor(caller, palace, role));
  }
  return permits;
}

export async function permitPalace(caller: Caller, id: string, action: Action): Promise<Permit> {
  const row = await caller.db
    .selectFrom('palaces')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  const palace = found(row, 'palace');
  const role = await roleInPalace(caller, palace);
  demand(role, action);
  return permitFor(caller, palace, role);
}

/** For one palace or, with none named, for all that the caller may enter. */
export const permitsWithin = async (caller: Caller, palaceId?: string): Promise<Permit[]> =>
  palaceId ? [await permitPalace(caller, palaceId, 'see')] : allPermits(caller);

export async function permitWing(
  caller: Caller,
  id: string,
  action: Action,
): Promise<Permit & { wing: WingRow }> {
  const wing = found(
    await caller.db.selectFrom('wings').selectAll().where('id', '=', id).executeTakeFirst(),
    'wing',
  );
  const permit = await permitPalace(caller, wing.palaceId, 'see');
  demand((await mayEnterWing(caller, permit.palace, id)) ? permit.role : null, action);
  return { ...permit, wing };
}

export async function permitRoom(
  caller: Caller,
  id: string,
  action: Action,
): Promise<Permit & { room: RoomRow }> {
  const room = found(
    await caller.db.selectFrom('rooms').selectAll().where('id', '=', id).executeTakeFirst(),
    'room',
  );
  const permit = await permitPalace(caller, room.palaceId, 'see');
  demand(await roleInRoom(caller, permit.palace, room), action);
  return { ...permit, room };
}

export async function permitMemory(
  caller: Caller,
  id: string,
  action: Action,
): Promise<Permit & { memory: LiveMemory }> {
  const row = await caller.db
    .selectFrom('memories')
    .selectAll()
    .where('id', '=', id)
    .where('deletedAt', 'is', null)
    .$castTo<LiveMemory>()
    .executeTakeFirst();
  const memory = found(row, 'memory');
  const permit = await permitPalace(caller, memory.palaceId, 'see');
  const role = await roleInRoom(caller, permit.palace, { id: memory.roomId });
  demand(found(role, 'memory'), action, memory.authorId === caller.user.id);
  return { ...permit, memory };
}

/** A deleted memory is shown only to those who may restore it. A portrait, or one whose room has gone, is left to the owner. */
export async function mayRestore(
  caller: Caller,
  { palace, role }: Permit,
  memory: MemoryRow | undefined,
): Promise<boolean> {
  if (role === 'owner') return true;
  if (!memory?.roomId || memory.authorId !== caller.user.id) return false;
  const roleThere = await roleInRoom(caller, palace, { id: memory.roomId });
  return !!roleThere && may(roleThere, 'change', true);
}

export async function permitDeleted(
  caller: Caller,
  id: string,
): Promise<Permit & { entry: BinEntry }> {
  const entry = found(await findEntry(caller.db, id), 'deleted memory');
  const permit = await permitPalace(caller, (entry.memory ?? entry.person).palaceId, 'see');
  found(await mayRestore(caller, permit, entry.memory), 'deleted memory');
  return { ...permit, entry };
}

/** An upload is its sender's alone, for as long as they may hang in that palace. */
export async function permitUpload(
  caller: Caller,
  id: string,
): Promise<Permit & { upload: Upload }> {
  const row = await caller.db
    .selectFrom('uploads')
    .innerJoin('files', 'files.id', 'uploads.id')
    .selectAll()
    .where('uploads.id', '=', id)
    .executeTakeFirst();
  const upload = found(row, 'upload');
  const permit = await permitPalace(caller, upload.palaceId, 'see');
  found(upload.userId === caller.user.id, 'upload');
  demand(permit.role, 'hang');
  return { ...permit, upload };
}

/** The memories that hang in rooms that the caller may enter. */
export function memoriesSeenBy(
  db: Db,
  { palace, roomIds }: Permit,
): SelectQueryBuilder<Tables, 'memories', object> {
  const hung = db
    .selectFrom('memories')
    .where('memories.palaceId', '=', palace.id)
    .where('deletedAt', 'is', null);
  return roomIds === 'all' ? hung : hung.where('roomId', 'in', roomIds);
}

/** A visitor knows only of the people who are tagged in memories that they can see. */
export function peopleSeenBy(db: Db, permit: Permit): SelectQueryBuilder<Tables, 'people', object> {
  const people = db.selectFrom('people').where('palaceId', '=', permit.palace.id);
  if (may(permit.role, 'keepTree')) return people;
  const tagged = memoriesSeenBy(db, permit).innerJoin('tags', 'memoryId', 'id').select('personId');
  return people.where('id', 'in', tagged);
}

export async function permitPerson(
  caller: Caller,
  id: string,
  action: Action,
): Promise<Permit & { person: PersonRow }> {
  const { db } = caller;
  const row = await db.selectFrom('people').selectAll().where('id', '=', id).executeTakeFirst();
  const person = found(row, 'person');
  const permit = await permitPalace(caller, person.palaceId, 'see');
  const seen = peopleSeenBy(db, permit).select('id').where('id', '=', id);
  found(await seen.executeTakeFirst(), 'person');
  demand(permit.role, action);
  return { ...permit, person };
}

/** For a row that visitors never see. */
async function permitOwnersRow(
  caller: Caller,
  table: 'relations' | 'access',
  id: string,
  what: string,
): Promise<Permit> {
  const row = await caller.db
    .selectFrom(table)
    .select('palaceId')
    .where('id', '=', id)
    .executeTakeFirst();
  const permit = await permitPalace(caller, found(row, what).palaceId, 'see');
  return found(permit.role === 'owner' && permit, what);
}

export const permitRelation = (caller: Caller, id: string): Promise<Permit> =>
  permitOwnersRow(caller, 'relations', id, 'relation');

export const permitAccess = (caller: Caller, id: string): Promise<Permit> =>
  permitOwnersRow(caller, 'access', id, 'visitor');
