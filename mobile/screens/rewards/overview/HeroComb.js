import { StyleSheet, View } from 'react-native';
import { Honeycomb } from '../../../components/Honeycomb';
import { useLanguage } from '../../../stores/language';

// The cells fade away from the tier's badge.
const CELLS = [
  [3, 0, 0.14],
  [2, 0, 0.07],
  [2.5, 1, 0.11],
  [1.5, 1, 0.05],
  [3, 2, 0.09],
  [2, 2, 0.04],
  [0.5, 1, 0.025],
];
const MIRRORED = { transform: [{ scaleX: -1 }] };

export function HeroComb() {
  const { isRtl } = useLanguage();
  return (
    <View aria-hidden style={[styles.comb, isRtl && MIRRORED]}>
      <Honeycomb cells={CELLS} width={144} height={98} viewBox="0 0 376 256" />
    </View>
  );
}

const styles = StyleSheet.create({ comb: { position: 'absolute', top: 0, end: 72 } });
