import { KEEP_DELETED_DAYS } from '@palace/domain';

import { DAY_MS } from '../infra/clock';
import type { Db } from '../infra/database';
import { cancelJob } from '../infra/jobs';
import type { MemoryRow, PersonRow, ReplacedFileRow } from '../infra/tables';
import { eraseInterview, interviewOfMemory } from '../interviews/takes';
import { dropFile } from '../media/files';
import { type Services, transact } from '../services';

export const KEEP_DELETED_MS = KEEP_DELETED_DAYS * DAY_MS;

/** Counting today, so the last day is 1. */
export const daysLeftAfter = (deletedAt: number, now: number): number =>
  Math.max(1, KEEP_DELETED_DAYS - Math.floor((now - deletedAt) / DAY_MS));

/** A deleted memory, an original that was taken out of a memory, or a person's earlier portrait. */
export type BinEntry = { id: string; deletedAt: number; bytes: number } & (
  | { memory: MemoryRow; file?: ReplacedFileRow; person?: never }
  | { person: PersonRow; memory?: never; file?: never }
);

/** What a memory counts against the quota. */
export const bytesOf = (memory: MemoryRow): number =>
  memory.mediaBytes + memory.voiceBytes + memory.answerBytes;

function entryOf(memory: MemoryRow, file?: ReplacedFileRow): BinEntry | undefined {
  const { id, deletedAt } = file ?? memory;
  if (deletedAt === null) return undefined;
  return { id, deletedAt, bytes: file?.bytes ?? bytesOf(memory), memory, file };
}

async function portraitEntries(
  db: Db,
  column: 'replacedPortraits.id' | 'palaceId',
  values: string[],
): Promise<BinEntry[]> {
  const rows = await db
    .selectFrom('replacedPortraits')
    .innerJoin('people', 'people.id', 'personId')
    .selectAll('people')
    .select(['replacedPortraits.id as fileId', 'bytes', 'deletedAt'])
    .where(column, 'in', values)
    .execute();
  return rows.map(({ fileId, bytes, deletedAt, ...person }) => ({
    id: fileId,
    bytes,
    deletedAt,
    person,
  }));
}

export async function findEntry(db: Db, id: string): Promise<BinEntry | undefined> {
  const file = await db
    .selectFrom('replacedFiles')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  const memory = await db
    .selectFrom('memories')
    .selectAll()
    .where('id', '=', file?.memoryId ?? id)
    .executeTakeFirst();
  return memory
    ? entryOf(memory, file)
    : (await portraitEntries(db, 'replacedPortraits.id', [id]))[0];
}

/** The longest-deleted first. A memory's earlier files always come before the memory itself. */
export async function entriesIn(db: Db, palaceIds: string[]): Promise<BinEntry[]> {
  const memories = db.selectFrom('memories').where('palaceId', 'in', palaceIds);
  const ofThese = db.selectFrom('replacedFiles').where('memoryId', 'in', memories.select('id'));
  const files = await ofThese.selectAll().execute();
  const rows = await memories
    .selectAll()
    .where(eb => eb('deletedAt', 'is not', null).or('id', 'in', ofThese.select('memoryId')))
    .orderBy('createdAt')
    .execute();
  const byId = new Map(rows.map(row => [row.id, row]));
  const replaced = files.map(file => {
    const memory = byId.get(file.memoryId);
    return memory && entryOf(memory, file);
  });
  const portraits = await portraitEntries(db, 'palaceId', palaceIds);
  return [...replaced, ...portraits, ...rows.map(row => entryOf(row))]
    .filter(entry => !!entry)
    .sort((a, b) => a.deletedAt - b.deletedAt);
}

/** For good. A memory takes its earlier files and its interview with it. Call it in a transaction. */
export async function eraseEntry(inside: Services, { id, memory, file }: BinEntry): Promise<void> {
  const { db } = inside;
  const earlier = await db
    .deleteFrom(memory ? 'replacedFiles' : 'replacedPortraits')
    .where(memory && !file ? 'memoryId' : 'id', '=', id)
    .returning('id')
    .execute();
  const fileIds = earlier.map(each => each.id);
  if (memory && !file) {
    const interview = await interviewOfMemory(db, id);
    if (interview) await eraseInterview(inside, interview);
    await db.deleteFrom('memories').where('id', '=', id).execute();
    fileIds.push(memory.fileId, ...(memory.voiceFileId ? [memory.voiceFileId] : []));
  }
  for (const subject of [id, ...fileIds]) await cancelJob(db, 'purge-memory', subject);
  for (const fileId of fileIds) await dropFile(inside, fileId);
}

/** Goes by the row and not by the job's time, so what is no longer deleted is safe. */
export function purgeEntry(services: Services, id: string): Promise<number | void> {
  return transact(services, async inside => {
    const entry = await findEntry(inside.db, id);
    if (!entry) return undefined;
    const dueAt = entry.deletedAt + KEEP_DELETED_MS;
    return dueAt > inside.now() ? dueAt : eraseEntry(inside, entry);
  });
}
