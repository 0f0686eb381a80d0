export const HOME_PATH = '/app/';

/** The part of a web link, or of one with the app's own scheme, from `/app` on. */
export function pathOfLink(url: string): string {
  return /\/app(?:[/?][^#]*)?(?=#|$)/.exec(url.replace(/^https?:\/\/[^/]*/, ''))?.[0] ?? HOME_PATH;
}

/** The token of a sign-in link, which is empty if the link was cut short. Null for other paths. */
export function signInTokenOf(path: string): string | null {
  if (!/^\/app\/sign-in\b/.test(path)) return null;
  return /[?&]token=([\w.~-]+)/.exec(path)?.[1] ?? '';
}

const INVITATIONS = `${HOME_PATH}invitations/`;

export const invitationPath = (inviteId: string): string =>
  INVITATIONS + encodeURIComponent(inviteId);

export const isInvitationPath = (path: string): boolean => path.startsWith(INVITATIONS);

/** As in the Android manifest and Info.plist. It stands in for `https`, before any server's host. */
export const APP_SCHEME = 'memorypalace';

/**
 * A server's origin from an address as typed or pasted, or null. Only a debug build keeps `http`:
 * iOS 15 and 16 would let a release send its token in the clear to a numeric address.
 */
export function originOf(typed: string): string | null {
  const parts = /^(?:(https?):\/\/)?((?:[\w.-]+|\[[\da-f:]+\])(?::\d{1,5})?)(?:\/.*)?$/.exec(
    typed.trim().toLowerCase(),
  );
  if (!parts) return null;
  const [, scheme, host] = parts;
  return scheme === 'http' && __DEV__ ? `http://${host}` : `https://${host.replace(/:443$/, '')}`;
}

/** The server that a link belongs to, or null for what is no link of ours. */
export const serverOfLink = (url: string): string | null =>
  originOf(url.replace(new RegExp(`^${APP_SCHEME}:`, 'i'), 'https:'));

export const hostOf = (origin: string): string => origin.replace(/^\w+:\/\//, '');

/** Where a server started with --lan offers its own certificate. Null for any other address. */
export function certificateUrlAt(origin: string): string | null {
  const home =
    /^https:\/\/((10\.\d+|192\.168|172\.(1[6-9]|2\d|3[01]))\.\d+\.\d+|[\w.-]+\.local)(:\d+)?$/;
  return home.test(origin) ? `${origin}/certificate.crt` : null;
}
