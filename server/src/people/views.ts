import type { FoundMemory, Person } from '@palace/domain';

import {
  type LiveMemory,
  memoriesSeenBy,
  peopleSeenBy,
  type Permit,
  permitPerson,
  permitsWithin,
} from '../access/permit';
import { may } from '../access/rules';
import { byDate } from '../arranging/matching';
import type { Db } from '../infra/database';
import { openRow } from '../infra/sealed-text';
import type { PersonRow } from '../infra/tables';
import type { Caller } from '../services';

export async function peopleOf(db: Db, permit: Permit, onlyId?: string): Promise<Person[]> {
  const rows = await peopleSeenBy(db, permit)
    .$if(!!onlyId, people => people.where('id', '=', onlyId ?? ''))
    .selectAll()
    .$castTo<PersonRow>()
    .execute();
  const counts = await memoriesSeenBy(db, permit)
    .innerJoin('tags', 'memoryId', 'id')
    .$if(!!onlyId, tags => tags.where('personId', '=', onlyId ?? ''))
    .select(eb => ['personId', eb.fn.countAll<number>().as('count')])
    .groupBy('personId')
    .execute();
  const countOf = new Map(counts.map(({ personId, count }) => [personId, count]));
  const seesTree = may(permit.role, 'keepTree');
  return rows.map(row => {
    const { id, palaceId, portraitFileId } = row;
    const { name, birthYear, deathYear } = openRow(permit.key, 'people', row);
    const portraitPath = portraitFileId && `/people/${id}/portrait?v=${portraitFileId}`;
    return {
      id,
      palaceId,
      name,
      memoryCount: countOf.get(id) ?? 0,
      ...(seesTree
        ? { birthYear, deathYear, portraitPath }
        : { birthYear: null, deathYear: null, portraitPath: null }),
    };
  });
}

export async function showPeople(caller: Caller, palaceId?: string): Promise<Person[]> {
  const byPalace: Person[][] = [];
  for (const permit of await permitsWithin(caller, palaceId))
    byPalace.push(await peopleOf(caller.db, permit));
  return byPalace.flat().sort((a, b) => a.name.localeCompare(b.name));
}

export async function showPerson(caller: Caller, id: string): Promise<Person> {
  const [person] = await peopleOf(caller.db, await permitPerson(caller, id, 'see'), id);
  return person;
}

/** From old to new, and without their stories, since there may be thousands. */
export async function showPersonMemories(caller: Caller, personId: string): Promise<FoundMemory[]> {
  const permit = await permitPerson(caller, personId, 'see');
  const rows = await memoriesSeenBy(caller.db, permit)
    .innerJoin('tags', 'memoryId', 'id')
    .where('personId', '=', personId)
    .select(['id', 'palaceId', 'roomId', 'pictureVersion', 'sealed'])
    .$castTo<Pick<LiveMemory, 'id' | 'palaceId' | 'roomId' | 'pictureVersion' | 'sealed'>>()
    .execute();
  return rows
    .map(row => ({ ...row, ...openRow(permit.key, 'memories', row), excerpt: '' }))
    .sort(byDate);
}
