import { useTranslation } from 'react-i18next';
import { Decimal, isPositive } from '../../rules/money.js';
import { aedToPoints } from '../../rules/points.js';
import { space } from '../theme';
import { formatAed, formatPoints } from '../utils/format';
import { Divider, Stack } from './layout';
import { Notice } from './Notice';
import { FigureRow } from './rows';

function payeeOf({ destination, cardRefund }) {
  if (cardRefund?.neverCharged) return 'neverCharged';
  return cardRefund?.cardState === 'declined' ? (cardRefund.paidBy ?? 'owed') : destination;
}

/** An estimate or a refunded return: the refund, where it ends up, and what it costs in points. */
export function RefundFigures({ figures }) {
  const { t } = useTranslation();
  const { refundAed, deliveryFeeAed, shortfallAed, pointsLost, milestonesLost } = figures;
  const outside = figures.destination === 'uncollected' ? figures.toPaymentAed : figures.payoutAed;
  // Negative when a shortfall also takes credit that the wallet held before.
  const wallet = new Decimal(refundAed).minus(shortfallAed).minus(outside);
  const payee = payeeOf(figures);
  const [total, basis] = ['uncollected', 'neverCharged'].includes(payee)
    ? ['takenOff', 'cost']
    : ['total', 'basis'];
  const row = (name, value, look) => (
    <FigureRow label={t(`orders.refund.${name}`)} value={value} {...look} />
  );
  return (
    <Stack gap={space.sm}>
      {row(total, formatAed(refundAed), {
        detail: t(`orders.refund.${isPositive(deliveryFeeAed) ? 'basisWithFee' : basis}`, {
          fee: deliveryFeeAed,
        }),
      })}
      {isPositive(shortfallAed) &&
        row('shortfall', formatAed(`-${shortfallAed}`), { color: 'bad' })}
      <Divider />
      {isPositive(outside) && row(payee, formatAed(outside), { strong: true })}
      {!wallet.isZero() &&
        row(wallet.gt(0) ? 'toWallet' : 'fromWallet', formatAed(wallet), { strong: true })}
      {pointsLost > 0 && row('pointsLost', formatPoints(pointsLost), { color: 'points' })}
      {milestonesLost.map(({ orders, points }) => (
        <FigureRow
          key={orders}
          label={t('orders.refund.milestone', { orders })}
          detail={t('orders.refund.milestoneWhy')}
          value={formatPoints(points)}
          color="points"
        />
      ))}
      {isPositive(shortfallAed) && (
        <Notice
          tone="points"
          text={t('orders.refund.shortfallWhy', { points: aedToPoints(shortfallAed), one: 1 })}
        />
      )}
    </Stack>
  );
}
