import { useEffect } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { TierBadge } from '../../../components';
import { HEXAGON } from '../../../components/TierBadge';
import { useColors } from '../../../theme';

const SPARKS = 22;
const BURST_MS = 1800;
const HALOS = [1.75, 1.35];

// On a short phone, or with large text, the badge gives way to the figures under it.
const badgeSizeFor = (screenHeight) => Math.min(104, Math.max(44, (screenHeight - 480) * 0.3));

/** A large badge that springs in. With `burst` it throws sparks, unless motion is reduced. */
export function Crest({ tier, burst }) {
  const { height, fontScale } = useWindowDimensions();
  const size = badgeSizeFor(height / Math.max(1, fontScale));
  const colors = useColors();
  const still = useReducedMotion();
  const entrance = useSharedValue(still ? 1 : 0.3);
  const flight = useSharedValue(0);

  useEffect(() => {
    entrance.set(withSpring(1, { damping: 9, stiffness: 120, mass: 1 }));
    flight.set(withTiming(1, { duration: BURST_MS, easing: Easing.out(Easing.cubic) }));
  }, [entrance, flight]);

  const springing = useAnimatedStyle(() => ({ transform: [{ scale: entrance.get() }] }));

  return (
    <View aria-hidden style={[styles.centre, { height: size * HALOS[0] }]}>
      {HALOS.map((scale) => (
        <View key={scale} style={styles.layer}>
          <Hexagon size={size * scale} fill={colors.onPrimary} opacity={0.08} />
        </View>
      ))}
      {burst &&
        !still &&
        Array.from({ length: SPARKS }, (_, index) => (
          <Spark key={index} index={index} flight={flight} reach={size} />
        ))}
      <Animated.View style={springing}>
        <TierBadge tier={tier} size={size} />
      </Animated.View>
    </View>
  );
}

const Hexagon = ({ size, ...paint }) => (
  <Svg width={size} height={size} viewBox="0 0 100 100">
    <Path d={HEXAGON} {...paint} />
  </Svg>
);

function Spark({ index, flight, reach }) {
  const colors = useColors();
  const angle = (index / SPARKS) * 2 * Math.PI;
  const distance = reach * (1 + (index % 3) * 0.3);
  const flying = useAnimatedStyle(() => ({
    opacity: interpolate(flight.get(), [0, 0.1, 0.85, 1], [0, 1, 1, 0]),
    transform: [
      { translateX: Math.cos(angle) * distance * flight.get() },
      { translateY: Math.sin(angle) * distance * flight.get() },
      { rotate: `${flight.get() * 240}deg` },
    ],
  }));
  return (
    <Animated.View testID="spark" style={[styles.layer, flying]}>
      <Hexagon
        size={10 + (index % 4) * 4}
        fill={index % 2 ? colors.pointsFill : colors.onPrimary}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  centre: { alignItems: 'center', justifyContent: 'center' },
  layer: { position: 'absolute' },
});
