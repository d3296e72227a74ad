import { Log } from '../tabs/Log';
import { Pages } from '../tabs/Pages';
import { Settings } from '../tabs/Settings';

export default [
  { name: 'settings', icon: 'settings-outline', Content: Settings },
  { name: 'pages', icon: 'reader-outline', Content: Pages },
  { name: 'log', icon: 'document-text-outline', Content: Log },
];
