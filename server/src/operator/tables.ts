import { type Kysely, sql } from 'kysely';

import type { Db } from '../infra/database';
import type { Tables } from '../infra/tables';

/**
 * Every table, each after those that it refers to, with an indexed column to read it by. The column
 * need not be unique: rows that share a value stay together, as an original and its copies must.
 */
const READ_BY: { [Table in keyof Tables]: keyof Tables[Table] & string } = {
  secrets: 'id',
  users: 'id',
  sessions: 'tokenHash',
  signIns: 'id',
  passkeys: 'id',
  passkeyChallenges: 'id',
  palaces: 'id',
  wings: 'id',
  rooms: 'id',
  files: 'originalId',
  fileParts: 'fileId',
  uploads: 'id',
  memories: 'id',
  replacedFiles: 'id',
  people: 'id',
  replacedPortraits: 'id',
  tags: 'memoryId',
  relations: 'id',
  interviews: 'id',
  answers: 'id',
  takes: 'id',
  access: 'id',
  sentInvites: 'userId',
  legacyPlans: 'id',
  legacyNamings: 'planId',
  exportJobs: 'id',
  erasures: 'id',
  formerOwners: 'palaceId',
  outbox: 'id',
  jobs: 'subject',
};

export const TABLE_NAMES = Object.keys(READ_BY) as (keyof Tables)[];

export type AnyRow = Record<string, string | number | Buffer | null>;

const ROWS_PER_PAGE = 200;

export const untyped = (db: Db) => db as unknown as Kysely<Record<string, AnyRow>>;

/** A page at a time, so memory does not grow with the table. */
export async function* pagesOf<Table extends keyof Tables>(
  db: Db,
  table: Table,
): AsyncGenerator<Tables[Table][]> {
  const column: string = READ_BY[table];
  const all = untyped(db).selectFrom<string>(table).orderBy(column);
  for (let rest = all; ; ) {
    const last = await rest.select(column).limit(1).offset(ROWS_PER_PAGE).executeTakeFirst();
    const page = last ? rest.where(column, '<=', last[column]) : rest;
    const rows = await page.selectAll().execute();
    if (rows.length) yield rows as unknown as Tables[Table][];
    if (!last) return;
    rest = all.where(column, '>', last[column]);
  }
}

/** Sees the database as it was at one moment, and keeps no writer waiting. */
export const inSnapshot = <Result>(db: Db, work: (db: Db) => Promise<Result>): Promise<Result> =>
  db.transaction().setIsolationLevel('repeatable read').setAccessMode('read only').execute(work);

export async function storedBytes(db: Db): Promise<number> {
  const { bytes } = await db
    .selectFrom('fileParts')
    .select(sql<number>`coalesce(sum("bytes"), 0)`.as('bytes'))
    .executeTakeFirstOrThrow();
  return bytes;
}
