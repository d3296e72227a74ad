// Each step acts through the API and on the model. `pick` and `upTo` make its choices.
import assert from 'node:assert/strict';
import { advance, askToReturn, buy, deliver, refund } from '../../demo/driver.js';
import {
  DAY,
  TERMS,
  asAed,
  pointsKept,
  post,
  price,
  refundedSoFar,
  reverse,
  standingOf,
} from './programme.js';

const ordersIn = (shopper, ...statuses) =>
  shopper.orders.filter(({ status }) => statuses.includes(status));

function campaignPercent({ campaigns, now }, { categories }) {
  const covers = ({ from, until, categoryId }) =>
    from <= now && now < until && (!categoryId || categories.includes(categoryId));
  return Math.max(100, ...campaigns.filter(covers).map(({ percent }) => percent));
}

export async function order(world, shopper, { pick, upTo }) {
  const lines = [...new Set([0, 1, 2].map(() => pick(world.products)))].map((product) => ({
    product,
    price: product.price,
    qty: 1 + upTo(3),
    refunded: 0,
    claimed: 0,
    percent: campaignPercent(world, product),
  }));
  const useWallet = pick([false, true]);
  const placed = price(shopper, lines, useWallet, world.now);
  const methods = placed.toPay <= 2000_00 ? ['card', 'cod'] : ['card'];
  const payMethod = placed.toPay === 0 ? 'wallet' : pick(methods);
  const units = lines.map(({ product, qty }) => [product, qty]);
  const reply = await buy(shopper.api, units, { payMethod, useWallet });
  assert.deepEqual(
    [reply.welcomeDiscount, reply.total, reply.points],
    [asAed(placed.discount), asAed(placed.toPay), pointsKept(placed)],
  );
  shopper.wallet -= placed.walletUsed;
  const entry = post(shopper, 'order', pointsKept(placed), null);
  shopper.orders.push({ ...placed, id: reply.id, payMethod, status: 'placed', entry });
  world.saw(`${payMethod} order`);
}

export async function cancel(world, shopper, { pick }) {
  const placed = pick(ordersIn(shopper, 'placed'));
  if (!placed) return;
  if (pick([true, false])) await shopper.api.post(`/orders/${placed.id}/cancel`);
  else {
    const next = placed.payMethod === 'cod' ? 'shipped' : 'paid';
    await advance(world.staff, 'orders', placed, next, 'cancelled');
  }
  placed.status = 'cancelled';
  if (placed.entry) placed.entry.isVoid = true;
  shopper.wallet += placed.walletUsed;
}

export async function delivery(world, shopper, { pick }) {
  const placed = pick(ordersIn(shopper, 'placed'));
  if (!placed) return;
  await deliver(world.staff, placed);
  const days = Math.min(TERMS[placed.tier].days, TERMS[standingOf(shopper, world.now).tier].days);
  Object.assign(placed, { status: 'delivered', returnsClose: world.now + 14 * DAY });
  if (placed.entry) placed.entry.clearsAt = world.now + days * DAY;
  world.instants.push(world.now + days * DAY, placed.returnsClose);
  if (!shopper.referrer || shopper.referralOrder) return;
  shopper.referralOrder = placed;
  post(shopper.referrer, 'referral', 500, world.now);
}

export async function returnRequest(world, shopper, { pick, upTo }) {
  const bought = pick(ordersIn(shopper, 'delivered').slice(-2));
  const all = pick([true, false]);
  const units = (bought?.lines ?? [])
    .map((line) => [line, all ? line.qty - line.claimed : upTo(line.qty - line.claimed + 1)])
    .filter(([, qty]) => qty > 0);
  if (units.length === 0) return;
  const iban = bought.payMethod === 'cod' ? pick([undefined, world.iban]) : undefined;
  const asked = units.map(([line, qty]) => [line.product, qty]);
  const asking = askToReturn(shopper.api, bought, asked, { iban });
  if (world.now >= bought.returnsClose)
    return assert.rejects(asking, { code: 'return_window_closed' });
  shopper.returns.push({ id: (await asking).id, bought, units, iban });
  for (const [line, qty] of units) line.claimed += qty;
}

function takeBackPoints(world, shopper, { bought, units }, before, after) {
  const { entry } = bought;
  if (entry?.clearsAt > world.now) {
    entry.isVoid = true;
    bought.entry = post(shopper, 'order', after.points, entry.clearsAt);
  } else reverse(world, shopper, before.points - after.points);
  for (const [line] of units)
    if (line.reviewed && line.refunded === line.qty) reverse(world, shopper, 50);
  if (bought.lines.some(({ qty, refunded }) => refunded < qty)) return world.saw('partial refund');
  bought.status = 'returned';
  if (shopper.referralOrder !== bought) return;
  reverse(world, shopper.referrer, 500);
  world.saw('referral reversal');
}

export async function returnDecision(world, shopper, { upTo }) {
  const [request] = shopper.returns.splice(upTo(shopper.returns.length || 1), 1);
  if (!request) return;
  const { bought, units, iban } = request;
  if (upTo(6) === 0) {
    for (const [line, qty] of units) line.claimed -= qty;
    return advance(world.staff, 'returns', request, 'rejected');
  }
  const before = refundedSoFar(bought);
  for (const [line, qty] of units) line.refunded += qty;
  const after = refundedSoFar(bought);
  takeBackPoints(world, shopper, request, before, after);

  const refunded = after.toPayment + after.toWallet - before.toPayment - before.toWallet;
  const payout = bought.payMethod === 'card' || iban ? after.toPayment - before.toPayment : 0;
  shopper.wallet += refunded - payout;
  const owed = Math.max(0, -standingOf(shopper, world.now).clearedPoints);
  const shortfall = Math.min(owed, shopper.wallet + payout);
  const fromWallet = Math.min(shortfall, shopper.wallet);
  shopper.wallet -= fromWallet;
  if (post(shopper, 'redeem', shortfall, world.now)) world.saw('shortfall');

  const reply = await refund(world.staff, request);
  assert.deepEqual(
    [reply.refundAed, reply.shortfallAed, reply.payoutAed],
    [refunded, shortfall, payout - (shortfall - fromWallet)].map(asAed),
  );
}

export async function review(world, shopper, { pick }) {
  const bought = pick(ordersIn(shopper, 'delivered', 'returned'));
  if (!bought) return;
  const line = pick(bought.lines);
  const writing = shopper.api.post('/reviews', {
    orderId: bought.id,
    productId: line.product.id,
    rating: 4,
  });
  if (line.refunded === line.qty) return assert.rejects(writing, { code: 'not_reviewable' });
  if (line.reviewed) return assert.rejects(writing, { code: 'already_reviewed' });
  await writing;
  line.reviewed = post(shopper, 'review', 50, world.now);
}
