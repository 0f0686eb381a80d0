// What must outlast a restart and is no cache: small records, and the files that they name.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { errorCodes, isErrorWithCode, saveDocuments } from '@react-native-documents/picker';
import BlobUtil from 'react-native-blob-util';

import type { PickedFile } from './files';
import { bytesAt, pathOf } from './local-files';
import type { LockedFile } from './locker-types';

/** Never stored, since the folder moves when the app is updated. */
const placeOf = (key: string): string => `${BlobUtil.fs.dirs.DocumentDir}/waiting-${key}`;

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

export async function removeFile({ key }: LockedFile): Promise<void> {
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
