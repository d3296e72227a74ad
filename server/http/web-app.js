import { extname } from 'node:path';
import { fileURLToPath } from 'node:url';
import staticFiles from '@fastify/static';
import { missing } from './errors.js';

const root = fileURLToPath(new URL('../../dist/web', import.meta.url));

/** Serves the web build. Every path that is not a file is one of the app's screens. */
export async function webApp(app) {
  await app.register(staticFiles, {
    root,
    serve: false,
    preCompressed: true,
    suppressWarning: true,
  });
  const page = { schema: { hide: true }, exposeHeadRoute: true };

  // The query may hold a friend's code.
  for (const url of ['/', '/app'])
    app.get(url, page, (request, reply) => reply.redirect(request.url.replace(/^[^?]*/, '/app/')));

  app.get('/app/*', page, (request, reply) => {
    const path = request.params['*'];
    if (path.includes('\0')) throw missing('file');
    if (!extname(path)) return reply.sendFile('index.html');
    // Home's address is /app, with no slash, which is outside the worker's own folder.
    if (path === 'sw.js') reply.header('service-worker-allowed', '/app');
    // Bundles and assets have their content's hash in their names.
    const lasting = /^(?:_expo|assets)\//.test(path);
    return reply.sendFile(path, lasting ? { immutable: true, maxAge: '1y' } : {});
  });
}
