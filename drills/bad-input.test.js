import assert from 'node:assert/strict';
import { test } from 'node:test';
import { askToReturn, buy, deliver, prepareOrder } from '../server/demo/driver.js';
import { picture } from '../server/testing/uploads.js';
import { chance } from './harness/chance.js';
import { inputMaker } from './harness/inputs.js';
import { upload, useSite } from './harness/site.js';

const SEED = Number(process.env.SEED ?? 1);
const ROUNDS = 3;
const REQUESTS_PER_ROUND = 20;
const ENDS_THE_SESSION = ['POST /auth/sign-out', 'DELETE /me'];

const SIGNS_ITS_TARGET_OUT = 'POST /staff/shoppers/{id}/phone';

const NEEDS_FRESH_ORDERS = ['POST /orders', 'POST /staff/orders/{id}/status'];

const site = useSite();
const dice = chance(SEED);

/** Real values, by the name of a field (orderId) or of a collection in a path (/orders). */
const real = new Map();
const remember = (name, value) => real.set(name, [value, ...(real.get(name) ?? [])].slice(0, 6));
const ALIASES = {
  parentId: 'categoryId',
  '/categories': 'categoryId',
  categories: 'categoryId',
  '/shoppers': 'userId',
  imageId: '/media',
  photoId: '/media',
};

function known(name) {
  const single = name.replace(/Ids$/, 'Id');
  const values = real.get(ALIASES[single] ?? single) ?? real.get(single.replace(/(.+)Id$/, '/$1s'));
  return values && dice.pick(values);
}

/** The last fixed part of a path before its id: /orders in /staff/orders/{id}/status. */
const collectionOf = (path) => `/${path.split('/{')[0].split('/').at(-1)}`;

function learnFrom(path, body) {
  const last = path.split('/').at(-1);
  for (const record of body.nextCursor === undefined ? [body] : body.items)
    if (record?.id && !last.startsWith('{')) remember(`/${last}`, record.id);
  if (body.nextCursor) remember('cursor', body.nextCursor);
}

/** Gives the shopper orders at each stage, a return, a full cart and a card hold. */
async function stockUp(shopper, photo) {
  // Earlier requests may have suspended the shopper, or used up her card attempts or her grants.
  await site.staff.send('DELETE', `/staff/shoppers/${shopper.user.id}/suspension`);
  await site.query(
    "update card_payments set created_at = created_at - interval '1 hour' where order_id is null",
  );
  const product = await site.addProduct({ priceAed: '9000.00' });
  const delivered = await deliver(site.staff, await buy(shopper, [[product, 6]]));
  remember('/returns', (await askToReturn(shopper, delivered, [[product]])).id);
  for (const order of [delivered, await buy(shopper, [[product]])]) remember('/orders', order.id);
  const ready = await prepareOrder(shopper, [[product]]);
  for (const name of ['addressId', 'paymentRef', 'expectedTotal']) real.set(name, [ready[name]]);
  real.set('productId', [product.id]);
  real.set('categoryId', [product.categoryId]);
  real.set('orderId', [delivered.id]);
  const grants = `/staff/shoppers/${shopper.user.id}/grants`;
  const { body: grant } = await site.staff.send('POST', grants, { points: 50, reason: 'Drill' });
  if (grant.id) real.set('entryId', [grant.id]);
  const stored = await upload(`${site.nextOrigin()}/media`, shopper.token, photo);
  remember('/media', (await stored.json()).id);
}

/** Makes the shopper a Queen, and leaves a card action failing. */
async function reachTheRarerRoutes(shopper) {
  const tiers = { guard: { fromPoints: 1_000 }, queen: { fromPoints: 2_000 } };
  await site.staff.post('/staff/terms', { tiers });
  site.acquirer.mood = (step) => (step === 'release' ? 'refusing' : 'fine');
  const order = await buy(shopper, [[await site.addProduct()]]);
  await shopper.post(`/orders/${order.id}/cancel`);
}

let codesSent = 0;

/** Has a live code sent to a new number or address, for the routes that take one. */
async function sendLiveCode({ path }) {
  const serial = String(++codesSent).padStart(7, '0');
  const [phone, email] = [`+97158${serial}`, `shopper${serial}@example.com`];
  const byEmail = path.endsWith('email');
  await site.staff.post(byEmail ? '/auth/email' : '/auth/otp/request', { phone, email });
  const { text } = (byEmail ? site.smtp.messages : site.sms.sentTo(phone)).at(-1);
  real.set('phone', [phone]).set('email', [email]).set('code', text.match(/\d{6}/));
}

const takesCode = ({ operation }) =>
  operation.requestBody?.content['application/json']?.schema.properties?.code;

