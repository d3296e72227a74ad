import { isPositive } from '../../../rules/money.js';
import { formatMultiplier, formatPercent, formatPoints, formatPrice } from '../../utils/format';

function figureFormats(t) {
  const milestone = (one) => t('rewards.terms.milestone', { ...one });
  return {
    multiplier: formatMultiplier,
    clearingDays: (count) => t('common.days', { count }),
    freeDeliveryFromAed: (amount) =>
      isPositive(amount) ? t('rewards.terms.from', { amount }) : t('rewards.tiers.always'),
    percent: formatPercent,
    capAed: formatPrice,
    milestoneMinimumAed: formatPrice,
    milestones: (all) => all.map(milestone).join(t('common.comma')) || t('rewards.terms.none'),
  };
}

/** A figure that differs between two terms, as "Guard starts at: 3,000 points, from 5,000". */
export function differenceText(t, { path, before, after }) {
  const parts = path.split('.');
  const figure = parts.at(-1);
  const show = figureFormats(t)[figure] ?? formatPoints;
  return t('rewards.terms.difference', {
    name: t(`rewards.terms.names.${figure}`, { tier: parts[1] }),
    before: show(before),
    after: show(after),
  });
}
