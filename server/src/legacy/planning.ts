import { randomUUID } from 'node:crypto';

import { type LegacyPlan, type LegacyPlanInput, NEW_LEGACY, placesNaming } from '@palace/domain';

import { type Estate, openEstate } from '../access/legacy';
import { found, type Permit, permitPalace } from '../access/permit';
import { DAY_MS } from '../infra/clock';
import { lockPalace } from '../infra/database';
import { Refusal } from '../infra/refusal';
import { sealRow } from '../infra/sealed-text';
import type { LegacyPart, LegacyPlanRow, LegacyText } from '../infra/tables';
import { type Caller, transact } from '../services';
import { ownerAddress, queueLetter } from './letters';
import { stopHandovers } from './objecting';
import { advance } from './stepping';
import { showPlan } from './views';

const NAMINGS_A_DAY = 30;

const plansOf = ({ db, user }: Caller) =>
  db
    .selectFrom('legacyPlans')
    .selectAll()
    .where('ownerId', '=', user.id)
    .where('status', '!=', 'transferred');

export async function listPlans(caller: Caller): Promise<LegacyPlan[]> {
  const plans = await plansOf(caller).execute();
  return Promise.all(plans.map(async plan => showPlan(caller, await openEstate(caller, plan))));
}

/** Whoever changes a plan is alive, so this also stops the handovers of their other palaces. */
function withPlan(
  caller: Caller,
  palaceId: string,
  work: (inside: Caller, permit: Permit, plan?: LegacyPlanRow) => Promise<Estate | null>,
): Promise<LegacyPlan> {
  return transact(caller, async inside => {
    await lockPalace(inside.db, palaceId);
    const permit = await permitPalace(inside, palaceId, 'bequeath');
    await stopHandovers(inside, inside.user.id);
    const plan = await plansOf(inside).where('palaceId', '=', palaceId).executeTakeFirst();
    return showPlan(inside, found(await work(inside, permit, plan), 'legacy plan'));
  });
}

/** Tells someone of their part, once for each plan, however often they are taken out and put back. */
async function name(
  inside: Caller,
  estate: Estate,
  part: LegacyPart,
  email: string,
): Promise<void> {
  const { db, keyring, user, now } = inside;
  const emailHash = keyring.lookupHash('email', email);
  const isNew = await db
    .insertInto('legacyNamings')
    .values({ planId: estate.plan.id, emailHash, part, createdAt: now() })
    .onConflict(conflict => conflict.doNothing())
    .returning('part')
    .executeTakeFirst();
  if (!isNew) return;
  const today = await db
    .selectFrom('legacyNamings')
    .innerJoin('legacyPlans', 'id', 'planId')
    .select('part')
    .where('ownerId', '=', user.id)
    .where('createdAt', '>', now() - DAY_MS)
    .execute();
  if (today.length > NAMINGS_A_DAY)
    throw new Refusal('too_many_namings', 'Too many people named today. Try again tomorrow.');
  await queueLetter(inside, estate, part, email);
}

export function savePlan(
  caller: Caller,
  palaceId: string,
  input: LegacyPlanInput,
): Promise<LegacyPlan> {
  const { verifierEmail } = input;
  const heirEmails = input.heirEmails.filter(Boolean);
  return withPlan(caller, palaceId, async (inside, { key }, earlier) => {
    const { db, keyring, user } = inside;
    const id = earlier?.id ?? randomUUID();
    const people = {
      verifierHash: verifierEmail ? keyring.lookupHash('email', verifierEmail) : null,
      sealed: sealRow<LegacyText>(key, 'legacyPlans', id, { verifierEmail, heirEmails }),
    };
    const plan = await db
      .insertInto('legacyPlans')
      .values({ id, palaceId, ownerId: user.id, ...NEW_LEGACY, ...people })
      .onConflict(conflict => conflict.column('id').doUpdateSet(people))
      .returningAll()
      .executeTakeFirstOrThrow();
    const estate = await openEstate(inside, plan);
    if (placesNaming(ownerAddress(inside, estate), input).length)
      throw new Refusal('legacy_self', 'That is your own address.');

    if (verifierEmail) await name(inside, estate, 'verifier', verifierEmail);
    for (const email of heirEmails) await name(inside, estate, 'heir', email);
    const filled = { hasVerifier: !!verifierEmail, heirCount: heirEmails.length };
    return advance(inside, estate, { type: 'save', ...filled }, 'owner');
  });
}

/** The addresses stay, so that saving makes it active again. */
export const cancelPlan = (caller: Caller, palaceId: string): Promise<LegacyPlan> =>
  withPlan(caller, palaceId, async (inside, _permit, plan) => {
    const estate = await openEstate(inside, found(plan, 'legacy plan'));
    return advance(inside, estate, { type: 'cancel' }, 'owner');
  });
