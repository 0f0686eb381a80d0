import {
  duplicatesInput,
  duplicateVerdictSchema,
  mediaQuery,
  uploadIntentInput,
  uploadIntentSchema,
  voiceQuery,
} from '@palace/domain';

import { permitMemoryFile } from '../access/originals';
import { type Api, params } from '../http/api';
import { judgeDuplicates } from './duplicates';
import { sendMedia, sendVoice } from './send-media';
import { handleTus } from './tus';
import { beginUpload, UPLOADS_PATH } from './uploads';

export function mediaRoutes(api: Api): void {
  api.post(
    '/media/upload-intent',
    {
      schema: {
        body: uploadIntentInput,
        response: { 201: uploadIntentSchema },
      },
    },
    async ({ caller, body }, reply) => reply.code(201).send(await beginUpload(caller, body)),
  );

  api.post(
    '/media/duplicates',
    { schema: { body: duplicatesInput, response: { 200: duplicateVerdictSchema.array() } } },
    ({ caller, body }) => judgeDuplicates(caller, body),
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
      const { size } = request.query;
      const permit = await permitMemoryFile(request.caller, request.params.id, 'fileId', size);
      return sendMedia(request, reply, permit, size);
    },
  );

  api.get(
    '/memories/:id/voice',
    { compress: false, schema: { params, querystring: voiceQuery } },
    async (request, reply) => {
      const { size } = request.query;
      const permit = await permitMemoryFile(request.caller, request.params.id, 'voiceFileId', size);
      return sendVoice(request, reply, permit, size);
    },
  );
}
