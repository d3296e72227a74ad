import assert from 'node:assert/strict';
import { declinedCapture } from './harness/cards.js';
import { eventually } from './harness/eventually.js';
import { browserTest, inBothLanguages } from './harness/index.js';
import { addProduct, enterCard, orderShown, shopperWithCart } from './harness/store.js';

const ordersOf = async (shopper) => (await shopper.get('/orders')).items;

async function goToBank(app) {
  await (await enterCard(app, '150', 'challenged')).click();
  await app.page.waitForURL(/\/demo\/bank\//);
  return app.page.url();
}

async function atTheBank({ shop, open }) {
  const shopper = await shopperWithCart(shop, await addProduct(shop, '200'));
  const app = await open({ as: shopper, path: 'checkout' });
  await app.field('checkout.note').fill('Gate 3');
  return { app, shopper, bankUrl: await goToBank(app) };
}

const answer = ({ page }, status) => page.locator(`a[href$="${status}"]`).click();

inBothLanguages('an approved challenge places the order, once', async (test) => {
  const { app, shopper, bankUrl } = await atTheBank(test);
  await app.screenshot('demo-bank');
  await answer(app, 'approved');
  const id = await orderShown(app);
  await app.page.goto(`${bankUrl}?answer=declined`);
  await app.see('checkout.challenge.none');
  assert.deepEqual(
    (await ordersOf(shopper)).map((order) => [order.id, order.note]),
    [[id, 'Gate 3']],
  );
});

browserTest('a failed challenge returns to Checkout as it was left', async (test) => {
  const { app, shopper } = await atTheBank(test);
  await answer(app, 'declined');
  await app.see('errors.challenge_declined');
  await eventually(() => app.field('checkout.note').inputValue(), 'Gate 3');
  assert.deepEqual(await ordersOf(shopper), []);
});

browserTest('coming back proves nothing, and the challenge can be given up', async (test) => {
  const { app, shopper, bankUrl } = await atTheBank(test);
  await app.go('payment');
  await app.see('checkout.challenge.title');
  await app.button('checkout.challenge.cancel').click();
  await app.see('checkout.payWith');
  const { status } = await shopper.get(`/payments/card/${bankUrl.split('/').at(-1)}`);
  assert.deepEqual([status, await ordersOf(shopper)], ['expired', []]);
});

browserTest(
  'a challenge approved while the app was closed is finished at its next start',
  async (test) => {
    const { app, shopper, bankUrl } = await atTheBank(test);
    await fetch(`${bankUrl}?answer=approved`, { redirect: 'manual' });
    await app.go('');
    assert.equal(await orderShown(app), (await ordersOf(shopper))[0].id);
  },
);

inBothLanguages('a declined capture is paid again, through a challenge', async ({ shop, open }) => {
  const { shopper, order, read } = await declinedCapture(shop);
  const app = await open({ as: shopper, path: `orders/${order.id}/pay` });
  await goToBank(app);
  await answer(app, 'approved');
  assert.equal(await orderShown(app), order.id);
  assert.equal((await read()).card.last4, '3220');
});
