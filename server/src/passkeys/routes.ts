import {
  newPasskeyInput,
  passkeyProofInput,
  passkeySchema,
  passkeyTermsSchema,
  sessionSchema,
} from '@palace/domain';

import { withCookie } from '../auth/cookie';
import { type Api, params } from '../http/api';
import { sessionTokenOf } from '../http/guards';
import type { Services } from '../services';
import { beginAdding, finishAdding, listPasskeys, removePasskey } from './keeping';
import {
  androidAssociation,
  appleAssociation,
  passkeyTerms,
  relyingPartyAt,
} from './relying-party';
import { beginPasskeySignIn, finishPasskeySignIn } from './signing-in';

const CEREMONIES_PER_MINUTE = 60;

export function passkeyRoutes(api: Api, services: Services): void {
  const config = { rateLimit: { max: CEREMONIES_PER_MINUTE } };
  const open = { config: { ...config, isPublic: true } };

  api.get('/.well-known/assetlinks.json', open, async () => androidAssociation(services.config));
  api.get('/.well-known/apple-app-site-association', open, async () =>
    appleAssociation(services.config),
  );

  api.get(
    '/auth/passkey',
    { ...open, schema: { response: { 200: passkeyTermsSchema } } },
    async ({ host }) => passkeyTerms(services, host),
  );

  api.post('/auth/passkey/begin', open, async ({ host }) =>
    beginPasskeySignIn(services, relyingPartyAt(services, host)),
  );

  api.post(
    '/auth/passkey/finish',
    { ...open, schema: { body: passkeyProofInput, response: { 200: sessionSchema } } },
    async ({ host, body }, reply) => {
      const session = await finishPasskeySignIn(services, relyingPartyAt(services, host), body);
      return withCookie(services, reply, session);
    },
  );

  api.get('/passkeys', { schema: { response: { 200: passkeySchema.array() } } }, ({ caller }) =>
    listPasskeys(caller),
  );

  api.post('/passkeys/begin', { config }, async ({ caller, host }) =>
    beginAdding(caller, relyingPartyAt(services, host)),
  );

  api.post(
    '/passkeys/finish',
    { config, schema: { body: newPasskeyInput, response: { 201: passkeySchema } } },
    async ({ caller, host, body }, reply) =>
      reply.code(201).send(await finishAdding(caller, relyingPartyAt(services, host), body)),
  );

  api.delete('/passkeys/:id', { schema: { params } }, async (request, reply) => {
    const token = sessionTokenOf(request, services.config.cookieName) ?? '';
    await removePasskey(request.caller, request.params.id, token);
    return reply.code(204).send();
  });
}
