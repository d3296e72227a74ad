import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { STATEMENT_FILES } from '../../../../rules/forms/reports.js';
import { sum } from '../../../../rules/money.js';
import { monthPeriod } from '../../../../rules/months.js';
import { pointsToAed } from '../../../../rules/points.js';
import { dubaiDay, dubaiMonth } from '../../../../rules/time.js';
import { useRead } from '../../../api/hooks';
import { Divider, FigureRow, Notice, QueryState } from '../../../components';
import { serverNow } from '../../../stores/clock';
import { formatAed, formatNumber } from '../../../utils/format';
import { DownloadButton } from '../frame/DownloadButton';
import { Panel, Split, TabPage, useWide } from '../frame/layout';
import { FigureCard, FigureCards, Hint } from './figures';
import { PeriodChoice } from './PeriodChoice';

/** An opening balance, its `movements` as [label, amount], and the closing balance. */
function RollForward({ title, opening, movements, closing, show, worth }) {
  const { t } = useTranslation();
  const balance = (name, amount) => (
    <FigureRow
      strong={name === 'closing'}
      label={t(`staff.statement.${name}`)}
      detail={worth && formatAed(worth(amount))}
      value={show(amount)}
    />
  );
  return (
    <Panel title={title}>
      {balance('opening', opening)}
      {movements.map(([label, amount]) => (
        <FigureRow key={label} label={label} value={show(amount, { signed: true })} />
      ))}
      <Divider />
      {balance('closing', closing)}
    </Panel>
  );
}

function Trade({ sales, refunds, net }) {
  const { t } = useTranslation();
  const row = (name, amount, rest) => (
    <FigureRow label={t(`staff.statement.${name}`)} value={formatAed(amount)} {...rest} />
  );
  const counted = ({ count: figure }) => ({ detail: t('staff.statement.records', { figure }) });
  return (
    <Panel title={t('staff.statement.trade')}>
      {row('sales', sales.totalAed, counted(sales))}
      {row('refunds', -refunds.totalAed, counted(refunds))}
      <Divider />
      {row('netSales', net.totalAed, { strong: true })}
      {row('salesVat', sales.vatAed)}
      {row('refundsVat', -refunds.vatAed)}
      {row('deliveryFees', sales.deliveryFeeAed)}
      {row('discounts', sales.welcomeDiscountAed)}
      <Hint>{t('staff.statement.tradeHint')}</Hint>
    </Panel>
  );
}

function Figures({ statement, params }) {
  const { t } = useTranslation();
  const { ended, points, pendingPoints, wallet, net, payouts } = statement;
  const basis = useWide() ? '22%' : undefined;
  const owed = sum([pointsToAed(points.closing + pendingPoints.closing), wallet.closingAed]);
  const headlines = { netSales: net.totalAed, netVat: net.vatAed, payouts: payouts.totalAed, owed };
  const inPoints = (balance, wordings) => ({
    ...balance,
    show: formatNumber,
    worth: pointsToAed,
    movements: balance.movements.map((moved) => [t(`${wordings}.${moved.kind}`), moved.points]),
  });
  return (
    <>
      <Notice
        tone={ended ? 'good' : 'neutral'}
        icon={ended ? 'lock-closed' : 'time-outline'}
        text={t(`staff.statement.${ended ? 'ended' : 'running'}`)}
      />
      <FigureCards>
        {Object.entries(headlines).map(([name, amount]) => (
          <FigureCard
            key={name}
            basis={basis}
            label={t(`staff.statement.${name}`)}
            value={formatAed(amount)}
          />
        ))}
      </FigureCards>
      <Split>
        <>
          <RollForward
            title={t('staff.balances.clearedPoints')}
            {...inPoints(points, 'staff.kinds')}
          />
          <RollForward
            title={t('staff.balances.pendingPoints')}
            {...inPoints(pendingPoints, 'staff.statement.pending')}
          />
          <RollForward
            title={t('staff.balances.wallet')}
            opening={wallet.openingAed}
            closing={wallet.closingAed}
            show={formatAed}
            movements={wallet.movements.map(({ kind, amountAed }) => [
              t(`staff.statement.credit.${kind}`),
              amountAed,
            ])}
          />
        </>
        <>
          <Trade {...statement} />
          <Panel title={t('staff.statement.download')}>
            {STATEMENT_FILES.map((file) => (
              <DownloadButton
                key={file}
                title={t(`staff.statement.files.${file}`)}
                name={`statement-${dubaiDay(statement.from)}-${file}`}
                path={`/staff/statement/${file}`}
                params={params}
              />
            ))}
          </Panel>
        </>
      </Split>
    </>
  );
}

export function Statement() {
  const [period, setPeriod] = useState(() => monthPeriod(dubaiMonth(serverNow())));
  const params = { from: period.from.toISOString(), to: period.to.toISOString() };
  return (
    <TabPage>
      <PeriodChoice period={period} onChange={setPeriod} />
      <QueryState query={useRead('/staff/statement', { params })}>
        {(statement) => <Figures {...{ statement, params }} />}
      </QueryState>
    </TabPage>
  );
}
