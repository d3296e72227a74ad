import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { HEXAGON } from '../../../components/TierBadge';
import { useLanguage } from '../../../stores/language';
import { useColors } from '../../../theme';

// Each cell's column (in half steps), row and strength, fading away from the tier's badge.
const CELLS = [
  [6, 0, 0.14],
  [4, 0, 0.07],
  [5, 1, 0.11],
  [3, 1, 0.05],
  [6, 2, 0.09],
  [4, 2, 0.04],
  [1, 1, 0.025],
];
const MIRRORED = { transform: [{ scaleX: -1 }] };

/** The hive that the tiers are named after, faint behind the header's figures. */
export function Honeycomb() {
  const { onPrimary } = useColors();
  const { isRtl } = useLanguage();
  return (
    <View aria-hidden style={[styles.comb, isRtl && MIRRORED]}>
      <Svg width={144} height={98} viewBox="0 0 376 256">
        {CELLS.map(([column, row, opacity], index) => (
          <Path
            key={index}
            d={HEXAGON}
            transform={`translate(${column * 46} ${row * 78})`}
            fill={onPrimary}
            opacity={opacity}
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ comb: { position: 'absolute', top: 0, end: 72 } });
