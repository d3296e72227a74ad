import { setTimeout as sleep } from 'node:timers/promises';
import { Outage } from '../outage.js';
import { codeMessage } from './code-message.js';
import { isLoopback } from './loopback.js';

async function openTransport({ url, timeoutMs }) {
  const { createTransport } = await import('nodemailer');
  const { protocol, hostname, port, username, password } = new URL(url);
  return createTransport({
    host: hostname.replace(/^\[|\]$/g, ''),
    port: Number(port) || undefined,
    secure: protocol === 'smtps:',
    auth: username && { user: decodeURIComponent(username), pass: decodeURIComponent(password) },
    [isLoopback(hostname) ? 'ignoreTLS' : 'requireTLS']: true,
    dnsTimeout: timeoutMs,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
  });
}

/** SMTP has no idempotency key, so there is one try, with the time of two. */
export function smtpEmail(settings) {
  let transport;

  async function send({ to, code, locale }) {
    transport ??= await openTransport(settings);
    await transport.sendMail({ from: settings.from, to, ...codeMessage(code, locale) });
  }

  // Nodemailer's timeouts are for each step, and SMTP has many.
  const deadline = () =>
    sleep(2 * settings.timeoutMs, null, { ref: false }).then(() => {
      throw Object.assign(new Error(), { code: 'ETIMEDOUT' });
    });

  return {
    sendCode: (message) =>
      Promise.race([send(message), deadline()]).catch(({ code, responseCode }) => {
        // The server's own words would repeat the shopper's address.
        throw new Outage(`The mail server took no message (${responseCode ?? code}).`);
      }),
  };
}
