import {
  fileKeys,
  readAllRecords,
  readRecord,
  removeFile,
  removeRecord,
  writeRecord,
} from '@/platform/locker';
import { sweepScratch } from '@/platform/scratch';

import { unkeptFiles } from '../record/unsent';

const SUSPECTS_KEY = 'locker-suspects';
/** A file is stored before its record is, and another tab may be between the two. */
const SUSPECTED_MS = 60 * 60 * 1000;

/** Files that no record names, whatever its kind, format or user. */
async function orphans(): Promise<string[]> {
  const keys = await fileKeys();
  if (!keys.length) return [];
  const named = new Set<string>();
  for (const [, text] of await readAllRecords())
    for (const [, key] of text.matchAll(/"key":"([^"]+)"/g)) named.add(key);
  return keys.filter(key => !named.has(key));
}

/** Erases what a crash left in the locker, once it has been found without a record twice, an hour apart. */
export async function sweepLocker(now = Date.now()): Promise<void> {
  const earlier = (await readRecord<Record<string, number>>(SUSPECTS_KEY)) ?? {};
  const suspects: Record<string, number> = {};
  for (const key of await orphans()) {
    const since = earlier[key] ?? now;
    if (now - since < SUSPECTED_MS) suspects[key] = since;
    else await removeFile({ key });
  }
  if (Object.keys(suspects).length) await writeRecord(SUSPECTS_KEY, suspects);
  else if (Object.keys(earlier).length) await removeRecord(SUSPECTS_KEY);
}

/** A take that did not fit in the locker has no other file than its temporary one. */
export async function sweepTemporaryFiles(): Promise<void> {
  if (unkeptFiles.size === 0) await sweepScratch();
}

/** Every record is kept under `kind:userId:…`, so this needs no list of the kinds. Nobody may be signed in. */
export async function clearLockerOf(userId: string): Promise<void> {
  for (const [key] of await readAllRecords()) if (key.includes(userId)) await removeRecord(key);
  for (const key of await orphans()) await removeFile({ key });
  await removeRecord(SUSPECTS_KEY);
}
