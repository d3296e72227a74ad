import { isPositive } from '../../../rules/money.js';
import { canWithdraw } from '../../../rules/tiers.js';

/** What a tier gives, each as a sentence and in `short`. */
export function perksOf(t, terms, tier) {
  const { multiplier, clearingDays, freeDeliveryFromAed } = terms.tiers[tier];
  const values = { multiplier, days: clearingDays, amount: freeDeliveryFromAed };
  const perk = (name, icon) => ({
    icon,
    text: t(`rewards.perks.${name}.text`, values),
    short: t(`rewards.perks.${name}.short`, values),
  });
  return [
    perk(multiplier === 1 ? 'baseRate' : 'rate', 'sparkles'),
    perk('clearing', 'time'),
    perk(isPositive(freeDeliveryFromAed) ? 'delivery' : 'freeDelivery', 'cube'),
    canWithdraw(tier) && perk('withdraw', 'business'),
  ].filter(Boolean);
}
