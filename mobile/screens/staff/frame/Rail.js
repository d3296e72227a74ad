import { useLayoutEffect, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '../../../theme';

// Each tab is a screen with a rail of its own, which opens where the last one was left.
let lastOffset = 0;

/** The menu beside the content of a wide window. */
export function Rail({ children }) {
  const scroller = useRef();
  useLayoutEffect(() => {
    scroller.current.scrollTo({ y: lastOffset, animated: false });
  }, []);
  return (
    <ScrollView
      ref={scroller}
      style={styles.rail}
      contentContainerStyle={styles.content}
      scrollEventThrottle={50}
      onScroll={({ nativeEvent }) => (lastOffset = nativeEvent.contentOffset.y)}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  rail: { flexGrow: 0, width: 240 },
  content: { paddingVertical: space.page, paddingStart: space.page },
});
