import {
  type Palace,
  PHOTO_MAX_BYTES,
  QUOTA_BYTES,
  type User,
  VIDEO_MAX_BYTES,
} from '@palace/domain';

import type { PickedFile } from '@/platform/files';

import { ApiProblem } from '../api/problem';
import { bytesOf, filesOf, openJobs, queueStore } from './store';
import type { Wish } from './types';

/** What is left of the quota once all that waits has gone up. Only a palace's owner can know. */
export function bytesLeft(user: User, palace: Palace): number {
  if (palace.ownerId !== user.id) return Infinity;
  return openJobs(queueStore.getState().jobs)
    .filter(job => job.base.palaceId === palace.id && !job.problem)
    .reduce((left, job) => left - bytesOf(job), QUOTA_BYTES[user.plan] - user.storageUsedBytes);
}

/** Throws what the server is sure to say of these files, while the user can still choose others. */
export function refuseEarly(user: User, palace: Palace | undefined, wish: Wish<PickedFile>): void {
  for (const { kind, bytes } of filesOf(wish)) {
    if (bytes === 0) throw new ApiProblem('file_empty');
    if (bytes > (kind === 'photo' ? PHOTO_MAX_BYTES : VIDEO_MAX_BYTES))
      throw new ApiProblem('file_too_large');
  }
  const bytes = bytesOf(wish);
  if (palace && bytes > 0 && bytes > bytesLeft(user, palace))
    throw new ApiProblem('quota_exceeded');
}
