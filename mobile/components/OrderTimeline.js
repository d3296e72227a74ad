import { useTranslation } from 'react-i18next';
import { orderPath } from '../../rules/statuses.js';
import { formatShortDate, formatTime } from '../utils/format';
import { Track } from './progress';

const ICONS = {
  placed: 'receipt',
  paid: 'card',
  shipped: 'car',
  delivered: 'home',
  returned: 'arrow-undo',
};

/** What has happened to an order and, while it is open, what is still to come. */
export function OrderTimeline({ order: { status, payMethod, timeline }, vertical }) {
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
        name,
        name === 'cancelled' ? 'failed' : 'done',
        [formatShortDate(at), formatTime(at)].join(vertical ? t('common.separator') : '\n'),
      ),
    ),
    ...ahead.map((name) => step(name, 'todo')),
  ];
  return <Track steps={steps} vertical={vertical} />;
}
