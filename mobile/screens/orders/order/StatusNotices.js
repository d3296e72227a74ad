import { useTranslation } from 'react-i18next';
import { Button, Card, Notice } from '../../../components';
import { shownOrderStatus } from '../../../components/RecordStatus';
import { openScreen } from '../../../navigation/open';
import { space } from '../../../theme';
import { isolateLines } from '../../../utils/format';
import { CardRefundNotice } from './CardRefundNotice';
import { Tracking, hasTracking } from './Tracking';

/** What the shopper needs to know, or do, about the order's present status. */
export function StatusNotices({ order }) {
  const { t } = useTranslation();
  const { id, cancelReason, staffNote } = order;
  const status = shownOrderStatus(order);
  const needsReason = cancelReason && (cancelReason !== 'shopper' || staffNote);
  return (
    <>
      {status === 'payment_declined' && (
        <Notice tone="bad" text={t('orders.payment.declinedNext', { amount: order.card.dueAed })}>
          <Button
            small
            style={{ marginTop: space.xs }}
            title={t('orders.payment.again')}
            onPress={() => openScreen('PayAgain', { id })}
          />
        </Notice>
      )}
      {Boolean(needsReason) && (
        <Notice
          tone="neutral"
          title={t(`orders.cancel.reasons.${cancelReason}`)}
          text={staffNote && isolateLines(staffNote)}
        />
      )}
      <CardRefundNotice refund={order.cardRefund} />
      {status === 'shipped' && hasTracking(order) && (
        <Card padding={space.gap}>
          <Tracking order={order} />
        </Card>
      )}
    </>
  );
}
