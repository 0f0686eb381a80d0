import { randomUUID } from 'node:crypto';

import type { AnswerInput, Interview } from '@palace/domain';

import { adjustBytes } from '../account/quota';
import { KEEP_DELETED_MS } from '../arranging/bin-entries';
import { cancelJob, queueJob } from '../infra/jobs';
import { Refusal } from '../infra/refusal';
import { openRow, sealRow } from '../infra/sealed-text';
import type { TakeRow } from '../infra/tables';
import { type Attachment, keepAttachment, prepareAttachment } from '../memories/attachments';
import { type Caller, type Services, transact } from '../services';
import { permitInterview, withInterview } from './permit';
import { dropTake, isPlayed, recountAnswers, takesOf } from './takes';
import { showInterview } from './views';

type Place = Pick<TakeRow, 'interviewId' | 'position'>;

const takesAt = async ({ db }: Caller, place: Place): Promise<TakeRow[]> =>
  (await takesOf(db, place.interviewId)).filter(({ position }) => position === place.position);

/** Nothing where the answer has this recording already: a repeat, or an earlier take put back. */
async function prepareTake(
  caller: Caller,
  palaceId: string,
  place: Place,
  uploadId: string,
): Promise<Attachment | undefined> {
  const isKept = async () => (await takesAt(caller, place)).some(({ id }) => id === uploadId);
  if (await isKept()) return undefined;
  return prepareAttachment(caller, palaceId, uploadId, 'voice').catch(async error =>
    // A repeat that ran at the same time may have won.
    (await isKept()) ? undefined : Promise.reject(error),
  );
}

async function addTake(inside: Caller, place: Place, voice: Attachment): Promise<void> {
  const { upload, status, recording } = voice;
  const ms = Math.round((recording?.seconds ?? 0) * 1000);
  await keepAttachment(inside, voice);
  await inside.db
    .insertInto('takes')
    .values({ ...place, id: upload.id, bytes: upload.bytes, status, ms, replacedAt: null })
    .execute();
}

/** Makes the answer play this take, or none. The one that it played waits 30 days to be put back. */
async function chooseTake(
  inside: Caller,
  place: Place,
  id: string | null,
  voice?: Attachment,
): Promise<void> {
  const { db, now } = inside;
  const takes = await takesAt(inside, place);
  const mark = (takeId: string, replacedAt: number | null) =>
    db.updateTable('takes').set({ replacedAt }).where('id', '=', takeId).execute();

  const outgoing = takes.find(isPlayed);
  if (outgoing && outgoing.id !== id) {
    await mark(outgoing.id, now());
    await queueJob(db, 'purge-take', outgoing.id, now() + KEEP_DELETED_MS);
  }
  if (!id) return;
  if (takes.some(take => take.id === id)) {
    await mark(id, null);
    await cancelJob(db, 'purge-take', id);
  } else if (voice) await addTake(inside, place, voice);
  else throw new Refusal('not_found', 'There is no such recording.');
}

/** Repeatable, and all or nothing. What the input leaves out stays as it is. */
export async function saveAnswer(
  caller: Caller,
  place: Place,
  { voiceUploadId, ...changes }: AnswerInput,
): Promise<Interview> {
  const { interviewId } = place;
  const { palace } = await permitInterview(caller, interviewId);
  const voice = voiceUploadId
    ? await prepareTake(caller, palace.id, place, voiceUploadId)
    : undefined;

  return withInterview(caller, interviewId, 'live', async (inside, { interview, key }) => {
    const { db } = inside;
    if (voiceUploadId !== undefined) await chooseTake(inside, place, voiceUploadId, voice);
    const earlier = await db
      .selectFrom('answers')
      .selectAll()
      .where(eb => eb.and(place))
      .executeTakeFirst();
    const id = earlier?.id ?? randomUUID();
    const before = earlier && openRow(key, 'answers', earlier);
    const text = { questionId: null, note: '', ...before, ...changes };
    const isAnswered = text.note.trim() || (await takesAt(inside, place)).some(isPlayed) ? 1 : 0;
    const columns = { isAnswered, sealed: sealRow(key, 'answers', id, text) } as const;
    await db
      .insertInto('answers')
      .values({ id, ...place, ...columns })
      .onConflict(conflict => conflict.column('id').doUpdateSet(columns))
      .execute();
    await recountAnswers(db, interview);
    return showInterview(inside, interviewId);
  });
}

/** Goes by the row and not by the job's time, so a take that was put back is safe. */
export function purgeTake(services: Services, id: string): Promise<number | void> {
  return transact(services, async inside => {
    const take = await inside.db
      .selectFrom('takes')
      .innerJoin('interviews', 'interviews.id', 'interviewId')
      .select(['palaceId', 'bytes', 'replacedAt'])
      .where('takes.id', '=', id)
      .executeTakeFirst();
    if (!take?.replacedAt) return undefined;
    const dueAt = take.replacedAt + KEEP_DELETED_MS;
    if (dueAt > inside.now()) return dueAt;
    await adjustBytes(inside.db, take.palaceId, { used: -take.bytes });
    return dropTake(inside, id);
  });
}
