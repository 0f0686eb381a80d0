import type { UploadIntent } from '@palace/domain';

import type { PickedFile } from '@/platform/files';
import { connection } from '@/platform/server';
import { sendFile } from '@/platform/upload';
import type { StoppableTransfer } from '@/platform/upload-types';

import { problemFromReply, unreachable } from './problem';
import { requestJson } from './request';

/** With the same `requestId`, another try goes on where the last stopped. */
export const announceUpload = (
  palaceId: string,
  { kind, bytes, name }: Pick<PickedFile, 'kind' | 'bytes' | 'name'>,
  requestId: string,
): Promise<UploadIntent> =>
  requestJson('POST', '/media/upload-intent', {
    palaceId,
    requestId,
    type: kind,
    bytes,
    fileName: name,
  });

/** Sends what the server still lacks, and gives its refusal if there is one. */
export async function sendToUpload(
  uploadUrl: string,
  transfer: Omit<StoppableTransfer, 'url' | 'headers'>,
): ReturnType<typeof sendFile> {
  const { address, headers } = await connection();
  if (transfer.signal.aborted) unreachable();
  return sendFile({ ...transfer, url: address + uploadUrl, headers: headers ?? {} }).catch(
    unreachable,
  );
}

/** Gives the upload's id. */
export async function uploadFile(
  palaceId: string,
  file: PickedFile,
  requestId: string,
): Promise<string> {
  const { uploadId, uploadUrl } = await announceUpload(palaceId, file, requestId);
  const { signal } = new AbortController();
  const refusal = await sendToUpload(uploadUrl, { file, signal, onProgress: () => undefined });
  if (refusal) throw problemFromReply(refusal.status, refusal.body);
  return uploadId;
}
