import type { Memory, NamedPerson, Person, Tags } from '@palace/domain';

import { queryClient } from '../api/query-client';
import { peopleQuery } from './queries';

export const NO_TAGS: Tags = { personIds: [], newPeople: [] };

const cachedPeople = (): Person[] => queryClient.getQueryData(peopleQuery.queryKey) ?? [];

/** Names come from `known`, then from the cached list. Someone in neither has been deleted. */
export function peopleIn(
  { personIds = [], newPeople = [] }: Partial<Tags>,
  known: readonly NamedPerson[] = [],
): NamedPerson[] {
  const names = new Map(
    [...cachedPeople(), ...known, ...newPeople].map(({ id, name }) => [id, name]),
  );
  return [...new Set([...personIds, ...newPeople.map(({ id }) => id)])].flatMap(id => {
    const name = names.get(id);
    return name ? [{ id, name }] : [];
  });
}

/** A memory that still waits on this device may name people whom the server has yet to hear of. */
export function tagsOf({ people, waiting }: Memory & { waiting?: string }): Tags {
  const stored = new Set((waiting ? cachedPeople() : people).map(({ id }) => id));
  return {
    personIds: people.map(({ id }) => id).filter(id => stored.has(id)),
    newPeople: people.filter(({ id }) => !stored.has(id)),
  };
}
