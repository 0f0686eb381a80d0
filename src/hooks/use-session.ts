import { useEffect } from 'react';

import { queryClient } from '@/lib/api/query-client';
import { peopleQuery } from '@/lib/people/queries';
import { startQueue, stopQueue } from '@/lib/queue/session';
import { openUnsent } from '@/lib/record/unsent';

const AFTER_START_MS = 5000;

/** Sends what a user has waiting, and fetches the names that hanging a memory offline offers. */
export function useSession(userId: string | undefined): void {
  useEffect(() => {
    if (!userId) return;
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
