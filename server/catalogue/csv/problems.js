import { againstRule } from '../../http/errors.js';
import { COLUMNS } from './format.js';

export const MAX_PROBLEMS = 100;

const MESSAGES = {
  amount_ambiguous: 'The comma could be read two ways. Leave it out, or use a point for fils.',
  amount_decimals: 'An amount has at most 2 decimals.',
  amount_invalid: 'Write an amount in AED, like 60.50.',
  amount_negative: 'The amount cannot be negative.',
  amount_too_large: 'The amount is too large.',
  amount_zero: 'The amount must be above zero.',
  category_ambiguous: 'Several categories have this name. Write its path, like Kids > Shoes.',
  category_unknown: 'No category has this name.',
  checked_in_future: 'A price cannot have been checked after today.',
  changed_meanwhile:
    'This was also changed in the shop since the export. Export again, and redo it.',
  column_missing: 'The header row needs this column.',
  column_repeated: 'The header row has this column twice.',
  column_unknown: `No such column. The columns are ${COLUMNS.join(', ')}.`,
  csv_broken: 'A quotation mark opens a cell and is never closed, or the row is far too long.',
  csv_empty: 'The file has no products.',
  csv_extra_cells:
    'A cell has no column above it. Put quotes around a cell that holds a separator.',
  csv_not_utf8: 'The file is not UTF-8 text. Save it as CSV UTF-8.',
  csv_letters_lost: 'Arabic letters have become question marks. Save it as CSV UTF-8.',
  csv_unused_rows: 'Too many rows hold no product. Copy the products to a new sheet.',
  date_ambiguous: 'The day and the month could be read two ways. Write the date as YYYY-MM-DD.',
  date_invalid: 'Write a real date, as YYYY-MM-DD.',
  invalid: 'This cannot be read.',
  required: 'This cell is required.',
  row_seen_invalid: 'Leave this cell as the export wrote it, or empty it to apply the whole row.',
  sku_lost_zeros:
    'Another product has this SKU with zeros before it. Put them back, or choose another SKU.',
  sku_repeated: 'An earlier row is for the same product.',
  sku_taken: 'Another product has this SKU.',
  sku_unknown: 'No product has this SKU. A new one needs category, title_en and price_aed.',
  sku_rounded: 'A spreadsheet has rounded this SKU as a number. Format the column as text.',
  stock_seen_invalid:
    'Leave this cell as the export wrote it, or empty it to set the stock outright.',
  stock_sold:
    'Units have sold since the export, and too few are left to take this many away. Export again.',
  too_big: 'The number is too large.',
  too_long: 'The text is too long.',
  too_many: 'The product would have too many reference prices.',
  yes_or_no: 'Write yes or no.',
  whole_number: 'Write a whole number, zero or more.',
};

export const PROBLEM_CODES = Object.keys(MESSAGES);

/** Refuses the file if there are `problems`: {row, column, code, limit?, value?}. */
export function requireNone(problems) {
  if (problems.length === 0) return;
  const details = problems
    .toSorted((a, b) => a.row - b.row)
    .slice(0, MAX_PROBLEMS)
    .map(({ column = null, ...problem }) => ({
      ...problem,
      column,
      message: MESSAGES[problem.code] + (problem.limit ? ` The limit is ${problem.limit}.` : ''),
    }));
  const [{ row, column, message }] = details;
  const place = column ? `Row ${row}, ${column}` : `Row ${row}`;
  throw againstRule('import_invalid', `Nothing was imported. ${place}: ${message}`, details);
}
