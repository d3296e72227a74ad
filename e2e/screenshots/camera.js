import { PATIENCE_MS } from '../harness/app.js';
import { enlargeText, hiddenHeight, isStill, lacksAnIcon, overflowing } from './in-page.js';
import { pathOf } from './routes.js';

const TALLEST = 2600;

const PHONES = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];
const DESK = { width: 1280, height: 800 };

export const sizesOf = ({ as }) => (as === 'staff' ? [DESK, ...PHONES] : PHONES);

/** A browser always reports a font scale of 1, and the app's layouts answer to a phone's. */
const reportFontScale = (page, scale) =>
  page.route('**/app/**/*.js', async (route) => {
    const script = await (await route.fetch()).text();
    const body = script.replaceAll('fontScale:1,', `fontScale:${scale},`);
    await route.fulfill({ body, contentType: 'text/javascript' });
  });

/** Opens a scene, ready for its picture. `app.settle()` waits until the page is at rest again. */
export async function openScene(shop, cast, scene, { textScale, ...options }) {
  const unanswered = new Set();
  const own = await scene.arrange?.(shop, cast);
  const people = { ...cast, ...own };
  const app = await shop.open({
    ...sizesOf(scene)[0],
    ...options,
    as: people[scene.as],
    news: scene.news,
    path: pathOf(scene.screen, await scene.params?.(people)),
    reducedMotion: 'reduce',
    prepare(page) {
      if (textScale) reportFontScale(page, textScale);
      page.on('request', (request) => unanswered.add(request));
      for (const event of ['requestfinished', 'requestfailed'])
        page.on(event, (request) => unanswered.delete(request));
    },
  });

  app.settle = async () => {
    const giveUpAt = Date.now() + PATIENCE_MS;
    const busy = () => unanswered.size > 0;
    const atRest = async () => {
      const wasBusy = busy();
      return (await app.page.evaluate(isStill, app.t('common.loading'))) && !wasBusy && !busy();
    };
    while (!(await atRest())) {
      if (Date.now() > giveUpAt)
        throw new Error(`The page never came to rest ${[...unanswered].map((one) => one.url())}`);
    }
  };
  await scene.act?.(app, people);
  await app.settle();
  return app;
}

/** Pictures the page at each size, as tall as its content, and returns what is wrong with it. */
export async function shoot(app, { sizes, fileOf, textScale }) {
  const { page } = app;
  const faults = [];
  for (const { width, height } of sizes) {
    await page.setViewportSize({ width, height });
    await app.settle();
    if (textScale) await page.evaluate(enlargeText, textScale);
    const hidden = await page.evaluate(hiddenHeight);
    if (hidden > 0) {
      await page.setViewportSize({ width, height: Math.min(height + hidden, TALLEST) });
      await app.settle();
    }
    await page.screenshot({ path: fileOf(width) });
    const cut = await page.evaluate(overflowing);
    faults.push(...cut.map((text) => `overflows at ${width}: ${text}`));
    // The console has another layout in a wide window. The two phones share theirs.
    if (width !== sizes.at(-1).width) faults.push(...(await app.accessProblems()));
  }
  if (await page.evaluate(lacksAnIcon)) faults.push('an icon is missing');
  return faults;
}

/** What else can befall an open screen, in the order in which it is tried. */
export const MISHAPS = {
  async offline(app) {
    await app.context.setOffline(true);
    if (app.page.url().endsWith('/start')) return;
    await app.see('common.offline');
  },

  async error({ context, page }) {
    await context.setOffline(false);
    await page.addInitScript(() => localStorage.removeItem('answers'));
    // Without the account, the console would stop before any screen of its own.
    const spared = page.url().includes('/app/staff') ? '/me' : null;
    await page.route(
      ({ pathname }) => pathname !== spared && !/^\/(app|health|axe\.js)\b/.test(pathname),
      (route) => route.fulfill({ status: 500, json: { error: { code: 'unknown' } } }),
    );
    await page.reload();
  },
};
