import { z } from 'zod';
import { setFollowing } from '../accounts/profile.js';
import { id } from '../../rules/forms/fields.js';
import { listOf, pageQuery } from '../http/schemas.js';
import { listEntries, listTierChanges } from '../rewards/history.js';
import { ledgerQuery, pointEntry, tierChange } from '../rewards/schemas.js';
import { commitAsMember } from '../rewards/members.js';
import { describeOutlook } from './outlook.js';
import { describeEntry } from './receipt.js';
import { outlook, receipt, standing } from './schemas.js';
import { describeStanding } from './standing.js';

/** Staff read a shopper's rewards through the same routes as the shopper, under a prefix. */
function addViews(app, services, prefix, ownParams, userIdOf) {
  const view = (path, reply, read, { querystring, params } = {}) => {
    const schema = { params: z.object({ ...ownParams, ...params }), response: { 200: reply } };
    app.get(
      prefix + path,
      { schema: querystring ? { ...schema, querystring } : schema },
      (request) => read(services, userIdOf(request), request.params.entryId ?? request.query),
    );
  };
  view('/rewards', standing, describeStanding);
  view('/rewards/outlook', outlook, describeOutlook);
  view('/rewards/tier-changes', listOf(tierChange), listTierChanges, { querystring: pageQuery });
  view('/points', listOf(pointEntry), listEntries, { querystring: ledgerQuery });
  view('/points/:entryId', receipt, describeEntry, { params: { entryId: id } });
}

export function membershipRoutes(app, services) {
  addViews(app, services, '', {}, ({ user }) => user.id);
  addViews(app, services, '/staff/shoppers/:id', { id }, ({ params }) => params.id);

  const following = (follows) => async (request) => {
    await commitAsMember(request, services.clock, (trx, member) =>
      setFollowing(trx, member, follows),
    );
    return describeStanding(services, request.user.id);
  };
  app.post('/rewards/follow', { schema: { response: { 200: standing } } }, following(true));
  app.delete('/rewards/follow', { schema: { response: { 200: standing } } }, following(false));
}
