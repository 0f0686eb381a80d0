import { Migrator } from 'kysely';

import type { Db } from './database';
import * as firstTables from './migrations/0001-first-tables';

const MIGRATIONS = { '0001-first-tables': firstTables };

export async function migrate(db: Db): Promise<void> {
  const provider = { getMigrations: async () => MIGRATIONS };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw error;
}
