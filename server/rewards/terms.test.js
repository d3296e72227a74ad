import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';
import { FIRST_TERMS } from '../../rules/terms.fixture.js';
import { mergeTerms } from '../../rules/terms.js';
import { daysAfter } from '../../rules/time.js';
import { askToReturn, buy, deliver, refund } from '../demo/driver.js';
import { assertBooksAgree } from '../testing/books.js';
import { onServerOnly, untilBlocked } from '../testing/database.js';
import { grant, inboxOf, receive, takeBack } from '../testing/rewards.js';
import { useTestShop } from '../testing/shop.js';
import { sendAnnouncements } from './announcements.js';
import { lockMember, settleAllDue } from './members.js';
import { publishTerms } from './publishing.js';

const shop = useTestShop();
const publish = (changes) => shop.staff.post('/staff/terms', changes);
const guardFrom = (fromPoints) => ({ tiers: { guard: { fromPoints } } });
const inDays = (days) => daysAfter(shop.clock.now(), days).toISOString();
const tierOf = async (shopper) => (await shopper.get('/rewards')).tier;

async function scoutWith(points) {
  const shopper = await shop.signUp({ afterLaunch: true });
  await grant(shop, shopper, points - 300);
  return shopper;
}

afterEach(async () => {
  await publish(FIRST_TERMS);
  await sendAnnouncements(shop);
});

test('a new shop has the first terms', async () => {
  const { terms, comingTerms } = await shop.guest.get('/shop');
  assert.deepEqual([mergeTerms(terms), comingTerms], [FIRST_TERMS, []]);
});

test('scheduled terms promote at their instant, with their cause, read or not', async () => {
  const [read, unread] = [await scoutWith(3_500), await scoutWith(3_000)];
  const { id, startsAt } = await publish({ ...guardFrom(3_000), startsAt: inDays(1) });
  shop.clock.set(Date.parse(startsAt) - 1);
  assert.equal(await tierOf(read), 'scout');
  shop.clock.advance(1);
  const { tier, pointsToNextTier } = await read.get('/rewards');
  assert.deepEqual([tier, pointsToNextTier], ['guard', 21_500]);

  shop.clock.advanceDays(1);
  await publish(guardFrom(9_000));
  await settleAllDue(shop);
  const account = shop.db.selectFrom('rewardAccounts').where('userId', '=', unread.user.id);
  assert.deepEqual(await account.select('tier').execute(), [{ tier: 'guard' }]);
  const [change] = (await unread.get('/rewards/tier-changes')).items;
  assert.deepEqual([change.cause, change.termsId, change.createdAt], ['terms', id, startsAt]);
});

test('a higher threshold demotes nobody, until a reversal passes the one that they reached', async () => {
  const shopper = await scoutWith(4_999);
  const [toGuard, spare] = [await grant(shop, shopper, 1), await grant(shop, shopper, 100)];
  await publish(guardFrom(8_000));
  await takeBack(shop, shopper, spare);
  assert.equal(await tierOf(shopper), 'guard');
  await takeBack(shop, shopper, toGuard);
  await grant(shop, shopper, 100);
  const { tier, pointsToNextTier } = await shopper.get('/rewards');
  assert.deepEqual([tier, pointsToNextTier], ['scout', 2_901]);
});

test('an order keeps its terms, a bonus takes those in force, and a reversal what was given', async () => {
  const shopper = await shop.signUp();
  const product = await shop.addProduct('200');
  const placed = await buy(shopper, [[product]]);
  await publish({ tiers: { guard: { multiplier: 2, clearingDays: 4 } }, bonuses: { review: 80 } });
  await deliver(shop.staff, placed);
  await shopper.post('/reviews', { orderId: placed.id, productId: product.id, rating: 5 });
  const [review, earned] = (await shopper.get('/points')).items;
  assert.deepEqual([review.points, earned.points, earned.clearsAt], [80, 225, inDays(7)]);
  assert.equal((await shop.guest.get(`/terms/${earned.termsId}`)).tiers.guard.multiplier, 1.5);
  assert.equal((await receive(shop, shopper, [[product]])).points, 400);

  await publish({ bonuses: { review: 0 } });
  await refund(shop.staff, await askToReturn(shopper, placed, [[product]]));
  assert.equal((await shopper.get('/rewards')).clearedPoints, 5_300);
});

test('a bonus of nothing posts nothing', async () => {
  await publish({ bonuses: { signup: 0, referral: 0, review: 0 } });
  const referrer = await shop.signUp();
  const friend = await shop.signUp({ referralCode: referrer.user.referralCode });
  const product = await shop.addProduct('200');
  const { id: orderId } = await receive(shop, friend, [[product]]);
  await friend.post('/reviews', { orderId, productId: product.id, rating: 5 });
  for (const shopper of [referrer, friend])
    assert.equal((await shopper.get('/rewards')).clearedPoints, 300);
});

