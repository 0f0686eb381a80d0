import { randomUUID } from 'node:crypto';

import {
  type Memory,
  nameKey,
  PALACE_MAX_PEOPLE,
  type TagInput,
  type Tags,
  TAGS_MAX_PEOPLE,
} from '@palace/domain';

import { type LiveMemory, peopleSeenBy, type Permit, permitMemory } from '../access/permit';
import { type Db, lockPalace } from '../infra/database';
import { Refusal } from '../infra/refusal';
import { openRow, sealRow } from '../infra/sealed-text';
import type { PersonText } from '../infra/tables';
import { showMemories } from '../memories/views';
import { type Caller, transact } from '../services';

/** Call it in a transaction that holds the palace's lock. */
export async function insertPerson(
  { db, now }: Caller,
  { palace, key }: Permit,
  id: string,
  text: PersonText,
): Promise<void> {
  const { count } = await db
    .selectFrom('people')
    .select(eb => eb.fn.countAll<number>().as('count'))
    .where('palaceId', '=', palace.id)
    .executeTakeFirstOrThrow();
  if (count >= PALACE_MAX_PEOPLE)
    throw new Refusal('too_many_people', `A palace holds at most ${PALACE_MAX_PEOPLE} people.`);
  await db
    .insertInto('people')
    .values({
      id,
      palaceId: palace.id,
      portraitFileId: null,
      portraitBytes: 0,
      createdAt: now(),
      sealed: sealRow(key, 'people', id, text),
    })
    .execute();
}

/** Only names that one person bears, since another would be a guess. */
async function idsByName(db: Db, permit: Permit): Promise<Map<string, string | undefined>> {
  const ids = new Map<string, string | undefined>();
  for (const row of await peopleSeenBy(db, permit).select(['id', 'sealed']).execute()) {
    const name = nameKey(openRow(permit.key, 'people', row).name);
    ids.set(name, ids.has(name) ? undefined : row.id);
  }
  return ids;
}

/**
 * The people meant, with the new ones made. One who has been deleted or hidden since is left out,
 * so that a memory that waited on a device still hangs. A new name that is already here, because
 * the device had not heard of it yet, means that person.
 */
async function settlePeople(
  inside: Caller,
  permit: Permit,
  { personIds = [], newPeople = [] }: Partial<Tags>,
): Promise<string[]> {
  const { db } = inside;
  const named = [...personIds, ...newPeople.map(({ id }) => id)];
  if (!named.length) return [];
  const stored = await db
    .selectFrom('people')
    .select(['id', 'palaceId'])
    .where('id', 'in', named)
    .execute();
  if (stored.some(({ palaceId }) => palaceId !== permit.palace.id))
    throw new Refusal('not_allowed', 'A person stays in their own palace.');
  const seen = await peopleSeenBy(db, permit).select('id').where('id', 'in', named).execute();
  const meant = new Set(seen.map(({ id }) => id));

  const unknown = newPeople.filter(({ id }) => !meant.has(id));
  if (!unknown.length) return [...meant];
  const known = await idsByName(db, permit);
  for (const { id: wishedId, name } of unknown) {
    if (meant.has(wishedId)) continue;
    // The id may be that of someone whom the caller can no longer see.
    const id = stored.some(person => person.id === wishedId) ? randomUUID() : wishedId;
    const namesake = known.get(nameKey(name));
    meant.add(namesake ?? id);
    if (namesake) continue;
    await insertPerson(inside, permit, id, { name, birthYear: null, deathYear: null });
    known.set(nameKey(name), id);
  }
  return [...meant];
}

async function addTags(db: Db, memoryId: string, personIds: string[]): Promise<boolean> {
  const tags = await db
    .selectFrom('tags')
    .select('personId')
    .where('memoryId', '=', memoryId)
    .execute();
  const added = personIds.filter(id => !tags.some(({ personId }) => personId === id));
  if (!added.length) return false;
  if (tags.length + added.length > TAGS_MAX_PEOPLE)
    throw new Refusal('too_many_people', `A memory names at most ${TAGS_MAX_PEOPLE} people.`);
  await db
    .insertInto('tags')
    .values(added.map(personId => ({ memoryId, personId })))
    .execute();
  return true;
}

/** `personIds` replaces who is tagged; `newPeople` alone adds to them. Call it under the palace's lock. */
export async function setTags(
  inside: Caller,
  permit: Permit,
  memoryId: string,
  tags: Partial<Tags>,
): Promise<void> {
  const personIds = await settlePeople(inside, permit, tags);
  if (tags.personIds) await inside.db.deleteFrom('tags').where('memoryId', '=', memoryId).execute();
  if (personIds.length) await addTags(inside.db, memoryId, personIds);
}

/** Adds people to all of these memories, or to none. */
export function tagMemories(caller: Caller, { memoryIds, ...tags }: TagInput): Promise<Memory[]> {
  return transact(caller, async inside => {
    const { db } = inside;
    const permit = await permitMemory(inside, memoryIds[0], 'change');
    await lockPalace(db, permit.palace.id);
    const personIds = await settlePeople(inside, permit, tags);
    const tagged: LiveMemory[] = [];
    for (const id of new Set(memoryIds)) {
      const { memory } = await permitMemory(inside, id, 'change');
      if (memory.palaceId !== permit.palace.id)
        throw new Refusal('not_allowed', 'A person stays in their own palace.');
      const version = memory.version + Number(await addTags(db, id, personIds));
      await db.updateTable('memories').set({ version }).where('id', '=', id).execute();
      tagged.push({ ...memory, version });
    }
    return showMemories(inside, permit, tagged);
  });
}
