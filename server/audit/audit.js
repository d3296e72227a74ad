import { sql } from 'kysely';
import { inSnapshot } from '../reports/books.js';
import { awardChecks } from './awards.js';
import { balanceChecks } from './balances.js';
import { cardChecks } from './cards.js';
import { invoiceChecks } from './invoices.js';
import { limitChecks } from './limits.js';
import { milestoneChecks } from './milestones.js';
import { orderChecks } from './orders.js';
import { refundChecks } from './refunds.js';
import { spendingChecks } from './spending.js';
import { tierChecks } from './tiers.js';

const CHECKS = [
  balanceChecks,
  tierChecks,
  orderChecks,
  refundChecks,
  invoiceChecks,
  awardChecks,
  milestoneChecks,
  spendingChecks,
  limitChecks,
  cardChecks,
].flat();

const MISMATCHES_PER_FETCH = 1_000;

const COUNTS = `select (select count(*) from users) as accounts,
  (select count(*) from point_entries) as entries, (select count(*) from orders) as orders`;

// Every check reads whole tables, however long that takes.
const SETTINGS = 'set local cursor_tuple_fraction = 1; set local statement_timeout = 0';

/**
 * Runs every check in `trx`, calls `report` with each {record, shopper, figure, stored, expected},
 * and returns the counts of what it read and found.
 */
export async function checkBooks(trx, report) {
  const run = async (text) => (await sql.raw(text).execute(trx)).rows;
  await run(SETTINGS);
  let mismatches = 0;
  for (const query of CHECKS) {
    await run(`declare mismatches no scroll cursor for ${query}`);
    let rows;
    do {
      rows = await run(`fetch ${MISMATCHES_PER_FETCH} from mismatches`);
      for (const row of rows) await report(row);
      mismatches += rows.length;
    } while (rows.length === MISMATCHES_PER_FETCH);
    await run('close mismatches');
  }
  return { ...(await run(COUNTS))[0], mismatches };
}

/** Checks the books as of one instant. It writes nothing, and the shop need not stop. */
export const audit = (db, report) => inSnapshot(db, (trx) => checkBooks(trx, report));

export const describeMismatch = ({ record, shopper, figure, stored, expected }) =>
  `Shopper ${shopper}, ${record}, ${figure}: stored ${stored ?? 'nothing'}, should be ${expected ?? 'nothing'}`;
