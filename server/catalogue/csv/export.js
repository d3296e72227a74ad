import { stringify } from 'csv-stringify/sync';
import { sql } from 'kysely';
import { listCategories } from '../categories.js';
import { selectProducts } from '../records.js';
import {
  COLUMNS,
  EXPORT_COLUMNS,
  PRODUCT_COLUMNS,
  REFERENCE_COLUMNS,
  categoryLabels,
  neutralise,
} from './format.js';
import { stockSeenWriter } from './stock.js';

const BATCH_ROWS = 500;

const csv = (rows, options) =>
  stringify(rows, {
    record_delimiter: 'windows',
    // Also what a spreadsheet in another locale would split a cell at.
    quoted_match: /[;\t\r\n]/,
    cast: { string: neutralise },
    ...options,
  });

// Without a byte order mark, Excel would not read Arabic.
const headerRow = (columns) => csv([columns], { bom: true });

export const TEMPLATE = headerRow(COLUMNS);

const cellsOf = (product) => [
  ...Object.values(PRODUCT_COLUMNS).map((field) => product[field]),
  ...Object.values(REFERENCE_COLUMNS).map((field) =>
    product.referencePrices.map((reference) => reference[field]).join('\n'),
  ),
];

/** Every product as CSV text, a batch at a time. A slow reader holds no connection. */
export async function* exportProducts(db) {
  yield headerRow(EXPORT_COLUMNS);
  const stockSeen = stockSeenWriter();
  for (let lastSeq = 0; ;) {
    const { rows } = await sql`
      ${selectProducts()} where -p.seq < ${-lastSeq}
      order by -p.seq desc limit ${sql.lit(BATCH_ROWS)}`.execute(db);
    if (rows.length === 0) return;
    // Read after the products, so that a category added meanwhile is known.
    const { labelOf } = categoryLabels(await listCategories(db));
    yield csv(
      rows.map((row) => [
        ...cellsOf({ ...row, category: labelOf(row.categoryId) }),
        stockSeen(row.stock),
      ]),
    );
    lastSeq = rows.at(-1).seq;
  }
}
