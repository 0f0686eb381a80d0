// The session is an HttpOnly cookie of the page's own origin, so there is nothing to keep.
import { storage } from './storage';
import { takeTurn } from './tabs';

/** Only the server can take the cookie away. Until it has, the app treats it as gone. */
const OWED_KEY = 'sign-out-owed';
const SIGN_OUT_WAIT_MS = 10_000;

export const ASKS_FOR_ADDRESS: boolean = false;

export const BUILT_IN_ADDRESS: string = '';

export const COOKIES: 'omit' | 'same-origin' = 'same-origin';

export async function connection(): Promise<{
  address: string;
  headers: Record<string, string> | null;
}> {
  return { address: '', headers: storage.getItem(OWED_KEY) ? null : {} };
}

export const serverAddress = async (): Promise<string> => '';

export async function keepAddress(_address: string): Promise<void> {}

export async function keepToken(token: string | null): Promise<void> {
  if (token) storage.removeItem(OWED_KEY);
}

export async function abandonSession(): Promise<void> {
  storage.setItem(OWED_KEY, 'yes');
  void settleSignOut();
}

/** Tells the server of a sign-out, if one is owed. Signing in waits for it, or it would end the new session. */
export async function settleSignOut(): Promise<void> {
  if (!storage.getItem(OWED_KEY)) return;
  await takeTurn(OWED_KEY, async () => {
    if (!storage.getItem(OWED_KEY)) return;
    const patience = new AbortController();
    setTimeout(() => patience.abort(), SIGN_OUT_WAIT_MS);
    const reply = await fetch('/auth/sign-out', {
      method: 'POST',
      keepalive: true,
      signal: patience.signal,
    }).catch(() => null);
    if (reply?.ok) storage.removeItem(OWED_KEY);
  });
}
