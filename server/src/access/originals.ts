import type { FileRow } from '../infra/tables';
import { findFile, labelOf } from '../media/files';
import type { Caller } from '../services';
import { permitMemory } from './permit';
import { demand } from './rules';

/** The owner may have put a file of their own in a contributor's memory, so an original goes by who sent it. */
export async function permitMemoryFile(
  caller: Caller,
  memoryId: string,
  column: 'fileId' | 'voiceFileId',
  size: FileRow['size'],
): ReturnType<typeof permitMemory> {
  const permit = await permitMemory(caller, memoryId, 'see');
  if (size !== 'original') return permit;
  const fileId = permit.memory[column];
  const file = fileId && (await findFile(caller.db, fileId, size));
  const isSender = !!file && labelOf(permit.key, file).senderId === caller.user.id;
  demand(permit.role, 'takeOriginal', isSender);
  return permit;
}
