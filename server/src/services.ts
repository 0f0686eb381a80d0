import type { Addresses } from './infra/addresses';
import type { BlobStore } from './infra/blob-store';
import type { Clock } from './infra/clock';
import type { Config } from './infra/config';
import { type Db, inTransaction } from './infra/database';
import type { Keyring } from './infra/keyring';
import type { Mailer } from './infra/mailer';
import type { UserRow } from './infra/tables';
import type { Terminal } from './infra/terminal';

export interface Services {
  config: Config;
  addresses: Addresses;
  db: Db;
  keyring: Keyring;
  blobs: BlobStore;
  mailer: Mailer;
  terminal: Terminal;
  now: Clock;
}

/** The services, acting for one signed-in user. */
export interface Caller extends Services {
  user: UserRow;
}

/**
 * Runs `work` with the transaction as its `db`, so that the outer one is out of reach. It may run
 * more than once, so it touches nothing but that `db`: no file, no network, no variable outside it.
 */
export function transact<Context extends { db: Db }, Result>(
  context: Context,
  work: (inside: Context) => Promise<Result>,
): Promise<Result> {
  return inTransaction(context.db, db => work({ ...context, db }));
}
