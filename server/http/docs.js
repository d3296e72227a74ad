import Fastify from 'fastify';
import { missing } from './errors.js';
import { serializerCompiler, validatorCompiler } from './schemas.js';
import { securePages } from './security.js';

const description = `Money is a string with 2 decimals. A list is {items, nextCursor}, paged by ?cursor=.
An error is {error: {code, message, details?}}. A write takes an Idempotency-Key header: the same
key again acts once and returns the first reply.`;

/** An app that never listens, and knows only the schemas of `routes`. */
async function buildReference(routes) {
  const { jsonSchemaTransform } = await import('fastify-type-provider-zod');
  const reference = Fastify({ exposeHeadRoutes: false });
  await reference.register(import('@fastify/swagger'), {
    openapi: {
      info: { title: 'Cashback Online Marketplace', version: '1', description },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform(route) {
      const { schema, url } = jsonSchemaTransform(route);
      return { url, schema: { tags: [url.split('/')[1]], ...schema } };
    },
  });
  await reference.register(import('@fastify/swagger-ui'), { routePrefix: '/docs' });
  for (const { method, url, schema, config } of routes) {
    const compilers = { validatorCompiler, serializerCompiler };
    reference.route({ method, url, schema, config, ...compilers, handler() {} });
  }
  return reference;
}

/** Serves /docs and /docs/json. They are built on first use, to keep them out of the start. */
export function serveDocs(app) {
  const routes = [];
  app.addHook('onRoute', (route) => {
    if (!route.schema?.hide && route.method !== 'HEAD') routes.push(route);
  });

  let reference;
  async function answer(request, reply) {
    reference ??= buildReference(routes);
    const page = await (await reference).inject(request.url);
    if (page.statusCode !== 200) throw missing('page');
    return reply.type(page.headers['content-type']).send(page.rawPayload);
  }

  app.register(async (pages) => {
    securePages(pages);
    for (const url of ['/docs', '/docs/*']) pages.get(url, { schema: { hide: true } }, answer);
  });
}
