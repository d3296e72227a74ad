import { large, soldOut } from '../extremes.js';
import { scene, sheet, staffScene, tab, withId } from '../steps.js';

const filled = (text) => text.repeat(9).slice(0, 500);

async function longTitle(shop, { product: { categoryId, imageIds } }) {
  const titleEn = filled('Najm X9 Pro 5G phone, dual SIM, 256 GB, 6.7-inch screen, UAE version, ');
  const titleAr = filled(
    'هاتف نجم X9 برو، بشريحتين، سعة 256 جيجابايت، شاشة 6.7 بوصة، نسخة الإمارات، ',
  );
  const fields = { categoryId, imageIds, titleEn, titleAr, priceAed: '1899', stock: 20 };
  return { wordy: await shop.staff.post('/staff/products', fields) };
}

export default [
  scene('categories', 'Categories', 'guard'),
  scene('products', 'Products', 'guard'),
  scene('products-empty', 'Products', 'guard', { params: () => ({ q: 'zzzz' }) }),
  scene('products-reworded', 'Products', 'guard', { params: () => ({ q: 'cheap hedphones' }) }),
  scene('products-filter', 'Products', 'guard', sheet('shop.filter.title')),
  scene('products-sort', 'Products', 'guard', sheet('shop.sort.title')),
  scene(
    'product',
    'Product',
    'guard',
    withId((cast) => cast.product),
  ),
  scene(
    'product-campaign',
    'Product',
    'scout',
    withId((cast) => cast.boosted),
  ),
  staffScene('products', 'Staff', tab('products')),
  staffScene('categories', 'Staff', tab('categories')),
  staffScene('search', 'Staff', tab('search')),
  staffScene('csv', 'Staff', tab('csv')),
  staffScene(
    'product',
    'StaffProduct',
    withId((cast) => cast.product),
  ),
  scene('products-department', 'Products', 'guard', {
    params: ({ boosted }) => ({ categoryId: boosted.categoryPath[0] }),
  }),
  scene('product-long-title', 'Product', 'guard', {
    arrange: longTitle,
    ...withId(({ wordy }) => wordy),
  }),
  scene('products-long-title', 'Products', 'guard', {
    arrange: longTitle,
    params: () => ({ q: 'phone' }),
  }),
  scene('product-sold-out', 'Product', 'shopper', {
    arrange: soldOut,
    ...withId(({ scarce }) => scarce),
  }),
  large(
    'product',
    'Product',
    withId(({ costly }) => costly),
  ),
];
