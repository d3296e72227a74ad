import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Picture, Stack, Tappable } from '../../../components';
import { Swipeable } from '../../../components/Swipeable';
import { radius, size, space, themedStyles } from '../../../theme';

/** With `thumb` it shows the small picture, which a list may have left on the device. */
export function Gallery({ imageIds, title, thumb }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [chosen, setChosen] = useState();
  const shown = imageIds.includes(chosen) ? chosen : imageIds[0];
  const turn = (step) => setChosen(imageIds[imageIds.indexOf(shown) + step] ?? shown);

  return (
    <Stack gap={space.sm}>
      <Swipeable onSwipe={turn}>
        <Picture id={shown} thumb={thumb} label={title} fit="contain" style={styles.main} />
      </Swipeable>
      {imageIds.length > 1 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.strip}
        >
          {imageIds.map((id, index) => (
            <Tappable
              key={id}
              label={t('shop.picture', { position: index + 1, total: imageIds.length })}
              onPress={() => setChosen(id)}
              style={[styles.thumb, id === shown && styles.current]}
            >
              <Picture id={id} size={size.target} thumb style={{ borderRadius: radius.sm }} />
            </Tappable>
          ))}
        </ScrollView>
      )}
    </Stack>
  );
}

const useStyles = themedStyles((colors) => ({
  main: { borderRadius: radius.lg, pointerEvents: 'none' },
  strip: { flexGrow: 1, justifyContent: 'center', gap: space.xs },
  thumb: { padding: 2, borderWidth: 2, borderRadius: radius.md, borderColor: 'transparent' },
  current: { borderColor: colors.link },
}));
