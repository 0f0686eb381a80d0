import type { Palace } from '@palace/domain';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { withWaitingCounts } from '@/lib/queue/overlay';
import { openJobs, queueStore } from '@/lib/queue/store';
import type { Job, QueueState } from '@/lib/queue/types';

export function useQueue<Part>(select: (queue: QueueState) => Part): Part {
  return useStore(queueStore, select);
}

/** All that waits, in order. Progress does not change it. */
export const useJobs = (): readonly Job[] => useQueue(queue => openJobs(queue.jobs));

export function useJob(memoryId: string): Job | undefined {
  const job = useQueue(queue => queue.jobs[memoryId]);
  return job?.kind === 'release' ? undefined : job;
}

/** The palace with its rooms' counts as they will be once all that waits has gone up. */
export function useCounted(palace: Palace): Palace {
  const jobs = useJobs();
  return useMemo(() => withWaitingCounts(palace, jobs), [palace, jobs]);
}
