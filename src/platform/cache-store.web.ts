import { type DBSchema, openDB } from 'idb';

import { urlOfBlob } from './blob-url';
import type { CacheStore, Usage } from './cache-types';

interface Tables extends DBSchema {
  owner: { key: 'id'; value: string };
  texts: { key: string; value: string };
  /** Not as blobs, which Safari refuses in a private window and loses once their record goes. */
  pictures: { key: string; value: { type: string; bytes: ArrayBuffer } };
  usages: { key: string; value: Usage };
}

const CONTENTS = ['texts', 'pictures', 'usages'] as const;
const TABLES = ['owner', ...CONTENTS] as const;

let opened: ReturnType<typeof openDB<Tables>> | undefined;

const database = (): NonNullable<typeof opened> =>
  (opened ??= openDB<Tables>('cache', 1, {
    upgrade: created => TABLES.forEach(table => created.createObjectStore(table)),
    terminated: () => (opened = undefined),
  }));

export const cacheStore: CacheStore = {
  owner: async () => (await (await database()).get('owner', 'id')) ?? null,

  async handTo(userId) {
    const change = (await database()).transaction(TABLES, 'readwrite');
    const owner = change.objectStore('owner');
    if ((await owner.get('id')) === userId) return;
    const steps = TABLES.map(table => change.objectStore(table).clear());
    await Promise.all([...steps, userId && owner.put(userId, 'id'), change.done]);
  },

  readText: async key => (await database()).get('texts', key),

  async readPicture(key) {
    const kept = await (await database()).get('pictures', key);
    return kept && urlOfBlob(new Blob([kept.bytes], { type: kept.type }));
  },

  async write(userId, usage, content) {
    const value =
      typeof content === 'string'
        ? content
        : { type: content.type, bytes: await content.arrayBuffer() };
    const table = typeof value === 'string' ? 'texts' : 'pictures';
    const change = (await database()).transaction(['owner', table, 'usages'], 'readwrite');
    if ((await change.objectStore('owner').get('id')) !== userId) return;
    await Promise.all([
      change.objectStore(table).put(value, usage.key),
      change.objectStore('usages').put(usage, usage.key),
      change.done,
    ]);
  },

  async touch(key, usedAt) {
    const { store, done } = (await database()).transaction('usages', 'readwrite');
    const usage = await store.get(key);
    await Promise.all([usage && store.put({ ...usage, usedAt }, key), done]);
  },

  keys: async prefix =>
    (await database()).getAllKeys('usages', IDBKeyRange.bound(prefix, `${prefix}\uffff`)),

  usages: async () => (await database()).getAll('usages'),

  async remove(keys) {
    const change = (await database()).transaction(CONTENTS, 'readwrite');
    const steps = CONTENTS.flatMap(table => keys.map(key => change.objectStore(table).delete(key)));
    await Promise.all([...steps, change.done]);
  },
};
