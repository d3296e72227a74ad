// Arranges points through the real orders and staff routes.
import { buy, deliver } from '../../server/demo/driver.js';
import { TIERS } from '../../rules/tiers.js';

export { advance, askToReturn, buy, deliver, refund } from '../../server/demo/driver.js';

/** A product in a category of its own, which no campaign of the demo covers. */
export async function stockProduct(shop, priceAed, fields) {
  const category = await shop.staff.post('/staff/categories', {
    nameEn: `Shelf ${crypto.randomUUID()}`,
    nameAr: `رف ${crypto.randomUUID()}`,
  });
  return shop.staff.post('/staff/products', {
    categoryId: category.id,
    titleEn: 'Steel kettle',
    titleAr: 'غلاية فولاذية',
    brand: 'Hearth',
    priceAed,
    stock: 100,
    ...fields,
  });
}

export const grant = (shop, { user }, points) =>
  shop.staff.post(`/staff/shoppers/${user.id}/grants`, { points, reason: 'Goodwill' });

/** Buys, has it delivered and waits until its points have cleared. */
export async function earn(shop, shopper, lines) {
  const order = await deliver(shop.staff, await buy(shopper, lines));
  await shop.advanceDays(TIERS[order.tier].clearingDays);
  return order;
}

/** A launch sign-up, lifted by staff to 25,300 points. */
export async function newQueen(shop) {
  const queen = await shop.newShopper();
  for (let grants = 0; grants < 4; grants++) await grant(shop, queen, 5000);
  return queen;
}
