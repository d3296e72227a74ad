// What only the whole file can tell about one of its rows.
import { plain } from '../../../rules/typed.js';
import { orderShowing, readSheetDay } from './dates.js';
import { readRowSeen } from './seen.js';

const MAX_CELL_LENGTH = 400;

const linesOf = (cell = '') => (cell.length > MAX_CELL_LENGTH ? [] : plain(cell).split('\n'));

/** The mark between thousands that an amount proves: 1,299.50 a comma, and 8,90 that it is none. */
function thousandsMarkOf(amount) {
  if (/\d,\d{3}[.,]\d/.test(amount) && !/,\d{3},\d\d?(?!\d)/.test(amount)) return ',';
  if (/\d\.\d{3},\d/.test(amount)) return '.';
  return /\d,\d\d?(?!\d)/.test(amount) ? 'not a comma' : undefined;
}

function theOnly(values) {
  values.delete(undefined);
  return values.size === 1 ? [...values][0] : undefined;
}

/**
 * The `dateOrder` and `thousandsMark` that the rows prove, unless they disagree, and the
 * `copiedIds` of the exported rows that are there more than once.
 */
export async function survey(rows) {
  const [orders, marks, ids, copiedIds] = [new Set(), new Set(), new Set(), new Set()];
  for await (const { cells } of rows) {
    const seen = readRowSeen(cells.row_seen);
    if (seen) (ids.has(seen.id) ? copiedIds : ids).add(seen.id);
    const exportedDay = seen?.cells.ref_checked_at ?? '';
    const [, month, date] = exportedDay.split('-');
    for (const line of linesOf(cells.ref_checked_at)) {
      orders.add(
        readSheetDay(line).order ?? (month === date ? undefined : orderShowing(line, exportedDay)),
      );
    }
    for (const amount of [cells.price_aed, cells.ref_price_aed].flatMap(linesOf))
      marks.add(thousandsMarkOf(amount));
  }
  if (marks.has('.')) marks.delete('not a comma');
  return { dateOrder: theOnly(orders), thousandsMark: theOnly(marks), copiedIds };
}
