import type { Access } from '@palace/domain';

import { dropLostUploads } from '../access/lost-uploads';
import { type Permit, permitAccess, permitRoom } from '../access/permit';
import { lockPalace } from '../infra/database';
import { Refusal } from '../infra/refusal';
import type { AccessRow } from '../infra/tables';
import { type Caller, transact } from '../services';
import { showAccess } from './views';

type Changes = Partial<Pick<AccessRow, 'role' | 'status' | 'userId'>>;

export const REVOKED = { status: 'revoked', userId: null } satisfies Changes;

/** Call it in a transaction that holds the palace's lock. */
export async function amendAccess(
  inside: Caller,
  permit: Permit,
  id: string,
  changes: Changes,
): Promise<Access> {
  await inside.db.updateTable('access').set(changes).where('id', '=', id).execute();
  await dropLostUploads(inside, permit.palace);
  return showAccess(inside, permit, id);
}

export function changeAccess(caller: Caller, id: string, changes: Changes): Promise<Access> {
  return transact(caller, async inside => {
    const permit = await permitAccess(inside, id);
    await lockPalace(inside.db, permit.palace.id);
    return amendAccess(inside, permit, id, changes);
  });
}

export function leaveRoom(caller: Caller, roomId: string): Promise<void> {
  return transact(caller, async inside => {
    const { db, user } = inside;
    const { palace, room } = await permitRoom(inside, roomId, 'leave');
    if (room.isCorridor)
      throw new Refusal('not_allowed', 'A corridor closes when you leave its rooms.');
    await lockPalace(db, palace.id);
    await db
      .updateTable('access')
      .set(REVOKED)
      .where(eb => eb.and({ roomId, userId: user.id }))
      .execute();
    await dropLostUploads(inside, palace);
  });
}
