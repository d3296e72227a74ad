import { useTranslation } from 'react-i18next';
import { useMe } from '../../../api/session';
import { useTerms } from '../../../api/terms';
import { EmptyState, Screen } from '../../../components';
import { formatPhone } from '../../../utils/format';
import { PhoneSteps } from './PhoneSteps';

export function useWhyVerifyPhone() {
  const { t } = useTranslation();
  const points = useTerms()?.bonuses.phone;
  const why = t('account.phone.why');
  return points ? `${why} ${t('account.phone.bonus', { points })}` : why;
}

export default function VerifyPhoneScreen() {
  const { t } = useTranslation();
  const phone = useMe().data?.phone;
  const why = useWhyVerifyPhone();
  const done = t('account.phone.done');
  if (phone) {
    return (
      <Screen>
        <EmptyState icon="checkmark-circle" tone="good" title={done} text={formatPhone(phone)} />
      </Screen>
    );
  }
  return (
    <PhoneSteps
      title={t('account.phone.title')}
      text={why}
      label={t('onboarding.signIn.phone')}
      done={done}
    />
  );
}
