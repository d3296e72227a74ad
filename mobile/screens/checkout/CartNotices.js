import { useTranslation } from 'react-i18next';
import { Decimal, isPositive } from '../../../rules/money.js';
import { useTerms } from '../../api/terms';
import { Notice, ProgressBar } from '../../components';
import { isolate, localised } from '../../utils/format';

export function WayToFreeDelivery({ cart: { tier, subtotal, deliveryFee } }) {
  const { t } = useTranslation();
  const threshold = useTerms()?.tiers[tier].freeDeliveryFromAed ?? 0;
  const amount = new Decimal(threshold).minus(subtotal);
  if (!isPositive(deliveryFee) || !isPositive(amount)) return null;
  return (
    <Notice icon="cube-outline" title={t('checkout.delivery.away', { amount })}>
      <ProgressBar
        label={t('checkout.delivery.progress')}
        value={subtotal / threshold}
        ground="card"
        height={6}
      />
    </Notice>
  );
}

/** What this order would do for a Scout's next milestone. */
export function MilestoneNotice({ cart: { milestone, walletUsed } }) {
  const { t } = useTranslation();
  const goal = milestone?.reaches ?? milestone?.next;
  if (!goal) return null;
  const { counts, lacksAed, position, reaches } = milestone;
  const kind = !counts ? 'lacks' : reaches ? 'reaches' : 'counts';
  const values = { ...goal, position, amount: lacksAed };
  const text = t(`checkout.milestone.${kind}Text`, values);
  return (
    <Notice
      tone={counts ? 'points' : 'brand'}
      icon="flag"
      title={t(`checkout.milestone.${kind}`, values)}
      text={!counts && isPositive(walletUsed) ? `${text} ${t('checkout.milestone.credit')}` : text}
    />
  );
}

export function SuspensionNotice({ cart: { suspension } }) {
  const { t } = useTranslation();
  if (!suspension) return null;
  return (
    <Notice
      tone="bad"
      title={t('checkout.suspended')}
      text={isolate(localised(suspension, 'reason'))}
    />
  );
}
