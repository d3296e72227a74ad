import { formatMultiplier, formatNumber, formatPercent, formatPrice } from '../../../utils/format';

/** The name of the figure at a `path` of the terms, such as tiers.guard.fromPoints. */
export function figureLabel(t, path) {
  const [part, name, figure] = path.split('.');
  const within = (group, label) => `${group}${t('common.separator')}${label}`;
  if (part === 'tiers')
    return within(t(`common.tiers.${name}`), t(`staff.terms.figures.${figure}`));
  if (part === 'bonuses') return t(`staff.kinds.${name}`);
  if (part === 'welcomeDiscount')
    return within(t('staff.kinds.welcome_discount'), t(`staff.terms.figures.${name}`));
  return t(`staff.terms.figures.${part}`);
}

// No-break spaces keep each milestone on one line.
export const milestonesText = (t, milestones) =>
  milestones
    .map((milestone) => t('staff.terms.milestone', milestone).replaceAll(' ', '\u00A0'))
    .join(t('common.separator')) || t('staff.terms.noMilestones');

export function figureText(t, path, value) {
  if (path === 'milestones') return milestonesText(t, value);
  if (path.endsWith('Aed')) return formatPrice(value);
  if (path.endsWith('multiplier')) return formatMultiplier(value);
  if (path.endsWith('percent')) return formatPercent(value);
  return path.endsWith('Days') ? t('common.days', { count: value }) : formatNumber(value);
}
