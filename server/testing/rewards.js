import { buy, deliver } from '../demo/driver.js';
import { givePoints } from '../demo/gifts.js';

export { TEST_IBAN as IBAN } from '../demo/driver.js';

/** Grants any number of points, in a test shop or a running demo, and returns the last entry. */
export async function grant(shop, shopper, points) {
  const userId = shopper.user.id;
  try {
    return await shop.staff.post(`/staff/shoppers/${userId}/grants`, {
      points,
      reason: 'Goodwill',
    });
  } catch (error) {
    if (error.code !== 'too_big' && error.code !== 'grant_cap') throw error;
    return shop.db
      ? givePoints(shop, userId, points)
      : shop.staff.post('/demo/gifts', { userId, points });
  }
}

export const receive = async (shop, shopper, lines, terms) =>
  deliver(shop.staff, await buy(shopper, lines, terms));

export const takeBack = (shop, shopper, entry) =>
  shop.staff.post(`/staff/shoppers/${shopper.user.id}/grants/${entry.id}/reverse`, {
    reason: 'A mistake',
  });

/** The shopper's notifications whose code starts with `prefix`, the newest first. */
export const inboxOf = async (shopper, prefix) =>
  (await shopper.get('/notifications')).items.filter(({ code }) => code.startsWith(prefix));
