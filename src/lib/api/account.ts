import type { Locale, MagicLinkSent, Session, User } from '@palace/domain';

import { abandonSession, keepToken, settleSignOut } from '@/platform/server';

import { forgetDrafts } from '../memory/kept-drafts';
import { adoptUser, signedInId, updateUser } from './query-client';
import { requestJson } from './request';

export function requestSignInMail(email: string, locale: Locale): Promise<MagicLinkSent> {
  return requestJson('POST', '/auth/magic-link', { email, locale });
}

export async function signIn(
  proof: { token: string } | { email: string; code: string },
): Promise<User> {
  await settleSignOut();
  const { token, user } = await requestJson<Session>('POST', '/auth/magic-link/verify', proof);
  await keepToken(token);
  return user;
}

/** It needs no network. */
export async function signOut(): Promise<void> {
  const userId = signedInId();
  await abandonSession();
  // Drafts outlive a session that runs out, but not one that is ended to leave the device to others.
  if (userId) await forgetDrafts(userId);
  await adoptUser(null);
}

export async function changeAccount(
  changes: Partial<Pick<User, 'displayName' | 'locale'>>,
): Promise<void> {
  updateUser(await requestJson<User>('PATCH', '/me', changes));
}
