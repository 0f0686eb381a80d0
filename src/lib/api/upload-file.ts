import type { UploadIntent } from '@palace/domain';

import type { PickedFile } from '@/platform/files';
import { connection } from '@/platform/server';
import { sendFile } from '@/platform/upload';

import { problemFromReply, unreachable } from './problem';
import { requestJson } from './request';

/** Gives the upload's id. With the same `requestId`, another try goes on where the last stopped. */
export async function uploadFile(
  palaceId: string,
  file: PickedFile,
  requestId: string,
): Promise<string> {
  const intent = { palaceId, requestId, type: file.kind, bytes: file.bytes, fileName: file.name };
  const { uploadId, uploadUrl } = await requestJson<UploadIntent>(
    'POST',
    '/media/upload-intent',
    intent,
  );
  const { address, headers } = await connection();
  const refusal = await sendFile({
    file,
    url: address + uploadUrl,
    headers: headers ?? {},
    onProgress: () => undefined,
    signal: new AbortController().signal,
  }).catch(unreachable);
  if (refusal) throw problemFromReply(refusal.status, refusal.body);
  return uploadId;
}
