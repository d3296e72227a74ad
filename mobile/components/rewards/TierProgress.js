import { useTranslation } from 'react-i18next';
import { TIERS } from '../../../rules/tiers.js';
import { ProgressBar } from '../progress';

/** Lifetime points out of the next tier's, with pending points as a paler segment. For a gradient. */
export function TierProgress({ standing, height }) {
  const { t } = useTranslation();
  const { nextTier, lifetimePoints, pendingPoints } = standing;
  const goal = TIERS[nextTier].fromPoints;
  return (
    <ProgressBar
      label={t('rewards.progress.label', { tier: nextTier })}
      value={lifetimePoints / goal}
      coming={pendingPoints / goal}
      color="pointsFill"
      ground="glass"
      height={height}
    />
  );
}
