import { useTranslation } from 'react-i18next';
import { isPositive } from '../../../../rules/money.js';
import { shopperMayCancel } from '../../../../rules/statuses.js';
import { useOnline } from '../../../api/connection';
import { useCancelOrder } from '../../../api/orders';
import { Button, Card, ErrorNotice, ListRow, confirm } from '../../../components';
import { openScreen } from '../../../navigation/open';
import { useNow } from '../../../stores/clock';
import { space } from '../../../theme';
import { ltr } from '../../../utils/format';

/** Whether any unit can still go back. A saved copy of an order can outlive its window. */
export const canReturn = ({ returnUntil, items }, now) =>
  now < new Date(returnUntil) && items.some(({ returnableQty }) => returnableQty > 0);

export function Actions({ order }) {
  const { t } = useTranslation();
  const online = useOnline();
  const now = useNow();
  const cancel = useCancelOrder(order.id);
  const orderId = order.id;
  const points = order.pointEntries.find(({ status }) => status === 'pending')?.points;

  async function askToCancel() {
    const sentences = [
      t('orders.cancel.text'),
      points > 0 && t('orders.cancel.points', { points }),
      isPositive(order.welcomeDiscount) && t('orders.cancel.discount'),
    ];
    const agreed = await confirm({
      icon: 'close-circle-outline',
      title: t('orders.cancel.title'),
      text: sentences.filter(Boolean).join(' '),
      action: t('orders.cancel.confirm'),
      cancel: t('orders.cancel.keep'),
      danger: true,
    });
    if (agreed) cancel.mutate();
  }

  return (
    <>
      <Card gap={space.sm} padding={space.gap}>
        {canReturn(order, now) && (
          <ListRow
            icon="arrow-undo-outline"
            title={t('orders.returns.action')}
            detail={t('orders.returns.until', { at: order.returnUntil })}
            onPress={() => openScreen('Return', { orderId })}
          />
        )}
        {order.invoice && (
          <ListRow
            icon="document-text-outline"
            title={t(order.invoice.trn ? 'orders.invoice.tax' : 'orders.invoice.plain')}
            detail={[order.invoice, ...order.invoice.creditNotes]
              .map(({ number }) => ltr(number))
              .join(t('common.separator'))}
            onPress={() => openScreen('Invoice', { id: orderId })}
          />
        )}
        <ListRow
          icon="chatbubbles-outline"
          title={t('orders.help')}
          onPress={() => openScreen('NewTicket', { orderId })}
        />
      </Card>
      {order.status !== 'cancelled' && <ErrorNotice error={cancel.error} />}
      {shopperMayCancel(order) && (
        <Button
          kind="danger"
          title={t('orders.cancel.action')}
          busy={cancel.isPending || cancel.isSuccess}
          disabled={!online}
          onPress={askToCancel}
        />
      )}
    </>
  );
}
