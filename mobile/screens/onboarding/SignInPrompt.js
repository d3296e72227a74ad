import { useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, Card, Screen } from '../../components';
import { Message } from '../../components/states';
import { TAB_ICONS, openScreen } from '../../navigation/open';
import { space } from '../../theme';

const WORDED_TABS = ['Rewards', 'Cart', 'Account'];

/** What a guest sees in place of a screen that needs an account. */
export function SignInPrompt({ children }) {
  const { t } = useTranslation();
  const { name } = useRoute();
  const isTab = WORDED_TABS.includes(name);
  const words = (part) => t(`onboarding.prompt.${isTab ? name : 'other'}.${part}`);
  return (
    <Screen title={isTab && t(`common.tabs.${name}`)}>
      <Card padding={space.lg} gap={space.page}>
        <Message
          icon={TAB_ICONS[name] ?? 'lock-closed'}
          title={words('title')}
          text={words('text')}
        />
        <Button title={t('onboarding.signIn.title')} onPress={() => openScreen('SignIn')} />
        {name === 'Rewards' && (
          <Button
            kind="secondary"
            title={t('onboarding.prompt.seeTiers')}
            onPress={() => openScreen('Tiers')}
          />
        )}
      </Card>
      {children}
    </Screen>
  );
}
