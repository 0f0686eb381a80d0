import type { Memory } from '@palace/domain';

import type { PickedFile } from '@/platform/files';
import {
  openFile,
  readRecord,
  readRecords,
  removeFile,
  removeRecord,
  writeRecord,
} from '@/platform/locker';
import type { LockedFile } from '@/platform/locker-types';
import { takeTurn } from '@/platform/tabs';

import { lockAway } from '../queue/holding';
import { filesOf } from '../queue/store';
import { FORMAT } from '../queue/types';
import type { Draft } from './draft';

export interface KeptDraft<File = PickedFile> {
  /** Only the fields that were changed. */
  fields?: Partial<Draft>;
  /** The memory when the writing began, so that a clash is still noticed. */
  start?: Memory;
  file?: File;
  /** Null if the memory's own was removed. */
  voice?: File | null;
}

type StoredDraft = KeptDraft<LockedFile> & { format: number; subject: string };

/** `subject` is the id of the memory that is edited, or of the room that a new one is for. */
const keyOf = (userId: string, subject: string): string => `draft:${userId}:${subject}`;

/** Each use waits for the last. A full device must not stop the writing. */
function withDraft<Result>(
  key: string,
  use: (stored?: StoredDraft) => Promise<Result>,
): Promise<Result | undefined> {
  return takeTurn(key, async () => use(await readRecord(key))).catch(() => undefined);
}

export function readDraft(userId: string, subject: string): Promise<KeptDraft | undefined> {
  return withDraft(keyOf(userId, subject), async stored => {
    if (stored?.format !== FORMAT) return undefined;
    const { fields, start, file, voice } = stored;
    return {
      fields,
      start,
      file: file && (await openFile(file)),
      voice: voice && (await openFile(voice)),
    };
  });
}

/** Changes the parts that are named. A draft of which nothing is left is forgotten. */
export function keepDraft(userId: string, subject: string, parts: KeptDraft): Promise<void> {
  const key = keyOf(userId, subject);
  return withDraft(key, async stored => {
    const { file, voice, ...words } = parts;
    const write = async (locked: Map<PickedFile, LockedFile>): Promise<void> => {
      const draft: StoredDraft = {
        ...stored,
        ...words,
        ...('file' in parts && { file: file && locked.get(file) }),
        ...('voice' in parts && { voice: voice && locked.get(voice) }),
        format: FORMAT,
        subject,
      };
      const isBlank = !draft.fields && !draft.file && draft.voice === undefined;
      await (isBlank ? removeRecord(key) : writeRecord(key, draft));
      const loose = filesOf(stored ?? {}).filter(each => !filesOf(draft).includes(each));
      await Promise.allSettled(loose.map(removeFile));
    };
    // Where the new file does not fit, the one that it replaced must still not come back.
    await lockAway(filesOf(parts), write).catch(() => write(new Map()));
  });
}

export const forgetDraft = (userId: string, subject: string): Promise<void> =>
  keepDraft(userId, subject, { fields: undefined, file: undefined, voice: undefined });

export async function forgetDrafts(userId: string): Promise<void> {
  for (const { subject } of await readRecords<StoredDraft>(keyOf(userId, '')))
    await forgetDraft(userId, subject);
}
