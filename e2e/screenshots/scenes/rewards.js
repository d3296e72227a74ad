import { IBAN } from '../../../server/testing/rewards.js';
import { buy, newQueen, receive } from '../../harness/rewards.js';
import { addProduct } from '../../harness/store.js';
import { large } from '../extremes.js';
import { doing, scene, sheet, type, withId } from '../steps.js';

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

const popup = (name, as, more) =>
  scene(`popup-${name}`, 'Home', as, { news: true, ...sheet(), ...more });

/** A Scout with so many ordinary orders delivered, and one more on its way if `placed`. */
const scoutAfter = (delivered, { placed } = {}) => ({
  async arrange(shop, { boosted: { imageIds } }) {
    const shopper = await shop.newShopper({ afterLaunch: true });
    await shopper.post('/rewards/seen', { tier: 'scout' });
    const lines = [[await addProduct(shop, '160', { imageIds })]];
    let order;
    for (let count = 0; count < delivered; count++) order = await receive(shop, shopper, lines);
    return { shopper, order: placed ? await buy(shopper, lines) : order };
  },
});

async function suspended(shop) {
  const shopper = await shop.newShopper({ afterLaunch: true });
  await shop.staff.post(`/staff/shoppers/${shopper.user.id}/suspension`, {
    reason: 'Several accounts share your address. Please write to us.',
    reasonAr: 'عدة حسابات تستخدم عنوانك. نرجو مراسلتنا.',
  });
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

export default [
  scene('home', 'Home', 'guard'),
  scene('home-scout', 'Home', 'newcomer'),
  scene('home-guest', 'Home', undefined, doing('onboarding.lookAround')),
  scene('home-third-order', 'Home', 'shopper', scoutAfter(3)),
  scene('rewards-guard', 'Rewards', 'guard'),
  scene('rewards-new-scout', 'Rewards', 'newcomer'),
  scene('rewards-scout', 'Rewards', 'scout'),
  scene('rewards-queen', 'Rewards', 'queen'),
  scene('rewards-below-zero', 'Rewards', 'referrer'),
  popup('welcome-scout', 'welcomedScout'),
  popup('welcome-guard', 'welcomedGuard'),
  popup('welcome-invited', 'shopper', {
    arrange: async (shop, { guard: { user } }) => ({
      shopper: await shop.newShopper({ afterLaunch: true, referralCode: user.referralCode }),
    }),
  }),
  popup('promotion', 'promoted'),
  popup('drop', 'demoted'),
  popup('milestone', 'shopper', scoutAfter(2)),
  scene('rewards-third-order', 'Rewards', 'shopper', scoutAfter(3)),
  scene('rewards-suspended', 'Rewards', 'shopper', { arrange: suspended }),
  scene('way-up', 'WayUp', 'shopper', scoutAfter(4, { placed: true })),
  scene('order-milestone', 'Order', 'shopper', {
    ...scoutAfter(1, { placed: true }),
    ...withId(({ order }) => order),
  }),
  scene('gains', 'Gains', 'guard'),
  scene('gains-delivery', 'Gains', 'queen', { params: () => ({ part: 'freeDelivery' }) }),
  scene('gains-empty', 'Gains', 'newcomer', { params: () => ({ part: 'savedElsewhere' }) }),
  scene('how-rewards-work', 'HowRewardsWork', 'newcomer'),
  scene('tiers', 'Tiers', 'guard'),
  scene('tiers-guest', 'Tiers'),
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
  scene('receipt-milestone', 'Receipt', 'shopper', {
    ...scoutAfter(2),
    params: async ({ shopper }) => ({ id: (await entryOf(shopper, 'milestone', 'pending')).id }),
  }),
  receipt('bonus', 'scout', 'phone'),
  scene('wallet', 'Wallet', 'queen'),
  scene('wallet-empty', 'Wallet', 'newcomer'),
  scene('withdraw', 'Withdraw', 'queen'),
  scene('withdraw-locked', 'Withdraw', 'scout'),
  scene('inbox', 'Inbox', 'queen'),
  scene('inbox-empty', 'Inbox', 'newcomer'),
  scene('wallet-typed', 'Wallet', 'guard', doing(type('wallet.convert.label', '1500'))),
  scene('wallet-below-zero', 'Wallet', 'referrer'),
  scene('withdraw-refused', 'Withdraw', 'shopper', {
    arrange: withdrawing,
    ...doing(type('wallet.withdraw.amount', '900'), type('wallet.withdraw.iban', 'GB29')),
  }),
  scene('withdraw-question', 'Withdraw', 'queen', {
    ...sheet(
      type('wallet.withdraw.amount', '60'),
      type('wallet.withdraw.iban', IBAN),
      type('wallet.withdraw.holder', 'Test Holder'),
      'wallet.withdraw.action',
    ),
  }),
  scene('referral-friends', 'Referral', 'shopper', { arrange: withFriends }),
  large('rewards', 'Rewards'),
  large('clearing', 'Clearing'),
];
