import { View } from 'react-native';
import { Card, Row, Stack, Text } from '../../../components';
import { radius, space, useColors, useLargeText } from '../../../theme';

/** One large figure under its label. Put them in a FigureCards. */
export function FigureCard({ label, value, detail, start, basis = '45%' }) {
  const flexBasis = useLargeText() ? '100%' : basis;
  return (
    <Card
      role="group"
      aria-label={label}
      tone="brand"
      gap={2}
      padding={space.gap}
      style={{ flexGrow: 1, flexBasis }}
    >
      <Row gap={6}>
        {start}
        <Text variant="caption" bold color="quiet" style={{ flexShrink: 1 }}>
          {label}
        </Text>
      </Row>
      <Text variant="heading">{value}</Text>
      {Boolean(detail) && (
        <Text variant="caption" color="quiet">
          {detail}
        </Text>
      )}
    </Card>
  );
}

export const FigureCards = (props) => <Row wrap align="stretch" gap={space.sm} {...props} />;

const HEIGHT = 88;

// Six columns leave their labels no room to grow.
const SMALL = { variant: 'caption', align: 'center', maxFontSizeMultiplier: 1 };

/** `columns` are {label, value, text}. The last is the present one. */
export function ColumnChart({ columns, color = 'primary' }) {
  const colors = useColors();
  const highest = Math.max(1, ...columns.map(({ value }) => value));
  return (
    <Row role="list" gap={0} align="flex-end" style={{ minHeight: HEIGHT + 44 }}>
      {columns.map(({ label, value, text }, index) => {
        const isNow = index === columns.length - 1;
        return (
          <Stack key={label} role="listitem" grow gap={0}>
            <Text {...SMALL} bold={isNow}>
              {text}
            </Text>
            <View
              style={{
                height: value > 0 ? Math.max(3, (HEIGHT * value) / highest) : 0,
                marginHorizontal: '22%',
                borderTopLeftRadius: radius.sm,
                borderTopRightRadius: radius.sm,
                backgroundColor: colors[color],
                opacity: isNow ? 1 : 0.55,
              }}
            />
            <View style={{ height: 1, marginBottom: space.xs, backgroundColor: colors.line }} />
            <Text {...SMALL} color={isNow ? 'text' : 'quiet'} bold={isNow}>
              {label}
            </Text>
          </Stack>
        );
      })}
    </Row>
  );
}

export const Hint = (props) => <Text variant="caption" color="quiet" {...props} />;
