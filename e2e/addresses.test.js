import assert from 'node:assert/strict';
import { eventually } from './harness/eventually.js';
import { inBothLanguages } from './harness/index.js';
import {
  ADDRESS,
  addAddress,
  addProduct,
  holding,
  orderShown,
  payMethod,
  shopperWithCart,
  typeAddress,
} from './harness/store.js';

const addressesOf = async (shopper) => (await shopper.get('/addresses')).items;

async function save(app) {
  await app.button('addresses.save').click();
  await app.button('addresses.save').waitFor({ state: 'hidden' });
}

inBothLanguages(
  'with location denied, a typed address is saved and chosen at Checkout',
  async ({ shop, open }) => {
    const shopper = await shopperWithCart(shop, await addProduct(shop, '200'));
    const app = await open({ as: shopper, path: 'checkout', permissions: [] });
    await app.button('addresses.add').click();
    await app.button('addresses.map.locate').click();
    await app.see('addresses.map.denied');
    await app.button('addresses.save').click();
    await app.see('errors.fields_to_fix');
    await typeAddress(app, {
      ...ADDRESS,
      emirate: 'fujairah',
      area: 'Al Faseel',
      phone: '٠٥٠ ١٢٣ ٤٥٦٧',
    });
    await save(app);

    const typed = holding(app, 'radio', 'Al Faseel');
    await eventually(() => typed.isChecked());
    await holding(app, 'radio', ADDRESS.area).click();
    await typed.click();
    await payMethod(app, 'cod').click();
    await app.button('checkout.place').click();
    const { addressSnapshot } = await shopper.get(`/orders/${await orderShown(app)}`);
    const { emirate, phone, lat } = addressSnapshot;
    assert.deepEqual([emirate, phone, lat], ['fujairah', '+971501234567', null]);
  },
);

inBothLanguages(
  'the pin starts at the current location and can be dragged',
  async ({ shop, open }) => {
    const shopper = await shop.newShopper();
    const app = await open({
      as: shopper,
      path: 'addresses',
      permissions: ['geolocation'],
      geolocation: { latitude: 51.5, longitude: -0.1 },
    });
    await app.see('addresses.empty');
    await app.button('addresses.add').click();
    await typeAddress(app, { ...ADDRESS, emirate: 'dubai', recipient: 'Reception' });
    await app.button('addresses.map.locate').click();
    await app.see('addresses.map.abroad');
    await app.context.setGeolocation({ latitude: 25.08, longitude: 55.14 });
    await app.button('addresses.map.locate').click();
    await app.see('addresses.map.approximate');
    assert.deepEqual(await app.accessProblems(), []);
    await save(app);
    const [located] = await addressesOf(shopper);
    assert.deepEqual([located.lat, located.lng, located.recipient], [25.08, 55.14, 'Reception']);

    await app.button('common.edit').click();
    const pin = app.field('addresses.map.pin');
    await pin.hover();
    const { x, y, width, height } = await pin.boundingBox();
    await app.page.mouse.down();
    await app.page.mouse.move(x + width / 2 + 40, y + height / 2 - 16, { steps: 4 });
    await app.page.mouse.up();
    await app.screenshot('address');
    await save(app);
    const [{ lat, lng }] = await addressesOf(shopper);
    assert.deepEqual([lat.toFixed(2), lng.toFixed(1)], ['25.14', '55.3']);
  },
);

inBothLanguages('a tap drops the pin, and it can be removed', async ({ shop, open }) => {
  const shopper = await shop.newShopper();
  const { id } = await addAddress(shopper, { emirate: 'dubai' });
  const app = await open({ as: shopper, path: `address/${id}` });
  await app.field('addresses.map.label').locator('svg').click();
  await save(app);
  const [{ lat, lng }] = await addressesOf(shopper);
  assert.deepEqual([lat.toFixed(1), lng.toFixed(1)], ['25.2', '55.3']);

  await app.go('addresses');
  await app.button('common.edit').click();
  await app.button('addresses.map.remove').click();
  await save(app);
  assert.equal((await addressesOf(shopper))[0].lat, null);
});

inBothLanguages(
  'an address is made the default, and deleted after a question',
  async ({ shop, open }) => {
    const shopper = await shop.newShopper();
    await addAddress(shopper);
    await addAddress(shopper, { emirate: 'ajman', area: 'Al Nuaimiya' });
    const app = await open({ as: shopper, path: 'addresses' });
    await app.button('addresses.makeDefault').click();
    await app.page
      .getByText(/Al Nuaimiya/)
      .locator('../../..')
      .getByText(app.t('addresses.default'))
      .waitFor();
    await app.screenshot('addresses');

    await app.button('common.delete').first().click();
    await app.page
      .getByRole('dialog')
      .getByRole('button', { name: app.t('common.delete') })
      .click();
    await app.page.getByText(/Al Nuaimiya/).waitFor({ state: 'hidden' });
    assert.deepEqual(
      (await addressesOf(shopper)).map(({ area, isDefault }) => [area, isDefault]),
      [[ADDRESS.area, true]],
    );
  },
);

inBothLanguages('a pin in another emirate or in the sea is asked about', async ({ shop, open }) => {
  const shopper = await shop.newShopper();
  const { id } = await addAddress(shopper, { emirate: 'fujairah', lat: 25.8, lng: 54.5 });
  const app = await open({ as: shopper, path: `address/${id}` });
  const [chosen, actual] = ['fujairah', 'dubai'].map((one) => app.t(`addresses.emirates.${one}`));
  await app.see('addresses.map.offLand', { chosen });
  await shopper.patch(`/addresses/${id}`, { lat: 25.1, lng: 55.3 });
  await app.go(`address/${id}`);
  await app.see('addresses.map.elsewhere', { chosen, actual });
  await app.field('addresses.fields.phone').fill('04 123 4567');
  await app.button('addresses.save').click();
  await app.button('addresses.map.change').click();
  assert.equal((await addressesOf(shopper))[0].phone, shopper.user.phone);
  await app.button('addresses.save').click();
  await app.button('addresses.map.keep').click();
  await app.button('addresses.save').waitFor({ state: 'hidden' });
  assert.equal((await addressesOf(shopper))[0].phone, '+97141234567');
});
