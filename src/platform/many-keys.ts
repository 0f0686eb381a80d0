// For the phone's side. Before Android 12, SQLite takes at most 999 values in one statement.
import type { AsyncStorage } from '@react-native-async-storage/async-storage';

const KEYS_AT_ONCE = 500;

const lotsOf = (keys: string[]): string[][] =>
  Array.from({ length: Math.ceil(keys.length / KEYS_AT_ONCE) }, (_, lot) =>
    keys.slice(lot * KEYS_AT_ONCE, (lot + 1) * KEYS_AT_ONCE),
  );

/** Those that have a text. */
export async function readMany(
  store: AsyncStorage,
  keys: string[],
): Promise<[key: string, text: string][]> {
  const lots = await Promise.all(lotsOf(keys).map(lot => store.getMany(lot)));
  return lots.flatMap(Object.entries).filter(([, text]) => text);
}

export async function removeMany(store: AsyncStorage, keys: string[]): Promise<void> {
  await Promise.all(lotsOf(keys).map(lot => store.removeMany(lot)));
}
