import { useEffect, useSyncExternalStore } from 'react';

import { isPassing } from '@/lib/api/problem';
import { ME_KEY, queryClient } from '@/lib/api/query-client';
import { isOffline, watchOffline } from '@/lib/offline/reach';
import { watchNetwork } from '@/platform/network';

const ASK_AGAIN_MS = 10_000;

export const useIsOffline = (): boolean => useSyncExternalStore(watchOffline, isOffline);

const tryServer = (): Promise<void> => queryClient.refetchQueries({ queryKey: ME_KEY });

/** Keeps trying a server that does not answer, and once it does, asks again for all that failed. */
export function useReconnecting(): void {
  const isAway = useIsOffline();

  useEffect(() => watchNetwork(tryServer), []);

  useEffect(() => {
    if (!isAway) return;
    const timer = setInterval(tryServer, ASK_AGAIN_MS);
    return () => {
      clearInterval(timer);
      if (isOffline()) return;
      void queryClient.invalidateQueries({
        predicate: ({ state }) => !!state.fetchFailureReason && isPassing(state.fetchFailureReason),
      });
    };
  }, [isAway]);
}
