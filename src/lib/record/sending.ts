import type { AnswerInput, Interview } from '@palace/domain';
import { focusManager } from '@tanstack/query-core';

import type { PickedFile } from '@/platform/files';
import { closeFile, openFile } from '@/platform/locker';
import type { LockedFile } from '@/platform/locker-types';
import { watchNetwork } from '@/platform/network';
import { takeTurn } from '@/platform/tabs';

import { ApiProblem, codeOf, isForNow, type ProblemCode, unreachable } from '../api/problem';
import { endSession, queryClient } from '../api/query-client';
import { requestJson, route } from '../api/request';
import { uploadFile } from '../api/upload-file';
import { isOffline, watchOffline } from '../offline/reach';

import { interviewListQuery, interviewQuery } from './queries';
import {
  type Asked,
  holdsAnswer,
  keyOfAnswer,
  reviseUnsent,
  unkeptFiles,
  type Unsent,
  unsentStore,
  type VoiceChange,
} from './unsent';

const TRY_AGAIN_MS = 20_000;

let timer: ReturnType<typeof setTimeout> | undefined;

const isSignedIn = ({ userId }: Asked): boolean => unsentStore.getState().userId === userId;

/** Trying again will not help by itself. In a full palace it may, once room has been made. */
export const needsUser = (problem?: ProblemCode): boolean =>
  !!problem && problem !== 'quota_exceeded' && !isForNow(new ApiProblem(problem));

const isDue = (asked: Asked): boolean =>
  !needsUser(unsentStore.getState().problems[keyOfAnswer(asked)]);

function noteProblem(asked: Asked, problem?: ProblemCode): void {
  if (isSignedIn(asked))
    unsentStore.setState(({ problems }) => ({
      problems: { ...problems, [keyOfAnswer(asked)]: problem },
    }));
}

export async function withFileOf<Result>(
  take: LockedFile,
  work: (file: PickedFile) => Promise<Result>,
): Promise<Result> {
  const unkept = unkeptFiles.get(take.key);
  if (unkept) return work(unkept);
  const file = await openFile(take);
  if (!file) throw new ApiProblem('file_lost');
  return work(file).finally(() => closeFile(file));
}

async function putAnswer(asked: Asked, change: Partial<AnswerInput>): Promise<void> {
  const { interviewId, position, questionId, question } = asked;
  if (!isSignedIn(asked)) unreachable();
  const path = route`/interviews/${interviewId}/answers/${String(position)}`;
  const interview = await requestJson<Interview>('PUT', path, { questionId, question, ...change });
  const { queryKey } = interviewQuery(interviewId);
  // A reply that is on its way is from before.
  await queryClient.cancelQueries({ queryKey });
  if (isSignedIn(asked)) queryClient.setQueryData(queryKey, interview);
}

async function sendNote(answer: Unsent): Promise<void> {
  await putAnswer(answer, { note: answer.note });
  await reviseUnsent(answer, now =>
    now && now.note === answer.note ? { ...now, note: undefined } : now,
  );
}

const replaceVoice = (asked: Asked, { id }: VoiceChange, ...by: VoiceChange[]): Promise<unknown> =>
  reviseUnsent(
    asked,
    now => now && { ...now, voices: now.voices.flatMap(each => (each.id === id ? by : each)) },
  );

async function sendVoice(answer: Unsent, voice: VoiceChange): Promise<void> {
  let { uploadId } = voice;
  try {
    if (voice.take && !uploadId) {
      uploadId = await withFileOf(voice.take, file => uploadFile(answer.palaceId, file, voice.id));
      // So that a lost reply leads to no second copy.
      await replaceVoice(answer, voice, { ...voice, uploadId });
    }
    await putAnswer(answer, { voiceUploadId: uploadId });
  } catch (error) {
    if (!voice.take || isForNow(error)) throw error;
    // The server may have dropped the upload, so the next try begins a new one.
    await replaceVoice(answer, voice, { ...voice, uploadId: undefined });
    throw codeOf(error) === 'not_found' ? new ApiProblem('upload_incomplete') : error;
  }
  await replaceVoice(answer, voice);
}

const unlessEmpty = (answer?: Unsent): Unsent | undefined =>
  answer && (holdsAnswer(answer) || answer.soFar) ? answer : undefined;

async function sendAnswer(asked: Asked): Promise<void> {
  // Read afresh, since another tab may have had its turn.
  const answer = await reviseUnsent(asked, stored => stored);
  if (!answer)
    return queryClient.invalidateQueries({ queryKey: interviewQuery(asked.interviewId).queryKey });
  // A note that is too long holds up no recording, and a full palace no note.
  const refusal = await sendNote(answer).catch(error =>
    codeOf(error) === 'invalid_input' ? error : Promise.reject(error),
  );
  for (const voice of answer.voices)
    await sendVoice(answer, voice).catch(error => {
      // What the server can't use and the user has since replaced must not hold up its successor.
      if (voice === answer.voices.at(-1) || !needsUser(codeOf(error))) throw error;
      return replaceVoice(answer, voice);
    });
  if (refusal) throw refusal;
  await reviseUnsent(answer, unlessEmpty);
}

/** One try at each answer that is due, or that `isWanted`. It never rejects. */
export function sendUnsent(isWanted: (answer: Unsent) => boolean = isDue): Promise<void> {
  return takeTurn('sending-answers', async () => {
    const wanted = Object.values(unsentStore.getState().answers).filter(isWanted);
    for (const answer of wanted.sort((a, b) => a.position - b.position)) {
      try {
        await sendAnswer(answer);
        noteProblem(answer);
      } catch (error) {
        noteProblem(answer, codeOf(error));
        // A bare mark of progress that is refused is worth nothing.
        if (!isDue(answer)) await reviseUnsent(answer, unlessEmpty);
        if (codeOf(error) === 'signed_out' && isSignedIn(answer)) void endSession();
      }
    }
    if (wanted.length)
      void queryClient.invalidateQueries({ queryKey: interviewListQuery.queryKey });
  });
}

/** For an answer that has just changed, whatever was said against it before. */
export function sendSoon(asked: Asked, waitMs = 0): void {
  if (!isSignedIn(asked)) return;
  if (!isDue(asked)) noteProblem(asked);
  clearTimeout(timer);
  timer = setTimeout(() => sendUnsent(), waitMs);
}

/** Tries now and whenever it may go better, until the result is called. */
export function keepSending(): () => void {
  let isSending = false;
  async function wake(): Promise<void> {
    if (isSending) return;
    isSending = true;
    await sendUnsent();
    isSending = false;
  }
  const retrying = setInterval(wake, TRY_AGAIN_MS);
  const watchers = [
    watchNetwork(isConnected => isConnected && wake()),
    watchOffline(() => isOffline() || wake()),
    focusManager.subscribe(isFocused => isFocused && wake()),
  ];
  void wake();
  return () => {
    clearInterval(retrying);
    clearTimeout(timer);
    watchers.forEach(unwatch => unwatch());
  };
}
