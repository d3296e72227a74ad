import Fastify from 'fastify';
import { userOfToken } from './accounts/sessions.js';
import { guardRoutes } from './http/access.js';
import { decorateCommit } from './http/commit.js';
import { serveDocs } from './http/docs.js';
import { missing, sendError } from './http/errors.js';
import { serializerCompiler, validatorCompiler } from './http/schemas.js';
import { webApp } from './http/web-app.js';
import { routes } from './routes.js';

const MAX_BODY_BYTES = 100_000;

/**
 * Builds the server without listening. `shop` is {db, clock, gateways, config}, which every area's
 * routes receive; `extraRoutes` are the demo's.
 */
export async function buildApp(shop, extraRoutes = []) {
  const app = Fastify({
    logger: shop.config.logger ?? false,
    bodyLimit: MAX_BODY_BYTES,
    exposeHeadRoutes: false,
    frameworkErrors: sendError,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request, reply) => sendError(missing('route'), request, reply));

  await serveDocs(app);
  app.register(webApp);
  app.register(async (api) => {
    guardRoutes(api, (token) => userOfToken(shop, token));
    decorateCommit(api, shop);
    for (const addRoutes of [...routes, ...extraRoutes]) await addRoutes(api, shop);
  });
  return app;
}
