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
import { LEGACY } from './legacy';
import { EXPORT } from './export';
import { DELETION } from './deletion';
import { PASSKEYS } from './passkeys';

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
  LEGACY,
  EXPORT,
  DELETION,
  PASSKEYS,
].join('');

export async function up(db: Kysely<unknown>): Promise<void> {
  for (const statement of STATEMENTS.split(';')) {
    if (statement.trim()) await sql.raw(statement).execute(db);
  }
}
