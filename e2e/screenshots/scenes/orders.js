import { declinedCapture } from '../../harness/cards.js';
import { brokenOrder, reportedReview, shippedOrder } from '../../harness/orders.js';
import { advance } from '../../harness/rewards.js';
import { newRecords } from '../../harness/staff.js';
import { doing, press, scene, sheet, staffScene, tab, type, withId } from '../steps.js';

async function approvedReturn(shop) {
  const { request } = await newRecords(shop);
  return { request: await advance(shop.staff, 'returns', request, 'approved') };
}

const ofOrder = (arrange) => ({ arrange, ...withId(({ order }) => order) });

/** The demo's bank answers at once, so the order is shown as it was just before the answer. */
async function awaitBank({ page }, { order }) {
  const isOrder = ({ pathname }) => new RegExp(`^(/staff)?/orders/${order.id}$`).test(pathname);
  await page.route(isOrder, async (route) => {
    const answered = await (await route.fetch()).json();
    await route.fulfill({ json: { ...answered, cardState: 'pending' } });
  });
  await page.addInitScript(() => localStorage.removeItem('answers'));
  await page.reload();
}

export default [
  scene('orders', 'Orders', 'guard'),
  scene('orders-empty', 'Orders', 'newcomer'),
  scene(
    'order',
    'Order',
    'guard',
    withId((cast) => cast.guard.orders[0]),
  ),
  scene(
    'order-returned',
    'Order',
    'returner',
    withId((cast) => cast.returned),
  ),
  scene('order-cancel', 'Order', 'customer', {
    ...withId((cast) => cast.busy.placed),
    ...sheet('orders.cancel.action'),
  }),
  scene(
    'order-cancelled',
    'Order',
    'guard',
    withId(({ guard }) => guard.orders.find(({ status }) => status === 'cancelled')),
  ),
  scene('return', 'Return', 'guard', {
    params: ({ guard }) => ({ orderId: guard.orders.find(({ deliveredAt }) => deliveredAt).id }),
    act: press('common.more'),
  }),
  scene(
    'order-returning',
    'Order',
    'customer',
    withId((cast) => cast.busy.delivered),
  ),
  scene('return-cash', 'Return', 'customer', {
    params: ({ busy }) => ({ orderId: busy.delivered.id }),
    ...doing(
      (app) => app.text('orders.returns.choices.bankText').click(),
      type('orders.returns.iban', 'AE07 0331'),
      'orders.returns.send',
    ),
  }),
  scene('review', 'Review', 'guard', {
    async params({ guard }) {
      const [{ orderId, productId }] = (await guard.get('/reviews/due')).items;
      return { orderId, productId };
    },
  }),
  scene('order-shipped', 'Order', 'shopper', ofOrder(shippedOrder)),
  scene('order-declined', 'Order', 'shopper', ofOrder(declinedCapture)),
  scene('order-pending', 'Order', 'shopper', { ...ofOrder(declinedCapture), act: awaitBank }),
  scene('order-refund-declined', 'Order', 'shopper', ofOrder(brokenOrder)),
  scene('invoice', 'Invoice', 'shopper', ofOrder(brokenOrder)),
  scene('review-report', 'Product', 'guard', {
    arrange: reportedReview,
    ...withId(({ product }) => product),
    ...sheet('orders.report.title'),
  }),
  scene('reviews-due', 'ReviewsDue', 'guard'),
  scene('reviews-due-empty', 'ReviewsDue', 'newcomer'),
  staffScene('orders', 'Staff', tab('orders')),
  staffScene('returns', 'Staff', tab('returns')),
  staffScene(
    'order',
    'StaffOrder',
    withId((cast) => cast.busy.placed),
  ),
  staffScene(
    'return',
    'StaffReturn',
    withId((cast) => cast.busy.request),
  ),
  staffScene('order-broken', 'StaffOrder', ofOrder(brokenOrder)),
  staffScene('order-declined', 'StaffOrder', ofOrder(declinedCapture)),
  staffScene('order-pending', 'StaffOrder', { ...ofOrder(declinedCapture), act: awaitBank }),
  staffScene('order-cancel', 'StaffOrder', {
    ...ofOrder(shippedOrder),
    ...sheet('staff.steps.cancelled'),
  }),
  staffScene('order-start-return', 'StaffOrder', {
    ...withId((cast) => cast.busy.delivered),
    ...sheet('staff.orders.startReturn.action'),
  }),
  staffScene('reviews', 'Staff', { arrange: reportedReview, ...tab('reviews') }),
  staffScene('refund', 'StaffReturn', {
    arrange: approvedReturn,
    ...withId(({ request }) => request),
    ...sheet('staff.steps.refunded'),
  }),
];
