import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { SETTINGS, readConfig } from './config.js';

const least = {
  DATABASE_URL: 'postgres://shop:hunter2@db/shop',
  SECRET: 's'.repeat(32),
  MEDIA_DIR: 'media',
  SMS_URL: 'https://sms.example.com/send',
  TRUST_PROXY: 'none',
};

function problemsOf(env) {
  try {
    readConfig(env);
    return [];
  } catch ({ message }) {
    assert.doesNotMatch(message, /hunter2/);
    return message.match(/(?:Set|Correct) [A-Z_]+/g).sort();
  }
}

test('everything missing or wrong is named at once, without its value', () => {
  assert.deepEqual(problemsOf({ SECRET: 'hunter2', PORT: 'eighty', MEDIA_DIR: ' ' }), [
    'Correct PORT',
    'Correct SECRET',
    'Set DATABASE_URL',
    'Set MEDIA_DIR',
    'Set SMS_URL',
    'Set TRUST_PROXY',
  ]);
});

test('the defaults are private, and offer neither cards nor email', () => {
  const { host, trustProxy, acquirer, email, sms } = readConfig({ ...least, ACQUIRER_URL: '' });
  assert.deepEqual([host, trustProxy, acquirer, email], ['127.0.0.1', false, undefined, undefined]);
  assert.ok(2 * sms.timeoutMs < 15_000);
});

test('cards go over plain http only on this machine', () => {
  const isTaken = (ACQUIRER_URL) => problemsOf({ ...least, ACQUIRER_URL }).length === 0;
  const taken = ['https://bank.example.com', 'http://127.0.0.1:9/v1', 'http://[::1]:9'];
  const refused = [
    'http://bank.example.com',
    'http://127.0.0.1.example.com',
    'bank',
    'https://a:hunter2@bank.example.com',
  ];
  assert.deepEqual([...taken, ...refused].filter(isTaken), taken);
});

test('half a gateway is refused', () => {
  assert.deepEqual(problemsOf({ ...least, SMTP_URL: 'smtp://mail', ACQUIRER_TOKEN: 'hunter2' }), [
    'Set ACQUIRER_URL',
    'Set EMAIL_FROM',
  ]);
});

test('proxies are named by address', () => {
  const { trustProxy } = readConfig({ ...least, TRUST_PROXY: '10.0.0.0/8, ::1' });
  assert.deepEqual(trustProxy, ['10.0.0.0/8', '::1']);
  assert.deepEqual(problemsOf({ ...least, TRUST_PROXY: 'true' }), ['Correct TRUST_PROXY']);
});

test('the manual lists every setting', () => {
  const manual = readFileSync(new URL('../docs/setup.md', import.meta.url), 'utf8');
  assert.deepEqual(
    Object.keys(SETTINGS).filter((name) => !manual.includes(`\`${name}\``)),
    [],
  );
});
