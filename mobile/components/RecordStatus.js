import { useTranslation } from 'react-i18next';
import { Pill } from './Pill';

const WORDS = {
  order: 'orders.statuses',
  return: 'orders.returns.statuses',
  ticket: 'support.statuses',
};

const TONES = {
  good: ['delivered', 'refunded', 'answered', 'accepted'],
  bad: ['cancelled', 'rejected', 'declined'],
  neutral: ['returned', 'closed'],
};

export const statusTone = (status) =>
  Object.keys(TONES).find((tone) => TONES[tone].includes(status)) ?? 'brand';

/** The status of an order, a return or a ticket, as a pill. */
export function RecordStatus({ kind, status }) {
  const { t } = useTranslation();
  return <Pill tone={statusTone(status)} label={t(`${WORDS[kind]}.${status}`)} />;
}
