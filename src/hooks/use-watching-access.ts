import { useQuery } from '@tanstack/react-query';

import { palacesQuery } from '@/lib/api/queries';

const ASK_AGAIN_MS = 10_000;

/** An owner can close a room or change a role at any moment, so a visitor's app keeps asking. */
export function useWatchingAccess(): void {
  useQuery({
    ...palacesQuery,
    notifyOnChangeProps: [],
    refetchInterval: ({ state }) =>
      !!state.data?.some(({ role }) => role !== 'owner') && ASK_AGAIN_MS,
  });
}
