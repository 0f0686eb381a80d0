import type { MemoryRow } from '../infra/tables';
import { dropFile } from '../media/files';
import type { Services } from '../services';

/** What a memory counts against the quota. */
export const bytesOf = (memory: Pick<MemoryRow, 'mediaBytes' | 'voiceBytes'>): number =>
  memory.mediaBytes + memory.voiceBytes;

/** Erases a deleted memory for good, with its files. Call it in a transaction. */
export async function eraseMemory(
  inside: Services,
  { id, fileId, voiceFileId }: Pick<MemoryRow, 'id' | 'fileId' | 'voiceFileId'>,
): Promise<void> {
  await inside.db.deleteFrom('memories').where('id', '=', id).execute();
  await dropFile(inside, fileId);
  if (voiceFileId) await dropFile(inside, voiceFileId);
}
