// The only way in which the app changes an answer. The device has it first, and sends it when it can.
import uuid from 'react-native-uuid';

import type { PickedFile } from '@/platform/files';
import { askToKeep } from '@/platform/locker';
import { takeTurn } from '@/platform/tabs';

import { lockAway } from '../queue/holding';

import { sendSoon } from './sending';
import {
  type Asked,
  keyOfAnswer,
  reviseUnsent,
  unkeptFiles,
  type Unsent,
  type VoiceChange,
} from './unsent';

const TYPING_PAUSE_MS = 2000;

const amend = (asked: Asked, change: (answer: Unsent) => Partial<Unsent>): Promise<unknown> =>
  reviseUnsent(asked, stored => {
    const answer = { voices: [], ...stored, ...asked };
    return { ...answer, ...change(answer) };
  });

/** In turn, so that a slow copy of a part never lands after the whole. */
function withTake(
  asked: Asked,
  file: PickedFile,
  change: (answer: Unsent, voice: VoiceChange) => Partial<Unsent>,
  onFull?: (voice: VoiceChange) => Promise<unknown>,
): Promise<unknown> {
  const id = uuid.v4();
  return takeTurn(`take:${keyOfAnswer(asked)}`, () =>
    lockAway([file], locked =>
      amend(asked, answer => change(answer, { id, take: locked.get(file) })),
    ).catch(() => {
      const { kind, name, bytes, seconds } = file;
      return onFull?.({ id, take: { key: id, kind, name, bytes, seconds } });
    }),
  );
}

const withVoice = ({ voices }: Unsent, voice: VoiceChange): Partial<Unsent> => ({
  voices: [...voices, voice],
  soFar: undefined,
});

/** So that the interview resumes here, on any device. */
export async function markAsked(asked: Asked): Promise<void> {
  await amend(asked, () => ({}));
  sendSoon(asked);
}

export async function keepNote(asked: Asked, note: string): Promise<void> {
  await amend(asked, () => ({ note }));
  sendSoon(asked, TYPING_PAUSE_MS);
}

export const keepSoFar = (asked: Asked, file: PickedFile): Promise<unknown> =>
  withTake(asked, file, (_, soFar) => ({ soFar }));

/** On a full device the take stays in memory, and is sent from there. */
export async function keepTake(asked: Asked, file: PickedFile): Promise<void> {
  askToKeep();
  await withTake(asked, file, withVoice, voice => {
    unkeptFiles.set(voice.id, file);
    return amend(asked, answer => withVoice(answer, voice));
  });
  sendSoon(asked);
}

/** Puts an earlier recording back or, with null, removes the one there is. */
export async function chooseRecording(asked: Asked, uploadId: string | null): Promise<void> {
  await amend(asked, answer => withVoice(answer, { id: uuid.v4(), uploadId }));
  sendSoon(asked);
}

export const discardUnsent = (asked: Asked): Promise<unknown> =>
  reviseUnsent(asked, () => undefined);
