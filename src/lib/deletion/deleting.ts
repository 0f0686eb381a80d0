import type { DeletionInput, DeletionOutlook } from '@palace/domain';

import { emptyScratch } from '@/platform/scratch';

import { signOut } from '../api/account';
import { codeOf } from '../api/problem';
import type { Query } from '../api/queries';
import { request, requestJson } from '../api/request';
import { stopQueue } from '../queue/session';
import { clearLockerOf } from '../queue/sweeping';
import { forgetUnkept } from '../record/unsent';

export const outlookQuery: Query<DeletionOutlook> = {
  queryKey: ['deletion'],
  queryFn: () => requestJson('GET', '/me/deletion'),
};

/** The user whose last request got no reply, and so may have been carried out. */
let unansweredFor: string | undefined;

export async function deleteAccount(userId: string, input: DeletionInput): Promise<void> {
  try {
    await request('DELETE', '/me', input);
  } catch (error) {
    if (codeOf(error) === 'signed_out' && unansweredFor === userId) return;
    unansweredFor = codeOf(error) === 'network' ? userId : undefined;
    throw error;
  }
}

/** The account has gone by now, so a part that fails must not keep the others from running. */
export async function clearDevice(userId: string): Promise<void> {
  stopQueue();
  await Promise.allSettled([signOut()]);
  forgetUnkept(userId);
  await Promise.allSettled([clearLockerOf(userId), emptyScratch()]);
}
