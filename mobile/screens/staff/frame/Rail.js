import { useLayoutEffect } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '../../../theme';

// Each tab is a screen with a rail of its own, which opens where the last one was left.
let lastOffset = 0;

/** Call before leaving a tab. Scroll events would not do: they lag, and a hidden rail reports 0. */
export function rememberRail(scroller) {
  lastOffset = scroller.current?.scrollTop ?? 0;
}

/** The menu beside the content of a wide window. `scroller` is a ref for `rememberRail`. */
export function Rail({ scroller, children }) {
  useLayoutEffect(() => {
    scroller.current.scrollTo({ y: lastOffset, animated: false });
  }, [scroller]);
  return (
    <ScrollView ref={scroller} style={styles.rail} contentContainerStyle={styles.content}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  rail: { flexGrow: 0, width: 240 },
  content: { paddingVertical: space.page, paddingStart: space.page },
});
