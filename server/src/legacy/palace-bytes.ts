import { sql } from 'kysely';

import type { Db } from '../infra/database';

const sumOf = (...columns: string[]) =>
  sql<number>`coalesce(sum(${sql.join(columns.map(sql.ref), sql` + `)}), 0)`.as('bytes');

/** One palace's share of its owner's quota, which is otherwise kept only as a sum over all their palaces. */
export async function bytesInPalace(
  db: Db,
  palaceId: string,
): Promise<{ used: number; reserved: number }> {
  const memories = await db
    .selectFrom('memories')
    .select(sumOf('mediaBytes', 'voiceBytes', 'answerBytes'))
    .where('palaceId', '=', palaceId)
    .where('deletedAt', 'is', null)
    .executeTakeFirstOrThrow();
  const portraits = await db
    .selectFrom('people')
    .select(sumOf('portraitBytes'))
    .where('palaceId', '=', palaceId)
    .executeTakeFirstOrThrow();
  // The takes that a memory plays are among that memory's bytes.
  const looseTakes = await db
    .selectFrom('takes')
    .innerJoin('interviews', 'interviews.id', 'interviewId')
    .select(sumOf('bytes'))
    .where('palaceId', '=', palaceId)
    .where(eb => eb('memoryId', 'is', null).or('replacedAt', 'is not', null))
    .executeTakeFirstOrThrow();
  const uploads = await db
    .selectFrom('uploads')
    .innerJoin('files', 'files.id', 'uploads.id')
    .select(sumOf('bytes'))
    .where('palaceId', '=', palaceId)
    .executeTakeFirstOrThrow();
  return { used: memories.bytes + portraits.bytes + looseTakes.bytes, reserved: uploads.bytes };
}
