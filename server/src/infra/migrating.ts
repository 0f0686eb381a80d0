import { type Migration, Migrator, sql } from 'kysely';

import type { Db } from './database';
import * as firstTables from './migrations/0001-first-tables';
import { SetupError } from './refusal';

export const MIGRATIONS: Record<string, Migration> = { '0001-first-tables': firstTables };

/** The names sort in the order in which they run. */
export const latestMigration = (): string => Object.keys(MIGRATIONS).sort().at(-1)!;

async function migrationsDone(db: Db): Promise<string[]> {
  const tables = await db.introspection.getTables({ withInternalKyselyTables: true });
  if (!tables.some(({ name }) => name === 'kysely_migration')) return [];
  const { rows } = await sql<{ name: string }>`select "name" from "kysely_migration"`.execute(db);
  return rows.map(({ name }) => name);
}

/** `beforeChange` runs only when there is data, and its format is about to change. */
export async function migrate(db: Db, beforeChange?: () => Promise<void>): Promise<void> {
  const done = await migrationsDone(db);
  if (done.some(name => !(name in MIGRATIONS))) {
    throw new SetupError(
      'This data was written by a newer version of Family Memory Palace. Update this one to open it. Nothing was changed.',
    );
  }
  if (done.includes(latestMigration())) return;
  if (done.length) await beforeChange?.();
  const provider = { getMigrations: async () => MIGRATIONS };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw error;
}
