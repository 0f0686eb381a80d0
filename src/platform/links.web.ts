/** A later link loads a new page, so there is only the first. */
export function watchLinks(onLink: (url: string | null) => void): () => void {
  onLink(location.href);
  return () => {};
}

/** Puts a path in the address bar, in place of the present one. */
export function showPath(path: string): void {
  history.replaceState(null, '', path);
}
