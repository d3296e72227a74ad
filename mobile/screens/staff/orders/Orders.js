import { useTranslation } from 'react-i18next';
import { orderValue } from '../../../../rules/returns.js';
import { ORDER_STATUSES } from '../../../../rules/statuses.js';
import { dubaiDay } from '../../../../rules/time.js';
import { Row } from '../../../components';
import { shownOrderStatus } from '../../../components/RecordStatus';
import { openScreen } from '../../../navigation/open';
import { serverNow } from '../../../stores/clock';
import { formatAed, formatDateTime } from '../../../utils/format';
import { DownloadButton } from '../frame/DownloadButton';
import { shopperOf } from '../queue/people';
import { Queue } from '../queue/Queue';
import { QueueCard } from '../queue/QueueCard';
import { orderDecisions } from './decisions';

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
            {
              title: formatAed(orderValue(order)),
              detail: t(`checkout.methods.${order.payMethod}`),
            },
          ]}
          status={shownOrderStatus(order)}
          decisions={orderDecisions(t, order)}
          onPress={() => openScreen('StaffOrder', { id: order.id })}
        />
      )}
    >
      <Row wrap>
        <DownloadButton
          path="/staff/orders/packing-list"
          name={`orders-to-pack-${dubaiDay(serverNow())}`}
          title={t('staff.orders.packingList')}
        />
      </Row>
    </Queue>
  );
}
