import { findEstate } from '../access/legacy';
import type { Services } from '../services';

async function isNamedInPlan(services: Services, email: string, emailHash: string) {
  const namings = await services.db
    .selectFrom('legacyNamings')
    .innerJoin('legacyPlans', 'id', 'planId')
    .select('id')
    .where('emailHash', '=', emailHash)
    .where('status', '!=', 'cancelled')
    .execute();
  // A naming outlasts its place in the plan, so the plan has the last word.
  for (const { id } of namings) {
    const named = (await findEstate(services, id))?.named;
    if (named && [named.verifierEmail, ...named.heirEmails].includes(email)) return true;
  }
  return false;
}

/** Whether this address may sign in. The answer goes to its mailbox alone, and never into a reply. */
export async function isAdmitted(services: Services, email: string): Promise<boolean> {
  const { config, db, keyring, now } = services;
  if (!config.signUpOnly) return true;
  const emailHash = keyring.lookupHash('email', email);
  // All are asked each time, so that the time taken tells no more than the reply.
  const reasons = [
    config.signUpOnly.includes(email),
    await db.selectFrom('users').select('id').where('emailHash', '=', emailHash).executeTakeFirst(),
    await db
      .selectFrom('access')
      .select('id')
      .where(eb => eb.and({ emailHash, status: 'pending' }))
      .where('expiresAt', '>', now())
      .executeTakeFirst(),
    await isNamedInPlan(services, email, emailHash),
  ];
  return reasons.some(Boolean);
}
