import {
  palaceChanges,
  palaceInput,
  palaceSchema,
  placeChanges,
  roomInput,
  roomSchema,
  wingInput,
  wingSchema,
} from '@palace/domain';

import { allPermits, permitPalace, permitRoom } from '../access/permit';
import { type Api, params } from '../http/api';
import { foundPalace, renamePalace } from './palaces';
import { showRoom } from './room-views';
import { addRoom, changeRoom, removeRoom } from './rooms';
import { showPalace } from './views';
import { addWing, changeWing, removeWing } from './wings';

export function palaceRoutes(api: Api): void {
  api.get('/palaces', { schema: { response: { 200: palaceSchema.array() } } }, async ({ caller }) =>
    Promise.all((await allPermits(caller)).map(permit => showPalace(caller, permit))),
  );
  api.post(
    '/palaces',
    { schema: { body: palaceInput, response: { 201: palaceSchema } } },
    async ({ caller, body }, reply) => reply.code(201).send(await foundPalace(caller, body)),
  );
  api.get(
    '/palaces/:id',
    { schema: { params, response: { 200: palaceSchema } } },
    async ({ caller, params: { id } }) => showPalace(caller, await permitPalace(caller, id, 'see')),
  );
  api.patch(
    '/palaces/:id',
    { schema: { params, body: palaceChanges, response: { 200: palaceSchema } } },
    ({ caller, params: { id }, body }) => renamePalace(caller, id, body.name),
  );

  api.post(
    '/wings',
    { schema: { body: wingInput, response: { 201: wingSchema } } },
    async ({ caller, body }, reply) => reply.code(201).send(await addWing(caller, body)),
  );
  api.patch(
    '/wings/:id',
    { schema: { params, body: placeChanges, response: { 200: wingSchema } } },
    ({ caller, params: { id }, body }) => changeWing(caller, id, body),
  );
  api.delete('/wings/:id', { schema: { params } }, async ({ caller, params: { id } }, reply) => {
    await removeWing(caller, id);
    return reply.code(204).send();
  });

  api.post(
    '/rooms',
    { schema: { body: roomInput, response: { 201: roomSchema } } },
    async ({ caller, body }, reply) => reply.code(201).send(await addRoom(caller, body)),
  );
  api.get(
    '/rooms/:id',
    { schema: { params, response: { 200: roomSchema } } },
    async ({ caller, params: { id } }) => {
      const permit = await permitRoom(caller, id, 'see');
      return showRoom(caller, permit, permit.room);
    },
  );
  api.patch(
    '/rooms/:id',
    { schema: { params, body: placeChanges, response: { 200: roomSchema } } },
    ({ caller, params: { id }, body }) => changeRoom(caller, id, body),
  );
  api.delete('/rooms/:id', { schema: { params } }, async ({ caller, params: { id } }, reply) => {
    await removeRoom(caller, id);
    return reply.code(204).send();
  });
}
