import type { Person, PersonInput, RelationInput } from '@palace/domain';

import type { PickedFile } from '@/platform/files';

import { refreshWalls } from '../api/memories';
import { queryClient } from '../api/query-client';
import { request, requestJson, route } from '../api/request';
import { uploadFile } from '../api/upload-file';
import { peopleQuery, relationsQuery } from './queries';

/** With the same `requestId`, another try goes on where the last stopped. */
export interface NewPortrait {
  file: PickedFile;
  requestId: string;
}

async function refreshPeople(): Promise<void> {
  // Memories carry the names too, but the tree need not wait for those.
  void queryClient.invalidateQueries({ queryKey: ['memory'] });
  void refreshWalls();
  await Promise.all(
    [peopleQuery, relationsQuery].map(({ queryKey }) =>
      queryClient.invalidateQueries({ queryKey }),
    ),
  );
}

/** A `portrait` of null removes the one there is. */
export async function savePerson(
  { id, palaceId, ...text }: PersonInput & { id: string },
  isNew: boolean,
  portrait?: NewPortrait | null,
): Promise<Person> {
  const fields = {
    ...text,
    portraitUploadId: portrait && (await uploadFile(palaceId, portrait.file, portrait.requestId)),
  };
  const person = await (isNew
    ? requestJson<Person>('POST', '/people', { id, palaceId, ...fields })
    : requestJson<Person>('PATCH', route`/people/${id}`, fields));
  await refreshPeople();
  return person;
}

export async function deletePerson(id: string): Promise<void> {
  await request('DELETE', route`/people/${id}`);
  void refreshPeople();
}

export async function addRelation(relation: RelationInput): Promise<void> {
  await request('POST', '/relations', relation).finally(refreshPeople);
}

export async function deleteRelation(id: string): Promise<void> {
  await request('DELETE', route`/relations/${id}`).finally(refreshPeople);
}
