/** @jest-environment ./mobile/testing/shopEnvironment.mjs */
import { openAuthSessionAsync } from 'expo-web-browser';
import * as app from '../../testing/app';

jest.mock('expo-web-browser', () => ({
  openAuthSessionAsync: jest.fn(async () => ({ type: 'cancel' })),
}));

/** Pays with the challenged card, and leaves the shopper at the bank's page. */
async function atTheBank() {
  const shopper = await arrange.shopperWithCart(shop, await arrange.addProduct(shop, '200'));
  await app.installApp({ as: shopper });
  await app.open('Checkout');
  await app.press('checkout.toCard');
  await app.press('checkout.card.challenged');
  await app.press('checkout.card.pay', { total: '150' });
  await app.see('checkout.challenge.title');
  await app.settle();
  const [page, returnsTo] = openAuthSessionAsync.mock.lastCall;
  expect(returnsTo).toBe('cashback://app/payment');
  return {
    // The bank's redirect ends at the app's own address, which only a phone can open.
    answer: (status) =>
      shop.send({ method: 'GET', url: `${page}?answer=${status}` }).catch(() => {}),
    orders: async () => (await shopper.get('/orders')).items,
  };
}

test('a failed challenge orders nothing', async () => {
  const { answer, orders } = await atTheBank();
  await answer('declined');
  await app.see('errors.challenge_declined');
  expect(await orders()).toEqual([]);
});

test('a challenge approved while the app was closed is finished at its next start', async () => {
  const { answer, orders } = await atTheBank();
  await app.closeApp();
  await answer('approved');
  await app.startApp();
  await app.onScreen('Order');
  expect(await orders()).toMatchObject([{ total: '150.00', payMethod: 'card' }]);
});
