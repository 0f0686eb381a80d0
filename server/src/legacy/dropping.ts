import { cancelJob } from '../infra/jobs';
import type { Services } from '../services';

/** For an account that is being deleted, so that nothing passes meanwhile. Call it in that transaction. */
export async function dropLegacyPlans({ db }: Services, userId: string): Promise<void> {
  const plans = await db
    .deleteFrom('legacyPlans')
    .where('ownerId', '=', userId)
    .where('status', '!=', 'transferred')
    .returning('id')
    .execute();
  for (const { id } of plans) await cancelJob(db, 'hand-over', id);
}
