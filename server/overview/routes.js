import { z } from 'zod';
import { setFollowing } from '../accounts/profile.js';
import { id } from '../../rules/forms/fields.js';
import { listOf, pageQuery } from '../http/schemas.js';
import { listEntries, listTierChanges } from '../rewards/history.js';
import { ledgerQuery, pointEntry, tierChange } from '../rewards/schemas.js';
import { commitAsShopper } from '../rewards/shoppers.js';
import { describeOutlook } from './outlook.js';
import { describeEntry } from './receipt.js';
import { outlook, receipt, standing } from './schemas.js';
import { describeStanding } from './standing.js';

/** Staff read a shopper's rewards through the same routes as the shopper, under a prefix. */
function addViews(app, shop, prefix, ownParams, userIdOf) {
  const view = (path, reply, read, { querystring, params } = {}) => {
    const schema = { params: z.object({ ...ownParams, ...params }), response: { 200: reply } };
    app.get(
      prefix + path,
      { schema: querystring ? { ...schema, querystring } : schema },
      (request) => read(shop, userIdOf(request), request.params.entryId ?? request.query),
    );
  };
  view('/rewards', standing, describeStanding);
  view('/rewards/outlook', outlook, describeOutlook);
  view('/rewards/tier-changes', listOf(tierChange), listTierChanges, { querystring: pageQuery });
  view('/points', listOf(pointEntry), listEntries, { querystring: ledgerQuery });
  view('/points/:entryId', receipt, describeEntry, { params: { entryId: id } });
}

export function overviewRoutes(app, shop) {
  addViews(app, shop, '', {}, ({ user }) => user.id);
  addViews(app, shop, '/staff/shoppers/:id', { id }, ({ params }) => params.id);

  const following = (follows) => async (request) => {
    await commitAsShopper(request, shop.clock, (trx, shopper) =>
      setFollowing(trx, shopper, follows),
    );
    return describeStanding(shop, request.user.id);
  };
  app.post('/rewards/follow', { schema: { response: { 200: standing } } }, following(true));
  app.delete('/rewards/follow', { schema: { response: { 200: standing } } }, following(false));
}
