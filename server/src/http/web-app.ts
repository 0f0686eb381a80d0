import { existsSync } from 'node:fs';
import { basename, extname, join, relative, sep } from 'node:path';

import fastifyStatic from '@fastify/static';

import { Refusal } from '../infra/refusal';
import type { Api } from './api';

const PAGE = 'index.html';
const WORKER = 'worker.js';

/** Serves the web build under /app. Any address there that is not a file is one of the app's screens. */
export async function webAppRoutes(api: Api, webDir: string): Promise<void> {
  await api.register(fastifyStatic, {
    root: webDir,
    serve: false,
    preCompressed: true,
    cacheControl: false,
    setHeaders(reply, path) {
      // Only what is in assets/ has a hash in its name.
      const isHashed = relative(webDir, path).split(sep)[0] === 'assets';
      reply.header('cache-control', isHashed ? 'public, max-age=31536000, immutable' : 'no-cache');
      // So that the server's bare address opens offline too.
      if (basename(path).startsWith(WORKER)) reply.header('service-worker-allowed', '/');
    },
  });

  const open = { config: { isPublic: true } };
  api.get('/', open, (_, reply) => reply.redirect('/app/'));
  api.get('/app', open, (_, reply) => reply.redirect('/app/'));
  api.get<{ Params: { '*': string } }>('/app/*', open, (request, reply) => {
    const path = request.params['*'];
    if (extname(path)) return reply.sendFile(path);
    if (!existsSync(join(webDir, PAGE)))
      throw new Refusal('not_found', 'The web app has not been built. Run npm start.');
    return reply.sendFile(PAGE);
  });
}
