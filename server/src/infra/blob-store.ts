import { mkdir, open, opendir, readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';

import { writeNewFile } from './durable-write';
import type { ByteRange } from './sealed-blob';

/** Holds sealed bytes under random names. A blob never changes, and counts only once a row names it. */
export interface BlobStore {
  put(name: string, pieces: Buffer[]): Promise<void>;
  /** A missing blob fails with the code `ENOENT`. */
  get(name: string, range: ByteRange): Promise<Buffer>;
  remove(name: string): Promise<void>;
  list(): AsyncIterable<{ name: string; storedAt: number }>;
  /** Names the database that these blobs belong to. The first claim stands. */
  claim(owner: string): Promise<void>;
  owner(): Promise<string | undefined>;
}

/** The owner is in the name of an empty file, which no crash can leave half written. */
const OWNER_MARK = 'belongs-to-';

export async function openFolderStore(root: string): Promise<BlobStore> {
  await mkdir(root, { recursive: true, mode: 0o700 });
  const pathOf = (name: string): string => join(root, name.slice(0, 2), name);

  return {
    put: (name, pieces) => writeNewFile(pathOf(name), pieces),

    async get(name, { start, end }) {
      const file = await open(pathOf(name));
      const bytes = Buffer.allocUnsafe(end - start);
      const { bytesRead } = await file
        .read(bytes, 0, bytes.length, start)
        .finally(() => file.close());
      if (bytesRead < bytes.length) throw new Error(`Blob ${name} is cut short`);
      return bytes;
    },

    remove: name => rm(pathOf(name), { force: true }),

    claim: owner => writeNewFile(join(root, OWNER_MARK + owner), []),

    owner: async () =>
      (await readdir(root)).find(name => name.startsWith(OWNER_MARK))?.slice(OWNER_MARK.length),

    async *list() {
      for await (const folder of await opendir(root)) {
        if (!folder.isDirectory()) continue;
        for await (const { name } of await opendir(join(root, folder.name))) {
          // Skips what is not ours, and what was erased since the folder was read.
          const stats = await stat(pathOf(name)).catch(() => null);
          if (stats) yield { name, storedAt: stats.mtimeMs };
        }
      }
    },
  };
}
