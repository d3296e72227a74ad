import { sql } from 'kysely';
import { z } from 'zod';
import { IDEMPOTENCY_KEY_LIFETIME_MS } from '../../rules/idempotency.js';
import { json } from '../db/helpers.js';
import { params, prepared } from '../db/prepared.js';
import { digest } from '../digest.js';
import { inBatches } from '../pacing.js';
import { againstRule, conflict } from './errors.js';

/** In place of a request's hash, for a key that was settled before its request took effect. */
const WITHDRAWN = 'withdrawn';
const PRUNED_AT_ONCE = 2_000;

const hashKey = ({ method, url }, key) => digest(`${method} ${url} ${key}`);

/** The row that stands for this request's Idempotency-Key, less its reply; null with no key. */
export function idempotencyKeyOf(request, body = request.body) {
  const key = request.headers['idempotency-key'];
  if (!key) return null;
  return {
    userId: request.user.id,
    keyHash: hashKey({ method: request.method, url: request.routeOptions.url }, key),
    requestHash: digest(JSON.stringify([request.params, body])),
  };
}

export function requireSameRequest(first, key) {
  if (first.requestHash === WITHDRAWN)
    throw conflict('write_not_done', 'This Idempotency-Key was settled as not done.');
  if (first.requestHash !== key.requestHash) {
    throw againstRule(
      'idempotency_key_reused',
      'This Idempotency-Key was used for another request.',
    );
  }
}

const readKey = (db, { userId, keyHash }) =>
  db
    .selectFrom('idempotencyKeys')
    .select(['requestHash', 'reply'])
    .where('userId', '=', userId)
    .where('keyHash', '=', keyHash)
    .executeTakeFirst();

const saveKey = prepared((db) =>
  db
    .insertInto('idempotencyKeys')
    .values(params(['userId', 'keyHash', 'requestHash', 'reply', 'createdAt'])),
);

/**
 * Runs `work` in one transaction, at most once for `key`. The key is inserted last, so a first
 * request pays one statement for it. A repeat fails in its work or on the key, and is rolled back.
 */
export async function commitOnce({ db, clock }, key, work) {
  try {
    return await db.transaction().execute(async (trx) => {
      const reply = (await work(trx)) ?? {};
      if (key) await saveKey(trx, { ...key, reply: json(reply), createdAt: clock.wallTime() });
      return reply;
    });
  } catch (error) {
    const first = key && (await readKey(db, key));
    if (!first) throw error;
    requireSameRequest(first, key);
    return first.reply;
  }
}

/** Takes the key unless its request has, so that a request still on its way can no longer commit. */
async function settleKey({ db, clock }, key) {
  await db
    .insertInto('idempotencyKeys')
    .values({ ...key, requestHash: WITHDRAWN, reply: json({}), createdAt: clock.wallTime() })
    .onConflict((taken) => taken.doNothing())
    .execute();
  const { requestHash, reply } = await readKey(db, key);
  return { done: requestHash !== WITHDRAWN, id: reply.id ?? null };
}

const settleSchema = {
  summary: 'Says whether the write with this Idempotency-Key was done. If not, it never will be',
  body: z.object({
    key: z.string().min(1),
    method: z.string().toUpperCase(),
    url: z.string().describe('The path that the write was sent to'),
  }),
  response: {
    200: z.object({
      done: z.boolean(),
      id: z.string().nullable().describe('Of the record in its reply'),
    }),
  },
};

/** A write that does not go through `request.commit` gives its reason as `config.keyless`. */
export const takesKey = ({ method, config }) =>
  !['GET', 'HEAD'].includes(method) &&
  !config?.keyless &&
  !config?.readOnly &&
  config?.access !== 'public';

/** Adds the route that settles a key, for each write that `app` gains from here on. */
export function settleRoute(app, services) {
  const writes = [];
  app.addHook('onRoute', (route) => {
    if (!takesKey(route)) return;
    const pattern = new RegExp(`^${route.url.replace(/:\w+/g, '[^/]+')}(\\?|$)`);
    writes.push({ method: route.method, url: route.url, pattern });
  });

  app.post(
    '/idempotency-keys/settle',
    { config: { keyless: 'The same key always gets the same answer' }, schema: settleSchema },
    ({ user, body: { key, method, url } }) => {
      const route = writes.find((write) => write.method === method && write.pattern.test(url));
      if (!route) throw againstRule('key_not_taken', 'No write at this path stores its key.');
      return settleKey(services, { userId: user.id, keyHash: hashKey(route, key) });
    },
  );
}

export async function pruneIdempotencyKeys({ db, clock }, signal) {
  const expired = db
    .selectFrom('idempotencyKeys')
    .select(['userId', 'keyHash'])
    .where('createdAt', '<=', new Date(clock.wallTime() - IDEMPOTENCY_KEY_LIFETIME_MS))
    .orderBy('createdAt')
    .limit(PRUNED_AT_ONCE)
    .forUpdate()
    .skipLocked();
  const prune = db.deleteFrom('idempotencyKeys').where(sql`(user_id, key_hash)`, 'in', expired);
  await inBatches(signal, async () => (await prune.executeTakeFirst()).numDeletedRows > 0);
}

/** Stored replies hold addresses and IBANs, so they go with a deleted account: staff's too. */
export async function forgetReplies(trx, userId) {
  const forget = trx.deleteFrom('idempotencyKeys');
  await forget.where('userId', '=', userId).execute();
  await forget
    .where(sql`reply ->> 'userId' = ${userId} and reply ->> 'userId' <> user_id::text`)
    .execute();
}
