import { z } from 'zod';
import { optional, text } from '../../rules/forms/fields.js';
import { user } from '../accounts/schemas.js';
import { describeUser } from '../accounts/users.js';
import { count, idParams, listOf, money, pageQuery } from '../http/schemas.js';
import { tierName } from '../rewards/schemas.js';
import { withStanding } from '../rewards/members.js';
import { walletBalance } from '../wallet/wallet.js';
import { describeProgramme } from './programme.js';
import { balances } from '../membership/schemas.js';
import { shoppersMatching } from '../staff/shopper-match.js';
import { pageOf } from '../db/paging.js';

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

export function staffShopperRoutes(app, services) {
  const querystring = pageQuery.extend({
    q: optional(text(254)).describe(
      'A phone or its last digits, an email address, a referral code, or the start of any words of a name',
    ),
  });

  app.get(
    '/staff/shoppers',
    { schema: { querystring, response: { 200: listOf(listedShopper) } } },
    async ({ query }) => {
      const shoppers = shoppersMatching(services.db, query.q).selectAll().select('id as userId');
      const page = await pageOf(shoppers, query);
      return { ...page, items: await withStanding(services, page.items) };
    },
  );

  app.get(
    '/staff/shoppers/:id',
    { schema: { params: idParams, response: { 200: user.extend({ balanceAed: money }) } } },
    async ({ params }) => ({
      ...(await describeUser(services, params.id)),
      balanceAed: await walletBalance(services.db, params.id),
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
    () => describeProgramme(services),
  );
}
