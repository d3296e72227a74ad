// Orders that go wrong, for the server's tests, the browser's and the drills.
import { TEST_CARD, prepareOrder } from '../demo/driver.js';

/** As `buy`, with the test card `number`. */
export async function buyWithCard(shopper, lines, number, terms) {
  const order = await prepareOrder(shopper, lines, { ...terms, payMethod: 'cod' });
  const card = { ...TEST_CARD, number, amountAed: order.expectedTotal };
  const { paymentRef } = await shopper.post('/payments/card', card);
  return shopper.post('/orders', { ...order, payMethod: 'card', paymentRef });
}

const staffRefund = (path) => (staff, order, lines, more) =>
  staff.post(`/staff/orders/${order.id}/${path}`, {
    items: lines.map(([{ id }, qty = 1]) => ({ productId: id, qty })),
    reason: 'The last one was damaged in our warehouse.',
    ...more,
  });

export const takeOff = staffRefund('unsupplied');
export const startReturn = staffRefund('returns');

export const SELLER = {
  legalName: 'Falaj Trading LLC',
  legalNameAr: 'فلج للتجارة ذ.م.م',
  legalAddress: 'Office 12, Al Quoz 3, Dubai',
  legalAddressAr: 'مكتب 12، القوز 3، دبي',
  trn: '100123456700003',
};
