import assert from 'node:assert/strict';
import fc from 'fast-check';
import { assertBooksAgree } from '../books.js';
import { IBAN } from '../rewards.js';
import { orderSteps } from './order-steps.js';
import { DAY, asAed, post, standingOf, statusOf, termsAt, total } from './programme.js';
import { returnSteps } from './return-steps.js';
import { rewardSteps } from './reward-steps.js';
import { OPENING_TERMS, publish, shopSteps } from './shop-steps.js';

export const STEPS_PER_LIFE = 200;

const WEIGHTED_STEPS = [...orderSteps, ...returnSteps, ...rewardSteps, ...shopSteps];
const STEPS = Object.fromEntries(WEIGHTED_STEPS.map(([take]) => [take.name, take]));
const PRICES = [49, 9_95, 33_33, 49_99, 50_00, 100_00, 266_67, 1299_00, 4999_99];

const step = fc.record({
  name: fc.constantFrom(
    ...WEIGHTED_STEPS.flatMap(([{ name }, weight]) => Array(weight).fill(name)),
  ),
  who: fc.nat(2),
  dice: fc.array(fc.nat(9_999), { minLength: 12, maxLength: 12 }),
});

function chooser(dice) {
  let rolls = 0;
  const upTo = (limit) => dice[rolls++ % dice.length] % limit;
  return { upTo, pick: (options) => options[upTo(options.length)] };
}

/** Three new shoppers, each referred by the one before, with products of their own. */
async function newWorld(shop, saw) {
  const { staff, clock } = shop;
  // Past every campaign and start of terms of the life before, at noon in Dubai.
  const now = (Math.floor(clock.now() / DAY) + 30) * DAY + DAY / 3;
  clock.set(now);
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
  const lists = { shoppers: [], timeline: [], campaigns: [], instants: [] };
  const world = { staff, clock, now, saw, iban: IBAN, turns: 0, products, ...lists };
  await publish(world, OPENING_TERMS);
  for (const afterLaunch of [false, true, false]) {
    const referrer = world.shoppers.at(-1);
    const api = await shop.signUp({ afterLaunch, referralCode: referrer?.api.user.referralCode });
    const shopper = {
      api,
      referrer,
      // The Scout buys small things, so that she stays one long enough for the milestones.
      dearest: afterLaunch ? 100_00 : Infinity,
      wallet: 0,
      refusedParcels: 0,
      entries: [],
      orders: [],
      returns: [],
      withdrawals: [],
    };
    for (const type of [...(afterLaunch ? [] : ['signup']), 'install', 'phone'])
      post(world, shopper, type, termsAt(world).bonuses[type]);
    world.shoppers.push(shopper);
  }
  return world;
}

async function compare(world, shopper) {
  const [rewards, wallet, ledger] = await Promise.all(
    ['/rewards', '/wallet', '/points'].map((url) => shopper.api.get(url)),
  );
  const newest = shopper.entries.slice(-ledger.items.length).reverse();
  assert.deepEqual(
    ledger.items.map(({ type, points, status, clearsAt }) => [
      type,
      points,
      status,
      clearsAt && Date.parse(clearsAt),
    ]),
    newest.map((entry) => [entry.type, entry.points, statusOf(entry, world.now), entry.clearsAt]),
  );
  assert.deepEqual(rewards, { ...rewards, ...standingOf(world, shopper) });
  assert.equal(wallet.balanceAed, asAed(shopper.wallet));
  newest.forEach((entry, index) => (entry.id = ledger.items[index].id));
}

/** With nothing changed, a replay of the shop's whole history gives what the ledger holds. */
async function compareReplay({ staff, db }) {
  let reply;
  do reply = await staff.send('POST', '/staff/terms/replay', {});
  while (reply.status === 202);
  assert.equal(reply.status, 200, JSON.stringify(reply.body));
  const accounts = await db.selectFrom('rewardAccounts').selectAll().execute();
  const inTier = (tier) => [tier, accounts.filter((account) => account.tier === tier).length];
  const { actual, draft } = reply.body;
  assert.deepEqual(draft, actual);
  assert.deepEqual(
    [draft.members, draft.lifetimePoints],
    [
      Object.fromEntries(['scout', 'guard', 'queen'].map(inTier)),
      total(accounts, ({ lifetimePoints }) => lifetimePoints),
    ],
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
    await compareReplay(shop);
  });
  await fc.assert(agrees, {
    numRuns: lives,
    seed,
    unbiased: true,
    endOnFailure: true,
    includeErrorInReport: true,
  });
  return seen;
}
