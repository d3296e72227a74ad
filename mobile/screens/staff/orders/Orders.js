import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { orderValue } from '../../../../rules/returns.js';
import { ORDER_STATUSES } from '../../../../rules/statuses.js';
import { dubaiDay } from '../../../../rules/time.js';
import { api } from '../../../api/client';
import { useOnline } from '../../../api/connection';
import { Button, ErrorNotice, Row, toast } from '../../../components';
import { shownOrderStatus } from '../../../components/RecordStatus';
import { saveFile } from '../../../device/files';
import { openScreen } from '../../../navigation/open';
import { serverNow } from '../../../stores/clock';
import { formatAed, formatDateTime } from '../../../utils/format';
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
      <PackingList />
    </Queue>
  );
}

function PackingList() {
  const { t } = useTranslation();
  const online = useOnline();
  const download = useMutation({
    async mutationFn() {
      const bytes = await api.get('/staff/orders/packing-list', { responseType: 'arraybuffer' });
      const name = `orders-to-pack-${dubaiDay(serverNow())}.csv`;
      if (await saveFile(name, 'text/csv', bytes)) toast(t('common.saved'));
    },
  });
  return (
    <>
      <Row>
        <Button
          small
          kind="secondary"
          icon="download-outline"
          title={t('staff.orders.packingList')}
          busy={download.isPending}
          disabled={!online}
          onPress={download.mutate}
        />
      </Row>
      <ErrorNotice error={download.error} />
    </>
  );
}
