// Refusals, long names and large figures on the shopper's screens.
import { IBAN, receive } from '../../server/testing/rewards.js';
import { buy, grant, newQueen } from '../harness/rewards.js';
import { addAddress, addProduct, shopperWithCart } from '../harness/store.js';
import { askForCode, doing, press, scene, see, sheet, type, withId } from './steps.js';

const LONG_NAMES = {
  titleEn: 'Professional dual-boiler espresso machine with conical grinder, brushed steel, 2.8 L',
  titleAr: 'ماكينة إسبريسو احترافية بغلايتين مع مطحنة مخروطية، فولاذ مصقول، سعة 2.8 لتر',
  brand: 'Northern Emirates Coffee Works',
};

const stock = (shop, { boosted: { categoryId, imageIds } }, price, fields) =>
  addProduct(shop, price, { categoryId, imageIds, ...fields });

/** A Queen with six-figure points, and a costly cart of long names. */
async function bigSpender(shop, cast) {
  const costly = await stock(shop, cast, '12499.75', LONG_NAMES);
  const shopper = await newQueen(shop);
  await receive(shop, shopper, [[costly, 10]]);
  await grant(shop, shopper, 150_000);
  await shopper.post('/wallet/convert', { points: 12_300 });
  await addAddress(shopper, {
    area: 'Mohammed Bin Rashid City, District One West',
    building: 'The Residences, Tower 12, apartment 4507',
    recipient: 'Reception, ground floor',
  });
  await shopper.put(`/cart/items/${costly.id}`, { qty: 10 });
  await shopper.put(`/cart/items/${cast.product.id}`, { qty: 1 });
  return { shopper, costly };
}

const large = (name, screen, more) =>
  scene(`${name}-large`, screen, 'shopper', { arrange: bigSpender, ...more });

/** A new Guard with one cheap product, the last of its kind, in the cart. */
async function lastUnit(shop, cast) {
  const scarce = await stock(shop, cast, '39', { stock: 1 });
  const shopper = await shopperWithCart(shop, scarce);
  const sellOut = () =>
    shop.staff.patch(`/staff/products/${scarce.id}`, { stock: 0, stockSeen: 1 });
  return { shopper, scarce, sellOut };
}

async function soldOut(shop, cast) {
  const arranged = await lastUnit(shop, cast);
  await arranged.sellOut();
  return arranged;
}

async function withoutAddress(shop, { boosted }) {
  const shopper = await shop.newShopper({ afterLaunch: true });
  await shopper.put(`/cart/items/${boosted.id}`, { qty: 1 });
  return { shopper };
}

async function withdrawing(shop) {
  const shopper = await newQueen(shop);
  for (const status of ['rejected', 'approved']) {
    const { id } = await shopper.post('/withdrawals', { amountAed: '60', iban: IBAN });
    await shop.staff.post(`/staff/withdrawals/${id}/status`, { status, note: 'Checked by phone' });
  }
  return { shopper };
}

async function withFriends(shop, { product }) {
  const shopper = await shop.newShopper({ afterLaunch: true });
  const friend = () => shop.newShopper({ referralCode: shopper.user.referralCode });
  await friend();
  await buy(await friend(), [[product]]);
  return { shopper };
}

const pay = (app) => app.page.getByRole('dialog').getByRole('button').last().click();
const slide = (number) => doing(press('onboarding.slide', { number, total: 3 }));

export const RARE_SCENES = [
  scene('intro-earn', 'Intro', undefined, slide(2)),
  scene('intro-climb', 'Intro', undefined, slide(3)),
  scene(
    'sign-in-refused',
    'SignIn',
    undefined,
    doing('onboarding.signIn.use.email', 'onboarding.referral.ask', 'onboarding.signIn.send'),
  ),
  scene(
    'sign-in-code-refused',
    'SignInCode',
    undefined,
    doing(askForCode, type('onboarding.code.label', '000000'), see('errors.wrong_code')),
  ),
  scene('products-department', 'Products', 'guard', {
    params: ({ boosted }) => ({ categoryId: boosted.categoryPath[0] }),
  }),
  scene('product-sold-out', 'Product', 'shopper', {
    arrange: soldOut,
    ...withId(({ scarce }) => scarce),
  }),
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
  scene('wallet-typed', 'Wallet', 'guard', doing(type('wallet.convert.label', '1500'))),
  scene('wallet-below-zero', 'Wallet', 'referrer'),
  scene('withdraw-refused', 'Withdraw', 'shopper', {
    arrange: withdrawing,
    ...doing(type('wallet.withdraw.amount', '900'), type('wallet.withdraw.iban', 'GB29')),
  }),
  scene('referral-friends', 'Referral', 'shopper', { arrange: withFriends }),
  large('rewards', 'Rewards'),
  large('clearing', 'Clearing'),
  large(
    'product',
    'Product',
    withId(({ costly }) => costly),
  ),
  large('cart', 'Cart'),
  large('checkout', 'Checkout'),
];
