import 'intl-pluralrules';
import { registerRootComponent } from 'expo';
import { App } from './mobile/App';

registerRootComponent(App);
