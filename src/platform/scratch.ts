// Pickers, the camera, the compressor, the recorder and transfers leave copies behind.
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

import type { PickedFile } from './files';
import { erase, pathOf } from './local-files';

const { fs } = BlobUtil;

const PICKERS_COPY = /^rn_image_picker_lib_temp_/;
/** Our own files, and those of the file picker and the compressor. The rest of the cache is in use. */
const TEMPORARY = /^([\da-f]{8}-[\da-f-]{27}|thumbnails$)/i;

/** Where iOS keeps an app's temporary files. */
const iosFolders = (): string[] =>
  Platform.OS === 'ios' ? [fs.dirs.DocumentDir.replace(/\/Documents$/, '/tmp')] : [];

async function eraseIn(folder: string, isUnwanted: (name: string) => boolean): Promise<void> {
  const names = (await fs.ls(folder).catch(() => [])).filter(isUnwanted);
  await Promise.allSettled(names.map(name => fs.unlink(`${folder}/${name}`)));
}

async function clear(isUnwantedInCache: (name: string) => boolean): Promise<void> {
  await eraseIn(fs.dirs.CacheDir, isUnwantedInCache);
  for (const folder of iosFolders()) await eraseIn(folder, () => true);
}

/** Only for when no file is in hand. */
export const sweepScratch = (): Promise<void> =>
  clear(name => TEMPORARY.test(name) || PICKERS_COPY.test(name));

/** The caches of the app and of its libraries too. */
export const emptyScratch = (): Promise<void> => clear(() => true);

/** Erases a temporary copy, and never a file that lies anywhere else. */
export async function dropScratch({ uri }: Pick<PickedFile, 'uri'>): Promise<void> {
  // On iOS, /var and /private/var are one place.
  const plain = (path: string): string => path.replace(/^\/private\//, '/');
  const path = pathOf(uri);
  if ([fs.dirs.CacheDir, ...iosFolders()].some(each => plain(path).startsWith(`${plain(each)}/`)))
    await erase(path).catch(() => undefined);
}

/** Android's picker copies each photo twice and each video three times, and names only one copy. */
export async function withoutSpareCopies<Reply extends { assets?: { uri?: string }[] }>(
  pick: () => Promise<Reply>,
): Promise<Reply> {
  const wanted = new Set(await fs.ls(fs.dirs.CacheDir));
  const reply = await pick();
  for (const { uri = '' } of reply.assets ?? []) wanted.add(uri.slice(uri.lastIndexOf('/') + 1));
  await eraseIn(fs.dirs.CacheDir, name => PICKERS_COPY.test(name) && !wanted.has(name));
  return reply;
}
