// Walks the server's own route table. A new route fails here until testing/access/ lists it.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { sql } from 'kysely';
import { newId } from './db/helpers.js';
import { prepareOrder } from './demo/driver.js';
import { accessOf } from './http/access.js';
import { importFolder } from './testing/import-folder.js';
import { busyShopper } from './testing/records.js';
import { routeTable } from './testing/route-table.js';
import { openTestShop } from './testing/shop.js';
import { uploadPhoto } from './testing/uploads.js';

const shop = await openTestShop();
const { app, routes } = await routeTable(shop);
after(() => app.close().then(shop.close));
const product = await shop.addProduct('40.00');

// Each file in testing/access/ lists an area's routes in up to three groups:
// - open: the routes that answer a guest.
// - namingARecord: requests that name the owner's record, as (owner, caller) => [id in the path, body].
// - onTheCaller: a valid request for each route that can only act on the caller's own records.
const areas = (await importFolder(new URL('testing/access/', import.meta.url))).map((routesOf) =>
  routesOf({ product }),
);
const PUBLIC_ROUTES = areas.flatMap(({ open = [] }) => open).sort();
const NAMING_A_RECORD = Object.assign({}, ...areas.map((area) => area.namingARecord));
// The requests that end the caller's session go last.
const endsSession = ([name]) => ['DELETE /me', 'POST /auth/sign-out'].indexOf(name);
const ON_THE_CALLER = Object.fromEntries(
  areas
    .flatMap(({ onTheCaller = {} }) => Object.entries(onTheCaller))
    .sort((one, other) => endsSession(one) - endsSession(other)),
);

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
