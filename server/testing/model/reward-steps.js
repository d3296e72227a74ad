import assert from 'node:assert/strict';
import { advance } from '../../demo/driver.js';
import { DAY, asAed, isUnpaid, post, reverse, standingOf } from './programme.js';

/** Moves on to an instant at which something changes, or to a millisecond before it. */
export function wait(world, shopper, { pick }) {
  world.instants = world.instants.filter((instant) => instant > world.now).sort((a, b) => a - b);
  world.now = (pick(world.instants.slice(0, 2)) ?? world.now + DAY) - pick([0, 0, 1]);
  world.clock.set(world.now);
}

export async function convert(world, shopper, { pick }) {
  const { clearedPoints } = standingOf(shopper, world.now);
  const most = Math.floor(clearedPoints / 100) * 100;
  const points = Math.max(100, pick([100, most, most, most + 100]));
  const converting = shopper.api.post('/wallet/convert', { points });
  if (points > clearedPoints) return assert.rejects(converting, { status: 422 });
  await converting;
  post(shopper, 'redeem', -points, world.now);
  shopper.wallet += points;
}

export async function withdraw(world, shopper, { pick }) {
  const { tier, clearedPoints } = standingOf(shopper, world.now);
  const fils = Math.max(
    49_99,
    pick([49_99, 50_00, clearedPoints, clearedPoints, clearedPoints + 1]),
  );
  const asking = shopper.api.post('/withdrawals', { iban: world.iban, amountAed: asAed(fils) });
  if (tier !== 'queen') return assert.rejects(asking, { status: 403 });
  if (fils < 50_00 || fils > clearedPoints) return assert.rejects(asking, { status: 422 });
  shopper.withdrawals.push({ id: (await asking).id, fils, status: 'requested' });
  post(shopper, 'withdraw', -fils, world.now);
}

export async function withdrawalDecision(world, shopper, { pick }) {
  const withdrawal = pick(shopper.withdrawals);
  if (!withdrawal) return;
  const next = withdrawal.status === 'requested' ? 'approved' : 'paid';
  const status = pick([next, next, 'rejected']);
  const deciding = advance(world.staff, 'withdrawals', withdrawal, status);
  if (!isUnpaid(withdrawal)) return assert.rejects(deciding, { status: 409 });
  await deciding;
  withdrawal.status = status;
  if (status === 'rejected') post(shopper, 'withdraw', withdrawal.fils, world.now);
}

export async function campaign(world, shopper, { pick, upTo }) {
  const from = world.now + pick([0, DAY]);
  const until = from + (1 + upTo(9)) * DAY;
  const percent = pick([101, 115, 1000, 101 + upTo(900)]);
  const categoryId = pick([null, ...pick(world.products).categories]);
  await world.staff.post('/staff/campaigns', {
    name: 'Season',
    bonusMultiplier: asAed(percent),
    startsAt: new Date(from),
    endsAt: new Date(until),
    categoryIds: categoryId && [categoryId],
  });
  world.campaigns.push({ from, until, percent, categoryId });
  world.instants.push(from, until);
}

const grantsOf = (shopper) => `/staff/shoppers/${shopper.api.user.id}/grants`;

export async function grant(world, shopper, { pick, upTo }) {
  const points = pick([5_000, 1 + upTo(5_000)]);
  const { id } = await world.staff.post(grantsOf(shopper), { points, reason: 'Goodwill' });
  shopper.grants.push({ id, points });
  post(shopper, 'campaign', points, world.now);
}

export async function grantReversal(world, shopper) {
  const granted = shopper.grants.pop();
  if (!granted) return;
  await world.staff.post(`${grantsOf(shopper)}/${granted.id}/reverse`, { reason: 'A mistake' });
  reverse(world, shopper, granted.points);
}
