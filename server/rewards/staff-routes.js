import { z } from 'zod';
import { id } from '../../rules/forms/fields.js';
import {
  campaignChangeForm,
  campaignForm,
  grantForm,
  staffReasonForm,
} from '../../rules/forms/rewards.js';
import { RETURN_STEPS, WITHDRAWAL_STATUSES, openStatuses } from '../../rules/statuses.js';
import { probeEach } from '../db/helpers.js';
import { pageOf } from '../db/paging.js';
import { requireSomeoneElse } from '../http/access.js';
import { count, idParams, listOf, money, pageQuery } from '../http/schemas.js';
import { contact, decision, queueQuery, withContact } from '../staff/schemas.js';
import { campaignResults } from './campaign-results.js';
import { grantPoints, takeBackBonus } from './grants.js';
import { endSuspension, suspend } from './suspension.js';
import { changeCampaign, createCampaign, endCampaign } from './campaigns.js';
import { campaign, pointEntry, suspension, tierName, withdrawal } from './schemas.js';
import { lockMember } from './members.js';
import { decideWithdrawal, withWaits } from './withdrawals.js';

const queuedWithdrawal = withdrawal.extend({
  ...contact,
  tier: tierName,
  clearedPoints: count,
  openReturns: count,
});

const suspensionReply = z.object({ userId: z.string(), suspension });

const results = z
  .object({ orders: count, salesAed: money, extraPoints: count, extraPointsAed: money })
  .describe('After cancellations and refunds');

const openReturns = (eb) =>
  probeEach(eb, openStatuses(RETURN_STEPS), 'text', (status) =>
    eb
      .selectFrom('returnRequests')
      .select('status')
      .whereRef('userId', '=', 'withdrawals.userId')
      .where('status', '=', status),
  )
    .clearSelect()
    .select(eb.fn.countAll().as('count'))
    .as('openReturns');

export function staffWithdrawalRoutes(app, services) {
  app.get(
    '/staff/withdrawals',
    {
      schema: {
        querystring: queueQuery(WITHDRAWAL_STATUSES),
        response: { 200: listOf(queuedWithdrawal) },
      },
    },
    async ({ query }) => {
      const queue = withContact(services.db, 'withdrawals').select(openReturns);
      const page = await pageOf(queue, query, { status: query.status }, 'withdrawals');
      return withWaits(services, page);
    },
  );

  app.post(
    '/staff/withdrawals/:id/status',
    {
      config: { logAs: 'withdrawal_status' },
      schema: {
        params: idParams,
        body: decision(WITHDRAWAL_STATUSES),
        response: { 200: withdrawal },
      },
    },
    (request) =>
      request.commit((trx) =>
        decideWithdrawal(trx, services.clock, request.user, request.params.id, request.body),
      ),
  );
}

export function staffGrantRoutes(app, { clock }) {
  const adjust = (request, work) => {
    requireSomeoneElse(request.user, request.params.id);
    return request.commit(async (trx) =>
      work(trx, await lockMember(trx, clock, request.params.id)),
    );
  };
  const response = { 200: pointEntry };

  app.post(
    '/staff/shoppers/:id/grants',
    {
      config: { logAs: 'points_granted' },
      schema: { params: idParams, body: grantForm, response },
    },
    (request) => adjust(request, (trx, member) => grantPoints(trx, member, request.body)),
  );

  app.post(
    '/staff/shoppers/:id/grants/:entryId/reverse',
    {
      config: { logAs: 'grant_reversed' },
      schema: { params: z.object({ id, entryId: id }), body: staffReasonForm, response },
    },
    (request) =>
      adjust(request, (trx, member) =>
        takeBackBonus(trx, member, request.params.entryId, request.body),
      ),
  );

  app.post(
    '/staff/shoppers/:id/suspension',
    {
      config: { logAs: 'shopper_suspended' },
      schema: { params: idParams, body: staffReasonForm, response: { 200: suspensionReply } },
    },
    (request) => adjust(request, (trx, member) => suspend(trx, member, request.body)),
  );

  app.delete(
    '/staff/shoppers/:id/suspension',
    {
      config: { logAs: 'shopper_restored' },
      schema: { params: idParams, response: { 200: suspensionReply } },
    },
    (request) => adjust(request, endSuspension),
  );
}

export function staffCampaignRoutes(app, { db, clock }) {
  const response = { 200: campaign };

  app.get(
    '/staff/campaigns',
    { schema: { querystring: pageQuery, response: { 200: listOf(campaign) } } },
    ({ query }) => pageOf(db.selectFrom('campaigns').selectAll(), query),
  );

  app.post(
    '/staff/campaigns',
    { config: { logAs: 'campaign_created' }, schema: { body: campaignForm, response } },
    (request) => request.commit((trx) => createCampaign(trx, clock, request.body)),
  );

  app.put(
    '/staff/campaigns/:id',
    {
      config: { logAs: 'campaign_changed' },
      schema: { params: idParams, body: campaignChangeForm, response },
    },
    (request) =>
      request.commit((trx) => changeCampaign(trx, clock, request.params.id, request.body)),
  );

  app.get(
    '/staff/campaigns/:id/results',
    { schema: { params: idParams, response: { 200: results } } },
    ({ params }) => campaignResults(db, params.id),
  );

  app.post(
    '/staff/campaigns/:id/end',
    { config: { logAs: 'campaign_ended' }, schema: { params: idParams, response } },
    (request) => request.commit((trx) => endCampaign(trx, clock, request.params.id)),
  );
}
