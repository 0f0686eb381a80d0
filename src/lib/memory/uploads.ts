import type { UploadIntent } from '@palace/domain';

import type { PickedFile, Refusal } from '@/platform/files';
import { connection } from '@/platform/server';
import { sendFile } from '@/platform/upload';

import { ApiProblem, problemFromReply, unreachable } from '../api/problem';
import { requestJson } from '../api/request';

const OFFSET_CONFLICT = 409;
const DROPPED = [404, 410];

/** What a save brings with it. A `voice` of null takes the memory's voice note away. */
export interface Attachments {
  file?: PickedFile;
  voice?: PickedFile | null;
}

export type OnProgress = (sentBytes: number) => void;

export const bytesOf = ({ file, voice }: Attachments): number =>
  (file?.bytes ?? 0) + (voice?.bytes ?? 0);

async function transfer(
  file: PickedFile,
  { uploadUrl }: UploadIntent,
  onProgress: OnProgress,
): Promise<Refusal | null> {
  const { address, headers } = await connection();
  // The server may be known by another name here than it knows itself by.
  const url = address + uploadUrl.replace(/^https?:\/\/[^/]+/, '');
  return sendFile({
    file,
    url,
    headers: headers ?? {},
    onProgress,
    signal: new AbortController().signal,
  }).catch(unreachable);
}

/** The files of one draft on their way to the server. Each try goes on where the last stopped. */
export class Uploads {
  private readonly intents = new WeakMap<PickedFile, UploadIntent>();

  constructor(private readonly palaceId: string) {}

  async send(
    { file, voice }: Attachments,
    onProgress: OnProgress,
  ): Promise<{ uploadId?: string; voiceUploadId?: string | null }> {
    // The voice is small, so a refusal of either file comes before the long wait.
    const voiceUploadId = voice && (await this.sendOne(voice, onProgress));
    const uploadId =
      file && (await this.sendOne(file, sent => onProgress((voice?.bytes ?? 0) + sent)));
    onProgress(bytesOf({ file, voice }));
    return { uploadId, voiceUploadId };
  }

  private async sendOne(file: PickedFile, onProgress: OnProgress): Promise<string> {
    const earlier = this.intents.get(file);
    const intent =
      earlier ??
      (await requestJson<UploadIntent>('POST', '/media/upload-intent', {
        palaceId: this.palaceId,
        type: file.kind,
        bytes: file.bytes,
        fileName: file.name,
      }));
    this.intents.set(file, intent);
    const refusal = await transfer(file, intent, onProgress);
    if (!refusal) return intent.uploadId;
    if (earlier && DROPPED.includes(refusal.status)) {
      this.intents.delete(file);
      return this.sendOne(file, onProgress);
    }
    throw refusal.status === OFFSET_CONFLICT
      ? new ApiProblem('upload_incomplete')
      : problemFromReply(refusal.status, refusal.body);
  }
}
