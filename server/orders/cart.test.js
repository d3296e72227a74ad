import assert from 'node:assert/strict';
import { test } from 'node:test';
import { dubaiDay } from '../../rules/time.js';
import { TEST_ADDRESS, advance, buy, deliver, prepareOrder } from '../demo/driver.js';
import { assertBooksAgree } from '../testing/books.js';
import { useTestShop } from '../testing/shop.js';

const shop = useTestShop();
const COD = { payMethod: 'cod' };

const put = (shopper, { id }, qty) => shopper.put(`/cart/items/${id}`, { qty });
const add = (shopper, lines, key) =>
  shopper.post(
    '/cart/items',
    { items: lines.map(([{ id }, qty]) => ({ productId: id, qty })) },
    key,
  );
const qtys = async (shopper) => (await shopper.get('/cart')).items.map(({ qty }) => qty);
const sellOne = async (product) => buy(await shop.signUp(), [[product]]);

/** The body that orders the cart as it is now, with its quote. */
async function asShown(shopper, choice = {}) {
  const { total, points, quoteId } = await shopper.get(`/cart?${new URLSearchParams(choice)}`);
  const body = await prepareOrder(shopper, [], COD);
  return { ...body, ...choice, expectedTotal: total, expectedPoints: points, quoteId };
}

test('adding builds on what another device set, and acts once for a key', async () => {
  const [shopper, product] = [await shop.signUp(), await shop.addProduct('20')];
  await put(shopper, product, 4);
  await add(shopper, [[product, 1]], 'key');
  await add(shopper, [[product, 1]], 'key');
  assert.deepEqual(await qtys(shopper), [5]);
});

test('adding says what went in, and refuses when nothing can', async () => {
  const shopper = await shop.signUp();
  const [plenty, scarce, gone, hidden] = await Promise.all(
    [{}, { stock: 2 }, { stock: 0 }, { active: false }].map((fields) =>
      shop.addProduct('20', fields),
    ),
  );
  await put(shopper, plenty, 8);
  const { items } = await add(shopper, [
    [plenty, 3],
    [scarce, 3],
    [gone, 1],
    [hidden, 1],
  ]);
  assert.deepEqual(
    items.map(({ added }) => added),
    [2, 2, 0, 0],
  );
  assert.deepEqual(await qtys(shopper), [10, 2]);
  await assert.rejects(add(shopper, [[gone, 1]]), { status: 409, code: 'sold_out' });
  await assert.rejects(add(shopper, [[scarce, 1]]), { status: 409, code: 'cart_has_all' });
});

test('a line that cannot be bought counts in no total, and is left out only once it was shown so', async () => {
  const shopper = await shop.signUp();
  const [kettle, television] = [
    await shop.addProduct('200'),
    await shop.addProduct('2500', { stock: 1 }),
  ];
  await put(shopper, kettle, 1);
  await put(shopper, television, 1);
  await sellOne(television);
  const { subtotal, total, points, items } = await shopper.get('/cart');
  assert.deepEqual([subtotal, total, points, items.length], ['200.00', '150.00', 225, 2]);

  const { quoteId, ...unseen } = await asShown(shopper);
  await assert.rejects(shopper.post('/orders', unseen), { code: 'out_of_stock' });
  await put(shopper, television, 1);
  const order = await shopper.post('/orders', { ...unseen, quoteId });
  assert.deepEqual(
    order.items.map(({ productId }) => productId),
    [kettle.id],
  );
  assert.deepEqual(await qtys(shopper), []);
});

test('with 2 of 3 left, the line is removed and the 2 are named', async () => {
  const [shopper, product] = [await shop.signUp(), await shop.addProduct('60', { stock: 3 })];
  await put(shopper, product, 3);
  const body = await asShown(shopper);
  await sellOne(product);
  const { body: reply } = await shopper.send('POST', '/orders', body);
  assert.deepEqual(
    reply.error.details.items.map(({ qty, stock }) => [qty, stock]),
    [[3, 2]],
  );
  assert.deepEqual(await qtys(shopper), []);
});

test('a cart swapped for another of the same total is not ordered', async () => {
  const shopper = await shop.signUp();
  const [seen, other] = [await shop.addProduct('80'), await shop.addProduct('80')];
  await put(shopper, seen, 1);
  const body = await asShown(shopper);
  await put(shopper, seen, 0);
  await put(shopper, other, 1);
  await assert.rejects(shopper.post('/orders', body), { status: 409, code: 'cart_changed' });
});

