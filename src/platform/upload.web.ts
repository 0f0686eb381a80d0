import { DetailedError, Upload } from 'tus-js-client';

import { PART_BYTES, type Refusal } from './files';
import type { StoppableTransfer } from './upload-types';

/** Sends what the server still lacks, and rejects if the network fails. */
export function sendFile({
  file,
  url,
  headers,
  onProgress,
  signal,
}: StoppableTransfer): Promise<Refusal | null> {
  return new Promise((resolve, reject) => {
    const upload = new Upload(file.blob as Blob, {
      uploadUrl: url,
      headers,
      chunkSize: PART_BYTES,
      storeFingerprintForResuming: false,
      // The queue decides when to try again.
      retryDelays: null,
      onProgress,
      onSuccess: () => resolve(null),
      onError(error) {
        const reply = error instanceof DetailedError ? error.originalResponse : null;
        if (reply) resolve({ status: reply.getStatus(), body: reply.getBody() });
        else reject(error);
      },
    });
    signal.addEventListener('abort', () => void upload.abort().finally(reject));
    upload.start();
  });
}
