import { advance } from '../harness/rewards.js';
import { newRecords } from '../harness/staff.js';
import { RARE_SCENES } from './rare-scenes.js';
import { askForCode, doing, press, scene, sheet, type, withId } from './steps.js';

async function entryOf(shopper, kind, status = 'cleared') {
  const { items } = await shopper.get(`/points?status=${status}`);
  const entry = items.find(({ reason, type }) => (reason ?? type) === kind);
  if (!entry) throw new Error(`The cast has no ${status} ${kind} entry`);
  return entry;
}

const receipt = (name, as, kind, status) =>
  scene(`receipt-${name}`, 'Receipt', as, {
    params: async (cast) => ({ id: (await entryOf(cast[as], kind, status)).id }),
  });

const news = (name, as) => scene(`news-${name}`, 'Home', as, { news: true, ...sheet() });

const onboarding = [
  scene('intro', 'Intro'),
  scene('sign-in', 'SignIn'),
  scene('sign-in-code', 'SignInCode', undefined, { lostOnReload: true, act: askForCode }),
];

const shop = [
  scene('home', 'Home', 'guard'),
  scene('home-scout', 'Home', 'newcomer'),
  scene('categories', 'Categories', 'guard'),
  scene('products', 'Products', 'guard'),
  scene('products-empty', 'Products', 'guard', { params: () => ({ q: 'zzzz' }) }),
  scene('products-filter', 'Products', 'guard', sheet('shop.filter.title')),
  scene('products-sort', 'Products', 'guard', sheet('shop.sort.title')),
  scene(
    'product',
    'Product',
    'guard',
    withId((cast) => cast.product),
  ),
  scene(
    'product-campaign',
    'Product',
    'scout',
    withId((cast) => cast.boosted),
  ),
];

const checkout = [
  scene('cart', 'Cart', 'guard'),
  scene('cart-first-order', 'Cart', 'firstBuyer'),
  scene('cart-empty', 'Cart', 'newcomer'),
  scene('checkout', 'Checkout', 'guard'),
  scene('checkout-card', 'Checkout', 'firstBuyer', sheet('checkout.toCard')),
  scene('addresses', 'Addresses', 'guard'),
  scene('addresses-empty', 'Addresses', 'newcomer'),
  scene('address', 'Address', 'guard'),
  scene('address-refused', 'Address', 'phoneless', { act: press('addresses.save') }),
];

const rewards = [
  scene('rewards-guard', 'Rewards', 'guard'),
  scene('rewards-new-scout', 'Rewards', 'newcomer'),
  scene('rewards-scout', 'Rewards', 'scout'),
  scene('rewards-queen', 'Rewards', 'queen'),
  scene('rewards-below-zero', 'Rewards', 'referrer'),
  news('welcome-scout', 'welcomedScout'),
  news('welcome-guard', 'welcomedGuard'),
  news('promotion', 'promoted'),
  news('drop', 'demoted'),
  scene('tiers', 'Tiers', 'guard'),
  scene('clearing', 'Clearing', 'guard'),
  scene('clearing-empty', 'Clearing', 'newcomer'),
  scene('referral', 'Referral', 'queen'),
  scene('referral-empty', 'Referral', 'newcomer'),
  scene('ledger', 'Ledger', 'queen'),
  scene('ledger-empty', 'Ledger', 'newcomer', {
    act: (app) => app.radio('rewards.statuses.void').click(),
  }),
  receipt('pending', 'guard', 'order', 'pending'),
  receipt('cleared', 'guard', 'order'),
  receipt('void', 'guard', 'order', 'void'),
  receipt('returned-goods', 'queen', 'items_returned'),
  receipt('shortfall', 'returner', 'shortfall'),
  receipt('reversed-review', 'returner', 'reviewed_item_returned'),
  receipt('reversed-referral', 'referrer', 'friend_returned_order'),
  receipt('reused-phone', 'reuser', 'phone_reused'),
  receipt('conversion', 'guard', 'converted'),
  receipt('withdrawal', 'queen', 'withdrawal_requested'),
  receipt('bonus', 'scout', 'phone'),
  scene('wallet', 'Wallet', 'queen'),
  scene('wallet-empty', 'Wallet', 'newcomer'),
  scene('withdraw', 'Withdraw', 'queen'),
  scene('withdraw-locked', 'Withdraw', 'scout'),
];

