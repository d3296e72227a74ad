import { z } from 'zod';
import { withdrawalForm } from '../../rules/forms/banking.js';
import { conversionForm } from '../../rules/forms/rewards.js';
import { pageOf } from '../db/paging.js';
import { PUBLIC, requirePhone } from '../http/access.js';
import { count, listOf, mapItems, money, pageQuery, time, wholeList } from '../http/schemas.js';
import { liveCampaigns } from './campaigns.js';
import { convertPoints } from './redemption.js';
import { listFriends } from './referrals.js';
import { campaign, withMaskedIban, withdrawal } from './schemas.js';
import { commitAsMember } from './members.js';
import { termsRoutes } from './terms-routes.js';
import { requestWithdrawal, withWaits } from './withdrawals.js';

const conversion = z.object({
  points: count,
  amountAed: money,
  balanceAed: money,
  clearedPoints: count,
});

const friend = z.object({
  id: z.string(),
  status: z.enum(['joined', 'ordered', 'awarded', 'reversed', 'ineligible']),
  points: count.nullable().describe('The award, once it is made'),
  createdAt: time,
});

export function rewardRoutes(app, services) {
  const { db, clock } = services;
  termsRoutes(app, services);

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
      return mapItems(await withWaits(services, page), withMaskedIban);
    },
  );

  app.get(
    '/referrals',
    { schema: { querystring: pageQuery, response: { 200: listOf(friend) } } },
    ({ user, query }) => listFriends(db, user.id, query),
  );

  app.get(
    '/campaigns',
    { config: PUBLIC, schema: { response: { 200: listOf(campaign) } } },
    async () => wholeList(await liveCampaigns(db, clock.now())),
  );
}
