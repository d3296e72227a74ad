import { useTranslation } from 'react-i18next';
import { ProgressBar } from '../progress';

/** Lifetime points out of the next tier's, with pending points as a paler segment. For a gradient. */
export function TierProgress({ standing, height }) {
  const { t } = useTranslation();
  const { nextTier, lifetimePoints, pendingPoints, pointsToNextTier } = standing;
  const goal = lifetimePoints + pointsToNextTier;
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
