import HomeScreen from './HomeScreen';

export default [
  { name: 'Home', path: '', component: HomeScreen },
  { name: 'Categories', path: 'categories' },
];
