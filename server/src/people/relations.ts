import { randomUUID } from 'node:crypto';

import type { Relation, RelationInput } from '@palace/domain';

import { permitPerson, permitRelation, permitsWithin } from '../access/permit';
import { may } from '../access/rules';
import { type Db, lockPalace } from '../infra/database';
import { Refusal } from '../infra/refusal';
import { type Caller, transact } from '../services';
import { demandPossible, isSameLink } from './kinship';

const relationsIn = (db: Db, palaceId: string): Promise<Relation[]> =>
  db
    .selectFrom('relations')
    .selectAll()
    .where('palaceId', '=', palaceId)
    .orderBy('createdAt')
    .orderBy('id')
    .execute();

export async function showRelations(caller: Caller, palaceId?: string): Promise<Relation[]> {
  const byPalace: Relation[][] = [];
  for (const { role, palace } of await permitsWithin(caller, palaceId))
    if (may(role, 'keepTree')) byPalace.push(await relationsIn(caller.db, palace.id));
  return byPalace.flat();
}

/** Repeatable: a relation that is already there is given again. */
export function addRelation(caller: Caller, input: RelationInput): Promise<Relation> {
  const { fromPersonId, toPersonId, kind } = input;
  const link =
    kind === 'child'
      ? { fromPersonId: toPersonId, toPersonId: fromPersonId, kind: 'parent' as const }
      : { fromPersonId, toPersonId, kind };
  return transact(caller, async inside => {
    const { db, now } = inside;
    const palaceId = (await permitPerson(inside, fromPersonId, 'keepTree')).palace.id;
    await lockPalace(db, palaceId);
    if ((await permitPerson(inside, toPersonId, 'keepTree')).palace.id !== palaceId)
      throw new Refusal('not_allowed', 'A person stays in their own palace.');
    const relations = await relationsIn(db, palaceId);
    const same = relations.find(each => isSameLink(each, link));
    if (same) return same;
    demandPossible(relations, link);
    const relation = { ...link, id: randomUUID(), palaceId, createdAt: now() };
    await db.insertInto('relations').values(relation).execute();
    return relation;
  });
}

export async function removeRelation(caller: Caller, id: string): Promise<void> {
  await permitRelation(caller, id);
  await caller.db.deleteFrom('relations').where('id', '=', id).execute();
}
