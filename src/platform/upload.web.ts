import { DetailedError, Upload } from 'tus-js-client';

import { PART_BYTES, type Refusal } from './files';
import type { StoppableTransfer } from './upload-types';

/** A browser may wait for ever on a connection that has died. */
const SILENT_TOO_LONG_MS = 90_000;

/** Sends what the server still lacks, and rejects if the network fails. */
export function sendFile({
  file,
  url,
  headers,
  onProgress,
  signal,
}: StoppableTransfer): Promise<Refusal | null> {
  let timer: ReturnType<typeof setTimeout>;
  return new Promise<Refusal | null>((resolve, reject) => {
    const stop = (): unknown => upload.abort().finally(reject);
    const upload = new Upload(file.blob as Blob, {
      uploadUrl: url,
      headers,
      chunkSize: PART_BYTES,
      storeFingerprintForResuming: false,
      // The queue decides when to try again.
      retryDelays: null,
      onProgress(sentBytes) {
        clearTimeout(timer);
        timer = setTimeout(stop, SILENT_TOO_LONG_MS);
        onProgress(sentBytes);
      },
      onSuccess: () => resolve(null),
      onError(error) {
        const reply = error instanceof DetailedError ? error.originalResponse : null;
        if (reply) resolve({ status: reply.getStatus(), body: reply.getBody() });
        else reject(error);
      },
    });
    timer = setTimeout(stop, SILENT_TOO_LONG_MS);
    signal.addEventListener('abort', stop);
    upload.start();
  }).finally(() => clearTimeout(timer));
}
