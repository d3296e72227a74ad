const COMMON = {
  'x-content-type-options': 'nosniff',
  'referrer-policy': 'no-referrer',
  // Browsers heed this only over https, so a demo on plain http still opens.
  'strict-transport-security': 'max-age=31536000',
};

const DATA_HEADERS = {
  ...COMMON,
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
};

// React Native for Web and Swagger UI write styles inline. Picked photos are blob: and data: URLs.
const PAGE_POLICY = [
  "default-src 'self'",
  "style-src 'self' 'unsafe-inline'",
  "img-src 'self' blob: data:",
  "connect-src 'self' blob: data:",
  "object-src 'none'",
  "base-uri 'none'",
  "form-action 'self'",
  "frame-ancestors 'none'",
].join('; ');

/** Fixed headers, which cost a request almost nothing. A route may replace them. */
export function secureReplies(app) {
  app.addHook('onRequest', (request, reply, done) => {
    reply.headers(DATA_HEADERS);
    if (request.headers.authorization) reply.header('cache-control', 'no-store');
    done();
  });
}

/** For the plugins that serve HTML: the web app and the API reference. */
export function securePages(pages) {
  pages.addHook('onRequest', (_request, reply, done) => {
    reply.header('content-security-policy', PAGE_POLICY);
    done();
  });
}

export async function allowOrigins(app, origin) {
  await app.register(import('@fastify/cors'), {
    origin,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
  });
}
