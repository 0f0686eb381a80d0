import type { DeletionOutlook } from '@palace/domain';
import type { SelectQueryBuilder } from 'kysely';

import type { Db } from '../infra/database';
import { openRow } from '../infra/sealed-text';
import type { Tables } from '../infra/tables';
import type { Caller } from '../services';

export const palacesOwnedBy = (
  db: Db,
  userId: string,
): SelectQueryBuilder<Tables, 'palaces', { id: string }> =>
  db.selectFrom('palaces').select('id').where('ownerId', '=', userId);

export const palacesHandedOnBy = (
  db: Db,
  userId: string,
): SelectQueryBuilder<Tables, 'formerOwners', { palaceId: string }> =>
  db
    .selectFrom('formerOwners')
    .select('palaceId')
    .where('userId', '=', userId)
    .where('palaceId', 'not in', palacesOwnedBy(db, userId));

export async function namedPalaces({
  db,
  keyring,
  user,
}: Caller): Promise<{ id: string; name: string }[]> {
  const palaces = await palacesOwnedBy(db, user.id)
    .select(['wrappedKey', 'sealed'])
    .orderBy('createdAt')
    .execute();
  return palaces.map(row => ({ id: row.id, ...openRow(keyring.palaceKey(row), 'palaces', row) }));
}

export async function showOutlook(caller: Caller): Promise<DeletionOutlook> {
  const { db, user } = caller;
  async function count(rows: SelectQueryBuilder<Tables, never, object>): Promise<number> {
    const counted = db.selectFrom(rows.as('rows')).select(eb => eb.fn.countAll().as('count'));
    return Number((await counted.executeTakeFirstOrThrow()).count);
  }
  const hung = db.selectFrom('memories').select('id').where('deletedAt', 'is', null);
  const interviews = db.selectFrom('interviews').select('id').where('deletedAt', 'is', null);
  const visitors = db.selectFrom('access').select('userId').where('userId', 'is not', null);

  const palaces: DeletionOutlook['palaces'] = [];
  for (const { id, name } of await namedPalaces(caller)) {
    palaces.push({
      id,
      name,
      memories: await count(hung.where('palaceId', '=', id)),
      people: await count(db.selectFrom('people').select('id').where('palaceId', '=', id)),
      interviews: await count(interviews.where('palaceId', '=', id)),
      visitors: await count(visitors.where('palaceId', '=', id).distinct()),
    });
  }
  const handedOn = palacesHandedOnBy(db, user.id);
  const contributed = hung
    .where('authorId', '=', user.id)
    .where('palaceId', 'not in', palacesOwnedBy(db, user.id))
    .where('palaceId', 'not in', handedOn);
  return {
    palaces,
    contributedMemories: await count(contributed),
    handedOnPalaces: await count(handedOn),
  };
}
