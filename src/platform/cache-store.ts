import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import BlobUtil from 'react-native-blob-util';

import { urlOfBlob } from './blob-url';
import type { CacheStore } from './cache-types';
import { erase } from './local-files';
import { readMany, removeMany } from './many-keys';
import { takeTurn } from './tabs';

const { fs } = BlobUtil;
const OWNER_KEY = 'owner';

// Databases of their own, since Android caps the default one at 6 MB. A picture's text is the head
// of its data URL, and its bytes are in a file, in a folder that no backup copies.
const texts = createAsyncStorage('cache-texts');
const usages = createAsyncStorage('cache-usages');
const FOLDER = `${fs.dirs.CacheDir}/pictures`;

const fileOf = (key: string): string => `${FOLDER}/${encodeURIComponent(key)}`;

/** There are no transactions here, so changes take turns. */
const inTurn = <Result>(work: () => Promise<Result>): Promise<Result> => takeTurn('cache', work);

async function writePicture(key: string, picture: Blob): Promise<void> {
  const [head, base64] = (await urlOfBlob(picture)).split(',');
  // The system may empty its cache folder at any time.
  if (!(await fs.exists(FOLDER))) await fs.mkdir(FOLDER);
  await fs.writeFile(fileOf(key), base64, 'base64');
  await texts.setItem(key, head);
}

export const cacheStore: CacheStore = {
  owner: () => texts.getItem(OWNER_KEY),

  handTo: userId =>
    inTurn(async () => {
      if (userId && (await cacheStore.owner()) === userId) return;
      await Promise.all([texts.clear(), usages.clear(), erase(FOLDER)]);
      if (userId) await texts.setItem(OWNER_KEY, userId);
    }),

  readText: async key => (await texts.getItem(key)) ?? undefined,

  async readPicture(key) {
    const head = await texts.getItem(key);
    return head ? `${head},${await fs.readFile(fileOf(key), 'base64')}` : undefined;
  },

  write: (userId, usage, content) =>
    inTurn(async () => {
      if ((await cacheStore.owner()) !== userId) return;
      await usages.setItem(usage.key, JSON.stringify(usage));
      await (typeof content === 'string'
        ? texts.setItem(usage.key, content)
        : writePicture(usage.key, content));
    }),

  touch: (key, usedAt) =>
    inTurn(async () => {
      const usage = await usages.getItem(key);
      if (usage) await usages.setItem(key, JSON.stringify({ ...JSON.parse(usage), usedAt }));
    }),

  keys: prefix =>
    inTurn(async () => (await usages.getAllKeys()).filter(key => key.startsWith(prefix))),

  usages: () =>
    inTurn(async () =>
      (await readMany(usages, await usages.getAllKeys())).map(([, usage]) => JSON.parse(usage)),
    ),

  remove: keys =>
    inTurn(async () => {
      await Promise.all([removeMany(texts, keys), ...keys.map(key => erase(fileOf(key)))]);
      await removeMany(usages, keys);
    }),
};
