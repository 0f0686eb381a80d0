import { randomUUID } from 'node:crypto';

import type { BlobStore } from '../infra/blob-store';
import type { FilePartRow } from '../infra/tables';
import { inParts, type OpenFile, openParts, stagePart } from './files';

/** A sealed file that no row names yet. After a crash, the sweep erases it. */
export class Staging {
  readonly fileId = randomUUID();
  readonly parts: FilePartRow[] = [];

  constructor(private readonly blobs: BlobStore, private readonly key: Buffer) {}

  async write(chunks: Parameters<typeof inParts>[0], from = 0): Promise<void> {
    let start = from;
    for await (const plain of inParts(chunks)) {
      this.parts.push(await stagePart(this.blobs, this.key, { fileId: this.fileId, start }, plain));
      start += plain.length;
    }
  }

  open(): OpenFile {
    return openParts(this.blobs, this.key, this.parts);
  }

  async erase(): Promise<void> {
    for (const { blobName } of this.parts.splice(0)) await this.blobs.remove(blobName);
  }
}
