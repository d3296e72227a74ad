import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TIER_NAMES } from '../../../../rules/tiers.js';
import { Row, Stack, Text } from '../../../components';
import { radius, space, useColors, useLargeText } from '../../../theme';
import { formatNumber, ltr } from '../../../utils/format';
import { Hint } from '../reports/figures';

const INKS = { actual: 'fieldLine', draft: 'primary' };

function Bar({ side, share, text }) {
  const backgroundColor = useColors()[INKS[side]];
  const width = share ? `${Math.max(1, share * 80)}%` : 0;
  return (
    <Row gap={6}>
      <View
        style={{ width, height: 9, flexShrink: 1, borderRadius: radius.pill, backgroundColor }}
      />
      <Hint style={{ lineHeight: 15, flexShrink: 0 }}>{text}</Hint>
    </Row>
  );
}

function Threshold({ side, text }) {
  const borderColor = useColors()[INKS[side]];
  return (
    <Row gap={space.sm}>
      <Text
        variant="caption"
        bold
        color={side === 'draft' ? 'link' : 'quiet'}
        style={{ flexShrink: 1 }}
      >
        {text}
      </Text>
      <View style={{ flex: 1, borderWidth: 1, borderStyle: 'dashed', borderColor }} />
    </Row>
  );
}

/** Members by lifetime points, with the thresholds between the bars. `sides` are those to draw. */
export function SpreadChart({ replay, sides }) {
  const { t } = useTranslation();
  const colors = useColors();
  const stacked = useLargeText();
  const Band = stacked ? Stack : Row;
  const bands = replay.actual.spread;
  const most = Math.max(
    1,
    ...sides.flatMap((side) => replay[side].spread.map((bar) => bar.members)),
  );
  const isMoved = (tier) => replay.actual.thresholds[tier] !== replay.draft.thresholds[tier];

  const thresholdsAt = (points) =>
    TIER_NAMES.slice(1).flatMap((tier) =>
      (isMoved(tier) ? sides : ['actual'])
        .filter((side) => replay[side].thresholds[tier] === points)
        .map((side) => (
          <Threshold
            key={tier + side}
            side={side}
            text={t(`staff.replay.threshold.${isMoved(tier) ? side : 'both'}`, { tier, points })}
          />
        )),
    );

  function rangeOf(index) {
    const [from, next] = [bands[index].fromPoints, bands[index + 1]?.fromPoints];
    return ltr(`${formatNumber(from)}${next ? `–${formatNumber(next - 1)}` : '+'}`);
  }

  return (
    <Stack gap={space.sm}>
      <Row wrap>
        {sides.map((side) => (
          <Row key={side} gap={6}>
            <View
              style={{
                width: 10,
                height: 10,
                borderRadius: 5,
                backgroundColor: colors[INKS[side]],
              }}
            />
            <Hint>{t(`staff.replay.${side}`)}</Hint>
          </Row>
        ))}
      </Row>
      {bands.map(({ fromPoints }, index) => (
        <Fragment key={fromPoints}>
          {thresholdsAt(fromPoints)}
          <Band gap={stacked ? 0 : space.sm}>
            <Hint maxFontSizeMultiplier={stacked ? 2 : 1} style={!stacked && { width: 104 }}>
              {rangeOf(index)}
            </Hint>
            <Stack grow={!stacked} gap={0}>
              {sides.map((side) => {
                const { members } = replay[side].spread[index];
                return (
                  <Bar key={side} side={side} share={members / most} text={formatNumber(members)} />
                );
              })}
            </Stack>
          </Band>
        </Fragment>
      ))}
    </Stack>
  );
}
