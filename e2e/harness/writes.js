// Runs the entries of e2e/writes/*.js, each a way to reach one write of the app:
//
//   {
//     route: 'POST /wallet/convert',    as the server declares it
//     name: 'all points',               optional, for a second entry of one route
//     alone: true,                      optional, if it changes what other entries rely on
//     repeatable: true,                 optional, if the app sends it as `repeatable`
//     async arrange({ shop, open }) {   stops just before the tap
//       return { app, button, told, check };
//     },
//   }
//
// `button` is the locator to tap, or null with `act()` for a write that no button sends. `told()`
// waits for what the app shows on success, and `check()` asserts through the API that it happened
// exactly once. A file's `untried` gives the reason for each route that has no entry.
import { readdirSync } from 'node:fs';
import { after, before, describe, test } from 'node:test';
import { startShop, withApps } from './index.js';

const FOLDER = new URL('../writes/', import.meta.url);
const AT_ONCE = 3;

export const writeLists = await Promise.all(
  readdirSync(FOLDER).map((file) => import(new URL(file, FOLDER))),
);

/** Whether a browser's request is one to `route`. */
export function isRequestTo(route, request) {
  const [method, path] = route.split(' ');
  const pattern = new RegExp(`^${path.replace(/:\w+/g, '[^/]+')}$`);
  return request.method() === method && pattern.test(new URL(request.url()).pathname);
}

/** Makes a test of each entry. WRITES, a regular expression, narrows them by route. */
export function forEveryWrite(title, run) {
  const wanted = new RegExp(process.env.WRITES ?? '');
  const entries = writeLists
    .flatMap((list) => list.default)
    .filter((one) => wanted.test(one.route));
  let shop;

  function addTest(entry) {
    const name = [entry.route, entry.name].filter(Boolean).join(', ');
    test(name, () =>
      withApps(shop, `${title} ${name}`, 'en', async (open) =>
        run({ ...entry, ...(await entry.arrange({ shop, open })) }),
      ),
    );
  }

  describe(title, () => {
    before(async () => (shop = await startShop()));
    after(() => shop?.stop());
    describe('side by side', { concurrency: AT_ONCE }, () =>
      entries.filter(({ alone }) => !alone).forEach(addTest),
    );
    describe('alone', () => entries.filter(({ alone }) => alone).forEach(addTest));
  });
}
