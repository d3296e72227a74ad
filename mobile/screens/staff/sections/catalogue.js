import { Categories } from '../catalogue/Categories';
import { ImportTab } from '../catalogue/ImportTab';
import { Products } from '../catalogue/Products';
import { SearchTab } from '../catalogue/SearchTab';

export default [
  { name: 'products', icon: 'cube-outline', Content: Products },
  { name: 'categories', icon: 'grid-outline', Content: Categories },
  { name: 'csv', icon: 'swap-vertical-outline', Content: ImportTab },
  { name: 'search', icon: 'search-outline', Content: SearchTab },
];
