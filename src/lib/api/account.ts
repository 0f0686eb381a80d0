import type { Locale, MagicLinkSent, Session, User } from '@palace/domain';

import { keepToken } from '@/platform/server';

import { forgetDrafts } from '../memory/kept-drafts';
import { adoptUser, endSession, ME_KEY, queryClient } from './query-client';
import { request, requestJson } from './request';

export function requestSignInMail(email: string, locale: Locale): Promise<MagicLinkSent> {
  return requestJson('POST', '/auth/magic-link', { email, locale });
}

export async function signIn(
  proof: { token: string } | { email: string; code: string },
): Promise<User> {
  const { token, user } = await requestJson<Session>('POST', '/auth/magic-link/verify', proof);
  await keepToken(token);
  return user;
}

export async function signOut(): Promise<void> {
  const user = queryClient.getQueryData<User | null>(ME_KEY);
  await request('POST', '/auth/sign-out');
  // Drafts outlive a session that runs out, but not one that is ended to leave the device to others.
  if (user) await forgetDrafts(user.id);
  await endSession();
}

export async function changeAccount(
  changes: Partial<Pick<User, 'displayName' | 'locale'>>,
): Promise<void> {
  adoptUser(await requestJson<User>('PATCH', '/me', changes));
}
