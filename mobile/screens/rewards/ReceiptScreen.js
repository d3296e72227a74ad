import { useTranslation } from 'react-i18next';
import { Button, Screen } from '../../components';
import { Receipt } from '../../components/rewards/Receipt';
import { openScreen } from '../../navigation/open';

const CONTINUES_AT = { redeem: 'Wallet', withdraw: 'Withdraw', referral: 'Referral' };

export default function ReceiptScreen({ navigation, route }) {
  const { t } = useTranslation();
  const onward = ({ type }) =>
    CONTINUES_AT[type] && (
      <Button
        kind="secondary"
        title={t(`rewards.receipt.onward.${type}`)}
        onPress={() => openScreen(CONTINUES_AT[type])}
      />
    );
  return (
    <Screen refreshable title={t('rewards.receipt.title')}>
      <Receipt
        id={route.params.id}
        onOpenEntry={({ id }) => navigation.push('Receipt', { id })}
        footer={onward}
      />
    </Screen>
  );
}
