// What the import and the export agree on.
import { nameKey } from '../search/words.js';

/** The columns that stand for a field of a product, and of each of its reference prices. */
export const PRODUCT_COLUMNS = {
  sku: 'sku',
  category: 'categoryId',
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
export const COLUMNS = [...Object.keys({ ...PRODUCT_COLUMNS, ...REFERENCE_COLUMNS }), 'active'];
/** An export also notes what it saw, which tells an edited cell from one that has gone stale. */
export const EXPORT_COLUMNS = [...COLUMNS, 'stock_seen', 'row_seen'];
export const NEW_PRODUCT_COLUMNS = ['category', 'title_en', 'price_aed'];

/** A product as the text of each of COLUMNS. Each reference price is a line in each of its cells. */
export function cellsOf(product, { labelOf }) {
  const cells = {};
  for (const [column, field] of Object.entries(PRODUCT_COLUMNS)) {
    cells[column] = String(product[field] ?? '');
  }
  for (const [column, field] of Object.entries(REFERENCE_COLUMNS)) {
    cells[column] = product.referencePrices.map((reference) => reference[field]).join('\n');
  }
  return { ...cells, category: labelOf(product.categoryId), active: product.active ? 'yes' : 'no' };
}

const labelKey = (label) => label.split('>').map(nameKey).join('>');

/** A category goes by its name or, where two share one, by its path: "Kids > Shoes", "> Shoes". */
export function categoryLabels(categories) {
  const byId = new Map(categories.map((category) => [category.id, category]));
  const trailOf = ({ path }, name) =>
    (path.length === 1 ? '> ' : '') +
    path.map((id) => byId.get(id)[name] ?? byId.get(id).nameEn).join(' > ');

  const byLabel = new Map();
  for (const category of categories) {
    const paths = [trailOf(category, 'nameEn'), trailOf(category, 'nameAr')];
    const labels = [category.nameEn, category.nameAr, ...paths].filter(Boolean);
    for (const key of new Set(labels.map(labelKey))) {
      byLabel.set(key, [...(byLabel.get(key) ?? []), category]);
    }
  }
  const named = (label) => byLabel.get(labelKey(label)) ?? [];
  const labels = new Map(
    categories.map((category) => [
      category.id,
      named(category.nameEn).length === 1 ? category.nameEn : trailOf(category, 'nameEn'),
    ]),
  );
  return { named, labelOf: (id) => labels.get(id), pathOf: (id) => byId.get(id).path };
}
