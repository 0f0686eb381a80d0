import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';

import type { Download, DownloadOutcome } from './download-types';
import { bytesAt, erase, numberIn, uriOf } from './local-files';

/** In the cache, since Android shares files from nowhere else. */
const folder = (): string => `${BlobUtil.fs.dirs.CacheDir}/export`;

/** Not straight after sharing, since the app that was chosen may still be reading the file. */
export const forgetDownload = (): Promise<void> => erase(folder());

/** iOS and Android name it differently. */
async function freeBytes(): Promise<number> {
  const { free, internal_free: internal } = await BlobUtil.fs.df();
  return Number(free ?? internal);
}

async function fetchInto(path: string, download: Download): Promise<DownloadOutcome | null> {
  const { url, headers, onProgress, signal } = download;
  if (signal.aborted) return 'stopped';
  const task = BlobUtil.config({ path }).fetch('GET', url, { ...headers });
  task.progress({ interval: 250 }, (received, total) => onProgress(received / total));
  signal.addEventListener('abort', () => task.cancel());
  const reply = await task.catch(() => null);
  if (!reply) return signal.aborted ? 'stopped' : 'broken';
  const { status } = reply.info();
  if (status !== 200) return { status };
  return (await bytesAt(path)) === numberIn(reply, 'content-length') ? null : 'broken';
}

/** Only a whole file is offered to the share sheet. */
export async function downloadZip(download: Download): Promise<DownloadOutcome> {
  await forgetDownload();
  if ((await freeBytes()) < download.bytes) return 'no_room';
  await BlobUtil.fs.mkdir(folder());
  const path = `${folder()}/${download.name}`;
  const failure = await fetchInto(path, download);
  if (failure) {
    await forgetDownload();
    return failure;
  }
  await Share.open({ url: uriOf(path), type: 'application/zip', failOnCancel: false });
  return 'offered';
}
