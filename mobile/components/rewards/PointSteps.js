import { useTranslation } from 'react-i18next';
import { daysToClear } from '../../../rules/standing.js';
import { useKnownStanding } from '../../api/rewards';
import { formatShortDate, formatTime } from '../../utils/format';
import { Track } from '../progress';

/** The way of an order's entry: ordered, delivered, clears. `terms` are the order's. */
export function PointSteps({ entry, order, terms, prefix }) {
  const { t } = useTranslation();
  const tierNow = useKnownStanding(prefix).data?.tier ?? order.tier;
  const days = terms && daysToClear(terms, order.tier, tierNow);
  const { status, clearsAt } = entry;
  const at = (instant) => `${formatShortDate(instant)}\n${formatTime(instant)}`;
  const step = (name, state, icon, detail) => ({
    label: t(`rewards.steps.${name}`),
    state,
    icon,
    detail,
  });

  const ordered = step('ordered', 'done', 'bag-handle', at(order.createdAt));
  const delivered = order.deliveredAt
    ? step('delivered', 'done', 'home', at(order.deliveredAt))
    : status !== 'void' && step('delivery', 'current', 'cube-outline', t('rewards.steps.waiting'));

  function lastStep() {
    if (status === 'void')
      return step('void', 'failed', null, t(`rewards.voids.${entry.voidReason}.title`));
    if (status === 'cleared') return step('cleared', 'done', 'checkmark', at(clearsAt));
    return clearsAt
      ? step('clears', 'current', 'time-outline', at(clearsAt))
      : step('clears', 'todo', 'time-outline', terms && t('rewards.steps.afterDelivery', { days }));
  }

  return <Track steps={[ordered, delivered, lastStep()].filter(Boolean)} />;
}
