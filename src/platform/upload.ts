import BlobUtil, { type FetchBlobResponse } from 'react-native-blob-util';

import { PART_BYTES, type Refusal } from './files';
import { erase, numberIn, pathOf, scratchPath } from './local-files';
import type { StoppableTransfer } from './upload-types';

const offsetOf = (reply: FetchBlobResponse): number => numberIn(reply, 'upload-offset');

/**
 * Sends what the server still lacks, and rejects if the network fails. It goes part by part,
 * because tus-js-client would hold the whole file in memory on a phone.
 */
export async function sendFile({
  file,
  url,
  headers,
  onProgress,
  signal,
}: StoppableTransfer): Promise<Refusal | null> {
  const tus = { ...headers, 'Tus-Resumable': '1.0.0' };

  async function sendPart(offset: number): Promise<FetchBlobResponse> {
    const part = scratchPath('part');
    let handleStop: (() => void) | undefined;
    try {
      const end = Math.min(offset + PART_BYTES, file.bytes);
      await BlobUtil.fs.slice(pathOf(file.uri), part, offset, end);
      if (signal.aborted) throw new Error('Stopped');
      const task = BlobUtil.fetch(
        'PATCH',
        url,
        {
          ...tus,
          'Upload-Offset': String(offset),
          'Content-Type': 'application/offset+octet-stream',
        },
        BlobUtil.wrap(part),
      ).uploadProgress({ interval: 250 }, sent => onProgress(offset + sent));
      handleStop = () => task.cancel();
      signal.addEventListener('abort', handleStop);
      return await task;
    } finally {
      if (handleStop) signal.removeEventListener('abort', handleStop);
      await erase(part);
    }
  }

  let reply = await BlobUtil.fetch('HEAD', url, tus);
  for (let before = -1; reply.info().status < 300; ) {
    const offset = offsetOf(reply);
    if (offset >= file.bytes) return null;
    // A hotel's sign-in page answers with no offset, and a full iPhone cuts empty parts without a word.
    if (!(offset > before)) throw new Error('The upload does not advance');
    before = offset;
    reply = await sendPart(offset);
  }
  return { status: reply.info().status, body: await reply.text() };
}
