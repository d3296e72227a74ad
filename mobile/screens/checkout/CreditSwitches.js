import { useTranslation } from 'react-i18next';
import { pointsToAed } from '../../../rules/points.js';
import { useOnline } from '../../api/connection';
import { Card, Divider, SwitchRow } from '../../components';
import { choose } from '../../stores/cart';
import { space } from '../../theme';

/** Points and wallet credit, for a `cart` from `pricedFor`. Points turn the wallet on with them. */
export function CreditSwitches({ cart, walletIsMethod }) {
  const { t } = useTranslation();
  const online = useOnline();
  const { withPoints, withWallet, walletBalanceAed } = cart;
  const showsWallet = !walletIsMethod && (withWallet || !withPoints);
  if (!withPoints && !showsWallet) return null;
  return (
    <Card padding={space.gap} gap={space.sm}>
      {withPoints && (
        <SwitchRow
          icon="sparkles"
          tone="points"
          title={t('checkout.points.use', {
            points: withPoints.pointsUsed,
            amount: pointsToAed(withPoints.pointsUsed),
          })}
          detail={t(withWallet ? 'checkout.points.afterWallet' : 'checkout.points.thenEarns', {
            points: withPoints.points,
          })}
          value={cart.usePoints}
          disabled={!online}
          onChange={(usePoints) => choose({ usePoints })}
        />
      )}
      {withPoints && showsWallet && <Divider />}
      {showsWallet && (
        <SwitchRow
          icon="wallet-outline"
          title={t('checkout.wallet.use')}
          detail={t(withWallet ? 'checkout.wallet.balance' : 'checkout.wallet.empty', {
            amount: walletBalanceAed,
          })}
          value={cart.useWallet}
          disabled={!withWallet || !online}
          onChange={(useWallet) => choose({ useWallet, usePoints: false })}
        />
      )}
    </Card>
  );
}
