import { useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Screen } from '../../components';
import { TAB_ICONS, openScreen } from '../../navigation/open';

/** What a guest sees in place of a screen that needs an account. */
export function SignInPrompt() {
  const { t } = useTranslation();
  const { name } = useRoute();
  const isTab = name in TAB_ICONS;
  const words = ['Rewards', 'Cart'].includes(name) ? name : 'other';
  return (
    <Screen title={isTab ? t(`common.tabs.${name}`) : undefined}>
      <EmptyState
        icon={TAB_ICONS[name] ?? 'lock-closed'}
        title={t(`onboarding.prompt.${words}.title`)}
        text={t(`onboarding.prompt.${words}.text`)}
        action={t('onboarding.signIn.title')}
        onPress={() => openScreen('SignIn')}
      />
      {name === 'Rewards' && (
        <Button
          kind="plain"
          title={t('onboarding.prompt.seeTiers')}
          onPress={() => openScreen('Tiers')}
        />
      )}
    </Screen>
  );
}
