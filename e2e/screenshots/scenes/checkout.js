import { declinedCapture, declinedRefund } from '../../harness/cards.js';
import { addAddress, addProduct, holding, shopperWithCart } from '../../harness/store.js';
import { large, lastUnit, soldOut } from '../extremes.js';
import { doing, press, scene, see, sheet, staffScene, tab, withId } from '../steps.js';

async function withoutAddress(shop, { boosted }) {
  const shopper = await shop.newShopper({ afterLaunch: true });
  await shopper.put(`/cart/items/${boosted.id}`, { qty: 1 });
  return { shopper };
}

async function withShortLines(shop, { boosted }) {
  const [few, none] = [
    await addProduct(shop, '85', { stock: 2 }),
    await addProduct(shop, '2500', { stock: 0 }),
  ];
  const shopper = await shopperWithCart(shop, boosted, none);
  await shopper.put(`/cart/items/${few.id}`, { qty: 3 });
  return { shopper };
}

async function withStrayPin(shop) {
  const shopper = await shop.newShopper();
  return { shopper, address: await addAddress(shopper, { lat: 25.1, lng: 55.3 }) };
}

const switchToPoints = (app) =>
  holding(app, 'switch', app.t('checkout.points.use', { points: 300, amount: '3' })).click();

async function backFromBank(app) {
  await app.page.waitForURL(/demo\/bank/);
  await app.page.goBack();
}

const pay = (app) => app.page.getByRole('dialog').getByRole('button').last().click();

export default [
  scene('cart', 'Cart', 'guard'),
  scene('cart-first-order', 'Cart', 'firstBuyer'),
  scene('cart-empty', 'Cart', 'newcomer'),
  scene('checkout', 'Checkout', 'guard'),
  scene('checkout-card', 'Checkout', 'firstBuyer', sheet('checkout.toCard')),
  scene('addresses', 'Addresses', 'guard'),
  scene('addresses-empty', 'Addresses', 'newcomer'),
  scene('address', 'Address', 'guard'),
  scene('address-refused', 'Address', 'phoneless', { act: press('addresses.save') }),
  staffScene('cards', 'Staff', tab('cards')),
  scene('cart-sold-out', 'Cart', 'shopper', { arrange: soldOut }),
  scene('checkout-no-address', 'Checkout', 'shopper', { arrange: withoutAddress }),
  scene('checkout-shortage', 'Checkout', 'shopper', {
    arrange: lastUnit,
    ...doing(
      (app, { shopper, product }) => shopper.put(`/cart/items/${product.id}`, { qty: 1 }),
      see('checkout.payWith'),
      (app, { sellOut }) => sellOut(),
      'checkout.toCard',
      see('errors.out_of_stock'),
    ),
  }),
  scene(
    'checkout-card-refused',
    'Checkout',
    'firstBuyer',
    sheet('checkout.toCard', see('checkout.card.title'), pay, see('errors.fields_to_fix')),
  ),
  scene(
    'checkout-declined',
    'Checkout',
    'firstBuyer',
    sheet('checkout.toCard', 'checkout.card.declined', pay, see('errors.card_declined')),
  ),
  scene('cart-with-points', 'Cart', 'firstBuyer', { act: switchToPoints }),
  scene('cart-short', 'Cart', 'shopper', { arrange: withShortLines }),
  scene('checkout-short', 'Checkout', 'shopper', { arrange: withShortLines }),
  scene(
    'checkout-challenge',
    'Checkout',
    'firstBuyer',
    doing(
      'checkout.toCard',
      'checkout.card.challenged',
      pay,
      backFromBank,
      see('checkout.challenge.title'),
    ),
  ),
  scene('payment-return', 'PaymentReturn', 'guard'),
  scene('pay-again', 'PayAgain', 'shopper', {
    arrange: declinedCapture,
    ...withId(({ order }) => order),
  }),
  staffScene('cards-declined', 'Staff', { arrange: declinedRefund, ...tab('cards') }),
  staffScene('cards-transfer', 'Staff', {
    arrange: declinedRefund,
    ...tab('cards'),
    ...sheet('staff.cards.transfer.label'),
  }),
  scene('address-stray-pin', 'Address', 'shopper', {
    arrange: withStrayPin,
    ...withId(({ address }) => address),
    ...sheet((app) => app.page.getByRole('alert').waitFor(), 'addresses.save'),
  }),
  scene('addresses-delete', 'Addresses', 'guard', sheet('common.delete')),
  large('cart', 'Cart'),
  large('checkout', 'Checkout'),
];
