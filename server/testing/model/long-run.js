// npm run test:model [steps] [seed]
import { openTestShop } from '../shop.js';
import { STEPS_PER_LIFE, live } from './lives.js';

// The audit after each life reads the whole shop, so a new one keeps it quick.
const LIVES_PER_SHOP = 25;

const [steps = 100_000, seed = 100] = process.argv.slice(2).map(Number);
const lives = Math.ceil(steps / STEPS_PER_LIFE);

for (let done = 0; done < lives; done += LIVES_PER_SHOP) {
  const shop = await openTestShop();
  const batch = Math.min(LIVES_PER_SHOP, lives - done);
  const seen = await live(shop, { lives: batch, seed: seed + done }).finally(() => shop.close());
  console.log(`${(done + batch) * STEPS_PER_LIFE} steps agree. This batch:`, JSON.stringify(seen));
}
