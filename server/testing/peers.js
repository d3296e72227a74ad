// The other ends of docs/gateways.md, on loopback.
import { once } from 'node:events';
import http from 'node:http';
import https from 'node:https';
import { json, text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { Decimal } from '../../rules/money.js';
import { TEST_CARDS } from '../demo/stand-ins.js';

export const PEER_TOKEN = 'peer-token-5b1c';

/** Ways to misbehave. `act` does what was asked and returns the reply. */
const MOODS = {
  fine: (response, act) => response.end(act()),
  down: (response) => response.writeHead(503).end(),
  refusing: (response) => response.writeHead(422).end('Refused for card 4242424242424242'),
  silent: (_response, act) => act(),
  // The request takes effect only after its sender has given up.
  late: (response, act) => response.once('close', () => setTimeout(act, 200)),
  twice(response, act) {
    const { socket } = response;
    const reply = act();
    response.end(act());
    const again = `HTTP/1.1 200 OK\r\ncontent-length: ${reply.length}\r\n\r\n${reply}`;
    setTimeout(() => socket?.writable && socket.write(again), 10);
  },
};

/** With `tls` ({key, cert}), it speaks HTTPS. */
async function httpPeer(handle, tls) {
  const peer = { requests: [], mood: () => 'fine' };
  const server = (tls ? https : http).createServer({ ...tls }, async (request, response) => {
    const body = await json(request).catch(() => null);
    if (!body) return response.destroy();
    if (request.headers.authorization !== `Bearer ${PEER_TOKEN}`)
      return response.writeHead(401).end();
    const step = request.url.split('/').at(-1);
    peer.requests.push({ step, key: request.headers['idempotency-key'], ...body });
    return MOODS[await peer.mood(step)](response, () => JSON.stringify(handle(step, body)));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return Object.assign(peer, {
    url: `${tls ? 'https' : 'http'}://127.0.0.1:${server.address().port}/v1`,
    close: () => server.close().closeAllConnections(),
  });
}

export async function smsPeer({ tls } = {}) {
  const messages = new Map();
  const peer = await httpPeer((_step, message) => {
    messages.set(message.id, message);
    return {};
  }, tls);
  const sentTo = (phone) => [...messages.values()].filter(({ to }) => to === phone);
  const codeFor = (phone) => /\d{6}/.exec(sentTo(phone).at(-1).text)[0];
  return Object.assign(peer, { sentTo, codeFor });
}

/** Each returns the reply. `charged` is what the card has paid, less refunds. */
const STEPS = {
  authorise(payment, { card: { number }, amountAed, paymentId }) {
    const isGood = number !== TEST_CARDS.declined && Object.values(TEST_CARDS).includes(number);
    if (payment.state !== 'new' || !isGood) return { status: 'declined' };
    const isChallenged = number === TEST_CARDS.challenged;
    Object.assign(payment, { state: isChallenged ? 'challenged' : 'held', amountAed, number });
    const challengeUrl = `https://bank.example/3ds/${paymentId}`;
    return isChallenged ? { status: 'challenge', challengeUrl } : { status: 'approved' };
  },
  result: ({ state }) => ({
    status: { challenged: 'pending', held: 'approved', captured: 'approved' }[state] ?? 'declined',
  }),
  capture(payment, { amountAed }) {
    if (payment.state === 'released') return { status: 'done' };
    if (payment.number === TEST_CARDS.captureDeclined) return { status: 'declined' };
    if (payment.state !== 'held' || new Decimal(amountAed).gt(payment.amountAed))
      return { status: 'refused' };
    Object.assign(payment, { state: 'captured', charged: amountAed });
    return { status: 'done' };
  },
  release(payment) {
    Object.assign(payment, { state: 'released', charged: '0.00' });
    return { status: 'done' };
  },
  refund(payment, { amountAed }) {
    if (payment.number === TEST_CARDS.refundDeclined) return { status: 'declined' };
    const left = new Decimal(payment.charged).minus(amountAed);
    if (left.isNegative()) return { status: 'refused' };
    payment.charged = left.toFixed(2);
    return { status: 'done' };
  },
};

/**
 * An acquirer that knows the demo's test cards. It answers "pending" while `isPending(step)`, and
 * `answerChallenge(paymentId, passed)` is the shopper at the bank's page.
 */
export async function acquirerPeer({ partialCapture = true, tls } = {}) {
  const payments = new Map();
  const answers = new Map();
  const peer = await httpPeer((step, body) => {
    const { id, paymentId } = body;
    if (!payments.has(paymentId)) payments.set(paymentId, { state: 'new', charged: '0.00' });
    if (!answers.has(id) && peer.isPending(step)) return { id, status: 'pending' };
    if (!answers.has(id)) answers.set(id, STEPS[step](payments.get(paymentId), body));
    const answer = answers.get(id);
    return {
      id,
      ...answer,
      ...(partialCapture && answer.status === 'approved' && { partialCapture }),
    };
  }, tls);
  const held = () => [...payments].filter(([, { state }]) => state === 'held').map(([id]) => id);
  function answerChallenge(paymentId, passed) {
    const payment = payments.get(paymentId);
    if (payment.state === 'challenged') payment.state = passed ? 'held' : 'failed';
  }
  return Object.assign(peer, { payments, held, answerChallenge, isPending: () => false });
}

/** `messages` holds {to, raw, text}. It refuses any address that starts with "refused". */
export async function smtpPeer() {
  const messages = [];
  const server = new SMTPServer({
    allowInsecureAuth: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    onAuth: ({ password }, _session, done) =>
      done(password === 'p@ss' ? null : new Error('Wrong password'), { user: 'shop' }),
    onRcptTo: ({ address }, _session, done) =>
      done(address.startsWith('refused') ? new Error(`No mailbox ${address}`) : null),
    async onData(stream, { envelope }, done) {
      const raw = await text(stream);
      const body = raw.slice(raw.indexOf('\r\n\r\n'));
      const decoded = /Encoding: base64/.test(raw) ? Buffer.from(body, 'base64').toString() : body;
      messages.push({ to: envelope.rcptTo[0].address, raw, text: decoded.trim() });
      done();
    },
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = `smtp://shop:p%40ss@127.0.0.1:${server.server.address().port}`;
  return { url, messages, close: () => server.close() };
}
