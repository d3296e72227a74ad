import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { globalAgent } from 'node:https';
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

test('a challenge page that is not on HTTPS, or an answer of the wrong step, confirms nothing', async (t) => {
  const answers = [
    { status: 'challenge' },
    { status: 'challenge', challengeUrl: 'http://bank.example/3ds' },
    { status: 'challenge', challengeUrl: 'mailto:bank@example.com' },
    { status: 'done' },
  ];
  const server = createServer((_request, response) =>
    response.end(JSON.stringify({ id: 'g', ...answers.shift() })),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  t.after(() => server.close().closeAllConnections());
  const confused = httpAcquirer(settings({ url: `http://127.0.0.1:${server.address().port}` }));
  while (answers.length > 0)
    await assert.rejects(confused.authorise(payment('g')), /did not confirm/);
});

/** A new key and its self-signed certificate, in one PEM text. Null without OpenSSL. */
function selfSigned() {
  const request = 'req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -keyout - -days 1';
  const names = ['-subj', '/CN=peer', '-addext', 'subjectAltName=IP:127.0.0.1'];
  const { status, stdout } = spawnSync('openssl', [...request.split(' '), ...names], {
    encoding: 'utf8',
  });
  return status === 0 ? stdout : null;
}

const pem = selfSigned();

test(
  'over TLS, every answer arrives, and only from a trusted peer',
  { skip: !pem && 'needs openssl' },
  async (t) => {
    const tls = { key: pem, cert: pem };
    const [secureBank, secureCarrier] = await Promise.all([
      acquirerPeer({ tls }),
      smsPeer({ tls }),
    ]);
    t.after(() => [secureBank, secureCarrier].forEach((peer) => peer.close()));
    const secure = httpAcquirer(settings(secureBank));
    const sendCode = () =>
      httpSms(settings(secureCarrier)).sendCode({
        id: 's',
        to: '+971501234567',
        code: '048213',
        locale: 'en',
      });
    await assert.rejects(secure.authorise(payment('untrusted')), /SELF_SIGNED/);
    await assert.rejects(sendCode(), /SELF_SIGNED/);
    assert.deepEqual([...secureBank.requests, ...secureCarrier.requests], []);

    globalAgent.options.ca = pem;
    t.after(() => delete globalAgent.options.ca);
    await sendCode();
    assert.equal(secureCarrier.codeFor('+971501234567'), '048213');

    const authorise = async (paymentId, kind) =>
      (await secure.authorise(payment(paymentId, { ...TEST_CARD, number: TEST_CARDS[kind] })))
        .status;
    const result = async (paymentId) =>
      (await secure.result({ paymentId, amountAed: '80.00' })).status;
    const act = (kind, paymentId) =>
      secure[kind]({ actionId: `${kind} ${paymentId}`, paymentId, amountAed: '80.00' });

    assert.equal(await authorise('poor', 'declined'), 'declined');
    for (const [paymentId, passed, outcome] of [
      ['passed', true, 'approved'],
      ['failed', false, 'declined'],
    ]) {
      assert.equal(await authorise(paymentId, 'challenged'), 'challenge');
      assert.equal(await result(paymentId), 'pending');
      secureBank.answerChallenge(paymentId, passed);
      assert.equal(await result(paymentId), outcome);
    }
    for (const kind of ['capture', 'refund', 'release']) {
      secureBank.isPending = () => true;
      assert.equal(await act(kind, 'passed'), 'pending');
      secureBank.isPending = () => false;
      assert.equal(await act(kind, 'passed'), 'done');
    }
    for (const kind of ['capture', 'refund']) {
      assert.equal(await authorise(kind, `${kind}Declined`), 'approved');
      assert.equal(await act(kind, kind), 'declined');
    }
  },
);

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
