import type { Addresses } from './infra/addresses';
import type { BlobStore } from './infra/blob-store';
import type { Clock } from './infra/clock';
import type { Config } from './infra/config';
import type { Db } from './infra/database';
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

/** Runs `work` with the transaction as its `db`, so that the outer one is out of reach. No file or network waits inside. */
export function transact<Context extends { db: Db }, Result>(
  context: Context,
  work: (inside: Context) => Promise<Result>,
): Promise<Result> {
  return context.db.transaction().execute(db => work({ ...context, db }));
}
