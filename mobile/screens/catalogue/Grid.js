import { StyleSheet, View } from 'react-native';
import { space, useLargeText } from '../../theme';

/** Large text halves a grid's columns. */
export const useColumns = (usual) => (useLargeText() ? Math.ceil(usual / 2) : usual);

/** A short list in equal columns. A long one is a PagedList. */
export function Grid({ items, columns: usual, gap = space.gap, renderItem }) {
  const columns = useColumns(usual);
  return (
    <View style={[styles.grid, { margin: -gap / 2 }]}>
      {items.map((item) => (
        <View key={item.id} style={{ width: `${100 / columns}%`, padding: gap / 2 }}>
          {renderItem(item)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ grid: { flexDirection: 'row', flexWrap: 'wrap' } });
