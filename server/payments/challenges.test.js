import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { MINUTE_MS } from '../../rules/time.js';
import { TEST_CARD, prepareOrder } from '../demo/driver.js';
import { TEST_CARDS } from '../demo/stand-ins.js';
import { httpAcquirer } from '../gateways/acquirer.js';
import { assertBooksAgree } from '../testing/books.js';
import { PEER_TOKEN, acquirerPeer } from '../testing/peers.js';
import { useTestShop } from '../testing/shop.js';
import { runCardActions } from './actions.js';
import { releaseAbandoned } from './holds.js';

const bank = await acquirerPeer();
const acquirer = httpAcquirer({ url: bank.url, token: PEER_TOKEN, timeoutMs: 30_000 });
const shop = useTestShop({ gateways: { acquirer } });
after(() => bank.close());

const CARD = { ...TEST_CARD, number: TEST_CARDS.challenged, amountAed: '150' };

async function challenged(extras) {
  const shopper = await shop.signUp();
  await shopper.patch('/me', { email: 'noor@example.com' });
  const body = await prepareOrder(shopper, [[await shop.addProduct('200')]], { payMethod: 'cod' });
  const pay = () => shopper.send('POST', '/payments/card', { ...CARD, ...extras }, 'key');
  const reply = await pay();
  const { paymentRef } = reply.body;
  return {
    shopper,
    reply,
    paymentRef,
    pay,
    status: async () => (await shopper.get(`/payments/card/${paymentRef}`)).status,
    order: () => shopper.post('/orders', { ...body, payMethod: 'card', paymentRef }),
  };
}

test("a challenge pays for an order only on the acquirer's word", async () => {
  const { shopper, reply, paymentRef, pay, status, order } = await challenged();
  const challengeUrl = `https://bank.example/3ds/${paymentRef}`;
  assert.deepEqual(reply, { status: 202, body: { paymentRef, challengeUrl } });
  const { shopper: told, returnUrl } = bank.requests.at(-1);
  const { phone } = shopper.user;
  assert.deepEqual(told, { phone, email: 'noor@example.com', language: 'en', ip: '127.0.0.1' });
  assert.equal(new URL(returnUrl).pathname, '/app/payment');
  assert.deepEqual(await pay(), reply);

  assert.equal(await status(), 'challenged');
  await assert.rejects(order(), { code: 'payment_unusable' });
  bank.answerChallenge(paymentRef, true);
  assert.deepEqual(await Promise.all([status(), status()]), ['approved', 'approved']);
  assert.deepEqual(await pay(), { status: 200, body: { paymentRef } });
  assert.equal((await order()).paymentRef, paymentRef);
  assert.equal(await status(), 'approved');
});

test('a failed challenge stays failed, and keeps the cart', async () => {
  const { shopper, paymentRef, status, order } = await challenged();
  bank.answerChallenge(paymentRef, false);
  assert.equal(await status(), 'declined');
  bank.payments.get(paymentRef).state = 'held';
  assert.equal(await status(), 'declined');
  await assert.rejects(order(), { code: 'payment_unusable' });
  assert.equal((await shopper.get('/cart')).items.length, 1);
});

test('a challenge that is given up or abandoned is released, even if the bank approved it', async () => {
  const [givenUp, abandoned] = [await challenged(), await challenged()];
  await givenUp.shopper.delete(`/payments/card/${givenUp.paymentRef}`);
  assert.equal(await givenUp.status(), 'expired');
  bank.answerChallenge(abandoned.paymentRef, true);
  shop.clock.advance(15 * MINUTE_MS);
  await releaseAbandoned(shop);
  await runCardActions(shop);
  assert.equal(await abandoned.status(), 'expired');
  assert.equal(bank.payments.get(abandoned.paymentRef).state, 'released');
});

test('a phone returns to the app through the server', async () => {
  await challenged({ returnTo: 'phone' });
  const { headers } = await shop.app.inject(new URL(bank.requests.at(-1).returnUrl).pathname);
  assert.equal(headers.location, 'cashback://app/payment');
});

test('a Jaywan card is taken, unless a digit is wrong', async () => {
  const shopper = await shop.signUp();
  const pay = (number) => shopper.post('/payments/card', { ...CARD, number });
  assert.ok((await pay(TEST_CARDS.jaywan)).paymentRef);
  await assert.rejects(pay('9784 0000 0000 0004'), { code: 'card_number_invalid' });
});

test('the books agree after all of these', () => assertBooksAgree(shop.db));
