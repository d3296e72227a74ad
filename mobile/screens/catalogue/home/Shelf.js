import { ScrollView, StyleSheet } from 'react-native';
import { space } from '../../../theme';

/** A row of cards that is swiped, and runs to the edges of the page. */
export function Shelf({ children }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.cards}
    >
      {children}
    </ScrollView>
  );
}

// The padding above and below leaves room for the cards' shadows.
const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -space.page, marginVertical: -space.gap },
  cards: { gap: space.gap, paddingHorizontal: space.page, paddingVertical: space.gap },
});
