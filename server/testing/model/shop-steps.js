// What staff change for everyone: terms and campaigns.
import assert from 'node:assert/strict';
import { DAY, asAed, standingOf, termsAt } from './programme.js';

export const OPENING_TERMS = {
  tiers: {
    scout: { from: 0, percent: 100, days: 14, freeFrom: 100_00 },
    guard: { from: 5_000, percent: 150, days: 7, freeFrom: 50_00 },
    queen: { from: 25_000, percent: 200, days: 3, freeFrom: 0 },
  },
  bonuses: { signup: 5_000, install: 100, phone: 200, follow: 100, referral: 500, review: 50 },
  discount: { percent: 25, cap: 100_00 },
  milestones: { 2: 300, 3: 500, 5: 1_000, 8: 1_500 },
  minimum: 50_00,
};

const asSent = ({ tiers, bonuses, discount, milestones, minimum }) => ({
  tiers:
    tiers &&
    Object.fromEntries(
      Object.entries(tiers).map(([name, { from, percent, days, freeFrom }]) => [
        name,
        {
          fromPoints: from,
          multiplier: asAed(percent),
          clearingDays: days,
          freeDeliveryFromAed: asAed(freeFrom),
        },
      ]),
    ),
  bonuses,
  welcomeDiscount: discount && { percent: discount.percent, capAed: asAed(discount.cap) },
  milestones:
    milestones && Object.entries(milestones).map(([orders, points]) => ({ orders, points })),
  milestoneMinimumAed: minimum && asAed(minimum),
});

/** Terms to come are their own changes over whichever terms they follow. */
function carryOver(world) {
  const coming = world.timeline.filter(({ at }) => at > world.now).sort((a, b) => a.at - b.at);
  for (const terms of coming)
    Object.assign(terms, { ...termsAt(world, terms.at - 1), ...terms.own, own: terms.own });
}

export async function publish(world, changes, at = world.now) {
  const startsAt = at > world.now ? new Date(at) : undefined;
  const publishing = world.staff.post('/staff/terms', { ...asSent(changes), startsAt });
  if (startsAt && world.timeline.some((terms) => terms.at === at))
    return assert.rejects(publishing, { code: 'start_taken' });
  const { id } = await publishing;
  const own = { ...changes, id, at, turn: startsAt ? 0 : ++world.turns };
  world.timeline.push({ ...termsAt(world, at), ...own, own });
  carryOver(world);
  world.instants.push(at);
}

/** Thresholds often fall on a shopper's own points, or one above them. */
function randomTiers(world, shopper, { pick, upTo }) {
  const near = Math.max(1, standingOf(world, shopper).lifetimePoints + upTo(2));
  const [guardFrom, higher] = [near, pick([3_000, 5_000, 25_000, 90_000])].sort((a, b) => a - b);
  const scout = { from: 0, percent: pick([100, 115]), days: pick([7, 14, 20]), freeFrom: 100_00 };
  const guard = { from: guardFrom, percent: pick([115, 175]), days: pick([3, 7]), freeFrom: 50_00 };
  const queen = { from: Math.max(higher, guardFrom + 1), percent: 200, days: pick([1, 3]) };
  return { scout, guard, queen: { ...queen, freeFrom: pick([0, 30_00]) } };
}

async function newTerms(world, shopper, dice) {
  const { pick, upTo } = dice;
  const someOf = (points) => pick([0, points, 1 + upTo(points * 2)]);
  const tiers = () => ({ tiers: randomTiers(world, shopper, dice) });
  const changes = pick([
    tiers,
    tiers,
    tiers,
    () => ({ bonuses: { follow: someOf(100), referral: someOf(500), review: someOf(50) } }),
    () => ({ discount: { percent: upTo(101), cap: pick([0, 100_00, 333_33]) } }),
    () => ({
      milestones: pick([{}, OPENING_TERMS.milestones, { 1: 50, 2: 4_000, [3 + upTo(4)]: 700 }]),
      minimum: pick([1, 50_00, 100_00]),
    }),
  ])();
  // Some start at the very instant that points clear.
  const coming = world.instants.filter((instant) => instant > world.now);
  await publish(world, changes, pick([world.now, world.now, world.now + DAY, pick(coming)]));
  world.saw('new terms');
}

async function termsWithdrawal(world, shopper, { pick }) {
  const terms = pick(world.timeline.slice(-2));
  const withdrawing = world.staff.post(`/staff/terms/${terms.id}/withdraw`);
  if (terms.at <= world.now) return assert.rejects(withdrawing, { code: 'terms_started' });
  await withdrawing;
  world.timeline = world.timeline.filter((other) => other !== terms);
  carryOver(world);
  world.saw('terms withdrawn');
}

async function campaign(world, shopper, { pick, upTo }) {
  const from = world.now + pick([0, DAY]);
  const until = from + (1 + upTo(9)) * DAY;
  const percent = pick([101, 115, 1000, 101 + upTo(900)]);
  const categoryId = pick([null, ...pick(world.products).categories]);
  const tiers = pick([null, null, ['scout'], ['guard', 'queen']]);
  const [opens, length] = [pick([11, 12, 22]), pick([0, 0, 1, 14, 15])];
  const hours = length ? Array.from({ length }, (_, hour) => (opens + hour) % 24) : null;
  await world.staff.post('/staff/campaigns', {
    name: 'Season',
    bonusMultiplier: asAed(percent),
    startsAt: new Date(from),
    endsAt: new Date(until),
    categoryIds: categoryId && [categoryId],
    tiers,
    ...(hours && { dailyFrom: `${opens}:00`, dailyUntil: `${(opens + length) % 24}:00` }),
  });
  world.campaigns.push({ from, until, percent, categoryId, tiers, hours });
  world.instants.push(from, until);
}

export const shopSteps = [
  [newTerms, 2],
  [termsWithdrawal, 1],
  [campaign, 1],
];
