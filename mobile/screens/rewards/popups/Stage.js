import { StatusBar } from 'expo-status-bar';
import { ScrollView, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column, Gradient, Stack } from '../../../components';
import { directionStyle } from '../../../device/direction';
import { Layer } from '../../../device/Layer';
import { useLanguage } from '../../../stores/language';
import { radius, space, useColors } from '../../../theme';

/** The whole screen in a tier's colours, with `footer` held in reach. */
export function Stage({ tier, label, footer, onClose, children }) {
  const { direction } = useLanguage();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Layer label={label} onClose={onClose} still={useReducedMotion()}>
      <Gradient
        name={tier}
        dir={direction}
        style={[{ flex: 1, paddingTop: top, paddingBottom: bottom }, directionStyle(direction)]}
      >
        <StatusBar style="light" />
        <ScrollView tabIndex={0} style={styles.scroller} contentContainerStyle={styles.scrolled}>
          <Column style={styles.body}>{children}</Column>
        </ScrollView>
        <Column style={styles.footer}>{footer}</Column>
      </Gradient>
    </Layer>
  );
}

export function Panel({ children }) {
  return <Stack style={[styles.panel, { backgroundColor: useColors().shade }]}>{children}</Stack>;
}

const styles = StyleSheet.create({
  // The modal focuses it on opening, which would frame the whole stage.
  scroller: { outlineStyle: 'solid', outlineWidth: 0 },
  scrolled: { flexGrow: 1, justifyContent: 'center', overflow: 'hidden' },
  body: { gap: space.gap, paddingHorizontal: space.lg, paddingVertical: space.sm },
  panel: { padding: space.page, borderRadius: radius.lg },
  footer: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.gap },
});
