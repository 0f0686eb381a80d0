import { setImmediate as letOthersIn } from 'node:timers/promises';

import { forgetSearchTexts } from '../arranging/search-texts';
import { MINUTE_MS } from '../infra/clock';
import { emptyLog, untilDurable } from '../infra/database';
import { cancelJobsAbout } from '../infra/jobs';
import { type Services, transact } from '../services';
import { STEPS } from './steps';

const BLOBS_PER_BATCH = 200;

/**
 * False once nothing is left. It begins at the first step each time, which catches what a request
 * that was under way has added.
 */
function eraseRows(services: Services, id: string): Promise<boolean> {
  return transact(services, async inside => {
    const pending = inside.db.selectFrom('erasures').selectAll().where('id', '=', id);
    const erasure = await pending.executeTakeFirst();
    if (!erasure) return false;
    for (const step of STEPS) if (await step(inside, erasure)) break;
    return true;
  });
}

/** Does the waiting `erase-blob` jobs together, since one by one each would cost two commits. */
async function eraseBlobs({ db, blobs }: Services): Promise<boolean> {
  const jobs = await db
    .selectFrom('jobs')
    .select('subject')
    .where('kind', '=', 'erase-blob')
    .limit(BLOBS_PER_BATCH)
    .execute();
  if (!jobs.length) return false;
  await untilDurable(db);
  const names = jobs.map(({ subject }) => subject);
  // In turn, since everyone else's reading and writing shares these threads.
  for (const name of names) await blobs.remove(name);
  await cancelJobsAbout(db, names);
  return true;
}

/** The job that removes all of a closed account. It keeps no place, so it can begin again anywhere. */
export async function eraseAccount(
  services: Services,
  id: string,
  stopping: AbortSignal,
): Promise<number | void> {
  while ((await eraseBlobs(services)) || (await eraseRows(services, id))) {
    if (stopping.aborted) return services.now();
    await letOthersIn();
  }
  forgetSearchTexts();
  return (await emptyLog(services.db)) ? undefined : services.now() + MINUTE_MS;
}
