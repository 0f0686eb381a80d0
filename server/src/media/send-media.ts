import type { MediaStatus } from '@palace/domain';
import type { FastifyReply, FastifyRequest } from 'fastify';

import type { Action } from '../access/rules';
import { Refusal } from '../infra/refusal';
import type { FileRow, MemoryRow } from '../infra/tables';
import type { Caller } from '../services';
import { pictureOfSize } from './copies';
import { FfmpegFailure } from './ffmpeg';
import { findFile } from './files';
import { sendSealedFile } from './send-file';

interface Permitted {
  memory: MemoryRow;
  key: Buffer;
}

const ASK_AGAIN_SECONDS = 2;

export const actionForSize = (size: FileRow['size']): Action =>
  size === 'original' ? 'takeOriginal' : 'see';

/** A poster does not wait for its video's turn to be converted. */
async function mediaOfSize(
  caller: Caller,
  { memory, key }: Permitted,
  size: FileRow['size'],
): Promise<FileRow | undefined> {
  const isPlayable = size === 'full' && memory.mediaType === 'video';
  if (size === 'original' || isPlayable || ['original_only', 'failed'].includes(memory.mediaStatus))
    return findFile(caller.db, memory.fileId, size);
  return pictureOfSize(caller, key, memory, size).catch(error =>
    // The conversion meets the same failure, and records it.
    error instanceof FfmpegFailure ? undefined : Promise.reject(error),
  );
}

function explainAbsence(reply: FastifyReply, status: MediaStatus | null): FastifyReply {
  if (status === 'failed')
    throw new Refusal('file_damaged', 'No copy could be made. The original is kept.');
  return reply
    .code(202)
    .header('retry-after', ASK_AGAIN_SECONDS)
    .send({ status: status === 'original_only' ? status : 'preparing' });
}

export async function sendMedia(
  request: FastifyRequest,
  reply: FastifyReply,
  permit: Permitted,
  size: FileRow['size'],
): Promise<FastifyReply> {
  const file = await mediaOfSize(request.caller, permit, size);
  return file
    ? sendSealedFile(request, reply, permit.key, file)
    : explainAbsence(reply, permit.memory.mediaStatus);
}

/** A voice note or an interview's answer. */
export async function sendSound(
  request: FastifyRequest,
  reply: FastifyReply,
  key: Buffer,
  { id, status }: { id: string; status: MediaStatus | null },
  size: 'full' | 'original',
): Promise<FastifyReply> {
  const file = await findFile(request.caller.db, id, size);
  return file ? sendSealedFile(request, reply, key, file) : explainAbsence(reply, status);
}

export function sendVoice(
  request: FastifyRequest,
  reply: FastifyReply,
  { memory: { voiceFileId, voiceStatus }, key }: Permitted,
  size: 'full' | 'original',
): Promise<FastifyReply> {
  if (!voiceFileId) throw new Refusal('not_found', 'This memory has no voice note.');
  return sendSound(request, reply, key, { id: voiceFileId, status: voiceStatus }, size);
}
