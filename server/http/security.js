import helmet from 'helmet';

// React Native for Web and Swagger UI write styles inline. Picked photos are blob: and data: URLs.
const POLICY = {
  defaultSrc: ["'self'"],
  styleSrc: ["'self'", "'unsafe-inline'"],
  imgSrc: ["'self'", 'blob:', 'data:'],
  connectSrc: ["'self'", 'blob:', 'data:'],
  objectSrc: ["'none'"],
  baseUri: ["'none'"],
  formAction: ["'self'"],
  frameAncestors: ["'none'"],
};

export function secureReplies(app) {
  // Fastify's plugin for helmet builds these headers again for every request.
  const setHeaders = helmet({
    contentSecurityPolicy: { useDefaults: false, directives: POLICY },
    // The operator's other subdomains may not have TLS.
    strictTransportSecurity: { includeSubDomains: false },
    // Expo's development server shows our pictures from another origin.
    crossOriginResourcePolicy: false,
    // These are for browsers and plug-ins that are gone, and would lengthen every reply.
    xDownloadOptions: false,
    xFrameOptions: false,
    xPermittedCrossDomainPolicies: false,
    xXssProtection: false,
  });
  app.addHook('onRequest', (request, reply, done) => {
    if (request.headers.authorization) reply.header('cache-control', 'no-store');
    setHeaders(request.raw, reply.raw, done);
  });
}

export async function allowOrigins(app, origin) {
  await app.register(import('@fastify/cors'), {
    origin,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
  });
}
