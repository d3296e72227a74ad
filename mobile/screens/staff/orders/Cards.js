import { useTranslation } from 'react-i18next';
import { staffUrl } from '../../../api/staff';
import { Notice } from '../../../components';
import { openScreen } from '../../../navigation/open';
import { formatAed, isolate, ltr } from '../../../utils/format';
import { shopperOf } from '../queue/people';
import { Queue } from '../queue/Queue';
import { QueueCard } from '../queue/QueueCard';

/** Captures, releases and refunds that the bank has not accepted yet. */
export function Cards() {
  const { t } = useTranslation();
  const retry = ({ id }) => ({
    label: t('staff.cards.retry'),
    request: () => ({ url: `${staffUrl('card-actions', id)}/retry`, data: {} }),
    done: ({ status }) => t(status === 'done' ? 'staff.cards.done' : 'staff.cards.sent'),
  });
  return (
    <Queue
      tab="cards"
      path="/staff/card-actions"
      renderItem={(action) => (
        <QueueCard
          title={t(`staff.cards.kinds.${action.kind}`)}
          detail={action.orderId && t('staff.orders.number', { number: action.orderNumber })}
          facts={[
            shopperOf(t, action),
            { title: formatAed(action.amountAed), detail: ltr(`•••• ${action.last4}`) },
          ]}
          decisions={[retry(action)]}
          onPress={
            action.orderId ? () => openScreen('StaffOrder', { id: action.orderId }) : undefined
          }
        >
          <Notice
            tone="bad"
            role={undefined}
            title={t('staff.cards.attempts', { attempts: action.attempts })}
            text={isolate(action.lastError)}
          />
        </QueueCard>
      )}
    />
  );
}
