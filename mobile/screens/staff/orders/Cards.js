import { useTranslation } from 'react-i18next';
import { refundPayoutForm } from '../../../../rules/forms/banking.js';
import { staffUrl } from '../../../api/staff';
import { Notice } from '../../../components';
import { TextField } from '../../../components/forms';
import { openScreen } from '../../../navigation/open';
import { formatAed, isolate, ltr } from '../../../utils/format';
import { shopperOf } from '../queue/people';
import { Queue } from '../queue/Queue';
import { QueueCard } from '../queue/QueueCard';

const retry = (t, { id }) => ({
  label: t('staff.cards.retry'),
  request: () => ({ url: `${staffUrl('card-actions', id)}/retry`, data: {} }),
  done: ({ status }) =>
    t(['done', 'declined'].includes(status) ? `staff.cards.${status}` : 'staff.cards.sent'),
});

function payout(t, action, paidBy) {
  const values = { amountAed: action.amountAed, shopper: shopperOf(t, action).title };
  const reference = (form) => (
    <TextField form={form} name="transferReference" label={t('staff.cards.reference')} />
  );
  return {
    label: t(`staff.cards.${paidBy}.label`),
    subject: t('staff.orders.number', { number: action.orderNumber }),
    quiet: paidBy === 'transfer',
    ask: {
      text: t(`staff.cards.${paidBy}.ask`, values),
      schema: refundPayoutForm,
      initialValues: { paidBy, transferReference: '' },
      fields: (form) => paidBy === 'transfer' && reference(form),
    },
    request: (data) => ({ url: `${staffUrl('card-actions', action.id)}/payout`, data }),
    done: () => t(`staff.cards.${paidBy}.done`, values),
  };
}

function CardAction({ action }) {
  const { t } = useTranslation();
  const { kind, status, orderId, orderNumber, amountAed, last4, attempts, lastError } = action;
  const isOwed = status === 'declined';
  return (
    <QueueCard
      title={t(`staff.cards.kinds.${kind}`)}
      detail={orderId && t('staff.orders.number', { number: orderNumber })}
      facts={[shopperOf(t, action), { title: formatAed(amountAed), detail: ltr(`•••• ${last4}`) }]}
      decisions={
        isOwed ? [payout(t, action, 'wallet'), payout(t, action, 'transfer')] : [retry(t, action)]
      }
      onPress={orderId ? () => openScreen('StaffOrder', { id: orderId }) : undefined}
    >
      <Notice
        tone="bad"
        role={undefined}
        title={t(isOwed ? 'staff.cards.declined' : 'staff.cards.attempts', { attempts })}
        text={isOwed ? t('staff.cards.owed') : isolate(lastError)}
      />
    </QueueCard>
  );
}

/** Card actions that keep failing, and declined refunds that must be paid another way. */
export function Cards() {
  return (
    <Queue
      tab="cards"
      path="/staff/card-actions"
      renderItem={(action) => <CardAction action={action} />}
    />
  );
}
