import { randomUUID } from 'node:crypto';

import type { Palace, WingTheme } from '@palace/domain';

import { permitPalace } from '../access/permit';
import { changeUser } from '../account/users';
import { sealRow } from '../infra/sealed-text';
import { type Caller, transact } from '../services';
import { showPalace } from './views';
import { insertWing } from './wings';

export function foundPalace(
  caller: Caller,
  { name, theme, displayName }: { name: string; theme: WingTheme; displayName?: string },
): Promise<Palace> {
  return transact(caller, async inside => {
    const { db, keyring, user, now } = inside;
    const id = randomUUID();
    const { key, wrappedKey } = keyring.newPalaceKey(id);
    await db
      .insertInto('palaces')
      .values({
        id,
        ownerId: user.id,
        wrappedKey,
        sealed: sealRow(key, 'palaces', id, { name }),
        status: 'active',
        createdAt: now(),
      })
      .execute();
    // The field is optional, so leaving it empty keeps a name given earlier.
    const owner = displayName ? await changeUser(inside, { displayName }) : user;
    const permit = await permitPalace(inside, id, 'build');
    await insertWing(inside, permit, { theme });
    return showPalace({ ...inside, user: owner }, permit);
  });
}

export async function renamePalace(caller: Caller, id: string, name: string): Promise<Palace> {
  const permit = await permitPalace(caller, id, 'build');
  const palace = await caller.db
    .updateTable('palaces')
    .set({ sealed: sealRow(permit.key, 'palaces', id, { name }) })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
  return showPalace(caller, { ...permit, palace });
}
