import { randomBytes } from 'node:crypto';
import { Readable } from 'node:stream';

import { ZipFile } from 'yazl';

import { KEY_BYTES } from '../infra/aes-gcm';
import { type Chunks, paced } from '../infra/pacing';
import { openFile } from '../media/files';
import { Staging } from '../media/staging';
import { Outage } from '../infra/refusal';
import type { Caller } from '../services';
import { OWN_FILES, type PackedFile, Packing } from './packing';
import { palaceJson } from './palace-json';

export class UnreadableFile extends Error {
  constructor(readonly fileId: string, cause: unknown) {
    super(`File ${fileId} could not be read`, { cause });
  }
}

export interface Archive {
  packing: Packing;
  bytes: number;
  /** Files are opened only as this is read. It fails rather than skip or shorten one. */
  stream: Readable;
}

export async function* contentOf(caller: Caller, file: PackedFile): AsyncGenerator<Buffer> {
  try {
    yield* (await openFile(caller, file.key, file)).stream({ start: 0, end: file.bytes });
  } catch (error) {
    throw error instanceof Outage ? error : new UnreadableFile(file.id, error);
  }
}

/** With the byte order mark and line ends that old editors on Windows need. */
const textFile = (lines: string[]): Buffer => Buffer.from(`\ufeff${lines.join('\r\n\r\n')}\r\n`);

function zipUp(caller: Caller, packing: Packing, index: Staging): Promise<Archive> {
  const zip = new ZipFile();
  const stream = zip.outputStream as Readable;
  const options = { compress: false, mtime: new Date(caller.now()) };
  const fail = (error: Error): Readable => stream.destroy(error);
  const add = (path: string, size: number, read: () => Chunks): void =>
    zip.addReadStreamLazy(path, { ...options, size }, give =>
      give(null, Readable.from(paced(read()), { objectMode: false }).on('error', fail)),
    );
  zip.on('error', fail);

  const { text, losses, files } = packing;
  const json = index.open();
  add(OWN_FILES.index, json.bytes, () => json.stream({ start: 0, end: json.bytes }));
  zip.addBuffer(textFile(text.guide), OWN_FILES.guide, options);
  if (losses.size) {
    const lost = [...losses.values()].map(
      ({ path, recordId }) => path ?? `${OWN_FILES.index}: ${recordId}`,
    );
    zip.addBuffer(textFile([text.missing, ...lost]), OWN_FILES.losses, options);
  }
  for (const file of files) add(file.path, file.bytes, () => contentOf(caller, file));

  return new Promise((resolve, reject) => {
    stream.on('error', reject);
    // Left to choose, yazl foretells 76 bytes too many for a directory of over 64 KiB.
    zip.end({ forceZip64Format: true, comment: '' }, (...[bytes]: number[]) =>
      resolve({ packing, bytes, stream }),
    );
  });
}

/**
 * The caller's data as it is now, without the files named. To know its length, palace.json is
 * written first, sealed with a key that is never stored.
 */
export async function withArchive<Result>(
  caller: Caller,
  damagedIds: string[],
  work: (archive: Archive) => Promise<Result>,
): Promise<Result> {
  const packing = new Packing(caller, new Set(damagedIds));
  const index = new Staging(caller.blobs, randomBytes(KEY_BYTES));
  try {
    await index.write(palaceJson(caller, packing));
    const archive = await zipUp(caller, packing, index);
    return await work(archive).finally(() => archive.stream.destroy());
  } finally {
    await index.erase();
  }
}
