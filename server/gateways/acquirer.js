// The contract is in docs/gateways.md.
import { z } from 'zod';
import { newId } from '../db/helpers.js';
import { Outage } from '../outage.js';
import { postTo } from './endpoint.js';
import { isLoopback } from './loopback.js';

// The app opens this address, so it must be a web page, and one that nobody on the way can change.
const bankPage = z.url({ protocol: /^https?$/, abort: true }).refine((text) => {
  const { protocol, hostname } = new URL(text);
  return protocol === 'https:' || isLoopback(hostname);
});

const answer = (...statuses) => z.object({ status: z.enum(statuses) });
const approval = answer('approved').extend({ partialCapture: z.boolean().optional() });

const ANSWERS = {
  authorise: z.union([
    approval,
    answer('declined'),
    answer('challenge').extend({ challengeUrl: bankPage }),
  ]),
  result: z.union([approval, answer('declined', 'pending')]),
  capture: answer('done', 'pending', 'declined'),
  refund: answer('done', 'pending', 'declined'),
  release: answer('done', 'pending'),
};

function parsed(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

export function httpAcquirer({ url: base, ...settings }) {
  async function ask(step, body) {
    const url = new URL(base);
    url.pathname = url.pathname.replace(/\/?$/, `/${step}`);
    const reply = parsed(await postTo('The acquirer', { url, ...settings }, body));
    const { data } = ANSWERS[step].safeParse(reply);
    // A reply must name its request, so that a cached answer is never taken for another's.
    if (!data || reply.id !== body.id)
      throw new Outage(`The acquirer did not confirm this ${step}.`);
    return data;
  }

  const action =
    (kind) =>
    async ({ actionId, ...payment }) =>
      (await ask(kind, { id: actionId, ...payment })).status;

  return {
    authorise: (payment) => ask('authorise', { id: payment.paymentId, ...payment }),
    result: (payment) => ask('result', { id: newId(), ...payment }),
    capture: action('capture'),
    release: action('release'),
    refund: action('refund'),
  };
}
