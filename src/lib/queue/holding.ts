import uuid from 'react-native-uuid';

import type { PickedFile } from '@/platform/files';
import { removeFile, storeFile } from '@/platform/locker';
import type { LockedFile } from '@/platform/locker-types';

import { ApiProblem } from '../api/problem';

/** Players and thumbnailers on phones go by the ending. */
const endingOf = (name: string): string => /\.[a-z0-9]{1,5}$/i.exec(name)?.[0] ?? '';

/** Copies the files into the locker and has `record` name them. If any of that fails, nothing stays. */
export async function lockAway(
  files: PickedFile[],
  record: (locked: Map<PickedFile, LockedFile>) => Promise<unknown>,
): Promise<void> {
  const locked = new Map<PickedFile, LockedFile>();
  try {
    for (const file of files) {
      const { kind, name, bytes, seconds } = file;
      const key = uuid.v4() + endingOf(name);
      locked.set(file, { key, kind, name, bytes, seconds });
      await storeFile(key, file);
    }
    await record(locked);
  } catch {
    await Promise.allSettled([...locked.values()].map(removeFile));
    throw new ApiProblem('device_full');
  }
}
