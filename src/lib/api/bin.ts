import type { DeletedMemory, Memory } from '@palace/domain';
import type { QueryObserverOptions } from '@tanstack/query-core';

import { urlOfBlob } from '@/platform/blob-url';

import { peopleQuery } from '../people/queries';
import { showSaved } from './memories';
import { pictureQuery } from './pictures';
import { unreachable } from './problem';
import { type Query } from './queries';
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

/** What would be erased for good to fit this memory into a full bin. */
export const binOverflow = (id: string): Promise<DeletedMemory[]> =>
  requestJson('GET', route`/memories/${id}/bin-overflow`);

export async function restoreMemory(id: string, roomId: string): Promise<Memory> {
  try {
    const path = route`/deleted-memories/${id}/restore`;
    return await showSaved(await requestJson<Memory>('POST', path, { roomId }));
  } finally {
    await refreshBin();
  }
}

export async function restorePortrait(id: string): Promise<void> {
  await request('POST', route`/deleted-memories/${id}/restore`).finally(refreshBin);
  await queryClient.invalidateQueries({ queryKey: peopleQuery.queryKey });
}

export async function eraseDeleted(id: string): Promise<void> {
  await request('DELETE', route`/deleted-memories/${id}`).finally(refreshBin);
}
