import { mediaQuery, uploadIntentInput, uploadIntentSchema } from '@palace/domain';

import { permitMemory } from '../access/permit';
import { type Api, params } from '../http/api';
import { fileOfSize } from './intake';
import { sendSealedFile } from './send-file';
import { handleTus } from './tus';
import { beginUpload, UPLOADS_PATH } from './uploads';

export function mediaRoutes(api: Api): void {
  api.post(
    '/media/upload-intent',
    { schema: { body: uploadIntentInput, response: { 201: uploadIntentSchema } } },
    async ({ caller, body }, reply) => reply.code(201).send(await beginUpload(caller, body)),
  );

  // tus reads the body itself. There is no POST: an upload begins only with an intent.
  api.addContentTypeParser('application/offset+octet-stream', (_request, _body, done) =>
    done(null),
  );
  api.route({
    method: ['HEAD', 'PATCH', 'DELETE'],
    url: `${UPLOADS_PATH}/:id`,
    schema: { params },
    handler: (request, reply) => handleTus(request, reply, request.params.id),
  });

  api.get(
    '/memories/:id/media',
    { compress: false, schema: { params, querystring: mediaQuery } },
    async (request, reply) => {
      const {
        caller,
        query: { size },
      } = request;
      const { memory, key } = await permitMemory(
        caller,
        request.params.id,
        size === 'original' ? 'takeOriginal' : 'see',
      );
      return sendSealedFile(
        request,
        reply,
        key,
        await fileOfSize(caller, key, memory.fileId, size),
      );
    },
  );
}
