/** Hidden files and folders, and those of Windows, of Mac archives and of network drives. */
const SYSTEM_NAME =
  /(^|\/)(\.[^/]*|__MACOSX|@eaDir|\$RECYCLE\.BIN|(eh)?thumbs\.db|(desktop|picasa)\.ini|Icon\r)(\/|$)/i;
/** What cameras, editors and exports put beside a photo. */
const SIDECAR = /\.(xmp|aae|thm|lrv|json|xml|pp3|dop|modd|moff)$/i;

/** What nobody meant to bring, and nobody will miss. */
export const isLitter = (path: string): boolean => SYSTEM_NAME.test(path) || SIDECAR.test(path);

export const withoutLitter = <File extends { name: string; path?: string }>(
  files: File[],
): File[] => files.filter(({ name, path = name }) => !isLitter(path));
