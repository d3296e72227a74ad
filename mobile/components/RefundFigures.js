import { useTranslation } from 'react-i18next';
import { Decimal, isPositive } from '../../rules/money.js';
import { aedToPoints } from '../../rules/points.js';
import { space } from '../theme';
import { formatAed, formatPoints } from '../utils/format';
import { Divider, Stack } from './layout';
import { Notice } from './Notice';
import { FigureRow } from './rows';

/** An estimate or a refunded return: the refund, where it ends up, and what it costs in points. */
export function RefundFigures({ figures }) {
  const { t } = useTranslation();
  const { refundAed, shortfallAed, payoutAed, pointsLost } = figures;
  const payee = figures.destination ?? (figures.iban ? 'bank' : 'card');
  // Negative when a shortfall also takes credit that the wallet held before.
  const wallet = new Decimal(refundAed).minus(shortfallAed).minus(payoutAed);
  const row = (name, value, look) => (
    <FigureRow label={t(`orders.refund.${name}`)} value={value} {...look} />
  );
  return (
    <Stack gap={space.sm}>
      {row('total', formatAed(refundAed), { detail: t('orders.refund.basis') })}
      {isPositive(shortfallAed) &&
        row('shortfall', formatAed(`-${shortfallAed}`), { color: 'bad' })}
      <Divider />
      {isPositive(payoutAed) && row(payee, formatAed(payoutAed), { strong: true })}
      {!wallet.isZero() &&
        row(wallet.gt(0) ? 'toWallet' : 'fromWallet', formatAed(wallet), { strong: true })}
      {row('pointsLost', formatPoints(pointsLost), { color: 'points' })}
      {isPositive(shortfallAed) && (
        <Notice
          tone="points"
          text={t('orders.refund.shortfallWhy', { points: aedToPoints(shortfallAed), one: 1 })}
        />
      )}
    </Stack>
  );
}
