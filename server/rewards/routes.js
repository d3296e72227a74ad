import { z } from 'zod';
import { withdrawalForm } from '../../rules/forms/banking.js';
import { oneOf } from '../../rules/forms/fields.js';
import { conversionForm } from '../../rules/forms/rewards.js';
import { TIER_NAMES } from '../../rules/tiers.js';
import { pageOf } from '../db/paging.js';
import { PUBLIC, requirePhone } from '../http/access.js';
import {
  count,
  done,
  listOf,
  mapItems,
  money,
  pageQuery,
  time,
  wholeList,
} from '../http/schemas.js';
import { liveCampaigns } from './campaigns.js';
import { convertPoints } from './redemption.js';
import { listFriends } from './referrals.js';
import { campaign, withMaskedIban, withdrawal } from './schemas.js';
import { commitAsMember, markTierSeen } from './members.js';
import { requestWithdrawal } from './withdrawals.js';

const conversion = z.object({
  points: count,
  amountAed: money,
  balanceAed: money,
  clearedPoints: count,
});

const friend = z.object({
  id: z.string(),
  status: z.enum(['joined', 'ordered', 'awarded', 'reversed', 'ineligible']),
  createdAt: time,
});

export function rewardRoutes(app, { db, clock }) {
  const spend = (request, work) => {
    requirePhone(request.user);
    return commitAsMember(request, clock, work);
  };

  app.post(
    '/wallet/convert',
    { schema: { body: conversionForm, response: { 200: conversion } } },
    (request) => spend(request, (trx, member) => convertPoints(trx, member, request.body.points)),
  );

  app.post(
    '/withdrawals',
    { schema: { body: withdrawalForm, response: { 200: withdrawal } } },
    (request) => {
      const accountHolder = request.body.accountHolder ?? request.user.name;
      return spend(request, async (trx, member) =>
        withMaskedIban(await requestWithdrawal(trx, member, { ...request.body, accountHolder })),
      );
    },
  );

  app.get(
    '/withdrawals',
    { schema: { querystring: pageQuery, response: { 200: listOf(withdrawal) } } },
    async ({ user, query }) => {
      const page = await pageOf(db.selectFrom('withdrawals').selectAll(), query, {
        userId: user.id,
      });
      return mapItems(page, withMaskedIban);
    },
  );

  app.get(
    '/referrals',
    { schema: { querystring: pageQuery, response: { 200: listOf(friend) } } },
    ({ user, query }) => listFriends(db, user.id, query),
  );

  app.post(
    '/rewards/seen',
    {
      schema: {
        summary: 'Records that the welcome or a tier change was shown',
        body: z.object({ tier: oneOf(TIER_NAMES) }),
        response: { 200: done },
      },
    },
    ({ user, body }) => markTierSeen(db, user.id, body.tier),
  );

  app.get(
    '/campaigns',
    { config: PUBLIC, schema: { response: { 200: listOf(campaign) } } },
    async () => wholeList(await liveCampaigns(db, clock.now())),
  );
}
