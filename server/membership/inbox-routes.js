import { z } from 'zod';
import { whole } from '../../rules/forms/fields.js';
import { firstRows, pageOf } from '../db/paging.js';
import { count, done, facts, listOf, pageQuery, time } from '../http/schemas.js';
import { markRead, unread } from '../notifications/notify.js';
import { readMember } from '../rewards/members.js';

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

export function inboxRoutes(app, services) {
  const { db } = services;
  const inbox = listOf(notification).extend({
    unread: count.describe(`At most ${MAX_UNREAD_COUNTED}`),
    termsId: z.string().describe('The terms in force, so that an open app learns of new ones'),
  });

  app.get(
    '/notifications',
    { schema: { querystring: pageQuery, response: { 200: inbox } } },
    async ({ user, query }) => {
      const own = { userId: user.id };
      const all = db.selectFrom('notifications');
      const { terms } = await readMember(services, user.id);
      const [page, waiting] = await Promise.all([
        pageOf(all.selectAll(), query, own),
        firstRows(unread(all).select('seq'), { limit: MAX_UNREAD_COUNTED }, own).execute(),
      ]);
      return { ...page, unread: waiting.length, termsId: terms.id };
    },
  );

  app.post(
    '/notifications/read',
    { schema: { body: z.object({ upToSeq: whole() }), response: { 200: done } } },
    (request) =>
      request.commit(async (trx) => {
        await markRead(trx, request.user.id).where('seq', '<=', request.body.upToSeq).execute();
        return {};
      }),
  );
}
