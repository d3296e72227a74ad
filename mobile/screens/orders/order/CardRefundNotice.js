import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components';

const LOOKS = {
  pending: { icon: 'time' },
  done: { tone: 'good' },
  declined: { tone: 'bad' },
  wallet: { tone: 'good' },
  transfer: { tone: 'good' },
};

/** Where a refund to the card stands. `words` is the prefix of the shopper's or of staff's wording. */
export function CardRefundNotice({ refund, words = 'orders.cardRefund', children }) {
  const { t } = useTranslation();
  if (!refund || refund.neverCharged) return null;
  const state = refund.paidBy ?? refund.cardState;
  return (
    <Notice {...LOOKS[state]} text={t(`${words}.${state}`, { amount: refund.amountAed })}>
      {state === 'declined' && children}
    </Notice>
  );
}
