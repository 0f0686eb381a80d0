import { emailField, planField, QUOTA_BYTES } from '@palace/domain';
import { z } from 'zod';

import { setPlan } from '../billing/plans';
import type { Config } from '../infra/config';
import { SetupError } from '../infra/refusal';
import { type Outcome, withExistingStores } from './existing';

const argumentsSchema = z.tuple([emailField, z.string().toLowerCase().pipe(planField)]);

export async function setPlanByCommand(config: Config, words: string[]): Promise<Outcome> {
  const { data } = argumentsSchema.safeParse(words);
  if (!data) throw new SetupError('Usage: memory-palace plan EMAIL free|keeper');
  const [email, plan] = data;
  return withExistingStores(config, async ({ db, keyring }) => {
    const user = await db
      .selectFrom('users')
      .select('id')
      .where('emailHash', '=', keyring.lookupHash('email', email))
      .executeTakeFirst();
    if (!user) throw new SetupError(`Nobody has signed in as ${email} yet.`);
    await setPlan(db, user.id, plan);
    return { text: `${email} now has the ${plan} plan, with ${QUOTA_BYTES[plan] / 1e9} GB.` };
  });
}
