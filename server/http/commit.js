import { sql } from 'kysely';
import { json } from '../db/helpers.js';
import { params, prepared } from '../db/prepared.js';
import { writeLimit } from '../db/write-limit.js';
import { digest } from '../digest.js';
import { logStaffAction } from '../staff/log.js';
import { againstRule } from './errors.js';

/** The row that stands for this request's Idempotency-Key, less its reply; null with no key. */
export function idempotencyKeyOf(request, body = request.body) {
  const key = request.headers['idempotency-key'];
  if (!key) return null;
  return {
    userId: request.user.id,
    keyHash: digest(`${request.method} ${request.routeOptions.url} ${key}`),
    requestHash: digest(JSON.stringify([request.params, body])),
  };
}

export function requireSameRequest(first, key) {
  if (first.requestHash !== key.requestHash) {
    throw againstRule(
      'idempotency_key_reused',
      'This Idempotency-Key was used for another request.',
    );
  }
}

async function firstReply(db, key) {
  const first = await db
    .selectFrom('idempotencyKeys')
    .select(['requestHash', 'reply'])
    .where('userId', '=', key.userId)
    .where('keyHash', '=', key.keyHash)
    .executeTakeFirst();
  if (first) requireSameRequest(first, key);
  return first?.reply;
}

const saveReply = prepared((db) =>
  db.insertInto('idempotencyKeys').values(params(['userId', 'keyHash', 'requestHash', 'reply'])),
);

/**
 * Runs `work` in one transaction, at most once for `key`. The key goes in last, so a first request
 * pays one statement for it; a repeat fails on the way or on the key, and is undone.
 */
async function commitOnce(db, key, work) {
  try {
    return await db.transaction().execute(async (trx) => {
      const reply = (await work(trx)) ?? {};
      if (key) await saveReply(trx, { reply: json(reply), ...key });
      return reply;
    });
  } catch (error) {
    const reply = key && (await firstReply(db, key));
    if (reply) return reply;
    throw error;
  }
}

/** A route that declares no body has not checked one, so whatever was sent stays out of the log. */
const checkedBody = ({ routeOptions, body }) => (routeOptions.schema?.body ? body : undefined);

/**
 * Adds `request.commit(work)`, the way that a route writes. A staff route's `config.logAs` is
 * logged in the same transaction, with what `describe(reply)` returns or else the request's body.
 */
export function decorateCommit(app, { db, clock, config }) {
  const inTurn = writeLimit(config.poolSize);
  app.decorateRequest('commit', function commit(work, describe = () => checkedBody(this)) {
    const logged = async (trx) => {
      const reply = await work(trx);
      const action = this.routeOptions.config.logAs;
      if (action) {
        const targetId = this.params.id ?? reply?.id;
        const entry = { staffId: this.user.id, action, targetId, detail: describe(reply) };
        await logStaffAction(trx, entry, clock.now());
      }
      return reply;
    };
    return inTurn(() => commitOnce(db, idempotencyKeyOf(this), logged));
  });
}

/** Stored replies hold addresses and IBANs, so they go with a deleted account: staff's too. */
export async function forgetReplies(trx, userId) {
  const forget = trx.deleteFrom('idempotencyKeys');
  await forget.where('userId', '=', userId).execute();
  await forget
    .where(sql`reply ->> 'userId' = ${userId} and reply ->> 'userId' <> user_id::text`)
    .execute();
}
