import { useTranslation } from 'react-i18next';
import { Card, Divider, Notice, Row, Text } from '../../../components';
import { OrderLine } from '../../../components/OrderLine';
import { PrivatePictures } from '../../../components/PrivatePicture';
import { RecordStatus, shownReturnStatus } from '../../../components/RecordStatus';
import { RefundFigures } from '../../../components/RefundFigures';
import { StaffNote } from '../../../components/StaffNote';
import { isolateLines, localised } from '../../../utils/format';
import { CardRefundNotice } from './CardRefundNotice';

export function ReturnCard({ order, request }) {
  const { t } = useTranslation();
  const { kind, status, items, reason, photoIds, iban, staffNote, transferReference } = request;
  return (
    <Card>
      <Row justify="space-between" wrap>
        <Text bold>{t(`orders.returns.kinds.${kind}`, { at: request.createdAt })}</Text>
        <RecordStatus kind="return" status={shownReturnStatus(request)} />
      </Row>
      {items.map((item) => (
        <OrderLine key={item.productId} item={item} />
      ))}
      <Text color="quiet">{isolateLines(reason)}</Text>
      <PrivatePictures ids={photoIds} />
      {iban && status !== 'rejected' && (
        <Text color="quiet">{t('orders.returns.toIban', { iban })}</Text>
      )}
      <NextStep {...{ order, request }} />
      {staffNote && <StaffNote note={staffNote} />}
      {status === 'refunded' && (
        <>
          <Divider />
          <RefundFigures figures={request} />
          <CardRefundNotice refund={request.cardRefund} />
          {transferReference && (
            <Text color="quiet">{t('orders.returns.reference', { transferReference })}</Text>
          )}
        </>
      )}
    </Card>
  );
}

function NextStep({ order, request: { status, items } }) {
  const { t } = useTranslation();
  if (status === 'requested')
    return <Notice icon="time" text={t('orders.returns.next.requested')} />;
  if (status !== 'approved') return null;
  if (items.length === 0) return <Notice icon="time" text={t('orders.returns.next.fee')} />;
  const instructions = localised(order, 'returnInstructions') || order.returnInstructionsAr;
  return (
    <Notice
      icon="cube"
      title={t('orders.returns.howToSend')}
      text={instructions ? isolateLines(instructions) : t('orders.returns.askHowToSend')}
    >
      <Text>{t('orders.returns.next.approved')}</Text>
    </Notice>
  );
}
