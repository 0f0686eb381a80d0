import type { Role } from '@palace/domain';

import type { MemoryRow, PalaceRow } from '../infra/tables';
import type { Caller } from '../services';
import { allPermits, mayRestore, type Permit } from './permit';
import { roleInRoom } from './roles';

export interface ExportPermit {
  palace: PalaceRow;
  key: Buffer;
  role: Role | null;
  /** Null where the caller has lost all access. They may still take out the originals that they sent. */
  access: Permit | null;
}

/** The caller's own palaces, then those that hold a memory of theirs. One that they handed on went whole. */
export async function exportPermits(caller: Caller): Promise<ExportPermit[]> {
  const { db, keyring, user } = caller;
  const permits = new Map((await allPermits(caller)).map(permit => [permit.palace.id, permit]));
  const authored = db.selectFrom('memories').select('palaceId').where('authorId', '=', user.id);
  const handedOn = db.selectFrom('formerOwners').select('palaceId').where('userId', '=', user.id);
  const palaces = await db
    .selectFrom('palaces')
    .selectAll()
    .where(eb => eb('ownerId', '=', user.id).or('id', 'in', authored))
    .where(eb => eb('id', 'not in', handedOn).or('id', 'in', ['', ...permits.keys()]))
    .orderBy(eb => eb('ownerId', '!=', user.id))
    .orderBy('createdAt')
    .execute();
  return palaces.map(palace => {
    const access = permits.get(palace.id) ?? null;
    return { palace, key: keyring.palaceKey(palace), role: access?.role ?? null, access };
  });
}

/** The owner may have rewritten a memory's words since its author last saw them. */
export async function mayExportText(
  caller: Caller,
  { access }: ExportPermit,
  memory: MemoryRow,
): Promise<boolean> {
  if (!access) return false;
  if (memory.deletedAt !== null || !memory.roomId) return mayRestore(caller, access, memory);
  return !!(await roleInRoom(caller, access.palace, { id: memory.roomId }));
}
