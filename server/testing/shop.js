import { after, before } from 'node:test';
import { DAY_MS } from '../../rules/time.js';
import { setStaffRole } from '../accounts/users.js';
import { buildApp } from '../app.js';
import { openDatabase } from '../db/connection.js';
import { newId } from '../db/helpers.js';
import { migrate } from '../db/migrate.js';
import { apiClient, injectInto, signInAsStaff, signInByPhone } from '../demo/driver.js';
import { DEMO_PHONES, demoConfig, demoGateways, demoSignIns } from '../demo/stand-ins.js';
import { temporaryMediaStore } from '../gateways/media-store.js';
import { scratchDatabase, serverUrl } from './database.js';

const START = new Date('2027-01-10T08:00:00Z');

/** Stands still until it is moved, so that a test can name the exact instant. */
function stoppedClock() {
  let now = +START;
  let wallTime = +START;
  return {
    now: () => new Date(now),
    wallTime: () => new Date(wallTime),
    set: (instant) => (now = +new Date(instant)),
    advance: (ms) => (now += ms),
    advanceDays: (days) => (now += days * DAY_MS),
    advanceWallTime: (ms) => (wallTime += ms),
  };
}

/**
 * A shop with only a staff account, in its launch period. `overrides` replace parts of `shop`, and
 * `prepare` gives the new database its tables.
 */
export async function openTestShop(overrides, prepare = migrate) {
  const scratch = serverUrl ? await scratchDatabase() : undefined;
  const db = await openDatabase({ url: scratch?.url });
  await prepare(db);
  const shop = {
    db,
    clock: stoppedClock(),
    config: { ...demoConfig },
    demo: demoSignIns(true),
    ...overrides,
    gateways: { ...demoGateways(db), media: temporaryMediaStore(), ...overrides?.gateways },
  };
  const app = await buildApp(shop);
  const transport = injectInto(app);
  await setStaffRole(shop, DEMO_PHONES.staff, true);
  const staff = await signInAsStaff(transport);
  await staff.patch('/staff/settings', { launchPeriodEndsAt: '2199-01-01T00:00:00Z' });

  let phones = 0;
  const newPhone = () => `+97155${String(++phones).padStart(7, '0')}`;
  const addCategory = (fields) =>
    staff.post('/staff/categories', { nameEn: `Category ${newId()}`, ...fields });
  const category = await addCategory();

  return {
    ...shop,
    app,
    transport,
    staff,
    guest: apiClient(transport),
    newPhone,
    /** A Guard with 5,300 points, or with `afterLaunch` a Scout with 300. */
    signUp: ({ phone = newPhone(), ...extras } = {}) => signInByPhone(transport, phone, extras),
    addCategory,
    addProduct: (priceAed, fields) =>
      staff.post('/staff/products', {
        categoryId: category.id,
        titleEn: 'Kettle',
        brand: 'Saqr',
        priceAed,
        stock: 1_000,
        ...fields,
      }),
    async close() {
      await app.close();
      await db.destroy();
      await scratch?.drop();
    },
  };
}

/** One shop for all the tests of a file. */
export function useTestShop(overrides) {
  const shop = {};
  before(async () => Object.assign(shop, await openTestShop(overrides)));
  after(() => shop.close());
  return shop;
}
