import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { apiClient } from '../server/demo/driver.js';
import { until } from '../server/testing/until.js';
import { chance } from './harness/chance.js';
import { keepShopping, netCharge, persistently, unitsSold } from './harness/load.js';
import { serve, useSite } from './harness/site.js';

const [API_KILLS, DATABASE_KILLS] = process.argv.includes('--full') ? [50, 5] : [6, 1];
const SHOPPERS = 12;
const STOCK = 100_000;
const MOODS = [...Array(20).fill('fine'), 'silent', 'late', 'down', 'twice', 'twice'];

const site = useSite({ GATEWAY_TIMEOUT_MS: 400 });

async function wreak(dice) {
  for (let kill = 1; kill <= API_KILLS; kill++) {
    await sleep(200 + dice.below(600));
    const index = dice.below(site.servers.length);
    await site.servers[index].stop('SIGKILL');
    site.servers[index] = await serve(site.env);
    if (kill % (API_KILLS / DATABASE_KILLS) !== 0) continue;
    await site.cluster.kill();
    await sleep(500);
    await site.cluster.start();
  }
  await sleep(1_000);
}

async function checkBooks(history, products) {
  const stored = await site.query('select id, status, total from orders');
  const facts = (orders) => orders.map(({ id, status, total }) => [id, status, total]).sort();
  assert.deepEqual(facts(stored), facts(history.map(({ order }) => order)));

  for (const { id } of products) {
    const sold = history
      .filter(({ productId }) => productId === id)
      .reduce((units, seen) => units + unitsSold(seen), 0);
    assert.equal((await site.staff.get(`/products/${id}`)).stock, STOCK - sold);
  }
}

function checkCards(history) {
  const charged = (amounts) => amounts.filter(([, amount]) => amount !== '0.00').sort();
  const byCard = history.filter(({ order }) => order.paymentRef);
  assert.deepEqual(
    charged([...site.acquirer.payments].map(([id, payment]) => [id, payment.charged])),
    charged(byCard.map((seen) => [seen.order.paymentRef, netCharge(seen)])),
  );
  const waiting = byCard.filter(({ order }) => order.status === 'placed');
  assert.deepEqual(
    site.acquirer.held().sort(),
    waiting.map(({ order }) => order.paymentRef).sort(),
  );
}

test(`nothing is lost or doubled through ${API_KILLS} kills of the API and ${DATABASE_KILLS} of PostgreSQL`, async (t) => {
  const products = [];
  for (const priceAed of ['59.95', '120.00', '333.33'])
    products.push(await site.addProduct({ priceAed, stock: STOCK }));
  const accounts = await Promise.all(Array.from({ length: SHOPPERS }, () => site.signIn()));

  const tally = { unanswered: 0, unavailable: 0, acquirerFaults: 0 };
  const patient = ({ token, user }) => ({
    ...apiClient(persistently(site.transport, tally), token),
    user,
  });
  const moods = chance('acquirer');
  site.acquirer.mood = () => {
    const mood = moods.pick(MOODS);
    if (mood !== 'fine') tally.acquirerFaults += 1;
    return mood;
  };
  site.acquirer.isPending = (step) => step !== 'authorise' && moods.percent(10);

  let open = true;
  const shopping = accounts.map((account, index) =>
    keepShopping({
      shopper: patient(account),
      staff: patient(site.staff),
      bank: site.acquirer,
      products,
      dice: chance(index),
      isOpen: () => open,
    }),
  );
  const outcomes = await Promise.allSettled([
    wreak(chance('kills')).finally(() => (open = false)),
    ...shopping,
  ]);
  for (const { reason } of outcomes) if (reason) throw reason;
  const history = (await Promise.all(shopping)).flat();

  Object.assign(site.acquirer, { mood: () => 'fine', isPending: () => false });
  const waiting = () => site.query("select from card_actions where status = 'pending'");
  await until('every card action is done', async () => (await waiting()).length === 0, 120_000);

  assert.ok(history.length > SHOPPERS && tally.unanswered > 0 && tally.unavailable > 0);
  for (const card of ['challenged', 'captureDeclined', 'refundDeclined']) {
    tally[card] = history.filter((seen) => seen.card === card).length;
    assert.ok(tally[card] > 0, card);
  }
  await checkBooks(history, products);
  checkCards(history);
  t.diagnostic(await site.audit());
  t.diagnostic(JSON.stringify({ orders: history.length, ...tally }));
});
