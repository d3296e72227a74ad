import { useTranslation } from 'react-i18next';
import { countsTowardTier, pointsToAed } from '../../../rules/points.js';
import { useTerms } from '../../api/terms';
import { space } from '../../theme';
import {
  formatAed,
  formatDateTime,
  formatMultiplier,
  formatPoints,
  formatPrice,
} from '../../utils/format';
import { Card } from '../Card';
import { FigureRow, SectionTitle } from '../rows';
import { Text } from '../Text';

/** What an entry does to tier progress today, after any reversals of it. */
function effectOnTier({ id, type, status, points }, related) {
  if (!countsTowardTier(type)) return 'unchanged';
  if (status === 'pending') return 'onceCleared';
  if (points < 0) return 'lowered';
  const left = related
    .filter(({ reversesId }) => reversesId === id)
    .reduce((total, reversal) => total + reversal.points, points);
  return left === points ? 'counted' : left > 0 ? 'partlyTakenBack' : 'takenBack';
}

export function EntryFacts({ entry, related }) {
  const { t } = useTranslation();
  const { status, points, facts } = entry;
  return (
    <>
      <FigureRow label={t('rewards.receipt.posted')} value={formatDateTime(entry.createdAt)} />
      {status !== 'void' && (
        <>
          <FigureRow
            label={t('rewards.receipt.worth')}
            value={formatAed(pointsToAed(Math.abs(points)))}
          />
          <FigureRow
            label={t('rewards.receipt.standing.label')}
            value={t(`rewards.receipt.standing.${effectOnTier(entry, related)}`)}
          />
        </>
      )}
      {facts.fromWalletAed && (
        <FigureRow label={t('rewards.receipt.fromWallet')} value={formatAed(facts.fromWalletAed)} />
      )}
    </>
  );
}

/** The figures of the terms that decided an entry, by their names there. */
function decidingFigures(t, { type, reason, points }, order, terms) {
  if (type === 'order') {
    const { multiplier, clearingDays } = terms.tiers[order.tier];
    return {
      multiplier: formatMultiplier(multiplier),
      clearingDays: t('common.days', { count: clearingDays }),
    };
  }
  if (reason === 'milestone')
    return { milestoneMinimumAed: formatPrice(terms.milestoneMinimumAed) };
  return type in terms.bonuses ? { [type]: formatPoints(points) } : null;
}

/** The terms that points were earned under, and whether they are still in force. */
export function EntryTerms({ entry, order, terms }) {
  const { t } = useTranslation();
  const current = useTerms();
  const figures = decidingFigures(t, entry, order, terms);
  if (!figures) return null;
  return (
    <>
      <SectionTitle title={t('rewards.receipt.terms.title')} />
      <Card gap={space.sm}>
        {Object.entries(figures).map(([name, value]) => (
          <FigureRow
            key={name}
            label={t(`rewards.terms.names.${name}`, { tier: order?.tier })}
            value={value}
          />
        ))}
        {current && (
          <Text variant="caption" color="quiet">
            {t(`rewards.receipt.terms.${current.id === terms.id ? 'current' : 'earlier'}`)}
          </Text>
        )}
      </Card>
    </>
  );
}
