import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  type DatabaseConnection,
  Kysely,
  Migrator,
  SqliteAdapter,
  SqliteDriver,
  SqliteIntrospector,
  SqliteQueryCompiler,
} from 'kysely';

import * as firstTables from './migrations/0001-first-tables';
import type { Tables } from './tables';

/** The database or a transaction. Inside a transaction, using the outer one hangs on SQLite. */
export type Db = Kysely<Tables>;

const MIGRATIONS = { '0001-first-tables': firstTables };

const PRAGMAS = [
  'journal_mode = WAL',
  // WAL's default would let a power cut undo writes that we have acknowledged.
  'synchronous = FULL',
  'fullfsync = ON',
  'foreign_keys = ON',
  'secure_delete = ON',
];

/** Longer ones hold a list of values, and each length of list would be kept for good. */
const REUSED_SQL_MAX_CHARS = 1000;

/** Takes the write lock at once, so that another process can't write between our read and our write. */
class LockingDriver extends SqliteDriver {
  override async beginTransaction(connection: DatabaseConnection): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }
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
  database.prepare = ((sql: string) => {
    if (sql.length > REUSED_SQL_MAX_CHARS) return prepare(sql);
    if (!statements.has(sql)) statements.set(sql, prepare(sql));
    return statements.get(sql);
  }) as typeof prepare;
}

export async function openDatabase(path: string): Promise<Db> {
  const database = new Sqlite(path);
  PRAGMAS.forEach(pragma => database.pragma(pragma));
  reuseStatements(database);
  const db = new Kysely<Tables>({
    dialect: {
      createDriver: () => new LockingDriver({ database }),
      createAdapter: () => new AtomicMigrationAdapter(),
      createQueryCompiler: () => new SqliteQueryCompiler(),
      createIntrospector: kysely => new SqliteIntrospector(kysely),
    },
  });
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
