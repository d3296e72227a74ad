import { PanResponder, View } from 'react-native';
import { useLanguage } from '../stores/language';

const SWIPE_FROM = 24;

/** Calls `onSwipe` with 1 for a swipe onward in the direction of reading, and −1 for one back. */
export function Swipeable({ onSwipe, style, ...rest }) {
  const { isRtl } = useLanguage();
  const { panHandlers } = PanResponder.create({
    onMoveShouldSetPanResponder: (_event, { dx, dy }) =>
      Math.abs(dx) > Math.max(SWIPE_FROM / 2, Math.abs(dy)),
    onPanResponderRelease(_event, { dx }) {
      if (Math.abs(dx) >= SWIPE_FROM) onSwipe(Math.sign(isRtl ? dx : -dx));
    },
  });
  return (
    <View
      style={[{ touchAction: 'pan-y pinch-zoom', userSelect: 'none' }, style]}
      {...panHandlers}
      {...rest}
    />
  );
}
