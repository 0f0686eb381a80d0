import type { Person, PersonInput, RelationInput, UploadIntent } from '@palace/domain';

import type { PickedFile } from '@/platform/files';
import { connection } from '@/platform/server';
import { sendFile } from '@/platform/upload';

import { refreshWalls } from '../api/memories';
import { problemFromReply, unreachable } from '../api/problem';
import { queryClient } from '../api/query-client';
import { request, requestJson, route } from '../api/request';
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

async function uploadPortrait(palaceId: string, { file, requestId }: NewPortrait): Promise<string> {
  const intent = { palaceId, requestId, type: 'photo', bytes: file.bytes, fileName: file.name };
  const { uploadId, uploadUrl } = await requestJson<UploadIntent>(
    'POST',
    '/media/upload-intent',
    intent,
  );
  const { address, headers } = await connection();
  const refusal = await sendFile({
    file,
    url: address + uploadUrl,
    headers: headers ?? {},
    onProgress: () => undefined,
    signal: new AbortController().signal,
  }).catch(unreachable);
  if (refusal) throw problemFromReply(refusal.status, refusal.body);
  return uploadId;
}

/** A `portrait` of null removes the one there is. */
export async function savePerson(
  { id, palaceId, ...text }: PersonInput & { id: string },
  isNew: boolean,
  portrait?: NewPortrait | null,
): Promise<Person> {
  const fields = {
    ...text,
    portraitUploadId: portrait && (await uploadPortrait(palaceId, portrait)),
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
