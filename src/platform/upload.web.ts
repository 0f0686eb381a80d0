import { DetailedError, Upload } from 'tus-js-client';

import { PART_BYTES, type Refusal, type Transfer } from './files';

/** Sends what the server still lacks, and rejects if the network fails. */
export function sendFile({ file, url, headers, onProgress }: Transfer): Promise<Refusal | null> {
  return new Promise((resolve, reject) => {
    new Upload(file.blob as Blob, {
      uploadUrl: url,
      headers,
      chunkSize: PART_BYTES,
      storeFingerprintForResuming: false,
      onProgress,
      onSuccess: () => resolve(null),
      onError(error) {
        const reply = error instanceof DetailedError ? error.originalResponse : null;
        if (reply) resolve({ status: reply.getStatus(), body: reply.getBody() });
        else reject(error);
      },
    }).start();
  });
}
