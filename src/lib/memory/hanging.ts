import type { Memory, MemoryInput, UploadIntent } from '@palace/domain';
import uuid from 'react-native-uuid';

import type { PickedFile } from '@/platform/files';
import { connection } from '@/platform/server';
import { sendFile } from '@/platform/upload';

import { changeMemory, showSaved } from '../api/memories';
import { ApiProblem, codeOf, isPassing, problemFromReply, unreachable } from '../api/problem';
import { requestJson } from '../api/request';

const OFFSET_CONFLICT = 409;

export type HangingDetails = Omit<MemoryInput, 'id' | 'uploadId'>;

/**
 * One file on its way to a wall. Each try goes on where the last one stopped: the upload resumes,
 * and the memory keeps its id, so that a lost reply never hangs it twice.
 */
export class Hanging {
  private readonly id = uuid.v4();
  private intent?: UploadIntent;
  private isSent = false;
  /** The server was asked to make the memory, and we never heard whether it did. */
  mayExist = false;

  constructor(readonly file: PickedFile, private readonly palaceId: string) {}

  async attempt(details: HangingDetails, onProgress: (sentBytes: number) => void): Promise<Memory> {
    try {
      const uploadId = await this.upload(onProgress);
      onProgress(this.file.bytes);
      return await this.create(uploadId, details);
    } catch (error) {
      // The server has dropped the upload, so the next try starts another.
      if (/^(not_found|upload_incomplete|file_)/.test(codeOf(error))) {
        this.intent = undefined;
        this.isSent = false;
      }
      throw error;
    }
  }

  private async upload(onProgress: (sentBytes: number) => void): Promise<string> {
    const { file, palaceId } = this;
    this.intent ??= await requestJson<UploadIntent>('POST', '/media/upload-intent', {
      palaceId,
      type: 'photo',
      bytes: file.bytes,
      fileName: file.name,
    });
    if (!this.isSent) {
      const { address, headers } = await connection();
      // The server may be known by another name here than it knows itself by.
      const url = address + this.intent.uploadUrl.replace(/^https?:\/\/[^/]+/, '');
      const refusal = await sendFile({ file, url, headers: headers ?? {}, onProgress }).catch(
        unreachable,
      );
      if (refusal?.status === OFFSET_CONFLICT) throw new ApiProblem('upload_incomplete');
      if (refusal) throw problemFromReply(refusal.status, refusal.body);
      this.isSent = true;
    }
    return this.intent.uploadId;
  }

  private async create(uploadId: string, details: HangingDetails): Promise<Memory> {
    const memory = await requestJson<Memory>('POST', '/memories', {
      ...details,
      id: this.id,
      uploadId,
    }).catch(error => {
      this.mayExist ||= isPassing(error);
      throw error;
    });
    if (!this.mayExist) return showSaved(memory);
    // An earlier try may have made it, without what has been typed since.
    const { title, story, dateValue, displayForm, inCorridor } = details;
    return changeMemory(memory.id, {
      title,
      story,
      dateValue,
      displayForm,
      inCorridor,
      version: memory.version,
    });
  }
}
