import swagger from '@fastify/swagger';
import swaggerUi from '@fastify/swagger-ui';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

const description = `Money is a string with 2 decimals. A list is {items, nextCursor}, paged by ?cursor=.
An error is {error: {code, message, details?}}. A signed-in write takes an Idempotency-Key header,
unless its description says otherwise: the same key again acts once and returns the first reply.`;

/** Serves /docs and /docs/json, for the routes that are added from here on. */
export async function serveDocs(app) {
  await app.register(swagger, {
    openapi: {
      info: { title: 'Cashback Online Marketplace', version: '1', description },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform(route) {
      const { schema, url } = jsonSchemaTransform(route);
      const { keyless } = route.route.config ?? {};
      const notes = [schema?.description, keyless && `No stored reply for a key. ${keyless}.`];
      const tags = [url.split('/')[1]];
      return { url, schema: { tags, ...schema, description: notes.filter(Boolean).join(' ') } };
    },
  });
  await app.register(swaggerUi, { routePrefix: '/docs' });
}
