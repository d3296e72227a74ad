import { randomBytes } from 'node:crypto';
import { sql } from 'kysely';
import { csvHeader, csvRows } from '../../csv.js';
import { pacer } from '../../pacing.js';
import { listCategories } from '../categories.js';
import { selectProducts } from '../store.js';
import { COLUMNS, EXPORT_COLUMNS, categoryLabels, cellsOf } from './format.js';
import { writeRowSeen } from './seen.js';
import { writeStockSeen } from './stock.js';

const BATCH_ROWS = 200;

export const TEMPLATE = csvHeader(COLUMNS);

/** Every product as CSV text, a batch at a time. A slow reader holds no connection. */
export async function* exportProducts(db) {
  yield csvHeader(EXPORT_COLUMNS);
  // Tells this export from every other.
  const mark = randomBytes(4).toString('hex');
  const pace = pacer();
  for (let lastSeq = 0; ;) {
    const { rows } = await sql`
      ${selectProducts()} where -p.seq < ${-lastSeq}
      order by -p.seq desc limit ${sql.lit(BATCH_ROWS)}`.execute(db);
    if (rows.length === 0) return;
    // Read after the products, so that a category added meanwhile is known.
    const labels = categoryLabels(await listCategories(db));
    yield csvRows(
      rows.map((product) => {
        const cells = cellsOf(product, labels);
        const seen = [writeStockSeen(product, mark), writeRowSeen(product, cells, mark)];
        return [...COLUMNS.map((column) => cells[column]), ...seen];
      }),
    );
    lastSeq = rows.at(-1).seq;
    await pace();
  }
}
