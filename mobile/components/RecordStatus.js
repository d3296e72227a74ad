import { useTranslation } from 'react-i18next';
import { Pill } from './Pill';

const WORDS = {
  order: 'orders.statuses',
  return: 'orders.returns.statuses',
  ticket: 'support.statuses',
};

const TONES = {
  good: ['delivered', 'refunded', 'answered', 'accepted'],
  bad: ['cancelled', 'rejected', 'declined', 'payment_declined', 'refund_declined'],
  neutral: ['returned', 'closed', 'taken_off'],
};

export const statusTone = (status) =>
  Object.keys(TONES).find((tone) => TONES[tone].includes(status)) ?? 'brand';

/** An order's status as it is shown: it reads as paid only once the bank has agreed. */
export function shownOrderStatus({ status, cardState }) {
  const isUnsettled = cardState === 'pending' || cardState === 'declined';
  return isUnsettled && status !== 'cancelled' ? `payment_${cardState}` : status;
}

/** The same for a return, which reads as refunded only once the money has gone. */
export function shownReturnStatus({ status, kind, cardState, cardRefund }) {
  if (cardState === 'pending') return 'refund_pending';
  if (cardState === 'declined' && !cardRefund.paidBy) return 'refund_declined';
  return kind === 'unsupplied' ? 'taken_off' : status;
}

/** The status of an order, a return or a ticket, as a pill. */
export function RecordStatus({ kind, status }) {
  const { t } = useTranslation();
  return <Pill tone={statusTone(status)} label={t(`${WORDS[kind]}.${status}`)} />;
}
