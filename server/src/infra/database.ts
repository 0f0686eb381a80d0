import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  type DatabaseConnection,
  Kysely,
  Migrator,
  sql,
  SqliteAdapter,
  SqliteDriver,
  SqliteIntrospector,
  SqliteQueryCompiler,
} from 'kysely';

import { LogSync } from './log-sync';
import * as firstTables from './migrations/0001-first-tables';
import type { Tables } from './tables';

/** The database or a transaction. Inside a transaction, using the outer one hangs on SQLite. */
export type Db = Kysely<Tables>;

const MIGRATIONS = { '0001-first-tables': firstTables };

const PRAGMAS = [
  'journal_mode = WAL',
  // This leaves syncing each commit to the driver below. Without that, a power cut could undo it.
  'synchronous = NORMAL',
  'fullfsync = ON',
  'foreign_keys = ON',
  'secure_delete = ON',
];

/** Longer ones hold a list of values, and each length of list would be kept for good. */
const REUSED_SQL_MAX_CHARS = 1000;

class DurableDriver extends SqliteDriver {
  private readonly countChanges: Sqlite.Statement;
  private changes: unknown = 0;

  constructor(database: Sqlite.Database, private readonly log?: LogSync) {
    super({ database });
    this.countChanges = database.prepare('select total_changes()').pluck();
  }

  /** Takes the write lock at once, so that another process can't write between our read and our write. */
  override async beginTransaction(connection: DatabaseConnection): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }

  /** Ends every query and transaction. One that wrote returns only when that is on the disk, while others go on. */
  override async releaseConnection(): Promise<void> {
    const before = this.changes;
    this.changes = this.countChanges.get();
    await Promise.all([this.changes !== before && this.log?.sync(), super.releaseConnection()]);
  }

  override async destroy(): Promise<void> {
    await this.log?.close();
    await super.destroy();
  }
}

const logs = new WeakMap<Db, LogSync | undefined>();

/** A read may see a commit a moment before it is on the disk. Await this before acting for good on one. */
export const untilDurable = async (db: Db): Promise<void> => logs.get(db)?.settled();

/** Deleted rows are overwritten in the database, but their old pages stay in its log until this. False if a reader was in the way. */
export async function emptyLog(db: Db): Promise<boolean> {
  const { rows } = await sql<{ busy: number }>`pragma wal_checkpoint(truncate)`.execute(db);
  return !rows[0].busy;
}

/** Makes a failed migration roll back whole. */
class AtomicMigrationAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

/** Kysely prepares every query anew, which costs more than running most of ours. Values are never in the text. */
function reuseStatements(database: Sqlite.Database): void {
  const prepare = database.prepare.bind(database);
  const statements = new Map<string, Sqlite.Statement>();
  database.prepare = ((text: string) => {
    if (text.length > REUSED_SQL_MAX_CHARS) return prepare(text);
    if (!statements.has(text)) statements.set(text, prepare(text));
    return statements.get(text);
  }) as typeof prepare;
}

export async function openDatabase(path: string): Promise<Db> {
  const database = new Sqlite(path);
  PRAGMAS.forEach(pragma => database.pragma(pragma));
  reuseStatements(database);
  const log = database.memory ? undefined : new LogSync(`${path}-wal`);
  const db = new Kysely<Tables>({
    dialect: {
      createDriver: () => new DurableDriver(database, log),
      createAdapter: () => new AtomicMigrationAdapter(),
      createQueryCompiler: () => new SqliteQueryCompiler(),
      createIntrospector: kysely => new SqliteIntrospector(kysely),
    },
  });
  logs.set(db, log);
  const provider = { getMigrations: async () => MIGRATIONS };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) {
    await db.destroy();
    throw error;
  }
  return db;
}

/** Makes this transaction the palace's only writer. An update that changes nothing is a row lock in any SQL. */
export async function lockPalace(trx: Db, palaceId: string): Promise<void> {
  await trx
    .updateTable('palaces')
    .set(eb => ({ status: eb.ref('status') }))
    .where('id', '=', palaceId)
    .execute();
}
