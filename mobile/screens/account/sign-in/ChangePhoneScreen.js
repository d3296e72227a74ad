import { useTranslation } from 'react-i18next';
import { useMe } from '../../../api/session';
import { LoadingScreen } from '../../../components/frames';
import { formatPhone } from '../../../utils/format';
import { PhoneSteps } from './PhoneSteps';
import VerifyPhoneScreen from './VerifyPhoneScreen';

export default function ChangePhoneScreen() {
  const { t } = useTranslation();
  const me = useMe();
  if (!me.data) return <LoadingScreen query={me} />;
  if (!me.data.phone) return <VerifyPhoneScreen />;
  return (
    <PhoneSteps
      title={t('account.phone.move')}
      text={t('account.phone.moveText', { phone: formatPhone(me.data.phone) })}
      label={t('account.phone.new')}
      done={t('account.phone.moved')}
    />
  );
}
