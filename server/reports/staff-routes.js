// A shopper as staff see one. The ledger and receipts are membership's own routes.
import { z } from 'zod';
import { optional, text } from '../../rules/forms/fields.js';
import { user } from '../accounts/schemas.js';
import { describeUser } from '../accounts/users.js';
import { pageOf } from '../db/paging.js';
import { count, idParams, listOf, mapItems, money, pageQuery, time } from '../http/schemas.js';
import { balances } from '../membership/schemas.js';
import { readCashStanding } from '../orders/cash.js';
import { readMember, withStanding } from '../rewards/members.js';
import { suspension } from '../rewards/schemas.js';
import { pageOfShoppers } from '../staff/shopper-match.js';
import { walletBalance } from '../wallet/wallet.js';

const contact = user.pick({ id: true, phone: true, email: true, name: true });

const listedShopper = contact.extend({ ...balances, suspension, createdAt: time });

const shopperInFull = user.extend({
  balanceAed: money,
  suspension,
  closed: z.boolean(),
  cash: z.object({ allowed: z.boolean(), refusedParcels: count, openOrders: count }),
  friends: count.describe("How many joined with this shopper's code"),
});

const friend = contact.extend({
  status: z.enum(['joined', 'awarded', 'reversed', 'ineligible']),
  createdAt: time,
});

async function describeShopper(services, userId) {
  const { db } = services;
  const member = await readMember(services, userId);
  const { friends } = await db
    .selectFrom('referrals')
    .select(({ fn }) => fn.countAll().as('friends'))
    .where('referrerId', '=', userId)
    .executeTakeFirstOrThrow();
  return {
    ...(await describeUser(services, userId)),
    suspension: member.suspension,
    closed: member.closed,
    balanceAed: await walletBalance(db, userId),
    cash: await readCashStanding(db, userId),
    friends,
  };
}

export function staffShopperRoutes(app, services) {
  const { db } = services;
  const querystring = pageQuery.extend({
    q: optional(text(254)).describe(
      'A phone or its last digits, an email address, a referral code, or the start of any words of a name',
    ),
  });

  app.get(
    '/staff/shoppers',
    { schema: { querystring, response: { 200: listOf(listedShopper) } } },
    async ({ query }) => {
      const page = mapItems(await pageOfShoppers(db, query), (one) => ({ ...one, userId: one.id }));
      return { ...page, items: await withStanding(services, page.items) };
    },
  );

  app.get(
    '/staff/shoppers/:id',
    { schema: { params: idParams, response: { 200: shopperInFull } } },
    ({ params }) => describeShopper(services, params.id),
  );

  app.get(
    '/staff/shoppers/:id/referrals',
    { schema: { params: idParams, querystring: pageQuery, response: { 200: listOf(friend) } } },
    ({ params, query }) => {
      // Fenced, or the planner joins all of a referrer's friends before it takes a page.
      const account = ({ selectFrom }) =>
        selectFrom('users').selectAll().whereRef('id', '=', 'userId').offset(0).as('users');
      const friends = db
        .selectFrom('referrals')
        .crossJoinLateral(account)
        .select(['users.id', 'name', 'phone', 'email', 'status'])
        .select(['referrals.seq', 'referrals.createdAt']);
      return pageOf(friends, query, { referrerId: params.id }, 'referrals');
    },
  );
}
