import { mayChangeMemory, type Role } from '@palace/domain';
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
import { type Action, demand, may } from './rules';

// Every permission is decided here. A request gets a palace's key from a permit and from nowhere else,
// so code that skips the check has nothing that it can read.

export interface Permit {
  palace: PalaceRow;
  key: Buffer;
  /** The caller's strongest role anywhere in the palace. */
  role: Role;
  /** Null for a room that is closed to the caller, and must be absent from every reply. */
  roleIn(roomId: string): Role | null;
  /** The rooms that the caller may enter. */
  roomIds: 'all' | string[];
}

export type LiveMemory = MemoryRow & { roomId: string; slotIndex: number };
export type Upload = UploadRow & FileRow;

function found<Row>(row: Row | undefined, what: string): Row {
  if (!row) throw new Refusal('not_found', `There is no such ${what}.`);
  return row;
}

/** The one place that turns a user and a palace into roles. */
function permitFor({ user, keyring }: Caller, palace: PalaceRow): Permit {
  const role = palace.ownerId === user.id ? 'owner' : null;
  demand(role, 'see');
  return {
    palace,
    key: keyring.palaceKey(palace),
    role: 'owner',
    roleIn: () => role,
    roomIds: 'all',
  };
}

export async function allPermits(caller: Caller): Promise<Permit[]> {
  const palaces = await caller.db
    .selectFrom('palaces')
    .selectAll()
    .where('ownerId', '=', caller.user.id)
    .orderBy('createdAt')
    .execute();
  return palaces.map(palace => permitFor(caller, palace));
}

export async function permitPalace(caller: Caller, id: string, action: Action): Promise<Permit> {
  const palace = await caller.db
    .selectFrom('palaces')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  const permit = permitFor(caller, found(palace, 'palace'));
  demand(permit.role, action);
  return permit;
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
  return { ...(await permitPalace(caller, wing.palaceId, action)), wing };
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
  demand(permit.roleIn(room.id), action);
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
  demand(permit.roleIn(memory.roomId), action, memory.authorId === caller.user.id);
  return { ...permit, memory };
}

/** A memory whose room has gone is left to the owner. */
function roleOver(permit: Permit, { roomId }: MemoryRow): Role | null {
  if (roomId) return permit.roleIn(roomId);
  return permit.role === 'owner' ? 'owner' : null;
}

/** A deleted memory is shown only to those who may restore it. */
export function mayRestore({ user }: Caller, permit: Permit, memory: MemoryRow): boolean {
  const role = roleOver(permit, memory);
  return !!role && mayChangeMemory(role, memory.authorId === user.id);
}

export async function permitDeleted(
  caller: Caller,
  id: string,
): Promise<Permit & { entry: BinEntry }> {
  const entry = found(await findEntry(caller.db, id), 'deleted memory');
  const { memory } = entry;
  const permit = await permitPalace(caller, memory.palaceId, 'see');
  demand(roleOver(permit, memory), 'change', memory.authorId === caller.user.id);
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
  const permit = await permitPalace(caller, upload.palaceId, 'hang');
  demand(upload.userId === caller.user.id ? permit.role : null, 'hang');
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

/** Someone who is hidden from a visitor is answered for like someone who does not exist. */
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

export async function permitRelation(caller: Caller, id: string): Promise<Permit> {
  const row = await caller.db
    .selectFrom('relations')
    .select('palaceId')
    .where('id', '=', id)
    .executeTakeFirst();
  return permitPalace(caller, found(row, 'relation').palaceId, 'keepTree');
}
