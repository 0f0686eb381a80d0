import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { emailField, planField, QUOTA_BYTES } from '@palace/domain';
import { z } from 'zod';

import { openFolderStore } from '../infra/blob-store';
import type { Config } from '../infra/config';
import { openSqlite } from '../infra/sqlite';
import { unlock } from '../infra/master-key';
import { SetupError } from '../infra/refusal';
import { setPlan } from './plans';

const argumentsSchema = z.tuple([emailField, z.string().toLowerCase().pipe(planField)]);

/** Works beside a running server. Returns what to tell the operator. */
export async function setPlanByCommand(config: Config, words: string[]): Promise<string> {
  const { data } = argumentsSchema.safeParse(words);
  if (!data) throw new SetupError('Usage: memory-palace plan EMAIL free|keeper');
  const [email, plan] = data;
  const databaseFile = join(config.dataDir, 'palace.db');
  if (!existsSync(databaseFile))
    throw new SetupError(
      `${config.dataDir} holds no palace. Set PALACE_DATA_DIR as the server has it.`,
    );

  const db = await openSqlite(databaseFile);
  try {
    const blobs = await openFolderStore(join(config.dataDir, 'files'));
    const { keyring } = await unlock(db, blobs, config);
    const user = await db
      .selectFrom('users')
      .select('id')
      .where('emailHash', '=', keyring.lookupHash('email', email))
      .executeTakeFirst();
    if (!user) throw new SetupError(`Nobody has signed in as ${email} yet.`);
    await setPlan(db, user.id, plan);
    return `${email} now has the ${plan} plan, with ${QUOTA_BYTES[plan] / 1e9} GB.`;
  } finally {
    await db.destroy();
  }
}
