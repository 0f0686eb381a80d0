import { type IDBPDatabase, openDB } from 'idb';

import type { PickedFile } from './files';
import type { LockedFile } from './locker-types';

const opened: Promise<IDBPDatabase> = openDB('palace-locker', 1, {
  upgrade(db) {
    db.createObjectStore('records');
    db.createObjectStore('files');
  },
  // Another tab may want to open a later version.
  blocking: () => opened.then(db => db.close()),
});

/** Strict, because the user is told that it is safe once this returns. */
async function put(store: string, key: string, value: unknown): Promise<void> {
  const writing = (await opened).transaction(store, 'readwrite', { durability: 'strict' });
  await Promise.all([writing.store.put(value, key), writing.done]);
}

export const readRecord = async <Value>(key: string): Promise<Value | undefined> =>
  (await opened).get('records', key);

export const readRecords = async <Value>(prefix: string): Promise<Value[]> =>
  (await opened).getAll('records', IDBKeyRange.bound(prefix, `${prefix}\uffff`));

export const writeRecord = (key: string, value: object): Promise<void> =>
  put('records', key, value);

export const removeRecord = async (key: string): Promise<void> =>
  (await opened).delete('records', key);

export async function readAllRecords(): Promise<[key: string, text: string][]> {
  const { store } = (await opened).transaction('records');
  const [keys, values] = await Promise.all([store.getAllKeys(), store.getAll()]);
  return keys.map((key, index) => [String(key), JSON.stringify(values[index])]);
}

export const fileKeys = async (): Promise<string[]> =>
  (await (await opened).getAllKeys('files')).map(String);

/** Asks the browser not to clear this site's data when its disk runs low. */
export function askToKeep(): void {
  void navigator.storage.persist();
}

export const storeFile = (key: string, { blob }: PickedFile): Promise<void> =>
  put('files', key, blob);

/** Undefined if it is gone. `closeFile` lets go of its address. */
export async function openFile({ key, ...file }: LockedFile): Promise<PickedFile | undefined> {
  const blob: Blob | undefined = await (await opened).get('files', key);
  return blob && { ...file, blob, uri: URL.createObjectURL(blob) };
}

export function closeFile({ uri }: PickedFile): void {
  URL.revokeObjectURL(uri);
}

export const removeFile = async ({ key }: Pick<LockedFile, 'key'>): Promise<void> =>
  (await opened).delete('files', key);

export async function saveToDevice({ uri, name }: PickedFile): Promise<void> {
  Object.assign(document.createElement('a'), { href: uri, download: name }).click();
}
