// Arranges points through the real orders and staff routes.
import { FIRST_TERMS } from '../../rules/terms.fixture.js';
import { IBAN, grant, receive } from '../../server/testing/rewards.js';

export { advance, askToReturn, buy, deliver, refund } from '../../server/demo/driver.js';
export { IBAN, grant, receive };

/** Waits for the large figure under a header's label. */
export const seeBalance = (app, label, figure) =>
  app.page
    .getByText(app.t(label), { exact: true })
    .filter({ visible: true })
    .locator('..')
    .getByText(figure, { exact: true })
    .waitFor();

export const seeCleared = (app, points) =>
  seeBalance(app, 'rewards.clearedPoints', app.format.formatNumber(points));

export const seeTier = (app, tier) =>
  app.page.getByRole('heading', { name: app.t(`common.tiers.${tier}`), exact: true }).waitFor();

/** The card of a ledger entry, by its kind and signed points. */
export const entryCard = (app, kind, points, facts) =>
  app.page
    .getByRole('button', { name: app.t(`rewards.entries.${kind}.title`, facts) })
    .filter({ hasText: app.format.formatNumber(points, { signed: true }) });

/** Buys, has it delivered and waits until its points have cleared. */
export async function earn(shop, shopper, lines) {
  const order = await receive(shop, shopper, lines);
  await shop.advanceDays(FIRST_TERMS.tiers[order.tier].clearingDays);
  return order;
}

/** A launch sign-up, lifted by staff to 25,300 points. */
export async function newQueen(shop) {
  const queen = await shop.newShopper();
  await grant(shop, queen, 20_000);
  return queen;
}
