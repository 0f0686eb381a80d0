import { lockEstate } from '../access/legacy';
import type { Services } from '../services';
import { advance } from './stepping';

/** The user has shown that they are alive. Call it in a transaction. */
export async function stopHandovers(inside: Services, userId: string): Promise<void> {
  const plans = await inside.db
    .selectFrom('legacyPlans')
    .select('id')
    .where(eb => eb.and({ ownerId: userId, status: 'confirmed' }))
    .execute();
  for (const { id } of plans) {
    const estate = await lockEstate(inside, id);
    if (estate) await advance(inside, estate, { type: 'object' }, 'owner');
  }
}
