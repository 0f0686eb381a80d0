import type { AnswerRecording } from '@palace/domain';

import { adjustBytes } from '../account/quota';
import type { Db } from '../infra/database';
import { cancelJob } from '../infra/jobs';
import type { InterviewRow, TakeRow } from '../infra/tables';
import { dropFile } from '../media/files';
import type { Services } from '../services';

// A take counts in the quota until it is erased. The one exception is a memory in Recently deleted,
// which has freed the takes that it plays along with its other bytes.

/** Every file of an interview, in the order of its answers, and the last replaced first. */
export const takesOf = (db: Db, interviewId: string): Promise<TakeRow[]> =>
  db
    .selectFrom('takes')
    .selectAll()
    .where('interviewId', '=', interviewId)
    .orderBy('position')
    .orderBy('replacedAt', order => order.desc().nullsLast())
    .execute();

export const isPlayed = ({ replacedAt }: TakeRow): boolean => replacedAt === null;

export const bytesOfTakes = (takes: TakeRow[]): number =>
  takes.reduce((sum, { bytes }) => sum + bytes, 0);

export const showTake = ({ id, status, ms }: TakeRow): AnswerRecording => ({
  id,
  status,
  seconds: ms / 1000,
});

/** Makes a finished interview's memory say what it plays. Call it in a transaction. */
export async function recountAnswers(
  db: Db,
  { id, memoryId }: Pick<InterviewRow, 'id' | 'memoryId'>,
): Promise<void> {
  if (!memoryId) return;
  const played = (await takesOf(db, id)).filter(isPlayed);
  await db
    .updateTable('memories')
    .set({ answerCount: played.length, answerBytes: bytesOfTakes(played) })
    .where('id', '=', memoryId)
    .execute();
}

/** Leaves the quota to its caller. Call it in a transaction. */
export async function dropTake(inside: Services, id: string): Promise<void> {
  await inside.db.deleteFrom('takes').where('id', '=', id).execute();
  await cancelJob(inside.db, 'purge-take', id);
  await dropFile(inside, id);
}

/** For good. A finished one goes only as its deleted memory is erased. Call it in a transaction. */
export async function eraseInterview(
  inside: Services,
  { id, palaceId, memoryId }: InterviewRow,
): Promise<void> {
  const { db } = inside;
  const takes = await takesOf(db, id);
  const counted = memoryId ? takes.filter(take => !isPlayed(take)) : takes;
  await adjustBytes(db, palaceId, { used: -bytesOfTakes(counted) });
  for (const take of takes) await dropTake(inside, take.id);
  await cancelJob(db, 'purge-interview', id);
  await db.deleteFrom('interviews').where('id', '=', id).execute();
}

export const interviewOfMemory = (db: Db, memoryId: string): Promise<InterviewRow | undefined> =>
  db.selectFrom('interviews').selectAll().where('memoryId', '=', memoryId).executeTakeFirst();
