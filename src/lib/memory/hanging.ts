import type { Memory, MemoryInput } from '@palace/domain';
import uuid from 'react-native-uuid';

import { changeMemory, showSaved } from '../api/memories';
import { codeOf, isPassing } from '../api/problem';
import { memoryQuery } from '../api/queries';
import { requestJson } from '../api/request';
import { type Attachments, type OnProgress, Uploads } from './uploads';

export type HangingDetails = Omit<MemoryInput, 'id' | 'uploadId' | 'voiceUploadId'>;

/** One memory on its way to a wall. It keeps its id, so that a lost reply never hangs it twice. */
export class Hanging {
  private readonly id = uuid.v4();
  private readonly uploads: Uploads;
  /** The server was asked to make the memory with these, and we never heard whether it did. */
  private unanswered?: Attachments;

  constructor(palaceId: string) {
    this.uploads = new Uploads(palaceId);
  }

  get mayExist(): boolean {
    return !!this.unanswered;
  }

  async attempt(
    details: HangingDetails,
    files: Attachments,
    onProgress: OnProgress,
  ): Promise<Memory> {
    const { title, story, dateValue, displayForm, inCorridor } = details;
    const written = { title, story, dateValue, displayForm, inCorridor };
    const { unanswered } = this;
    const made = unanswered && (await this.findMade());
    if (made) {
      const newer = {
        file: files.file === unanswered.file ? undefined : files.file,
        voice: files.voice === unanswered.voice ? undefined : files.voice ?? null,
      };
      const sent = await this.uploads.send(newer, onProgress);
      return changeMemory(this.id, { ...written, ...sent, version: made.version });
    }

    const { uploadId, voiceUploadId } = await this.uploads.send(files, onProgress);
    const input = { ...details, id: this.id, uploadId, voiceUploadId: voiceUploadId ?? undefined };
    const memory = await requestJson<Memory>('POST', '/memories', input).catch(error => {
      if (isPassing(error)) this.unanswered = files;
      throw error;
    });
    // A slow earlier try may have made it after all, without what has been typed since.
    return unanswered
      ? changeMemory(this.id, { ...written, version: memory.version })
      : showSaved(memory);
  }

  private findMade(): Promise<Memory | undefined> {
    return memoryQuery(this.id)
      .queryFn()
      .catch(error => {
        if (['not_found', 'no_access'].includes(codeOf(error))) return undefined;
        throw error;
      });
  }
}
