import { type LegacyAction, type LegacyRole, type Palace, stepLegacy } from '@palace/domain';

import type { Estate } from '../access/legacy';
import { cancelJob, queueJob } from '../infra/jobs';
import type { Services } from '../services';
import { queueLetter } from './letters';

async function markPalace({ db }: Services, id: string, status: Palace['status']): Promise<void> {
  await db.updateTable('palaces').set({ status }).where('id', '=', id).execute();
}

/**
 * The only writer of a plan's state. It keeps the job and the palace's status in step, and gives null
 * if the action is not possible. Call it in a transaction that holds the palace's lock.
 */
export async function advance(
  inside: Services,
  estate: Estate,
  action: LegacyAction,
  role: LegacyRole,
): Promise<Estate | null> {
  const { db, now } = inside;
  const { plan, palace, named } = estate;
  const state = stepLegacy(plan, action, role);
  if (!state) return null;
  const isNewStatus = state.status !== plan.status;
  const changes = { ...state, ...(isNewStatus && { warnedAt: null, watchedAt: null }) };
  await db.updateTable('legacyPlans').set(changes).where('id', '=', plan.id).execute();

  if (isNewStatus && state.status === 'confirmed') {
    await markPalace(inside, palace.id, 'in_handover');
    await queueJob(db, 'hand-over', plan.id, now());
  }
  if (isNewStatus && plan.status === 'confirmed') {
    const hasPassed = state.status === 'transferred';
    await markPalace(inside, palace.id, hasPassed ? 'transferred' : 'active');
    await cancelJob(db, 'hand-over', plan.id);
    if (!hasPassed) await queueLetter(inside, estate, 'stopped', named.verifierEmail);
  }
  return { ...estate, plan: { ...plan, ...changes } };
}
