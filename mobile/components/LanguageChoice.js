import { useTranslation } from 'react-i18next';
import { LOCALES } from '../../rules/choices.js';
import { switchLanguage } from '../api/session';
import { errorText } from '../i18n/errorText';
import { useLanguage } from '../stores/language';
import { radius, size, space, themedStyles, typeStyle } from '../theme';
import { Tappable } from './Button';
import { Icon } from './Icon';
import { Row } from './layout';
import { Text } from './Text';
import { toast } from './toast';

const choose = (locale) =>
  switchLanguage(locale).catch(() => toast(errorText('network'), { icon: 'cloud-offline' }));

/** Both languages side by side, each named in its own letters. */
export function LanguageChoice() {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const styles = useStyles();
  return (
    <Row wrap role="radiogroup" aria-label={t('common.language')}>
      {LOCALES.map((locale) => {
        const chosen = locale === language;
        return (
          <Tappable
            key={locale}
            role="radio"
            aria-checked={chosen}
            onPress={() => choose(locale)}
            style={[styles.option, chosen && styles.chosen]}
          >
            {chosen && <Icon name="checkmark-circle" color="link" />}
            <Text
              lang={locale}
              color={chosen ? 'link' : 'text'}
              style={typeStyle(locale, 'large', true)}
            >
              {t(`common.languages.${locale}`)}
            </Text>
          </Tappable>
        );
      })}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  option: {
    flexGrow: 1,
    minWidth: '47%',
    paddingHorizontal: space.sm,
    flexDirection: 'row',
    gap: space.sm,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: size.control,
    borderRadius: radius.md,
    borderWidth: 1.5,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.link, backgroundColor: colors.tint },
}));
