import { lockPalace } from '../infra/database';
import { openRow } from '../infra/sealed-text';
import type { LegacyPlanRow, LegacyText, PalaceRow, UserRow } from '../infra/tables';
import type { Caller, Services } from '../services';
import { found } from './permit';

/** A plan, and what it is about. */
export interface Estate {
  plan: LegacyPlanRow;
  named: LegacyText;
  palace: PalaceRow;
  /** Who made the plan. */
  owner: UserRow;
  key: Buffer;
}

/** It checks nothing, so it is for the server's own job and for plans found by their caller's id or address. */
export async function openEstate({ db, keyring }: Services, plan: LegacyPlanRow): Promise<Estate> {
  const palace = await db
    .selectFrom('palaces')
    .selectAll()
    .where('id', '=', plan.palaceId)
    .executeTakeFirstOrThrow();
  const owner = await db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', plan.ownerId)
    .executeTakeFirstOrThrow();
  const key = keyring.palaceKey(palace);
  return { plan, named: openRow(key, 'legacyPlans', plan), palace, owner, key };
}

export async function findEstate(services: Services, id: string): Promise<Estate | undefined> {
  const plan = await services.db
    .selectFrom('legacyPlans')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  return plan && openEstate(services, plan);
}

/** Reads it again under the palace's lock, so that of an objection and a transfer only one wins. */
export async function lockEstate(inside: Services, id: string): Promise<Estate | undefined> {
  const estate = await findEstate(inside, id);
  if (estate) await lockPalace(inside.db, estate.palace.id);
  return findEstate(inside, id);
}

/** To anyone but its verifier, a plan does not exist. */
export const asVerifier = ({ user }: Caller, estate: Estate | undefined): Estate =>
  found(estate?.plan.verifierHash === user.emailHash && estate, 'legacy plan');
