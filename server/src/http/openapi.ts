import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

import type { Api } from './api';

/** Describes every route that is added after it, from the schemas that check them. */
export async function describeApi(api: Api): Promise<void> {
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {
        title: 'Family Memory Palace',
        version: '1',
        description: 'Every refusal is `{code, message}`.',
      },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
      security: [{ session: [] }],
    },
    transform(described) {
      const { schema, url } = jsonSchemaTransform(described);
      return {
        url,
        schema: { ...schema, ...(described.route.config?.isPublic && { security: [] }) },
      };
    },
  });
  api.get('/openapi.json', { config: { isPublic: true } }, async () => api.swagger());
}
