import { useMemo } from 'react';
import { useStore } from 'zustand';

import { holdsAnswer, type Unsent, unsentStore } from '@/lib/record/unsent';

/** The answers that wait on this device, of one interview or of all. Undefined until that is known. */
export function useUnsent(interviewId?: string): Unsent[] | undefined {
  const answers = useStore(unsentStore, state => (state.userId ? state.answers : undefined));
  return useMemo(
    () =>
      answers &&
      Object.values(answers).filter(each => !interviewId || each.interviewId === interviewId),
    [answers, interviewId],
  );
}

/** Those with a note or a recording, which signing out would leave behind. */
export const useUnsentAnswers = (): Unsent[] => useUnsent()?.filter(holdsAnswer) ?? [];
