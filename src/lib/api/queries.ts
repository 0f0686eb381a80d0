import type { Memory, Palace, User } from '@palace/domain';

import { connection, settleSignOut } from '@/platform/server';

import { codeOf } from './problem';
import { adoptUser, ME_KEY, queryClient, signedInId } from './query-client';
import { requestJson, route } from './request';

export interface Query<Data> {
  queryKey: string[];
  queryFn: () => Promise<Data>;
}

async function askWhoIsSignedIn(): Promise<User | null> {
  void settleSignOut();
  if (!(await connection()).headers) return null;
  return requestJson<User>('GET', '/me').catch(error => {
    if (codeOf(error) === 'signed_out') return null;
    throw error;
  });
}

async function fetchMe(): Promise<User | null> {
  const before = signedInId();
  const user = await askWhoIsSignedIn();
  // Signing in or out meanwhile is newer than this reply.
  if (before === undefined || before === signedInId()) void adoptUser(user);
  return queryClient.getQueryData<User | null>(ME_KEY) ?? null;
}

export const meQuery = {
  queryKey: ME_KEY,
  queryFn: fetchMe,
  // The mail's link may have been opened in another tab.
  refetchOnWindowFocus: 'always' as const,
};

export const palacesQuery: Query<Palace[]> = {
  queryKey: ['palaces'],
  queryFn: () => requestJson('GET', '/palaces'),
};

export const ROOM_MEMORIES_KEY = ['room-memories'];

export const roomMemoriesQuery = (roomId: string): Query<Memory[]> => ({
  queryKey: [...ROOM_MEMORIES_KEY, roomId],
  queryFn: () => requestJson('GET', route`/rooms/${roomId}/memories`),
});

export const memoryQuery = (memoryId: string): Query<Memory> => ({
  queryKey: ['memory', memoryId],
  queryFn: () => requestJson('GET', route`/memories/${memoryId}`),
});

/** The copy in memory or on the device, which is then checked. Only with neither does it wait. */
export const atHand = <Data>(query: Query<Data>): Promise<Data> =>
  queryClient.ensureQueryData({ ...query, revalidateIfStale: true });
