import { productForm, referencePriceForm } from '../../../rules/forms/catalogue.js';
import { fieldProblems, isBlank, typed } from '../../../rules/forms/fields.js';
import { provenOrder, readSheetDay } from './dates.js';
import { EXPORT_ONLY_COLUMNS, PRODUCT_COLUMNS, REFERENCE_COLUMNS } from './format.js';
import { readStockSeen } from './stock.js';

const SCIENTIFIC = /^\d[.,]\d+E\+\d+$/i;

const ROW_COLUMNS = { ...PRODUCT_COLUMNS, ...EXPORT_ONLY_COLUMNS };

const linesOf = (cell) => cell?.split('\n') ?? [];

function readerInOrder(labels, today, dateOrder) {
  const rowForm = productForm.omit({ categoryId: true }).extend({
    sku: productForm.shape.sku
      .refine((sku) => !isBlank(sku), 'required')
      .refine((sku) => !SCIENTIFIC.test(sku), 'sku_rounded')
      .nonoptional('required'),
    stock: productForm.shape.stock.optional(),
    stockSeen: typed(readStockSeen).optional(),
    category: typed((label) => {
      const [category, another] = labels.named(label);
      if (!category) return { problem: 'category_unknown' };
      return another ? { problem: 'category_ambiguous' } : { value: category };
    }),
  });
  const referenceForm = referencePriceForm.extend({
    checkedAt: typed((line) => readSheetDay(line, dateOrder))
      .pipe(referencePriceForm.shape.checkedAt)
      .refine((day) => day <= today, 'checked_in_future'),
  });

  return (cells) => {
    const problems = [];
    function read(form, columns, cellOf) {
      const filled = Object.keys(columns).filter((column) => cellOf(column) !== undefined);
      const { data, error } = form.safeParse(
        Object.fromEntries(filled.map((column) => [columns[column], cellOf(column)])),
      );
      for (const { field, ...problem } of fieldProblems(error?.issues ?? [])) {
        const column = Object.keys(columns).find((name) => columns[name] === field);
        problems.push({ ...problem, column, value: cellOf(column)?.slice(0, 80) });
      }
      return data;
    }

    const textOf = (column) => cells[column]?.replace(/\r\n?/g, '\n');
    const { category, ...form } = read(rowForm, ROW_COLUMNS, textOf) ?? {};
    // Each reference price is one line in each of its three cells.
    const lines = Object.fromEntries(
      Object.keys(REFERENCE_COLUMNS).map((column) => [column, linesOf(textOf(column))]),
    );
    const length = Math.max(...Object.values(lines).map((cell) => cell.length));
    const referencePrices = [];
    for (let at = 0; at < length && (at === 0 || problems.length === 0); at++) {
      referencePrices.push(read(referenceForm, REFERENCE_COLUMNS, (column) => lines[column][at]));
    }
    return { form: { ...form, categoryId: category?.id, referencePrices }, problems };
  };
}

/** Returns a reader of one row's cells, which gives {form, problems}. It checks as the editor does. */
export function rowReader(sheet, labels, today) {
  const alone = readerInOrder(labels, today);
  let asTheOthers;
  return async (cells) => {
    const read = alone(cells);
    if (!read.problems.some(({ code }) => code === 'date_ambiguous')) return read;
    // Only a file with such a date pays for a second pass.
    asTheOthers ??= readerInOrder(labels, today, await provenOrder(sheet.rows()));
    return asTheOthers(cells);
  };
}
