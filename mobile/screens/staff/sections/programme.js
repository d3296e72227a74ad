import { Terms } from '../programme/Terms';
import { Statement } from '../reports/Statement';
import { WatchList } from '../reports/WatchList';
import { Campaigns } from '../shoppers/Campaigns';
import { Shoppers } from '../shoppers/Shoppers';
import { Overview } from '../tabs/Overview';

export default [
  { name: 'overview', icon: 'speedometer-outline', Content: Overview },
  { name: 'shoppers', icon: 'people-outline', Content: Shoppers },
  { name: 'watch', icon: 'eye-outline', Content: WatchList },
  { name: 'campaigns', icon: 'flash-outline', Content: Campaigns },
  { name: 'terms', icon: 'options-outline', Content: Terms },
  { name: 'statement', icon: 'bar-chart-outline', Content: Statement },
];
