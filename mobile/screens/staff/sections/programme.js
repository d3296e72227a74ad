import { Campaigns } from '../shoppers/Campaigns';
import { Shoppers } from '../shoppers/Shoppers';
import { Overview } from '../tabs/Overview';

export default [
  { name: 'overview', icon: 'speedometer-outline', Content: Overview },
  { name: 'shoppers', icon: 'people-outline', Content: Shoppers },
  { name: 'campaigns', icon: 'flash-outline', Content: Campaigns },
];
