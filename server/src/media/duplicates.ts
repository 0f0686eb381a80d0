import type { DuplicatesInput, DuplicateVerdict } from '@palace/domain';

import { memoriesSeenBy, permitPalace } from '../access/permit';
import type { Caller } from '../services';
import { labelOf } from './files';

/** Hashes are sealed, so they are opened only where the size matches. Deleted memories don't count. */
export async function judgeDuplicates(
  caller: Caller,
  { palaceId, files }: DuplicatesInput,
): Promise<DuplicateVerdict[]> {
  const permit = await permitPalace(caller, palaceId, 'hang');
  if (!files.length) return [];
  const seen = await memoriesSeenBy(caller.db, permit)
    .innerJoin('files', 'files.id', 'fileId')
    .select(['files.id', 'files.sealed', 'bytes', 'memories.id as memoryId'])
    .where('files.palaceId', '=', palaceId)
    .where('bytes', 'in', [...new Set(files.map(file => file.bytes))])
    .execute();
  const sizes = new Set(seen.map(row => row.bytes));
  const memoryIds = new Map(seen.map(row => [labelOf(permit.key, row).sha256, row.memoryId]));

  return files.map(({ bytes, sha256 }) => {
    if (!sha256) return { status: sizes.has(bytes) ? 'same_size' : 'new' };
    const memoryId = memoryIds.get(sha256);
    return memoryId ? { status: 'hung', memoryId } : { status: 'new' };
  });
}
