import type { Memory } from '@palace/domain';

import type { Hung } from '../queue/types';
import { meQuery, memoryQuery, palacesQuery, ROOM_MEMORIES_KEY } from './queries';
import { queryClient } from './query-client';

/** A memory shows in its room, in a corridor, in the counts and in the storage meter. */
export async function refreshWalls(): Promise<void> {
  await Promise.all(
    [ROOM_MEMORIES_KEY, palacesQuery.queryKey, meQuery.queryKey].map(queryKey =>
      queryClient.invalidateQueries({ queryKey }),
    ),
  );
}

/** Lets Memory Detail open at once with a wall's copy. It counts as old, so it is checked. */
export function offerMemory(memory: Hung): void {
  if (memory.waiting) return;
  queryClient.setQueryData(memoryQuery(memory.id).queryKey, memory, { updatedAt: 0 });
}

export async function showSaved(memory: Memory): Promise<Memory> {
  queryClient.setQueryData(memoryQuery(memory.id).queryKey, memory);
  await refreshWalls();
  return memory;
}
