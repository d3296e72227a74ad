import { z } from 'zod';
import { pageOf } from '../db/paging.js';
import { count, listOf, money, pageQuery, time } from '../http/schemas.js';
import { walletBalance } from './wallet.js';

const walletTransaction = z.object({
  id: z.string(),
  userId: z.string(),
  amountAed: money,
  reason: z.enum(['points', 'refund', 'order']),
  refId: z.string().describe('The points entry for `points`, else the order'),
  orderNumber: count.nullable(),
  createdAt: time,
});

export function walletRoutes(app, { db }) {
  app.get(
    '/wallet',
    {
      schema: {
        querystring: pageQuery,
        response: { 200: listOf(walletTransaction).extend({ balanceAed: money }) },
      },
    },
    async ({ user, query }) => {
      const history = db
        .selectFrom('walletTransactions')
        .selectAll()
        .select(({ selectFrom }) =>
          selectFrom('orders').select('seq').whereRef('orders.id', '=', 'refId').as('orderNumber'),
        );
      const page = await pageOf(history, query, { userId: user.id });
      return { balanceAed: await walletBalance(db, user.id), ...page };
    },
  );
}
