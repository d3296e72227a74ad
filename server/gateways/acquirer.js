// The contract is in docs/gateways.md.
import { Outage } from '../outage.js';
import { postTo } from './endpoint.js';

function parsed(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

export function httpAcquirer({ url: base, ...settings }) {
  // A reply must name its request: a repeated or cached answer is never taken for another's.
  async function ask(step, body, statuses) {
    const url = new URL(base);
    url.pathname = url.pathname.replace(/\/?$/, `/${step}`);
    const reply = parsed(await postTo('The acquirer', { url, ...settings }, body));
    if (reply?.id !== body.id || !statuses.includes(reply.status)) {
      throw new Outage(`The acquirer did not confirm this ${step}.`);
    }
    return reply.status;
  }

  const action =
    (kind) =>
    ({ actionId, paymentId, amountAed }) =>
      ask(kind, { id: actionId, paymentId, amountAed }, ['done']);

  return {
    async authorise({ paymentId, amountAed, card }) {
      const body = { id: paymentId, paymentId, amountAed, card };
      return { approved: (await ask('authorise', body, ['approved', 'declined'])) === 'approved' };
    },
    capture: action('capture'),
    release: action('release'),
    refund: action('refund'),
  };
}