const orders = [
  scene('orders', 'Orders', 'guard'),
  scene('orders-empty', 'Orders', 'newcomer'),
  scene(
    'order',
    'Order',
    'guard',
    withId((cast) => cast.guard.orders[0]),
  ),
  scene(
    'order-returned',
    'Order',
    'returner',
    withId((cast) => cast.returned),
  ),
  scene('order-cancel', 'Order', 'customer', {
    ...withId((cast) => cast.busy.placed),
    ...sheet('orders.cancel.action'),
  }),
  scene(
    'order-cancelled',
    'Order',
    'guard',
    withId(({ guard }) => guard.orders.find(({ status }) => status === 'cancelled')),
  ),
  scene('return', 'Return', 'guard', {
    params: ({ guard }) => ({ orderId: guard.orders.find(({ deliveredAt }) => deliveredAt).id }),
    act: press('common.more'),
  }),
  scene(
    'order-returning',
    'Order',
    'customer',
    withId((cast) => cast.busy.delivered),
  ),
  scene('return-cash', 'Return', 'customer', {
    params: ({ busy }) => ({ orderId: busy.delivered.id }),
    ...doing(type('orders.returns.iban', 'AE07 0331'), 'orders.returns.send'),
  }),
  scene('review', 'Review', 'guard', {
    async params({ guard }) {
      const [{ orderId, productId }] = (await guard.get('/reviews/due')).items;
      return { orderId, productId };
    },
  }),
  scene('reviews-due', 'ReviewsDue', 'guard'),
  scene('reviews-due-empty', 'ReviewsDue', 'newcomer'),
];

const account = [
  scene('account', 'Account', 'guard'),
  scene('account-phoneless', 'Account', 'phoneless'),
  scene('profile', 'Profile', 'guard'),
  scene('verify-phone', 'VerifyPhone', 'phoneless'),
  scene('delete-account', 'DeleteAccount', 'queen'),
  scene('inbox', 'Inbox', 'queen'),
  scene('inbox-empty', 'Inbox', 'newcomer'),
  scene('tickets', 'Tickets', 'customer'),
  scene('tickets-empty', 'Tickets', 'newcomer'),
  scene(
    'ticket',
    'Ticket',
    'customer',
    withId((cast) => cast.busy.ticket),
  ),
  scene('ticket-new', 'NewTicket', 'guard'),
  scene('seller', 'Seller', 'guard'),
  scene(
    'seller-categories',
    'Seller',
    'guard',
    doing(
      type('support.seller.company', 'Falaj Trading'),
      type('support.seller.licenceNo', 'CN1234567'),
      'common.continue',
    ),
  ),
  scene('seller-status', 'Seller', 'customer'),
];

const CONSOLE_TABS = `overview orders returns withdrawals tickets applications cards shoppers
  campaigns products categories csv settings log`.split(/\s+/);

const tab = (name) => ({ params: () => ({ tab: name }) });

async function approvedReturn(shop) {
  const { request } = await newRecords(shop);
  return { request: await advance(shop.staff, 'returns', request, 'approved') };
}

const staff = [
  ...CONSOLE_TABS.map((name) => [name, 'Staff', tab(name)]),
  ['campaign-form', 'Staff', { ...tab('campaigns'), ...sheet('staff.campaigns.create') }],
  [
    'unsaved-question',
    'Staff',
    {
      ...tab('settings'),
      ...sheet(
        'staff.settings.fee.change',
        (app) => app.page.getByRole('dialog').getByRole('textbox').fill('12'),
        'common.close',
        (app) => app.see('common.discard.title'),
      ),
    },
  ],
  ['order', 'StaffOrder', withId((cast) => cast.busy.placed)],
  ['return', 'StaffReturn', withId((cast) => cast.busy.request)],
  [
    'refund',
    'StaffReturn',
    {
      arrange: approvedReturn,
      ...withId(({ request }) => request),
      ...sheet('staff.steps.refunded'),
    },
  ],
  [
    'tickets-answered',
    'Staff',
    { ...tab('tickets'), act: (app) => app.radio('staff.statuses.answered').click() },
  ],
  ['ticket', 'StaffTicket', withId((cast) => cast.busy.ticket)],
  ['product', 'StaffProduct', withId((cast) => cast.product)],
  ['shopper', 'StaffShopper', withId((cast) => cast.queen.user)],
  [
    'receipt',
    'StaffReceipt',
    { params: ({ busy }) => ({ id: busy.shopper.user.id, entryId: busy.grant.id }) },
  ],
].map(([name, screen, more]) => scene(`staff-${name}`, screen, 'staff', more));

export const SCENES = [
  onboarding,
  shop,
  checkout,
  rewards,
  orders,
  account,
  staff,
  RARE_SCENES,
].flat();
