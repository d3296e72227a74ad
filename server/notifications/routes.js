import { z } from 'zod';
import { whole } from '../../rules/forms/fields.js';
import { literal, ownPageOf } from '../db/helpers.js';
import { count, done, facts, listOf, pageQuery, time } from '../http/schemas.js';
import { readShopper } from '../rewards/shoppers.js';

const MAX_UNREAD_COUNTED = 100;

const notification = z.object({
  id: z.string(),
  seq: count.describe('Grows with each notification'),
  code: z.string().describe('Worded by the app with `facts`'),
  facts,
  orderId: z.string().nullable(),
  entryId: z.string().nullable(),
  isRead: z.boolean(),
  createdAt: time,
});

const unread = (query, userId) =>
  query.where('userId', '=', userId).where('isRead', '=', literal(false));

export function notificationRoutes(app, shop) {
  const { db } = shop;
  const inbox = listOf(notification).extend({
    unread: count.describe(`At most ${MAX_UNREAD_COUNTED}`),
  });

  app.get(
    '/notifications',
    { schema: { querystring: pageQuery, response: { 200: inbox } } },
    async ({ user, query }) => {
      await readShopper(shop, user.id);
      const [page, waiting] = await Promise.all([
        ownPageOf(db.selectFrom('notifications').selectAll().where('userId', '=', user.id), query),
        unread(db.selectFrom('notifications'), user.id)
          .select('seq')
          .orderBy('seq', 'desc')
          .limit(literal(MAX_UNREAD_COUNTED))
          .execute(),
      ]);
      return { ...page, unread: waiting.length };
    },
  );

  app.post(
    '/notifications/read',
    { schema: { body: z.object({ upToSeq: whole() }), response: { 200: done } } },
    ({ user, body }) =>
      unread(db.updateTable('notifications').set({ isRead: true }), user.id)
        .where('seq', '<=', body.upToSeq)
        .executeTakeFirst(),
  );
}
