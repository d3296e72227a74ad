import assert from 'node:assert/strict';
import { browserTest } from './harness/index.js';
import { tour } from './harness/tour.js';

const isApi = ({ pathname }) => !/^\/(app|media|health)\b/.test(pathname);

// Asked for on a timer too, so only the start's count of it means anything.
const POLLED = '/notifications';

/** Runs in the page: enough idle moments in a row that no drawing or effect is still to come. */
async function idle() {
  for (let turn = 0; turn < 8; turn++)
    await new Promise((resolve) => requestIdleCallback(resolve, { timeout: 500 }));
}

/** Keeps answers back while a screen opens. What it asks for after them is a second round. */
async function holdAnswers({ page }) {
  let asked = [];
  let held = null;
  const unanswered = new Set();
  await page.route(isApi, async (route) => {
    const { pathname, search } = new URL(route.request().url());
    asked.push(pathname + search);
    const answered = (async () => {
      await held;
      await route.fulfill({ response: await route.fetch() });
    })().catch(() => {});
    unanswered.add(answered);
    await answered;
    unanswered.delete(answered);
  });

  async function settle() {
    do {
      await Promise.all(unanswered);
      await page.evaluate(idle);
    } while (unanswered.size > 0);
  }

  async function roundsOf(open, finish) {
    let release;
    held = new Promise((resolve) => (release = resolve));
    asked = [];
    await open();
    await page.evaluate(idle);
    const first = asked.splice(0);
    release();
    await finish?.();
    await settle();
    return { first, later: asked };
  }

  return { settle, roundsOf };
}

browserTest('each main screen reads in one round, and nothing twice', async ({ shop, open }) => {
  const shopper = await shop.account('guard');
  const [product] = (await shop.api.get('/products?featured=true')).items;
  await shopper.put(`/cart/items/${product.id}`, { qty: 1 });
  const app = await open({ as: shopper, path: 'metadata.json' });
  const { page } = app;
  const { settle, roundsOf } = await holdAnswers(app);

  const start = await roundsOf(
    () => app.go('').then(() => app.tab('Home').waitFor()),
    // The overlays come with the other screens.
    async () => (await page.waitForResponse(/\/screens-/)).finished(),
  );
  assert.deepEqual(start.later, []);
  assert.deepEqual(start.first.toSorted(), [
    '/cart',
    '/categories',
    '/notifications',
    '/products?featured=true',
    '/rewards',
    '/rewards/buy-again',
    '/rewards/way-up',
    '/shop',
  ]);

  const faults = [];
  await tour(app, shopper, {
    afterBack: settle,
    async visit(name, control) {
      // Every answer grows old, so that none of the screen's reads is hidden by the cache.
      await page.evaluate(() => {
        const { now } = Date;
        Date.now = () => now() + 120_000;
      });
      const from = page.url();
      const rounds = await roundsOf(async () => {
        await control.click();
        await page.waitForFunction((before) => location.href !== before, from);
      });
      const [first, later] = [rounds.first, rounds.later].map((urls) =>
        urls.filter((url) => url !== POLLED),
      );
      const repeats = first.filter((url, index) => first.indexOf(url) !== index);
      if (first.length === 0) faults.push(`${name} reads nothing`);
      faults.push(
        ...later.map((url) => `${name} reads ${url} in a second round`),
        ...repeats.map((url) => `${name} reads ${url} twice`),
      );
    },
  });
  assert.deepEqual(faults, []);
});
