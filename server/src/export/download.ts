import { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';

import type { FastifyReply, FastifyRequest } from 'fastify';

import { isoTime } from '../infra/clock';
import type { ExportJobRow } from '../infra/tables';
import { findFile } from '../media/files';
import type { Caller } from '../services';
import { UnreadableFile, withArchive } from './archive';
import { requestExport } from './export-jobs';

/** A file that was erased meanwhile is simply not in the next download. Damage calls for a new check. */
async function lookInto(caller: Caller, error: Error): Promise<void> {
  if (!(error instanceof UnreadableFile)) return caller.terminal.fault('an export', error);
  if (await findFile(caller.db, error.fileId, 'original')) await requestExport(caller);
}

/** Resolves when the reply has ended. One that fails is cut short of its length, so no client keeps it. */
export function sendArchive(
  { caller, method }: FastifyRequest,
  reply: FastifyReply,
  job: ExportJobRow,
): Promise<void> {
  const name = `memory-palace-${isoTime(caller.now()).slice(0, 10)}.zip`;
  return withArchive(caller, JSON.parse(job.damagedIds), async ({ stream, bytes }) => {
    reply.type('application/zip').headers({
      'content-length': bytes,
      'content-disposition': `attachment; filename="${name}"`,
      'accept-ranges': 'none',
    });
    reply.send(method === 'HEAD' ? Readable.from([]) : stream);
    // A reader who leaves is no fault.
    await finished(reply.raw).catch(() => undefined);
    if (stream.errored) await lookInto(caller, stream.errored);
  });
}
