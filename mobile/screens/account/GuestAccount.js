import { useTranslation } from 'react-i18next';
import { EmptyState, LanguageChoice, Screen, SectionTitle } from '../../components';
import { openScreen } from '../../navigation/open';
import { PageLinks } from './PageLinks';

export function GuestAccount() {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.tabs.Account')}>
      <EmptyState
        icon="person"
        title={t('account.guest.title')}
        text={t('account.guest.text')}
        action={t('onboarding.signIn.title')}
        onPress={() => openScreen('SignIn')}
      />
      <SectionTitle title={t('common.language')} />
      <LanguageChoice />
      <PageLinks />
    </Screen>
  );
}
