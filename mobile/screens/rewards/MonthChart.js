import { useTranslation } from 'react-i18next';
import Svg, { Line, Rect } from 'react-native-svg';
import { fromDubaiTime } from '../../../rules/time.js';
import { Card, Row, SectionTitle, Stack, Text } from '../../components';
import { space, useColors } from '../../theme';
import { formatMonth, formatNumber, formatPoints } from '../../utils/format';

const HEIGHT = 88;
const LEAST_BAR = 3;

/** Points gained by month, the present one last. A month of reversals hangs below the line. */
export function MonthChart({ months }) {
  const { t } = useTranslation();
  const colors = useColors();
  const values = months.map(({ points }) => points);
  const [highest, lowest] = [Math.max(1, ...values), Math.min(0, ...values)];
  const scale = (HEIGHT - 2 * LEAST_BAR) / (highest - lowest);
  const baseline = LEAST_BAR + highest * scale;
  const total = values.reduce((sum, points) => sum + points, 0);

  return (
    <>
      <SectionTitle title={t('rewards.chart.title')} />
      <Card>
        <Stack gap={0}>
          <Text variant="heading">{formatPoints(total)}</Text>
          <Text variant="caption" color="quiet">
            {t('rewards.chart.text', { count: months.length })}
          </Text>
        </Stack>
        <Row role="list" gap={0} align="flex-start" style={{ marginHorizontal: -space.gap }}>
          {months.map(({ month, points }, index) => {
            const isNow = index === months.length - 1;
            const height = points === 0 ? 0 : Math.max(LEAST_BAR, Math.abs(points) * scale);
            return (
              <Stack key={month} role="listitem" grow gap={0}>
                <Svg aria-hidden width="100%" height={HEIGHT} style={{ marginBottom: space.xs }}>
                  <Line x1="0" x2="100%" y1={baseline} y2={baseline} stroke={colors.line} />
                  <Rect
                    x="22%"
                    width="56%"
                    y={points < 0 ? baseline : baseline - height}
                    height={height}
                    rx={6}
                    fill={points < 0 ? colors.bad : colors.pointsFill}
                    opacity={isNow ? 1 : 0.55}
                  />
                </Svg>
                <Text
                  variant="caption"
                  color={isNow ? 'text' : 'quiet'}
                  bold={isNow}
                  align="center"
                  {...SMALL}
                >
                  {formatMonth(fromDubaiTime(`${month}-01T00:00`))}
                </Text>
                <Text
                  variant="caption"
                  color={points ? 'text' : 'quiet'}
                  bold={isNow}
                  align="center"
                  {...SMALL}
                >
                  {formatNumber(points)}
                </Text>
              </Stack>
            );
          })}
        </Row>
      </Card>
    </>
  );
}

// Six columns leave their labels no room to grow.
const SMALL = { style: { fontSize: 11 }, maxFontSizeMultiplier: 1 };
