// Answers that the device holds and the server does not yet: a record in the locker for each.
import { createStore } from 'zustand/vanilla';

import type { PickedFile } from '@/platform/files';
import { readRecord, readRecords, removeFile, removeRecord, writeRecord } from '@/platform/locker';
import type { LockedFile } from '@/platform/locker-types';
import { takeTurn } from '@/platform/tabs';

import type { ProblemCode } from '../api/problem';

/** A question of one interview, as it was put to whom. */
export interface Asked {
  userId: string;
  palaceId: string;
  interviewId: string;
  position: number;
  questionId: string | null;
  question: string;
}

/** What the answer's recording is to become: a new `take`, an earlier recording, or none. */
export interface VoiceChange {
  /** Also names the take's upload. */
  id: string;
  take?: LockedFile;
  /** A take has one once it is uploaded. Null removes the recording. */
  uploadId?: string | null;
}

export interface Unsent extends Asked {
  note?: string;
  /** All are sent, in order, so that a take that was replaced offline can be put back too. */
  voices: VoiceChange[];
  /** What has been said so far, while the microphone is on. */
  soFar?: VoiceChange;
  /** The device would not store it, so it lasts only while the app is open. */
  isUnkept?: boolean;
}

interface UnsentState {
  /** Set once this user's records have been read. */
  userId?: string;
  answers: Record<string, Unsent>;
  /** Why the last try failed. */
  problems: Record<string, ProblemCode | undefined>;
}

export const unsentStore = createStore<UnsentState>(() => ({ answers: {}, problems: {} }));

/** What did not fit in the locker, by the key that it would have had there. */
export const unkeptFiles = new Map<string, PickedFile>();
const unkeptAnswers = new Map<string, Unsent>();

const prefixOf = (userId: string): string => `answer:${userId}:`;

export const keyOfAnswer = ({ userId, interviewId, position }: Asked): string =>
  `${prefixOf(userId)}${interviewId}:${position}`;

const takesOf = (answer?: Unsent): LockedFile[] =>
  [...(answer?.voices ?? []), answer?.soFar].flatMap(voice => voice?.take ?? []);

export function forgetUnkept(userId: string): void {
  for (const [key, answer] of unkeptAnswers) {
    if (answer.userId !== userId) continue;
    takesOf(answer).forEach(take => unkeptFiles.delete(take.key));
    unkeptAnswers.delete(key);
  }
}

/** Otherwise it only tells how far the interview has come. */
export const holdsAnswer = ({ note, voices }: Unsent): boolean =>
  note !== undefined || voices.length > 0;

async function write(key: string, answer: Unsent | undefined): Promise<Unsent | undefined> {
  try {
    await (answer ? writeRecord(key, { ...answer, isUnkept: false }) : removeRecord(key));
    unkeptAnswers.delete(key);
    return (
      answer && { ...answer, isUnkept: takesOf(answer).some(take => unkeptFiles.has(take.key)) }
    );
  } catch {
    if (answer) unkeptAnswers.set(key, answer);
    else unkeptAnswers.delete(key);
    return answer && { ...answer, isUnkept: true };
  }
}

/** Reads, changes and writes with no other tab in between, and erases the takes that it lets go of. */
export function reviseUnsent(
  asked: Asked,
  change: (stored?: Unsent) => Unsent | undefined,
): Promise<Unsent | undefined> {
  const key = keyOfAnswer(asked);
  return takeTurn(key, async () => {
    const before = unkeptAnswers.get(key) ?? (await readRecord<Unsent>(key).catch(() => undefined));
    const answer = await write(key, change(before));
    if (unsentStore.getState().userId === asked.userId) {
      const answers = { ...unsentStore.getState().answers };
      if (answer) answers[key] = answer;
      else delete answers[key];
      unsentStore.setState({ answers });
    }
    // The stored record still names them, and is what a restart would find.
    if (unkeptAnswers.has(key)) return answer;
    const kept = takesOf(answer).map(take => take.key);
    const loose = takesOf(before).filter(take => !kept.includes(take.key));
    loose.forEach(take => unkeptFiles.delete(take.key));
    await Promise.allSettled(loose.map(removeFile));
    return answer;
  });
}

/** A take that was cut off by a reload or a crash counts as far as it got. */
const recovered = (stored?: Unsent): Unsent | undefined =>
  stored?.soFar
    ? { ...stored, voices: [...stored.voices, stored.soFar], soFar: undefined }
    : stored;

async function readUnsent(userId: string): Promise<UnsentState['answers']> {
  const stored = await readRecords<Unsent>(prefixOf(userId)).catch(() => []);
  const answers: UnsentState['answers'] = {};
  for (const asked of [...stored, ...unkeptAnswers.values()]) {
    const answer = asked.userId === userId && (await reviseUnsent(asked, recovered));
    if (answer) answers[keyOfAnswer(answer)] = answer;
  }
  return answers;
}

/** Shows and sends what this user has on the device, until the result is called. */
export function openUnsent(userId: string): () => void {
  let isOpen = true;
  let stopSending: (() => void) | undefined;
  // The code that sends is fetched only once there is something to send.
  const unwatch = unsentStore.subscribe(async ({ answers }) => {
    if (Object.keys(answers).length === 0) return;
    const { keepSending } = await import('./sending');
    if (isOpen) stopSending ??= keepSending();
    unwatch();
  });
  void readUnsent(userId).then(answers => isOpen && unsentStore.setState({ userId, answers }));
  return () => {
    isOpen = false;
    unwatch();
    stopSending?.();
    unsentStore.setState(unsentStore.getInitialState(), true);
  };
}
