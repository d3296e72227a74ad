import { useTranslation } from 'react-i18next';
import { isPositive } from '../../../../rules/money.js';
import { amountToCollect } from '../../../../rules/returns.js';
import { Card, Divider, FigureRow, ListRow } from '../../../components';
import { PriceBreakdown } from '../../../components/PriceBreakdown';
import { formatAed } from '../../../utils/format';
import { PAY_ICONS } from '../../checkout/payment';

const CARD_STATES = { pending: 'pending', declined: 'declined', done: 'settled' };

function stateOf({ status, payMethod, deliveredAt, cardState, card }) {
  if (card && !isPositive(card.dueAed)) return 'undone';
  if (status === 'cancelled') return cardState === 'done' ? 'chargedThenCancelled' : 'undone';
  if (payMethod === 'card') return CARD_STATES[cardState] ?? 'held';
  return payMethod === 'cod' && !deliveredAt ? 'due' : 'settled';
}

/** What is left of the cash, once units have been taken off the order. */
export function CashToCollect({ order }) {
  const { t } = useTranslation();
  if (!isPositive(order.uncollectedAed)) return null;
  return (
    <>
      <FigureRow
        label={t('orders.payment.takenOff')}
        value={formatAed(`-${order.uncollectedAed}`)}
      />
      <FigureRow
        strong
        label={t('orders.payment.inCash')}
        value={formatAed(amountToCollect(order))}
      />
    </>
  );
}

export function Payment({ order }) {
  const { t } = useTranslation();
  const { payMethod, card } = order;
  const isCreditBack = order.status === 'cancelled' && isPositive(order.walletUsed);
  const sentences = [
    t(`orders.payment.${stateOf(order)}`, { total: amountToCollect(order) }),
    isCreditBack && t('orders.payment.creditBack'),
  ];
  return (
    <Card>
      <ListRow
        icon={PAY_ICONS[payMethod]}
        title={
          card
            ? t('orders.payment.card', { last4: card.last4 })
            : t(`checkout.methods.${payMethod}`)
        }
        detail={sentences.filter(Boolean).join(' ')}
      />
      <Divider />
      <PriceBreakdown figures={order} />
      <CashToCollect order={order} />
    </Card>
  );
}
