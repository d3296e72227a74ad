import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { canBeBought } from '../../../rules/pricing.js';
import { useCart, useSetCartQty } from '../../api/cart';
import { Card, ErrorNotice, QueryState, Screen, toast } from '../../components';
import { PriceBreakdown } from '../../components/PriceBreakdown';
import { EarnPreview } from '../../components/rewards/EarnPreview';
import { openScreen } from '../../navigation/open';
import { useCartChoices } from '../../stores/cart';
import { CartLine } from './CartLine';
import { MilestoneNotice, SuspensionNotice, WayToFreeDelivery } from './CartNotices';
import { CreditSwitches } from './CreditSwitches';
import { EmptyCart } from './EmptyCart';
import { pricedFor } from './payment';
import { TotalBar } from './TotalBar';

export default function CartScreen() {
  const { t } = useTranslation();
  const choices = useCartChoices();
  const query = useCart();
  const setQty = useSetCartQty();
  // Shown at once, so that the next tap builds on them before the server has answered.
  const [pending, setPending] = useState([]);
  const [error, setError] = useState(null);

  const cart = query.data && pricedFor(query.data, choices);
  const asTapped = (line) => ({
    ...line,
    ...pending.findLast(({ productId }) => productId === line.productId),
  });
  const lines = (cart?.items ?? []).map(asTapped).filter(({ qty }) => qty > 0);
  const hasGoods = Boolean(cart?.items.some(canBeBought));

  function change(line, qty) {
    const tap = { productId: line.productId, qty };
    setError(null);
    setPending((taps) => [...taps, tap]);
    setQty
      .mutateAsync(tap)
      .then(() => qty === 0 && offerUndo(line), setError)
      .finally(() => setPending((taps) => taps.filter((other) => other !== tap)));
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
                busy={pending.length > 0}
                disabled={!hasGoods || Boolean(cart.suspension)}
                onPress={() => openScreen('Checkout')}
              />
            )}
          </>
        )
      }
    >
      <QueryState query={query}>
        {() =>
          lines.length === 0 ? (
            <EmptyCart />
          ) : (
            <>
              <SuspensionNotice cart={cart} />
              {lines.map((line) => (
                <CartLine key={line.productId} line={line} onQty={(qty) => change(line, qty)} />
              ))}
              {hasGoods && <Figures cart={cart} />}
            </>
          )
        }
      </QueryState>
    </Screen>
  );
}

function Figures({ cart }) {
  return (
    <>
      <CreditSwitches cart={cart} />
      <MilestoneNotice cart={cart} />
      <WayToFreeDelivery cart={cart} />
      <Card>
        <PriceBreakdown figures={cart} />
      </Card>
      <EarnPreview cart={cart} />
    </>
  );
}