test('points pay what the wallet does not, in the fewest hundreds, and only for a placed order', async () => {
  const shopper = await shop.signUp();
  await shopper.post('/wallet/convert', { points: 1_000 });
  const product = await shop.addProduct('30.10');
  await put(shopper, product, 1);
  const { withWallet, withPoints } = await shopper.get('/cart');
  assert.deepEqual(
    [withWallet.total, withPoints.total, withPoints.pointsUsed],
    ['22.57', '0.00', 2_300],
  );

  const body = { ...(await asShown(shopper, { usePoints: true })), payMethod: 'wallet' };
  await shop.staff.patch(`/staff/products/${product.id}`, { priceAed: '40' });
  await assert.rejects(shopper.post('/orders', body), { code: 'cart_changed' });
  assert.equal((await shopper.get('/rewards')).clearedPoints, 4_300);

  await shop.staff.patch(`/staff/products/${product.id}`, { priceAed: '30.10' });
  assert.equal((await shopper.post('/orders', body)).walletUsed, '32.57');
  assert.equal((await shopper.get('/rewards')).clearedPoints, 2_000);
  assert.equal((await shopper.get('/wallet')).balanceAed, '0.43');
});

test("a Scout's 300 points take 3.00 off, and the rest earns", async () => {
  const shopper = await shop.signUp({ afterLaunch: true });
  await put(shopper, await shop.addProduct('200'), 1);
  const order = await shopper.post('/orders', await asShown(shopper, { usePoints: true }));
  assert.deepEqual([order.walletUsed, order.total, order.points], ['3.00', '147.00', 147]);
});

test('an order keeps its SKUs, the prices elsewhere of that day, and the fee that it saved', async () => {
  const checkedAt = dubaiDay(shop.clock.now());
  const product = await shop.addProduct('200', {
    sku: 'KETTLE-1',
    referencePrices: [{ sourceName: 'Souq Al Noor', priceAed: '240', checkedAt }],
  });
  const { id } = await buy(await shop.signUp(), [[product]]);
  const stored = await shop.db
    .selectFrom('orders')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  const [{ sku, referencePriceAed }] = stored.items;
  assert.deepEqual(
    [sku, referencePriceAed, stored.waivedDeliveryAed],
    ['KETTLE-1', '240.00', '10.00'],
  );
});

test('at most five cash orders are open at once', async () => {
  const [shopper, lines] = [await shop.signUp(), [[await shop.addProduct('60')]]];
  const orders = [];
  while (orders.length < 5) orders.push(await buy(shopper, lines, COD));
  await assert.rejects(buy(shopper, lines, COD), { status: 422, code: 'cash_orders_open' });
  await buy(shopper, lines);
  await deliver(shop.staff, orders[0]);
  assert.equal((await buy(shopper, lines, COD)).status, 'placed');
});

test('two refused parcels in a row turn cash off, until staff turn it on', async () => {
  const [shopper, lines] = [await shop.signUp(), [[await shop.addProduct('60')]]];
  const send = async (...steps) =>
    advance(shop.staff, 'orders', await buy(shopper, lines, COD), ...steps);
  await send('shipped', 'cancelled');
  await send('shipped', 'delivered');
  await send('shipped', 'cancelled');
  await send('cancelled');
  const onItsWay = await send('shipped');
  await send('shipped', 'cancelled');
  await advance(shop.staff, 'orders', onItsWay, 'delivered');
  await assert.rejects(buy(shopper, lines, COD), { status: 422, code: 'cash_off' });
  await shop.staff.post(`/staff/shoppers/${shopper.user.id}/cash`);
  assert.equal((await buy(shopper, lines, COD)).status, 'placed');
});

test('a suspended shopper can neither order nor have a card held', async () => {
  const [shopper, lines] = [await shop.signUp(), [[await shop.addProduct('60')]]];
  await shop.staff.post(`/staff/shoppers/${shopper.user.id}/suspension`, {
    reason: 'Under review',
  });
  for (const payMethod of ['cod', 'card'])
    await assert.rejects(buy(shopper, lines, { payMethod }), { code: 'account_suspended' });
  const attempts = shop.db
    .selectFrom('cardPayments')
    .selectAll()
    .where('userId', '=', shopper.user.id);
  assert.deepEqual(await attempts.execute(), []);
});

test('an address takes a landline, and an edit changes only its fields', async () => {
  const shopper = await shop.signUp();
  const save = (phone) => shopper.post('/addresses', { ...TEST_ADDRESS, phone });
  for (const typed of ['04 123 4567', '+971 (0)4-1234567', '٠٤١٢٣٤٥٦٧'])
    assert.equal((await save(typed)).phone, '+97141234567');
  await assert.rejects(save('04 123 456'), { code: 'delivery_phone_invalid' });

  const { id, street } = await save('050 123 4567');
  const edit = (changes) => shopper.patch(`/addresses/${id}`, changes);
  await edit({ street: 'Elsewhere' });
  assert.equal((await edit({ area: 'Jumeirah' })).street, 'Elsewhere');
  await assert.rejects(edit({ street: 'Third', seen: { street } }), { code: 'edit_conflict' });
});

test('the books agree after all of these', () => assertBooksAgree(shop.db));
