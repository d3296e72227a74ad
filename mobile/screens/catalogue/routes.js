import HomeScreen from './HomeScreen';

export default [
  { name: 'Home', path: '', component: HomeScreen, guest: true },
  { name: 'Categories', path: 'categories', guest: true },
  { name: 'Products', path: 'products', guest: true },
  { name: 'Product', path: 'products/:id', guest: true },
];
