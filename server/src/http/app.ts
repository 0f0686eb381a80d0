import compress from '@fastify/compress';
import cookie from '@fastify/cookie';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import fastify from 'fastify';
import {
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';

import { accountRoutes } from '../account/routes';
import { arrangingRoutes } from '../arranging/routes';
import { authRoutes } from '../auth/routes';
import { billingRoutes } from '../billing/routes';
import { untilDurable } from '../infra/database';
import { Refusal } from '../infra/refusal';
import { mediaRoutes } from '../media/routes';
import { memoryRoutes } from '../memories/routes';
import { palaceRoutes } from '../palaces/routes';
import { peopleRoutes } from '../people/routes';
import { invitationRoutes } from '../invitations/routes';
import { interviewRoutes } from '../interviews/routes';
import { legacyRoutes } from '../legacy/routes';
import { exportRoutes } from '../export/routes';
import { deletionRoutes } from '../deletion/routes';
import { passkeyRoutes } from '../passkeys/routes';
import type { Services } from '../services';
import type { Api } from './api';
import { sendFailure } from './errors';
import { guard, isRead } from './guards';
import { describeApi } from './openapi';
import { webAppRoutes } from './web-app';

/** Room for the longest story, even with every character escaped. */
const BODY_MAX_BYTES = 256 * 1024;
const COMPRESS_AT_ONCE_BYTES = 64 * 1024;
const WRITES_PER_MINUTE = 12_000;
const SILENT_SOCKET_MS = 120_000;

const CONTENT_POLICY = {
  defaultSrc: ["'self'"],
  baseUri: ["'none'"],
  objectSrc: ["'none'"],
  frameAncestors: ["'none'"],
  formAction: ["'self'"],
  // react-native-web writes its styles into the page.
  styleSrc: ["'self'", "'unsafe-inline'"],
  fontSrc: ["'self'", 'data:'],
  imgSrc: ["'self'", 'blob:', 'data:'],
  mediaSrc: ["'self'", 'blob:'],
  connectSrc: ["'self'", 'blob:', 'data:'],
  workerSrc: ["'self'", 'blob:'],
};

export function createApp(services: Services): Api {
  const { config, terminal } = services;
  const app = fastify({
    bodyLimit: BODY_MAX_BYTES,
    connectionTimeout: SILENT_SOCKET_MS,
    forceCloseConnections: true,
    // Only the proxy next to us is believed about the caller's address.
    trustProxy: config.publicUrl ? 'loopback,uniquelocal' : false,
    frameworkErrors: (error, request, reply) => sendFailure(error, request, reply, terminal),
  }).withTypeProvider<ZodTypeProvider>();

  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler((error, request, reply) => sendFailure(error, request, reply, terminal));
  app.setNotFoundHandler((request, reply) =>
    sendFailure({ statusCode: 404 }, request, reply, terminal),
  );
  app.decorateRequest('caller');

  // Many clients call every request JSON, a DELETE with no body too.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, text, done) => (text ? parseJson(request, text, done) : done(null)),
  );

  app.register(cookie);
  app.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives: CONTENT_POLICY },
    // On the home network it would stop the tablet from fetching the certificate that it has yet to trust.
    strictTransportSecurity: config.publicUrl ? { includeSubDomains: false } : false,
    referrerPolicy: { policy: 'same-origin' },
  });
  app.addHook('onRequest', request => guard(request, services));

  app.register(async web => webAppRoutes(web, config.webDir));
  app.register(async (api: Api) => {
    await api.register(compress, {
      encodings: ['br', 'gzip'],
      globalDecompression: false,
      // A room's list takes less time to compress than to hand to another thread and back.
      syncThreshold: COMPRESS_AT_ONCE_BYTES,
      customTypes: /^application\/json/,
    });
    await api.register(rateLimit, {
      max: WRITES_PER_MINUTE,
      allowList: isRead,
      keyGenerator: request => request.caller?.user.id ?? request.ip,
      errorResponseBuilder: () => new Refusal('rate_limited', 'Too many requests. Wait a minute.'),
    });
    api.addHook('onRequest', async (_, reply) => {
      reply.header('cache-control', 'no-store');
    });
    // A repeated request may be answered from what the first has just written.
    api.addHook('preSerialization', async request => {
      if (!isRead(request)) await untilDurable(services.db);
    });

    await describeApi(api);
    api.get('/health', { config: { isPublic: true } }, async () => {
      await services.db.selectFrom('secrets').select('id').limit(1).execute();
      return { status: 'ok' };
    });
    authRoutes(api, services);
    accountRoutes(api);
    palaceRoutes(api);
    memoryRoutes(api);
    mediaRoutes(api);
    arrangingRoutes(api);
    billingRoutes(api);
    passkeyRoutes(api, services);
    deletionRoutes(api);
    exportRoutes(api);
    legacyRoutes(api);
    interviewRoutes(api);
    invitationRoutes(api);
    peopleRoutes(api);
  });
  return app;
}
