import envSchema from 'env-schema';
import { z } from 'zod';
import { isLoopback } from './gateways/loopback.js';

const address = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);
const listed = (text) => text.split(',').map((item) => item.trim());

const urlThat = (holds) => (text) => URL.canParse(text) && holds(new URL(text));

const FORMATS = {
  postgres: (text) => /^postgres(?:ql)?:\/\//.test(text),
  // Codes and card numbers cross a network only encrypted.
  endpoint: urlThat(
    ({ protocol, hostname, username, password }) =>
      !username &&
      !password &&
      (protocol === 'https:' || (protocol === 'http:' && isLoopback(hostname))),
  ),
  smtp: urlThat(({ protocol, hostname }) => /^smtps?:$/.test(protocol) && Boolean(hostname)),
  addresses: (text) =>
    text === 'none' || listed(text).every((item) => address.safeParse(item).success),
};

const text = (description, rules) => ({ type: 'string', description, ...rules });
const token = (description) => text(`${description}, with no spaces`, { pattern: '^[!-~]+$' });
const whole = (what, minimum, maximum, fallback) => ({
  type: 'integer',
  description: `${what}, from ${minimum} to ${maximum}`,
  minimum,
  maximum,
  default: fallback,
});

const ENDPOINT = 'an https:// address (http:// on this machine only) with no password in it';
const LOG_LEVELS = ['error', 'warn', 'info'];

export const SETTINGS = {
  DATABASE_URL: text('the PostgreSQL database, as postgres://user:password@host/name', {
    format: 'postgres',
  }),
  SECRET: text('32 or more random characters that never change: openssl rand -hex 32', {
    minLength: 32,
  }),
  MEDIA_DIR: text('the folder for photos, which all processes share'),
  SMS_URL: text(`the endpoint that sends sign-in codes by SMS: ${ENDPOINT}`, {
    format: 'endpoint',
  }),
  SMS_TOKEN: token('the bearer token for SMS_URL'),
  SMTP_URL: text('the mail server, as smtp://user:password@host:587 or smtps://…', {
    format: 'smtp',
  }),
  EMAIL_FROM: text('the sender of codes by email, as "Shop <codes@example.com>"', {
    pattern: '.@.',
  }),
  ACQUIRER_URL: text(`the card acquirer: ${ENDPOINT}`, { format: 'endpoint' }),
  ACQUIRER_TOKEN: token('the bearer token for ACQUIRER_URL'),
  // Two tries must end before the app gives up, at 15 seconds.
  GATEWAY_TIMEOUT_MS: whole('milliseconds for one try at a gateway', 100, 6_000, 6_000),
  HOST: text('the address to listen on', { default: '127.0.0.1' }),
  PORT: whole('the port to listen on', 0, 65_535, 3_000),
  TRUST_PROXY: text("your proxies' IP addresses or CIDR ranges, separated by commas, or none", {
    format: 'addresses',
  }),
  DATABASE_POOL_SIZE: whole('database connections for each process', 2, 500, 10),
  REQUESTS_PER_MINUTE: whole('requests a minute from one network address', 1, 10_000_000),
  CODES_PER_ADDRESS: whole('codes in ten minutes for one network address', 1, 1_000_000),
  LOG_LEVEL: text(`one of ${LOG_LEVELS.join(', ')}`, { enum: LOG_LEVELS, default: 'info' }),
};

// Unset behind a proxy, TRUST_PROXY would make the whole shop share one address's limits.
const NEEDED_TO_SERVE = ['DATABASE_URL', 'SECRET', 'MEDIA_DIR', 'SMS_URL', 'TRUST_PROXY'];

// Half a gateway is a slip, which would otherwise turn email or cards off without a word.
const NEEDED_TOGETHER = {
  SMTP_URL: ['EMAIL_FROM'],
  EMAIL_FROM: ['SMTP_URL'],
  ACQUIRER_TOKEN: ['ACQUIRER_URL'],
};

function explain(errors) {
  const lines = errors.map(({ instancePath, params: { missingProperty } }) => {
    const name = missingProperty ?? instancePath.slice(1);
    return `  ${missingProperty ? 'Set' : 'Correct'} ${name}: ${SETTINGS[name].description}`;
  });
  return ['The settings are not complete:', ...new Set(lines)].join('\n');
}

/** Checks the settings in `env`, and names every problem at once, with none of the values. */
export function readConfig(env, required = NEEDED_TO_SERVE) {
  const given = Object.keys(SETTINGS).filter((name) => env[name]?.trim());
  let settings;
  try {
    settings = envSchema({
      env: false,
      data: Object.fromEntries(given.map((name) => [name, env[name].trim()])),
      schema: { type: 'object', properties: SETTINGS, required, dependencies: NEEDED_TOGETHER },
      ajv: { customOptions: { formats: FORMATS, validateSchema: false, meta: false } },
    });
  } catch (cause) {
    throw new Error(explain(cause.errors), { cause });
  }
  const timeoutMs = settings.GATEWAY_TIMEOUT_MS;
  const gateway = (url, rest) => url && { url, timeoutMs, ...rest };
  return {
    database: { url: settings.DATABASE_URL, poolSize: settings.DATABASE_POOL_SIZE },
    secret: settings.SECRET,
    mediaDir: settings.MEDIA_DIR,
    sms: gateway(settings.SMS_URL, { token: settings.SMS_TOKEN }),
    email: gateway(settings.SMTP_URL, { from: settings.EMAIL_FROM }),
    acquirer: gateway(settings.ACQUIRER_URL, { token: settings.ACQUIRER_TOKEN }),
    host: settings.HOST,
    port: settings.PORT,
    trustProxy: settings.TRUST_PROXY !== 'none' && listed(settings.TRUST_PROXY ?? ''),
    requestsPerMinute: settings.REQUESTS_PER_MINUTE,
    codesPerAddress: settings.CODES_PER_ADDRESS,
    logLevel: settings.LOG_LEVEL,
  };
}
