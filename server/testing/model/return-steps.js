import assert from 'node:assert/strict';
import { advance, askToReturn } from '../../demo/driver.js';
import { ordersIn } from './order-steps.js';
import {
  asAed,
  buyBack,
  countedOrders,
  heldMilestones,
  post,
  refundedSoFar,
  reverse,
  statusOf,
} from './programme.js';

function someUnits(bought, { pick, upTo }) {
  const all = pick([true, false]);
  return (bought?.lines ?? [])
    .map((line) => [line, all ? line.qty - line.claimed : upTo(line.qty - line.claimed + 1)])
    .filter(([, qty]) => qty > 0);
}

const staffRequest = (units) => ({
  items: units.map(([line, qty]) => ({ productId: line.product.id, qty })),
  reason: 'Our fault',
});

function claim(bought, units, sign) {
  bought.openReturns += sign;
  for (const [line, qty] of units) line.claimed += sign * qty;
}

async function returnRequest(world, shopper, dice) {
  const bought = dice.pick(ordersIn(shopper, 'delivered').slice(-3));
  const units = someUnits(bought, dice);
  if (units.length === 0) return;
  const iban = bought.payMethod === 'cod' ? dice.pick([undefined, world.iban]) : undefined;
  const asked = units.map(([line, qty]) => [line.product, qty]);
  const asking = askToReturn(shopper.api, bought, asked, { iban });
  if (world.now >= bought.returnsClose)
    return assert.rejects(asking, { code: 'return_window_closed' });
  shopper.returns.push({ id: (await asking).id, bought, units, iban, steps: ['approved'] });
  claim(bought, units, 1);
}

async function staffReturn(world, shopper, dice) {
  const bought = dice.pick(ordersIn(shopper, 'delivered'));
  const units = someUnits(bought, dice);
  if (units.length === 0) return;
  const { id } = await world.staff.post(`/staff/orders/${bought.id}/returns`, staffRequest(units));
  shopper.returns.push({ id, bought, units, steps: [] });
  claim(bought, units, 1);
  world.saw('return started by staff');
}

/** Returns the cleared points that it reversed. */
function takeBackPoints(world, shopper, { bought, units }, pointsKept) {
  const { entry } = bought;
  let reversed = 0;
  if (entry && statusOf(entry, world.now) === 'pending') {
    entry.isVoid = true;
    const { clearsAt } = entry;
    bought.entry = post(world, shopper, 'order', pointsKept, { clearsAt, earnedBy: bought });
  } else if (entry) reversed += reverse(world, shopper, entry, entry.left - pointsKept);
  for (const [line] of units)
    if (line.refunded === line.qty) reversed += reverse(world, shopper, line.award);

  if (bought.lines.some(({ qty, refunded }) => refunded < qty)) world.saw('partial refund');
  else bought.status = 'returned';
  const lost = heldMilestones(shopper).filter(
    (one) => one.milestone > countedOrders(shopper).length,
  );
  for (const milestone of lost.sort((a, b) => a.milestone - b.milestone)) {
    if (statusOf(milestone, world.now) === 'pending') milestone.isVoid = true;
    else reversed += reverse(world, shopper, milestone);
    world.saw('milestone lost');
  }

  const { referrer } = shopper;
  if (bought.status === 'returned' && bought.referralAward) {
    buyBack(world, referrer, reverse(world, referrer, bought.referralAward));
    world.saw('referral reversal');
  }
  return reversed;
}

/** Refunds a request in the model, and compares the server's `reply`. */
function settleRefund(world, shopper, request, reply, { paidShareTo, fee = 0 }) {
  const { bought, units } = request;
  const before = refundedSoFar(bought);
  for (const [line, qty] of units) line.refunded += qty;
  bought.openReturns--;
  bought.feeRefunded ||= fee;
  const after = refundedSoFar(bought);
  const reversed = takeBackPoints(world, shopper, request, after.points);

  const [toPayment, toWallet] = ['toPayment', 'toWallet'].map((to) => after[to] - before[to]);
  shopper.wallet += toWallet + (paidShareTo === 'wallet' ? toPayment : 0);
  const shortfall = buyBack(world, shopper, reversed, paidShareTo === 'payout' ? toPayment : 0);
  if (shortfall.points > 0) world.saw('shortfall');
  assert.deepEqual(
    [reply.refundAed, reply.shortfallAed, reply.payoutAed],
    [toPayment + toWallet, shortfall.points, shortfall.payout].map(asAed),
  );
}

async function returnDecision(world, shopper, { pick, upTo }) {
  const [request] = shopper.returns.splice(upTo(shopper.returns.length || 1), 1);
  if (!request) return;
  const { id, bought, units, iban, steps } = request;
  if (upTo(6) === 0) {
    claim(bought, units, -1);
    return advance(world.staff, 'returns', request, 'rejected');
  }
  const fee = bought.feeRefunded ? 0 : pick([0, bought.fee]);
  await advance(world.staff, 'returns', request, ...steps);
  const decision = { status: 'refunded', withDeliveryFee: fee > 0 };
  const reply = await world.staff.post(`/staff/returns/${id}/status`, decision);
  const paidShareTo = bought.payMethod === 'card' || iban ? 'payout' : 'wallet';
  settleRefund(world, shopper, request, reply, { paidShareTo, fee });
}

async function unitTakenOff(world, shopper, { pick }) {
  const bought = pick(ordersIn(shopper, 'placed'));
  const line = pick(bought?.lines.filter(({ qty, refunded }) => qty - refunded > 1) ?? []);
  if (!line) return;
  const units = [[line, 1]];
  const url = `/staff/orders/${bought.id}/unsupplied`;
  const reply = await world.staff.post(url, staffRequest(units));
  claim(bought, units, 1);
  // A driver collects less, so cash has nothing to give back.
  const paidShareTo = bought.payMethod === 'card' ? 'payout' : 'nowhere';
  settleRefund(world, shopper, { bought, units }, reply, { paidShareTo });
  world.saw('unit taken off');
}

export const returnSteps = [
  [returnRequest, 4],
  [staffReturn, 1],
  [returnDecision, 4],
  [unitTakenOff, 1],
];
