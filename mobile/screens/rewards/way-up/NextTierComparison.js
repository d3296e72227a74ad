import { useTranslation } from 'react-i18next';
import { pointsAtListPrice } from '../../../../rules/points.js';
import {
  Card,
  Divider,
  ProgressBar,
  Row,
  SectionTitle,
  Stack,
  Text,
  TierBadge,
} from '../../../components';
import { openScreen } from '../../../navigation/open';
import { space } from '../../../theme';
import { formatPoints } from '../../../utils/format';
import { PerkList } from '../PerkList';

const EXAMPLE = { unitPrice: '200.00', qty: 1, campaignMultiplier: 1 };

/** The next tier on the shopper's own orders or, before the first, on an example. */
export function NextTierComparison({ standing: { tier, nextTier }, comparison, terms }) {
  const { t } = useTranslation();
  const own = comparison?.earnedPoints > 0;
  const [earned, could] = own
    ? [comparison.earnedPoints, comparison.nextTierPoints]
    : [tier, nextTier].map((name) => pointsAtListPrice(terms, name, EXAMPLE));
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
        <PerkList terms={terms} tier={nextTier} />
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
