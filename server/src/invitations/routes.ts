import {
  accessChanges,
  accessInput,
  accessSchema,
  invitationSchema,
  invitedSchema,
} from '@palace/domain';

import { pendingInvites, permitInvite } from '../access/invited';
import { permitRoom } from '../access/permit';
import { type Api, params } from '../http/api';
import { acceptInvite, declineInvite } from './answering';
import { invite } from './inviting';
import { showInvitation, showRoomAccess } from './views';
import { changeAccess, leaveRoom, REVOKED } from './visitors';

function ownerRoutes(api: Api): void {
  const response = { 200: accessSchema };

  api.get(
    '/rooms/:id/access',
    { schema: { params, response: { 200: accessSchema.array() } } },
    async ({ caller, params: { id } }) =>
      showRoomAccess(caller, await permitRoom(caller, id, 'invite'), id),
  );
  api.post(
    '/access',
    { schema: { body: accessInput, response: { 201: invitedSchema } } },
    async ({ caller, body }, reply) => reply.code(201).send(await invite(caller, body)),
  );
  api.patch(
    '/access/:id',
    { schema: { params, body: accessChanges, response } },
    ({ caller, params: { id }, body }) => changeAccess(caller, id, body),
  );
  api.delete('/access/:id', { schema: { params, response } }, ({ caller, params: { id } }) =>
    changeAccess(caller, id, REVOKED),
  );
}

export function invitationRoutes(api: Api): void {
  const schema = { params, response: { 200: invitationSchema } };

  api.get(
    '/invites/pending',
    { schema: { response: { 200: invitationSchema.array() } } },
    async ({ caller }) =>
      Promise.all((await pendingInvites(caller)).map(permit => showInvitation(caller, permit))),
  );
  api.get('/invites/:id', { schema }, async ({ caller, params: { id } }) =>
    showInvitation(caller, await permitInvite(caller, id)),
  );
  api.post('/invites/:id/accept', { schema }, ({ caller, params: { id } }) =>
    acceptInvite(caller, id),
  );
  api.post('/invites/:id/decline', { schema: { params } }, async (request, reply) => {
    await declineInvite(request.caller, request.params.id);
    return reply.code(204).send();
  });
  api.post('/rooms/:id/leave', { schema: { params } }, async (request, reply) => {
    await leaveRoom(request.caller, request.params.id);
    return reply.code(204).send();
  });
  ownerRoutes(api);
}
