import { large, soldOut } from '../extremes.js';
import { scene, sheet, staffScene, tab, withId } from '../steps.js';

export default [
  scene('categories', 'Categories', 'guard'),
  scene('products', 'Products', 'guard'),
  scene('products-empty', 'Products', 'guard', { params: () => ({ q: 'zzzz' }) }),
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
  staffScene('csv', 'Staff', tab('csv')),
  staffScene(
    'product',
    'StaffProduct',
    withId((cast) => cast.product),
  ),
  scene('products-department', 'Products', 'guard', {
    params: ({ boosted }) => ({ categoryId: boosted.categoryPath[0] }),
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
