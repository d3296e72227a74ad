import { useTranslation } from 'react-i18next';
import { useRecord } from '../../../api/staff';
import { Divider, FigureRow, ListRow, Notice, Text } from '../../../components';
import { AddressLines } from '../../../components/AddressLines';
import { OrderLine } from '../../../components/OrderLine';
import { OrderTimeline } from '../../../components/OrderTimeline';
import { PriceBreakdown } from '../../../components/PriceBreakdown';
import { openScreen } from '../../../navigation/open';
import { formatDateTime, formatPoints, isolateLines, ltr } from '../../../utils/format';
import { Panel, Split } from '../frame/layout';
import { staffScreen } from '../frame/staffScreen';
import { ShopperLink } from '../queue/people';
import { Status } from '../queue/QueueCard';
import { RecordScreen } from '../queue/RecordScreen';
import { orderDecisions } from './Orders';

function Pin({ address }) {
  const { t } = useTranslation();
  if (!address?.lat || !address.lng) return null;
  const place = [address.lat, address.lng].map((degrees) => degrees.toFixed(5)).join(',\u00A0');
  return (
    <Text color="quiet" selectable>
      {t('staff.orders.pin', { place })}
    </Text>
  );
}

export default staffScreen(function Order({ route }) {
  const { t } = useTranslation();
  return (
    <RecordScreen
      query={useRecord('orders', route.params.id)}
      title={({ number }) => t('staff.orders.number', { number })}
      decisions={(order) => orderDecisions(t, order)}
    >
      {(order) => (
        <Split>
          <>
            <Panel title={t('staff.status')} end={<Status status={order.status} />}>
              <OrderTimeline order={order} vertical />
              {order.returns.map(({ id, status, createdAt }) => (
                <ListRow
                  key={id}
                  icon="arrow-undo-outline"
                  title={t('staff.returns.of', { number: order.number })}
                  detail={formatDateTime(createdAt)}
                  end={<Status status={status} />}
                  onPress={() => openScreen('StaffReturn', { id })}
                />
              ))}
            </Panel>
            <Panel title={t('staff.orders.delivery')}>
              <AddressLines address={order.addressSnapshot} />
              <Pin address={order.addressSnapshot} />
              {Boolean(order.note) && (
                <Notice title={t('staff.orders.note')} text={isolateLines(order.note)} />
              )}
              <Divider />
              <ShopperLink record={order} />
            </Panel>
          </>
          <Panel title={t('staff.items')}>
            {order.items.map((item) => (
              <OrderLine key={item.productId} item={item} />
            ))}
            <Divider />
            <PriceBreakdown figures={order} />
            <FigureRow
              label={t('staff.orders.payment')}
              detail={order.card && ltr(`•••• ${order.card.last4}`)}
              value={t(`checkout.methods.${order.payMethod}`)}
            />
            <FigureRow
              label={t('staff.orders.points')}
              value={formatPoints(order.points)}
              color="points"
            />
          </Panel>
        </Split>
      )}
    </RecordScreen>
  );
});
