import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconTile, Picture, Tappable, Text } from '../../components';
import { openScreen } from '../../navigation/open';
import { space } from '../../theme';
import { localised } from '../../utils/format';
import { Grid } from './Grid';

const TILE = 68;

export const openCategory = ({ id }) => openScreen('Products', { categoryId: id });

export function CategoryPicture({ category: { imageId }, size }) {
  if (!imageId) return <IconTile name="pricetags" size={size} />;
  return <Picture id={imageId} size={size} thumb style={{ borderRadius: size * 0.32 }} />;
}

export function CategoryGrid({ categories }) {
  useTranslation();
  return (
    <Grid
      items={categories}
      columns={4}
      gap={space.xs}
      renderItem={(category) => (
        <Tappable onPress={() => openCategory(category)} style={styles.shortcut}>
          <CategoryPicture category={category} size={TILE} />
          <Text variant="caption" align="center" numberOfLines={2} style={styles.name}>
            {localised(category, 'name')}
          </Text>
        </Tappable>
      )}
    />
  );
}

const styles = StyleSheet.create({
  shortcut: { alignItems: 'center', gap: 6, paddingVertical: space.xs },
  name: { maxWidth: '100%' },
});
