import { sql } from 'kysely';
import { creditNoteNumber, invoiceNumber } from '../../rules/invoices.js';
import { pointsToAed } from '../../rules/points.js';
import { daysAfter, dubaiTime } from '../../rules/time.js';
import { csvHeader, csvRows } from '../csv.js';
import { payoutsIn, refundsIn, rowsOf, salesIn } from './books.js';
import { statementFor } from './statement.js';

const asCell = (instant) => dubaiTime(instant).replace('T', ' ');

const withOrders = (records) => sql`(
  select records.*, orders.seq as order_number, orders.user_id, pay_method, wallet_used,
    (select seq from invoices where order_id = orders.id) as invoice_seq
  from ${records} records join orders on orders.id = order_id)`;

const invoiceOf = ({ invoiceSeq }) => invoiceSeq && invoiceNumber(invoiceSeq);

/** For each file of records, its query and its columns. None names a person. */
const RECORDS = {
  orders: {
    within: (period) => withOrders(salesIn(period)),
    columns: {
      invoice: invoiceOf,
      order: (sale) => sale.orderNumber,
      pay_method: (sale) => sale.payMethod,
      welcome_discount_aed: (sale) => sale.welcomeDiscount,
      delivery_fee_aed: (sale) => sale.deliveryFee,
      vat_aed: (sale) => sale.vatAed,
    },
  },
  refunds: {
    within: (period) => withOrders(refundsIn(period)),
    columns: {
      credit_note: ({ documentSeq }) => documentSeq && creditNoteNumber(documentSeq),
      invoice: invoiceOf,
      order: (refund) => refund.orderNumber,
      cause: ({ id, orderId }) => (id === orderId ? 'cancellation' : 'return'),
      vat_aed: (refund) => refund.vatAed,
    },
  },
  withdrawals: {
    within: payoutsIn,
    columns: { withdrawal_id: (payout) => payout.id, points: (payout) => payout.points },
  },
};

async function* recordLines({ db, clock }, { from, to }, { within, columns }) {
  yield csvHeader(['dubai_time', ...Object.keys(columns), 'total_aed', 'shopper_id']);
  const cells = Object.values(columns);
  const [{ opened }] = await rowsOf(db, sql`select min(created_at) as opened from users`);
  const end = Math.min(to, +clock.now() + 1);
  // A day at a time, so that a slow reader holds no connection and a year fits in memory.
  for (let day = new Date(Math.max(from, opened)); day < end; day = daysAfter(day, 1)) {
    const period = { from: day, to: new Date(Math.min(daysAfter(day, 1), end)) };
    const rows = await rowsOf(db, sql`select * from ${within(period)} records order by at, id`);
    yield csvRows(
      rows.map((row) => [
        asCell(row.at),
        ...cells.map((cell) => cell(row)),
        row.totalAed,
        row.userId,
      ]),
    );
  }
}

async function* summaryLines(services, period) {
  const { points, pendingPoints, wallet, sales, refunds, net, payouts } = await statementFor(
    services,
    period,
  );
  const inPoints = (section, line, amount) => [section, line, null, amount, pointsToAed(amount)];
  const rolled = (section, { opening, movements, closing }) => [
    inPoints(section, 'opening', opening),
    ...movements.map((moved) => inPoints(section, moved.kind, moved.points)),
    inPoints(section, 'closing', closing),
  ];
  const inAed = (section, line, amount, count) => [section, line, count, null, amount];
  const rows = [
    ...rolled('cleared_points', points),
    ...rolled('pending_points', pendingPoints),
    inAed('wallet_credit', 'opening', wallet.openingAed),
    ...wallet.movements.map((moved) => inAed('wallet_credit', moved.kind, moved.amountAed)),
    inAed('wallet_credit', 'closing', wallet.closingAed),
    inAed('sales', 'total', sales.totalAed, sales.count),
    inAed('sales', 'vat', sales.vatAed),
    inAed('sales', 'delivery_fees', sales.deliveryFeeAed),
    inAed('sales', 'welcome_discounts', sales.welcomeDiscountAed),
    inAed('refunds', 'total', refunds.totalAed, refunds.count),
    inAed('refunds', 'vat', refunds.vatAed),
    inAed('net_sales', 'total', net.totalAed),
    inAed('net_sales', 'vat', net.vatAed),
    inAed('withdrawals_paid', 'total', payouts.totalAed, payouts.count),
  ];
  yield csvHeader(['from', 'until', 'section', 'line', 'count', 'points', 'aed']);
  yield csvRows(rows.map((row) => [asCell(period.from), asCell(period.to), ...row]));
}

/** One of STATEMENT_FILES, as pieces of CSV text. */
export const statementLines = (services, period, file) =>
  file === 'summary'
    ? summaryLines(services, period)
    : recordLines(services, period, RECORDS[file]);
