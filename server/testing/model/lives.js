import assert from 'node:assert/strict';
import fc from 'fast-check';
import { assertBooksAgree } from '../books.js';
import { IBAN } from '../rewards.js';
import * as orderSteps from './order-steps.js';
import { DAY, asAed, post, standingOf, statusOf } from './programme.js';
import * as rewardSteps from './reward-steps.js';

export const STEPS_PER_LIFE = 200;

const STEPS = { ...orderSteps, ...rewardSteps };
const WEIGHTS = {
  order: 4,
  delivery: 4,
  wait: 4,
  returnRequest: 3,
  returnDecision: 3,
  convert: 2,
  withdraw: 3,
};
const PRICES = [49, 9_95, 33_33, 49_99, 50_00, 100_00, 266_67, 1299_00, 4999_99];

const step = fc.record({
  name: fc.constantFrom(
    ...Object.keys(STEPS).flatMap((name) => Array(WEIGHTS[name] ?? 1).fill(name)),
  ),
  who: fc.nat(2),
  dice: fc.array(fc.nat(9_999), { minLength: 8, maxLength: 8 }),
});

function chooser(dice) {
  let rolls = 0;
  const upTo = (limit) => dice[rolls++ % dice.length] % limit;
  return { upTo, pick: (options) => options[upTo(options.length)] };
}

/** Three new shoppers, each referred by the one before, with products of their own. */
async function newWorld(shop, saw) {
  // Past the end of every campaign of the life before.
  shop.clock.advance(20 * DAY);
  const { staff, clock } = shop;
  const now = +clock.now();
  const parent = await shop.addCategory();
  const child = await shop.addCategory({ parentId: parent.id });
  const products = [];
  for (const [index, price] of PRICES.entries()) {
    const categories = [[], [parent.id], [child.id, parent.id]][index % 3];
    const { id } = await shop.addProduct(
      asAed(price),
      categories[0] && { categoryId: categories[0] },
    );
    products.push({ id, price, categories });
  }
  const shoppers = [];
  for (const afterLaunch of [false, true, false]) {
    const referrer = shoppers.at(-1);
    const api = await shop.signUp({ afterLaunch, referralCode: referrer?.api.user.referralCode });
    const shopper = {
      api,
      referrer,
      wallet: 0,
      entries: [],
      orders: [],
      returns: [],
      withdrawals: [],
      grants: [],
    };
    post(shopper, 'signup', afterLaunch ? 0 : 5_000, now);
    post(shopper, 'install', 100, now);
    post(shopper, 'phone', 200, now);
    shoppers.push(shopper);
  }
  return { staff, clock, now, saw, iban: IBAN, products, shoppers, campaigns: [], instants: [] };
}

async function compare({ now }, shopper) {
  const [rewards, wallet, ledger] = await Promise.all(
    ['/rewards', '/wallet', '/points'].map((url) => shopper.api.get(url)),
  );
  assert.deepEqual(rewards, { ...rewards, ...standingOf(shopper, now) });
  assert.equal(wallet.balanceAed, asAed(shopper.wallet));
  assert.deepEqual(
    ledger.items.map(({ type, points, status, clearsAt }) => [
      type,
      points,
      status,
      clearsAt && Date.parse(clearsAt),
    ]),
    shopper.entries
      .slice(-ledger.items.length)
      .reverse()
      .map((entry) => [entry.type, entry.points, statusOf(entry, now), entry.clearsAt]),
  );
}

/** Lives `lives` random lives in `shop`, and returns how often each notable state was reached. */
export async function live(shop, { lives, seed }) {
  const seen = {};
  const saw = (state) => void (seen[state] = (seen[state] ?? 0) + 1);
  const life = fc.array(step, { minLength: STEPS_PER_LIFE, maxLength: STEPS_PER_LIFE });
  const agrees = fc.asyncProperty(life, async (steps) => {
    const world = await newWorld(shop, saw);
    for (const { name, who, dice } of steps) {
      const shopper = world.shoppers[who];
      await STEPS[name](world, shopper, chooser(dice));
      // The others are left unread, so that a write is sometimes the first to find their points due.
      for (const each of [shopper, shopper.referrer].filter(Boolean)) await compare(world, each);
    }
    for (const shopper of world.shoppers) await compare(world, shopper);
    await assertBooksAgree(shop.db);
  });
  await fc.assert(agrees, { numRuns: lives, seed, unbiased: true, endOnFailure: true });
  return seen;
}
