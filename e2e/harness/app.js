import { createRequire } from 'node:module';
import { DEMO_CODE, apiClient, newPhone } from './api.js';
import { paceTaps } from './pace.js';
import { wordsIn } from './words.js';

const AXE = createRequire(import.meta.url).resolve('axe-core/axe.min.js');

// Chromium logs each refusal and each request made offline, which the app handles and tests cause.
const EXPECTED_LOG = /Failed to load resource: (net::|.*status of 4\d\d)/;

// Some waits span the app's own poll or time-out, on a machine that may be slow as well.
export const PATIENCE_MS = 90_000;

const saved = (name, state) => ({ name, value: JSON.stringify({ state, version: 0 }) });

/**
 * Opens the app on a phone-sized page, signed in `as` an API client when one is given. The Welcome
 * and tier changes are closed as they come, unless the test is about that `news`.
 * `prepare(page)` runs before the app loads.
 */
export async function openApp(
  { browser, origin },
  { language = 'en', as, path = '', width = 390, height = 844, news, prepare, ...options } = {},
) {
  if (as?.get && !news) await as.post('/rewards/seen', { tier: (await as.get('/rewards')).tier });
  const localStorage = [
    saved('language', { language }),
    saved('session', { token: as?.token ?? null }),
  ];
  const context = await browser.newContext({
    viewport: { width, height },
    // Far from Dubai, so that a time shown in the device's zone is caught.
    timezoneId: 'America/Los_Angeles',
    // Only the offline tests need the app's files copied into each new browser profile.
    serviceWorkers: 'block',
    storageState: { cookies: [], origins: [{ origin, localStorage }] },
    ...options,
  });
  context.setDefaultTimeout(PATIENCE_MS);
  await context.addInitScript(paceTaps);
  const page = await context.newPage();
  const problems = [];
  page.on('pageerror', (error) => problems.push(error.stack));
  page.on('console', (message) => {
    if (message.type() === 'error' && !EXPECTED_LOG.test(message.text()))
      problems.push(message.text());
  });

  const closeNews = page.getByTestId('close-news');
  const closeNewsAsItComes = () => page.addLocatorHandler(closeNews, (button) => button.click());
  if (!news) await closeNewsAsItComes();

  const { t, format } = wordsIn(language);
  const byRole = (role) => (key, values) =>
    page.getByRole(role, { name: t(key, values), exact: true });
  const shown = (locator) => locator.filter({ visible: true });

  const app = {
    page,
    context,
    language,
    problems,
    t,
    format,
    go: (to) => page.goto(`${origin}/app/${to}`),
    button: byRole('button'),
    radio: byRole('radio'),
    tab: (name) => page.getByRole('tab', { name: t(`common.tabs.${name}`) }),
    field: (key) => shown(page.getByLabel(t(key), { exact: true })),
    text: (key, values) => shown(page.getByText(t(key, values))).first(),
    see: (key, values) => app.text(key, values).waitFor(),
    seeText: (text) => shown(page.getByText(text)).first().waitFor(),

    /** Goes through Onboarding from its first screen, and gives an API client for the account. */
    async signUp({ phone = newPhone(), referralCode, afterLaunch } = {}) {
      await app.button('onboarding.start').click();
      await app.field('onboarding.signIn.phone').fill(phone);
      if (afterLaunch) await page.getByRole('switch').click();
      if (referralCode) {
        await app.button('onboarding.referral.ask').click();
        await app.field('onboarding.referral.label').fill(referralCode);
      }
      await app.button('onboarding.signIn.send').click();
      const reply = page.waitForResponse('**/auth/otp/verify');
      await app.field('onboarding.code.label').fill(DEMO_CODE);
      const { token, user } = await (await reply).json();
      if (!news && (await apiClient(origin, token).get('/rewards')).news) {
        await page.removeLocatorHandler(closeNews);
        await Promise.all([page.waitForResponse('**/rewards/seen'), closeNews.click()]);
        await closeNewsAsItComes();
      }
      return { ...apiClient(origin, token), user };
    },

    /** Saves screenshots/<name>-<language>.png, once the page has stopped loading. */
    async screenshot(name) {
      await page
        .getByRole('progressbar', { name: t('common.loading') })
        .first()
        .waitFor({ state: 'hidden' });
      await page.evaluate(() => document.fonts.ready);
      await page.waitForTimeout(400);
      await page.screenshot({ path: `screenshots/${name}-${language}.png` });
    },

    /** What axe finds serious or critical on the page as it stands. */
    async accessProblems() {
      await page.route('**/axe.js', (route) => route.fulfill({ path: AXE }));
      await page.addScriptTag({ url: `${origin}/axe.js` });
      const { violations } = await page.evaluate(() =>
        window.axe.run({ resultTypes: ['violations'] }),
      );
      return violations
        .filter(({ impact }) => ['serious', 'critical'].includes(impact))
        .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
    },
  };
  prepare?.(page);
  await app.go(path);
  return app;
}
