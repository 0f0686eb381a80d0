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

/** A server's origin from an address as typed or pasted, or null. With no scheme it is https. */
export function originOf(typed: string): string | null {
  const parts = /^(?:(https?):\/\/)?((?:[\w.-]+|\[[\da-f:]+\])(?::\d{1,5})?)(?:\/.*)?$/.exec(
    typed.trim().toLowerCase(),
  );
  return parts && `${parts[1] ?? 'https'}://${parts[2]}`;
}
