import { useTranslation } from 'react-i18next';
import { useRead } from '../../../api/hooks';
import { staffUrl, useRecord } from '../../../api/staff';
import { Divider, FigureRow, ListRow, Notice, QueryState, Text } from '../../../components';
import { AddressLines } from '../../../components/AddressLines';
import { OrderLine } from '../../../components/OrderLine';
import { OrderTimeline } from '../../../components/OrderTimeline';
import { PriceBreakdown } from '../../../components/PriceBreakdown';
import { shownOrderStatus, shownReturnStatus } from '../../../components/RecordStatus';
import { openScreen } from '../../../navigation/open';
import { formatDate, formatPoints, isolateLines, ltr } from '../../../utils/format';
import { documentsOf } from '../../orders/invoice/documents';
import { PrintButton } from '../../orders/invoice/PrintButton';
import { CashToCollect } from '../../orders/order/Payment';
import { RefundedUnits } from '../../orders/order/RefundedUnits';
import { Tracking, hasTracking } from '../../orders/order/Tracking';
import { Panel, Split } from '../frame/layout';
import { staffScreen } from '../frame/staffScreen';
import { decisionButtons } from '../queue/decisions';
import { ShopperLink } from '../queue/people';
import { Status } from '../queue/QueueCard';
import { RecordScreen } from '../queue/RecordScreen';
import { returnTitle } from '../returns/Returns';
import { correctionDecisions, orderDecisions } from './decisions';
import { StaffCardRefund } from './StaffCardRefund';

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
            <Progress order={order} />
            <Delivery order={order} />
          </>
          <>
            <Items order={order} />
            {order.invoice && <Documents orderId={order.id} />}
          </>
        </Split>
      )}
    </RecordScreen>
  );
});

function Progress({ order }) {
  const { t } = useTranslation();
  const { cancelReason, staffNote, card } = order;
  const status = shownOrderStatus(order);
  return (
    <Panel title={t('staff.status')} end={<Status status={status} />}>
      {status !== order.status && (
        <Notice
          tone={order.cardState === 'declined' ? 'bad' : 'brand'}
          text={t(`staff.orders.${status}`)}
        />
      )}
      {card?.holdEndsAt && (
        <Notice icon="time" text={t('staff.orders.holdEnds', { at: card.holdEndsAt })} />
      )}
      <OrderTimeline order={order} vertical />
      {cancelReason && (
        <Notice
          tone="neutral"
          title={t(`staff.orders.cancelReasons.${cancelReason}`)}
          text={staffNote && isolateLines(staffNote)}
        />
      )}
      <StaffCardRefund refund={order.cardRefund} />
      {hasTracking(order) && <Tracking order={order} />}
      {order.returns.map((request) => (
        <ListRow
          key={request.id}
          icon="arrow-undo-outline"
          title={returnTitle(t, { ...request, orderNumber: order.number })}
          detail={formatDate(request.createdAt)}
          tag={<Status status={shownReturnStatus(request)} />}
          onPress={() => openScreen('StaffReturn', { id: request.id })}
        />
      ))}
      {decisionButtons(correctionDecisions(t, order))}
    </Panel>
  );
}

function Delivery({ order }) {
  const { t } = useTranslation();
  const address = order.addressSnapshot;
  const place =
    address?.lat &&
    address.lng &&
    [address.lat, address.lng].map((degrees) => degrees.toFixed(5)).join(',\u00A0');
  return (
    <Panel title={t('staff.orders.delivery')}>
      <AddressLines address={address} />
      {Boolean(place) && (
        <Text color="quiet" selectable>
          {t('staff.orders.pin', { place })}
        </Text>
      )}
      {Boolean(order.note) && (
        <Notice title={t('staff.orders.note')} text={isolateLines(order.note)} />
      )}
      <Divider />
      <ShopperLink record={order} />
    </Panel>
  );
}

function Items({ order }) {
  const { t } = useTranslation();
  return (
    <Panel title={t('staff.items')}>
      {order.items.map((item) => (
        <OrderLine key={item.productId} item={item}>
          <Text variant="caption" color="quiet" selectable>
            {t('staff.orders.sku', { sku: item.sku })}
          </Text>
          <RefundedUnits {...{ order, item }} />
        </OrderLine>
      ))}
      <Divider />
      <PriceBreakdown figures={order} />
      <CashToCollect order={order} />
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
  );
}

function Documents({ orderId }) {
  const { t } = useTranslation();
  return (
    <Panel title={t('staff.orders.documents')}>
      <QueryState query={useRead(`${staffUrl('orders', orderId)}/invoice`)}>
        {(invoice) =>
          documentsOf(invoice).map((document) => (
            <PrintButton
              key={document.number}
              document={document}
              title={t('staff.orders.print', { number: document.number })}
            />
          ))
        }
      </QueryState>
    </Panel>
  );
}
