import type { User } from '@palace/domain';
import { MutationCache, QueryCache, QueryClient } from '@tanstack/query-core';

import { keepToken } from '@/platform/server';

import { codeOf, isPassing } from './problem';

const FRESH_FOR_MS = 30_000;

export const ME_KEY = ['me'];

function handleError(error: unknown): void {
  if (codeOf(error) === 'signed_out') void endSession();
}

export const queryClient = new QueryClient({
  queryCache: new QueryCache({ onError: handleError }),
  mutationCache: new MutationCache({ onError: handleError }),
  defaultOptions: {
    // The server may be this very computer, so being offline says nothing about reaching it.
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
      staleTime: FRESH_FOR_MS,
      retry: (failures, error) => failures < 2 && isPassing(error),
    },
    mutations: { networkMode: 'always' },
  },
});

/** All that is cached belongs to one user, and goes when another, or nobody, takes their place. */
export function adoptUser(user: User | null): void {
  const before = queryClient.getQueryData<User | null>(ME_KEY);
  queryClient.setQueryData(ME_KEY, user);
  if (before !== undefined && before?.id !== user?.id) {
    queryClient.removeQueries({ predicate: query => query.queryKey[0] !== ME_KEY[0] });
  }
}

export async function endSession(): Promise<void> {
  adoptUser(null);
  await keepToken(null);
}
