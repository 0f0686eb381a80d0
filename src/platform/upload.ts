import BlobUtil, { type FetchBlobResponse } from 'react-native-blob-util';

import { PART_BYTES, type Refusal } from './files';
import { numberIn, pathOf, scratchPath } from './local-files';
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
  const path = pathOf(file.uri);
  const part = scratchPath('part');
  const tus = { ...headers, 'Tus-Resumable': '1.0.0' };

  let reply = await BlobUtil.fetch('HEAD', url, tus);
  while (reply.info().status < 300 && offsetOf(reply) < file.bytes) {
    if (signal.aborted) throw new Error('Stopped');
    const offset = offsetOf(reply);
    await BlobUtil.fs.slice(path, part, offset, Math.min(offset + PART_BYTES, file.bytes));
    try {
      reply = await BlobUtil.fetch(
        'PATCH',
        url,
        {
          ...tus,
          'Upload-Offset': String(offset),
          'Content-Type': 'application/offset+octet-stream',
        },
        BlobUtil.wrap(part),
      ).uploadProgress({ interval: 250 }, sent => onProgress(offset + Number(sent)));
    } finally {
      await BlobUtil.fs.unlink(part);
    }
  }
  const { status } = reply.info();
  return status < 300 ? null : { status, body: await reply.text() };
}
