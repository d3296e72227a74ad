import { countsForMilestones, milestoneReached } from '../../../rules/milestones.js';
import { priceOrder } from '../../../rules/pricing.js';
import { tierFor } from '../../../rules/standing.js';
import { STARTING_TIER as tier } from '../../../rules/tiers.js';
import { welcomePoints } from '../../../rules/welcome.js';

const MOST_ORDERS = 500;

/** How many orders of `orderAed` take a new Scout to Guard, with no launch bonus; or null. */
export function ordersToGuard(terms, orderAed) {
  const items = [{ unitPrice: orderAed, qty: 1, refundedQty: 0, campaignMultiplier: 1 }];
  let points = welcomePoints(terms, { inLaunch: false });
  let countedOrders = 0;
  for (let orders = 0; orders <= MOST_ORDERS; orders++) {
    if (tierFor(terms, points) !== tier) return orders;
    const price = priceOrder({ terms, tier, lines: items, firstOrder: !orders, walletBalance: 0 });
    const order = { ...price, tier, tierMultiplier: terms.tiers[tier].multiplier, items };
    const milestone =
      countsForMilestones(terms, order) &&
      milestoneReached(terms, { order, countedOrders: ++countedOrders, held: [] });
    points += price.points + (milestone?.points ?? 0);
  }
  return null;
}
