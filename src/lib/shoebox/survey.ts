import type { DuplicatesInput, DuplicateVerdict } from '@palace/domain';

import { readerOf, sha256Of } from '@/platform/file-bytes';
import type { PickedFile } from '@/platform/files';
import { closeFile, openFile } from '@/platform/locker';
import type { LockedFile } from '@/platform/locker-types';

import { isPassing } from '../api/problem';
import { requestJson } from '../api/request';
import { openJournal } from '../queue/session';
import { openJobs, queueStore } from '../queue/store';
import { withoutDuplicates } from './duplicates';
import { examine } from './examine';
import { inDateOrder } from './plan';
import { readShoeboxes, settleShoebox } from './records';
import type { Print, Skipped, Sorted } from './types';

export interface SurveyStep {
  name: 'reading' | 'comparing';
  done: number;
  total: number;
}

export type Survey = Sorted & { isPalaceChecked: boolean };

async function hashOfQueued(locked: LockedFile): Promise<string | undefined> {
  const file = await openFile(locked);
  return (
    file &&
    sha256Of(file)
      .catch(() => undefined)
      .finally(() => closeFile(file))
  );
}

function askPalace(input: DuplicatesInput): Promise<DuplicateVerdict[] | null> {
  return requestJson<DuplicateVerdict[]>('POST', '/media/duplicates', input).catch(error =>
    isPassing(error) ? null : Promise.reject(error),
  );
}

/** Finds which files can hang, and in what order. It sends none of them. `onStep` may throw to end it. */
export async function surveyFiles(
  files: PickedFile[],
  palaceId: string,
  onStep: (step: SurveyStep) => void,
): Promise<Survey> {
  const prints: Print[] = [];
  const unusable: Skipped[] = [];
  for (const [done, file] of files.entries()) {
    onStep({ name: 'reading', done, total: files.length });
    const found = await examine(file, readerOf(file), Date.now());
    if ('reason' in found) unusable.push(found);
    else prints.push(found);
  }

  // Only once an earlier shoebox is wholly in the queue are its files and places known.
  await openJournal().loaded;
  for (const { id } of await readShoeboxes()) await settleShoebox(id);
  const sifted = await withoutDuplicates(inDateOrder(prints), {
    hash: sha256Of,
    askPalace: asked => askPalace({ palaceId, files: asked }),
    queued: openJobs(queueStore.getState().jobs).flatMap(({ base, file }) =>
      file && base.palaceId === palaceId
        ? { bytes: file.bytes, hash: () => hashOfQueued(file) }
        : [],
    ),
    onProgress: (done, total) => onStep({ name: 'comparing', done, total }),
  });
  return { ...sifted, skipped: [...unusable, ...sifted.skipped] };
}
