import {
  type Palace,
  PHOTO_MAX_BYTES,
  QUOTA_BYTES,
  type User,
  VIDEO_MAX_BYTES,
  VIDEO_MAX_SECONDS,
} from '@palace/domain';

import type { PickedFile } from '@/platform/files';

import { ApiProblem } from '../api/problem';
import { palacesQuery } from '../api/queries';
import { ME_KEY, queryClient } from '../api/query-client';
import { bytesOf, filesOf, openJobs, queueStore } from './store';
import type { Wish } from './types';

/** What is left of the quota once all that waits has gone up. Only a palace's owner can know. */
export function bytesLeft(user: User, palace: Palace): number {
  if (palace.ownerId !== user.id) return Infinity;
  return openJobs(queueStore.getState().jobs)
    .filter(job => job.base.palaceId === palace.id && !job.problem)
    .reduce((left, job) => left - bytesOf(job), QUOTA_BYTES[user.plan] - user.storageUsedBytes);
}

function fits(palaceId: string, bytes: number): boolean {
  const user = queryClient.getQueryData<User | null>(ME_KEY);
  const palaces = queryClient.getQueryData<Palace[]>(palacesQuery.queryKey);
  const palace = palaces?.find(({ id }) => id === palaceId);
  return !user || !palace || bytes === 0 || bytes <= bytesLeft(user, palace);
}

/** Rejects with what the server is sure to say of these files, while the user can still choose others. */
export async function refuseEarly(palaceId: string, wish: Wish<PickedFile>): Promise<void> {
  for (const { kind, bytes, seconds = 0 } of filesOf(wish)) {
    if (bytes === 0) throw new ApiProblem('file_empty');
    if (bytes > (kind === 'photo' ? PHOTO_MAX_BYTES : VIDEO_MAX_BYTES))
      throw new ApiProblem('file_too_large');
    if (kind === 'video' && Math.floor(seconds) > VIDEO_MAX_SECONDS)
      throw new ApiProblem('file_too_long');
  }
  if (fits(palaceId, bytesOf(wish))) return;
  // Room may have been made a moment ago.
  await queryClient.refetchQueries({ queryKey: ME_KEY });
  if (!fits(palaceId, bytesOf(wish))) throw new ApiProblem('quota_exceeded');
}
