import { large, lastUnit, soldOut } from '../extremes.js';
import { doing, press, scene, see, sheet, staffScene, tab } from '../steps.js';

async function withoutAddress(shop, { boosted }) {
  const shopper = await shop.newShopper({ afterLaunch: true });
  await shopper.put(`/cart/items/${boosted.id}`, { qty: 1 });
  return { shopper };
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
  scene('addresses-delete', 'Addresses', 'guard', sheet('common.delete')),
  large('cart', 'Cart'),
  large('checkout', 'Checkout'),
];
