import { Decimal, lineValue, sum } from '../../../rules/money.js';
import { orderPoints, unroundedPoints } from '../../../rules/points.js';
import { keptEarning } from '../../../rules/returns.js';

// An amount times a tier's and a campaign's multiplier never has more.
const EXACT_PLACES = 5;

/** A figure in full or, when it runs on, cut short and marked so. It is never rounded up. */
export function exactFigure(value, minPlaces = 0) {
  const places = value.decimalPlaces();
  const runsOn = places > EXACT_PLACES;
  const digits = value.toFixed(runsOn ? 2 : Math.max(places, minPlaces), Decimal.ROUND_DOWN);
  return (
    digits.replace(/^\d+/, (whole) => Number(whole).toLocaleString('en-US')) + (runsOn ? '…' : '')
  );
}

function groupByCampaign(lines) {
  const keyOf = (line) => `${line.campaignMultiplier} ${line.campaignName}`;
  return [...new Set(lines.map(keyOf))].map((key) => {
    const members = lines.filter((line) => keyOf(line) === key);
    const { campaignMultiplier, campaignName, campaignNameAr } = members[0];
    const value = sum(members.map(lineValue));
    const weighted = value.times(campaignMultiplier);
    return { campaignMultiplier, campaignName, campaignNameAr, value, weighted };
  });
}

/**
 * The working behind an order's points. It is `plain` when it reads as paid × tier × campaign.
 * Mixed campaigns and partial returns have no such exact factors, so they go by groups of goods.
 */
export function workingOf(earning) {
  // "Other items" can only be read after those of a campaign.
  const groups = groupByCampaign(earning.lines.filter(({ qty }) => qty > 0)).sort(
    (one, other) => other.campaignMultiplier - one.campaignMultiplier,
  );
  const whole = sum(groups.map(({ value }) => value)).eq(earning.subtotal);
  return {
    ...earning,
    groups,
    whole,
    plain: whole && groups.length === 1,
    paidInFull: new Decimal(earning.base).eq(earning.subtotal),
    weighted: sum(groups.map(({ weighted }) => weighted)),
    exact: unroundedPoints(earning),
    points: orderPoints(earning),
  };
}

/** The working of an order, or of a cart, less any units refunded. */
export const workingOfOrder = (order, refundedQtys = order.items.map(() => 0)) =>
  workingOf(keptEarning(order, refundedQtys));
