import { useTranslation } from 'react-i18next';
import { Screen } from '../../components';
import { Ledger } from '../../components/rewards/Ledger';

export default function LedgerScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('rewards.ledger.title')} scroll={false}>
      <Ledger />
    </Screen>
  );
}
