import { IBAN } from '../../../server/testing/rewards.js';
import { buy, newQueen } from '../../harness/rewards.js';
import { large } from '../extremes.js';
import { doing, scene, sheet, type } from '../steps.js';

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
  scene('inbox', 'Inbox', 'queen'),
  scene('inbox-empty', 'Inbox', 'newcomer'),
  scene('wallet-typed', 'Wallet', 'guard', doing(type('wallet.convert.label', '1500'))),
  scene('wallet-below-zero', 'Wallet', 'referrer'),
  scene('withdraw-refused', 'Withdraw', 'shopper', {
    arrange: withdrawing,
    ...doing(type('wallet.withdraw.amount', '900'), type('wallet.withdraw.iban', 'GB29')),
  }),
  scene('referral-friends', 'Referral', 'shopper', { arrange: withFriends }),
  large('rewards', 'Rewards'),
  large('clearing', 'Clearing'),
];
