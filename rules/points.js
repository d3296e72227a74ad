import { Decimal, aed, lineValue, sum } from './money.js';
import { canWithdraw } from './tiers.js';

export const POINTS_PER_AED = 100;
export const MIN_WITHDRAWAL_AED = '50.00';
/** The most that staff can grant one shopper within `GRANT_PERIOD_DAYS`. */
export const MAX_STAFF_GRANT = 5_000;
export const GRANT_PERIOD_DAYS = 30;
export const MAX_CAMPAIGN_MULTIPLIER = 10;

export const ONE_OFF_BONUSES = ['signup', 'install', 'phone', 'follow', 'profile'];
export const BONUS_TYPES = [...ONE_OFF_BONUSES, 'referral', 'review'];
export const PROFILE_FIELDS = ['name', 'email', 'birthday', 'gender'];

export const ENTRY_TYPES = ['order', ...BONUS_TYPES, 'campaign', 'redeem', 'withdraw', 'reversal'];
export const ENTRY_STATUSES = ['pending', 'cleared', 'void'];

/** Spending points never moves a shopper's standing. */
export const countsTowardTier = (type) => type !== 'redeem' && type !== 'withdraw';

/** Bonuses, grants and milestones: what staff can take back. */
export const isBonus = ({ type }) => type === 'campaign' || BONUS_TYPES.includes(type);

export const pointsToAed = (points) => aed(new Decimal(points).div(POINTS_PER_AED));

export const aedToPoints = (amount) => new Decimal(amount).times(POINTS_PER_AED).toNumber();

/** The most that a balance converts: whole dirhams only. */
export const convertiblePoints = (clearedPoints) =>
  Math.max(0, clearedPoints - (clearedPoints % POINTS_PER_AED));

/** The fewest whole hundreds that cover an amount, or else all the hundreds that there are. */
export const pointsToCover = (clearedPoints, amountAed) =>
  Math.min(convertiblePoints(clearedPoints), aedToPoints(Decimal.max(0, amountAed).ceil()));

/** The code of the rule that stops this conversion, or null. */
export function conversionObstacle({ clearedPoints }, points) {
  if (clearedPoints < 0) return 'balance_negative';
  if (points <= 0 || points % POINTS_PER_AED !== 0) return 'points_not_multiple';
  return points > clearedPoints ? 'not_enough_points' : null;
}

/** The code of the rule that stops this withdrawal, or null. */
export function withdrawalObstacle({ tier, clearedPoints }, amountAed) {
  if (!canWithdraw(tier)) return 'queen_only';
  if (clearedPoints < 0) return 'balance_negative';
  if (new Decimal(amountAed).lt(MIN_WITHDRAWAL_AED)) return 'withdrawal_too_small';
  return aedToPoints(amountAed) > clearedPoints ? 'not_enough_points' : null;
}

/** Points before their one floor. Dividing last keeps a third times three whole. */
export function unroundedPoints({ base, subtotal, tierMultiplier, lines }) {
  if (new Decimal(subtotal).isZero()) return new Decimal(0);
  const weighted = sum(lines.map((line) => lineValue(line).times(line.campaignMultiplier)));
  return weighted.times(base).times(tierMultiplier).div(subtotal);
}

export const orderPoints = (earning) => unroundedPoints(earning).floor().toNumber();

/** What one line earns at its list price, as a product page shows it. */
export function pointsAtListPrice(terms, tier, line) {
  const value = lineValue(line);
  const tierMultiplier = terms.tiers[tier].multiplier;
  return orderPoints({ base: value, subtotal: value, tierMultiplier, lines: [line] });
}
