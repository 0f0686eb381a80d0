import { adjustBytes } from '../account/quota';
import { KEEP_DELETED_MS } from '../arranging/bin-entries';
import { cancelJob, queueJob } from '../infra/jobs';
import type { PersonRow } from '../infra/tables';
import { dropFile } from '../media/files';
import type { Services } from '../services';

/**
 * Gives the person another portrait or none. The old one may be the only copy, so it leaves the quota
 * for the bin. Call it in a transaction, and see to the bin's size before that ends.
 */
export async function swapPortrait(
  { db, now }: Services,
  person: PersonRow,
  file: { id: string; bytes: number } | null,
): Promise<boolean> {
  await db
    .updateTable('people')
    .set({ portraitFileId: file?.id ?? null, portraitBytes: file?.bytes ?? 0 })
    .where('id', '=', person.id)
    .execute();
  const { portraitFileId: id, portraitBytes: bytes } = person;
  if (!id) return false;
  await db
    .insertInto('replacedPortraits')
    .values({ id, personId: person.id, bytes, deletedAt: now() })
    .execute();
  await adjustBytes(db, person.palaceId, { used: -bytes });
  await queueJob(db, 'purge-memory', id, now() + KEEP_DELETED_MS);
  return true;
}

/** For good, the earlier ones too. Call it in a transaction. */
export async function erasePortraits(inside: Services, person: PersonRow): Promise<void> {
  const { db } = inside;
  await swapPortrait(inside, person, null);
  const portraits = await db
    .deleteFrom('replacedPortraits')
    .where('personId', '=', person.id)
    .returning('id')
    .execute();
  for (const { id } of portraits) {
    await cancelJob(db, 'purge-memory', id);
    await dropFile(inside, id);
  }
}
