import { Readable } from 'node:stream';

import type { FastifyReply, FastifyRequest } from 'fastify';
import parseRange from 'range-parser';

import type { FileRow } from '../infra/tables';
import { openFile } from './files';

/** Up to here a buffer costs less than a stream, and a room asks for forty such files at once. */
const SMALL_FILE_BYTES = 1024 * 1024;
const UNSATISFIABLE = -1;

export async function sendSealedFile(
  { caller, headers, method }: FastifyRequest,
  reply: FastifyReply,
  key: Buffer,
  file: FileRow,
): Promise<FastifyReply> {
  // A file never changes, so its id is its ETag. No browser may keep it, since access can be taken back.
  const etag = `"${file.id}"`;
  reply.headers({ etag, 'cache-control': 'no-store', 'accept-ranges': 'bytes' });
  if (headers['if-none-match']?.includes(etag)) return reply.code(304).send();

  const isSameFile = (headers['if-range'] ?? etag) === etag;
  const ranges =
    headers.range && isSameFile
      ? parseRange(file.bytes, headers.range, { combine: true })
      : undefined;
  if (ranges === UNSATISFIABLE) {
    return reply
      .code(416)
      .header('content-range', `bytes */${file.bytes}`)
      .send({ code: 'invalid_input', message: 'That range is outside the file.' });
  }
  // Several ranges, or ones that can't be parsed, get the whole file, as HTTP allows.
  const asked =
    Array.isArray(ranges) && ranges.type === 'bytes' && ranges.length === 1 ? ranges[0] : undefined;
  const content = await openFile(caller, key, file);
  if (!asked && file.bytes <= SMALL_FILE_BYTES) {
    const bytes = await content.read({ start: 0, end: file.bytes });
    return reply.type(file.contentType).send(bytes);
  }

  const range = asked ? { start: asked.start, end: asked.end + 1 } : { start: 0, end: file.bytes };
  if (asked)
    reply.code(206).header('content-range', `bytes ${asked.start}-${asked.end}/${file.bytes}`);
  const chunks = method === 'HEAD' ? [] : content.stream(range);
  const body = Readable.from(chunks, { objectMode: false }).on('error', error => {
    // Once the reply has begun, the connection is just cut, and the error handler never hears of it.
    if (reply.raw.headersSent) caller.terminal.fault(`file ${file.id}`, error);
  });
  return reply
    .type(file.contentType)
    .header('content-length', range.end - range.start)
    .send(body);
}
