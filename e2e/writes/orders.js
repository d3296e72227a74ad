import assert from 'node:assert/strict';
import { deliveredOrder, orderAt, shippedOrder, writtenReview } from '../harness/orders.js';
import { advance, askToReturn } from '../harness/rewards.js';
import { openConsole } from '../harness/staff.js';

export const untried = { 'POST /orders/:id/returns/estimate': 'It changes nothing.' };

const read = ({ shopper, order }) => shopper.get(`/orders/${order.id}`);
const inSheet = (app, key) => app.sheet.getByRole('button', { name: app.t(key), exact: true });
const holding = (app, key) => app.page.getByRole('button', { name: app.t(key) });

/** The console's question about one unit of an order, filled in. */
async function askAboutUnit(context, made, name, landsOn) {
  const app = await openConsole(context, `orders/${made.order.id}`);
  await app.button(`staff.orders.${name}.action`).click();
  await app.sheet.getByLabel(app.t('common.more')).click();
  await app.field('staff.note.reason').fill('Damaged');
  return {
    app,
    button: inSheet(app, `staff.orders.${name}.action`),
    told: () => app.see(landsOn, made.order),
    check: async () => assert.equal((await read(made)).returns.length, 1),
  };
}

async function readReview({ shop, open }, before) {
  const { product, review } = await writtenReview(shop);
  const reader = await shop.newShopper();
  await before?.(reader, review);
  const app = await open({ as: reader, path: `products/${product.id}` });
  const listed = async () => (await reader.get(`/products/${product.id}/reviews`)).items.length;
  return { app, review, listed };
}

const queued = async (shop, status, { id }) =>
  (await shop.staff.get(`/staff/reviews?status=${status}`)).items.find((one) => one.id === id);

export default [
  {
    route: 'POST /orders/:id/cancel',
    async arrange({ shop, open }) {
      const made = await orderAt(shop, []);
      const app = await open({ as: made.shopper, path: `orders/${made.order.id}` });
      await app.button('orders.cancel.action').click();
      return {
        app,
        button: app.button('orders.cancel.confirm'),
        told: () => app.see('orders.headline.cancelled'),
        check: async () => assert.equal((await read(made)).timeline.length, 2),
      };
    },
  },
  {
    route: 'POST /orders/:id/returns',
    name: 'every unit',
    async arrange({ shop, open }) {
      const made = await deliveredOrder(shop);
      const app = await open({ as: made.shopper, path: `orders/${made.order.id}/return` });
      await app.button('common.more').click();
      await app.field('orders.returns.reason').fill('Too small');
      await app.seeText(app.format.formatAed(made.order.total));
      return {
        app,
        button: app.button('orders.returns.send'),
        told: () => app.see('orders.returns.next.requested'),
        check: async () => assert.equal((await read(made)).returns.length, 1),
      };
    },
  },
  {
    route: 'POST /reviews',
    async arrange({ shop, open }) {
      const { shopper, product } = await deliveredOrder(shop);
      const app = await open({ as: shopper, path: 'reviews' });
      await app.text('orders.review.earn', { points: 50 }).click();
      await app.radio('orders.review.outOf', { rating: 4, best: 5 }).click();
      return {
        app,
        button: app.button('orders.review.send'),
        told: () => app.see('orders.review.sent', { points: 50 }),
        check: async () =>
          assert.equal((await shop.api.get(`/products/${product.id}`)).reviewCount, 1),
      };
    },
  },
  {
    route: 'POST /review-reports',
    async arrange(context) {
      const { app, review } = await readReview(context);
      await app.button('orders.report.title').click();
      return {
        app,
        button: app.button('orders.report.reasons.spam'),
        told: () => app.see('orders.report.sent'),
        async check() {
          const { reports } = await queued(context.shop, 'reported', review);
          assert.deepEqual(reports, [{ reason: 'spam', count: 1 }]);
        },
      };
    },
  },
  {
    route: 'POST /blocked-authors',
    async arrange(context) {
      const { app, listed } = await readReview(context);
      await app.button('orders.report.title').click();
      return {
        app,
        button: holding(app, 'orders.report.block'),
        told: () => app.see('orders.report.unblock'),
        check: async () => assert.equal(await listed(), 0),
      };
    },
  },
  {
    route: 'DELETE /products/:productId/blocked-authors',
    async arrange(context) {
      const { app, review, listed } = await readReview(context, (reader, { id }) =>
        reader.post('/blocked-authors', { reviewId: id }),
      );
      return {
        app,
        button: app.button('orders.report.unblock'),
        told: () => app.seeText(review.text),
        check: async () => assert.equal(await listed(), 1),
      };
    },
  },
  {
    route: 'POST /staff/orders/:id/status',
    name: 'the next row slides under the pointer',
    alone: true,
    async arrange(context) {
      const made = [await orderAt(context.shop, []), await orderAt(context.shop, [])];
      const { number } = made[0].order;
      const app = await openConsole(context, 'orders', 'wide');
      const subject = app.t('staff.orders.number', { number });
      return {
        app,
        button: app.row(subject).getByRole('button', { name: app.t('staff.steps.paid') }),
        told: () => app.seeText(`${subject}: ${app.t('staff.statuses.paid')}`),
        async check() {
          const statuses = (await Promise.all(made.map(read))).map(({ status }) => status);
          assert.deepEqual(statuses, ['paid', 'placed']);
        },
      };
    },
  },
  {
    route: 'POST /staff/orders/:id/tracking',
    async arrange(context) {
      const made = await shippedOrder(context.shop);
      const app = await openConsole(context, `orders/${made.order.id}`);
      await app.button('staff.orders.tracking.action').click();
      await app.field('staff.orders.trackingNumber').fill('SQ7');
      return {
        app,
        button: inSheet(app, 'staff.orders.tracking.action'),
        told: () => app.see('orders.tracking.number', { trackingNumber: 'SQ7' }),
        check: async () => assert.equal((await read(made)).courier, 'Saqr Express'),
      };
    },
  },
  {
    route: 'POST /staff/orders/:id/unsupplied',
    arrange: async (context) =>
      askAboutUnit(context, await orderAt(context.shop, []), 'takeOff', 'staff.returns.takenOff'),
  },
  {
    route: 'POST /staff/orders/:id/returns',
    arrange: async (context) =>
      askAboutUnit(
        context,
        await deliveredOrder(context.shop),
        'startReturn',
        'staff.returns.estimate',
      ),
  },
  {
    route: 'POST /staff/returns/:id/status',
    async arrange(context) {
      const made = await deliveredOrder(context.shop);
      const request = await askToReturn(made.shopper, made.order, [[made.product]]);
      await advance(context.shop.staff, 'returns', request, 'approved');
      const app = await openConsole(context, `returns/${request.id}`);
      await app.button('staff.steps.refunded').click();
      return {
        app,
        button: inSheet(app, 'staff.steps.refunded'),
        told: () => app.see('staff.returns.refunded'),
        check: async () => assert.equal((await read(made)).items[0].refundedQty, 1),
      };
    },
  },
  {
    route: 'POST /staff/reviews/:id/status',
    alone: true,
    async arrange(context) {
      const { review } = await writtenReview(context.shop);
      const app = await openConsole(context, 'reviews');
      await app.chip('shown');
      await app.press(app.row(review.text), 'staff.steps.hidden');
      return {
        app,
        button: inSheet(app, 'staff.steps.hidden'),
        told: () => app.seeText(`: ${app.t('staff.statuses.hidden')}`),
        check: async () => assert.ok(await queued(context.shop, 'hidden', review)),
      };
    },
  },
];
