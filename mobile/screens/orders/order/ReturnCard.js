import { useTranslation } from 'react-i18next';
import { RETURN_STEPS } from '../../../../rules/statuses.js';
import { Card, Divider, Notice, Row, Text } from '../../../components';
import { OrderLine } from '../../../components/OrderLine';
import { PrivatePictures } from '../../../components/PrivatePicture';
import { RecordStatus } from '../../../components/RecordStatus';
import { RefundFigures } from '../../../components/RefundFigures';
import { StaffNote } from '../../../components/StaffNote';
import { isolateLines } from '../../../utils/format';

export function ReturnCard({ request }) {
  const { t } = useTranslation();
  const { status, items, reason, photoIds, iban, staffNote, createdAt } = request;
  return (
    <Card>
      <Row justify="space-between" wrap>
        <Text bold>{t('orders.returns.askedOn', { at: createdAt })}</Text>
        <RecordStatus kind="return" status={status} />
      </Row>
      {items.map((item) => (
        <OrderLine key={item.productId} item={item} />
      ))}
      <Text color="quiet">{isolateLines(reason)}</Text>
      <PrivatePictures ids={photoIds} />
      {iban && <Text color="quiet">{t('orders.returns.toIban', { iban })}</Text>}
      {status in RETURN_STEPS && <Notice icon="time" text={t(`orders.returns.next.${status}`)} />}
      {staffNote && <StaffNote note={staffNote} />}
      {status === 'refunded' && (
        <>
          <Divider />
          <RefundFigures figures={request} />
        </>
      )}
    </Card>
  );
}
