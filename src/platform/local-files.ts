// For the phone's side of each pair. A browser has no paths.
import BlobUtil, { type FetchBlobResponse } from 'react-native-blob-util';
import uuid from 'react-native-uuid';

export const pathOf = (uri: string): string => decodeURIComponent(uri.replace(/^file:\/\//, ''));

export const uriOf = (path: string): string =>
  `file://${path.split('/').map(encodeURIComponent).join('/')}`;

export const bytesAt = async (uri: string): Promise<number> =>
  Number((await BlobUtil.fs.stat(pathOf(uri))).size);

export const scratchPath = (ending: string): string =>
  `${BlobUtil.fs.dirs.CacheDir}/${uuid.v4()}.${ending}`;

/** Android refuses to remove what is not there. */
export async function erase(path: string): Promise<void> {
  if (await BlobUtil.fs.exists(path)) await BlobUtil.fs.unlink(path);
}

/** Each system spells a header's name in its own case. */
export function numberIn(reply: FetchBlobResponse, header: string): number {
  const headers: [string, string][] = Object.entries(reply.info().headers);
  return Number(headers.find(([name]) => name.toLowerCase() === header)?.[1]);
}
