// Walks the server's own route table. A new route fails here until it is listed.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { sql } from 'kysely';
import { newId } from './db/helpers.js';
import { TEST_CARD, prepareOrder } from './demo/driver.js';
import { accessOf } from './http/access.js';
import { busyShopper } from './testing/records.js';
import { IBAN } from './testing/rewards.js';
import { routeTable } from './testing/route-table.js';
import { openTestShop } from './testing/shop.js';
import { uploadPhoto } from './testing/uploads.js';

const shop = await openTestShop();
const { app, routes } = await routeTable(shop);
after(() => app.close().then(shop.close));
const product = await shop.addProduct('40.00');

const PUBLIC_ROUTES = [
  'GET /brands',
  'GET /campaigns',
  'GET /categories',
  'GET /health',
  'GET /media/:id',
  'GET /products',
  'GET /products/:id',
  'GET /products/:id/reviews',
  'GET /ready',
  'GET /shop',
  'HEAD /health',
  'HEAD /ready',
  'POST /auth/email',
  'POST /auth/otp/request',
  'POST /auth/otp/verify',
];
const isPage = ({ method, url }) =>
  ['GET', 'HEAD'].includes(method) && /^\/($|(app|docs)(\/|$))/.test(url);
const isForStaff = ({ url }) => /^\/(staff|demo)\b/.test(url);
const isForShoppers = (route) =>
  !isPage(route) && !isForStaff(route) && !PUBLIC_ROUTES.includes(route.name);

const call = (token, { method, url }, id = newId(), body) =>
  app.inject({
    method,
    url: url.replace(/:\w+/g, id),
    body,
    headers: token ? { authorization: `Bearer ${token}` } : {},
  });

test('only the listed routes, the web app and the docs answer a guest', async () => {
  const open = [];
  for (const route of routes.filter((one) => !isPage(one))) {
    if (!(await call(null, route)).body.includes('"not_signed_in"')) open.push(route.name);
  }
  assert.deepEqual(open.sort(), PUBLIC_ROUTES);
});

test('every staff route refuses a guest and a shopper', async () => {
  const { token } = await shop.signUp();
  const staffRoutes = routes.filter(isForStaff);
  assert.deepEqual(
    staffRoutes,
    routes.filter((route) => accessOf(route) === 'staff'),
  );
  assert.ok(staffRoutes.some(({ url }) => url === '/demo/clock'));
  for (const route of staffRoutes) {
    assert.equal((await call(null, route)).statusCode, 401, route.name);
    const refusal = await call(token, route);
    assert.deepEqual(
      [refusal.statusCode, refusal.json().error.code],
      [403, 'staff_only'],
      route.name,
    );
  }
});

const units = { items: [{ productId: product.id, qty: 1 }], reason: 'Too small' };
const review = { productId: product.id, rating: 5 };
const message = { topic: 'other', text: 'Hello' };

// Requests that name the owner's record, as [id in the path, body]. `own` are the caller's records.
const NAMING_A_RECORD = {
  'GET /orders/:id': [({ placed }) => [placed.id]],
  'POST /orders/:id/cancel': [({ placed }) => [placed.id]],
  'POST /orders/:id/returns/estimate': [({ delivered }) => [delivered.id, units]],
  'POST /orders/:id/returns': [
    ({ delivered }) => [delivered.id, units],
    ({ loosePhotoId }, own) => [own.delivered.id, { ...units, photoIds: [loosePhotoId] }],
  ],
  'POST /orders': [
    ({ checkout }, own) => [null, { ...own.checkout, addressId: checkout.addressId }],
    ({ checkout }, own) => [null, { ...own.checkout, paymentRef: checkout.paymentRef }],
  ],
  'POST /reviews': [
    ({ delivered }) => [null, { ...review, orderId: delivered.id }],
    ({ loosePhotoId }, own) => [
      null,
      { ...review, orderId: own.delivered.id, photoIds: [loosePhotoId] },
    ],
  ],
  'GET /points/:entryId': [({ grant }) => [grant.id]],
  'PUT /addresses/:id': [({ address }) => [address.id, { ...address, street: 'Elsewhere' }]],
  'POST /addresses/:id/default': [({ address }) => [address.id]],
  'DELETE /addresses/:id': [({ address }) => [address.id]],
  'GET /tickets/:id': [({ ticket }) => [ticket.id]],
  'POST /tickets': [
    ({ placed }) => [null, { ...message, orderId: placed.id }],
    ({ loosePhotoId }) => [null, { ...message, photoId: loosePhotoId }],
  ],
  'POST /tickets/:id/messages': [
    ({ ticket }) => [ticket.id, message],
    ({ loosePhotoId }, own) => [own.ticket.id, { ...message, photoId: loosePhotoId }],
  ],
  'GET /media/:id': [({ photoId }) => [photoId]],
};

