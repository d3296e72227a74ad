import { setImmediate as letOthersRun } from 'node:timers/promises';
import { sql } from 'kysely';
import { anyOf, insertRows } from '../../db/helpers.js';
import { listCategories, lockCatalogue } from '../categories.js';
import { skuKey } from '../records.js';
import { isChange, readEdits, saveEdits } from './edits.js';
import { categoryLabels } from './format.js';
import { MAX_PROBLEMS, requireNone } from './problems.js';
import { rowReader } from './rows.js';
import { openSheet } from './sheet.js';

const BATCH_ROWS = 500;
/** The percents that each step starts and ends at. */
const STEPS = { checking: [0, 25], comparing: [25, 35], saving: [35, 99] };
const ANALYSE_FROM_ROWS = 1_000;

/** Checks every row and keeps it in a temporary table, so that memory holds one batch at a time. */
async function stage(trx, sheet, readRow, report) {
  await sql`
    create temporary table import_rows (row integer primary key, sku_key text collate "C", form jsonb)
    on commit drop`.execute(trx);
  const problems = [];
  let total = 0;
  const batch = [];
  const flush = () => insertRows(trx, 'importRows', batch.splice(0));

  for await (const { row, cells, strays, share } of sheet.rows()) {
    const read = strays ? { problems: [{ code: 'csv_extra_cells' }] } : await readRow(cells);
    problems.push(...read.problems.map((problem) => ({ row, ...problem })));
    batch.push({ row, skuKey: cells.sku && skuKey(cells.sku), form: read.form });
    if (problems.length >= MAX_PROBLEMS) break;
    if (++total % BATCH_ROWS === 0) await flush().then(() => report(share));
  }
  await flush();
  const { rows: repeats } = await sql`
    select row, 'sku' as column, 'sku_repeated' as code, left(sku_key, 80) as value
    from (select row, sku_key, min(row) over (partition by sku_key) as first from import_rows) seen
    where row > first and sku_key is not null order by row limit ${MAX_PROBLEMS}`.execute(trx);
  requireNone(total ? [...problems, ...repeats] : [{ row: 1, code: 'csv_empty' }]);
  return total;
}

/** The staged rows that meet `condition`, a batch at a time. */
async function* batches(trx, condition = sql`true`) {
  for (let lastRow = 0; ;) {
    const { rows } = await sql`
      select * from (select * from import_rows where row > ${lastRow} order by row offset 0) staged
      where ${condition} limit ${sql.lit(BATCH_ROWS)}`.execute(trx);
    if (rows.length === 0) return;
    yield rows;
    lastRow = rows.at(-1).row;
  }
}

/** Drops the rows that change nothing, so that their products are not locked and keep selling. */
async function dropUnchanged(trx, paths, report) {
  let known = 0;
  for await (const rows of batches(
    trx,
    sql`(select true from products where sku_key = staged.sku_key)`,
  )) {
    const same = (await readEdits(trx, rows, paths)).filter((edit) => !isChange(edit));
    await trx
      .deleteFrom('importRows')
      .where('row', '=', anyOf(same.map(({ row }) => row)))
      .execute();
    await report((known += rows.length));
  }
  return known;
}

/** Creates or updates a product for each row of a CSV file, or refuses the whole file. */
export async function importProducts(trx, bytes, today, onProgress) {
  function report(step, share) {
    const [from, to] = STEPS[step];
    // The embedded database never yields to the event loop by itself.
    return letOthersRun(onProgress(Math.floor(from + share * (to - from))));
  }
  const sheet = await openSheet(bytes);
  await lockCatalogue(trx);
  const categories = await listCategories(trx);
  const readRow = rowReader(sheet, categoryLabels(categories), today);
  const total = await stage(trx, sheet, readRow, (share) => report('checking', share));

  const paths = new Map(categories.map(({ id, path }) => [id, path]));
  const updated = await dropUnchanged(trx, paths, (done) => report('comparing', done / total));

  // In the order of their ids, as a checkout locks them.
  await sql`
    select count(*) from (
      select from products where sku_key in (select sku_key from import_rows)
      order by id for no key update
    ) locked`.execute(trx);
  let saved = 0;
  for await (const rows of batches(trx)) {
    await saveEdits(trx, await readEdits(trx, rows, paths));
    await report('saving', (saved += rows.length) / total);
  }
  // Prepared statements would otherwise keep the plans that suited a smaller catalogue.
  if (total - updated >= ANALYSE_FROM_ROWS) {
    await sql`analyze products, product_details, product_words, search_words, search_spellings, categories`.execute(
      trx,
    );
  }
  const { ignoredColumns } = sheet;
  return {
    created: total - updated,
    updated,
    ...(ignoredColumns.length > 0 && { ignoredColumns }),
  };
}
