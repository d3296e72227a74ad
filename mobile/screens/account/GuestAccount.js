import { useTranslation } from 'react-i18next';
import { LanguageChoice, SectionTitle } from '../../components';
import { SignInPrompt } from '../onboarding/SignInPrompt';
import { PageLinks } from './PageLinks';

export function GuestAccount() {
  const { t } = useTranslation();
  return (
    <SignInPrompt>
      <SectionTitle title={t('common.language')} />
      <LanguageChoice />
      <PageLinks />
    </SignInPrompt>
  );
}
