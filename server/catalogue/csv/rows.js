// Reads cells as the product form reads its fields, and as spreadsheets write them besides.
import { z } from 'zod';
import { productForm, referencePriceForm } from '../../../rules/forms/catalogue.js';
import { fieldProblems, typed } from '../../../rules/forms/fields.js';
import { plain } from '../../../rules/typed.js';
import { readSheetDay } from './dates.js';
import { PRODUCT_COLUMNS, REFERENCE_COLUMNS } from './format.js';

const ROW_COLUMNS = { ...PRODUCT_COLUMNS, active: 'active' };
const SCIENTIFIC = /^\d(?:[.,]\d+)?E\+\d+$/i;
const THOUSANDS = { ',': /(?<=\d),(?=\d{3}(?!\d))/g, '.': /(?<=\d)\.(?=\d{3}(?!\d))/g };

const ARABIC = /\p{Script=Arabic}/u;

/**
 * Excel's plain CSV writes a question mark for each letter that its code page lacks. English
 * listings have stray ones too, so they count only where there was Arabic, or is nothing else.
 */
export const hasLostLetters = (column, cell, current = '') =>
  /(?<![^\s(-])\?{2,}/.test(cell) &&
  cell !== current &&
  !ARABIC.test(cell) &&
  (column.endsWith('_ar') || ARABIC.test(current) || !/\p{L}/u.test(cell));

const yesOrNo = z.stringbool({
  truthy: ['yes', 'y', 'true', '1', 'نعم'],
  falsy: ['no', 'n', 'false', '0', 'لا'],
  error: 'yes_or_no',
});

/**
 * Returns a reader of cells by column, which gives {form, problems}. `dateOrder` and
 * `thousandsMark` are the file's, where they are known.
 */
export function cellReader(labels, today, { dateOrder, thousandsMark } = {}) {
  const ungrouped = (cell) =>
    THOUSANDS[thousandsMark] ? plain(cell).replace(THOUSANDS[thousandsMark], '') : cell;
  const priceAed = z.preprocess(ungrouped, productForm.shape.priceAed);
  const fields = {
    ...productForm.shape,
    sku: productForm.shape.sku
      .refine(Boolean, 'required')
      .refine((sku) => !SCIENTIFIC.test(sku), 'sku_rounded'),
    categoryId: typed((label) => {
      const [category, another] = labels.named(label);
      if (!category) return { problem: 'category_unknown' };
      return another ? { problem: 'category_ambiguous' } : { value: category.id };
    }),
    priceAed,
    active: z.preprocess(plain, yesOrNo),
  };
  const referenceFields = {
    ...referencePriceForm.shape,
    priceAed,
    checkedAt: typed((line) => readSheetDay(line, dateOrder))
      .pipe(referencePriceForm.shape.checkedAt)
      .refine((day) => day <= today, 'checked_in_future'),
  };

  return (cells) => {
    const problems = [];
    function read(schemas, columns, textOf) {
      const values = {};
      for (const [column, field] of Object.entries(columns)) {
        const text = textOf(column);
        if (text === undefined) continue;
        const { data, error } = schemas[field].safeParse(text);
        values[field] = data;
        const [{ code, limit } = {}] = fieldProblems(error?.issues ?? []);
        if (code) problems.push({ column, code, limit, value: text.slice(0, 80) || undefined });
      }
      return values;
    }

    const form = read(fields, ROW_COLUMNS, (column) => cells[column]);
    const columns = Object.keys(REFERENCE_COLUMNS);
    if (columns.every((column) => cells[column] === undefined)) return { form, problems };
    const lines = Object.fromEntries(
      columns.map((column) => [column, cells[column] ? cells[column].split('\n') : []]),
    );
    const length = Math.max(...columns.map((column) => lines[column].length));
    form.referencePrices = [];
    for (let at = 0; at < length && (at === 0 || problems.length === 0); at++) {
      form.referencePrices.push(
        read(referenceFields, REFERENCE_COLUMNS, (column) => lines[column][at] ?? ''),
      );
    }
    return { form, problems };
  };
}