test('terms are refused in the past, out of order, at a taken time, or from a stale draft', async () => {
  const { terms } = await shop.guest.get('/shop');
  const scheduled = await publish({ startsAt: inDays(2) });
  await publish({ basedOnId: terms.id });
  for (const [changes, status, code] of [
    [{ startsAt: inDays(-1) }, 422, 'starts_in_past'],
    [guardFrom(25_000), 422, 'threshold_not_rising'],
    [{ startsAt: scheduled.startsAt }, 422, 'start_taken'],
    [{ basedOnId: terms.id }, 409, 'terms_changed'],
    [{ milestones: [2, 2].map((orders) => ({ orders, points: 5 })) }, 422, 'milestone_repeated'],
    [{ bonuses: { review: -1 } }, 400, 'whole_number'],
  ])
    await assert.rejects(publish(changes), { status, code });
  shop.clock.advanceDays(2);
  await assert.rejects(shop.staff.post(`/staff/terms/${scheduled.id}/withdraw`), {
    code: 'terms_started',
  });
});

test('scheduled terms change only their own figures, whatever comes or goes before them', async () => {
  const inForce = async () => {
    const { review, follow, profile } = (await shop.guest.get('/shop')).terms.bonuses;
    return [review, follow, profile];
  };
  const withdrawn = await publish({ bonuses: { profile: 1 }, startsAt: inDays(1) });
  await publish({ bonuses: { review: 50 }, startsAt: inDays(2) });
  await publish({ bonuses: { review: 80, follow: 7 } });
  await shop.staff.post(`/staff/terms/${withdrawn.id}/withdraw`);
  assert.deepEqual(await inForce(), [80, 7, 300]);
  shop.clock.advanceDays(2);
  assert.deepEqual(await inForce(), [50, 7, 300]);
});

test('a change that would put scheduled terms out of order is refused', async () => {
  const queenFrom = (fromPoints) => ({ tiers: { queen: { fromPoints } } });
  const first = await publish({ ...guardFrom(2_000), startsAt: inDays(1) });
  await publish({ ...queenFrom(3_000), startsAt: inDays(3) });
  const refusal = { status: 422, code: 'later_terms_broken' };
  await assert.rejects(publish({ ...guardFrom(4_000), startsAt: inDays(2) }), refusal);
  await assert.rejects(shop.staff.post(`/staff/terms/${first.id}/withdraw`), refusal);
  shop.clock.advanceDays(3);
  const { guard, queen } = (await shop.guest.get('/shop')).terms.tiers;
  assert.deepEqual([guard.fromPoints, queen.fromPoints], [2_000, 3_000]);
});

test('those affected are told once before terms start, and again if they are withdrawn', async () => {
  const [scout, guard] = [await scoutWith(3_500), await shop.signUp()];
  const { id } = await publish({ ...guardFrom(3_000), startsAt: inDays(3) });
  assert.deepEqual(
    (await shop.guest.get('/shop')).comingTerms.map((terms) => terms.id),
    [id],
  );
  await sendAnnouncements(shop);
  await sendAnnouncements(shop);
  await shop.staff.post(`/staff/terms/${id}/withdraw`);
  await sendAnnouncements(shop);

  const [withdrawn, scheduled, ...others] = await inboxOf(scout, 'terms_');
  assert.deepEqual(
    [withdrawn.code, scheduled.code, others],
    ['terms_withdrawn', 'terms_scheduled', []],
  );
  assert.deepEqual(scheduled.facts.differences, [
    { path: 'tiers.guard.fromPoints', before: 5_000, after: 3_000 },
  ]);
  assert.deepEqual(await inboxOf(guard, 'terms_'), []);
  shop.clock.advanceDays(3);
  assert.equal(await tierOf(scout), 'scout');
  const [latest, inForce] = (await shop.staff.get('/staff/terms')).items;
  assert.deepEqual(
    [latest.status, inForce.status, latest.publishedByPhone],
    ['withdrawn', 'in_force', shop.staff.user.phone],
  );
});

test(
  'a write that begins while terms are being published waits for them',
  onServerOnly,
  async () => {
    const shopper = await shop.signUp();
    let acting;
    await shop.db.transaction().execute(async (trx) => {
      await publishTerms(trx, shop.clock, shop.staff.user, { bonuses: { follow: 7, install: 9 } });
      shop.clock.advance(1);
      acting = Promise.all([shopper.post('/rewards/follow'), shop.signUp({ afterLaunch: true })]);
      await untilBlocked(shop.db);
    });
    const [{ clearedPoints }, newcomer] = await acting;
    assert.deepEqual([clearedPoints, newcomer.user.lifetimePoints], [5_307, 209]);
  },
);

test('publishing gives way to a write that does not end', onServerOnly, async () => {
  const shopper = await shop.signUp();
  await shop.db.transaction().execute(async (trx) => {
    await lockMember(trx, shop.clock, shopper.user.id);
    await assert.rejects(publish({}), { code: 'shop_busy' });
  });
});

test('the books agree after all of these', () => assertBooksAgree(shop.db));
