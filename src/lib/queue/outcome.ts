import type { Memory, Palace } from '@palace/domain';

import { memoryQuery, palacesQuery, roomMemoriesQuery } from '../api/queries';
import { queryClient } from '../api/query-client';
import { findSite } from '../palace/sites';
import { corridorWith, withCounts } from './overlay';

/** What the server has done. */
export interface Outcome {
  kind: 'hang' | 'change' | 'delete';
  memory: Memory;
}

function amend<Data>(queryKey: string[], change: (data: Data) => Data): void {
  const state = queryClient.getQueryState<Data>(queryKey);
  // It stays as old as it was, since the rest of it has not been checked.
  if (state?.data)
    queryClient.setQueryData(queryKey, change(state.data), { updatedAt: state.dataUpdatedAt });
  // A reply that is on its way may be from before.
  if (state?.fetchStatus === 'fetching') void queryClient.refetchQueries({ queryKey });
}

/** Writes it into what is cached, so that a thousand memories cause no thousand refetches. */
export function showOutcome({ kind, memory }: Outcome): void {
  const { id, roomId } = memory;
  const isGone = kind === 'delete';
  const roomKey = roomMemoriesQuery(roomId).queryKey;
  const wasListed = queryClient.getQueryData<Memory[]>(roomKey)?.some(each => each.id === id);
  amend<Memory[]>(roomKey, memories =>
    [...memories.filter(each => each.id !== id), ...(isGone ? [] : [memory])].sort(
      (a, b) => a.slotIndex - b.slotIndex,
    ),
  );

  const wing = findSite(queryClient.getQueryData(palacesQuery.queryKey) ?? [], roomId)?.wing;
  if (wing) {
    amend<Memory[]>(roomMemoriesQuery(wing.rooms[0].id).queryKey, paintings =>
      corridorWith(paintings, { ...memory, inCorridor: memory.inCorridor && !isGone }),
    );
  }

  if (isGone ? wasListed !== false : kind === 'hang' && !wasListed) {
    amend<Palace[]>(palacesQuery.queryKey, palaces =>
      palaces.map(palace => withCounts(palace, [{ kind, memory }])),
    );
  }

  const { queryKey } = memoryQuery(id);
  if (isGone) void queryClient.invalidateQueries({ queryKey, refetchType: 'none' });
  else if (kind === 'change' || queryClient.getQueryState(queryKey))
    queryClient.setQueryData(queryKey, memory);
}
