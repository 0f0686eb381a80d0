import type { MediaStatus, PictureSize } from '@palace/domain';
import { hashKey, type QueryKey, type QueryObserverOptions } from '@tanstack/query-core';

import { releaseUrl, urlOfBlob } from '@/platform/blob-url';

import { deviceCache, PICTURES } from '../offline/device-cache';
import { noticingReach } from '../offline/reach';
import { waitingPicture } from '../queue/local-copies';
import { isLocalVersion } from '../queue/overlay';
import { ApiProblem, codeOf, isPassing, unreachable } from './problem';
import { queryClient } from './query-client';
import { request, route } from './request';

const PICTURE_KEY = 'picture';
const STILL_PREPARING = 202;
const KEPT_UNUSED_MS: Record<PictureSize, number> = { wall: 300_000, near: 60_000, full: 10_000 };

/** The version is in the address, so that no cache shows a picture that has been replaced. */
export const mediaPath = (
  memoryId: string,
  size: PictureSize | 'original',
  version: number,
): string => route`/memories/${memoryId}/media?size=${size}&v=${String(version)}`;

/** A server without ffmpeg has only the original, which its author and the owner may fetch. */
export const playableSize = (status: MediaStatus | null): 'original' | 'full' =>
  status === 'original_only' ? 'original' : 'full';

const storeKeyOf = (memoryId: string, size: PictureSize, version: number): string =>
  `${PICTURES}${memoryId}/${size}/${version}`;

const liveQuery = (queryKey: QueryKey): unknown =>
  queryClient.getQueryCache().get(hashKey(queryKey));

async function fetchPicture(memoryId: string, size: PictureSize, version: number): Promise<Blob> {
  const reply = await noticingReach(request('GET', mediaPath(memoryId, size, version)));
  if (reply.status === STILL_PREPARING) throw new ApiProblem('busy');
  return reply.blob().catch(unreachable);
}

/** A memory's picture as a local URL, which needs no session to read. */
export function pictureQuery(
  memoryId: string,
  size: PictureSize,
  version = 0,
): QueryObserverOptions<string> {
  return {
    queryKey: [PICTURE_KEY, memoryId, size, version],
    async queryFn({ queryKey }) {
      const asker = liveQuery(queryKey);
      const storeKey = storeKeyOf(memoryId, size, version);
      const local =
        (await waitingPicture(memoryId, size, version)) ??
        (await deviceCache.readPicture(storeKey));
      if (local) return local;
      const picture = await fetchPicture(memoryId, size, version);
      // Signing out, or losing the room, removes the query while its reply is on the way.
      if (asker === liveQuery(queryKey) && !isLocalVersion(version))
        void deviceCache.write(storeKey, picture);
      return urlOfBlob(picture);
    },
    staleTime: Infinity,
    gcTime: KEPT_UNUSED_MS[size],
    retry: (failures, error) => isPassing(error) && failures < (codeOf(error) === 'busy' ? 40 : 2),
    retryDelay: failures => Math.min(200 * 2 ** failures, 2000),
  };
}

/** The picture if the device has it, and else an empty string. The server is not asked. */
export function keptPictureQuery(
  memoryId: string,
  size: PictureSize,
  version = 0,
): QueryObserverOptions<string> {
  return {
    queryKey: [PICTURE_KEY, memoryId, size, version, 'kept'],
    queryFn: async () => (await deviceCache.readPicture(storeKeyOf(memoryId, size, version))) ?? '',
    staleTime: Infinity,
    gcTime: 0,
  };
}

queryClient.getQueryCache().subscribe(({ type, query }) => {
  if (type === 'removed' && query.queryKey[0] === PICTURE_KEY && query.state.data)
    releaseUrl(query.state.data);
});
