import { useTranslation } from 'react-i18next';
import { isPositive } from '../../../rules/money.js';
import { useOnline } from '../../api/connection';
import { Card, SwitchRow } from '../../components';
import { choose, useCartChoices } from '../../stores/cart';
import { space } from '../../theme';

export function WalletSwitch({ balanceAed }) {
  const { t } = useTranslation();
  const online = useOnline();
  const { useWallet } = useCartChoices();
  const hasCredit = isPositive(balanceAed);
  return (
    <Card padding={space.gap}>
      <SwitchRow
        icon="wallet-outline"
        title={t('checkout.wallet.use')}
        detail={t(hasCredit ? 'checkout.wallet.balance' : 'checkout.wallet.empty', {
          amount: balanceAed,
        })}
        value={useWallet && hasCredit}
        disabled={!hasCredit || !online}
        onChange={(on) => choose({ useWallet: on })}
      />
    </Card>
  );
}
