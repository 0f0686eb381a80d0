// What needs the server at once.
import type {
  FinishInput,
  FollowUp,
  Interview,
  InterviewInput,
  Locale,
  Memory,
  StoryDraft,
} from '@palace/domain';

import { refreshWalls, showSaved } from '../api/memories';
import { ApiProblem } from '../api/problem';
import type { Query } from '../api/queries';
import { queryClient } from '../api/query-client';
import { request, requestJson, route } from '../api/request';

import { deletedInterviewsQuery, interviewListQuery, interviewQuery } from './queries';
import { sendUnsent } from './sending';
import { holdsAnswer, keyOfAnswer, unsentStore } from './unsent';

async function refreshLists(): Promise<void> {
  await Promise.all(
    [interviewListQuery, deletedInterviewsQuery].map(({ queryKey }) =>
      queryClient.invalidateQueries({ queryKey }),
    ),
  );
}

const sendAnswersOf = (id: string): Promise<void> =>
  sendUnsent(({ interviewId }) => interviewId === id);

/** Rejects with the reason if any answer stays behind. */
async function sendEveryAnswerOf(id: string): Promise<void> {
  await sendAnswersOf(id);
  const { answers, problems } = unsentStore.getState();
  const left = Object.values(answers).find(each => each.interviewId === id && holdsAnswer(each));
  if (left) throw new ApiProblem(problems[keyOfAnswer(left)] ?? 'upload_incomplete');
}

export async function beginInterview(input: InterviewInput): Promise<Interview> {
  const interview = await requestJson<Interview>('POST', '/interviews', input);
  queryClient.setQueryData(interviewQuery(interview.id).queryKey, interview);
  void refreshLists();
  return interview;
}

export async function finishInterview(id: string, input: FinishInput): Promise<Memory> {
  await sendEveryAnswerOf(id);
  const memory = await requestJson<Memory>('POST', route`/interviews/${id}/finish`, input);
  await showSaved(memory);
  void queryClient.invalidateQueries({
    queryKey: interviewQuery(id).queryKey,
    refetchType: 'none',
  });
  void refreshLists();
  return memory;
}

/** What waits goes up first, so that restoring brings it back too. */
export async function deleteInterview(id: string): Promise<void> {
  await sendAnswersOf(id);
  await request('DELETE', route`/interviews/${id}`);
  await refreshLists();
}

export async function restoreInterview(id: string): Promise<void> {
  await request('POST', route`/interviews/${id}/restore`).finally(refreshLists);
  void sendAnswersOf(id);
}

export async function eraseInterview(id: string): Promise<void> {
  await request('POST', route`/interviews/${id}/erase`).finally(refreshLists);
  void refreshWalls();
  void sendUnsent();
}

export const followUpQuery = (id: string, position: number, locale: Locale): Query<FollowUp> => ({
  queryKey: ['follow-up', id, String(position), locale],
  queryFn: () => requestJson('POST', route`/interviews/${id}/follow-up`, { position, locale }),
});

export async function draftStory(id: string, locale: Locale): Promise<StoryDraft> {
  await sendAnswersOf(id);
  return requestJson('POST', route`/interviews/${id}/draft`, { locale });
}
