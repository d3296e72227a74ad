import { useTranslation } from 'react-i18next';
import { orderPath } from '../../rules/statuses.js';
import { formatShortDate, formatTime } from '../utils/format';
import { Track } from './progress';

const ICONS = {
  placed: 'receipt',
  paid: 'card',
  payment_pending: 'card',
  shipped: 'car',
  delivered: 'home',
  returned: 'arrow-undo',
};

const UNSETTLED_CHARGES = {
  pending: ['payment_pending', 'current'],
  declined: ['payment_declined', 'failed'],
};

/** The name and state of a step that was taken. Paying by card ends as the bank says. */
function outcomeOf(name, { payMethod, cardState }) {
  if (name === 'paid' && payMethod === 'card' && cardState !== 'done')
    return UNSETTLED_CHARGES[cardState] ?? ['not_charged', 'failed'];
  return [name, name === 'cancelled' ? 'failed' : 'done'];
}

/** What has happened to an order and, while it is open, what is still to come. */
export function OrderTimeline({ order, vertical }) {
  const { status, payMethod, timeline } = order;
  const { t } = useTranslation();
  const path = orderPath(payMethod);
  const ahead = path.includes(status) ? path.slice(path.indexOf(status) + 1) : [];
  const step = (name, state, detail) => ({
    label: t(`orders.statuses.${name}`),
    icon: ICONS[name],
    state,
    detail,
  });
  const steps = [
    ...timeline.map(({ status: name, at }) =>
      step(
        ...outcomeOf(name, order),
        [formatShortDate(at), formatTime(at)].join(vertical ? t('common.separator') : '\n'),
      ),
    ),
    ...ahead.map((name) => step(name, 'todo')),
  ];
  return <Track steps={steps} vertical={vertical} />;
}
