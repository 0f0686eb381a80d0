import {
  HandleEmptyInListsPlugin,
  Kysely,
  PostgresDialect,
  type PostgresPoolClient,
  replaceWithNoncontingentExpression,
  sql,
} from 'kysely';
import pg from 'pg';

import { Conflict, isOutage, repeatAtOnce, repeatInTurn } from './conflicts';
import { type Db, engines } from './database';
import { migrate } from './migrating';
import { Outage, Refusal } from './refusal';
import type { Tables } from './tables';

const CONNECTIONS = 10;
/** Any number will do, as long as every process takes the same. */
const MIGRATION_LOCK = 4780;
/** A process that froze in a transaction holds its rows for no longer. */
const IDLE_TRANSACTION_MS = 60_000;

const CONFLICT_CODES = /^40(001|P01)$/;
/** No connection, a read-only replica, no resources, a time-out or shutdown, a failing disk. */
const OUTAGE_CODES = /^(08|25006|25P03|53|57|58)/;
const NUL_IN_TEXT = '22021';

const outage = ({ message, code }: NodeJS.ErrnoException): Outage =>
  new Outage(`The database at DATABASE_URL is not available: ${message || code}`);

function explain(error: Error): Error {
  if (!(error instanceof pg.DatabaseError)) return outage(error);
  const { code = '' } = error;
  if (CONFLICT_CODES.test(code)) return new Conflict('The database is too busy.');
  if (code === NUL_IN_TEXT) return new Refusal('invalid_input', 'Text may hold no NUL character.');
  return OUTAGE_CODES.test(code) ? outage(error) : error;
}

/** One turn at a pooled connection. One that failed or hung is closed, and the pool makes another. */
function borrow(client: pg.PoolClient): PostgresPoolClient {
  let failure: Outage | undefined;
  let isInTransaction = false;

  async function send(text: string, values: unknown[]): Promise<pg.QueryResult> {
    if (failure) throw failure;
    return client.query(text, values).catch(cause => {
      const error = explain(cause);
      if (isOutage(error)) failure = error;
      throw error;
    });
  }

  async function query(text: string, values: unknown[]): Promise<pg.QueryResult> {
    if (isInTransaction) {
      isInTransaction = !/^(commit|rollback)$/.test(text);
      return send(text, values);
    }
    isInTransaction = /^(begin|start transaction)\b/.test(text);
    const result = await repeatAtOnce(() => send(text, values));
    // A backup's snapshot blocks nobody, and lasts as long as it must.
    if (isInTransaction && text.endsWith('read only'))
      await send('set local idle_in_transaction_session_timeout = 0', []);
    return result;
  }

  // Cursors, the other use of `query`, are never asked for.
  return { query, release: () => client.release(failure) } as unknown as PostgresPoolClient;
}

function createPool(url: string, waitLimitMs: number): pg.Pool {
  const types = new pg.TypeOverrides();
  // Our bytes, times, counts and sums are all far below 2^53.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  const pool = new pg.Pool({
    connectionString: url,
    types,
    max: CONNECTIONS,
    keepAlive: true,
    connectionTimeoutMillis: waitLimitMs,
    query_timeout: waitLimitMs,
    statement_timeout: waitLimitMs,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_MS,
    // Said here, where nothing in the address or in the server's settings can undo it.
    onConnect: client => client.query("set default_transaction_isolation = 'serializable'"),
  });
  // A lost connection fails the next query on it. Unheard, these events would end the process.
  return pool.on('error', () => {}).on('connect', client => client.on('error', () => {}));
}

/**
 * Every transaction and lone statement is serializable, so code that checks and then writes is as
 * safe here as under SQLite's single writer.
 */
export async function openPostgres(url: string, waitLimitMs: number): Promise<Db> {
  const pool = createPool(url, waitLimitMs);
  const connect = (): Promise<PostgresPoolClient> =>
    pool.connect().then(borrow, error => Promise.reject(outage(error)));
  const db = new Kysely<Tables>({
    dialect: new PostgresDialect({ pool: { connect, end: () => pool.end() } }),
    // SQLite takes `in ()`, and PostgreSQL does not.
    plugins: [new HandleEmptyInListsPlugin({ strategy: replaceWithNoncontingentExpression })],
  });
  engines.set(db, { repeatOnConflict: repeatInTurn() });

  try {
    // One process at a time. Kysely's own lock comes after its transaction has taken a snapshot.
    await db.connection().execute(async holder => {
      await sql`select pg_advisory_lock(${MIGRATION_LOCK})`.execute(holder);
      await migrate(db).finally(() => sql`select pg_advisory_unlock_all()`.execute(holder));
    });
  } catch (error) {
    await db.destroy();
    throw error;
  }
  return db;
}
