import { useTranslation } from 'react-i18next';
import { isPositive } from '../../../../rules/money.js';
import { Card, Icon, Row, Stack, Text } from '../../../components';
import { radius, space, useColors, useLargeText } from '../../../theme';
import { formatAed } from '../../../utils/format';

/** The figures by the name that the Gains screen takes as its `part`. Each has a field `<part>Aed`. */
export const GAINS = {
  points: { icon: 'sparkles', tone: 'points' },
  welcomeDiscount: { icon: 'gift', tone: 'campaign' },
  freeDelivery: { icon: 'cube', tone: 'brand' },
  savedElsewhere: { icon: 'pricetags', tone: 'good' },
};

/** The three figures that add up to the total, and under them the savings, which stand apart. */
export function GainTiles({ gains, chosen, onChoose }) {
  const stacked = useLargeText();
  const Frame = stacked ? Stack : Row;
  const showsSavings = chosen || isPositive(gains.savedElsewhereAed);
  const tile = (part, more) => (
    <Tile
      key={part}
      part={part}
      amount={gains[`${part}Aed`]}
      isChosen={chosen && chosen === part}
      onPress={() => onChoose(part)}
      {...more}
    />
  );
  return (
    <Stack gap={space.sm}>
      <Frame gap={space.sm} align="stretch">
        {['points', 'welcomeDiscount', 'freeDelivery'].map((part) =>
          tile(part, { grow: !stacked }),
        )}
      </Frame>
      {showsSavings && tile('savedElsewhere', { wide: !stacked })}
    </Stack>
  );
}

function Tile({ part, amount, isChosen, grow, wide, onPress }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { icon, tone } = GAINS[part];
  const ink = colors[tone === 'brand' ? 'link' : tone];
  return (
    <Card
      tone={tone}
      padding={space.sm}
      gap={wide ? space.sm : 2}
      aria-pressed={isChosen}
      onPress={onPress}
      style={[
        { borderRadius: radius.md, borderWidth: 2, borderColor: isChosen ? ink : 'transparent' },
        grow && { flex: 1 },
        wide && { flexDirection: 'row', alignItems: 'center', minHeight: 48 },
      ]}
    >
      <Icon name={icon} size={18} color={ink} style={!wide && { alignSelf: 'flex-start' }} />
      <Text variant="caption" style={{ flexGrow: 1, flexShrink: 1 }}>
        {t(`rewards.gains.${part}.label`)}
      </Text>
      <Text bold color={ink}>
        {formatAed(amount)}
      </Text>
    </Card>
  );
}
