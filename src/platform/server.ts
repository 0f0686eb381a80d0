import * as Keychain from 'react-native-keychain';

import { server } from '../../app.json';
import { storage } from './storage';

const ADDRESS_KEY = 'server-address';
/** iOS's keychain outlives the app. This does not, so a new install starts signed out. */
const OWN_TOKEN_KEY = 'own-token';
const KEYCHAIN = { service: 'memory-palace.session' };

/** A phone is told where its family's server is. A page was served by it. */
export const ASKS_FOR_ADDRESS: boolean = true;

/** The origin of `server` in app.json, which may be empty. */
export const BUILT_IN_ADDRESS: string = /^https:\/\/[^/]+/.exec(server.toLowerCase())?.[0] ?? '';

/** The token lives in the keychain alone, never in the system's cookie jar. */
export const COOKIES: 'omit' | 'same-origin' = 'omit';

export interface Connection {
  address: string;
  /** Null when it is certain that nobody is signed in. */
  headers: Record<string, string> | null;
}

let known: Connection | undefined;

/** The family's own, or else the one built in. Empty with neither. */
export async function serverAddress(): Promise<string> {
  return (await storage.getItem(ADDRESS_KEY)) || BUILT_IN_ADDRESS;
}

/** A locked keychain makes this throw, which is not taken for being signed out. */
export async function connection(): Promise<Connection> {
  if (!known) {
    const address = await serverAddress();
    const kept =
      (await storage.getItem(OWN_TOKEN_KEY)) && (await Keychain.getGenericPassword(KEYCHAIN));
    // A token goes only to the server that gave it.
    const token = kept && kept.username === address ? kept.password : null;
    known = { address, headers: token ? { Authorization: `Bearer ${token}` } : null };
  }
  return known;
}

export async function keepAddress(address: string): Promise<void> {
  await storage.setItem(ADDRESS_KEY, address);
  known = undefined;
}

export async function keepToken(token: string | null): Promise<void> {
  if (token) {
    await Keychain.setGenericPassword((await connection()).address, token, {
      ...KEYCHAIN,
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    await storage.setItem(OWN_TOKEN_KEY, 'yes');
  } else {
    await Keychain.resetGenericPassword(KEYCHAIN);
  }
  known = undefined;
}

/** The token is dropped whether or not the server hears of it. */
export async function abandonSession(): Promise<void> {
  const { address, headers } = await connection();
  await keepToken(null);
  if (headers)
    fetch(`${address}/auth/sign-out`, { method: 'POST', credentials: COOKIES, headers }).catch(
      () => undefined,
    );
}

export async function settleSignOut(): Promise<void> {}
