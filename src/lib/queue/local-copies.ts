import { PICTURE_SIDE_PX, type PictureSize } from '@palace/domain';

import { smallCopy } from '@/platform/local-picture';
import { closeFile, openFile } from '@/platform/locker';
import { takeTurn } from '@/platform/tabs';

import { ApiProblem } from '../api/problem';
import { isLocalVersion } from './overlay';
import { queueStore } from './store';

/**
 * The picture of a file that still waits, made only now. Undefined for a picture that is the
 * server's. It rejects where this device can't read the file.
 */
export async function waitingPicture(
  memoryId: string,
  size: PictureSize,
  version: number,
): Promise<string | undefined> {
  if (!isLocalVersion(version)) return undefined;
  // One at a time, since a whole photo is in memory meanwhile.
  return takeTurn('local-copy', async () => {
    const held = queueStore.getState().jobs[memoryId]?.file;
    const file = held && (await openFile(held));
    if (!file) return undefined;
    try {
      return await smallCopy(file, Math.min(PICTURE_SIDE_PX[size], PICTURE_SIDE_PX.near));
    } catch {
      throw new ApiProblem('file_unsupported');
    } finally {
      closeFile(file);
    }
  });
}
