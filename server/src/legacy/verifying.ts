import type { Verification } from '@palace/domain';

import { asVerifier, lockEstate, openEstate } from '../access/legacy';
import { Refusal } from '../infra/refusal';
import { type Caller, transact } from '../services';
import { advance } from './stepping';
import { showVerification } from './views';

/** Anyone can name anyone, so a reply holds no more. A mail's link opens any of the rest. */
const MOST_LISTED = 100;

/** The plans in force that name the caller as their verifier. */
export async function listVerifications(caller: Caller): Promise<Verification[]> {
  const plans = await caller.db
    .selectFrom('legacyPlans')
    .selectAll()
    .where('verifierHash', '=', caller.user.emailHash)
    .where('status', 'in', ['active', 'confirmed'])
    .orderBy('id')
    .limit(MOST_LISTED)
    .execute();
  return Promise.all(
    plans.map(async plan => showVerification(caller, await openEstate(caller, plan))),
  );
}

/** Repeatable: it neither restarts nor shortens the days that the owner has. */
export function confirmPassing(caller: Caller, id: string): Promise<Verification> {
  return transact(caller, async inside => {
    const estate = asVerifier(inside, await lockEstate(inside, id));
    const after = await advance(inside, estate, { type: 'confirm', at: inside.now() }, 'verifier');
    if (!after) throw new Refusal('legacy_not_active', 'This legacy plan is not active.');
    return showVerification(inside, after);
  });
}
