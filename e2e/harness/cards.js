import { TEST_CARD, advance, prepareOrder } from '../../server/demo/driver.js';
import { TEST_CARDS } from '../../server/demo/stand-ins.js';
import { until } from '../../server/testing/until.js';
import { addProduct } from './store.js';

/** A new shopper's order for 150.00 on the test `card`, once the bank has answered its capture. */
async function markedPaid(shop, card) {
  const shopper = await shop.newShopper();
  const body = await prepareOrder(shopper, [[await addProduct(shop, '200')]], { payMethod: 'cod' });
  const details = { ...TEST_CARD, number: TEST_CARDS[card], amountAed: '150' };
  const payment = await shopper.post('/payments/card', details);
  const order = await shopper.post('/orders', { ...body, payMethod: 'card', ...payment });
  await advance(shop.staff, 'orders', order, 'paid');
  const read = () => shopper.get(`/orders/${order.id}`);
  await until('the capture is answered', async () => (await read()).cardState !== 'pending');
  return { shopper, order, read };
}

export const declinedCapture = (shop) => markedPaid(shop, 'captureDeclined');

export async function declinedRefund(shop) {
  const paid = await markedPaid(shop, 'refundDeclined');
  await advance(shop.staff, 'orders', paid.order, 'cancelled');
  await until(
    'the refund is declined',
    async () => (await paid.read()).cardRefund.cardState === 'declined',
  );
  return paid;
}
