import assert from 'node:assert/strict';
import { advance, buy, grant } from '../harness/rewards.js';
import { openConsole } from '../harness/staff.js';
import { addProduct } from '../harness/store.js';

const sheetButton = (app, key) => app.sheet.getByRole('button', { name: app.t(key), exact: true });

/** A decision on a new shopper's page. `prepare` may return the path of another page of theirs. */
const onShopper = (route, { prepare, button, fill = () => ({}), asks = true, told, check }) => ({
  route,
  async arrange(test) {
    const { shop } = test;
    const shopper = await shop.newShopper({ afterLaunch: true });
    const path = `shoppers/${shopper.user.id}`;
    const { page = '' } = (await prepare?.(shop, shopper, `/staff/${path}`)) ?? {};
    const app = await openConsole(test, path + page);
    if (asks) await app.button(button).click();
    for (const [label, text] of Object.entries(fill())) await app.field(label).fill(text);
    return {
      app,
      button: asks ? sheetButton(app, button) : app.button(button),
      told: () => app.see(...told),
      check: async () => check(await shop.staff.get(`/staff/${path}`)),
    };
  },
});

const reason = () => ({ 'staff.grants.reason': 'A late parcel' });

const versions = async ({ staff }) => (await staff.get('/staff/terms')).items;

export default [
  onShopper('POST /staff/shoppers/:id/grants', {
    button: 'staff.grants.grant',
    fill: () => ({ 'staff.grants.points': '750', ...reason() }),
    told: ['staff.grants.granted', { points: 750 }],
    check: ({ lifetimePoints }) => assert.equal(lifetimePoints, 1_050),
  }),
  onShopper('POST /staff/shoppers/:id/grants/:entryId/reverse', {
    prepare: async (shop, shopper) => ({ page: `/points/${(await grant(shop, shopper, 750)).id}` }),
    button: 'staff.grants.takeBack',
    fill: reason,
    told: ['common.saved'],
    check: ({ lifetimePoints }) => assert.equal(lifetimePoints, 300),
  }),
  onShopper('POST /staff/shoppers/:id/suspension', {
    button: 'staff.suspension.suspend',
    fill: reason,
    told: ['staff.suspension.suspendedNow'],
    check: ({ suspension }) => assert.equal(suspension.reason, 'A late parcel'),
  }),
  onShopper('DELETE /staff/shoppers/:id/suspension', {
    prepare: ({ staff }, _shopper, url) => staff.post(`${url}/suspension`, { reason: 'A check' }),
    button: 'staff.suspension.restore',
    told: ['staff.suspension.restored'],
    check: ({ suspension }) => assert.equal(suspension, null),
  }),
  onShopper('POST /staff/shoppers/:id/cash', {
    async prepare(shop, shopper) {
      const lines = [[await addProduct(shop, '120.00')]];
      for (let parcel = 0; parcel < 2; parcel++) {
        const order = await buy(shopper, lines, { payMethod: 'cod' });
        await advance(shop.staff, 'orders', order, 'shipped', 'cancelled');
      }
    },
    button: 'staff.cash.turnOn',
    asks: false,
    told: ['staff.cash.on'],
    check: ({ cash }) => assert.equal(cash.allowed, true),
  }),
  {
    route: 'POST /staff/terms',
    alone: true,
    async arrange(test) {
      const before = await versions(test.shop);
      const app = await openConsole(test, 'terms');
      await app.field('staff.terms.fields.fromPoints').fill('5001');
      await app.button('staff.terms.publish').click();
      return {
        app,
        button: sheetButton(app, 'staff.terms.publish'),
        told: () => app.see('staff.terms.published'),
        async check() {
          assert.equal((await versions(test.shop)).length, before.length + 1);
          await test.shop.staff.post('/staff/terms', { tiers: { guard: { fromPoints: 5_000 } } });
        },
      };
    },
  },
  {
    route: 'POST /staff/terms/:id/withdraw',
    alone: true,
    async arrange(test) {
      await test.shop.staff.post('/staff/terms', { startsAt: '2099-01-01T00:00' });
      const app = await openConsole(test, 'terms');
      await app.button('staff.terms.withdraw').click();
      return {
        app,
        button: sheetButton(app, 'staff.terms.withdraw'),
        told: () => app.see('common.saved'),
        check: async () => assert.equal((await versions(test.shop))[0].status, 'withdrawn'),
      };
    },
  },
];
