import { bytesOf } from '../arranging/bin-entries';
import type { Db } from '../infra/database';

const total = (rows: { bytes: number }[]): number => rows.reduce((sum, row) => sum + row.bytes, 0);

/** One palace's share of its owner's quota, which is otherwise kept only as a sum over all their palaces. */
export async function bytesInPalace(
  db: Db,
  palaceId: string,
): Promise<{ used: number; reserved: number }> {
  const memories = await db
    .selectFrom('memories')
    .selectAll()
    .where('palaceId', '=', palaceId)
    .where('deletedAt', 'is', null)
    .execute();
  const portraits = await db
    .selectFrom('people')
    .select('portraitBytes as bytes')
    .where('palaceId', '=', palaceId)
    .execute();
  // The takes that a memory plays are among that memory's bytes.
  const looseTakes = await db
    .selectFrom('takes')
    .innerJoin('interviews', 'interviews.id', 'interviewId')
    .select('bytes')
    .where('palaceId', '=', palaceId)
    .where(eb => eb('memoryId', 'is', null).or('replacedAt', 'is not', null))
    .execute();
  const uploads = await db
    .selectFrom('uploads')
    .innerJoin('files', 'files.id', 'uploads.id')
    .select('bytes')
    .where('palaceId', '=', palaceId)
    .execute();
  const hung = memories.map(memory => ({ bytes: bytesOf(memory) }));
  return { used: total([...hung, ...portraits, ...looseTakes]), reserved: total(uploads) };
}
