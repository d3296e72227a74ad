import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { HOUR_MS, MINUTE_MS } from '../../rules/time.js';
import { TEST_CARD, advance, buy } from '../demo/driver.js';
import { TEST_CARDS } from '../demo/stand-ins.js';
import { httpAcquirer } from '../gateways/acquirer.js';
import { PEER_TOKEN, acquirerPeer } from '../testing/peers.js';
import { useTestShop } from '../testing/shop.js';
import { until } from '../testing/until.js';
import { runCardActions } from './actions.js';
import { UNUSED_ATTEMPTS_PER_HOUR } from './authorise.js';
import { releaseAbandoned } from './holds.js';

const shop = useTestShop();
const bank = await acquirerPeer();
after(() => bank.close());
beforeEach(() => (bank.mood = () => 'fine'));

async function newShopper() {
  shop.gateways.acquirer = httpAcquirer({ url: bank.url, token: PEER_TOKEN, timeoutMs: 6_000 });
  return shop.signUp();
}

const pay = (shopper, key, changes) =>
  shopper.post('/payments/card', { ...TEST_CARD, amountAed: '50', ...changes }, key);
const newOrder = async (shopper) => buy(shopper, [[await shop.addProduct('200.00')]]);
const atBank = ({ paymentRef }) => bank.payments.get(paymentRef);
const lastAsked = () => ({ paymentRef: bank.requests.at(-1).paymentId });
const failing = async () => (await shop.staff.get('/staff/card-actions')).items;

function retryLater() {
  shop.clock.advanceWallTime(10 * MINUTE_MS);
  return runCardActions(shop);
}

/** Keeps the acquirer's next `step` waiting, until the returned function is called. */
function holdUp(step) {
  let proceed;
  const gate = new Promise((resolve) => (proceed = () => resolve('fine')));
  bank.mood = (asked) => (asked === step ? gate : 'fine');
  return proceed;
}

test('one key at the same moment makes one hold', async () => {
  const shopper = await newShopper();
  const before = bank.payments.size;
  const replies = await Promise.all(Array.from({ length: 8 }, () => pay(shopper, 'same')));
  assert.equal(new Set(replies.map(({ paymentRef }) => paymentRef)).size, 1);
  assert.equal(bank.payments.size, before + 1);
  await assert.rejects(pay(shopper, 'same', { amountAed: '51' }), {
    code: 'idempotency_key_reused',
  });
});

test('after no answer, the same key asks about the same payment', async () => {
  const shopper = await newShopper();
  bank.mood = () => 'down';
  await assert.rejects(pay(shopper, 'key'), { status: 503, code: 'card_unavailable' });
  const first = lastAsked();
  bank.mood = () => 'fine';
  assert.deepEqual(await pay(shopper, 'key'), first);
});

test('a decline or no answer does not use up the key, and the unanswered attempt is released', async () => {
  const shopper = await newShopper();
  await assert.rejects(pay(shopper, 'key', { number: TEST_CARDS.declined }), { status: 402 });
  bank.mood = () => 'down';
  await assert.rejects(pay(shopper, 'key'), { status: 503 });
  const unanswered = lastAsked();
  bank.mood = () => 'fine';
  const second = await pay(shopper, 'key', { amountAed: '70' });
  await runCardActions(shop);
  assert.deepEqual([atBank(unanswered).state, atBank(second).state], ['released', 'held']);
});

test('an approval that lands after its release is not handed to the shopper', async () => {
  const shopper = await newShopper();
  const asked = bank.requests.length;
  const proceed = holdUp('authorise');
  const paying = pay(shopper, 'key');
  await until('the acquirer is asked', () => bank.requests.length > asked);
  const attempt = lastAsked();
  shop.clock.advance(15 * MINUTE_MS);
  await releaseAbandoned(shop);
  proceed();
  await assert.rejects(paying, { code: 'payment_unusable' });
  await runCardActions(shop);
  assert.equal(atBank(attempt).state, 'released');
});

test('a slow capture does not hold the reply, and a cancellation meanwhile leaves no charge', async () => {
  const order = await newOrder(await newShopper());
  const proceed = holdUp('capture');
  await advance(shop.staff, 'orders', order, 'paid');
  await assert.rejects(advance(shop.staff, 'orders', order, 'shipped'), {
    code: 'capture_pending',
  });
  await advance(shop.staff, 'orders', order, 'cancelled');
  proceed();
  await retryLater();
  assert.deepEqual([atBank(order).state, atBank(order).charged], ['released', '0.00']);
  assert.deepEqual(await failing(), []);
});

test('actions that keep failing hold up no other, and staff see and retry them', async () => {
  const shopper = await newShopper();
  const orders = [];
  while (orders.length < 6) orders.push(await newOrder(shopper));
  bank.mood = () => 'refusing';
  for (const order of orders) await advance(shop.staff, 'orders', order, 'paid');

  const lucky = orders.pop();
  bank.mood = () => 'fine';
  const { capture } = shop.gateways.acquirer;
  shop.gateways.acquirer.capture = (action) =>
    action.paymentId === lucky.paymentRef ? capture(action) : Promise.reject(new Error('No.'));
  await retryLater();
  assert.equal(atBank(lucky).state, 'captured');
  const stuck = await failing();
  assert.deepEqual(
    stuck.map((action) => [action.orderNumber, action.kind, action.attempts, action.lastError]),
    orders.toReversed().map(({ number }) => [number, 'capture', 2, 'No.']),
  );

  shop.gateways.acquirer.capture = capture;
  for (const { id } of stuck) await shop.staff.post(`/staff/card-actions/${id}/retry`);
  await until('the retries are done', async () => (await failing()).length === 0);
  assert.deepEqual(
    orders.map((order) => atBank(order).charged),
    orders.map(({ total }) => total),
  );
});

test('a refund whose process died before recording it is paid once', async () => {
  const order = await newOrder(await newShopper());
  await advance(shop.staff, 'orders', order, 'paid');
  await until('it is captured', () => atBank(order).state === 'captured');
  const { refund } = shop.gateways.acquirer;
  shop.gateways.acquirer.refund = (action) => refund(action).then(() => new Promise(() => {}));
  await advance(shop.staff, 'orders', order, 'cancelled');
  shop.gateways.acquirer.refund = refund;

  const refunds = () => bank.requests.filter(({ step }) => step === 'refund');
  await runCardActions(shop);
  assert.equal(refunds().length, 1, 'The lease keeps other processes off.');
  await retryLater();
  assert.deepEqual(
    refunds().map(({ key }) => key),
    Array(2).fill(refunds()[0].key),
  );
  assert.equal(atBank(order).charged, '0.00');
});

test('card attempts are limited, even at once, but orders do not count', async () => {
  const shopper = await newShopper();
  await shopper.post(`/orders/${(await newOrder(shopper)).id}/cancel`);
  const attempts = await Promise.allSettled(
    Array.from({ length: UNUSED_ATTEMPTS_PER_HOUR + 3 }, () => pay(shopper)),
  );
  const refusals = attempts.flatMap(({ reason }) => reason?.code ?? []);
  assert.deepEqual(refusals, Array(3).fill('too_many_cards'));
  shop.clock.advance(HOUR_MS);
  assert.ok((await pay(shopper)).paymentRef);
});
