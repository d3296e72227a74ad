import { useTranslation } from 'react-i18next';
import { POINTS_PER_AED, listPricePoints } from '../../../../rules/points.js';
import { TIERS } from '../../../../rules/tiers.js';
import {
  Card,
  Divider,
  ProgressBar,
  Row,
  SectionTitle,
  Stack,
  Text,
  TierBadge,
  Track,
} from '../../../components';
import { openScreen } from '../../../navigation/open';
import { space } from '../../../theme';
import { formatPoints } from '../../../utils/format';
import { PerkList } from '../PerkList';

const EXAMPLE = { unitPrice: '200.00', qty: 1, campaignMultiplier: 1 };

export function HowPointsWork({ tier }) {
  const { t } = useTranslation();
  const { multiplier, clearingDays } = TIERS[tier];
  const step = (name, icon, values) => ({
    icon,
    state: 'current',
    label: t(`rewards.how.${name}.title`),
    detail: t(`rewards.how.${name}.text`, values),
  });
  return (
    <>
      <SectionTitle title={t('rewards.how.title')} />
      <Card style={{ paddingHorizontal: space.sm }}>
        <Track
          steps={[
            step('shop', 'bag-handle', { points: multiplier, amount: 1 }),
            step('wait', 'time', { days: clearingDays }),
            step('spend', 'wallet', { points: POINTS_PER_AED, amount: 1 }),
          ]}
        />
      </Card>
    </>
  );
}

/** The next tier on the shopper's own orders or, before the first, on an example. */
export function NextTierComparison({ standing: { tier, nextTier }, comparison }) {
  const { t } = useTranslation();
  const own = comparison?.earnedPoints > 0;
  const [earned, could] = own
    ? [comparison.earnedPoints, comparison.nextTierPoints]
    : [tier, nextTier].map((name) => listPricePoints(EXAMPLE, name));
  return (
    <>
      <SectionTitle
        title={t('rewards.comparison.title', { tier: nextTier })}
        link={t('rewards.comparison.link')}
        onPress={() => openScreen('Tiers')}
      />
      <Card>
        <Text>
          {own
            ? t('rewards.comparison.own', {
                count: comparison.orders,
                tier: nextTier,
                points: could - earned,
              })
            : t('rewards.comparison.example', {
                amount: EXAMPLE.unitPrice,
                tier: nextTier,
                points: could - earned,
              })}
        </Text>
        <Bar tier={tier} points={earned} most={could} color="fieldLine" />
        <Bar tier={nextTier} points={could} most={could} color="pointsFill" />
        <Divider />
        <PerkList tier={nextTier} />
      </Card>
    </>
  );
}

function Bar({ tier, points, most, color }) {
  const { t } = useTranslation();
  const name = t(`common.tiers.${tier}`);
  return (
    <Row>
      <TierBadge tier={tier} size={34} />
      <Stack grow gap={space.xs}>
        <Row wrap justify="space-between" style={{ rowGap: 0 }}>
          <Text variant="caption" color="quiet">
            {name}
          </Text>
          <Text variant="caption" bold>
            {formatPoints(points)}
          </Text>
        </Row>
        <ProgressBar label={name} value={points / most} color={color} />
      </Stack>
    </Row>
  );
}
