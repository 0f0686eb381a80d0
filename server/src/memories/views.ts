import { type Memory, PAINTINGS_PER_CORRIDOR, precisionOf } from '@palace/domain';
import { type SelectQueryBuilder, sql } from 'kysely';

import { type LiveMemory, type Permit, permitMemory, permitRoom } from '../access/permit';
import { isoTime } from '../infra/clock';
import type { Db } from '../infra/database';
import { openRow } from '../infra/sealed-text';
import type { Tables } from '../infra/tables';
import type { Caller } from '../services';

/** Closed rooms are left out before the twelve are taken, so a visitor's corridor has no telling gaps. */
export function paintingsOf(
  db: Db,
  { roomIds }: Permit,
  wingId: string,
): SelectQueryBuilder<Tables, 'memories', object> {
  const paintings = db
    .selectFrom('memories')
    .where('wingId', '=', wingId)
    .where('deletedAt', 'is', null)
    .where('corridorAt', 'is not', null)
    .orderBy('corridorAt', 'desc')
    .limit(PAINTINGS_PER_CORRIDOR);
  if (roomIds === 'all') return paintings;
  // Asked per painting, since `in` would list all of a visitor's rooms again for each corridor.
  const grant = roomIds.where('access.roomId', '=', sql.ref<string>('memories.roomId'));
  return paintings.where(eb => eb.exists(grant));
}

const secondsOf = (ms: number | null): number | null => (ms === null ? null : ms / 1000);

type Credits = Pick<Memory, 'authorName' | 'people'>;

/** Authors and people in one query, with each name opened once. */
async function creditsOf(
  { db, keyring }: Caller,
  { key }: Permit,
  memoryIds: string[],
): Promise<Map<string, Credits>> {
  const rows = await db
    .selectFrom('memories')
    .leftJoin('users', 'users.id', 'authorId')
    .leftJoin('tags', 'memoryId', 'memories.id')
    .leftJoin('people', 'people.id', 'personId')
    .select(['memories.id', 'authorId', 'personId'])
    .select(['users.sealed as author', 'people.sealed as person'])
    .where('memories.id', 'in', memoryIds)
    .execute();
  const names = new Map<string, string>();
  const nameOf = (id: string, open: () => string): string => {
    const name = names.get(id) ?? open();
    names.set(id, name);
    return name;
  };
  const credits = new Map<string, Credits>();
  for (const { id, authorId, author, personId, person } of rows) {
    const authorName = nameOf(`users/${authorId}`, () =>
      authorId && author
        ? openRow(keyring.serverKey, 'users', { id: authorId, sealed: author }).displayName
        : '',
    );
    const people = credits.get(id)?.people ?? [];
    credits.set(id, { authorName, people });
    if (!personId || !person) continue;
    const open = (): string => openRow(key, 'people', { id: personId, sealed: person }).name;
    people.push({ id: personId, name: nameOf(personId, open) });
  }
  return credits;
}

export async function showMemories(
  caller: Caller,
  permit: Permit,
  rows: LiveMemory[],
): Promise<Memory[]> {
  if (!rows.length) return [];
  const credits = await creditsOf(
    caller,
    permit,
    rows.map(row => row.id),
  );
  return rows.map(row => {
    const text = openRow(permit.key, 'memories', row);
    const { authorName = '', people = [] } = credits.get(row.id) ?? {};
    people.sort((a, b) => a.name.localeCompare(b.name));
    return {
      id: row.id,
      roomId: row.roomId,
      palaceId: row.palaceId,
      authorId: row.authorId,
      authorName,
      ...text,
      datePrecision: text.dateValue ? precisionOf(text.dateValue) : null,
      personIds: people.map(person => person.id),
      people,
      mediaType: row.mediaType,
      mediaBytes: row.mediaBytes,
      mediaStatus: row.mediaStatus,
      mediaSeconds: secondsOf(row.mediaMs),
      voiceStatus: row.voiceStatus,
      voiceSeconds: secondsOf(row.voiceMs),
      answerCount: row.answerCount ?? undefined,
      pictureVersion: row.pictureVersion,
      width: row.width,
      height: row.height,
      displayForm: row.displayForm,
      inCorridor: row.corridorAt !== null,
      slotIndex: row.slotIndex,
      version: row.version,
      createdAt: isoTime(row.createdAt),
    };
  });
}

export async function showMemory(caller: Caller, id: string): Promise<Memory> {
  const permit = await permitMemory(caller, id, 'see');
  const [memory] = await showMemories(caller, permit, [permit.memory]);
  return memory;
}

export async function showRoomMemories(caller: Caller, roomId: string): Promise<Memory[]> {
  const permit = await permitRoom(caller, roomId, 'see');
  const hung = permit.room.isCorridor
    ? paintingsOf(caller.db, permit, permit.room.wingId)
    : caller.db
        .selectFrom('memories')
        .where('roomId', '=', roomId)
        .where('slotIndex', 'is not', null)
        .orderBy('slotIndex');
  return showMemories(caller, permit, await hung.selectAll().$castTo<LiveMemory>().execute());
}
