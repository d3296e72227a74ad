import compress from '@fastify/compress';
import Fastify from 'fastify';
import { userOfToken } from './accounts/sessions.js';
import { guardRoutes } from './http/access.js';
import { decorateCommit } from './http/commit.js';
import { serveDocs } from './http/docs.js';
import { missing, sendError } from './http/errors.js';
import {
  MAX_BODY_BYTES,
  REQUEST_TIMEOUT_MS,
  limitNesting,
  limitRate,
  refuseWhenOverloaded,
} from './http/limits.js';
import { serializerCompiler, validatorCompiler } from './http/schemas.js';
import { allowOrigins, secureReplies } from './http/security.js';
import { webApp } from './http/web-app.js';
import { RequestLog } from './log.js';
import { routes } from './routes.js';

// Smaller replies fit a packet or two anyway. Level 1 gets most of the saving on JSON.
const COMPRESSION = {
  threshold: 2_048,
  encodings: ['gzip'],
  zlibOptions: { level: 1 },
  globalDecompression: false,
};

/**
 * Builds the server without listening. `services` is {db, clock, gateways, config}, which every area's
 * routes receive; `extraRoutes` are the demo's.
 */
export async function buildApp(services, extraRoutes = []) {
  const { config } = services;
  const app = Fastify({
    logger: config.logger ?? false,
    logController: new RequestLog(),
    trustProxy: config.trustProxy,
    requestTimeout: REQUEST_TIMEOUT_MS,
    return503OnClosing: false,
    bodyLimit: MAX_BODY_BYTES,
    exposeHeadRoutes: false,
    frameworkErrors: sendError,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request, reply) => sendError(missing('route'), request, reply));

  secureReplies(app);
  refuseWhenOverloaded(app, services.db);
  limitNesting(app);
  if (config.allowedOrigin) await allowOrigins(app, config.allowedOrigin);
  if (config.ipLimit) await limitRate(app, config);
  await app.register(compress, COMPRESSION);

  await serveDocs(app);
  app.register(webApp);
  app.register(async (api) => {
    guardRoutes(api, (token) => userOfToken(services, token));
    decorateCommit(api, services);
    for (const addRoutes of [...routes, ...extraRoutes]) await addRoutes(api, services);
  });
  return app;
}
