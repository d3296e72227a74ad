import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { securedAt, thresholdFor } from '../../rules/standing.js';
import { advance, askToReturn, refund } from '../demo/driver.js';
import { assertBooksAgree } from '../testing/books.js';
import { IBAN, receive } from '../testing/rewards.js';
import { useTestShop } from '../testing/shop.js';
import { readMember } from './members.js';
import { earlySafePoints, payoutWait, pointsAtRisk } from './payouts.js';

const shop = useTestShop();

/** Resolves to nothing when the shop refuses with one of `codes`. */
const unlessRefused = (acting, ...codes) =>
  acting.catch((error) => assert.ok(codes.includes(error.code), error));

async function askAll({ buyer, order, product }) {
  const asking = askToReturn(buyer, order, [[product]]);
  return unlessRefused(asking, 'return_window_closed', 'not_returnable');
}

const STEPS = {
  async buy(life, number) {
    const product = life.products[number % life.products.length];
    const order = await receive(shop, life.shopper, [[product]]);
    await life.shopper.post('/reviews', { orderId: order.id, productId: product.id, rating: 5 });
    life.purchases.push({ buyer: life.shopper, order, product });
  },
  async invite(life) {
    const buyer = await shop.signUp({ referralCode: life.shopper.user.referralCode });
    const [product] = life.products;
    life.purchases.push({ buyer, product, order: await receive(shop, buyer, [[product]]) });
  },
  wait: (life, number) => shop.clock.advanceDays(1 + (number % 8)),
  async askToReturn(life, number) {
    const purchase = life.purchases.at(-1 - (number % 3));
    life.requests.push(purchase && (await askAll(purchase)));
  },
  // Puts the threshold just under the shopper, where any point that can still go back decides.
  async moveThreshold({ shopper }, number) {
    const fromPoints = Math.max(
      5_001,
      (await shopper.get('/rewards')).lifetimePoints - number * 10,
    );
    await shop.staff.post('/staff/terms', { tiers: { queen: { fromPoints } } });
  },
};

test('nobody is paid a withdrawal and then falls below Queen by returns', async () => {
  const products = await Promise.all(['120', '600', '4000'].map((price) => shop.addProduct(price)));
  const milestones = [2, 3].map((orders) => ({ orders, points: 2_000 }));
  const seen = { paid: 0, waited: 0, safeEarly: 0 };

  async function assertShortCutAgrees({ shopper }) {
    const member = await readMember(shop, shopper.user.id);
    const atRisk = await pointsAtRisk(shop.db, member);
    const safe = await earlySafePoints(shop.db, member);
    assert.ok(safe <= atRisk.reduce((left, { points }) => left - points, member.lifetimePoints));
    const { payableAt } = await payoutWait(shop.db, member);
    assert.deepEqual(payableAt, securedAt(member, 'queen', atRisk, member.now));
    if (safe >= thresholdFor(member, 'queen')) seen.safeEarly++;
  }

  async function isPaid(life) {
    const { shopper } = life;
    const asking = () => shopper.post('/withdrawals', { iban: IBAN, amountAed: '50' });
    life.withdrawal ??= await asking().then(
      (asked) => advance(shop.staff, 'withdrawals', asked, 'approved'),
      ({ code }) => assert.match(code, /queen_only|not_enough_points/),
    );
    if (!life.withdrawal) return false;
    const paying = advance(shop.staff, 'withdrawals', life.withdrawal, 'paid');
    const paid = await unlessRefused(paying, 'not_payable_yet');
    seen[paid ? 'paid' : 'waited']++;
    return Boolean(paid);
  }

  const names = fc.constantFrom('buy', 'wait', 'wait', ...Object.keys(STEPS));
  const lives = fc.array(fc.tuple(names, fc.nat(99)), { minLength: 20, maxLength: 20 });
  const staysQueen = fc.asyncProperty(lives, fc.boolean(), async (steps, afterLaunch) => {
    const tiers = { scout: { clearingDays: 7 }, queen: { fromPoints: 9_000 } };
    await shop.staff.post('/staff/terms', { tiers, milestones });
    const shopper = await shop.signUp({ afterLaunch });
    const life = { shopper, products, purchases: [], requests: [] };
    for (const [name, number] of steps) {
      await STEPS[name](life, number);
      await assertShortCutAgrees(life);
      if (!(await isPaid(life))) continue;
      // The money is in the bank, so everything that can still go back does.
      for (const purchase of life.purchases) life.requests.push(await askAll(purchase));
      for (const request of life.requests.filter(Boolean)) await refund(shop.staff, request);
      await assertShortCutAgrees(life);
      return assert.equal((await shopper.get('/rewards')).tier, 'queen');
    }
  });
  await fc.assert(staysQueen, { numRuns: 25, seed: 1, endOnFailure: true });
  assert.ok(Math.min(...Object.values(seen)) >= 5, JSON.stringify(seen));
  await assertBooksAgree(shop.db);
});
