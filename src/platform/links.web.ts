/** A later link loads a new page, so there is only the first. */
export function watchLinks(onLink: (url: string | null) => void): () => void {
  onLink(location.href);
  return () => {};
}

/** Puts a path in the address bar, in place of the present one. */
export function showPath(path: string): void {
  history.replaceState(null, '', path);
}

/** The navigator has kept the address bar up to date since the page was opened. */
export const shownUrl = (): string | undefined => location.href;

/** An iPad calls itself a Mac. */
export function phoneAppKind(): 'android' | 'ios' | null {
  const { userAgent, maxTouchPoints } = navigator;
  if (userAgent.includes('Android')) return 'android';
  return userAgent.includes('Mac OS X') && maxTouchPoints > 0 ? 'ios' : null;
}

/** Hands a path on this server to the app that has the scheme. */
export function openWithScheme(scheme: string, path: string): void {
  location.href = `${scheme}://${location.host}${path}`;
}
