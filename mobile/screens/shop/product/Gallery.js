import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Picture, Stack, Tappable } from '../../../components';
import { useLanguage } from '../../../stores/language';
import { radius, size, space, themedStyles } from '../../../theme';

const SWIPE_FROM = 40;

export function Gallery({ imageIds, title }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [chosen, setChosen] = useState();
  const shown = imageIds.includes(chosen) ? chosen : imageIds[0];
  const { isRtl } = useLanguage();
  const touchedAt = useRef(0);

  function swipe({ nativeEvent: { pageX } }) {
    const forward = (touchedAt.current - pageX) * (isRtl ? -1 : 1);
    if (Math.abs(forward) < SWIPE_FROM) return;
    setChosen(imageIds[imageIds.indexOf(shown) + Math.sign(forward)] ?? shown);
  }

  return (
    <Stack gap={space.sm}>
      <View
        style={styles.stage}
        onStartShouldSetResponder={() => imageIds.length > 1}
        onResponderGrant={({ nativeEvent }) => {
          touchedAt.current = nativeEvent.pageX;
        }}
        onResponderRelease={swipe}
      >
        <Picture id={shown} label={title} fit="contain" style={styles.main} />
      </View>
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
  stage: { touchAction: 'pan-y pinch-zoom' },
  main: { borderRadius: radius.lg, pointerEvents: 'none' },
  strip: { flexGrow: 1, justifyContent: 'center', gap: space.xs },
  thumb: { padding: 2, borderWidth: 2, borderRadius: radius.md, borderColor: 'transparent' },
  current: { borderColor: colors.link },
}));