function fileForm(make, files) {
  const whole = dice.pick(files);
  const bytes = dice.pick([
    whole,
    whole.subarray(0, dice.below(whole.length)),
    Buffer.concat([whole, Buffer.from(JSON.stringify(make.bad()))]),
    Buffer.from(whole).fill(dice.below(256), whole.length - 1 - dice.below(20), whole.length - 1),
    Buffer.alloc(0),
  ]);
  const form = new FormData();
  form.append(dice.percent(90) ? 'file' : 'other', dice.percent(90) ? new Blob([bytes]) : 'text');
  return form;
}

function requestFor({ method, path, operation }, make, files) {
  const badPercent = dice.pick([0, 10, 25, 50]);
  const url = path.replace(/\{(\w+)\}/g, (_part, name) => {
    const id = known(name === 'id' ? collectionOf(path) : name) ?? known('/orders');
    return make.inUrl(dice.percent(15) ? make.bad() : id);
  });
  const request = {
    url: `${url}?${make.query(operation.parameters ?? [], badPercent)}`,
    headers: {},
  };
  if (method === 'GET') return request;
  if (dice.percent(30)) request.headers['idempotency-key'] = make.inUrl(make.bad()).slice(0, 4_000);
  if (/multipart/.test(operation.summary) && dice.percent(80))
    return { ...request, body: fileForm(make, files) };
  const schema = operation.requestBody?.content['application/json']?.schema;
  request.headers['content-type'] = dice.percent(93)
    ? 'application/json'
    : dice.pick(['text/plain', 'multipart/form-data', 'multipart/form-data; boundary=x', ';']);
  return { ...request, body: make.json(schema, badPercent) };
}

test('generated bad input to every route gives no server error', async (t) => {
  const { paths } = await (await fetch(`${site.nextOrigin()}/docs/json`)).json();
  const routes = Object.entries(paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([verb, operation]) => {
      const method = verb.toUpperCase();
      return { name: `${method} ${path}`, method, path, operation };
    }),
  );
  const shopper = await site.signIn();
  const photo = await picture().jpeg().toBuffer();
  const sheet = 'sku,category,title_en,price_aed,stock\nK1,Kids,Kite,"12.50",3\nK2,Kids,Top,9,1\n';
  const make = inputMaker(dice, SEED, known);
  await reachTheRarerRoutes(shopper);

  async function tokenFor({ name, path }) {
    if (ENDS_THE_SESSION.includes(name)) return (await site.signIn()).token;
    const [usual, other] = path.startsWith('/staff/')
      ? [site.staff, shopper]
      : [shopper, site.staff];
    return dice.pick([...Array(17).fill(usual), other, other, { token: 'unknown' }]).token;
  }

  const failures = [];
  const succeeded = new Set();
  for (let round = 0; round < ROUNDS; round++) {
    await stockUp(shopper, photo);
    for (const route of routes) {
      if (NEEDS_FRESH_ORDERS.includes(route.name)) await stockUp(shopper, photo);
      const target = route.name === SIGNS_ITS_TARGET_OUT ? await site.signIn() : shopper;
      real.set('userId', [target.user.id]);
      for (let sent = 0; sent < REQUESTS_PER_ROUND; sent++) {
        if (takesCode(route) && sent % 4 === 0) await sendLiveCode(route);
        const { url, headers, body } = requestFor(route, make, [photo, Buffer.from(sheet)]);
        const reply = await fetch(site.nextOrigin() + url, {
          method: route.method,
          headers: { ...headers, authorization: `Bearer ${await tokenFor(route)}` },
          body,
          signal: AbortSignal.timeout(15_000),
        });
        const text = await reply.text();
        const answer = /^application\/json/.test(reply.headers.get('content-type'))
          ? JSON.parse(text)
          : {};
        if (reply.ok) {
          succeeded.add(route.name);
          learnFrom(route.path, answer);
        } else if (reply.status >= 500 || !answer.error?.code) {
          failures.push(
            `${reply.status} ${route.method} ${url.slice(0, 300)} ${String(body).slice(0, 600)}`,
          );
        }
      }
    }
  }

  const log = site.servers
    .flatMap((server) => server.output().match(/^\{"level":50.{0,600}/gm))
    .join('\n');
  assert.equal(failures.length, 0, `${failures.slice(0, 20).join('\n')}\n${log.slice(0, 8_000)}`);
  assert.ok(succeeded.size > routes.length * 0.8, 'Too few requests got past the guards.');
  await site.audit();
  t.diagnostic(`${routes.length} routes, ${routes.length * ROUNDS * REQUESTS_PER_ROUND} requests`);
  const refused = routes.map(({ name }) => name).filter((name) => !succeeded.has(name));
  t.diagnostic(`Always refused: ${refused.join(', ')}`);
});
