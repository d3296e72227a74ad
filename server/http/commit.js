import { json, newId } from '../db/helpers.js';
import { writeLimit } from '../db/write-limit.js';
import { commitOnce, idempotencyKeyOf, settleRoute, takesKey } from './idempotency.js';

/** A route that declares no body has not checked one, so whatever was sent stays out of the log. */
function checkedBody({ routeOptions, body }) {
  const { seen, ...fields } = routeOptions.schema?.body ? body : {};
  return fields;
}

const logStaffAction = (trx, { detail, ...entry }) =>
  trx
    .insertInto('staffActions')
    .values({ ...entry, id: newId(), detail: json(detail ?? {}) })
    .execute();

function requireCommit(request, reply, payload, done) {
  if (request.hasCommitted || reply.statusCode >= 400) return done(null, payload);
  done(new Error(`${request.routeOptions.url} must call request.commit, or set config.keyless.`));
}

/** A write that skipped `commit` would ignore its Idempotency-Key, so it fails on its first use. */
function requireCommits(app) {
  app.decorateRequest('hasCommitted', false);
  app.addHook('onRoute', (route) => {
    if (takesKey(route)) route.onSend = [requireCommit, route.onSend ?? []].flat();
  });
}

/**
 * Adds `request.commit(work)`, the way that a route writes. A staff route's `config.logAs` is
 * logged in the same transaction, with what `describe(reply)` returns or else the request's body.
 */
export function decorateCommit(app, services) {
  const inTurn = writeLimit(services.config.poolSize);
  settleRoute(app, services);
  requireCommits(app);

  // For a write that keeps its key in a record of its own, as a card attempt does.
  app.decorateRequest('transaction', (work) =>
    inTurn(() => services.db.transaction().execute(work)),
  );

  app.decorateRequest('commit', function commit(work, describe = () => checkedBody(this)) {
    this.hasCommitted = true;
    const logged = async (trx) => {
      const reply = await work(trx);
      const action = this.routeOptions.config.logAs;
      if (action) {
        await logStaffAction(trx, {
          staffId: this.user.id,
          action,
          targetId: this.params.id ?? reply?.id,
          detail: describe(reply),
          createdAt: services.clock.now(),
        });
      }
      return reply;
    };
    return inTurn(() => commitOnce(services, idempotencyKeyOf(this), logged));
  });
}
