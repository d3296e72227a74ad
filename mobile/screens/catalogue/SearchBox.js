import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';
import { Icon, Row, Tappable, Text } from '../../components';
import { inputAlign } from '../../device/direction';
import { openScreen } from '../../navigation/open';
import { useLanguage } from '../../stores/language';
import { radius, shadow, size, space, themedStyles, typeStyle, useColors } from '../../theme';

/** Looks like the search field, and opens the screen that has it. */
export function SearchLink() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Tappable onPress={() => openScreen('Products', { typing: 'yes' })}>
      <Row gap={space.sm} style={styles.box}>
        <Icon name="search" color="link" />
        <Text color="quiet" numberOfLines={1} maxFontSizeMultiplier={1.4} grow>
          {t('shop.search')}
        </Text>
      </Row>
    </Tappable>
  );
}

/** `outlined` is for a card, whose colour it shares. */
export function SearchField({ value, onChangeText, outlined, ...input }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const { language, direction } = useLanguage();
  const { fontFamily, fontSize } = typeStyle(language, 'large');
  return (
    <Row gap={space.sm} style={[styles.box, outlined && styles.outlined]}>
      <Icon name="search" color="link" />
      <TextInput
        dir={direction}
        aria-label={t('shop.search')}
        maxFontSizeMultiplier={1.4}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        placeholderTextColor={colors.quiet}
        style={[styles.input, { fontFamily, fontSize, textAlign: inputAlign(direction) }]}
        {...{ value, onChangeText, ...input }}
      />
      {Boolean(value) && (
        <Tappable
          label={t('shop.clearSearch')}
          onPress={() => onChangeText('')}
          style={styles.clear}
        >
          <Icon name="close-circle" color="quiet" />
        </Tappable>
      )}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  box: {
    minHeight: size.target,
    paddingStart: 14,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
    ...shadow.card,
  },
  outlined: { borderWidth: 1, borderColor: colors.fieldLine, boxShadow: 'none' },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingVertical: 0,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  clear: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
