export { default as Categories } from './CategoriesScreen';
export { default as Products } from './products/ProductsScreen';
export { default as Product } from './product/ProductScreen';
