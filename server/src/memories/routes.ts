import { discardQuery, memoryChanges, memoryInput, memorySchema } from '@palace/domain';

import { type Api, params } from '../http/api';
import { changeMemory, discardMemory } from './editing';
import { hangMemory } from './hanging';
import { showMemory, showRoomMemories } from './views';

export function memoryRoutes(api: Api): void {
  const response = { 200: memorySchema };

  api.get(
    '/rooms/:id/memories',
    { schema: { params, response: { 200: memorySchema.array() } } },
    ({ caller, params: { id } }) => showRoomMemories(caller, id),
  );
  api.post(
    '/memories',
    { schema: { body: memoryInput, response: { 201: memorySchema } } },
    async ({ caller, body }, reply) => reply.code(201).send(await hangMemory(caller, body)),
  );
  api.get('/memories/:id', { schema: { params, response } }, ({ caller, params: { id } }) =>
    showMemory(caller, id),
  );
  api.patch(
    '/memories/:id',
    { schema: { params, body: memoryChanges, response } },
    ({ caller, params: { id }, body }) => changeMemory(caller, id, body),
  );
  api.delete(
    '/memories/:id',
    { schema: { params, querystring: discardQuery } },
    async ({ caller, params: { id }, query }, reply) => {
      await discardMemory(caller, id, query.drop);
      return reply.code(204).send();
    },
  );
}
