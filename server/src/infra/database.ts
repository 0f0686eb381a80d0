import type { Kysely } from 'kysely';

import type { Tables } from './tables';

/** The database or a transaction. Inside a transaction, using the outer one hangs on SQLite. */
export type Db = Kysely<Tables>;

/** What only one kind of database needs done. */
interface Engine {
  untilDurable?(): Promise<void>;
  emptyLog?(): Promise<boolean>;
  repeatOnConflict?<Result>(attempt: () => Promise<Result>): Promise<Result>;
}

export const engines = new WeakMap<Db, Engine>();

/** A read may see a commit a moment before it is on the disk. Await this before acting for good on one. */
export const untilDurable = async (db: Db): Promise<void> => engines.get(db)?.untilDurable?.();

/** SQLite overwrites deleted rows, but their old pages stay in its log until this. False if a reader was in the way. */
export const emptyLog = async (db: Db): Promise<boolean> => engines.get(db)?.emptyLog?.() ?? true;

/** Acts as if no other transaction ran meanwhile. To that end, `work` may be undone and run again. */
export function inTransaction<Result>(db: Db, work: (trx: Db) => Promise<Result>): Promise<Result> {
  const attempt = (): Promise<Result> => db.transaction().execute(work);
  return engines.get(db)?.repeatOnConflict?.(attempt) ?? attempt();
}

/** Makes this transaction the palace's only writer. An update that changes nothing is a row lock in any SQL. */
export async function lockPalace(trx: Db, palaceId: string): Promise<void> {
  await trx
    .updateTable('palaces')
    .set(eb => ({ status: eb.ref('status') }))
    .where('id', '=', palaceId)
    .execute();
}
