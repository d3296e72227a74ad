import { useTranslation } from 'react-i18next';
import { isPositive } from '../../rules/money.js';
import { aedToPoints } from '../../rules/points.js';
import { space } from '../theme';
import { formatAed } from '../utils/format';
import { Divider, Stack } from './layout';
import { FigureRow } from './rows';

/** Whether the credit on an order came from the wallet, from points or from both. */
export function creditLabel({ walletUsed, pointsUsed }) {
  if (!pointsUsed) return 'walletUsed';
  return aedToPoints(walletUsed) > pointsUsed ? 'walletAndPointsUsed' : 'pointsUsed';
}

/** How the total of a cart or an order comes about. It brings no card of its own. */
export function PriceBreakdown({ figures }) {
  const { t } = useTranslation();
  const { subtotal, welcomeDiscount, deliveryFee, walletUsed, pointsUsed, total } = figures;
  const deduction = (name, amount) =>
    isPositive(amount) && (
      <FigureRow
        label={t(`checkout.price.${name}`, { points: pointsUsed })}
        value={formatAed(`-${amount}`)}
        color="good"
      />
    );
  return (
    <Stack gap={space.sm}>
      <FigureRow label={t('checkout.price.subtotal')} value={formatAed(subtotal)} />
      {deduction('welcomeDiscount', welcomeDiscount)}
      <FigureRow
        label={t('checkout.price.delivery')}
        {...(isPositive(deliveryFee)
          ? { value: formatAed(deliveryFee) }
          : { value: t('checkout.price.free'), color: 'good' })}
      />
      {deduction(creditLabel(figures), walletUsed)}
      <Divider />
      <FigureRow strong label={t('checkout.price.total')} value={formatAed(total)} />
    </Stack>
  );
}
