import type { Memory } from '@palace/domain';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { isPassing } from '@/lib/api/problem';
import { roomMemoriesQuery } from '@/lib/api/queries';
import type { Site } from '@/lib/palace/sites';
import { jobsIn, withWaiting } from '@/lib/queue/overlay';
import { openJobs } from '@/lib/queue/store';
import type { Hung } from '@/lib/queue/types';

import { useQueue } from './use-queue';

const BARE: Memory[] = [];

/** What hangs in a room or a corridor, and what is waiting to. */
export function useWalls(site?: Site): {
  memories?: Hung[];
  error: Error | null;
  refetch: () => void;
} {
  const room = site?.room;
  const walls = useQuery({ ...roomMemoriesQuery(room?.id ?? ''), enabled: !!room });
  // Only this room's, so that what goes up elsewhere does not redraw it.
  const jobs = useQueue(
    useShallow(queue => (site?.room ? jobsIn(site, openJobs(queue.jobs)) : [])),
  );
  // A room that is known to be empty needs no server.
  const isBare =
    room?.memoryCount === 0 && walls.failureCount > 0 && isPassing(walls.failureReason);
  const hung = walls.data ?? (isBare ? BARE : undefined);
  const memories = useMemo(() => room && hung && withWaiting(room, hung, jobs), [room, hung, jobs]);
  return { memories, error: walls.error, refetch: walls.refetch };
}
