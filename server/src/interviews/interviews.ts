import { randomUUID } from 'node:crypto';

import { type Interview, type InterviewInput, PALACE_MAX_INTERVIEWS } from '@palace/domain';

import { permitPerson } from '../access/permit';
import { KEEP_DELETED_MS } from '../arranging/bin-entries';
import { lockPalace } from '../infra/database';
import { cancelJob, queueJob } from '../infra/jobs';
import { Refusal } from '../infra/refusal';
import { openRow, sealRow } from '../infra/sealed-text';
import { discardMemory } from '../memories/editing';
import { type Caller, type Services, transact } from '../services';
import { withInterview } from './permit';
import { eraseInterview } from './takes';
import { showInterview } from './views';

/** Repeatable: the same `id` gives the same interview. */
export function beginInterview(
  caller: Caller,
  { id = randomUUID(), personId, topic }: InterviewInput,
): Promise<Interview> {
  return transact(caller, async inside => {
    const { db, now } = inside;
    const interviews = db.selectFrom('interviews');
    const earlier = await interviews.select('id').where('id', '=', id).executeTakeFirst();
    if (earlier) return showInterview(inside, id);

    const { palace, person, key } = await permitPerson(inside, personId, 'keepTree');
    await lockPalace(db, palace.id);
    const { count } = await interviews
      .select(eb => eb.fn.countAll<number>().as('count'))
      .where('palaceId', '=', palace.id)
      .executeTakeFirstOrThrow();
    if (count >= PALACE_MAX_INTERVIEWS)
      throw new Refusal(
        'too_many_interviews',
        `A palace holds at most ${PALACE_MAX_INTERVIEWS} interviews.`,
      );
    await db
      .insertInto('interviews')
      .values({
        id,
        palaceId: palace.id,
        personId,
        topic,
        memoryId: null,
        createdAt: now(),
        deletedAt: null,
        sealed: sealRow(key, 'interviews', id, { personName: openRow(key, 'people', person).name }),
      })
      .onConflict(conflict => conflict.doNothing())
      .execute();
    return showInterview(inside, id);
  });
}

/** Either way it can be restored for 30 days: a finished one from Recently deleted, as its memory. */
export async function discardInterview(caller: Caller, id: string): Promise<void> {
  const memoryId = await withInterview(caller, id, 'any', async ({ db, now }, { interview }) => {
    if (interview.memoryId || interview.deletedAt !== null) return interview.memoryId;
    await db.updateTable('interviews').set({ deletedAt: now() }).where('id', '=', id).execute();
    await queueJob(db, 'purge-interview', id, now() + KEEP_DELETED_MS);
    return null;
  });
  if (memoryId) await discardMemory(caller, memoryId);
}

export function restoreInterview(caller: Caller, id: string): Promise<Interview> {
  return withInterview(caller, id, 'any', async inside => {
    await inside.db
      .updateTable('interviews')
      .set({ deletedAt: null })
      .where('id', '=', id)
      .execute();
    await cancelJob(inside.db, 'purge-interview', id);
    return showInterview(inside, id);
  });
}

/** Only one that was deleted before, so that no single request destroys a recording. */
export const eraseDeletedInterview = (caller: Caller, id: string): Promise<void> =>
  withInterview(caller, id, 'deleted', (inside, { interview }) =>
    eraseInterview(inside, interview),
  );

/** Goes by the row and not by the job's time, so what was restored is safe. */
export function purgeInterview(services: Services, id: string): Promise<number | void> {
  return transact(services, async inside => {
    const interview = await inside.db
      .selectFrom('interviews')
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirst();
    if (!interview?.deletedAt) return undefined;
    const dueAt = interview.deletedAt + KEEP_DELETED_MS;
    return dueAt > inside.now() ? dueAt : eraseInterview(inside, interview);
  });
}
