import { MAX_STAFF_GRANT } from '../../rules/points.js';
import { buy, deliver } from '../demo/driver.js';

export { TEST_IBAN as IBAN } from '../demo/driver.js';

/** Grants any number of points, in as many grants as it takes, and returns the last entry. */
export async function grant(shop, shopper, points) {
  let entry;
  for (let left = points; left > 0; left -= entry.points) {
    const body = { points: Math.min(left, MAX_STAFF_GRANT), reason: 'Goodwill' };
    entry = await shop.staff.post(`/staff/shoppers/${shopper.user.id}/grants`, body);
  }
  return entry;
}

export const receive = async (shop, shopper, lines, terms) =>
  deliver(shop.staff, await buy(shopper, lines, terms));
