import { useTranslation } from 'react-i18next';
import { Card, Divider, ListRow } from '../../../components';
import { PriceBreakdown } from '../../../components/PriceBreakdown';
import { PAY_ICONS } from '../../checkout/payment';

function stateOf({ status, payMethod, deliveredAt, card }) {
  if (status === 'cancelled') return 'undone';
  if (status === 'returned') return 'refunded';
  if (payMethod === 'cod' && !deliveredAt) return 'due';
  return card && card.status !== 'captured' ? 'held' : 'settled';
}

export function Payment({ order }) {
  const { t } = useTranslation();
  const { payMethod, card, total } = order;
  return (
    <Card>
      <ListRow
        icon={PAY_ICONS[payMethod]}
        title={
          card
            ? t('orders.payment.card', { last4: card.last4 })
            : t(`checkout.methods.${payMethod}`)
        }
        detail={t(`orders.payment.${stateOf(order)}`, { total })}
      />
      <Divider />
      <PriceBreakdown figures={order} />
    </Card>
  );
}
