import type {
  Answer,
  Interview,
  InterviewsQuery,
  InterviewSummary,
  PlayableAnswer,
} from '@palace/domain';
import type { SelectQueryBuilder } from 'kysely';

import {
  allPermits,
  type Permit,
  permitMemory,
  permitPalace,
  permitPerson,
} from '../access/permit';
import { may } from '../access/rules';
import { daysLeftAfter } from '../arranging/bin-entries';
import { isoTime } from '../infra/clock';
import type { Db } from '../infra/database';
import { openRow } from '../infra/sealed-text';
import type { Tables } from '../infra/tables';
import type { Caller } from '../services';
import { interviewsOn, permitInterview } from './permit';
import { interviewOfMemory, isPlayed, showTake, takesOf } from './takes';

async function summarise(
  { now }: Caller,
  { key }: Permit,
  interviews: SelectQueryBuilder<Tables, 'interviews', object>,
): Promise<InterviewSummary[]> {
  const rows = await interviews
    .leftJoin('people', 'people.id', 'personId')
    .selectAll('interviews')
    .select('people.sealed as person')
    .select(eb =>
      eb
        .selectFrom('answers')
        .select(({ fn }) => fn.countAll<number>().as('count'))
        .whereRef('interviewId', '=', 'interviews.id')
        .where('isAnswered', '=', 1)
        .as('answeredCount'),
    )
    .execute();
  return rows.map(row => {
    const { id, palaceId, personId, person, topic, memoryId, deletedAt } = row;
    return {
      id,
      palaceId,
      personId,
      personName:
        personId && person
          ? openRow(key, 'people', { id: personId, sealed: person }).name
          : openRow(key, 'interviews', row).personName,
      topic,
      status: memoryId ? 'done' : 'in_progress',
      memoryId,
      answeredCount: Number(row.answeredCount),
      createdAt: isoTime(row.createdAt),
      daysLeft: deletedAt === null ? null : daysLeftAfter(deletedAt, now()),
    };
  });
}

async function permitsFor(
  caller: Caller,
  { palaceId, personId }: InterviewsQuery,
): Promise<Permit[]> {
  if (personId) return [await permitPerson(caller, personId, 'keepTree')];
  if (palaceId) return [await permitPalace(caller, palaceId, 'keepTree')];
  return (await allPermits(caller)).filter(({ role }) => may(role, 'keepTree'));
}

/** The newest first. */
export async function showInterviews(
  caller: Caller,
  query: InterviewsQuery,
): Promise<InterviewSummary[]> {
  const { personId, deleted } = query;
  const byPalace: InterviewSummary[][] = [];
  for (const permit of await permitsFor(caller, query)) {
    const all = interviewsOn(caller.db, deleted ? 'deleted' : 'live').where(
      'interviews.palaceId',
      '=',
      permit.palace.id,
    );
    byPalace.push(
      await summarise(caller, permit, personId ? all.where('personId', '=', personId) : all),
    );
  }
  return byPalace.flat().sort((a, b) => b.createdAt.localeCompare(a.createdAt));
}

export async function answersOf(db: Db, { key }: Permit, interviewId: string): Promise<Answer[]> {
  const rows = await db
    .selectFrom('answers')
    .selectAll()
    .where('interviewId', '=', interviewId)
    .orderBy('position')
    .execute();
  const takes = await takesOf(db, interviewId);
  return rows.map(row => {
    const own = takes.filter(({ position }) => position === row.position);
    const played = own.find(isPlayed);
    return {
      position: row.position,
      ...openRow(key, 'answers', row),
      recording: played ? showTake(played) : null,
      earlierRecordings: own.filter(take => take !== played).map(showTake),
    };
  });
}

export async function showInterview(caller: Caller, id: string): Promise<Interview> {
  const { db } = caller;
  const permit = await permitInterview(caller, id);
  const one = db.selectFrom('interviews').where('interviews.id', '=', id);
  const [summary] = await summarise(caller, permit, one);
  return { ...summary, answers: await answersOf(db, permit, id) };
}

/** Questions with only a note are left out, since a follow-up may repeat what a note says. */
export async function showPlayable(caller: Caller, memoryId: string): Promise<PlayableAnswer[]> {
  const permit = await permitMemory(caller, memoryId, 'see');
  const interview = await interviewOfMemory(caller.db, memoryId);
  const answers = interview ? await answersOf(caller.db, permit, interview.id) : [];
  return answers.flatMap(({ question, recording }) => (recording ? { question, recording } : []));
}
