import { Categories } from '../catalogue/Categories';
import { CsvFiles } from '../catalogue/CsvFiles';
import { Products } from '../catalogue/Products';

export default [
  { name: 'products', icon: 'cube-outline', Content: Products },
  { name: 'categories', icon: 'grid-outline', Content: Categories },
  { name: 'csv', icon: 'swap-vertical-outline', Content: CsvFiles },
];
