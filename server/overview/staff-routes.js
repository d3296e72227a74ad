import { z } from 'zod';
import { optional, text } from '../../rules/forms/fields.js';
import { aed, sum } from '../../rules/money.js';
import { pointsToAed } from '../../rules/points.js';
import { TIER_NAMES } from '../../rules/tiers.js';
import { compact, plain, readPhone } from '../../rules/typed.js';
import { user } from '../accounts/schemas.js';
import { describeUser } from '../accounts/users.js';
import { literal, pageOf } from '../db/helpers.js';
import { count, idParams, listOf, money, pageQuery } from '../http/schemas.js';
import { tierName } from '../rewards/schemas.js';
import { settleAllDue, withStanding } from '../rewards/shoppers.js';
import { walletBalance } from '../wallet/wallet.js';
import { balances } from './schemas.js';

const listedShopper = user
  .pick({ id: true, phone: true, email: true, name: true, createdAt: true })
  .extend(balances);

const programme = z.object({
  tiers: z.array(z.object({ tier: tierName, members: count })),
  pendingPoints: count,
  pendingAed: money,
  clearedPoints: count,
  clearedAed: money,
  walletsAed: money,
});

const matching = (typed) => (row) => {
  const { value: phone } = readPhone(typed);
  if (phone) return row('phone', '=', phone);
  const words = plain(typed).toLowerCase();
  if (words.includes('@'))
    return row.or([row('email', '=', words), row('provedEmail', '=', words)]);
  return row.or([
    row('referralCode', '=', compact(typed)),
    row(row.fn('lower', ['name']), 'like', `${words.replace(/[\\%_]/g, '\\$&')}%`),
  ]);
};

async function describeProgramme(shop) {
  await settleAllDue(shop);
  const rows = await shop.db
    .selectFrom('rewardAccounts')
    .select(({ fn }) => [
      'tier',
      fn.countAll().as('members'),
      fn.sum('pendingPoints').as('pendingPoints'),
      // A negative balance is not money that the shop can collect.
      fn.sum(fn('greatest', ['clearedPoints', literal(0)])).as('clearedPoints'),
    ])
    .where('closed', '=', literal(false))
    .groupBy('tier')
    .execute();
  // A deleted account's wallet is empty.
  const wallets = await shop.db
    .selectFrom('wallets')
    .select(({ fn }) => fn.sum('balanceAed').as('aed'))
    .executeTakeFirstOrThrow();
  const total = (column) => sum(rows.map((row) => row[column]));
  return {
    tiers: TIER_NAMES.map((tier) => ({
      tier,
      members: rows.find((row) => row.tier === tier)?.members ?? 0,
    })),
    pendingPoints: total('pendingPoints').toNumber(),
    pendingAed: pointsToAed(total('pendingPoints')),
    clearedPoints: total('clearedPoints').toNumber(),
    clearedAed: pointsToAed(total('clearedPoints')),
    walletsAed: aed(wallets.aed ?? 0),
  };
}

export function staffShopperRoutes(app, shop) {
  const querystring = pageQuery.extend({
    q: optional(text(254)).describe(
      'A phone, an email address, a referral code or the start of a name',
    ),
  });

  app.get(
    '/staff/shoppers',
    { schema: { querystring, response: { 200: listOf(listedShopper) } } },
    async ({ query }) => {
      const shoppers = shop.db
        .selectFrom('users')
        .selectAll()
        .select('id as userId')
        .where('deletedAt', 'is', null)
        .$if(Boolean(query.q), (all) => all.where(matching(query.q)));
      const page = await pageOf(shoppers, query);
      return { ...page, items: await withStanding(shop, page.items) };
    },
  );

  app.get(
    '/staff/shoppers/:id',
    { schema: { params: idParams, response: { 200: user.extend({ balanceAed: money }) } } },
    async ({ params }) => ({
      ...(await describeUser(shop, params.id)),
      balanceAed: await walletBalance(shop.db, params.id),
    }),
  );

  app.get(
    '/staff/programme',
    {
      schema: {
        summary: 'Members per tier, and what the shop owes them',
        response: { 200: programme },
      },
    },
    () => describeProgramme(shop),
  );
}
