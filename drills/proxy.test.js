import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request } from 'node:https';
import { json } from 'node:stream/consumers';
import { test } from 'node:test';
import { apiClient } from '../server/demo/driver.js';
import { cashback } from '../server/testing/command.js';
import { upload, useSite } from './harness/site.js';

const site = useSite({ CODES_PER_ADDRESS: '3' }, { behindNginx: true, ipLimit: true });

/** Sends over TLS from one of this machine's own loopback addresses. */
const from =
  (localAddress) =>
  async ({ method, url: path, body, headers }) => {
    const sent = request({
      host: '127.0.0.1',
      port: site.nginx.tlsPort,
      ca: site.nginx.certificate,
      localAddress,
      method,
      path,
      headers: { 'content-type': 'application/json', 'x-forwarded-for': '127.0.0.99', ...headers },
    }).end(JSON.stringify(body));
    const [reply] = await once(sent, 'response');
    return { status: reply.statusCode, body: await json(reply) };
  };

test('each shopper has her own allowance of codes, whatever address she claims', async () => {
  let phones = 0;
  const ask = async (address) => {
    const body = { phone: `+97156000000${phones++}` };
    return (await apiClient(from(address)).send('POST', '/auth/otp/request', body)).status;
  };
  const statuses = [];
  for (const last of [2, 2, 2, 2, 3]) statuses.push(await ask(`127.0.0.${last}`));
  assert.deepEqual(statuses, [200, 200, 200, 429, 200]);
});

test('an import of several megabytes passes the proxy', async () => {
  const row = (_, at) => `BIG-${at},Sports,Racket ${at},${'Light and strong. '.repeat(100)},40`;
  const sheet = ['sku,category,title_en,desc_en,price_aed', ...Array.from({ length: 1_200 }, row)];
  const url = `${site.nextOrigin()}/staff/products/import`;
  const reply = await upload(url, site.staff.token, sheet.join('\n'));
  assert.equal((await reply.json()).created, 1_200);
});

test('`serve` does not start until it is told whether there is a proxy', async () => {
  const { status, output } = await cashback(['serve'], { env: { ...site.env, TRUST_PROXY: '' } });
  assert.equal(status, 1);
  assert.match(output, /Set TRUST_PROXY: .*none/);
});
