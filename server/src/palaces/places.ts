import { dropLostUploads } from '../access/lost-uploads';
import type { Permit } from '../access/permit';
import type { Db } from '../infra/database';
import { Refusal } from '../infra/refusal';
import { sealRow } from '../infra/sealed-text';
import type { Caller } from '../services';

// What wings and rooms have in common: a title, a place among their siblings, and being deleted only when empty.

type PlaceTable = 'wings' | 'rooms';

export interface PlaceChanges {
  title?: string;
  order?: number;
}

export interface Siblings {
  table: PlaceTable;
  /** In order. */
  rows: { id: string; position: number }[];
}

/** Closes gaps, and writes only the rows that move. */
async function renumber(db: Db, { table, rows }: Siblings): Promise<void> {
  for (const [position, row] of rows.entries()) {
    if (row.position !== position)
      await db.updateTable(table).set({ position }).where('id', '=', row.id).execute();
  }
}

export async function changePlace(
  db: Db,
  { key }: Permit,
  { table, rows }: Siblings,
  id: string,
  { title, order }: PlaceChanges,
): Promise<void> {
  if (title !== undefined) {
    await db
      .updateTable(table)
      .set({ sealed: sealRow(key, table, id, { title }) })
      .where('id', '=', id)
      .execute();
  }
  if (order !== undefined) {
    const moved = rows.filter(row => row.id !== id);
    moved.splice(order, 0, ...rows.filter(row => row.id === id));
    await renumber(db, { table, rows: moved });
  }
}

/** Its visitors' access goes with it. */
export async function removePlace(
  inside: Caller,
  { palace }: Permit,
  { table, rows }: Siblings,
  id: string,
): Promise<void> {
  const { db } = inside;
  const memory = await db
    .selectFrom('memories')
    .select('id')
    .where(table === 'wings' ? 'wingId' : 'roomId', '=', id)
    .where('deletedAt', 'is', null)
    .limit(1)
    .executeTakeFirst();
  if (memory) throw new Refusal('not_empty', 'Memories still hang here.');
  await db.deleteFrom(table).where('id', '=', id).execute();
  await renumber(db, { table, rows: rows.filter(row => row.id !== id) });
  await dropLostUploads(inside, palace);
}
