// Each step acts through the API and on the model. `pick` and `upTo` make its choices.
import assert from 'node:assert/strict';
import { advance, buy, deliver } from '../../demo/driver.js';
import {
  DAY,
  asAed,
  countedOrders,
  heldMilestones,
  pointsKept,
  post,
  price,
  refundedSoFar,
  standingOf,
  termsAt,
} from './programme.js';

export const ordersIn = (shopper, ...statuses) =>
  shopper.orders.filter(({ status }) => statuses.includes(status));

function campaignPercent({ campaigns, now }, tier, { categories }) {
  const dubaiHour = (new Date(now).getUTCHours() + 4) % 24;
  const covers = ({ from, until, categoryId, tiers, hours }) =>
    from <= now &&
    now < until &&
    (!categoryId || categories.includes(categoryId)) &&
    (!tiers || tiers.includes(tier)) &&
    (!hours || hours.includes(dubaiHour));
  return Math.max(100, ...campaigns.filter(covers).map(({ percent }) => percent));
}

function refusalOf(shopper, payMethod) {
  if (shopper.isSuspended) return 'account_suspended';
  if (payMethod !== 'cod') return null;
  if (shopper.refusedParcels >= 2) return 'cash_off';
  const open = ordersIn(shopper, 'placed').filter((placed) => placed.payMethod === 'cod');
  return open.length >= 5 ? 'cash_orders_open' : null;
}

async function order(world, shopper, { pick, upTo }) {
  const { tier } = standingOf(world, shopper);
  const affordable = world.products.filter((product) => product.price <= shopper.dearest);
  const lines = [...new Set([0, 1, 2].map(() => pick(affordable)))].map((product) => ({
    product,
    price: product.price,
    qty: 1 + upTo(3),
    refunded: 0,
    claimed: 0,
    percent: campaignPercent(world, tier, product),
  }));
  const credit = pick([{}, {}, { useWallet: true }, { usePoints: true }]);
  const placed = price(world, shopper, lines, credit);
  const methods = placed.toPay <= 2000_00 ? ['card', 'cod'] : ['card'];
  const payMethod = placed.toPay === 0 ? 'wallet' : pick(methods);
  const units = lines.map(({ product, qty }) => [product, qty]);
  const buying = buy(shopper.api, units, { payMethod, ...credit });

  const code = refusalOf(shopper, payMethod);
  if (code) {
    await assert.rejects(buying, { code });
    for (const [{ id }] of units) await shopper.api.put(`/cart/items/${id}`, { qty: 0 });
    return world.saw(code);
  }
  const reply = await buying;
  assert.deepEqual(
    [reply.welcomeDiscount, reply.total, reply.points],
    [asAed(placed.discount), asAed(placed.toPay), pointsKept(placed)],
  );
  if (post(world, shopper, 'redeem', -placed.converted)) world.saw('paid with points');
  shopper.wallet += placed.converted - placed.walletUsed;
  const entry = post(world, shopper, 'order', reply.points, { clearsAt: null, earnedBy: placed });
  const record = { id: reply.id, payMethod, status: 'placed', openReturns: 0, entry };
  shopper.orders.push(Object.assign(placed, record));
  world.saw(`${payMethod} order`);
}

async function cancel(world, shopper, { pick }) {
  const placed = pick(ordersIn(shopper, 'placed'));
  if (!placed) return;
  if (pick([true, false])) await shopper.api.post(`/orders/${placed.id}/cancel`);
  else {
    const isCash = placed.payMethod === 'cod';
    await advance(world.staff, 'orders', placed, isCash ? 'shipped' : 'paid', 'cancelled');
    if (isCash) shopper.refusedParcels++;
  }
  placed.status = 'cancelled';
  if (placed.entry) placed.entry.isVoid = true;
  shopper.wallet += placed.walletUsed - refundedSoFar(placed).toWallet;
}

function reachMilestone(world, shopper, placed, clearsAt) {
  const counted = countedOrders(shopper);
  const milestone = counted.length;
  const isHeld = heldMilestones(shopper).some((entry) => entry.milestone === milestone);
  if (placed.tier !== 'scout' || !counted.includes(placed) || isHeld) return;
  const points = termsAt(world).milestones[milestone] ?? 0;
  if (post(world, shopper, 'campaign', points, { clearsAt, milestone })) world.saw('milestone');
}

async function delivery(world, shopper, { pick }) {
  const placed = pick(ordersIn(shopper, 'placed'));
  if (!placed) return;
  await deliver(world.staff, placed);
  const tiers = [placed.tier, standingOf(world, shopper).tier];
  const clearsAt = world.now + Math.min(...tiers.map((one) => placed.terms.tiers[one].days)) * DAY;
  Object.assign(placed, { status: 'delivered', returnsClose: world.now + 14 * DAY });
  if (placed.entry) placed.entry.clearsAt = clearsAt;
  if (placed.payMethod === 'cod' && shopper.refusedParcels < 2) shopper.refusedParcels = 0;
  world.instants.push(clearsAt, placed.returnsClose);
  reachMilestone(world, shopper, placed, clearsAt);

  const { referrer } = shopper;
  if (!referrer || shopper.hasHadDelivery) return;
  shopper.hasHadDelivery = true;
  const points = referrer.isSuspended ? 0 : termsAt(world).bonuses.referral;
  placed.referralAward = post(world, referrer, 'referral', points, { earnedBy: placed });
}

async function review(world, shopper, { pick }) {
  const bought = pick(ordersIn(shopper, 'delivered', 'returned'));
  if (!bought) return;
  const line = pick(bought.lines);
  const writing = shopper.api.post('/reviews', {
    orderId: bought.id,
    productId: line.product.id,
    rating: 4,
  });
  if (shopper.isSuspended) return assert.rejects(writing, { code: 'account_suspended' });
  if (line.refunded === line.qty) return assert.rejects(writing, { code: 'not_reviewable' });
  if (line.isReviewed) return assert.rejects(writing, { code: 'already_reviewed' });
  await writing;
  line.isReviewed = true;
  line.award = post(world, shopper, 'review', termsAt(world).bonuses.review, { earnedBy: bought });
}

/** Each step with how often it is taken. */
export const orderSteps = [
  [order, 6],
  [cancel, 1],
  [delivery, 6],
  [review, 1],
];
