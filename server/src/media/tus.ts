import type { Readable } from 'node:stream';

import type { ErrorCode } from '@palace/domain';
import { DataStore, ERRORS, MemoryLocker, Server, TUS_RESUMABLE, Upload } from '@tus/server';
import type { FastifyReply, FastifyRequest } from 'fastify';

import { permitUpload } from '../access/permit';
import { Refusal } from '../infra/refusal';
import type { Caller } from '../services';
import { abandonUpload, appendToUpload, UPLOADS_PATH } from './uploads';

/** Each part is a blob and a row, so a file can't be sent a byte at a time. */
const PARTS_PER_UPLOAD = 10_000;

const TUS_CODES: Partial<Record<number, ErrorCode>> = {
  404: 'not_found',
  409: 'version_conflict',
  413: 'file_too_large',
};

/** One caller's uploads, as tus sees them. Nothing reaches the disk unsealed. */
class SealingStore extends DataStore {
  override extensions = ['termination'];

  constructor(private readonly caller: Caller, private readonly key: Buffer) {
    super();
  }

  override async getUpload(id: string): Promise<Upload> {
    const { upload } = await permitUpload(this.caller, id);
    return new Upload({ id, size: upload.bytes, offset: upload.receivedBytes });
  }

  override async write(stream: Readable, id: string, start: number): Promise<number> {
    const tooMany = await this.caller.db
      .selectFrom('fileParts')
      .select('start')
      .where('fileId', '=', id)
      .limit(1)
      .offset(PARTS_PER_UPLOAD)
      .executeTakeFirst();
    if (tooMany)
      throw new Refusal('invalid_input', 'The file came in too many pieces. Send larger ones.');
    const offset = await appendToUpload(this.caller, this.key, id, start, stream);
    if (offset === null) throw ERRORS.INVALID_OFFSET;
    return offset;
  }

  override remove(id: string): Promise<void> {
    return abandonUpload(this.caller, id);
  }
}

function asOurError(error: Error | { status_code: number; body: string }): Error {
  return 'status_code' in error
    ? new Refusal(TUS_CODES[error.status_code] ?? 'invalid_input', error.body.trim())
    : error;
}

/** Shared, so that a resuming request displaces the stalled one before it. */
const locker = new MemoryLocker();

export async function handleTus(
  request: FastifyRequest,
  reply: FastifyReply,
  id: string,
): Promise<void> {
  const { caller } = request;
  const { key } = await permitUpload(caller, id);
  const tus = new Server({
    path: UPLOADS_PATH,
    datastore: new SealingStore(caller, key),
    locker,
    allowedOrigins: [],
    getFileIdFromRequest: () => id,
    // Thrown on, so that it is answered like every other refusal.
    onResponseError: (_, error) => Promise.reject(asOurError(error)),
  });
  // These go out only with a refusal, which may leave the body half read.
  reply.headers({ 'tus-resumable': TUS_RESUMABLE, connection: 'close' });
  await tus.handle(request.raw, reply.raw);
  reply.hijack();
}
