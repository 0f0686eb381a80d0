import {
  dateInput,
  deletedMemorySchema,
  formInput,
  memorySchema,
  moveInput,
  personSchema,
  restoreInput,
  searchInput,
  searchResultSchema,
  storageLeftSchema,
  swapInput,
} from '@palace/domain';

import { type Api, params } from '../http/api';
import { eraseDeleted, restoreMemory, sendDeletedPicture, showBin } from './bin';
import { showOverflow } from './bin-size';
import { changeDates, changeForms, moveMemories, swapMemories } from './moving';
import { searchMemories } from './search';
import { showStorageLeft } from './storage-left';

function binRoutes(api: Api): void {
  const response = { 200: deletedMemorySchema.array() };

  api.get('/deleted-memories', { schema: { response } }, ({ caller }) => showBin(caller));
  api.get(
    '/memories/:id/bin-overflow',
    { schema: { params, response } },
    ({ caller, params: { id } }) => showOverflow(caller, id),
  );
  api.get(
    '/deleted-memories/:id/picture',
    { compress: false, schema: { params } },
    (request, reply) => sendDeletedPicture(request, reply, request.params.id),
  );
  api.post(
    '/deleted-memories/:id/restore',
    { schema: { params, body: restoreInput, response: { 200: memorySchema.or(personSchema) } } },
    ({ caller, params: { id }, body }) => restoreMemory(caller, id, body?.roomId),
  );
  api.delete(
    '/deleted-memories/:id',
    { schema: { params } },
    async ({ caller, params: { id } }, reply) => {
      await eraseDeleted(caller, id);
      return reply.code(204).send();
    },
  );
}

export function arrangingRoutes(api: Api): void {
  const response = { 200: memorySchema.array() };

  api.post('/memories/move', { schema: { body: moveInput, response } }, ({ caller, body }) =>
    moveMemories(caller, body),
  );
  api.post('/memories/swap', { schema: { body: swapInput, response } }, ({ caller, body }) =>
    swapMemories(caller, body.memoryIds),
  );
  api.post('/memories/form', { schema: { body: formInput, response } }, ({ caller, body }) =>
    changeForms(caller, body),
  );
  api.post('/memories/date', { schema: { body: dateInput, response } }, ({ caller, body }) =>
    changeDates(caller, body),
  );
  api.get(
    '/rooms/:id/storage-left',
    { schema: { params, response: { 200: storageLeftSchema } } },
    ({ caller, params: { id } }) => showStorageLeft(caller, id),
  );
  // A POST, so that what people look for stays out of addresses and a proxy's log.
  api.post(
    '/memories/search',
    { schema: { body: searchInput, response: { 200: searchResultSchema } } },
    ({ caller, body }) => searchMemories(caller, body.query),
  );
  binRoutes(api);
}
