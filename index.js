import 'intl-pluralrules';
import { launch } from './mobile/device/launch';

launch();
