import type { Memory } from '@palace/domain';
import { hashKey, type Query, type QueryKey, type QueryPersister } from '@tanstack/query-core';
import { experimental_createQueryPersister } from '@tanstack/query-persist-client-core';

import { deviceCache } from './device-cache';
import { noticingReach } from './reach';
import { CACHE_SHAPE } from './shape';

/** A query's kind is the first part of its key. These hold a memory, or a list of them. */
export const MEMORY_KINDS = ['room-memories', 'person-memories', 'memory'] as const;
export const PEOPLE_KINDS = ['people', 'relations'] as const;
const KEPT_KINDS = ['me', 'palaces', 'interviews', 'interview', ...MEMORY_KINDS, ...PEOPLE_KINDS];
const PREFIX = 'query';

export const isKept = ({ queryKey }: Pick<Query, 'queryKey'>): boolean =>
  KEPT_KINDS.some(kind => kind === queryKey[0]);

const storeKeyOf = (queryKey: QueryKey): string => `${PREFIX}-${hashKey(queryKey)}`;

const queryKeyOf = (storeKey: string): string[] => JSON.parse(storeKey.slice(PREFIX.length + 1));

/** Only the data is kept. It is dated now, since the library discards what has no date. */
function textOf(queryKey: QueryKey, data: unknown): string {
  const state = { data, dataUpdatedAt: Date.now(), errorUpdatedAt: 0 };
  return JSON.stringify({ buster: CACHE_SHAPE, queryKey, queryHash: hashKey(queryKey), state });
}

/** A memory that was never opened is still known from its room's list. */
async function readText(storeKey: string): Promise<string | undefined> {
  const text = await deviceCache.readText(storeKey);
  const [kind, id] = queryKeyOf(storeKey);
  if (text || kind !== 'memory') return text;
  for (const listKey of await keptKeys('room-memories')) {
    const memory = (await readKept<Memory[]>(listKey))?.find(each => each.id === id);
    if (memory) return textOf([kind, id], memory);
  }
}

const persister = experimental_createQueryPersister({
  storage: {
    getItem: readText,
    setItem: (key, text) => deviceCache.write(key, text),
    removeItem: key => deviceCache.remove([key]),
  },
  serialize: ({ queryKey, state }) => textOf(queryKey, state.data),
  prefix: PREFIX,
  buster: CACHE_SHAPE,
  maxAge: Infinity,
  refetchOnRestore: 'always',
});

export async function keptKeys(kind: (typeof MEMORY_KINDS)[number]): Promise<string[][]> {
  return (await deviceCache.keys(`${PREFIX}-["${kind}",`)).map(queryKeyOf);
}

export const readKept = <Data>(queryKey: QueryKey): Promise<Data | undefined> =>
  persister.retrieveQuery<Data>(hashKey(queryKey));

export const writeKept = (queryKey: QueryKey, data: unknown): Promise<void> =>
  deviceCache.write(storeKeyOf(queryKey), textOf(queryKey, data));

export const removeKept = (queryKeys: QueryKey[]): Promise<void> =>
  deviceCache.remove(queryKeys.map(storeKeyOf));

/** Answers with the device's copy if there is one, and then asks the server. */
export const deviceFirst: QueryPersister = (ask, context, query) =>
  isKept(query)
    ? persister.persisterFn(() => noticingReach(ask(context)), context, query)
    : ask(context);
