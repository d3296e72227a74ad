import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { LOCALES } from '../../rules/choices.js';
import { openApp } from './app.js';
import { launchBrowser } from './browser.js';
import { startDemo } from './server.js';

export { DEMO_CODE, newPhone } from './api.js';

/** A demo server and a browser, until `stop()`. `options` go to `cashback demo`. */
export async function startShop(options) {
  // In turn, as a browser left open by a server that failed would keep the tests from ending.
  const shop = await startDemo(options);
  const browser = await launchBrowser().catch((error) =>
    shop.stop().then(() => Promise.reject(error)),
  );
  return {
    ...shop,
    open: (page) => openApp({ browser, origin: shop.origin }, page),
    stop: () => Promise.all([browser.close(), shop.stop()]),
  };
}

// The tests of one file share a shop, started by the first that runs.
let shared;
let stopsAfterTests = false;

export function browserTest(name, run, language = 'en') {
  if (!stopsAfterTests) after(async () => (await shared)?.stop());
  stopsAfterTests = true;

  test(`${name} (${language})`, async () => {
    const shop = await (shared ??= startShop());
    await withApps(shop, name, language, (open) => run({ shop, open, language }));
  });
}

/** Gives `run` a way to open the app. Any error in a page fails it, and a failure is pictured. */
export async function withApps(shop, name, language, run) {
  const apps = [];
  const problems = () => apps.flatMap((app) => app.problems);
  async function open(page) {
    apps.push(await shop.open({ language, ...page }));
    return apps.at(-1);
  }
  try {
    await run(open);
    assert.deepEqual(problems(), []);
  } catch (error) {
    await apps.at(-1)?.page.screenshot({
      path: `screenshots/failed-${name.replace(/\W+/g, '-')}-${language}.png`,
    });
    problems().forEach((problem) => console.error(problem));
    throw error;
  } finally {
    await Promise.all(apps.map(({ context }) => context.close()));
  }
}

export const inBothLanguages = (name, run) =>
  LOCALES.forEach((language) => browserTest(name, run, language));
