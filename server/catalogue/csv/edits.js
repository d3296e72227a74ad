// What one row does to its product.
import { MAX_REFERENCE_PRICES } from '../../../rules/forms/catalogue.js';
import { nameKey } from '../search/words.js';
import { blankProduct, replaceReferences, suppliedFor } from '../store.js';
import { COLUMNS, NEW_PRODUCT_COLUMNS, REFERENCE_COLUMNS, cellsOf } from './format.js';
import { hasLostLetters } from './rows.js';
import { fingerprintOf, isUntouched, readRowSeen } from './seen.js';
import { readStockSeen, stockAfter } from './stock.js';

const REFERENCES = Object.keys(REFERENCE_COLUMNS);

const pick = (cells, columns) =>
  Object.fromEntries(columns.map((column) => [column, cells[column]]));

/** What the row's author last saw: its export or, if that was imported before, the row as it was then. */
function lastSeen({ cells, before, seen }) {
  const stockSeen = readStockSeen(cells.stock_seen);
  const mark = seen?.mark ?? stockSeen?.mark;
  const last = {
    ...seen,
    ...stockSeen,
    ...(mark && before?.lastImport?.mark === mark && before.lastImport),
  };
  return {
    ...last,
    cells: seen && (last.cells ?? seen.cells),
    stock: before && stockSeen ? last.stock : undefined,
  };
}

/** Of an exported row, the edited cells, emptied ones too. Reference prices are edited as a whole. */
function editedCells(cells, seen, current) {
  const isEdited = (column) =>
    column in cells &&
    (column === 'stock' ? cells.stock : !isUntouched(cells[column], seen.cells[column]));
  const edited = pick(cells, COLUMNS.filter(isEdited));
  if (!REFERENCES.some(isEdited)) return edited;
  // A date that the spreadsheet rewrote is read as it was exported.
  const kept = (column) =>
    (seen.cells[column].startsWith('#') && column in cells
      ? cells
      : column in cells
        ? seen.cells
        : current)[column];
  return { ...Object.fromEntries(REFERENCES.map((column) => [column, kept(column)])), ...edited };
}

/** Of another row, the cells that are filled, and those that a new product needs. */
function filledCells(cells, before) {
  const needed = before ? [] : ['sku', ...NEW_PRODUCT_COLUMNS];
  const isGiven = (column) => needed.includes(column) || (column !== 'sku' && cells[column]);
  return pick(cells, COLUMNS.filter(isGiven));
}

/** Such a row replaces the reference prices of the sources that it names, and keeps the others. */
function withSources(old, named) {
  const sourceOf = ({ sourceName }) => nameKey(sourceName);
  const sources = [...new Set([...old, ...named].map(sourceOf))];
  return sources.flatMap((source) => {
    const [fresh, kept] = [named, old].map((list) =>
      list.filter((one) => sourceOf(one) === source),
    );
    return fresh.length > 0 ? fresh : kept;
  });
}

function rowProblem({ cells, strays, before, lostZeros }) {
  if (strays) return { code: 'csv_extra_cells' };
  if (cells.row_seen && !readRowSeen(cells.row_seen))
    return { column: 'row_seen', code: 'row_seen_invalid' };
  if (cells.stock_seen && !readStockSeen(cells.stock_seen))
    return { column: 'stock_seen', code: 'stock_seen_invalid' };
  const atSku = (code) => ({ column: 'sku', code, value: cells.sku.slice(0, 80) });
  if (lostZeros > 1 || (lostZeros && cells.title_en && cells.title_en !== before.titleEn))
    return atSku('sku_lost_zeros');
  if (before || NEW_PRODUCT_COLUMNS.every((column) => column in cells)) return undefined;
  return atSku(cells.sku ? 'sku_unknown' : 'required');
}

/** The `product` that a matched row makes, with its `changes` as [{column, from, to}], or `problems`. */
export function readEdit(row, readCells, labels) {
  const { cells, before, holder } = row;
  const problem = rowProblem(row);
  if (problem) return { problems: [problem] };
  const seen = lastSeen(row);
  const current = before ? cellsOf(before, labels) : {};
  const given = seen.cells ? editedCells(cells, seen, current) : filledCells(cells, before);
  const garbled = Object.keys(given).find((column) =>
    hasLostLetters(column, given[column], current[column]),
  );
  if (garbled) return { problems: [{ column: garbled, code: 'csv_letters_lost' }] };
  const { form, problems } = readCells(given);
  if (problems.length > 0) return { problems };

  const product = { ...(before ?? blankProduct()), ...form };
  const refuse = (column, code, more) => problems.push({ column, code, ...more });
  product.categoryPath = labels.pathOf(product.categoryId);
  if (form.referencePrices) {
    const old = before?.referencePrices ?? [];
    product.referencePrices = replaceReferences(
      old,
      seen.cells ? form.referencePrices : withSources(old, form.referencePrices),
    );
    if (product.referencePrices.length > MAX_REFERENCE_PRICES)
      refuse('ref_source', 'too_many', { limit: MAX_REFERENCE_PRICES });
  }
  if (before && 'stock' in form) {
    const stock = stockAfter(before, form.stock, seen);
    if (stock.problem) refuse('stock', stock.problem, { current: current.stock });
    product.stock = stock.value ?? before.stock;
  }
  if (form.sku && holder && holder.id !== product.id)
    refuse('sku', 'sku_taken', { value: form.sku });

  const after = cellsOf(product, labels);
  const changed = COLUMNS.filter((column) => after[column] !== (current[column] ?? ''));
  const isStale = (column) =>
    seen.cells && column !== 'stock' && fingerprintOf(current[column]) !== seen.cells[column];
  for (const column of changed.filter(isStale))
    refuse(column, 'changed_meanwhile', { current: current[column].slice(0, 80) });
  if (seen.mark) product.lastImport = asImported(seen, given, form, product, after);
  return {
    product,
    problems,
    changes: changed.map((column) => ({ column, from: current[column], to: after[column] })),
  };
}

/** `seen` with this row's edits in it, so that importing the same export again adds only new ones. */
function asImported(seen, given, form, product, after) {
  const edited = Object.keys(given).filter((column) => column !== 'stock');
  const movedStock = 'stock' in form && form.stock !== seen.stock;
  return {
    mark: seen.mark,
    stock: form.stock ?? seen.stock,
    unitsSupplied: movedStock ? suppliedFor(product) : seen.unitsSupplied,
    cells: seen.cells && {
      ...seen.cells,
      ...Object.fromEntries(edited.map((column) => [column, fingerprintOf(after[column])])),
    },
  };
}
