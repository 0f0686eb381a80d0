import type { MediaStatus, PictureSize } from '@palace/domain';
import type { QueryObserverOptions } from '@tanstack/query-core';

import { releaseUrl, urlOfBlob } from '@/platform/blob-url';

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

async function fetchPicture(path: string): Promise<string> {
  const reply = await request('GET', path);
  if (reply.status === STILL_PREPARING) throw new ApiProblem('busy');
  return urlOfBlob(await reply.blob().catch(unreachable));
}

/** A memory's picture as a local URL, which needs no session to read. */
export function pictureQuery(
  memoryId: string,
  size: PictureSize,
  version = 0,
): QueryObserverOptions<string> {
  return {
    queryKey: [PICTURE_KEY, memoryId, size, version],
    queryFn: () => fetchPicture(mediaPath(memoryId, size, version)),
    staleTime: Infinity,
    gcTime: KEPT_UNUSED_MS[size],
    retry: (failures, error) => isPassing(error) && failures < (codeOf(error) === 'busy' ? 40 : 2),
    retryDelay: failures => Math.min(200 * 2 ** failures, 2000),
  };
}

queryClient.getQueryCache().subscribe(({ type, query }) => {
  if (type === 'removed' && query.queryKey[0] === PICTURE_KEY && query.state.data)
    releaseUrl(query.state.data);
});
