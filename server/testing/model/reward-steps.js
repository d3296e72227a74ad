import assert from 'node:assert/strict';
import { advance } from '../../demo/driver.js';
import {
  DAY,
  asAed,
  buyBack,
  isUnpaid,
  payableAt,
  post,
  reverse,
  standingOf,
  statusOf,
  termsAt,
  total,
} from './programme.js';

/** Moves on to an instant at which something changes, or to a millisecond before it. */
function wait(world, shopper, { pick }) {
  world.instants = world.instants.filter((instant) => instant > world.now).sort((a, b) => a - b);
  world.now = (pick(world.instants.slice(0, 2)) ?? world.now + DAY) - pick([0, 0, 1]);
  world.clock.set(world.now);
}

const SUSPENDED = { code: 'account_suspended' };

async function convert(world, shopper, { pick }) {
  const { clearedPoints } = standingOf(world, shopper);
  const most = Math.floor(clearedPoints / 100) * 100;
  const points = Math.max(100, pick([100, most, most, most + 100]));
  const converting = shopper.api.post('/wallet/convert', { points });
  if (shopper.isSuspended) return assert.rejects(converting, SUSPENDED);
  if (points > clearedPoints) return assert.rejects(converting, { status: 422 });
  await converting;
  post(world, shopper, 'redeem', -points);
  shopper.wallet += points;
}

async function withdraw(world, shopper, { pick }) {
  const { tier, clearedPoints } = standingOf(world, shopper);
  const fils = Math.max(
    49_99,
    pick([49_99, 50_00, clearedPoints, clearedPoints, clearedPoints + 1]),
  );
  const asking = shopper.api.post('/withdrawals', { iban: world.iban, amountAed: asAed(fils) });
  if (shopper.isSuspended) return assert.rejects(asking, SUSPENDED);
  if (tier !== 'queen') return assert.rejects(asking, { code: 'queen_only' });
  if (fils < 50_00 || fils > clearedPoints) return assert.rejects(asking, { status: 422 });
  const reply = await asking;
  assert.equal(reply.payableAt && Date.parse(reply.payableAt), payableAt(world, shopper));
  shopper.withdrawals.push({ id: reply.id, fils, status: 'requested' });
  post(world, shopper, 'withdraw', -fils);
  if (pick([true, false])) await withdrawalDecision(world, shopper, { pick });
}

async function withdrawalDecision(world, shopper, { pick }) {
  const withdrawal = pick(shopper.withdrawals.slice(-2));
  if (!withdrawal) return;
  const status = pick(['paid', 'paid', 'paid', 'rejected']);
  const decide = (to) => advance(world.staff, 'withdrawals', withdrawal, to);
  if (!isUnpaid(withdrawal)) return assert.rejects(decide(status), { code: 'status_changed' });
  if (status === 'paid' && withdrawal.status === 'requested')
    withdrawal.status = (await decide('approved')).status;
  const payable = payableAt(world, shopper);
  if (status === 'paid' && payable !== world.now) {
    world.saw('withdrawal waits');
    const { code, details } = await decide(status).catch((refusal) => refusal);
    const date = payable && new Date(payable).toISOString();
    return assert.deepEqual([code, details.payableAt], ['not_payable_yet', date]);
  }
  withdrawal.status = (await decide(status)).status;
  if (status === 'rejected') post(world, shopper, 'withdraw', withdrawal.fils);
  world.saw(`withdrawal ${status}`);
}

async function follow(world, shopper) {
  await shopper.api.post('/rewards/follow');
  if (!shopper.entries.some(({ type }) => type === 'follow'))
    post(world, shopper, 'follow', termsAt(world).bonuses.follow);
}

const staffUrl = (shopper, path) => `/staff/shoppers/${shopper.api.user.id}/${path}`;

async function grant(world, shopper, { pick, upTo }) {
  const points = pick([5_000, 1 + upTo(5_000), 1 + upTo(500)]);
  const granting = world.staff.post(staffUrl(shopper, 'grants'), { points, reason: 'Goodwill' });
  const recent = shopper.entries.filter(
    (one) => one.isGrant && one.clearsAt > world.now - 30 * DAY,
  );
  if (total(recent, ({ left }) => left) + points > 5_000)
    return assert.rejects(granting, { code: 'grant_cap' });
  await granting;
  post(world, shopper, 'campaign', points, { isGrant: true });
}

const NOT_BONUSES = ['order', 'redeem', 'withdraw', 'reversal'];

async function bonusReversal(world, shopper, { pick }) {
  const bonuses = shopper.entries.filter(({ id, type }) => id && !NOT_BONUSES.includes(type));
  const bonus = pick(bonuses.slice(-3));
  if (!bonus) return;
  const url = staffUrl(shopper, `grants/${bonus.id}/reverse`);
  const reversing = world.staff.post(url, { reason: 'A mistake' });
  if (bonus.isVoid || bonus.left === 0)
    return assert.rejects(reversing, { code: 'already_reversed' });
  await reversing;
  if (statusOf(bonus, world.now) === 'pending') bonus.isVoid = true;
  else if (buyBack(world, shopper, reverse(world, shopper, bonus)).points) world.saw('buy-back');
}

/** Suspensions are rare and short, so that most of a life goes on unhindered. */
async function suspension(world, shopper, { upTo }) {
  const url = staffUrl(shopper, 'suspension');
  shopper.isSuspended = !shopper.isSuspended && upTo(4) === 0;
  await (shopper.isSuspended
    ? world.staff.post(url, { reason: 'A check' })
    : world.staff.delete(url));
}

export const rewardSteps = [
  [wait, 6],
  [convert, 2],
  [withdraw, 4],
  [withdrawalDecision, 2],
  [follow, 1],
  [grant, 1],
  [bonusReversal, 1],
  [suspension, 1],
];
