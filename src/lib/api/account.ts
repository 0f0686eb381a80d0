import type { Locale, MagicLinkSent, PasskeyProofInput, Session, User } from '@palace/domain';

import { abandonSession, keepToken, settleSignOut } from '@/platform/server';
import { storage } from '@/platform/storage';

import { forgetDrafts } from '../memory/kept-drafts';
import { sweepTemporaryFiles } from '../queue/sweeping';
import { adoptUser, signedInId, updateUser } from './query-client';
import { requestJson } from './request';

/** Only signing out clears it, so with nobody signed in it means that a session ended unasked. */
const SESSION_OPEN_KEY = 'session-open';

export const didSessionEnd = async (): Promise<boolean> =>
  !!(await storage.getItem(SESSION_OPEN_KEY));

export async function noteSession(): Promise<void> {
  await storage.setItem(SESSION_OPEN_KEY, 'yes');
}

export function requestSignInMail(email: string, locale: Locale): Promise<MagicLinkSent> {
  return requestJson('POST', '/auth/magic-link', { email, locale });
}

export async function signIn(
  proof: { token: string } | { email: string; code: string } | PasskeyProofInput,
): Promise<User> {
  await settleSignOut();
  const path = 'credential' in proof ? '/auth/passkey/finish' : '/auth/magic-link/verify';
  const { token, user } = await requestJson<Session>('POST', path, proof);
  await keepToken(token);
  return user;
}

/** It needs no network. */
export async function signOut(): Promise<void> {
  const userId = signedInId();
  await abandonSession();
  await storage.removeItem(SESSION_OPEN_KEY);
  // Drafts outlive a session that runs out, but not one that is ended to leave the device to others.
  if (userId) await forgetDrafts(userId);
  await adoptUser(null);
  await sweepTemporaryFiles();
}

export async function changeAccount(
  changes: Partial<Pick<User, 'displayName' | 'locale'>>,
): Promise<void> {
  updateUser(await requestJson<User>('PATCH', '/me', changes));
}
