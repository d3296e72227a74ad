// What a request meets before and after its route: limits, headers, compression and the log.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import { buildApp } from '../app.js';
import { privateLogger } from '../log.js';
import { useTestShop } from '../testing/shop.js';
import { MAX_BODY_BYTES, MAX_JSON_DEPTH } from './limits.js';

const shop = useTestShop();

async function appWith(t, config, extraRoutes) {
  const app = await buildApp({ ...shop, config: { ...shop.config, ...config } }, extraRoutes);
  t.after(() => app.close());
  return app;
}

const patchProfile = (body) =>
  shop.transport({
    method: 'PATCH',
    url: '/me',
    body,
    headers: { authorization: `Bearer ${shop.staff.token}`, 'content-type': 'application/json' },
  });

test('a body may be empty, but not too large, too deep or broken', async () => {
  const nested = (depth) => `${'{"a":'.repeat(depth)}1${'}'.repeat(depth)}`;
  const cases = [
    ['', 200],
    [nested(MAX_JSON_DEPTH), 200],
    [nested(MAX_JSON_DEPTH + 1), 400],
    ['['.repeat(40_000) + ']'.repeat(40_000), 400],
    ['{"name":', 400],
    ['{"__proto__":{"role":"staff"}}', 400],
    [' '.repeat(MAX_BODY_BYTES + 1), 413],
  ];
  for (const [body, status] of cases)
    assert.equal((await patchProfile(body)).status, status, body.slice(0, 40));
});

test('a body that its route never checks stays out of the staff log', async () => {
  const { id } = await shop.staff.post('/staff/campaigns', {
    name: 'Eid',
    bonusMultiplier: 2,
    startsAt: '2027-01-01T00:00',
    endsAt: '2027-02-01T00:00',
  });
  await shop.staff.post(`/staff/campaigns/${id}/end`, { note: '\0' });
  const logged = await shop.db.selectFrom('staffActions').select('detail').execute();
  assert.doesNotMatch(JSON.stringify(logged), /note/);
});

test('the rate is counted by address, which only a trusted proxy may report', async (t) => {
  const app = await appWith(t, { ipLimit: true, requestsPerMinute: 2, trustProxy: ['10.0.0.1'] });
  await app.listen({ host: '127.0.0.1', port: 0 });
  async function statuses(remoteAddress, clients) {
    const replies = [];
    for (const client of clients) {
      const headers = { 'x-forwarded-for': `192.0.2.${client}` };
      replies.push(await app.inject({ url: '/shop', remoteAddress, headers }));
    }
    assert.equal(replies.at(-1).json().error.code, 'too_many_requests');
    assert.ok(replies.at(-1).headers['retry-after'] > 0);
    return replies.map(({ statusCode }) => statusCode);
  }
  assert.deepEqual(await statuses('10.0.0.1', [1, 1, 2, 1]), [200, 200, 200, 429]);
  assert.deepEqual(await statuses('10.0.0.2', [3, 4, 5]), [200, 200, 429]);
});

test('a monitor can ask for the front page by HEAD', async () => {
  const { statusCode, headers } = await shop.app.inject({ method: 'HEAD', url: '/' });
  assert.deepEqual([statusCode, headers.location], [302, '/app/']);
});

test("a friend's link to the front page keeps its code", async () => {
  assert.equal((await shop.app.inject('/?ref=AB12')).headers.location, '/app/?ref=AB12');
});

test("replies cannot be framed or sniffed, and a shopper's are not cached", async () => {
  for (const url of ['/shop', '/nowhere', '/docs', '/app/']) {
    const { headers } = await shop.app.inject(url);
    assert.equal(headers['x-content-type-options'], 'nosniff');
    assert.match(headers['content-security-policy'], /frame-ancestors 'none'/);
    assert.doesNotMatch(headers['content-security-policy'], /upgrade-insecure|unsafe-eval/);
  }
  const headers = { authorization: `Bearer ${shop.staff.token}` };
  assert.equal(
    (await shop.app.inject({ url: '/me', headers })).headers['cache-control'],
    'no-store',
  );
});

test('no other origin may read replies, but the one that is configured', async (t) => {
  const allowed = async (app, origin) =>
    (await app.inject({ url: '/shop', headers: { origin } })).headers[
      'access-control-allow-origin'
    ];
  const developing = await appWith(t, { allowedOrigin: /^http:\/\/localhost:8081$/ });
  assert.equal(await allowed(shop.app, 'http://localhost:8081'), undefined);
  assert.equal(await allowed(developing, 'http://localhost:8081'), 'http://localhost:8081');
  assert.equal(await allowed(developing, 'https://example.com'), undefined);
});

test('a large reply is compressed and a small one is not', async () => {
  const get = (url) => shop.app.inject({ url, headers: { 'accept-encoding': 'gzip, br' } });
  assert.ok(
    JSON.parse(gunzipSync((await get('/docs/json')).rawPayload)).paths['/orders'].post.security,
  );
  assert.equal((await get('/health')).body, '{"status":"ok"}');
});

test("the log has the route and the place of a failure, and none of the shopper's words", async (t) => {
  const lines = [];
  const logger = privateLogger('info', { write: (line) => lines.push(JSON.parse(line)) });
  const failingRoute = (api) =>
    api.get('/fail/:word', { config: { access: 'public' } }, (request) => {
      const error = new TypeError(`Bad ${request.params.word}\n    at ${request.params.word}`);
      request.log.error(error);
      throw Object.assign(error, { detail: request.params.word });
    });
  const app = await appWith(t, { logger }, [failingRoute]);
  for (const url of ['/fail/layla?q=layla', '/layla', '/%zzlayla', '/app/layla.js'])
    await app.inject({ url, headers: { authorization: 'Bearer layla' } });

  assert.doesNotMatch(JSON.stringify(lines), /layla/);
  assert.match(lines.find(({ err }) => err).err.stack[0], /edge\.test\.js/);
  assert.equal(lines.find(({ status }) => status === 500).req.route, '/fail/:word');
});
