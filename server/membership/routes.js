import { z } from 'zod';
import { id, oneOf, optional } from '../../rules/forms/fields.js';
import { TIER_NAMES } from '../../rules/tiers.js';
import { setFollowing } from '../accounts/profile.js';
import { done, listOf, pageQuery } from '../http/schemas.js';
import { commitAsMember } from '../rewards/members.js';
import { ledgerQuery, pointEntry, tierChange } from '../rewards/schemas.js';
import { markSeen } from './unseen.js';
import { listBuyAgain } from './buy-again.js';
import { describeGains } from './gains.js';
import { EFFECTS, listEntries, listTierChanges } from './history.js';
import { describeOutlook } from './outlook.js';
import { describeEntry } from './receipt.js';
import { boughtProduct, gains, outlook, receipt, standing, wayUp } from './schemas.js';
import { describeStanding } from './standing.js';
import { describeWayUp } from './way-up.js';

const entriesQuery = ledgerQuery.extend({
  effect: optional(oneOf(Object.keys(EFFECTS))).describe(
    'Only entries that `added` or `deducted` points, or that count toward the `tier`',
  ),
});

/** Staff read a shopper's rewards through the same routes as the shopper, under a prefix. */
function addReads(app, services, prefix, ownParams, userIdOf) {
  const get = (path, reply, read, { querystring, params } = {}) => {
    const schema = { params: z.object({ ...ownParams, ...params }), response: { 200: reply } };
    app.get(
      prefix + path,
      { schema: querystring ? { ...schema, querystring } : schema },
      (request) => read(services, userIdOf(request), request.params.entryId ?? request.query),
    );
  };
  get('/rewards', standing, describeStanding);
  get('/rewards/outlook', outlook, describeOutlook);
  get('/rewards/tier-changes', listOf(tierChange), listTierChanges, { querystring: pageQuery });
  get('/points', listOf(pointEntry), listEntries, { querystring: entriesQuery });
  get('/points/:entryId', receipt, describeEntry, { params: { entryId: id } });
}

export function membershipRoutes(app, services) {
  addReads(app, services, '', {}, ({ user }) => user.id);
  addReads(app, services, '/staff/shoppers/:id', { id }, ({ params }) => params.id);

  const getOwn = (path, summary, reply, read) =>
    app.get(path, { schema: { summary, response: { 200: reply } } }, ({ user }) =>
      read(services, user.id),
    );
  getOwn('/rewards/way-up', "A Scout's steps to Guard", wayUp, describeWayUp);
  getOwn('/rewards/gains', 'What membership has been worth', gains, describeGains);
  getOwn('/rewards/buy-again', 'Earlier purchases on sale', listOf(boughtProduct), listBuyAgain);

  const following = (follows) => async (request) => {
    await commitAsMember(request, services.clock, (trx, member) =>
      setFollowing(trx, member, follows),
    );
    return describeStanding(services, request.user.id);
  };
  app.post('/rewards/follow', { schema: { response: { 200: standing } } }, following(true));
  app.delete('/rewards/follow', { schema: { response: { 200: standing } } }, following(false));

  app.post(
    '/rewards/seen',
    {
      schema: {
        summary: 'Records that the welcome, a change of tier or a milestone was shown',
        body: z.object({ tier: oneOf(TIER_NAMES) }),
        response: { 200: done },
      },
    },
    (request) => request.commit((trx) => markSeen(trx, request.user.id, request.body.tier)),
  );
}
