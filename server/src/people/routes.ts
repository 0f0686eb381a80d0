import {
  memorySchema,
  palaceFilter,
  personChanges,
  personInput,
  personSchema,
  relationInput,
  relationSchema,
  searchResultSchema,
  tagInput,
} from '@palace/domain';

import { permitPerson } from '../access/permit';
import { type Api, params } from '../http/api';
import { Refusal } from '../infra/refusal';
import { findFile } from '../media/files';
import { sendSealedFile } from '../media/send-file';
import { addPerson, changePerson, removePerson } from './people';
import { addRelation, removeRelation, showRelations } from './relations';
import { tagMemories } from './tags';
import { showPeople, showPerson, showPersonMemories } from './views';

function relationRoutes(api: Api): void {
  api.get(
    '/relations',
    { schema: { querystring: palaceFilter, response: { 200: relationSchema.array() } } },
    ({ caller, query }) => showRelations(caller, query.palaceId),
  );
  api.post(
    '/relations',
    { schema: { body: relationInput, response: { 201: relationSchema } } },
    async ({ caller, body }, reply) => reply.code(201).send(await addRelation(caller, body)),
  );
  api.delete('/relations/:id', { schema: { params } }, async (request, reply) => {
    await removeRelation(request.caller, request.params.id);
    return reply.code(204).send();
  });
}

export function peopleRoutes(api: Api): void {
  const response = { 200: personSchema };

  api.get(
    '/people',
    { schema: { querystring: palaceFilter, response: { 200: personSchema.array() } } },
    ({ caller, query }) => showPeople(caller, query.palaceId),
  );
  api.post(
    '/people',
    { schema: { body: personInput, response: { 201: personSchema } } },
    async ({ caller, body }, reply) => reply.code(201).send(await addPerson(caller, body)),
  );
  api.get('/people/:id', { schema: { params, response } }, ({ caller, params: { id } }) =>
    showPerson(caller, id),
  );
  api.patch(
    '/people/:id',
    { schema: { params, body: personChanges, response } },
    ({ caller, params: { id }, body }) => changePerson(caller, id, body),
  );
  api.delete('/people/:id', { schema: { params } }, async (request, reply) => {
    await removePerson(request.caller, request.params.id);
    return reply.code(204).send();
  });
  api.get(
    '/people/:id/memories',
    { schema: { params, response: { 200: searchResultSchema.shape.memories } } },
    ({ caller, params: { id } }) => showPersonMemories(caller, id),
  );
  api.get(
    '/people/:id/portrait',
    { compress: false, schema: { params } },
    async (request, reply) => {
      const { caller } = request;
      const { person, key } = await permitPerson(caller, request.params.id, 'keepTree');
      const copy =
        person.portraitFileId && (await findFile(caller.db, person.portraitFileId, 'wall'));
      if (!copy) throw new Refusal('not_found', 'This person has no portrait.');
      return sendSealedFile(request, reply, key, copy);
    },
  );
  api.post(
    '/memories/tag',
    { schema: { body: tagInput, response: { 200: memorySchema.array() } } },
    ({ caller, body }) => tagMemories(caller, body),
  );
  relationRoutes(api);
}
