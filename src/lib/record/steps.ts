import type { AnswerRecording, Interview } from '@palace/domain';
import type { Question } from '@palace/locales/questions';

import type { LockedFile } from '@/platform/locker-types';

import type { Unsent } from './unsent';

/** A question as it shows, with whatever waits on this device laid over the server's answer. */
export interface Step {
  /** Fixed questions have the even ones, and each one's follow-up the next. */
  position: number;
  questionId: string | null;
  question: string;
  note: string;
  recording?: AnswerRecording;
  /** In place of `recording`, until it has been sent. */
  take?: LockedFile;
  /** What was replaced or removed, the latest first. */
  earlier: AnswerRecording[];
  wasAsked: boolean;
  unsent?: Unsent;
}

export const isFollowUp = ({ position }: Pick<Step, 'position'>): boolean => position % 2 === 1;

export const isAnswered = ({ note, recording, take }: Step): boolean =>
  !!(note.trim() || recording || take);

function stepAt(position: number, interview: Interview, waiting: Unsent[], fixed?: Question): Step {
  const saved = interview.answers.find(each => each.position === position);
  const unsent = waiting.find(each => each.position === position);
  const known = saved ? [saved.recording ?? [], saved.earlierRecordings].flat() : [];
  const change = unsent?.voices.at(-1);
  const recordingId = change ? change.uploadId : saved?.recording?.id;
  const recording = change?.take ? undefined : known.find(({ id }) => id === recordingId);
  const step: Step = {
    position,
    questionId: fixed?.id ?? null,
    question: (unsent ?? saved)?.question ?? '',
    note: unsent?.note ?? saved?.note ?? '',
    recording,
    take: change?.take,
    earlier: known.filter(({ id }) => id !== recordingId),
    wasAsked: !!(saved ?? unsent),
    unsent,
  };
  // An answer keeps the words that it answered, also if the language has changed since.
  return fixed && !isAnswered(step) ? { ...step, question: fixed.text } : step;
}

/** Every fixed question, and the follow-ups that were taken up. */
export function stepsOf(interview: Interview, questions: Question[], waiting: Unsent[]): Step[] {
  return questions
    .flatMap((fixed, index) => [
      stepAt(2 * index, interview, waiting, fixed),
      stepAt(2 * index + 1, interview, waiting),
    ])
    .filter(step => step.question);
}

/** The furthest that was reached. A follow-up that got no answer is passed over. */
export function resumePosition(steps: Step[]): number {
  const reached = steps.filter(step => (isFollowUp(step) ? isAnswered(step) : step.wasAsked));
  return reached.at(-1)?.position ?? 0;
}
