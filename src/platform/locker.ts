// What must outlast a restart and is no cache: small records, and the files that they name.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { errorCodes, isErrorWithCode, saveDocuments } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

import type { PickedFile } from './files';
import { bytesAt, erase, pathOf, scratchPath, uriOf } from './local-files';
import type { LockedFile } from './locker-types';
import { readMany } from './many-keys';

const PREFIX = 'waiting-';

/** Never stored, since the folder moves when the app is updated. */
const placeOf = (key: string): string => `${BlobUtil.fs.dirs.DocumentDir}/${PREFIX}${key}`;

export async function readRecord<Value>(key: string): Promise<Value | undefined> {
  const text = await AsyncStorage.getItem(key);
  return text ? JSON.parse(text) : undefined;
}

export async function readRecords<Value>(prefix: string): Promise<Value[]> {
  const keys = (await AsyncStorage.getAllKeys()).filter(key => key.startsWith(prefix));
  return (await readMany(AsyncStorage, keys)).map(([, text]) => JSON.parse(text));
}

export const writeRecord = (key: string, value: object): Promise<void> =>
  AsyncStorage.setItem(key, JSON.stringify(value));

export const removeRecord = (key: string): Promise<void> => AsyncStorage.removeItem(key);

/** Every record as text, by its key. On a phone the app's settings are among them. */
export async function readAllRecords(): Promise<[key: string, text: string][]> {
  return readMany(AsyncStorage, await AsyncStorage.getAllKeys());
}

export async function fileKeys(): Promise<string[]> {
  const names = await BlobUtil.fs.ls(BlobUtil.fs.dirs.DocumentDir);
  return names.flatMap(name => (name.startsWith(PREFIX) ? name.slice(PREFIX.length) : []));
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
  return (await BlobUtil.fs.exists(path)) ? { ...file, uri: uriOf(path) } : undefined;
}

export function closeFile(_file: PickedFile): void {}

export const removeFile = ({ key }: Pick<LockedFile, 'key'>): Promise<void> => erase(placeOf(key));

/** iOS saves a file under the name that it has, and the locker's names mean nothing to anyone. */
async function namedCopy(uri: string, name: string, folder: string): Promise<string> {
  const path = `${folder}/${name.replace(/[/:]/g, '-')}`;
  await BlobUtil.fs.mkdir(folder);
  await BlobUtil.fs.cp(pathOf(uri), path);
  return uriOf(path);
}

export async function saveToDevice({ uri, name }: PickedFile): Promise<void> {
  const folder = scratchPath('saving');
  try {
    const [{ error }] = await saveDocuments({
      sourceUris: [Platform.OS === 'ios' ? await namedCopy(uri, name, folder) : uri],
      fileName: name,
      // Android needs one for a file of ours, and with this one it leaves the name's ending alone.
      mimeType: 'application/octet-stream',
      copy: true,
    });
    if (error) throw new Error(error);
  } catch (error) {
    if (!isErrorWithCode(error) || error.code !== errorCodes.OPERATION_CANCELED) throw error;
  } finally {
    await erase(folder);
  }
}
