import type { FoundMemory, Person, Relation } from '@palace/domain';

import type { Query } from '../api/queries';
import { requestJson, route } from '../api/request';

/** Of every palace that the user may enter, in the order of their names. */
export const peopleQuery: Query<Person[]> = {
  queryKey: ['people'],
  queryFn: () => requestJson('GET', '/people'),
};

export const relationsQuery: Query<Relation[]> = {
  queryKey: ['relations'],
  queryFn: () => requestJson('GET', '/relations'),
};

export const personMemoriesQuery = (personId: string): Query<FoundMemory[]> => ({
  queryKey: ['person-memories', personId],
  queryFn: () => requestJson('GET', route`/people/${personId}/memories`),
});
