import { type Memory, PAINTINGS_PER_CORRIDOR, precisionOf } from '@palace/domain';
import type { SelectQueryBuilder } from 'kysely';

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
  return roomIds === 'all' ? paintings : paintings.where('roomId', 'in', roomIds);
}

const secondsOf = (ms: number | null): number | null => (ms === null ? null : ms / 1000);

export async function showMemories(
  { db, keyring }: Caller,
  { key }: Permit,
  rows: LiveMemory[],
): Promise<Memory[]> {
  if (!rows.length) return [];
  const authors = await db
    .selectFrom('users')
    .select(['id', 'sealed'])
    .where('id', 'in', [...new Set(rows.map(row => row.authorId))])
    .execute();
  const names = new Map(
    authors.map(author => [author.id, openRow(keyring.serverKey, 'users', author).displayName]),
  );
  return rows.map(row => {
    const text = openRow(key, 'memories', row);
    return {
      id: row.id,
      roomId: row.roomId,
      palaceId: row.palaceId,
      authorId: row.authorId,
      authorName: names.get(row.authorId) ?? '',
      ...text,
      datePrecision: text.dateValue ? precisionOf(text.dateValue) : null,
      mediaType: row.mediaType,
      mediaBytes: row.mediaBytes,
      mediaStatus: row.mediaStatus,
      mediaSeconds: secondsOf(row.mediaMs),
      voiceStatus: row.voiceStatus,
      voiceSeconds: secondsOf(row.voiceMs),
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
