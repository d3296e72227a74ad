// Gives a test file its own in-memory server as the global `shop`. This runs outside Jest's sandbox.
import ReactNativeEnvironment from '@react-native/jest-preset/jest/react-native-env.js';
import * as rewards from '../../e2e/harness/rewards.js';
import { startDemo } from '../../e2e/harness/server.js';
import { newRecords } from '../../e2e/harness/staff.js';
import * as store from '../../e2e/harness/store.js';

async function bodyOf({ string, formData }) {
  if (!formData) return string;
  const body = new FormData();
  for (const { fieldName, uri, name } of formData)
    body.append(fieldName, await (await fetch(uri)).blob(), name);
  return body;
}

/** Sends what React Native hands to the phone's own networking. */
async function send({ method, url, headers, data }) {
  const reply = await fetch(url, { method, headers, body: await bodyOf(data ?? {}) });
  return {
    status: reply.status,
    headers: Object.fromEntries(reply.headers),
    text: await reply.text(),
  };
}

export default class ShopEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    // The app's caches set timers of minutes and days, which must not keep Jest from ending.
    this.global.setTimeout = (...timer) => setTimeout(...timer).unref();
    this.shop = await startDemo(['--bare']);
    this.global.process.env.EXPO_PUBLIC_API_URL = this.shop.origin;
    this.global.shop = { ...this.shop, send };
    this.global.arrange = { ...store, ...rewards, newRecords };
  }

  async teardown() {
    await this.shop?.stop();
    await super.teardown();
  }
}
