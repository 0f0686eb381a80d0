import {
  ARRANGE_MAX_MEMORIES,
  type DateInput,
  type FormInput,
  type Memory,
  type MoveInput,
  type SearchResult,
  TAG_MAX_MEMORIES,
  type TagInput,
} from '@palace/domain';

import { peopleQuery } from '../people/queries';
import { inLots } from '../shoebox/lots';
import { refreshWalls } from './memories';
import { memoryQuery, type Query } from './queries';
import { queryClient } from './query-client';
import { requestJson } from './request';

/** After a refusal too, since its usual cause is that the walls have changed meanwhile. */
async function arrange(path: string, body: object): Promise<void> {
  try {
    for (const memory of await requestJson<Memory[]>('POST', path, body))
      queryClient.setQueryData(memoryQuery(memory.id).queryKey, memory);
  } finally {
    await refreshWalls();
  }
}

export const moveMemories = (input: MoveInput): Promise<void> => arrange('/memories/move', input);

export const swapMemories = (memoryIds: string[]): Promise<void> =>
  arrange('/memories/swap', { memoryIds });

export const changeForms = (input: FormInput): Promise<void> => arrange('/memories/form', input);

/** A shoebox holds more than one call takes. Setting a date twice does no harm, so a failure can be retried. */
export async function changeDates({ memoryIds, dateValue }: DateInput): Promise<void> {
  for (const some of inLots(memoryIds, ARRANGE_MAX_MEMORIES))
    await arrange('/memories/date', { memoryIds: some, dateValue });
}

export async function addPeople({ memoryIds, ...tags }: TagInput): Promise<void> {
  for (const some of inLots(memoryIds, TAG_MAX_MEMORIES))
    await arrange('/memories/tag', { memoryIds: some, ...tags });
  await queryClient.invalidateQueries({ queryKey: peopleQuery.queryKey });
}

export const searchQuery = (query: string): Query<SearchResult> => ({
  queryKey: ['search', query],
  queryFn: () => requestJson('POST', '/memories/search', { query }),
});
