import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { gradients, useColors } from '../theme';

/** A hexagon with soft corners, in a box of 100. */
export const HEXAGON =
  'M45 4.9a10 10 0 0 1 10 0l31.6 18.2a10 10 0 0 1 5 8.7v36.4a10 10 0 0 1-5 8.7L55 95.1a10 10 0 0 1-10 0L13.4 76.9a10 10 0 0 1-5-8.7V31.8a10 10 0 0 1 5-8.7Z';

const EMBLEMS = {
  scout:
    'M50 23l7.5 19.5L77 50l-19.5 7.5L50 77l-7.5-19.5L23 50l19.5-7.5ZM50 45a5 5 0 1 0 0 10a5 5 0 1 0 0-10Z',
  guard: 'M50 26l20 7v16c0 13-8 21-20 27c-12-6-20-14-20-27V33ZM39 50l8 8l15-15l-4-4l-11 11l-4-4Z',
  queen: 'M26 36l14 11l10-19l10 19l14-11l-5 27H31ZM31 67h38v5H31Z',
};

/** Decorative: the tier's name stands beside it. */
export function TierBadge({ tier, size = 48, muted }) {
  const colors = useColors();
  const fill = useId();
  const [from, to] = gradients[tier];
  const isQueen = tier === 'queen';
  return (
    <View aria-hidden style={muted && { opacity: 0.4 }}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Defs>
          <LinearGradient id={fill} x1="0" y1="1" x2="1" y2="0">
            <Stop offset="0" stopColor={from} />
            <Stop offset="1" stopColor={to} />
          </LinearGradient>
        </Defs>
        <Path
          d={HEXAGON}
          fill={`url(#${fill})`}
          stroke={isQueen ? colors.pointsFill : colors.onPrimaryQuiet}
          strokeWidth={5}
        />
        <Path
          d={EMBLEMS[tier]}
          fillRule="evenodd"
          fill={isQueen ? colors.pointsFill : colors.onPrimary}
        />
      </Svg>
    </View>
  );
}
