import { useEffect } from 'react';

import { noteSession } from '@/lib/api/account';
import { queryClient } from '@/lib/api/query-client';
import { peopleQuery } from '@/lib/people/queries';
import { startQueue, stopQueue } from '@/lib/queue/session';
import { openUnsent } from '@/lib/record/unsent';

import { useReminding } from './use-reminding';

const AFTER_START_MS = 5000;

/** Sends what a user has waiting, and fetches the names that hanging a memory offline offers. */
export function useSession(userId: string | undefined): void {
  useReminding(userId);
  useEffect(() => {
    if (!userId) return;
    // A full device only loses Welcome's word on why the session ended.
    noteSession().catch(() => undefined);
    startQueue(userId);
    const closeUnsent = openUnsent(userId);
    const timer = setTimeout(() => queryClient.prefetchQuery(peopleQuery), AFTER_START_MS);
    return () => {
      clearTimeout(timer);
      stopQueue();
      closeUnsent();
    };
  }, [userId]);
}
