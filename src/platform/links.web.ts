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
