import type { PalaceRow } from '../infra/tables';
import { dropUpload } from '../media/uploads';
import type { Services } from '../services';
import { contributorsTo } from './roles';

/**
 * Gives the owner back the bytes reserved by whoever may no longer hang anywhere in the palace.
 * Call it in the transaction that takes access away.
 */
export async function dropLostUploads(inside: Services, palace: PalaceRow): Promise<void> {
  const uploads = await inside.db
    .selectFrom('uploads')
    .innerJoin('files', 'files.id', 'uploads.id')
    .select('uploads.id')
    .where('files.palaceId', '=', palace.id)
    .where('userId', '!=', palace.ownerId)
    .where('userId', 'not in', contributorsTo(inside.db, palace.id))
    .execute();
  for (const { id } of uploads) await dropUpload(inside, id);
}
