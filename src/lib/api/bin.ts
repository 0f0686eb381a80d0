import type { DeletedMemory, Memory } from '@palace/domain';
import type { QueryObserverOptions } from '@tanstack/query-core';

import { urlOfBlob } from '@/platform/blob-url';

import { refreshWalls, showSaved } from './memories';
import { pictureQuery } from './pictures';
import { codeOf, unreachable } from './problem';
import { memoryQuery, type Query } from './queries';
import { queryClient } from './query-client';
import { request, requestJson, route } from './request';

export const binQuery: Query<DeletedMemory[]> = {
  queryKey: ['bin'],
  queryFn: () => requestJson('GET', '/deleted-memories'),
};

export const refreshBin = (): Promise<void> =>
  queryClient.invalidateQueries({ queryKey: binQuery.queryKey });

/** Kept and released like any other picture. */
export function deletedPictureQuery({
  id,
  deletedAt,
}: DeletedMemory): QueryObserverOptions<string> {
  const hung = pictureQuery(id, 'wall');
  return {
    ...hung,
    queryKey: [...hung.queryKey, deletedAt],
    async queryFn() {
      const reply = await request('GET', route`/deleted-memories/${id}/picture`);
      // A video that could not be converted has no poster, and none is worth waiting for.
      return reply.status === 200 ? urlOfBlob(await reply.blob().catch(unreachable)) : '';
    },
  };
}

/** Null once it is deleted. If more than `drop` would be erased to fit it in, gives those instead. */
export async function moveToBin(id: string, drop: number): Promise<DeletedMemory[] | null> {
  try {
    await request('DELETE', route`/memories/${id}?drop=${String(drop)}`);
  } catch (error) {
    if (codeOf(error) !== 'bin_full') throw error;
    return requestJson('GET', route`/memories/${id}/bin-overflow`);
  }
  await queryClient.invalidateQueries({ queryKey: memoryQuery(id).queryKey, refetchType: 'none' });
  await Promise.all([refreshWalls(), refreshBin()]);
  return null;
}

export async function restoreMemory(id: string, roomId: string): Promise<Memory> {
  try {
    const path = route`/deleted-memories/${id}/restore`;
    return await showSaved(await requestJson<Memory>('POST', path, { roomId }));
  } finally {
    await refreshBin();
  }
}

export async function eraseDeleted(id: string): Promise<void> {
  await request('DELETE', route`/deleted-memories/${id}`).finally(refreshBin);
}
