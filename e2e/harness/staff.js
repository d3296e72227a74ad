import assert from 'node:assert/strict';
import { busyShopper } from '../../server/testing/records.js';
import { addProduct, uploadPicture } from './store.js';

const SIZES = { phone: { width: 390, height: 844 }, wide: { width: 1280, height: 800 } };

export const newRecords = async (shop) =>
  busyShopper(
    { staff: shop.staff, signUp: shop.newShopper },
    await addProduct(shop, '120.00'),
    (shopper) => uploadPicture(shop, shopper),
  );

/** The console at `path`. `row` finds a record by its text, and `press` a button inside a scope. */
export async function openConsole({ shop, open }, path, size = 'phone') {
  const app = await open({ as: shop.staff, path: `staff/${path}`, ...SIZES[size] });
  const sheet = app.page.getByRole('dialog');
  const press = (scope, key) =>
    scope.getByRole('button', { name: app.t(key), exact: true }).click();
  return {
    ...app,
    sheet,
    press,
    row: (text) => app.page.getByRole('article').filter({ hasText: text, visible: true }).first(),
    chip: (status) =>
      app.page.getByRole('radio', { name: app.t(`staff.statuses.${status}`) }).click(),

    /** Waits for the answer too: it replaces the rows, and a press at that moment would be lost. */
    search: (tab, text) =>
      Promise.all([
        app.page.waitForResponse(/[?&]q=/),
        app.field(`staff.search.${tab}`).fill(text),
      ]),

    /** Presses the sheet's button, and waits until the server has accepted it. */
    async agree(key) {
      await press(sheet, key);
      await sheet.waitFor({ state: 'detached' });
    },

    /** Pictures the screen at both sizes, and checks its accessibility at each. */
    async look(name) {
      for (const each of [...Object.keys(SIZES).filter((other) => other !== size), size]) {
        await app.page.setViewportSize(SIZES[each]);
        await app.screenshot(`staff-${name}-${each}`);
        assert.deepEqual(await app.accessProblems(), []);
      }
    },
  };
}
