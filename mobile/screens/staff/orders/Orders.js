import { useTranslation } from 'react-i18next';
import { ORDER_STATUSES, orderSteps } from '../../../../rules/statuses.js';
import { openScreen } from '../../../navigation/open';
import { formatAed, formatDateTime } from '../../../utils/format';
import { statusDecisions } from '../queue/decisions';
import { shopperOf } from '../queue/people';
import { Queue } from '../queue/Queue';
import { QueueCard } from '../queue/QueueCard';

export const orderDecisions = (t, order) =>
  statusDecisions(t, {
    kind: 'orders',
    record: order,
    steps: orderSteps(order.payMethod),
    subject: t('staff.orders.number', { number: order.number }),
    asks: {
      delivered: { text: t('staff.orders.askDelivered') },
      cancelled: { text: t('staff.orders.askCancelled') },
    },
  });

export function Orders() {
  const { t } = useTranslation();
  return (
    <Queue
      tab="orders"
      searchable
      statuses={ORDER_STATUSES}
      renderItem={(order) => (
        <QueueCard
          title={t('staff.orders.number', { number: order.number })}
          detail={formatDateTime(order.createdAt)}
          facts={[
            shopperOf(t, order),
            { title: formatAed(order.total), detail: t(`checkout.methods.${order.payMethod}`) },
          ]}
          status={order.status}
          decisions={orderDecisions(t, order)}
          onPress={() => openScreen('StaffOrder', { id: order.id })}
        />
      )}
    />
  );
}
