// What the import and the export agree on.
import { nameKey } from '../words.js';

/** The columns that stand for a field of a product, and of each of its reference prices. */
export const PRODUCT_COLUMNS = {
  sku: 'sku',
  category: 'category',
  title_en: 'titleEn',
  title_ar: 'titleAr',
  desc_en: 'descEn',
  desc_ar: 'descAr',
  brand: 'brand',
  price_aed: 'priceAed',
  stock: 'stock',
};
export const REFERENCE_COLUMNS = {
  ref_source: 'sourceName',
  ref_price_aed: 'priceAed',
  ref_checked_at: 'checkedAt',
};
export const COLUMNS = Object.keys({ ...PRODUCT_COLUMNS, ...REFERENCE_COLUMNS });
/** What an export adds to the template's columns. */
export const EXPORT_ONLY_COLUMNS = { stock_seen: 'stockSeen' };
export const EXPORT_COLUMNS = [...COLUMNS, ...Object.keys(EXPORT_ONLY_COLUMNS)];
export const REQUIRED_COLUMNS = ['sku', 'category', 'title_en', 'price_aed'];

// Text that has apostrophes before such a sign gains one too, so that `restore` is exact.
const FORMULA = /^'*[=+\-@＝＋－＠]/;

/** A leading apostrophe makes a spreadsheet read a cell as text. */
export const neutralise = (text) => (FORMULA.test(text) ? `'${text}` : text);
export const restore = (cell) => (cell[0] === "'" && FORMULA.test(cell) ? cell.slice(1) : cell);

const labelKey = (label) => label.split('>').map(nameKey).join('>');

/** A category goes by its name or, where two share one, by its path: "Kids > Shoes", "> Shoes". */
export function categoryLabels(categories) {
  const byId = new Map(categories.map((category) => [category.id, category]));
  const pathOf = ({ path }, name) =>
    (path.length === 1 ? '> ' : '') +
    path.map((id) => byId.get(id)[name] ?? byId.get(id).nameEn).join(' > ');

  const byLabel = new Map();
  for (const category of categories) {
    const paths = [pathOf(category, 'nameEn'), pathOf(category, 'nameAr')];
    const labels = [category.nameEn, category.nameAr, ...paths].filter(Boolean);
    for (const key of new Set(labels.map(labelKey))) {
      byLabel.set(key, [...(byLabel.get(key) ?? []), category]);
    }
  }
  const named = (label) => byLabel.get(labelKey(label)) ?? [];
  return {
    named,
    labelOf(id) {
      const category = byId.get(id);
      return named(category.nameEn).length === 1 ? category.nameEn : pathOf(category, 'nameEn');
    },
  };
}
