import { setImmediate as letOthersRun } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import { sql } from 'kysely';
import { MAX_REFERENCE_PRICES } from '../../../rules/forms/catalogue.js';
import { json } from '../../db/helpers.js';
import { listCategories, lockCatalogue } from '../categories.js';
import {
  blankProduct,
  replaceReferences,
  saveProducts,
  selectProducts,
  skuKey,
} from '../records.js';
import { nameKey } from '../words.js';
import { categoryLabels } from './format.js';
import { MAX_PROBLEMS, requireNone } from './problems.js';
import { rowReader } from './rows.js';
import { openSheet } from './sheet.js';
import { applyStockEdits, rememberStockEdits } from './stock.js';

const BATCH_ROWS = 500;
const CHECKING_SHARE = 0.25;
const ANALYSE_FROM_ROWS = 1_000;

/** Checks every row and keeps it in a temporary table, so that memory holds one batch at a time. */
async function stage(trx, sheet, readRow, report) {
  await sql`
    create temporary table import_rows (row integer primary key, sku_key text collate "C", form jsonb)
    on commit drop`.execute(trx);
  const problems = [];
  let total = 0;
  let batch = [];
  async function flush() {
    await sql`
      insert into import_rows
      select * from jsonb_populate_recordset(null::import_rows, ${json(batch)}::text::jsonb)`.execute(
      trx,
    );
    batch = [];
  }

  for await (const { row, cells, strays, share } of sheet.rows) {
    const read = strays ? { problems: [{ code: 'csv_extra_cells' }] } : readRow(cells);
    problems.push(...read.problems.map((problem) => ({ row, ...problem })));
    batch.push({ row, sku_key: cells.sku && skuKey(cells.sku), form: read.form });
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

/** A file replaces the reference prices of the sources that it names, and keeps the others. */
function merged(before, form) {
  const sources = form.referencePrices.map(({ sourceName }) => nameKey(sourceName));
  const kept = before.referencePrices.filter((old) => !sources.includes(nameKey(old.sourceName)));
  const references = replaceReferences(before.referencePrices, [...kept, ...form.referencePrices]);
  return { ...before, ...form, referencePrices: references };
}

/** Saves the staged `rows`, and returns how many were products already. */
async function saveBatch(trx, rows, paths) {
  const keys = rows.map((row) => row.skuKey);
  const { rows: existing } = await sql`
    select p.* from unnest(${keys}::text[]) key,
      lateral (${selectProducts()} where p.sku_key = key limit 1) p`.execute(trx);
  const bySku = new Map(existing.map((product) => [skuKey(product.sku), product]));
  const edits = rows.map(({ row, skuKey: key, form: { stockSeen, ...form } }) => {
    const before = bySku.get(key);
    const product = {
      ...merged(before ?? blankProduct(), form),
      categoryPath: paths.get(form.categoryId),
    };
    if (product.referencePrices.length > MAX_REFERENCE_PRICES) {
      requireNone([{ row, column: 'ref_source', code: 'too_many', limit: MAX_REFERENCE_PRICES }]);
    }
    return { row, before, product, count: form.stock, stockSeen };
  });
  const fromExports = edits.filter(({ count, stockSeen }) => stockSeen && count != null);
  const applied = await applyStockEdits(trx, fromExports);
  const changed = edits.filter(({ before, product }) => !isDeepStrictEqual(product, before));
  await saveProducts(
    trx,
    changed.map(({ product }) => product),
  );
  await rememberStockEdits(trx, applied);
  return existing.length;
}

/** Creates or updates a product for each row of a CSV file, or refuses the whole file. */
export async function importProducts(trx, bytes, today, onProgress) {
  // The embedded database never yields to the event loop by itself.
  const report = (share) => letOthersRun(onProgress(Math.floor(100 * share)));
  const sheet = await openSheet(bytes);
  await lockCatalogue(trx);
  const categories = await listCategories(trx);
  const readRow = rowReader(categoryLabels(categories), today);
  const total = await stage(trx, sheet, readRow, (share) => report(share * CHECKING_SHARE));

  // In the order of their ids, as a checkout locks them.
  await sql`
    select count(*) from (
      select from products where sku_key in (select sku_key from import_rows)
      order by id for no key update
    ) locked`.execute(trx);

  const paths = new Map(categories.map(({ id, path }) => [id, path]));
  let updated = 0;
  for (let done = 0, lastRow = 0; done < total; done += BATCH_ROWS) {
    await report(CHECKING_SHARE + ((1 - CHECKING_SHARE) * done) / total);
    const { rows } = await sql`
      select * from import_rows where row > ${lastRow}
      order by row limit ${sql.lit(BATCH_ROWS)}`.execute(trx);
    updated += await saveBatch(trx, rows, paths);
    lastRow = rows.at(-1).row;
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
