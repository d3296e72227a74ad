import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { pointsToAed } from '../../../../rules/points.js';
import { useEntry, useWayUp } from '../../../api/rewards';
import { useTerms } from '../../../api/terms';
import { Button, Card, Icon, ListRow, Sheet, Stack, Text } from '../../../components';
import { describeStep, nextStepOf } from '../../../components/rewards/steps';
import { HEXAGON } from '../../../components/TierBadge';
import { space, useColors } from '../../../theme';
import { formatPoints } from '../../../utils/format';
import { WayTrack } from '../way-up/WayTrack';

// Each is [x, y, size, colour], in a picture of 240 by 110 with the medal in its middle.
const CELLS = [
  [61, -4, 118, 'pointsTint'],
  [77, 12, 86, 'pointsFill'],
  [36, 14, 16, 'primary'],
  [12, 52, 11, 'pointsFill'],
  [42, 78, 13, 'campaign'],
  [190, 10, 12, 'campaign'],
  [214, 44, 15, 'pointsFill'],
  [186, 80, 16, 'primary'],
];

function Medal() {
  const colors = useColors();
  return (
    <View aria-hidden style={{ alignItems: 'center', justifyContent: 'center' }}>
      <Svg width={240} height={110}>
        {CELLS.map(([x, y, size, color]) => (
          <Path
            key={x}
            d={HEXAGON}
            fill={colors[color]}
            transform={`translate(${x} ${y}) scale(${size / 100})`}
          />
        ))}
      </Svg>
      <Icon name="flag" size={34} color="onPointsFill" style={{ position: 'absolute' }} />
    </View>
  );
}

/** A milestone's small celebration: what it earned, when that can be spent, and what is next. */
export function MilestoneReached({ message: { facts, entryId }, onClose }) {
  const { t } = useTranslation();
  const terms = useTerms();
  const entry = useEntry(entryId).data;
  const wayUp = useWayUp();
  if (!entry || wayUp.isLoading) return null;

  const next = nextStepOf(wayUp.data);
  const { icon, title, detail } = next ? describeStep(t, next, terms) : {};
  const values = { amount: pointsToAed(facts.points), at: entry.clearsAt };
  return (
    <Sheet
      title={t('rewards.milestone.title', facts)}
      onClose={onClose}
      footer={<Button testID="close-news" title={t('rewards.milestone.close')} onPress={onClose} />}
    >
      <Medal />
      <Stack gap={0}>
        <Text variant="figure" color="points" align="center">
          {formatPoints(facts.points, { signed: true })}
        </Text>
        <Text color="quiet" align="center">
          {t(`rewards.milestone.${entry.status === 'pending' ? 'pending' : 'cleared'}`, values)}
        </Text>
      </Stack>
      {next && (
        <Card padding={space.gap}>
          <WayTrack steps={wayUp.data.steps} />
          <ListRow tone="points" {...{ icon, title, detail }} />
        </Card>
      )}
    </Sheet>
  );
}
