import type { Interview, InterviewSummary, Locale, PlayableAnswer } from '@palace/domain';
import { loadQuestions, type Questions } from '@palace/locales/questions';

import type { Query } from '../api/queries';
import { requestJson, route } from '../api/request';

/** Of the user's own palaces, the newest first. */
export const interviewListQuery: Query<InterviewSummary[]> = {
  queryKey: ['interviews'],
  queryFn: () => requestJson('GET', '/interviews'),
};

export const deletedInterviewsQuery: Query<InterviewSummary[]> = {
  queryKey: ['deleted-interviews'],
  queryFn: () => requestJson('GET', '/interviews?deleted=true'),
};

export const interviewQuery = (id: string): Query<Interview> => ({
  queryKey: ['interview', id],
  queryFn: () => requestJson('GET', route`/interviews/${id}`),
});

export const playableAnswersQuery = (memoryId: string): Query<PlayableAnswer[]> => ({
  queryKey: ['answers', memoryId],
  queryFn: () => requestJson('GET', route`/memories/${memoryId}/answers`),
});

export const questionsQuery = (locale: Locale): Query<Questions> => ({
  queryKey: ['questions', locale],
  queryFn: () => loadQuestions(locale),
});
