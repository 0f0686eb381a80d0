import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { memoryQuery } from '@/lib/api/queries';
import { shownAs } from '@/lib/queue/overlay';
import type { Hung } from '@/lib/queue/types';

import { useJob, useQueue } from './use-queue';

const ASK_AGAIN_MS = 2000;

/** With what waits laid over it. It keeps asking while its video or voice note is being prepared. */
export function useMemory(memoryId: string): {
  memory?: Hung;
  error: Error | null;
  refetch: () => void;
} {
  const job = useJob(memoryId);
  const isLoaded = useQueue(queue => queue.isLoaded);
  const { data, error, refetch } = useQuery({
    ...memoryQuery(memoryId),
    enabled: isLoaded && !job,
    refetchInterval: ({ state }) =>
      [state.data?.mediaStatus, state.data?.voiceStatus].includes('preparing') && ASK_AGAIN_MS,
  });
  const memory = useMemo(() => (job ? shownAs(job, data) : data), [job, data]);
  // What the user has written stays in reach, whatever has become of the memory.
  return { memory: isLoaded ? memory : undefined, error: job ? null : error, refetch };
}
