import {
  answerInput,
  answerParams,
  draftInput,
  finishInput,
  followUpInput,
  followUpSchema,
  interviewInput,
  interviewSchema,
  interviewsQuery,
  interviewSummarySchema,
  memorySchema,
  playableAnswerSchema,
  recordingParams,
  storyDraftSchema,
  voiceQuery,
} from '@palace/domain';

import { permitMemory } from '../access/permit';
import { askFollowUp, draftStory } from '../ai/assisting';
import { type Api, params } from '../http/api';
import { Refusal } from '../infra/refusal';
import type { TakeRow } from '../infra/tables';
import { actionForSize, sendSound } from '../media/send-media';
import { saveAnswer } from './answering';
import { finishInterview } from './finishing';
import {
  beginInterview,
  discardInterview,
  eraseDeletedInterview,
  restoreInterview,
} from './interviews';
import { permitInterview } from './permit';
import { interviewOfMemory, isPlayed, takesOf } from './takes';
import { showInterview, showInterviews, showPlayable } from './views';

const AI_CALLS_PER_MINUTE = 20;

function takeAmong(takes: TakeRow[], id: string): TakeRow {
  const take = takes.find(each => each.id === id);
  if (!take) throw new Refusal('not_found', 'There is no such recording.');
  return take;
}

function playingRoutes(api: Api): void {
  const options = {
    compress: false,
    schema: { params: recordingParams, querystring: voiceQuery },
  } as const;

  api.get('/interviews/:id/recordings/:recordingId', options, async (request, reply) => {
    const { id, recordingId } = request.params;
    const { key } = await permitInterview(request.caller, id);
    const take = takeAmong(await takesOf(request.caller.db, id), recordingId);
    return sendSound(request, reply, key, take, request.query.size);
  });
  api.get(
    '/memories/:id/answers',
    { schema: { params, response: { 200: playableAnswerSchema.array() } } },
    ({ caller, params: { id } }) => showPlayable(caller, id),
  );
  api.get('/memories/:id/answers/:recordingId', options, async (request, reply) => {
    const { caller, query } = request;
    const { id, recordingId } = request.params;
    const { key } = await permitMemory(caller, id, actionForSize(query.size));
    const interview = await interviewOfMemory(caller.db, id);
    const takes = interview ? await takesOf(caller.db, interview.id) : [];
    return sendSound(
      request,
      reply,
      key,
      takeAmong(takes.filter(isPlayed), recordingId),
      query.size,
    );
  });
}

function assistingRoutes(api: Api): void {
  const config = { rateLimit: { max: AI_CALLS_PER_MINUTE } };

  api.post(
    '/interviews/:id/follow-up',
    { config, schema: { params, body: followUpInput, response: { 200: followUpSchema } } },
    ({ caller, params: { id }, body }) => askFollowUp(caller, id, body),
  );
  api.post(
    '/interviews/:id/draft',
    { config, schema: { params, body: draftInput.nullish(), response: { 200: storyDraftSchema } } },
    ({ caller, params: { id }, body }) => draftStory(caller, id, body?.locale),
  );
}

export function interviewRoutes(api: Api): void {
  const response = { 200: interviewSchema };

  api.get(
    '/interviews',
    { schema: { querystring: interviewsQuery, response: { 200: interviewSummarySchema.array() } } },
    ({ caller, query }) => showInterviews(caller, query),
  );
  api.post(
    '/interviews',
    { schema: { body: interviewInput, response: { 201: interviewSchema } } },
    async ({ caller, body }, reply) => reply.code(201).send(await beginInterview(caller, body)),
  );
  api.get('/interviews/:id', { schema: { params, response } }, ({ caller, params: { id } }) =>
    showInterview(caller, id),
  );
  api.put(
    '/interviews/:id/answers/:position',
    { schema: { params: answerParams, body: answerInput, response } },
    ({ caller, params: { id, position }, body }) =>
      saveAnswer(caller, { interviewId: id, position }, body),
  );
  api.post(
    '/interviews/:id/finish',
    { schema: { params, body: finishInput, response: { 200: memorySchema } } },
    ({ caller, params: { id }, body }) => finishInterview(caller, id, body),
  );
  api.delete('/interviews/:id', { schema: { params } }, async (request, reply) => {
    await discardInterview(request.caller, request.params.id);
    return reply.code(204).send();
  });
  api.post(
    '/interviews/:id/restore',
    { schema: { params, response } },
    ({ caller, params: { id } }) => restoreInterview(caller, id),
  );
  api.post('/interviews/:id/erase', { schema: { params } }, async (request, reply) => {
    await eraseDeletedInterview(request.caller, request.params.id);
    return reply.code(204).send();
  });
  playingRoutes(api);
  assistingRoutes(api);
}
