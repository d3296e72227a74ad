import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Decimal, isPositive } from '../../../rules/money.js';
import { TIERS } from '../../../rules/tiers.js';
import { setCartQty, useCart, useCartBusy, useCartWithCredit } from '../../api/cart';
import {
  Card,
  ErrorNotice,
  Notice,
  ProgressBar,
  QueryState,
  Screen,
  toast,
} from '../../components';
import { PriceBreakdown } from '../../components/PriceBreakdown';
import { EarnPreview } from '../../components/rewards/EarnPreview';
import { openScreen } from '../../navigation/open';
import { useCartChoices } from '../../stores/cart';
import { CartLine } from './CartLine';
import { EmptyCart } from './EmptyCart';
import { TotalBar } from './TotalBar';
import { WalletSwitch } from './WalletSwitch';

// The priced copy with credit is read apart from the cart, so it can be of an earlier one.
const pricesSameCart = (one, other) =>
  ['subtotal', 'welcomeDiscount', 'deliveryFee', 'walletBalanceAed'].every(
    (figure) => one[figure] === other[figure],
  );

export default function CartScreen() {
  const { t } = useTranslation();
  const { wanted, useWallet } = useCartChoices();
  const plain = useCart();
  const withCredit = useCartWithCredit({ enabled: useWallet });
  const busy = useCartBusy();
  const [error, setError] = useState(null);

  const credited = useWallet && plain.data && withCredit.data;
  const cart = credited && (busy || pricesSameCart(credited, plain.data)) ? credited : plain.data;
  const creditError = useWallet && cart !== credited && withCredit.error;
  const lines = (plain.data?.items ?? [])
    .map((line) => ({ ...line, qty: wanted[line.productId] ?? line.qty }))
    .filter(({ qty }) => qty > 0);

  function change(line, qty) {
    setError(null);
    setCartQty(line.productId, qty).then(() => qty === 0 && offerUndo(line), setError);
  }

  const offerUndo = (line) =>
    toast(t('checkout.cart.removed'), {
      icon: 'trash-outline',
      action: t('checkout.cart.undo'),
      onPress: () => change(line, line.qty),
    });

  return (
    <Screen
      refreshable
      title={t('common.tabs.Cart')}
      footer={
        (lines.length > 0 || error) && (
          <>
            <ErrorNotice error={error} />
            {lines.length > 0 && (
              <TotalBar
                cart={cart}
                title={t('checkout.cart.checkOut')}
                busy={busy}
                onPress={() => openScreen('Checkout')}
              />
            )}
          </>
        )
      }
    >
      <QueryState query={plain}>
        {() =>
          lines.length === 0 ? (
            <EmptyCart />
          ) : (
            <>
              {lines.map((line) => (
                <CartLine key={line.productId} line={line} onQty={(qty) => change(line, qty)} />
              ))}
              {isPositive(cart.deliveryFee) && <WayToFreeDelivery cart={cart} />}
              <WalletSwitch balanceAed={cart.walletBalanceAed} />
              <ErrorNotice error={creditError} />
              <Card>
                <PriceBreakdown figures={cart} />
              </Card>
              <EarnPreview cart={cart} />
            </>
          )
        }
      </QueryState>
    </Screen>
  );
}

function WayToFreeDelivery({ cart: { tier, subtotal } }) {
  const { t } = useTranslation();
  const threshold = new Decimal(TIERS[tier].freeDeliveryFromAed);
  return (
    <Notice
      icon="cube-outline"
      title={t('checkout.delivery.away', { amount: threshold.minus(subtotal) })}
    >
      <ProgressBar
        label={t('checkout.delivery.progress')}
        value={subtotal / threshold}
        ground="card"
        height={6}
      />
    </Notice>
  );
}
