import { type Kysely, sql } from 'kysely';

import { ACCOUNTS } from './accounts';
import { FILES } from './files';
import { JOBS } from './jobs';
import { MEMORIES } from './memories';
import { PALACES } from './palaces';
import { PEOPLE } from './people';
import { OUTBOX } from './outbox';
import { ACCESS } from './access';
import { INTERVIEWS } from './interviews';

// Only text, integer, bigint and bytea, with quoted names: the same statements run on PostgreSQL.
const STATEMENTS = [
  ACCOUNTS,
  PALACES,
  FILES,
  MEMORIES,
  JOBS,
  PEOPLE,
  OUTBOX,
  ACCESS,
  INTERVIEWS,
].join('');

export async function up(db: Kysely<unknown>): Promise<void> {
  for (const statement of STATEMENTS.split(';')) {
    if (statement.trim()) await sql.raw(statement).execute(db);
  }
}
