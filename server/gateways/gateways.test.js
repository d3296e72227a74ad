import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { after, beforeEach, test } from 'node:test';
import { TEST_CARD } from '../demo/driver.js';
import { TEST_CARDS } from '../demo/stand-ins.js';
import { PEER_TOKEN, acquirerPeer, smsPeer, smtpPeer } from '../testing/peers.js';
import { httpAcquirer } from './acquirer.js';
import { smtpEmail } from './email.js';
import { httpSms } from './sms.js';

const [bank, carrier, mail] = await Promise.all([acquirerPeer(), smsPeer(), smtpPeer()]);
after(() => [bank, carrier, mail].forEach((peer) => peer.close()));
beforeEach(() => Object.assign(bank, { requests: [], mood: () => 'fine' }));

const settings = ({ url }, timeoutMs = 5_000) => ({ url, token: PEER_TOKEN, timeoutMs });
const acquirer = httpAcquirer(settings(bank));
const APPROVED = { status: 'approved', partialCapture: true };
const payment = (paymentId, card = TEST_CARD) => ({ paymentId, amountAed: '80.00', card });

test('a card is authorised, captured and partly refunded, or declined', async () => {
  assert.deepEqual(await acquirer.authorise(payment('a')), APPROVED);
  await acquirer.capture({ actionId: 'a1', paymentId: 'a', amountAed: '80.00' });
  await acquirer.refund({ actionId: 'a2', paymentId: 'a', amountAed: '30.50' });
  assert.equal(bank.payments.get('a').charged, '49.50');
  const poor = { ...TEST_CARD, number: TEST_CARDS.declined };
  assert.deepEqual(await acquirer.authorise(payment('b', poor)), { status: 'declined' });
});

test('a failure that may pass is tried once more, under the same key', async () => {
  bank.mood = () => (bank.requests.length === 1 ? 'down' : 'fine');
  assert.deepEqual(await acquirer.authorise(payment('c')), APPROVED);
  assert.deepEqual(
    bank.requests.map(({ key }) => key),
    ['c', 'c'],
  );
});

test('silence ends in a timeout', async () => {
  bank.mood = () => 'silent';
  await assert.rejects(httpAcquirer(settings(bank, 100)).authorise(payment('d')), {
    message: 'The acquirer did not answer in 100 ms.',
  });
});

test('a refusal is neither retried nor quoted', async () => {
  bank.mood = () => 'refusing';
  await assert.rejects(acquirer.authorise(payment('e')), {
    message: 'The acquirer answered HTTP 422.',
  });
  assert.equal(bank.requests.length, 1);
});

test("another request's answer, a page and a redirect approve nothing", async (t) => {
  const replies = [
    (response) => response.end('{"id":"other","status":"approved"}'),
    (response) => response.end('<html>Welcome</html>'),
    (response) => response.writeHead(307, { location: `${bank.url}/authorise` }).end(),
  ];
  const server = createServer((_request, response) => replies.shift()(response));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  t.after(() => server.close().closeAllConnections());
  const confused = httpAcquirer(settings({ url: `http://127.0.0.1:${server.address().port}` }));
  for (const problem of [/did not confirm/, /did not confirm/, /HTTP 307/])
    await assert.rejects(confused.authorise(payment('f')), problem);
  assert.deepEqual(bank.requests, []);
});

test("a code goes as one SMS in the shopper's language, also after a retry", async () => {
  const sms = httpSms(settings(carrier));
  carrier.mood = () => (carrier.requests.length === 1 ? 'down' : 'fine');
  for (const locale of ['en', 'ar'])
    await sms.sendCode({ id: locale, to: '+971501234567', code: '048213', locale });
  const [english, arabic, ...more] = carrier.sentTo('+971501234567').map(({ text }) => text);
  assert.match(english, /^048213 is your/);
  assert.match(arabic, /^رمز.*048213/);
  assert.ok(arabic.length <= 70);
  assert.deepEqual(more, []);
});

test('a code goes by email, and a failure does not repeat the address', async () => {
  const email = smtpEmail({ ...settings(mail), from: 'Shop <codes@example.com>' });
  await email.sendCode({ to: 'noor@example.com', code: '048213', locale: 'ar' });
  assert.equal(mail.messages[0].to, 'noor@example.com');
  assert.match(mail.messages[0].text, /^رمز.*048213/);
  await assert.rejects(email.sendCode({ to: 'refused@example.com', code: '1', locale: 'en' }), {
    message: 'The mail server took no message (550).',
  });
});
