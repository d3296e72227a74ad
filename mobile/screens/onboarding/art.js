import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { POINTS_PER_AED, pointsToAed } from '../../../rules/points.js';
import { TIER_NAMES } from '../../../rules/tiers.js';
import { useTerms } from '../../api/terms';
import {
  Card,
  Divider,
  FigureRow,
  Icon,
  IconTile,
  Pill,
  ProgressBar,
  Row,
  Stack,
  Text,
  TierBadge,
} from '../../components';
import { Honeycomb } from '../../components/Honeycomb';
import { HEXAGON } from '../../components/TierBadge';
import { radius, space, useColors } from '../../theme';
import { formatMultiplier, formatPercent, formatPoints, formatPrice } from '../../utils/format';

// The cells run along the edges, clear of the picture.
const CELLS = [
  [-0.5, 0],
  [-1, 1],
  [0, 1],
  [-0.5, 2],
  [3.5, 0],
  [3, -1],
  [3, 3],
  [4, 3],
  [3.5, 4],
  [2.5, 4],
  [0, 5],
  [3, 5],
];

export const Backdrop = () => (
  <View aria-hidden style={StyleSheet.absoluteFill}>
    <Honeycomb
      cells={CELLS}
      width="100%"
      height="100%"
      viewBox="0 0 390 480"
      preserveAspectRatio="xMidYMid slice"
    />
  </View>
);

function Coin({ size, icon = 'sparkles', style }) {
  const { pointsFill, onPrimary } = useColors();
  return (
    <View style={[styles.coin, { width: size, height: size }, style]}>
      <Svg viewBox="0 0 100 100" width={size} height={size} style={StyleSheet.absoluteFill}>
        <Path d={HEXAGON} fill={pointsFill} />
        <Path d={HEXAGON} transform="translate(10 10) scale(0.8)" fill={onPrimary} opacity={0.25} />
      </Svg>
      <Icon name={icon} size={size * 0.4} color="onPointsFill" />
    </View>
  );
}

const EXAMPLE = { theirs: 250, ours: 200, saving: 20 };

export function CompareArt() {
  const { t } = useTranslation();
  return (
    <Card style={styles.product} padding={space.page} gap={10}>
      <Row>
        <IconTile name="headset" size={52} />
        <Stack grow gap={space.sm}>
          <ProgressBar value={0.9} color="line" ground="card" height={10} />
          <ProgressBar value={0.55} color="line" ground="card" height={10} />
        </Stack>
      </Row>
      <FigureRow
        label={t('onboarding.compare.theirs')}
        value={formatPrice(EXAMPLE.theirs)}
        color="quiet"
      />
      <Divider />
      <FigureRow
        strong
        label={t('onboarding.compare.ours')}
        value={formatPrice(EXAMPLE.ours)}
        color="link"
      />
      <Pill
        tone="good"
        icon="checkmark-circle"
        label={t('shop.save', { percent: formatPercent(EXAMPLE.saving) })}
      />
    </Card>
  );
}

export function EarnArt() {
  return (
    <Stack align="center" gap={space.page}>
      <View>
        <Coin size={150} />
        <Coin size={52} icon="bag-handle" style={styles.firstSpark} />
        <Coin size={40} icon="star" style={styles.secondSpark} />
      </View>
      <Card>
        <Row>
          <Text variant="heading" color="points">
            {formatPoints(POINTS_PER_AED)}
          </Text>
          <Icon name="arrow-forward" color="quiet" />
          <Text variant="heading" color="link">
            {formatPrice(pointsToAed(POINTS_PER_AED))}
          </Text>
        </Row>
      </Card>
    </Stack>
  );
}

export function ClimbArt() {
  const { t } = useTranslation();
  const { glass } = useColors();
  const terms = useTerms();
  return (
    <Row align="flex-end" gap={space.sm}>
      {TIER_NAMES.map((tier, rank) => (
        <Stack key={tier} align="center" gap={space.sm}>
          <TierBadge tier={tier} size={60 + 14 * rank} />
          <View style={[styles.podium, { minHeight: 72 + 34 * rank, backgroundColor: glass }]}>
            <Text variant="title" color="onPrimary">
              {terms && formatMultiplier(terms.tiers[tier].multiplier)}
            </Text>
            <Text variant="caption" bold color="onPrimary">
              {t(`common.tiers.${tier}`)}
            </Text>
          </View>
        </Stack>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  product: { width: 260, transform: [{ rotate: '-3deg' }] },
  coin: { alignItems: 'center', justifyContent: 'center' },
  firstSpark: { position: 'absolute', top: 76, start: -56, transform: [{ rotate: '-14deg' }] },
  secondSpark: { position: 'absolute', top: 4, end: -42, transform: [{ rotate: '16deg' }] },
  podium: { width: 88, alignItems: 'center', paddingVertical: space.gap, borderRadius: radius.lg },
});
