import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { IconTile, Picture, Tappable, Text } from '../../components';
import { openScreen } from '../../navigation/open';
import { space } from '../../theme';
import { localised } from '../../utils/format';
import { Grid } from './Grid';

const TILE = 68;
// Below this, a long word no longer fits a quarter of the screen.
const FOUR_ACROSS_FROM = 360;

export const openCategory = ({ id }) => openScreen('Products', { categoryId: id });

export function CategoryPicture({ category: { imageId }, size }) {
  if (!imageId) return <IconTile name="pricetags" size={size} />;
  return <Picture id={imageId} size={size} thumb style={{ borderRadius: size * 0.32 }} />;
}

/** With `rows`, only as many as fill that many rows. */
export function CategoryGrid({ categories, rows = Infinity }) {
  useTranslation();
  const { width } = useWindowDimensions();
  const columns = width < FOUR_ACROSS_FROM ? 3 : 4;
  return (
    <Grid
      items={categories.slice(0, rows * columns)}
      columns={columns}
      gap={space.xs}
      renderItem={(category) => (
        <Tappable onPress={() => openCategory(category)} style={styles.shortcut}>
          <CategoryPicture category={category} size={TILE} />
          <Text
            variant="caption"
            align="center"
            numberOfLines={3}
            maxFontSizeMultiplier={1.7}
            style={styles.name}
          >
            {localised(category, 'name')}
          </Text>
        </Tappable>
      )}
    />
  );
}

const styles = StyleSheet.create({
  shortcut: { alignItems: 'center', gap: 6, paddingVertical: space.xs, paddingHorizontal: 2 },
  name: { fontSize: 11, lineHeight: 16 },
});
