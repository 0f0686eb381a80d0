import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  type DatabaseConnection,
  Kysely,
  sql,
  SqliteAdapter,
  SqliteDriver,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type TransactionSettings,
} from 'kysely';

import { type Db, engines } from './database';
import { LogSync } from './log-sync';
import { migrate } from './migrating';
import type { Tables } from './tables';
import { copyBeforeUpgrade, dropOldUpgradeCopy } from './upgrade-copy';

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

  constructor(private readonly database: Sqlite.Database, private readonly log?: LogSync) {
    super({ database });
    this.countChanges = database.prepare('select total_changes()').pluck();
  }

  /** A writer takes the lock at once, so that another process can't write between our read and our write. */
  override async beginTransaction(
    connection: DatabaseConnection,
    settings?: TransactionSettings,
  ): Promise<void> {
    const begin = settings?.accessMode === 'read only' ? 'begin' : 'begin immediate';
    await connection.executeQuery(CompiledQuery.raw(begin));
  }

  /** On a full disk SQLite has rolled back already, and the error of doing so again would hide the cause. */
  override async rollbackTransaction(connection: DatabaseConnection): Promise<void> {
    if (this.database.inTransaction) await super.rollbackTransaction(connection);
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

async function emptyLog(db: Db): Promise<boolean> {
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

export async function openSqlite(path: string): Promise<Db> {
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
  engines.set(db, { untilDurable: async () => log?.settled(), emptyLog: () => emptyLog(db) });
  try {
    await migrate(db, () => copyBeforeUpgrade(database));
    await dropOldUpgradeCopy(path);
  } catch (error) {
    await db.destroy();
    throw error;
  }
  return db;
}
