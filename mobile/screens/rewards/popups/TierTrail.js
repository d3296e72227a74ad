import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { TIER_NAMES } from '../../../../rules/tiers.js';
import { ProgressBar, Row, Stack, Text, TierBadge } from '../../../components';
import { space } from '../../../theme';

const BADGE = 36;
const LINK = 4;

/** The way from Scout to Queen, filled as far as `points` reach. For a gradient. */
export function TierTrail({ points, terms: { tiers } }) {
  const { t } = useTranslation();
  return (
    <Row gap={space.xs} align="flex-start">
      {TIER_NAMES.map((tier, index) => {
        const from = tiers[TIER_NAMES[index - 1]]?.fromPoints;
        const to = tiers[tier].fromPoints;
        return (
          <Fragment key={tier}>
            {index > 0 && (
              <Stack grow style={{ marginTop: (BADGE - LINK) / 2 }}>
                <ProgressBar
                  label={t('rewards.progress.label', { tier })}
                  value={(points - from) / (to - from)}
                  color="pointsFill"
                  ground="glass"
                  height={LINK}
                />
              </Stack>
            )}
            <Stack align="center" gap={2}>
              <TierBadge tier={tier} size={BADGE} muted={points < to} />
              <Text
                variant="caption"
                bold={points >= to}
                maxFontSizeMultiplier={1.3}
                color="onPrimary"
              >
                {t(`common.tiers.${tier}`)}
              </Text>
            </Stack>
          </Fragment>
        );
      })}
    </Row>
  );
}
