import { randomUUID } from 'node:crypto';

import type { Wing, WingTheme } from '@palace/domain';
import { WING_TEXT } from '@palace/locales/wings';

import { type Permit, permitPalace, permitWing } from '../access/permit';
import { type Db, lockPalace } from '../infra/database';
import { Refusal } from '../infra/refusal';
import { sealRow } from '../infra/sealed-text';
import { type Caller, transact } from '../services';
import { changePlace, type PlaceChanges, removePlace, type Siblings } from './places';
import { CORRIDOR_POSITION, insertRoom } from './rooms';
import { showWing } from './views';

interface NewWing {
  theme: WingTheme;
  title?: string;
}

async function lockWings(db: Db, { palace }: Permit): Promise<Siblings> {
  await lockPalace(db, palace.id);
  const rows = await db
    .selectFrom('wings')
    .select(['id', 'position'])
    .where('palaceId', '=', palace.id)
    .orderBy('position')
    .execute();
  return { table: 'wings', rows };
}

/** A wing comes with its corridor and a first room, named in the builder's language. */
export async function insertWing(
  { db, user }: Caller,
  permit: Permit,
  { theme, title }: NewWing,
): Promise<string> {
  const text = WING_TEXT[user.locale][theme];
  const { rows } = await lockWings(db, permit);
  const id = randomUUID();
  const sealed = sealRow(permit.key, 'wings', id, { title: title ?? text.name });
  await db
    .insertInto('wings')
    .values({ id, palaceId: permit.palace.id, theme, position: rows.length, sealed })
    .execute();
  await insertRoom(db, permit, {
    wingId: id,
    title: text.corridor,
    position: CORRIDOR_POSITION,
    dressing: 0,
  });
  await insertRoom(db, permit, { wingId: id, title: text.roomNames[0], position: 0, dressing: 0 });
  return id;
}

export function addWing(caller: Caller, input: NewWing & { palaceId: string }): Promise<Wing> {
  return transact(caller, async inside => {
    const permit = await permitPalace(inside, input.palaceId, 'build');
    return showWing(inside, permit, await insertWing(inside, permit, input));
  });
}

export function changeWing(caller: Caller, id: string, changes: PlaceChanges): Promise<Wing> {
  return transact(caller, async inside => {
    const permit = await permitWing(inside, id, 'build');
    await changePlace(inside.db, permit, await lockWings(inside.db, permit), id, changes);
    return showWing(inside, permit, id);
  });
}

export function removeWing(caller: Caller, id: string): Promise<void> {
  return transact(caller, async inside => {
    const permit = await permitWing(inside, id, 'build');
    const wings = await lockWings(inside.db, permit);
    if (wings.rows.length === 1)
      throw new Refusal('last_wing', 'A palace keeps at least one wing.');
    await removePlace(inside, permit, wings, id);
  });
}
