import type { User } from '@palace/domain';
import { MutationCache, QueryCache, QueryClient } from '@tanstack/query-core';

import { forgetDownload } from '@/platform/download';
import { keepToken } from '@/platform/server';
import { joinTabs } from '@/platform/tabs';

import { deviceCache } from '../offline/device-cache';
import { forgetMissing, forgetRefused } from '../offline/forgetting';
import { deviceFirst, isKept, writeKept } from '../offline/kept-queries';
import { codeOf, isPassing } from './problem';

const FRESH_FOR_MS = 30_000;

export const ME_KEY = ['me'];

function handleError(error: unknown): void {
  if (codeOf(error) === 'signed_out') void endSession();
  // A room has closed, which the list of palaces does not know yet.
  if (codeOf(error) === 'no_access')
    void queryClient.invalidateQueries({ queryKey: ['palaces'] }, { cancelRefetch: false });
}

export const queryClient = new QueryClient({
  queryCache: new QueryCache({ onError: handleError }),
  mutationCache: new MutationCache({ onError: handleError }),
  defaultOptions: {
    // The server may be this very computer, so being offline says nothing about reaching it.
    queries: {
      networkMode: 'always',
      persister: deviceFirst,
      refetchOnReconnect: true,
      staleTime: FRESH_FOR_MS,
      retry: (failures, error) => failures < 2 && isPassing(error),
    },
    mutations: { networkMode: 'always' },
  },
});

queryClient.getQueryCache().subscribe(event => {
  if (event.type !== 'updated' || !isKept(event.query)) return;
  const { action, query } = event;
  if (action.type === 'success') {
    // The persister sees only what a query fetches. What is dated 0 is a copy out of a list.
    if (action.manual && action.dataUpdatedAt !== 0) void writeKept(query.queryKey, action.data);
    void forgetMissing(queryClient, query);
  }
  if (action.type === 'error' && ['no_access', 'not_found'].includes(codeOf(action.error)))
    void forgetRefused(queryClient, query);
});

/** Null if nobody is signed in, and undefined until that is known. */
export function signedInId(): string | null | undefined {
  const user = queryClient.getQueryData<User | null>(ME_KEY);
  return user && user.id;
}

function showUser(user: User | null): void {
  const before = signedInId();
  queryClient.setQueryData(ME_KEY, user);
  if (before !== undefined && before !== signedInId())
    queryClient.removeQueries({ predicate: query => query.queryKey[0] !== ME_KEY[0] });
}

/** They share this tab's cookie and cache, so each says when another user has come. */
const otherTabs = joinTabs<string | null>('user', userId => {
  if (userId === signedInId()) return;
  showUser(null);
  if (userId) void queryClient.refetchQueries({ queryKey: ME_KEY });
});

/** All that is cached belongs to one user, and goes when another, or nobody, takes their place. */
export async function adoptUser(user: User | null): Promise<void> {
  const userId = user?.id ?? null;
  if (userId === signedInId()) return showUser(user);
  const handedOver = deviceCache.handTo(userId);
  showUser(user);
  otherTabs.tell(userId);
  await Promise.all([handedOver, forgetDownload()]);
}

/** A reply that comes after signing out signs nobody in again. */
export function updateUser(user: User): void {
  if (user.id === signedInId()) showUser(user);
}

export async function endSession(): Promise<void> {
  await Promise.all([adoptUser(null), keepToken(null)]);
}
