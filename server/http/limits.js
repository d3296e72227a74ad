import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import { MINUTE_MS } from '../../rules/time.js';
import { countRequest } from '../pacing.js';
import { BUSY, malformed } from './errors.js';

export const MAX_BODY_BYTES = 100_000;
export const MAX_JSON_DEPTH = 8;
/** The time to send a whole request, with a photo over a weak signal in mind. */
export const REQUEST_TIMEOUT_MS = 2 * MINUTE_MS;

// Generous, because a mobile carrier puts many shoppers behind one address.
const REQUESTS_PER_MINUTE = 6_000;

/** Who a limit by address counts against. An IPv6 client owns a whole /64. */
export const addressOf = (request) => normalizeIP(request.ip ?? '');

const isDeeperThan = (value, depth) =>
  typeof value === 'object' &&
  value !== null &&
  (depth === 0 || Object.values(value).some((part) => isDeeperThan(part, depth - 1)));

export function limitNesting(app) {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, text, done) => {
    // Many clients name the type on a request that has no body.
    if (text === '') return done(null, undefined);
    return parse(request, text, (error, body) =>
      isDeeperThan(body, MAX_JSON_DEPTH)
        ? done(malformed('invalid', `JSON may nest ${MAX_JSON_DEPTH} levels deep.`))
        : done(error, body),
    );
  });
}

/** Turns new requests away while the database's queue is long, so that those in hand can finish. */
export function refuseWhenOverloaded(app, db) {
  app.addHook('onRequest', (request, reply, done) => {
    countRequest();
    if (!db.isOverloaded() || request.url === '/health') return done();
    return reply.code(503).header('retry-after', 1).send({ error: BUSY });
  });
}

/** Counts in this process's memory, before a request costs a query. */
export async function limitRate(app, { requestsPerMinute = REQUESTS_PER_MINUTE }) {
  await app.register(rateLimit, {
    global: false,
    max: requestsPerMinute,
    timeWindow: MINUTE_MS,
    keyGenerator: addressOf,
    // The demo fills itself through its own routes before it listens.
    allowList: () => !app.server.listening,
  });
  app.addHook('onRequest', app.rateLimit());
}
