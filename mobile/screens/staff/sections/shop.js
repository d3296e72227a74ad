import { Log } from '../tabs/Log';
import { Settings } from '../tabs/Settings';

export default [
  { name: 'settings', icon: 'settings-outline', Content: Settings },
  { name: 'log', icon: 'document-text-outline', Content: Log },
];
