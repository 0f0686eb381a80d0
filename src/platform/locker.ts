// What must outlast a restart and is no cache: small records, and the files that they name.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { errorCodes, isErrorWithCode, saveDocuments } from '@react-native-documents/picker';
import BlobUtil from 'react-native-blob-util';

import type { PickedFile } from './files';
import { bytesAt, pathOf } from './local-files';
import type { LockedFile } from './locker-types';

const PREFIX = 'waiting-';

/** Never stored, since the folder moves when the app is updated. */
const placeOf = (key: string): string => `${BlobUtil.fs.dirs.DocumentDir}/${PREFIX}${key}`;

export async function readRecord<Value>(key: string): Promise<Value | undefined> {
  const text = await AsyncStorage.getItem(key);
  return text ? JSON.parse(text) : undefined;
}

export async function readRecords<Value>(prefix: string): Promise<Value[]> {
  const keys = (await AsyncStorage.getAllKeys()).filter(key => key.startsWith(prefix));
  const texts = Object.values(await AsyncStorage.getMany(keys));
  return texts.flatMap(text => (text ? [JSON.parse(text)] : []));
}

export const writeRecord = (key: string, value: object): Promise<void> =>
  AsyncStorage.setItem(key, JSON.stringify(value));

export const removeRecord = (key: string): Promise<void> => AsyncStorage.removeItem(key);

/** Every record as text, by its key. On a phone the app's settings are among them. */
export async function readAllRecords(): Promise<[key: string, text: string][]> {
  const texts = await AsyncStorage.getMany(await AsyncStorage.getAllKeys());
  return Object.entries(texts).map(([key, text]) => [key, text ?? '']);
}

export async function fileKeys(): Promise<string[]> {
  const names = await BlobUtil.fs.ls(BlobUtil.fs.dirs.DocumentDir);
  return names.flatMap(name => (name.startsWith(PREFIX) ? name.slice(PREFIX.length) : []));
}

/** Pickers, the camera, the recorder and downloads leave copies in the folders that the system may empty. */
export async function emptyScratch(): Promise<void> {
  const { fs } = BlobUtil;
  // The second is where iOS keeps an app's temporary files.
  for (const folder of [fs.dirs.CacheDir, fs.dirs.DocumentDir.replace(/\/Documents$/, '/tmp')]) {
    if (folder === fs.dirs.DocumentDir) continue;
    await Promise.allSettled((await fs.ls(folder)).map(name => fs.unlink(`${folder}/${name}`)));
  }
}

/** A phone never clears the documents folder. */
export function askToKeep(): void {}

export async function storeFile(key: string, { uri, bytes }: PickedFile): Promise<void> {
  await BlobUtil.fs.cp(pathOf(uri), placeOf(key));
  if ((await bytesAt(placeOf(key))) !== bytes) throw new Error('The copy is not whole');
}

/** Undefined if it is gone. */
export async function openFile({ key, ...file }: LockedFile): Promise<PickedFile | undefined> {
  const path = placeOf(key);
  return (await BlobUtil.fs.exists(path))
    ? { ...file, uri: `file://${encodeURI(path)}` }
    : undefined;
}

export function closeFile(_file: PickedFile): void {}

export async function removeFile({ key }: Pick<LockedFile, 'key'>): Promise<void> {
  if (await BlobUtil.fs.exists(placeOf(key))) await BlobUtil.fs.unlink(placeOf(key));
}

export async function saveToDevice({ uri, name }: PickedFile): Promise<void> {
  try {
    const [{ error }] = await saveDocuments({ sourceUris: [uri], fileName: name, copy: true });
    if (error) throw new Error(error);
  } catch (error) {
    if (!isErrorWithCode(error) || error.code !== errorCodes.OPERATION_CANCELED) throw error;
  }
}
