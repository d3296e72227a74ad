import assert from 'node:assert/strict';
import { declinedCapture, declinedRefund } from '../harness/cards.js';
import {
  addAddress,
  addProduct,
  enterCard,
  orderShown,
  payMethod,
  shopperWithCart,
  typeAddress,
  ADDRESS,
} from '../harness/store.js';

export const untried = {
  'POST /cart/check': 'It only checks, before the card of POST /payments/card is asked.',
  'PUT /addresses/:id': 'The app edits an address with PATCH.',
  'POST /staff/card-actions/:id/retry':
    "The demo's bank never fails, and a retry only makes an action due.",
};

const itemsOf = async (shopper, path) => (await shopper.get(path)).items;
const hasItems = (shopper, path, count) => async () =>
  assert.equal((await itemsOf(shopper, path)).length, count);
const hasQty = (shopper, qty) => async () =>
  assert.equal((await itemsOf(shopper, '/cart'))[0].qty, qty);

async function withCart({ shop, open }, path) {
  const shopper = await shopperWithCart(shop, await addProduct(shop, '200'));
  return { shopper, app: await open({ as: shopper, path }) };
}

const ordering = (app, shopper, button) => ({
  app,
  button,
  told: () => orderShown(app),
  check: hasItems(shopper, '/orders', 1),
});

async function withTwoAddresses({ shop, open }) {
  const shopper = await shop.newShopper();
  await addAddress(shopper);
  await addAddress(shopper, { area: 'Al Khan' });
  return { shopper, app: await open({ as: shopper, path: 'addresses' }) };
}

export default [
  {
    route: 'POST /cart/items',
    async arrange({ shop, open }) {
      const shopper = await shop.newShopper();
      const app = await open({
        as: shopper,
        path: `products/${(await addProduct(shop, '20')).id}`,
      });
      return {
        app,
        button: app.button('shop.add'),
        told: () => app.see('checkout.add.all'),
        check: hasQty(shopper, 1),
      };
    },
  },
  {
    route: 'PUT /cart/items/:productId',
    repeatable: true,
    async arrange(test) {
      const { app, shopper } = await withCart(test, 'cart');
      return {
        app,
        button: null,
        act: () => app.button('common.more').click(),
        told: () => app.seeText(app.format.formatAed('300')),
        check: hasQty(shopper, 2),
      };
    },
  },
  {
    route: 'POST /orders',
    async arrange(test) {
      const { app, shopper } = await withCart(test, 'checkout');
      await payMethod(app, 'cod').click();
      return ordering(app, shopper, app.button('checkout.place'));
    },
  },
  {
    route: 'POST /payments/card',
    repeatable: true,
    async arrange(test) {
      const { app, shopper } = await withCart(test, 'checkout');
      return ordering(app, shopper, await enterCard(app, '150'));
    },
  },
  {
    route: 'DELETE /payments/card/:id',
    repeatable: true,
    async arrange(test) {
      const { app, shopper } = await withCart(test, 'checkout');
      await (await enterCard(app, '150', 'challenged')).click();
      await app.page.waitForURL(/\/demo\/bank\//);
      await app.go('payment');
      return {
        app,
        button: app.button('checkout.challenge.cancel'),
        told: () => app.see('checkout.payWith'),
        check: hasItems(shopper, '/orders', 0),
      };
    },
  },
  {
    route: 'POST /orders/:id/payment',
    async arrange({ shop, open }) {
      const { shopper, order, read } = await declinedCapture(shop);
      const app = await open({ as: shopper, path: `orders/${order.id}/pay` });
      return {
        ...ordering(app, shopper, await enterCard(app, '150')),
        check: async () => assert.equal((await read()).card.last4, '4242'),
      };
    },
  },
  {
    route: 'POST /addresses',
    name: 'over Place order',
    async arrange(test) {
      const { app, shopper } = await withCart(test, 'checkout');
      await payMethod(app, 'cod').click();
      await app.button('addresses.add').click();
      await typeAddress(app, { ...ADDRESS, area: 'Al Khan' });
      return {
        app,
        button: app.button('addresses.save'),
        told: () => app.button('checkout.place').click({ trial: true }),
        check: () =>
          Promise.all([hasItems(shopper, '/addresses', 2)(), hasItems(shopper, '/orders', 0)()]),
      };
    },
  },
  {
    route: 'PATCH /addresses/:id',
    async arrange(test) {
      const { app, shopper } = await withTwoAddresses(test);
      await app.button('common.edit').first().click();
      await app.field('addresses.fields.area').fill('Al Taawun');
      return {
        app,
        button: app.button('addresses.save'),
        told: () => app.seeText(/Al Taawun/),
        check: async () =>
          assert.equal((await itemsOf(shopper, '/addresses'))[0].area, 'Al Taawun'),
      };
    },
  },
  {
    route: 'POST /addresses/:id/default',
    async arrange(test) {
      const { app, shopper } = await withTwoAddresses(test);
      return {
        app,
        button: app.button('addresses.makeDefault'),
        told: () =>
          app.page
            .getByText(/Al Khan/)
            .locator('../../..')
            .getByText(app.t('addresses.default'))
            .waitFor(),
        check: async () => assert.equal((await itemsOf(shopper, '/addresses'))[0].area, 'Al Khan'),
      };
    },
  },
  {
    route: 'DELETE /addresses/:id',
    async arrange(test) {
      const { app, shopper } = await withTwoAddresses(test);
      await app.button('common.delete').last().click();
      return {
        app,
        button: app.page.getByRole('dialog').getByRole('button', { name: app.t('common.delete') }),
        told: () => app.page.getByText(/Al Khan/).waitFor({ state: 'hidden' }),
        check: hasItems(shopper, '/addresses', 1),
      };
    },
  },
  {
    route: 'POST /staff/card-actions/:id/payout',
    async arrange({ shop, open }) {
      const { shopper, order } = await declinedRefund(shop);
      const app = await open({ as: shop.staff, path: 'staff/cards' });
      const name = app.t('staff.cards.wallet.label');
      await app.page
        .getByRole('article')
        .filter({ hasText: String(order.number) })
        .getByRole('button', { name })
        .click();
      return {
        app,
        button: app.page.getByRole('dialog').getByRole('button', { name }),
        told: () => app.see('staff.cards.wallet.done', { amountAed: '150' }),
        check: async () => assert.equal((await shopper.get('/wallet')).balanceAed, '150.00'),
      };
    },
  },
];
