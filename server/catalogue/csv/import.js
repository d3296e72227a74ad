// An import is one transaction, and still holds up no order: see ../stock.js.
import { createHash } from 'node:crypto';
import { sql } from 'kysely';
import { conflict } from '../../http/errors.js';
import { pacer } from '../../pacing.js';
import { listCategories } from '../categories.js';
import { lockForBulkWrite } from '../locks.js';
import { saveProducts, skuKey } from '../store.js';
import { readEdit } from './edits.js';
import { categoryLabels } from './format.js';
import { withProducts } from './matching.js';
import { MAX_PROBLEMS, requireNone } from './problems.js';
import { cellReader } from './rows.js';
import { openSheet } from './sheet.js';
import { survey } from './survey.js';

// Other requests wait while a batch is worked out, so it is kept short.
const BATCH_ROWS = 40;
const MAX_SHOWN_ROWS = 50;
const ANALYSE_FROM_ROWS = 1_000;
const NEEDS_SURVEY = ['date_ambiguous', 'amount_ambiguous', 'amount_decimals'];

async function* batchesOf(rows) {
  const batch = [];
  for await (const row of rows) if (batch.push(row) === BATCH_ROWS) yield batch.splice(0);
  if (batch.length > 0) yield batch;
}

/** The rows' edits, a batch at a time, until one has a problem. It then finds the others and throws. */
async function* editsOf(db, sheet, today, onProgress) {
  const labels = categoryLabels(await listCategories(db));
  let readCells = cellReader(labels, today);
  let findings;
  // Only a file with a row that needs it pays for this second pass.
  async function surveyed() {
    if (!findings) readCells = cellReader(labels, today, (findings = await survey(sheet.rows())));
    return findings;
  }

  const problems = [];
  const skus = new Set();
  const pace = pacer();
  for await (const rows of batchesOf(sheet.rows())) {
    const edits = [];
    for (const row of await withProducts(db, rows, surveyed)) {
      let edit = readEdit(row, readCells, labels);
      if (!findings && edit.problems.some(({ code }) => NEEDS_SURVEY.includes(code))) {
        await surveyed();
        edit = readEdit(row, readCells, labels);
      }
      const own = [row.before?.sku ?? row.cells.sku, edit.product?.sku].filter(Boolean).map(skuKey);
      if (own.some((sku) => skus.has(sku)))
        edit.problems.push({
          column: 'sku',
          code: 'sku_repeated',
          value: row.cells.sku.slice(0, 80),
        });
      own.forEach((sku) => skus.add(sku));
      problems.push(...edit.problems.map((problem) => ({ row: row.row, ...problem })));
      edits.push({ row: row.row, isNew: !row.before, ...edit });
    }
    if (problems.length >= MAX_PROBLEMS) break;
    if (problems.length === 0) yield edits;
    onProgress(Math.floor(99 * rows.at(-1).share));
    await pace();
  }
  requireNone(skus.size + problems.length > 0 ? problems : [{ row: 1, code: 'csv_empty' }]);
}

/** Counts the file's edits, and gives those that change something to `take`, a batch at a time. */
async function readFile(db, bytes, today, onProgress, take) {
  const sheet = await openSheet(bytes);
  const counts = { created: 0, updated: 0, unchanged: 0 };
  const plan = createHash('sha256');
  for await (const edits of editsOf(db, sheet, today, onProgress)) {
    for (const { row, isNew, changes } of edits) {
      counts[isNew ? 'created' : changes.length > 0 ? 'updated' : 'unchanged']++;
      // Every sale moves stock, which is no reason to ask staff again.
      const lasting = changes.filter(({ column }) => column !== 'stock');
      if (lasting.length > 0) plan.update(JSON.stringify([row, lasting]));
    }
    await take(edits.filter(({ changes }) => changes.length > 0));
  }
  const { ignoredColumns } = sheet;
  return {
    outcome: { ...counts, ...(ignoredColumns.length > 0 && { ignoredColumns }) },
    plan: plan.digest('hex'),
  };
}

const shortened = (text) => (text?.length > 120 ? `${text.slice(0, 120).toWellFormed()}…` : text);

/** What the import would do, with the first rows that it adds and changes. It writes nothing. */
export async function previewImport(db, bytes, today, onProgress) {
  const [added, changed, byColumn] = [[], [], {}];
  let onSaleWithoutPicture = 0;
  const { outcome, plan } = await readFile(db, bytes, today, onProgress, (edits) => {
    for (const { row, isNew, product, changes } of edits) {
      const columns = changes.map(({ column }) => column);
      if (!isNew) for (const column of columns) byColumn[column] = (byColumn[column] ?? 0) + 1;
      if (columns.includes('active') && product.active && product.imageIds.length === 0)
        onSaleWithoutPicture++;
      const shown = isNew ? added : changed;
      if (shown.length >= MAX_SHOWN_ROWS) continue;
      const { sku, titleEn, titleAr, priceAed } = product;
      const cells = changes.map(({ column, from, to }) => ({
        column,
        from: shortened(from),
        to: shortened(to),
      }));
      shown.push({ row, sku, titleEn, titleAr, priceAed, cells });
    }
  });
  const changedColumns = Object.entries(byColumn).map(([column, rows]) => ({ column, rows }));
  return { ...outcome, plan, added, changed, changedColumns, onSaleWithoutPicture };
}

/** Applies the whole file or none of it. With the `plan` of a preview, only if it still does just that. */
export async function importProducts(trx, bytes, today, onProgress, plan) {
  await lockForBulkWrite(trx);
  const save = (edits) =>
    saveProducts(
      trx,
      edits.map(({ product }) => product),
    );
  const done = await readFile(trx, bytes, today, onProgress, save);
  if (plan && plan !== done.plan) {
    throw conflict(
      'import_changed',
      'Nothing was imported: products have changed since the preview.',
    );
  }
  // Prepared statements would otherwise keep the plans that suited a smaller catalogue.
  if (done.outcome.created >= ANALYSE_FROM_ROWS) {
    await sql`analyze products, product_details, units_sold, search_spellings, categories`.execute(
      trx,
    );
  }
  return done.outcome;
}
