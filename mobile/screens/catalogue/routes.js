import HomeScreen from './HomeScreen';

export default [
  { name: 'Home', path: '', component: HomeScreen },
  { name: 'Categories', path: 'categories' },
  { name: 'Products', path: 'products' },
  { name: 'Product', path: 'products/:id' },
];
