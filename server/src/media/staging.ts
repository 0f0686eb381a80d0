import { randomUUID } from 'node:crypto';

import type { BlobStore } from '../infra/blob-store';
import type { Chunks } from '../infra/pacing';
import type { FilePartRow } from '../infra/tables';
import { type OpenFile, openParts, stageParts } from './files';

/** A sealed file that no row names yet. After a crash, the sweep erases it. */
export class Staging {
  readonly fileId = randomUUID();
  readonly parts: FilePartRow[] = [];

  constructor(private readonly blobs: BlobStore, private readonly key: Buffer) {}

  async write(chunks: Chunks, start = 0): Promise<void> {
    for await (const part of stageParts(
      this.blobs,
      this.key,
      { fileId: this.fileId, start },
      chunks,
    ))
      this.parts.push(part);
  }

  open(): OpenFile {
    return openParts(this.blobs, this.key, this.parts);
  }

  async erase(): Promise<void> {
    for (const { blobName } of this.parts.splice(0)) await this.blobs.remove(blobName);
  }
}
