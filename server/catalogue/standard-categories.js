import { anyRow } from '../db/helpers.js';
import { createCategory } from './categories.js';
import { waitForCatalogue } from './locks.js';

const TREE = [
  [
    'Electronics',
    'الإلكترونيات',
    [
      ['Mobiles', 'الموبايلات', [['Smartphones', 'الهواتف الذكية']]],
      ['Laptops', 'اللابتوبات'],
      ['Tablets', 'الأجهزة اللوحية'],
      ['Audio', 'الصوتيات'],
      ['Smart home', 'المنزل الذكي'],
      ['TVs', 'التلفزيونات'],
    ],
  ],
  ['Kitchen and home appliances', 'أجهزة المطبخ والمنزل'],
  ['Beauty and skincare', 'الجمال والعناية بالبشرة'],
  ['Fragrances', 'العطور'],
  ["Men's fashion", 'أزياء رجالية'],
  ["Women's fashion", 'أزياء نسائية'],
  ['Kids', 'الأطفال'],
  ['Home and living', 'المنزل والديكور'],
  ['Sports', 'الرياضة'],
  ['Lifestyle', 'أسلوب الحياة'],
];

async function plant(trx, branches, parentId) {
  for (const [nameEn, nameAr, children = []] of branches) {
    const { id } = await createCategory(trx, null, { nameEn, nameAr, parentId });
    await plant(trx, children, id);
  }
}

/** Gives a shop with no categories the standard ones. Safe at every start, in every process. */
export async function addStandardCategories(db) {
  const hasSome = (reader) => anyRow(reader.selectFrom('categories'));
  if (await hasSome(db)) return;
  await db.transaction().execute(async (trx) => {
    await waitForCatalogue(trx);
    if (!(await hasSome(trx))) await plant(trx, TREE);
  });
}
