import type { Locale, MagicLinkSent, Session, User } from '@palace/domain';

import { keepToken } from '@/platform/server';

import { adoptUser, endSession } from './query-client';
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
  await request('POST', '/auth/sign-out');
  await endSession();
}

export async function changeAccount(
  changes: Partial<Pick<User, 'displayName' | 'locale'>>,
): Promise<void> {
  adoptUser(await requestJson<User>('PATCH', '/me', changes));
}
