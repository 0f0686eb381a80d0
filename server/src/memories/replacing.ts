import { adjustBytes } from '../account/quota';
import { KEEP_DELETED_MS } from '../arranging/bin-entries';
import { queueJob } from '../infra/jobs';
import type { MediaColumns, MemoryRow, ReplacedFileRow, VoiceColumns } from '../infra/tables';
import { queueConversion } from '../media/converting';
import type { Caller } from '../services';

// An original may be the only copy there is. So one that leaves its memory waits in the bin,
// with all that it takes to put it back.

type Outgoing = Omit<ReplacedFileRow, 'memoryId' | 'deletedAt'>;

const mediaOf = (memory: MemoryRow): Outgoing => ({
  id: memory.fileId,
  kind: memory.mediaType,
  bytes: memory.mediaBytes,
  status: memory.mediaStatus,
  ms: memory.mediaMs,
  width: memory.width,
  height: memory.height,
  rotation: memory.rotation,
});

function voiceOf({ voiceFileId, voiceBytes, voiceStatus, voiceMs }: MemoryRow): Outgoing | null {
  if (!voiceFileId || !voiceStatus) return null;
  const sound = { id: voiceFileId, bytes: voiceBytes, status: voiceStatus, ms: voiceMs };
  return { ...sound, kind: 'voice', width: 0, height: 0, rotation: 0 };
}

/** The columns of its memory that this file once filled. */
export function columnsOf(file: ReplacedFileRow): MediaColumns | VoiceColumns {
  const { id, kind, bytes, status, ms, width, height, rotation } = file;
  if (kind === 'voice')
    return { voiceFileId: id, voiceBytes: bytes, voiceStatus: status, voiceMs: ms };
  const media = { fileId: id, mediaType: kind, mediaBytes: bytes, mediaStatus: status };
  return { ...media, mediaMs: ms, width, height, rotation };
}

/**
 * Gives the memory another photo or video, or another voice note or none. The old one leaves the
 * quota for the bin. Call it in a transaction, and see to the bin's size before that ends.
 */
export async function swapFile(
  { db, now }: Caller,
  memory: MemoryRow,
  columns: MediaColumns | VoiceColumns,
): Promise<boolean> {
  const isMedia = 'fileId' in columns;
  await db
    .updateTable('memories')
    .set({ ...columns, ...(isMedia && { pictureVersion: memory.pictureVersion + 1 }) })
    .where('id', '=', memory.id)
    .execute();
  const outgoing = isMedia ? mediaOf(memory) : voiceOf(memory);
  if (!outgoing) return false;
  await db
    .insertInto('replacedFiles')
    .values({ ...outgoing, memoryId: memory.id, deletedAt: now() })
    .execute();
  await adjustBytes(db, memory.palaceId, { used: -outgoing.bytes });
  await queueJob(db, 'purge-memory', outgoing.id, now() + KEEP_DELETED_MS);
  return true;
}

/** A conversion ends when its file leaves the memory, so an unfinished one begins again. */
export async function resumeConversion(inside: Caller, file: ReplacedFileRow): Promise<void> {
  if (file.kind !== 'photo' && ['preparing', 'original_only'].includes(file.status))
    await queueConversion(inside, file.kind, file.id);
}