// Routes that can name no shopper's record, and act on the caller's own. Each has a valid request.
const ON_THE_CALLER = {
  'GET /me': [],
  'PATCH /me': [null, { name: 'Caller' }],
  'GET /me/deletion': [],
  'POST /me/phone': [null, { phone: '+971509999999', code: '123456' }],
  'POST /me/email': [null, { email: 'caller@example.com', code: '123456' }],
  'POST /me/referral': [null, { referralCode: 'NOBODY' }],
  'GET /addresses': [],
  'POST /addresses': [
    null,
    { emirate: 'ajman', area: 'A', street: 'B', building: 'C', phone: '0501234567' },
  ],
  'GET /cart': [],
  'PUT /cart/items/:productId': [product.id, { qty: 2 }],
  'POST /cart/check': [null, { payMethod: 'cod', expectedTotal: '1' }],
  'POST /payments/card': [null, { ...TEST_CARD, amountAed: '5' }],
  'POST /media': [],
  'GET /orders': [],
  'GET /reviews/due': [],
  'GET /rewards': [],
  'GET /rewards/outlook': [],
  'GET /rewards/tier-changes': [],
  'POST /rewards/follow': [],
  'DELETE /rewards/follow': [],
  'POST /rewards/seen': [null, { tier: 'guard' }],
  'GET /points': [],
  'GET /referrals': [],
  'GET /wallet': [],
  'POST /wallet/convert': [null, { points: 100 }],
  'GET /withdrawals': [],
  'POST /withdrawals': [null, { iban: IBAN, amountAed: '50' }],
  'GET /notifications': [],
  'POST /notifications/read': [null, { upToSeq: 1_000_000 }],
  'GET /tickets': [],
  'GET /seller-applications': [],
  'POST /seller-applications': [
    null,
    { company: 'A', licenceNo: 'CN123', categories: [product.categoryId], contact: '0501234567' },
  ],
  'DELETE /me': [],
  'POST /auth/sign-out': [],
};

async function shopperWithEverything() {
  const records = await busyShopper(shop, product, (shopper) => uploadPhoto(shop, shopper));
  const { shopper } = records;
  await shopper.post('/wallet/convert', { points: 100 });
  return {
    ...records,
    address: (await shopper.get('/addresses')).items[0],
    checkout: await prepareOrder(shopper, [[product]]),
    loosePhotoId: await uploadPhoto(shop, shopper),
  };
}

/** Every row of every table that belongs to a shopper. */
async function rowsOf({ shopper: { user } }) {
  const { rows: tables } = await sql`select table_name as name from information_schema.columns
    where table_schema = 'public' and column_name = 'user_id' order by 1`.execute(shop.db);
  const owned = await shop.db.selectFrom('users').selectAll().where('id', '=', user.id).execute();
  for (const { name } of tables) {
    const { rows } = await sql`select * from ${sql.table(name)} t
      where user_id = ${user.id} order by t::text`.execute(shop.db);
    owned.push(...rows);
  }
  return owned;
}

/** Makes a request as `caller`, and checks that it neither shows nor changes a row of `owner`. */
async function callBeside(owner, caller, route, request) {
  const before = await rowsOf(owner);
  const reply = await call(caller.shopper.token, route, ...request);
  const marks = [owner.shopper.user.phone, ...before.map(({ id }) => id).filter(Boolean)];
  assert.deepEqual(
    marks.filter((mark) => reply.body.includes(mark)),
    [],
    route.name,
  );
  assert.deepEqual(await rowsOf(owner), before, route.name);
  return reply;
}

const named = (name) => routes.find((route) => route.name === name);

test('every shopper route is tried below', () => {
  const tried = Object.keys({ ...NAMING_A_RECORD, ...ON_THE_CALLER });
  assert.deepEqual(
    routes
      .filter(isForShoppers)
      .map(({ name }) => name)
      .sort(),
    tried.filter((name) => !PUBLIC_ROUTES.includes(name)).sort(),
  );
  assert.deepEqual(
    Object.keys(ON_THE_CALLER).filter((name) => /:(?!productId)/.test(name)),
    [],
  );
});

test("a request that names another shopper's record is refused, and works for its owner", async () => {
  const caller = await shopperWithEverything();
  for (const [name, requests] of Object.entries(NAMING_A_RECORD)) {
    for (const request of requests) {
      const owner = await shopperWithEverything();
      const refusal = await callBeside(owner, caller, named(name), request(owner, caller));
      assert.match(
        refusal.json().error?.code ?? 'accepted',
        /^(not_found|photo_unknown|payment_unusable)$/,
        name,
      );
      const allowed = await call(owner.shopper.token, named(name), ...request(owner, owner));
      assert.equal(allowed.statusCode, 200, `${name}: ${allowed.body}`);
    }
  }
});

test("the other routes neither show nor change another shopper's records", async () => {
  const [owner, caller] = [await shopperWithEverything(), await shopperWithEverything()];
  for (const [name, request] of Object.entries(ON_THE_CALLER)) {
    const { statusCode, body } = await callBeside(owner, caller, named(name), request);
    assert.ok(name.startsWith('GET') ? statusCode === 200 : statusCode < 500, `${name}: ${body}`);
    assert.ok(!/"(not_signed_in|required|invalid)"/.test(body), `${name}: ${body}`);
  }
});
