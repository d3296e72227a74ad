import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TEST_CARD, advance, buy, prepareOrder } from '../demo/driver.js';
import { TEST_CARDS } from '../demo/stand-ins.js';
import { assertBooksAgree } from '../testing/books.js';
import { useTestShop } from '../testing/shop.js';

const shop = useTestShop();
const COD = { payMethod: 'cod' };
const inCart = async (shopper) =>
  (await shopper.get('/cart')).items.map(({ productId }) => productId);

test('a cart takes 1 to 10 of a product, and has no fee when empty', async () => {
  const shopper = await shop.signUp({ afterLaunch: true });
  const { id } = await shop.addProduct('20');
  const figures = async (qty) => {
    const cart = await shopper.put(`/cart/items/${id}`, { qty });
    return [cart.subtotal, cart.welcomeDiscount, cart.deliveryFee, cart.total, cart.points];
  };
  assert.deepEqual(await figures(4), ['80.00', '20.00', '10.00', '70.00', 60]);
  assert.deepEqual(await figures(5), ['100.00', '25.00', '0.00', '75.00', 75]);
  for (const qty of [11, -1, 1.5]) await assert.rejects(figures(qty), { status: 400 });
  assert.deepEqual(await figures(0), ['0.00', '0.00', '0.00', '0.00', 0]);
});

test('a shortage removes that item only, and places nothing', async () => {
  const shopper = await shop.signUp();
  const [plenty, last] = [await shop.addProduct('60'), await shop.addProduct('60', { stock: 1 })];
  const body = await prepareOrder(shopper, [[plenty], [last]]);
  await buy(await shop.signUp(), [[last]]);
  await assert.rejects(shopper.post('/orders', body), { status: 409, code: 'out_of_stock' });
  assert.deepEqual(await inCart(shopper), [plenty.id]);
  assert.equal((await shop.guest.get(`/products/${plenty.id}`)).stock, 1_000);
});

test('another total or fewer points place no order, and more points do', async () => {
  const shopper = await shop.signUp();
  const { id: categoryId } = await shop.addCategory();
  const product = await shop.addProduct('200', { categoryId });
  const runCampaign = () =>
    shop.staff.post('/staff/campaigns', {
      name: 'Flash hour',
      bonusMultiplier: 2,
      startsAt: shop.clock.now(),
      endsAt: '2099-01-01T00:00',
      categoryIds: [categoryId],
    });
  const campaign = await runCampaign();
  const body = await prepareOrder(shopper, [[product]]);
  await shop.staff.post(`/staff/campaigns/${campaign.id}/end`);
  const details = { total: '150.00', points: 225 };
  await assert.rejects(shopper.post('/orders', body), {
    status: 409,
    code: 'points_changed',
    details,
  });
  await assert.rejects(shopper.post('/orders', { ...body, expectedTotal: '149.99' }), {
    status: 409,
    code: 'total_changed',
    details,
  });
  await runCampaign();
  assert.equal((await shopper.post('/orders', { ...body, expectedPoints: 225 })).points, 450);
  assert.deepEqual(await inCart(shopper), []);
  await assert.rejects(shopper.post('/orders', body), { status: 422, code: 'cart_empty' });
});

test('cash is for totals up to exactly 2,000', async () => {
  const pay = async (price) => buy(await shop.signUp(), [[await shop.addProduct(price)]], COD);
  await assert.rejects(pay('2100.01'), { status: 422, code: 'cod_limit' });
  assert.equal((await pay('2100')).total, '2000.00');
});

test('the wallet must cover its order, is the only way to pay 0, and earns nothing', async () => {
  const shopper = await shop.signUp();
  const lines = [[await shop.addProduct('60')]];
  await shopper.post('/wallet/convert', { points: 4_400 });
  await assert.rejects(buy(shopper, lines, { payMethod: 'wallet' }), { code: 'wallet_too_low' });
  await shopper.post('/wallet/convert', { points: 100 });
  await assert.rejects(buy(shopper, lines, { ...COD, useWallet: true }), {
    code: 'wallet_covers_order',
  });
  const { walletUsed, total, points } = await buy(shopper, lines, { payMethod: 'wallet' });
  assert.deepEqual([walletUsed, total, points], ['45.00', '0.00', 0]);
  assert.deepEqual((await shopper.get('/points?type=order')).items, []);
});

test('a decline keeps the cart, and a paymentRef serves one order, shopper and amount', async () => {
  const [shopper, other] = [await shop.signUp(), await shop.signUp()];
  const product = await shop.addProduct('200');
  const body = await prepareOrder(shopper, [[product]]);
  const authorise = (payer, card) =>
    payer.post('/payments/card', { ...TEST_CARD, amountAed: '150', ...card });
  await assert.rejects(authorise(shopper, { number: TEST_CARDS.declined }), { status: 402 });
  assert.deepEqual(await inCart(shopper), [product.id]);
  const refusal = { code: 'payment_unusable' };
  for (const payment of [await authorise(other), await authorise(shopper, { amountAed: '149' })])
    await assert.rejects(shopper.post('/orders', { ...body, ...payment }), refusal);
  await shopper.post('/orders', body);
  const next = await prepareOrder(shopper, [[await shop.addProduct('150')]]);
  await assert.rejects(shopper.post('/orders', { ...next, paymentRef: body.paymentRef }), refusal);
});

test('no step is skipped, and the shopper cancels only while placed', async () => {
  const shopper = await shop.signUp();
  const order = await buy(shopper, [[await shop.addProduct('200')]]);
  await assert.rejects(advance(shop.staff, 'orders', order, 'shipped'), { status: 409 });
  await advance(shop.staff, 'orders', order, 'paid');
  await assert.rejects(shopper.post(`/orders/${order.id}/cancel`), { status: 409 });
  await advance(shop.staff, 'orders', order, 'shipped', 'cancelled');
  const { pointEntries } = await shopper.get(`/orders/${order.id}`);
  const actions = shop.db
    .selectFrom('cardActions')
    .select(['kind', 'amountAed'])
    .where('paymentId', '=', order.paymentRef);
  assert.deepEqual(await actions.orderBy('seq').execute(), [
    { kind: 'capture', amountAed: '150.00' },
    { kind: 'refund', amountAed: '150.00' },
  ]);
  assert.deepEqual(
    [pointEntries[0].status, (await shopper.get('/me')).firstOrderUsed],
    ['void', false],
  );
});

test('a key belongs to one shopper and route, and a failure does not use it up', async () => {
  const [shopper, other] = [await shop.signUp(), await shop.signUp()];
  const convert = (who, points) => who.post('/wallet/convert', { points }, 'any key');
  await assert.rejects(convert(shopper, 9_000), { status: 422, code: 'not_enough_points' });
  const first = await convert(shopper, 100);
  assert.deepEqual(await convert(shopper, 100), first);
  await assert.rejects(convert(shopper, 200), { status: 422, code: 'idempotency_key_reused' });
  assert.equal((await convert(other, 200)).balanceAed, '2.00');
  const body = await prepareOrder(shopper, [[await shop.addProduct('60')]], COD);
  const order = await shopper.post('/orders', body, 'any key');
  assert.deepEqual(await shopper.post('/orders', body, 'any key'), order);
  assert.equal((await shopper.get('/wallet')).balanceAed, '1.00');
});

test('the books agree after all of these', () => assertBooksAgree(shop.db));
